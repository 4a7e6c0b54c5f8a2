import { GENDERS, type Counts, type Sale, type StockAdjustment } from '@/lib/domain/schemas';
import { compareStrings } from '@/lib/utils/text';

import {
  addCounts,
  findSourceGender,
  mapCounts,
  NO_FISH,
  pickCounts,
  subtractCounts,
  sumCounts,
} from './counts';

export type CountEvent =
  | { kind: 'adjustment'; timestamp: string; record: StockAdjustment }
  | { kind: 'sale' | 'saleUndo'; timestamp: string; record: Sale };

export interface ReplayStep {
  event: CountEvent;
  countsBefore: Counts;
  countsAfter: Counts;
  /** The event asked for more fish than a bucket held. */
  hasShortfall: boolean;
}

export interface Replay {
  counts: Counts;
  /** Oldest first. */
  steps: ReplayStep[];
  /** A removal since the last recount had a shortfall, which only a merge can cause. */
  needsRecount: boolean;
}

function listEvents(adjustments: readonly StockAdjustment[], sales: readonly Sale[]): CountEvent[] {
  const events: CountEvent[] = [];
  for (const record of adjustments) {
    events.push({ kind: 'adjustment', timestamp: record.createdAt, record });
  }
  for (const record of sales) {
    events.push({ kind: 'sale', timestamp: record.createdAt, record });
    if (record.undoneAt) events.push({ kind: 'saleUndo', timestamp: record.undoneAt, record });
  }
  return events.sort(
    (left, right) =>
      compareStrings(left.timestamp, right.timestamp) ||
      compareStrings(left.record.id, right.record.id)
  );
}

/** Adds `difference`; what a bucket lacks is taken from the others, never below 0. */
function applyDifference(counts: Counts, difference: Counts): Counts {
  const sum = addCounts(counts, difference);
  const result = mapCounts((gender) => Math.max(0, sum[gender]));
  let missingCount = sumCounts(result) - sumCounts(sum);
  for (const gender of ['unsexed', 'female', 'male'] as const) {
    const takenCount = Math.min(missingCount, result[gender]);
    result[gender] -= takenCount;
    missingCount -= takenCount;
  }
  return result;
}

/** Moves at most what the source bucket holds, so the total never changes. */
function applyGenderChange(counts: Counts, difference: Counts): Counts {
  const source = findSourceGender(difference);
  const result = { ...counts };
  if (!source) return result;
  for (const gender of GENDERS) {
    const movedCount = Math.min(Math.max(0, difference[gender]), result[source]);
    result[source] -= movedCount;
    result[gender] += movedCount;
  }
  return result;
}

/** Derives a group's counts from its adjustments and sales, in (`createdAt`, `id`) order. */
export function replayCountEvents(
  adjustments: readonly StockAdjustment[],
  sales: readonly Sale[]
): Replay {
  const removedBySale = new Map<string, Counts>();
  const steps: ReplayStep[] = [];
  let counts = NO_FISH;
  let needsRecount = false;

  for (const event of listEvents(adjustments, sales)) {
    const countsBefore = counts;
    const reason = event.kind === 'adjustment' ? event.record.reason : event.kind;
    let hasShortfall = false;

    if (reason === 'recount') {
      counts = mapCounts((gender) => Math.max(0, event.record[gender]));
      needsRecount = false;
    } else if (reason === 'saleUndo') {
      counts = addCounts(counts, removedBySale.get(event.record.id) ?? NO_FISH);
    } else if (reason !== 'move') {
      const difference =
        reason === 'sale' ? subtractCounts(NO_FISH, event.record) : pickCounts(event.record);
      hasShortfall = GENDERS.some((gender) => countsBefore[gender] + difference[gender] < 0);
      if (reason === 'genderChange') {
        counts = applyGenderChange(counts, difference);
      } else {
        counts = applyDifference(counts, difference);
        needsRecount ||= hasShortfall;
      }
      if (reason === 'sale') {
        removedBySale.set(event.record.id, subtractCounts(countsBefore, counts));
      }
    }
    steps.push({ event, countsBefore, countsAfter: counts, hasShortfall });
  }
  return { counts, steps, needsRecount };
}
