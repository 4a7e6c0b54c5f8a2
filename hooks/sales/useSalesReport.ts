import { useMemo } from 'react';

import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import {
  getPeriod,
  listChartPeriods,
  listSalesInPeriod,
  type PeriodUnit,
} from '@/lib/domain/sales/periods';
import { selectSales, sumSales } from '@/lib/domain/sales/selectors';
import { parseDate, toCalendarDate } from '@/lib/utils/dates';

export interface PeriodSelection {
  unit: PeriodUnit | 'all';
  offset: number;
}

export type SalesReport = ReturnType<typeof useSalesReport>;

/** The sales and totals of one period. For all time, `period` is undefined and the bars are years. */
export function useSalesReport({ unit, offset }: PeriodSelection) {
  const allSales = useRecords(selectSales);
  const { weekStartsOn } = useServices().locale;
  const todayDate = toCalendarDate(useNow());

  return useMemo(() => {
    const calendar = { today: parseDate(todayDate), weekStartsOn };
    const period = unit === 'all' ? undefined : getPeriod(unit, offset, calendar);
    const sales = period ? listSalesInPeriod(allSales, period) : allSales;
    const barUnit = period?.unit ?? 'year';
    const barPeriods = listChartPeriods(barUnit, offset, calendar);
    const chartSales = allSales.filter(({ soldAt }) => soldAt >= (barPeriods[0]?.startDate ?? ''));
    const bars = barPeriods.map((barPeriod) => ({
      period: barPeriod,
      total: sumSales(listSalesInPeriod(chartSales, barPeriod)),
    }));
    return {
      period,
      sales,
      total: sumSales(sales),
      barUnit,
      bars,
      hasAnySale: allSales.length > 0,
      hasPrevious: !!period && allSales.some(({ soldAt }) => soldAt < period.startDate),
      hasNext: !!period && (offset < 0 || allSales.some(({ soldAt }) => soldAt >= period.endDate)),
    };
  }, [allSales, offset, todayDate, unit, weekStartsOn]);
}
