import type { Records } from '@/lib/domain/records';
import type { Counts, Sale } from '@/lib/domain/schemas';
import { groupBy, memoizeSelector } from '@/lib/domain/selectors';
import { sumCounts } from '@/lib/domain/stock/counts';
import { getSpeciesKey } from '@/lib/domain/stock/search';
import { roundMoney, sumMoney, type Money } from '@/lib/utils/money';
import { compareNames, compareStrings, normalizeText } from '@/lib/utils/text';

export interface SalesTotal {
  /** One amount per currency, largest first. */
  amounts: Money[];
  fishCount: number;
  saleCount: number;
}

export type NamedSalesTotal = SalesTotal & { name: string };

/** The sales that are not undone, newest first. */
export const selectSales = memoizeSelector(['sale'], (records) =>
  records.sale
    .listUndeleted()
    .filter((sale) => !sale.undone)
    .sort(
      (left, right) =>
        compareStrings(right.soldAt, left.soldAt) ||
        compareStrings(right.createdAt, left.createdAt) ||
        compareStrings(right.id, left.id)
    )
);

export function sumSales(sales: readonly Sale[]): SalesTotal {
  return {
    amounts: sumMoney(sales.map(({ price, currency }) => ({ amount: price, currency }))),
    fishCount: sales.reduce((fishCount, sale) => fishCount + sumCounts(sale), 0),
    saleCount: sales.length,
  };
}

export function getAmountInCurrency({ amounts }: SalesTotal, currency: string): number {
  return amounts.find((money) => money.currency === currency)?.amount ?? 0;
}

/** Sorted by name. Each total is named after the first of its sales. */
function sumSalesByKey(
  sales: readonly Sale[],
  getKey: (sale: Sale) => string,
  getName: (sale: Sale) => string
): NamedSalesTotal[] {
  return Array.from(groupBy(sales, getKey).values(), (keySales) => ({
    name: keySales[0] ? getName(keySales[0]) : '',
    ...sumSales(keySales),
  })).sort((left, right) => compareNames(left.name, right.name));
}

/** `name` is empty for sales whose group has not synced to this device yet. */
export function sumSalesBySpecies(records: Records, sales: readonly Sale[]): NamedSalesTotal[] {
  const getGroup = (sale: Sale) => records.stockGroup.get(sale.stockGroupId);
  return sumSalesByKey(
    sales,
    (sale) => {
      const group = getGroup(sale);
      return group ? getSpeciesKey(group) : '';
    },
    (sale) => getGroup(sale)?.commonName ?? ''
  );
}

/** `name` is empty for sales with no channel. */
export function sumSalesByChannel(sales: readonly Sale[]): NamedSalesTotal[] {
  const channels = new Set(sales.map((sale) => sale.channel));
  const keys = new Map(Array.from(channels, (channel) => [channel, normalizeText(channel)]));
  return sumSalesByKey(
    sales,
    (sale) => keys.get(sale.channel) ?? '',
    (sale) => sale.channel
  );
}

/** The channels of earlier sales, most used first. */
export const selectChannels = memoizeSelector(['sale'], (records) =>
  sumSalesByChannel(selectSales(records))
    .sort((left, right) => right.saleCount - left.saleCount)
    .map(({ name }) => name)
    .filter(Boolean)
);

/** Null when there is no asking price, or when a count is NaN. */
export function getAskingTotal(
  askingPrice: number | null,
  counts: Counts,
  currency: string
): number | null {
  const fishCount = sumCounts(counts);
  if (askingPrice === null || Number.isNaN(fishCount)) return null;
  return roundMoney(askingPrice * fishCount, currency);
}
