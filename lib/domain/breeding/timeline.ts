import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { listLogEntriesByBrood } from '@/lib/domain/indexes';
import type { Records } from '@/lib/domain/records';
import {
  BREEDING_EVENTS,
  type Brood,
  type BreedingEvent,
  type LogEntry,
} from '@/lib/domain/schemas';
import { memoizeByIdentity } from '@/lib/domain/selectors';
import { parseDate } from '@/lib/utils/dates';
import { compareStrings } from '@/lib/utils/text';

export type BreedingEntry = LogEntry & { breedingEvent: BreedingEvent };
export type CountedEntry = BreedingEntry & { count: number };

export interface Survival {
  /** From 0 to 1: a count above `base.count` gives 1. */
  ratio: number;
  base: CountedEntry;
}

export interface TimelineStep {
  entry: BreedingEntry;
  /** Relative to the largest earlier count. */
  survival?: Survival;
  /** Relative to the previous count. */
  stageSurvival?: Survival;
}

export interface BroodTimeline {
  /** Oldest first; entries of one day are in stage order. */
  steps: TimelineStep[];
  /** The most advanced event. */
  stage?: BreedingEvent;
  /** The date of the first spawn or eggs entry. */
  laidAt?: string;
  /** The date of the first entry with fry. */
  bornAt?: string;
  /** From `laidAt` to the first hatch entry. */
  incubationDays?: number;
  latestCount?: CountedEntry;
  peakCount?: CountedEntry;
  survival?: Survival;
}

export function isEggStage(event: BreedingEvent): boolean {
  return event === 'spawn' || event === 'eggs';
}

export function getStageIndex(event: BreedingEvent | undefined): number {
  return event ? BREEDING_EVENTS.indexOf(event) : -1;
}

/** Local calendar days; negative when `end` is before `start`. */
export function countDaysBetween(start: Date | string, end: Date | string): number {
  return differenceInCalendarDays(parseDate(end), parseDate(start));
}

function compareEntries(left: BreedingEntry, right: BreedingEntry): number {
  return (
    countDaysBetween(right.date, left.date) ||
    getStageIndex(left.breedingEvent) - getStageIndex(right.breedingEvent) ||
    compareStrings(left.date + left.createdAt + left.id, right.date + right.createdAt + right.id)
  );
}

function isBreedingEntry(entry: LogEntry): entry is BreedingEntry {
  return entry.breedingEvent !== null;
}

function hasCount(entry: BreedingEntry): entry is CountedEntry {
  return entry.count !== null;
}

function computeSurvival(count: number, base: CountedEntry | undefined): Survival | undefined {
  return base && base.count > 0 ? { ratio: Math.min(1, count / base.count), base } : undefined;
}

const buildTimeline = memoizeByIdentity((logEntries: readonly LogEntry[]): BroodTimeline => {
  const entries = logEntries.filter(isBreedingEntry).sort(compareEntries);
  const steps: TimelineStep[] = [];
  let latestCount: CountedEntry | undefined;
  let peakCount: CountedEntry | undefined;
  let survival: Survival | undefined;

  for (const entry of entries) {
    if (!hasCount(entry)) {
      steps.push({ entry });
      continue;
    }
    survival = computeSurvival(entry.count, peakCount);
    steps.push({ entry, survival, stageSurvival: computeSurvival(entry.count, latestCount) });
    latestCount = entry;
    if (!peakCount || entry.count > peakCount.count) peakCount = entry;
  }

  const events = entries.map((entry) => entry.breedingEvent);
  const laidAt = entries[events.findIndex(isEggStage)]?.date;
  const hatchedAt = entries[events.indexOf('hatch')]?.date;
  return {
    steps,
    stage: BREEDING_EVENTS.filter((event) => events.includes(event)).at(-1),
    laidAt,
    bornAt: entries.find((entry) => !isEggStage(entry.breedingEvent))?.date,
    incubationDays: laidAt && hatchedAt ? countDaysBetween(laidAt, hatchedAt) : undefined,
    latestCount,
    peakCount,
    survival,
  };
});

/** Keeps its identity until an entry of the brood changes. */
export function getTimeline(records: Records, broodId: string): BroodTimeline {
  return buildTimeline(listLogEntriesByBrood(records, broodId));
}

export function getStartDate(records: Records, brood: Brood): string {
  return getTimeline(records, brood.id).steps[0]?.entry.date ?? brood.createdAt;
}
