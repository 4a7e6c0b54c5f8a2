import type { Records } from '@/lib/domain/records';
import { normalizeText } from '@/lib/utils/text';

import { listTanksInRoom } from './selectors';

/**
 * "Jar" gives "Jar 1", "Jar 2"…, and "A09" gives "A09", "A10"…. Names that the room already has
 * are skipped.
 */
export function listNumberedNames(
  records: Records,
  roomId: string | null,
  baseName: string,
  nameCount: number
): string[] {
  const [, prefix = `${baseName.trim()} `, digits = '1'] =
    /^(.*?)(\d{1,9})$/.exec(baseName.trim()) ?? [];
  const usedNames = new Set(
    listTanksInRoom(records, roomId).map(({ name }) => normalizeText(name))
  );
  const names: string[] = [];
  for (let number = Number(digits); names.length < nameCount; number++) {
    const name = prefix + String(number).padStart(digits.length, '0');
    if (!usedNames.has(normalizeText(name))) names.push(name);
  }
  return names;
}
