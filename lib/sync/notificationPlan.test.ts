import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';

import { isNotificationStale, planNotifications } from './notificationPlan';

const createDate = (day, hour, minute = 0) => new Date(2027, 0, day, hour, minute);
const NOW = createDate(10, 12);

let builder;

beforeEach(() => {
  builder = new FishRoomBuilder(NOW);
});

const createPlan = () => planNotifications(builder.records, NOW);
const listDates = () => createPlan().map(({ date }) => date);

test('of 200 reminders, the 64 soonest are planned', () => {
  const dates = Array.from({ length: 200 }, (_, index) => createDate(11, index));
  [...dates].reverse().forEach((date) => builder.addReminder('Feed', date));

  expect(listDates()).toEqual(dates.slice(0, 64));
});

test('a single reminder names its tank and opens itself', () => {
  const tankId = builder.addTank('A1');
  const reminderId = builder.addReminder('Water change', createDate(11, 9), {
    tankId,
    repeat: 'weekly',
  });

  expect(createPlan()[0]).toMatchObject({ title: 'Water change', body: 'A1 · Weekly', reminderId });
});

test('reminders due together share one notification', () => {
  for (const name of ['A', 'B', 'C', 'D', 'E']) builder.addReminder(name, createDate(11, 9));

  expect(createPlan()).toMatchObject([
    { title: '5 reminders due', body: 'A, B, C, and 2 more', reminderId: null },
  ]);
});

test('an overdue daily reminder notifies on each following day', () => {
  builder.addReminder('Feed', createDate(8, 18), { repeat: 'daily' });

  expect(listDates()).toEqual(Array.from({ length: 64 }, (_, index) => createDate(10 + index, 18)));
});

test('the last notification asks to open the app when more would follow', () => {
  builder.addReminder('Feed', createDate(11, 18), { repeat: 'daily' });

  expect(
    createPlan()
      .slice(-2)
      .map(({ body }) => body)
  ).toEqual(['Daily', 'Daily\nOpen Shoalbook to keep getting reminders.']);
});

test('a snooze moves one notification and keeps the later ones', () => {
  const snoozedUntil = createDate(10, 15).toISOString();
  builder.addReminder('Feed', createDate(10, 9), { repeat: 'daily', snoozedUntil });

  expect(listDates().slice(0, 2)).toEqual([createDate(10, 15), createDate(11, 9)]);
});

test('done and overdue one-time reminders do not notify', () => {
  builder.addReminder('Done', createDate(11, 9), { done: true });
  builder.addReminder('Overdue', createDate(9, 9));

  expect(createPlan()).toEqual([]);
});

describe('a due time that holds a DST shift', () => {
  const date = createDate(11, 9);
  beforeEach(() => void builder.addReminder('Feed', new Date(date.getTime() + 60)));

  test('is notified in its own minute', () => {
    expect(listDates()).toEqual([date]);
  });

  test('keeps its delivered notification', () => {
    expect(isNotificationStale(builder.records, { id: 'a', date, reminderId: null })).toBe(false);
  });
});
