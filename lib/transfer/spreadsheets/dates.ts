import { isExists } from 'date-fns/isExists';

import { toCalendarDate } from '@/lib/utils/dates';
import type { Formatter } from '@/lib/utils/formatter';

export type DateOrder = 'dayFirst' | 'monthFirst';

const TIME_SUFFIX = /[T ,]+\d{1,2}:\d\d.*$/;
const YEAR_FIRST_DATE = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$|^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const YEAR_LAST_DATE = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)$/;
const DAY_MONTH_DATE =
  /^(?:[a-z]+,? )?(\d\d?)(?:st|nd|rd|th|\.)?[ -]([a-z]{3,9})[.,]*[ -](\d{4}|\d\d)$/i;
const MONTH_DAY_DATE = /^(?:[a-z]+,? )?([a-z]{3,9})\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})$/i;
/** Excel's day numbers from 1982 to 2064. */
const SERIAL_DATE = /^[345]\d{4}$/;
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MAX_DATE_LENGTH = 50;

function buildDate(yearText = '', month: number, dayText = ''): string | undefined {
  const year = Number(yearText) + (yearText.length > 2 ? 0 : Number(yearText) < 70 ? 2000 : 1900);
  const day = Number(dayText);
  return isExists(year, month - 1, day)
    ? toCalendarDate(new Date(year, month - 1, day))
    : undefined;
}

function getMonthNumber(name = ''): number {
  return MONTHS.indexOf(name.slice(0, 3).toLowerCase()) + 1;
}

/** Returns a calendar date. `order` applies to numeric dates that end with the year. */
export function parseCalendarDate(source: string, order: DateOrder): string | undefined {
  if (source.length > MAX_DATE_LENGTH) return undefined;
  const text = source.replace(TIME_SUFFIX, '');
  if (SERIAL_DATE.test(text)) return toCalendarDate(new Date(1899, 11, 30 + Number(text)));

  let match = YEAR_FIRST_DATE.exec(text)?.filter(Boolean);
  if (match) return buildDate(match[1], Number(match[2]), match[3]);
  match = YEAR_LAST_DATE.exec(text) ?? undefined;
  if (match) {
    const [day, month] = order === 'dayFirst' ? [match[1], match[2]] : [match[2], match[1]];
    return buildDate(match[3], Number(month), day);
  }
  match = DAY_MONTH_DATE.exec(text) ?? undefined;
  if (match) return buildDate(match[3], getMonthNumber(match[2]), match[1]);
  match = MONTH_DAY_DATE.exec(text) ?? undefined;
  return match && buildDate(match[3], getMonthNumber(match[1]), match[2]);
}

/** The order that a date proves: day first for `25/01/2027`, none for `01/02/2027`. */
export function findDateOrder(text: string): DateOrder | undefined {
  const dayFirstDate = parseCalendarDate(text, 'dayFirst');
  if (!dayFirstDate === !parseCalendarDate(text, 'monthFirst')) return undefined;
  return dayFirstDate ? 'dayFirst' : 'monthFirst';
}

/** For a column that proves no order. Dates written with dots start with the day. */
export function getDefaultDateOrder(text: string, format: Formatter): DateOrder {
  const sample = format.formatDate('2033-11-22', { month: 'numeric', day: 'numeric' });
  const isMonthFirst = !text.includes('.') && sample.indexOf('11') < sample.indexOf('22');
  return isMonthFirst ? 'monthFirst' : 'dayFirst';
}
