import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import fc from 'fast-check';

import { setUpTimeZone } from '@/dev/testing/timeZone';

import { getNextDueAt } from './schedule';

function getNextDate(repeat: 'daily' | 'weekly', dueAt: string, now: string) {
  const schedule = { repeat, everyN: null, dueAt: new Date(dueAt).toISOString() };
  return new Date(getNextDueAt(schedule, new Date(now)) ?? NaN);
}

describe('in Europe/Berlin', () => {
  setUpTimeZone('Europe/Berlin');

  it('keeps 21:00 when the clocks go back', () => {
    const next = getNextDate('daily', '2027-10-30T21:00+02:00', '2027-10-30T21:05+02:00');
    expect(next).toEqual(new Date('2027-10-31T21:00+01:00'));
  });

  it.each([
    ['a day late', '2027-01-11T12:00', '2027-01-17T09:00'],
    ['early', '2027-01-08T12:00', '2027-01-17T09:00'],
    ['several periods late', '2027-02-02T12:00', '2027-02-07T09:00'],
    ['at the next due time', '2027-01-17T09:00', '2027-01-24T09:00'],
    ['just before the next due time', '2027-01-17T08:59', '2027-01-17T09:00'],
  ])('advances by whole weeks when completed %s', (_title, now, expected) => {
    expect(getNextDate('weekly', '2027-01-10T09:00', now)).toEqual(new Date(expected));
  });

  it('gives a future time of the same hour, a whole number of periods later', () => {
    const dueDate = new Date('2027-01-10T09:00');
    const dates = fc.date({ min: dueDate, max: new Date('2032-01-01'), noInvalidDate: true });
    const property = fc.property(fc.integer({ min: 1, max: 365 }), dates, (everyN, now) => {
      const schedule = { repeat: 'everyNDays', everyN, dueAt: dueDate.toISOString() } as const;
      const next = new Date(getNextDueAt(schedule, now) ?? NaN);
      expect(next > now).toBe(true);
      expect(next.getHours()).toBe(9);
      expect(differenceInCalendarDays(next, dueDate) % everyN).toBe(0);
      expect(differenceInCalendarDays(next, now)).toBeLessThanOrEqual(everyN);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('in Pacific/Auckland', () => {
  setUpTimeZone('Pacific/Auckland');

  it('keeps the day and time when the clocks go forward', () => {
    const next = getNextDate('daily', '2027-09-25T23:30+12:00', '2027-09-25T23:35+12:00');
    expect(next).toEqual(new Date('2027-09-26T23:30+13:00'));
  });
});
