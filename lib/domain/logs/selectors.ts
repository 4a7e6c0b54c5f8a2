import { listLogEntriesByTank } from '@/lib/domain/indexes';
import type { Records } from '@/lib/domain/records';
import type { LogEntry } from '@/lib/domain/schemas';
import { memoizeByIdentity } from '@/lib/domain/selectors';
import { compareByCreation } from '@/lib/domain/sortedList';
import { compareStrings } from '@/lib/utils/text';

import {
  getReadingStatus,
  isOutOfRange,
  isToxin,
  READINGS,
  type Reading,
  type ReadingValue,
  type TankTargets,
} from './readings';

export interface DatedReading extends ReadingValue {
  date: string;
}

export interface CareSummary {
  lastWaterChange: LogEntry | undefined;
  latestReadings: Partial<Record<Reading, DatedReading>>;
}

function compareNewestFirst(left: LogEntry, right: LogEntry): number {
  return compareStrings(right.date, left.date) || compareByCreation(right, left);
}

const sortEntries = memoizeByIdentity((entries: readonly LogEntry[]): readonly LogEntry[] =>
  [...entries].sort(compareNewestFirst)
);

/** A tank's entries, newest first. The list keeps its identity until one of them changes. */
export function listTankEntries(records: Records, tankId: string): readonly LogEntry[] {
  return sortEntries(listLogEntriesByTank(records, tankId));
}

function findLatestEntry(entries: readonly LogEntry[], field: Reading | 'waterChangePct') {
  let latest: LogEntry | undefined;
  for (const entry of entries) {
    if (entry[field] !== null && (!latest || compareNewestFirst(entry, latest) < 0)) latest = entry;
  }
  return latest;
}

const findLastWaterChange = memoizeByIdentity((entries: readonly LogEntry[]) =>
  findLatestEntry(entries, 'waterChangePct')
);

/** `entries` may be in any order. */
export const summarizeEntries = memoizeByIdentity((entries: readonly LogEntry[]): CareSummary => {
  const latestReadings: CareSummary['latestReadings'] = {};
  for (const reading of READINGS) {
    const entry = findLatestEntry(entries, reading);
    const value = entry?.[reading] ?? null;
    if (entry && value !== null) latestReadings[reading] = { reading, value, date: entry.date };
  }
  return { lastWaterChange: findLastWaterChange(entries), latestReadings };
});

/** Keeps its identity until one of the tank's entries changes. */
export function getCareSummary(records: Records, tankId: string): CareSummary {
  return summarizeEntries(listLogEntriesByTank(records, tankId));
}

/** The timestamp of the tank's latest water change, or null when none is logged. */
export function getLastWaterChangeDate(records: Records, tankId: string): string | null {
  return findLastWaterChange(listLogEntriesByTank(records, tankId))?.date ?? null;
}

/** A latest reading that is outside the tank's range; ammonia and nitrite take precedence. */
export function findBadReading(tank: TankTargets, summary: CareSummary): DatedReading | undefined {
  const badReadings = Object.values(summary.latestReadings).filter(({ reading, value }) =>
    isOutOfRange(getReadingStatus(tank, reading, value))
  );
  return badReadings.find(({ reading }) => isToxin(reading)) ?? badReadings[0];
}
