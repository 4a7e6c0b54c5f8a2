import { z } from 'zod';

import { describeShortage } from '@/hooks/errorMessages';
import { MAX_FISH_COUNT } from '@/lib/domain/limits';
import { GENDERS, type Counts, type Gender } from '@/lib/domain/schemas';
import { sumCounts } from '@/lib/domain/stock/counts';

export interface CountRules {
  /** The upper bound of each bucket, when fish are removed from a group. */
  available?: Counts;
  /** The bucket that a gender change takes the total from. */
  source?: { gender: Gender; count: number };
  canBeEmpty?: boolean;
}

export function findGenderError(
  counts: Counts,
  gender: Gender,
  { available }: CountRules
): string | undefined {
  const count = counts[gender];
  if (Number.isNaN(count)) return 'Enter a whole number.';
  if (available && count > available[gender]) return describeShortage(gender, available[gender]);
  return count > MAX_FISH_COUNT ? 'Enter a million or fewer.' : undefined;
}

export function findTotalError(
  counts: Counts,
  { source, canBeEmpty }: CountRules
): string | undefined {
  const total = sumCounts(counts);
  if (source && total > source.count) return describeShortage(source.gender, source.count);
  return total === 0 && !canBeEmpty ? 'Enter at least 1 fish.' : undefined;
}

export function findCountsError(counts: Counts, rules: CountRules): string | undefined {
  const genderErrors = GENDERS.map((gender) => findGenderError(counts, gender, rules));
  return genderErrors.find(Boolean) ?? findTotalError(counts, rules);
}

export function createCountsField(rules: CountRules) {
  return z.custom<Counts>().superRefine((counts, context) => {
    const message = findCountsError(counts, rules);
    if (message) context.addIssue({ code: 'custom', message });
  });
}
