import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** The local calendar date, as `2027-01-10`. */
export function toCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Reads a timestamp, or a calendar date as local midnight (`new Date` would take it as UTC). */
export function parseDate(value: Date | string): Date {
  return typeof value === 'string' ? parseISO(value) : value;
}
