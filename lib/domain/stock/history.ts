import { getTimestampAfter } from '@/lib/domain/command';
import { DomainError } from '@/lib/domain/errors';
import { listAdjustmentsByGroup, listSalesByGroup } from '@/lib/domain/indexes';
import { applyChanges, type RecordChanges, type Records } from '@/lib/domain/records';

import { replayCountEvents, type Replay } from './replay';

export function replayGroup(records: Records, groupId: string): Replay {
  return replayCountEvents(
    listAdjustmentsByGroup(records, groupId),
    listSalesByGroup(records, groupId)
  );
}

/** A timestamp later than every event of the group, whatever the clock says. */
export function getNextEventTimestamp(records: Records, groupId: string, now: Date): string {
  return getTimestampAfter(replayGroup(records, groupId).steps.at(-1)?.event.timestamp, now);
}

function countShortfalls(records: Records, groupId: string): number {
  return replayGroup(records, groupId).steps.filter((step) => step.hasShortfall).length;
}

/** Rejects changes to past events that leave a later event without the fish that it removed. */
export function assertConsistentHistory(records: Records, changes: RecordChanges): void {
  const events = [...(changes.stockAdjustment ?? []), ...(changes.sale ?? [])];
  const groupIds = [...new Set(events.map((event) => event.stockGroupId))];
  const shortfallCounts = groupIds.map((groupId) => countShortfalls(records, groupId));
  const changedRecords = applyChanges(records, changes);
  const groupId = groupIds.find(
    (id, index) => countShortfalls(changedRecords, id) > (shortfallCounts[index] ?? 0)
  );
  if (groupId === undefined) return;
  throw new DomainError(
    { code: 'historyConflict' },
    `the change makes an event of group ${groupId} exceed its count`
  );
}
