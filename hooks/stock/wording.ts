import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';

import type { Records } from '@/lib/domain/records';
import {
  GENDERS,
  type AgeClass,
  type Counts,
  type Gender,
  type StockAdjustment,
  type StoredStockGroup,
} from '@/lib/domain/schemas';
import { getUnsignedCounts } from '@/lib/domain/stock/adjustments';
import { findSourceGender, sumCounts } from '@/lib/domain/stock/counts';
import { getGroupName } from '@/lib/domain/stock/selectors';
import { parseDate } from '@/lib/utils/dates';
import type { Formatter } from '@/lib/utils/formatter';

const MAX_AGE_IN_DAYS = 20;
const MAX_AGE_IN_WEEKS = 15;
const MAX_AGE_IN_MONTHS = 23;

export const GENDER_LABELS: Record<Gender, string> = {
  male: 'Male',
  female: 'Female',
  unsexed: 'Unsexed',
};

export const AGE_CLASS_LABELS: Record<AgeClass, string> = {
  fry: 'Fry',
  juvenile: 'Juvenile',
  adult: 'Adult',
};

export const ADJUSTMENT_LABELS: Record<StockAdjustment['reason'], string> = {
  added: 'Added fish',
  born: 'Birth',
  loss: 'Loss',
  genderChange: 'Gender change',
  transfer: 'Move',
  recount: 'Recount',
  move: 'Move',
};

/** "3 fish", or "fish" while `count` is NaN. */
export function describeFishCount(count: number, format: Formatter): string {
  return Number.isNaN(count) ? 'fish' : `${format.formatNumber(count)} fish`;
}

/** "1 male", "2 females", "7 unsexed". */
export function describeGenderCount(gender: Gender, count: number, format: Formatter): string {
  return format.formatCount(count, gender, gender === 'unsexed' ? gender : undefined);
}

/** "1 male, 2 females". Empty buckets are omitted. */
export function describeCounts(counts: Counts, format: Formatter): string {
  const parts = GENDERS.filter((gender) => counts[gender] > 0).map((gender) =>
    describeGenderCount(gender, counts[gender], format)
  );
  return parts.join(', ') || 'No fish';
}

/** "19 fish stay in the group." Undefined while `count` is NaN or negative. */
export function describeRemainder(count: number, format: Formatter): string | undefined {
  if (count === 0) return 'No fish stay, so the group is archived.';
  if (count > 0)
    return `${describeFishCount(count, format)} ${count === 1 ? 'stays' : 'stay'} in the group.`;
  return undefined;
}

/** "12 days old", "5 weeks old", "8 months old", "2 years old". */
export function describeAge(bornAt: string, now: Date, format: Formatter): string {
  const dayCount = differenceInCalendarDays(now, parseDate(bornAt));
  const weekCount = Math.floor(dayCount / 7);
  const monthCount = differenceInMonths(now, parseDate(bornAt));
  if (dayCount <= 0) return 'Born today';
  if (dayCount <= MAX_AGE_IN_DAYS) return `${format.formatCount(dayCount, 'day')} old`;
  if (weekCount <= MAX_AGE_IN_WEEKS) return `${weekCount} weeks old`;
  if (monthCount <= MAX_AGE_IN_MONTHS) return `${monthCount} months old`;
  return `${Math.floor(monthCount / 12)} years old`;
}

/** Also names a deleted tank. */
export function getTankName(records: Records, tankId: string | null): string {
  return (tankId && records.tank.get(tankId)?.name) || 'another tank';
}

/** "Guppy · Moscow Blue in Rack A1". */
export function describeGroupInTank(records: Records, group: StoredStockGroup): string {
  return `${getGroupName(group)} in ${getTankName(records, group.tankId)}`;
}

/** "Lost 2 unsexed", "Moved 5 males to Rack A2". It does not name the group. */
export function describeAdjustment(
  records: Records,
  adjustment: StockAdjustment,
  format: Formatter
): string {
  const counts = describeCounts(getUnsignedCounts(adjustment), format);
  const otherTankName = getTankName(records, adjustment.otherTankId);
  switch (adjustment.reason) {
    case 'added':
      return `Added ${counts}`;
    case 'born':
      return `Born: ${counts}`;
    case 'loss':
      return `Lost ${counts}`;
    case 'recount':
      return `Recounted: ${counts.toLowerCase()}`;
    case 'genderChange':
      return `Changed from ${findSourceGender(adjustment) ?? 'unsexed'} to ${counts}`;
    case 'move':
      return `Moved from ${getTankName(records, adjustment.tankId)} to ${otherTankName}`;
    case 'transfer':
      return `Moved ${counts} ${sumCounts(adjustment) < 0 ? 'to' : 'from'} ${otherTankName}`;
  }
}
