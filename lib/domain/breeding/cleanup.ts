import { deleteRecord, type CommandContext } from '@/lib/domain/command';
import { listLogEntriesByBrood } from '@/lib/domain/indexes';
import type { Records } from '@/lib/domain/records';
import type { Brood, LogEntry } from '@/lib/domain/schemas';

import { findBrood, listGroupsByBrood } from './selectors';

/** The tombstone of the brood that `entry` is leaving, if it has no other entry and no offspring. */
export function deleteEmptiedBrood(
  records: Records,
  entry: LogEntry,
  context: CommandContext
): Brood[] {
  const brood = findBrood(records, entry.broodId);
  if (!brood || listGroupsByBrood(records, brood.id).length > 0) return [];
  const hasOtherEntry = listLogEntriesByBrood(records, brood.id).some(({ id }) => id !== entry.id);
  return hasOtherEntry ? [] : [deleteRecord('brood', brood, context)];
}
