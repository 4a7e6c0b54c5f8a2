import { roundTo } from './numbers';

export interface Money {
  amount: number;
  currency: string;
}

const minorDigitCounts = new Map<string, number>();

/** The number of decimals of a currency: 2 for USD, 0 for JPY. */
export function getMinorDigitCount(currency: string): number {
  let digitCount = minorDigitCounts.get(currency);
  if (digitCount === undefined) {
    const format = new Intl.NumberFormat('en', { style: 'currency', currency });
    digitCount = format.resolvedOptions().maximumFractionDigits ?? 2;
    minorDigitCounts.set(currency, digitCount);
  }
  return digitCount;
}

export function roundMoney(amount: number, currency: string): number {
  return roundTo(amount, getMinorDigitCount(currency));
}

/** One total per currency, summed in minor units, largest first. */
export function sumMoney(amounts: Iterable<Money>): Money[] {
  const minorTotals = new Map<string, number>();
  for (const { amount, currency } of amounts) {
    const minorAmount = Math.round(amount * 10 ** getMinorDigitCount(currency));
    minorTotals.set(currency, (minorTotals.get(currency) ?? 0) + minorAmount);
  }
  return Array.from(minorTotals, ([currency, minorTotal]) => ({
    currency,
    amount: minorTotal / 10 ** getMinorDigitCount(currency),
  })).sort((left, right) => right.amount - left.amount);
}
