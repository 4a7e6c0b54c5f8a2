import { getPeriod, listChartPeriods, listSalesInPeriod } from './periods';

const CALENDAR = { today: new Date(2027, 2, 31), weekStartsOn: 1 };

test.each([
  ['week', 0, '2027-03-29', '2027-04-05'],
  ['week', -1, '2027-03-22', '2027-03-29'],
  ['month', -1, '2027-02-01', '2027-03-01'],
  ['year', -1, '2026-01-01', '2027-01-01'],
])('the %s at offset %i runs from %s until %s', (unit, offset, startDate, endDate) => {
  expect(getPeriod(unit, offset, CALENDAR)).toMatchObject({ startDate, endDate });
});

test('a week starts on the first day of the locale', () => {
  expect(getPeriod('week', 0, { ...CALENDAR, weekStartsOn: 0 }).startDate).toBe('2027-03-28');
});

test('a period includes its first and last day', () => {
  const sales = ['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01'].map((soldAt) => ({
    soldAt,
  }));
  expect(listSalesInPeriod(sales, getPeriod('month', 0, CALENDAR))).toEqual(sales.slice(1, 3));
});

test.each([
  [0, [-5, -4, -3, -2, -1, 0]],
  [-5, [-5, -4, -3, -2, -1, 0]],
  [-6, [-11, -10, -9, -8, -7, -6]],
])('the chart page of offset %i is %j', (offset, expectedOffsets) => {
  expect(listChartPeriods('month', offset, CALENDAR).map((period) => period.offset)).toEqual(
    expectedOffsets
  );
});
