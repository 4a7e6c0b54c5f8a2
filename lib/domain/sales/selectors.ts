import type { Records } from '@/lib/domain/records';
import type { Counts, Sale } from '@/lib/domain/schemas';
import { groupBy, memoizeSelector } from '@/lib/domain/selectors';
import { compareByCreation, createSortedList } from '@/lib/domain/sortedList';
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

const selectSortedSales = createSortedList(
  'sale',
  (left, right) => compareStrings(right.soldAt, left.soldAt) || compareByCreation(right, left)
);

/** The sales that are not undone, newest first. */
export const selectSales = memoizeSelector(['sale'], (records) =>
  selectSortedSales(records).filter((sale) => !sale.deleted && !sale.undone)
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

type NamedSales = { name: string; sales: Sale[] };

/** Sorted by name. Each list is named after the first of its sales. */
function groupSales(
  sales: readonly Sale[],
  getKey: (sale: Sale) => string,
  getName: (sale: Sale) => string
): NamedSales[] {
  return Array.from(groupBy(sales, getKey).values(), (keySales) => ({
    name: keySales[0] ? getName(keySales[0]) : '',
    sales: keySales,
  })).sort((left, right) => compareNames(left.name, right.name));
}

function sumNamedSales({ name, sales }: NamedSales): NamedSalesTotal {
  return { name, ...sumSales(sales) };
}

/** `name` is empty for sales whose group has not synced to this device yet. */
export function sumSalesBySpecies(records: Records, sales: readonly Sale[]): NamedSalesTotal[] {
  const getGroup = (sale: Sale) => records.stockGroup.get(sale.stockGroupId);
  return groupSales(
    sales,
    (sale) => {
      const group = getGroup(sale);
      return group ? getSpeciesKey(group) : '';
    },
    (sale) => getGroup(sale)?.commonName ?? ''
  ).map(sumNamedSales);
}

function groupSalesByChannel(sales: readonly Sale[]): NamedSales[] {
  const channels = new Set(sales.map((sale) => sale.channel));
  const keys = new Map(Array.from(channels, (channel) => [channel, normalizeText(channel)]));
  return groupSales(
    sales,
    (sale) => keys.get(sale.channel) ?? '',
    (sale) => sale.channel
  );
}

/** `name` is empty for sales with no channel. */
export function sumSalesByChannel(sales: readonly Sale[]): NamedSalesTotal[] {
  return groupSalesByChannel(sales).map(sumNamedSales);
}

/** The channels of earlier sales, most used first. */
export const selectChannels = memoizeSelector(['sale'], (records) =>
  groupSalesByChannel(selectSales(records))
    .sort((left, right) => right.sales.length - left.sales.length)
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
