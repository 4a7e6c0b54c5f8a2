import { addDays } from 'date-fns/addDays';

import type { Records } from '@/lib/domain/records';
import type { Brood } from '@/lib/domain/schemas';
import { selectGroups, type StockGroup } from '@/lib/domain/stock/selectors';
import { parseDate } from '@/lib/utils/dates';

import { getBroodSpecies, isSameSpecies } from './fry';
import { listBroodsByParent } from './line';
import { selectBroods } from './selectors';
import { countDaysBetween, getStartDate, getTimeline } from './timeline';

/** An average is undefined when no brood has the value. */
export interface BroodStatistics {
  broodCount: number;
  /** The mean of each brood's largest count. */
  averageSize?: number;
  averageSurvival?: number;
  averageIntervalDays?: number;
}

export interface HatchForecast {
  date: Date;
  incubationDays: number;
  /** The number of broods that `incubationDays` is the median of. */
  sampleCount: number;
}

function computeMean(values: readonly (number | undefined)[]): number | undefined {
  const numbers = values.filter((value) => value !== undefined);
  if (numbers.length === 0) return undefined;
  return numbers.reduce((sum, value) => sum + value, 0) / numbers.length;
}

function computeMedian(values: readonly number[]): number | undefined {
  const sorted = [...values].sort((left, right) => left - right);
  const middleIndex = (sorted.length - 1) / 2;
  return computeMean([sorted[Math.floor(middleIndex)], sorted[Math.ceil(middleIndex)]]);
}

/** From 0 to 1; 0 for a failed brood, and undefined until a brood has two counts. */
export function getSurvivalRatio(records: Records, brood: Brood): number | undefined {
  return brood.failed ? 0 : getTimeline(records, brood.id).survival?.ratio;
}

/** `broods` is sorted by start date, oldest first. */
export function computeBroodStatistics(
  records: Records,
  broods: readonly Brood[]
): BroodStatistics {
  const startDates = broods.map((brood) => getStartDate(records, brood));
  const intervals = startDates.map((date, index) => {
    const previousDate = startDates[index - 1];
    return previousDate === undefined ? undefined : countDaysBetween(previousDate, date);
  });
  return {
    broodCount: broods.length,
    averageSize: computeMean(broods.map(({ id }) => getTimeline(records, id).peakCount?.count)),
    averageSurvival: computeMean(broods.map((brood) => getSurvivalRatio(records, brood))),
    averageIntervalDays: computeMean(intervals),
  };
}

/** Every parent group, the one with the most broods first. */
export function listParentStatistics(
  records: Records
): { group: StockGroup; statistics: BroodStatistics }[] {
  return selectGroups(records)
    .map((group) => ({ group, broods: listBroodsByParent(records, group.id) }))
    .filter(({ broods }) => broods.length > 0)
    .sort((left, right) => right.broods.length - left.broods.length)
    .map(({ group, broods }) => ({ group, statistics: computeBroodStatistics(records, broods) }));
}

/** For open, unhatched eggs of a species that the keeper has hatched before. */
export function forecastHatch(records: Records, brood: Brood): HatchForecast | undefined {
  const { laidAt, bornAt } = getTimeline(records, brood.id);
  if (brood.closed || !laidAt || bornAt) return undefined;
  const species = getBroodSpecies(records, brood);
  const samples = selectBroods(records).flatMap((other) => {
    const { incubationDays = 0 } = getTimeline(records, other.id);
    // Eggs and hatch under one date were entered afterwards, and say nothing about incubation.
    const isSample = incubationDays > 0 && isSameSpecies(species, getBroodSpecies(records, other));
    return isSample ? incubationDays : [];
  });
  const median = computeMedian(samples);
  if (median === undefined) return undefined;
  const incubationDays = Math.round(median);
  const date = addDays(parseDate(laidAt), incubationDays);
  return { date, incubationDays, sampleCount: samples.length };
}
