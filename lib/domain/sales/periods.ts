import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek, type StartOfWeekOptions } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';

import type { Sale } from '@/lib/domain/schemas';
import { toCalendarDate } from '@/lib/utils/dates';

export type PeriodUnit = 'week' | 'month' | 'year';

export interface Period {
  unit: PeriodUnit;
  /** 0 is the period that contains today, and -1 the one before it. */
  offset: number;
  startDate: string;
  /** Exclusive. */
  endDate: string;
}

export type Calendar = { today: Date } & Pick<StartOfWeekOptions, 'weekStartsOn'>;

const PERIODS_PER_PAGE = 6;

function getStartDate(unit: PeriodUnit, offset: number, { today, weekStartsOn }: Calendar): Date {
  switch (unit) {
    case 'week':
      return addWeeks(startOfWeek(today, { weekStartsOn }), offset);
    case 'month':
      return addMonths(startOfMonth(today), offset);
    case 'year':
      return addYears(startOfYear(today), offset);
  }
}

export function getPeriod(unit: PeriodUnit, offset: number, calendar: Calendar): Period {
  return {
    unit,
    offset,
    startDate: toCalendarDate(getStartDate(unit, offset, calendar)),
    endDate: toCalendarDate(getStartDate(unit, offset + 1, calendar)),
  };
}

/** The chart page that contains `offset`, oldest first. Pages are fixed, so bars do not shift. */
export function listChartPeriods(unit: PeriodUnit, offset: number, calendar: Calendar): Period[] {
  const firstOffset = (Math.ceil(offset / PERIODS_PER_PAGE) - 1) * PERIODS_PER_PAGE + 1;
  return Array.from({ length: PERIODS_PER_PAGE }, (_, index) =>
    getPeriod(unit, firstOffset + index, calendar)
  );
}

export function listSalesInPeriod(sales: readonly Sale[], period: Period): Sale[] {
  return sales.filter(({ soldAt }) => soldAt >= period.startDate && soldAt < period.endDate);
}
