import { v5 as createUuidV5 } from 'uuid';

import type { Records } from '@/lib/domain/records';
import type { RecordType } from '@/lib/domain/schemas';

/** Part of the data format: changing it would stop earlier imports from being recognized. */
const IMPORT_NAMESPACE = '6f1d0c52-8a3e-4b7f-9c41-2e5a7d90b3c8';

export function deriveImportId(type: RecordType, key: string): string {
  return createUuidV5(`${type}\n${key}`, IMPORT_NAMESPACE);
}

/** True when an import has ever created a record for `key`, even if it is deleted now. */
export function hasImportedRecord(records: Records, type: RecordType, key: string): boolean {
  return !!records[type].get(resolveImportId(records, type, key, () => true));
}

/**
 * The id of the record that an earlier import created for `key`, or else an unused id for it.
 * Ids derive from the spreadsheet's names, so they survive renames and moves. The id of a record
 * that `isVisible` rejects, as after an undo, is skipped.
 */
export function resolveImportId(
  records: Records,
  type: RecordType,
  key: string,
  isVisible: (id: string) => boolean
): string {
  for (let attempt = 0; ; attempt++) {
    const id = deriveImportId(type, `${attempt}\n${key}`);
    if (!records[type].get(id) || isVisible(id)) return id;
  }
}
