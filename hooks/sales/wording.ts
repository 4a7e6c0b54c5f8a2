import { addDays } from 'date-fns/addDays';

import { describeCounts } from '@/hooks/stock/wording';
import type { Records } from '@/lib/domain/records';
import type { Period } from '@/lib/domain/sales/periods';
import type { Sale } from '@/lib/domain/schemas';
import { sumCounts } from '@/lib/domain/stock/counts';
import { getGroupName } from '@/lib/domain/stock/selectors';
import { parseDate } from '@/lib/utils/dates';
import type { Formatter } from '@/lib/utils/formatter';
import type { Money } from '@/lib/utils/money';

const DAY_FORMAT = { month: 'short', day: 'numeric' } as const;
const SHORT_PERIOD_FORMATS = {
  week: DAY_FORMAT,
  month: { month: 'short' },
  year: { year: 'numeric' },
} as const;

/** "Sold 1 male, 2 females for $18.00". It does not name the group. */
export function describeSale(sale: Sale, format: Formatter): string {
  return `Sold ${describeCounts(sale, format)} for ${format.formatMoney(sale.price, sale.currency)}`;
}

/** "3 Guppy · Moscow Blue". */
export function describeSoldFish(records: Records, sale: Sale, format: Formatter): string {
  const group = records.stockGroup.get(sale.stockGroupId);
  return `${format.formatNumber(sumCounts(sale))} ${group ? getGroupName(group) : 'fish'}`;
}

/** "$63.00 + €10.00": currencies are never converted. */
export function describeAmounts(
  amounts: readonly Money[],
  formatAmount: Formatter['formatMoney']
): string {
  const parts = amounts.map(({ amount, currency }) => formatAmount(amount, currency));
  return parts.join(' + ') || formatAmount(0);
}

/** "Jan 10 – Jan 16, 2027", "January 2027", "2027". */
export function describePeriod({ unit, startDate, endDate }: Period, format: Formatter): string {
  if (unit !== 'week') {
    return format.formatDate(startDate, {
      month: unit === 'month' ? 'long' : undefined,
      year: 'numeric',
    });
  }
  const lastDay = format.formatDate(addDays(parseDate(endDate), -1), {
    ...DAY_FORMAT,
    year: 'numeric',
  });
  return `${format.formatDate(startDate, DAY_FORMAT)} – ${lastDay}`;
}

/** "Jan 10", "Jan", "2027". */
export function getPeriodLabel({ unit, startDate }: Period, format: Formatter): string {
  return format.formatDate(startDate, SHORT_PERIOD_FORMATS[unit]);
}
