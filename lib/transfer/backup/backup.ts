import { z } from 'zod';

import { applyChanges, EMPTY_RECORDS, type Records } from '@/lib/domain/records';
import { hasSameContent } from '@/lib/domain/restore';
import {
  RECORD_SCHEMAS,
  RECORD_TYPES,
  type BaseRecord,
  type RecordType,
} from '@/lib/domain/schemas';
import { ignoreProgress, type ProgressListener } from '@/lib/domain/slicedTask';
import {
  getSchemaVersion,
  migrateTables,
  MIGRATIONS,
  type Migration,
} from '@/lib/store/migrations';
import { createTimeSlicer } from '@/lib/utils/scheduling';

import { BackupError } from './errors';
import type { ByteSource } from './streams';

const VALIDATION_BATCH_SIZE = 50;

/** The key of each record type in a JSON backup, and its entry name in a snapshot. */
export const COLLECTION_NAMES: Record<RecordType, string> = {
  room: 'rooms',
  tank: 'tanks',
  stockGroup: 'stockGroups',
  stockAdjustment: 'stockAdjustments',
  sale: 'sales',
  logEntry: 'logEntries',
  photo: 'photos',
  reminder: 'reminders',
  brood: 'broods',
};

/** A validated JSON backup, ZIP backup or snapshot, in the current schema version. */
export interface Backup {
  createdAt: string;
  records: Records;
  /** The photo files that it holds, by `Photo.localPath`. */
  photoSources: ReadonlyMap<string, ByteSource>;
}

export interface ReadOptions {
  /** A record that equals its entry here is returned as that object, so comparisons are quick. */
  knownRecords?: Records;
  onProgress?: ProgressListener;
  migrations?: readonly Migration[];
}

const headerSchema = z.object({ version: z.int().min(1), createdAt: z.iso.datetime() });

/** Checks the fields that a backup and a snapshot's manifest share. */
export function parseHeader(document: unknown, format: string, migrations = MIGRATIONS) {
  const fields = z.object({ format: z.literal(format), version: z.unknown() }).safeParse(document);
  if (!fields.success) throw new BackupError('notBackup', `format is not ${format}`);
  const { version } = fields.data;
  const supportedVersion = getSchemaVersion(migrations);
  if (typeof version === 'number' && version > supportedVersion) {
    throw new BackupError('newerVersion', `version ${version} exceeds ${supportedVersion}`);
  }
  const header = headerSchema.safeParse(document);
  if (header.success) return header.data;
  throw new BackupError('damaged', `${format} has no valid version and createdAt`);
}

function validateRecord(type: RecordType, value: unknown, index: number): BaseRecord {
  const result = RECORD_SCHEMAS[type].safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const location = [`${COLLECTION_NAMES[type]}[${index}]`, ...(issue?.path ?? [])].join('.');
  throw new BackupError('invalidRecord', `${location}: ${issue?.message}`, location);
}

/** Migrates and validates the arrays in `collections`, which `COLLECTION_NAMES` keys. */
export async function parseCollections(
  collections: Record<string, unknown>,
  version: number,
  { knownRecords, onProgress = ignoreProgress, migrations = MIGRATIONS }: ReadOptions
): Promise<Records> {
  const isOlderVersion = version < getSchemaVersion(migrations);
  const sourceEntries = RECORD_TYPES.map((type) => {
    // An older version may predate a record type.
    const items = collections[COLLECTION_NAMES[type]] ?? (isOlderVersion ? [] : undefined);
    if (Array.isArray(items)) return [type, items];
    throw new BackupError('damaged', `${COLLECTION_NAMES[type]} is not an array`);
  });
  const tables = migrateTables(Object.fromEntries(sourceEntries), version, migrations);
  const totalCount = RECORD_TYPES.reduce((count, type) => count + tables[type].length, 0);

  const yieldIfDue = createTimeSlicer();
  let records = EMPTY_RECORDS;
  let parsedCount = 0;
  for (const type of RECORD_TYPES) {
    const recordsById = new Map<string, BaseRecord>();
    for (const [index, value] of tables[type].entries()) {
      const record = validateRecord(type, value, index);
      if (recordsById.has(record.id)) {
        const location = `${COLLECTION_NAMES[type]}[${index}].id`;
        throw new BackupError('invalidRecord', `${location} repeats ${record.id}`, location);
      }
      const known = knownRecords?.[type].get(record.id);
      const isKnown = known?.updatedAt === record.updatedAt && hasSameContent(record, known);
      recordsById.set(record.id, isKnown ? known : record);
      if (++parsedCount % VALIDATION_BATCH_SIZE !== 0) continue;
      onProgress(parsedCount / totalCount);
      await yieldIfDue();
    }
    records = applyChanges(records, { [type]: [...recordsById.values()] });
  }
  return records;
}
