import type { Kinship } from '@/lib/domain/breeding/ancestry';
import { getBroodSpecies } from '@/lib/domain/breeding/fry';
import {
  countDaysBetween,
  getStartDate,
  getTimeline,
  isEggStage,
  type CountedEntry,
} from '@/lib/domain/breeding/timeline';
import { formatPercentage } from '@/lib/domain/logs/readingText';
import type { Records } from '@/lib/domain/records';
import type { Brood } from '@/lib/domain/schemas';
import { getGroupName } from '@/lib/domain/stock/selectors';
import type { Formatter } from '@/lib/utils/formatter';
import { joinDetails } from '@/lib/utils/text';

export const NO_VALUE = '–';

const ORDINAL_SUFFIXES: Record<number, string> = { 1: 'st', 2: 'nd', 3: 'rd' };

export function getBroodName(records: Records, brood: Brood): string {
  return getGroupName(getBroodSpecies(records, brood));
}

/** "1st", "12th", "23rd". */
export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${(isTeen ? undefined : ORDINAL_SUFFIXES[value % 10]) ?? 'th'}`;
}

/** Rounds to a whole percentage, but never to 0% or 100% from a ratio between them. */
export function formatSurvival(ratio: number, format: Formatter): string {
  const percentage = ratio * 100;
  const isPartial = ratio > 0 && ratio < 1;
  return formatPercentage(
    format,
    isPartial ? Math.min(99, Math.max(1, Math.round(percentage))) : percentage
  );
}

export function getCountUnit({ breedingEvent, count }: CountedEntry): string {
  if (!isEggStage(breedingEvent)) return 'fry';
  return count === 1 ? 'egg' : 'eggs';
}

/** "60 eggs", "48 fry". */
export function describeCount(entry: CountedEntry, format: Formatter): string {
  return `${format.formatNumber(entry.count)} ${getCountUnit(entry)}`;
}

/** Days since the fry were born or, before that, since the brood started. */
export function getBroodAgeDays(records: Records, brood: Brood, today: Date): number {
  const { bornAt } = getTimeline(records, brood.id);
  return Math.max(0, countDaysBetween(bornAt ?? getStartDate(records, brood), today));
}

/** "Eggs, day 3", "Fry, 21 days old". */
export function describeProgress(
  records: Records,
  brood: Brood,
  today: Date,
  format: Formatter
): string {
  const { stage = 'spawn' } = getTimeline(records, brood.id);
  const dayCount = getBroodAgeDays(records, brood, today);
  if (isEggStage(stage)) {
    return `${stage === 'eggs' ? 'Eggs' : 'Spawn'}, day ${format.formatNumber(dayCount + 1)}`;
  }
  return dayCount === 0 ? 'Fry, born today' : `Fry, ${format.formatCount(dayCount, 'day')} old`;
}

export function describeKinship(kinship: Kinship): { title: string; message: string } {
  if (kinship.kind === 'siblings') {
    return { title: 'These fish are siblings', message: 'They come from the same brood.' };
  }
  const name = getGroupName(kinship.ancestor);
  switch (kinship.kind) {
    case 'directAncestor':
      return {
        title: 'This is a backcross',
        message: `${name} is a parent or grandparent of the other group.`,
      };
    case 'sharedParent':
      return { title: 'These groups share a parent', message: `Both come from ${name}.` };
    case 'sharedGrandparent':
      return { title: 'These groups share an ancestor', message: `Both descend from ${name}.` };
  }
}

/** "F2 · Rack A1". The generation is omitted for founders. */
export function prefixGeneration(generation: number, text: string): string {
  return joinDetails(generation > 0 && `F${generation}`, text);
}
