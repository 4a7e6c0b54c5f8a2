import type { Shard } from '@/lib/domain/recordTable';
import type { LogEntry } from '@/lib/domain/schemas';
import { memoizeByIdentity, memoizeSelector } from '@/lib/domain/selectors';

/** In order of precedence: the last is the first that a keeper's own value replaces. */
const DEFAULT_PRESETS = [25, 50, 30, 10];

const countPercentages = memoizeByIdentity((shard: Shard<LogEntry>) => {
  const useCounts = new Map<number, number>();
  for (const { deleted, waterChangePct } of shard.values()) {
    if (deleted || waterChangePct === null) continue;
    useCounts.set(waterChangePct, (useCounts.get(waterChangePct) ?? 0) + 1);
  }
  return useCounts;
});

/** The four most used water-change percentages, padded with defaults, in ascending order. */
export const selectWaterChangePresets = memoizeSelector(['logEntry'], (records) => {
  const useCounts = new Map<number, number>();
  for (const shard of records.logEntry.shards) {
    for (const [percentage, useCount] of countPercentages(shard)) {
      useCounts.set(percentage, (useCounts.get(percentage) ?? 0) + useCount);
    }
  }
  const mostUsed = [...useCounts]
    .sort(
      ([leftPct, leftCount], [rightPct, rightCount]) => rightCount - leftCount || leftPct - rightPct
    )
    .map(([percentage]) => percentage);
  return [...new Set([...mostUsed, ...DEFAULT_PRESETS])]
    .slice(0, DEFAULT_PRESETS.length)
    .sort((left, right) => left - right);
});
