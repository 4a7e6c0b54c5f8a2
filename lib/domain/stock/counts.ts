import { DomainError } from '@/lib/domain/errors';
import { countsSchema, GENDERS, type Counts, type Gender } from '@/lib/domain/schemas';

export const NO_FISH: Counts = { male: 0, female: 0, unsexed: 0 };

export function mapCounts(getCount: (gender: Gender) => number): Counts {
  return { male: getCount('male'), female: getCount('female'), unsexed: getCount('unsexed') };
}

export function pickCounts(source: Counts): Counts {
  return mapCounts((gender) => source[gender]);
}

export function sumCounts({ male, female, unsexed }: Counts): number {
  return male + female + unsexed;
}

export function addCounts(left: Counts, right: Counts): Counts {
  return mapCounts((gender) => left[gender] + right[gender]);
}

export function subtractCounts(left: Counts, right: Counts): Counts {
  return mapCounts((gender) => left[gender] - right[gender]);
}

export function negateCounts(counts: Counts): Counts {
  return subtractCounts(NO_FISH, counts);
}

export function areCountsEqual(left: Counts, right: Counts): boolean {
  return GENDERS.every((gender) => left[gender] === right[gender]);
}

export function findLargestGender(counts: Counts): Gender {
  return GENDERS.reduce((largest, gender) => (counts[gender] > counts[largest] ? gender : largest));
}

/** One fish of the largest bucket: the default quantity of a sale or a loss. */
export function pickOneFish(available: Counts): Counts {
  return { ...NO_FISH, [findLargestGender(available)]: 1 };
}

/** The bucket that a gender change with these signed counts took fish from. */
export function findSourceGender(difference: Counts): Gender | undefined {
  return GENDERS.find((gender) => difference[gender] < 0);
}

export function assertValidCounts(counts: Counts): void {
  const field = countsSchema.safeParse(counts).error?.issues[0]?.path.join('.');
  if (field === undefined) return;
  const message = `${field} of ${JSON.stringify(pickCounts(counts))} is not a valid count`;
  throw new DomainError({ code: 'invalidField', field }, message);
}

/** Requires non-negative integers with a total of at least 1. */
export function assertSomeFish(counts: Counts): void {
  assertValidCounts(counts);
  if (sumCounts(counts) === 0) throw new DomainError({ code: 'noFish' }, 'total count is 0');
}

/** Requires at least one fish, and no more of any gender than `group` holds. */
export function assertAvailable(group: Counts & { id: string }, counts: Counts): void {
  assertSomeFish(counts);
  const gender = GENDERS.find((candidate) => counts[candidate] > group[candidate]);
  if (!gender) return;
  throw new DomainError(
    { code: 'countExceeded', gender, availableCount: group[gender] },
    `count ${counts[gender]} exceeds ${gender} count ${group[gender]} in group ${group.id}`
  );
}
