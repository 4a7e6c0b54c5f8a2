import { getRowPosition, type RowPosition } from '@/components/ui/layout';
import type { Records } from '@/lib/domain/records';
import {
  getAmountInCurrency,
  sumSales,
  sumSalesByChannel,
  sumSalesBySpecies,
  type NamedSalesTotal,
} from '@/lib/domain/sales/selectors';
import type { Sale } from '@/lib/domain/schemas';
import { groupBy } from '@/lib/domain/selectors';

export type SalesGrouping = 'date' | 'species' | 'channel';

export type SalesListItem = { key: string } & (
  | { kind: 'day'; date: string; sales: Sale[] }
  | { kind: 'sale'; sale: Sale; position: RowPosition }
  | { kind: 'total'; total: NamedSalesTotal; share: number; position: RowPosition }
);

function listDayItems(sales: readonly Sale[]): SalesListItem[] {
  return Array.from(groupBy(sales, (sale) => sale.soldAt)).flatMap(([date, daySales]) => [
    { kind: 'day' as const, key: date, date, sales: daySales },
    ...daySales.map((sale, index) => ({
      kind: 'sale' as const,
      key: sale.id,
      sale,
      position: getRowPosition(index, daySales.length),
    })),
  ]);
}

/** Totals by species or channel are ranked by their amount in `currency`. */
export function listSalesItems(
  records: Records,
  sales: readonly Sale[],
  grouping: SalesGrouping,
  currency: string
): SalesListItem[] {
  if (grouping === 'date') return listDayItems(sales);
  const totals =
    grouping === 'species' ? sumSalesBySpecies(records, sales) : sumSalesByChannel(sales);
  const periodAmount = getAmountInCurrency(sumSales(sales), currency);
  return totals
    .map((total) => ({ total, share: getAmountInCurrency(total, currency) / (periodAmount || 1) }))
    .sort((left, right) => right.share - left.share)
    .map((item, index) => ({
      ...item,
      kind: 'total',
      key: `${grouping} ${item.total.name}`,
      position: getRowPosition(index, totals.length),
    }));
}
