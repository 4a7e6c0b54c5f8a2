import { getSnoozeEnd } from './snooze';

const createDate = (day, hour) => new Date(2027, 0, day, hour);
const NOW = createDate(10, 12);

test.each([
  ['hours from now when overdue', createDate(8, 9), { hours: 3 }, createDate(10, 15)],
  ['hours from the due time when upcoming', createDate(12, 9), { hours: 1 }, createDate(12, 10)],
  ['days to the reminder’s time of day', createDate(8, 9), { days: 1 }, createDate(11, 9)],
])('a snooze counts %s', (_, dueAt, duration, expected) => {
  const reminder = { dueAt: dueAt.toISOString(), snoozedUntil: null };

  expect(getSnoozeEnd(reminder, duration, NOW)).toBe(expected.toISOString());
});
