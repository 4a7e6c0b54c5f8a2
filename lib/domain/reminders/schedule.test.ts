import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import fc from 'fast-check';

import { setUpTimeZone } from '@/dev/testing/timeZone';

import { iterateOccurrences } from './occurrences';
import { getNextDueAt } from './schedule';
import { getSnoozeEnd } from './snooze';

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

/** The local day and time, such as "28 03:30". */
function formatDue(date: Date | string): string {
  return format(date, 'd HH:mm');
}

function listDueTimes(repeat: 'daily' | 'weekly', firstDueAt: string): string[] {
  let dueAt = firstDueAt;
  return Array.from({ length: 3 }, () => {
    dueAt = getNextDate(repeat, dueAt, dueAt).toISOString();
    return formatDue(dueAt);
  });
}

describe.each([
  ['Europe/Berlin', 'daily', '2027-03-27T02:30', ['28 03:30', '29 02:30', '30 02:30']],
  ['Europe/Berlin', 'daily', '2027-03-27T02:00', ['28 03:00', '29 02:00', '30 02:00']],
  ['Europe/Berlin', 'daily', '2027-03-27T03:30', ['28 03:30', '29 03:30', '30 03:30']],
  ['Europe/Berlin', 'daily', '2027-03-20T03:30:00.060', ['21 03:30', '22 03:30', '23 03:30']],
  ['America/New_York', 'weekly', '2027-03-07T02:30', ['14 03:30', '21 02:30', '28 02:30']],
  ['America/Santiago', 'daily', '2027-09-04T00:00', ['5 01:00', '6 00:00', '7 00:00']],
  ['America/Nuuk', 'daily', '2027-03-26T23:30', ['28 00:30', '28 23:30', '29 23:30']],
  ['Australia/Lord_Howe', 'daily', '2027-10-02T02:15', ['3 02:45', '4 02:15', '5 02:15']],
] as const)('in %s, a %s reminder from %s', (timeZone, repeat, dueAt, expected) => {
  setUpTimeZone(timeZone);

  it('moves only an occurrence whose time a DST change skips', () => {
    expect(listDueTimes(repeat, dueAt)).toEqual(expected);
  });

  it('has the same occurrences when it is never completed', () => {
    const dueDate = new Date(dueAt);
    const reminder = { repeat, everyN: null, dueAt: dueDate.toISOString(), snoozedUntil: null };
    const [first, second, third] = iterateOccurrences(reminder, dueDate);
    expect([first, second, third].map(formatDue)).toEqual(expected);
  });
});

describe('an occurrence that a DST change moved from 02:30', () => {
  setUpTimeZone('Europe/Berlin');
  const getMovedDueAt = () =>
    getNextDate('daily', '2027-03-27T02:30', '2027-03-27T09:00').toISOString();

  it('returns to 02:30 when it is completed days late', () => {
    expect(formatDue(getNextDate('daily', getMovedDueAt(), '2027-04-02T09:00'))).toBe('3 02:30');
  });

  it('is snoozed for a day until 02:30', () => {
    const reminder = { dueAt: getMovedDueAt(), snoozedUntil: null };
    const snoozeEnd = getSnoozeEnd(reminder, { days: 1 }, new Date('2027-03-28T09:00'));
    expect(formatDue(snoozeEnd)).toBe('29 02:30');
  });
});
