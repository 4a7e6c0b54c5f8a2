import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { LogEntry } from '@/lib/domain/schemas';
import { groupBy } from '@/lib/domain/selectors';

import type { Reading } from './readings';

const PERIOD_DAY_COUNTS = { month: 30, quarter: 90, year: 365, all: null };
export type ChartPeriod = keyof typeof PERIOD_DAY_COUNTS;

/** Times are epoch milliseconds. */
export interface SeriesPoint {
  entryId: string;
  time: number;
  value: number;
}

export interface ReadingSeries {
  startTime: number;
  endTime: number;
  /** Oldest first. */
  points: SeriesPoint[];
  waterChangeTimes: number[];
}

/** 90 days, or all time when the latest value is older than that. */
export function getDefaultPeriod(latestDate: string | undefined, now: Date): ChartPeriod {
  const dayCount = differenceInCalendarDays(now, latestDate ?? now);
  return dayCount > PERIOD_DAY_COUNTS.quarter ? 'all' : 'quarter';
}

/** One reading over a period that ends at `now`. `entries` must be sorted newest first. */
export function buildReadingSeries(
  entries: readonly LogEntry[],
  reading: Reading,
  period: ChartPeriod,
  now: Date
): ReadingSeries {
  const dayCount = PERIOD_DAY_COUNTS[period];
  const periodStart = dayCount === null ? -Infinity : startOfDay(subDays(now, dayCount)).getTime();
  const points: SeriesPoint[] = [];
  const waterChangeTimes: number[] = [];
  for (const entry of entries) {
    const time = Date.parse(entry.date);
    if (time < periodStart) break;
    const value = entry[reading];
    if (value !== null) points.push({ entryId: entry.id, time, value });
    if (entry.waterChangePct !== null) waterChangeTimes.push(time);
  }
  const endTime = Math.max(now.getTime(), points[0]?.time ?? 0, waterChangeTimes[0] ?? 0);
  points.reverse();
  const startTime =
    dayCount === null
      ? Math.min(points[0]?.time ?? Infinity, subDays(now, PERIOD_DAY_COUNTS.month).getTime())
      : periodStart;
  return {
    startTime,
    endTime,
    points,
    waterChangeTimes: waterChangeTimes.filter((time) => time >= startTime),
  };
}

/** Keeps the ends and each time bucket's lowest and highest point, so that no spike is lost. */
export function downsampleSeries(series: ReadingSeries, bucketCount: number): SeriesPoint[] {
  const { points, startTime, endTime } = series;
  if (points.length <= bucketCount * 2) return points;
  const bucketDuration = (endTime - startTime + 1) / bucketCount;
  const buckets = groupBy(points, ({ time }) => Math.floor((time - startTime) / bucketDuration));
  const keptPoints = new Set([points[0], points.at(-1)]);
  for (const bucket of buckets.values()) {
    keptPoints.add(bucket.reduce((lowest, point) => (point.value < lowest.value ? point : lowest)));
    keptPoints.add(
      bucket.reduce((highest, point) => (point.value > highest.value ? point : highest))
    );
  }
  return points.filter((point) => keptPoints.has(point));
}
