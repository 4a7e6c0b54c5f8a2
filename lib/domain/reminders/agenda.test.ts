import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';

import { listFutureDays, listOpenOccurrences } from './agenda';
import { selectOpenReminders } from './selectors';

const createDate = (day, hour) => new Date(2027, 0, day, hour);
const NOW = createDate(10, 12);

function buildReminders(...entries) {
  const builder = new FishRoomBuilder(NOW);
  entries.forEach(([dueAt, fields]) => builder.addReminder('Feed', dueAt, fields));
  return selectOpenReminders(builder.records);
}

const listStatuses = (items) => items.map(({ status }) => status);
const listStatusesByDay = (reminders) =>
  listFutureDays(reminders, NOW, 3).map(({ items }) => listStatuses(items));

test('a reminder is overdue until now, due today until midnight, and upcoming after that', () => {
  const reminders = buildReminders([NOW], [createDate(10, 23)], [createDate(11, 0)]);

  expect(listStatuses(listOpenOccurrences(reminders, NOW))).toEqual([
    'overdue',
    'today',
    'upcoming',
  ]);
});

test('a reminder due at midnight belongs to the day that starts', () => {
  expect(listStatusesByDay(buildReminders([createDate(11, 0)]))).toEqual([['upcoming'], [], []]);
});

test('occurrences after the open one are repetitions', () => {
  const reminders = buildReminders([createDate(11, 9), { repeat: 'everyNDays', everyN: 2 }]);

  expect(listStatusesByDay(reminders)).toEqual([['upcoming'], [], ['repetition']]);
});

test('a snoozed reminder is absent from the days that its snooze covers', () => {
  const snoozedUntil = createDate(12, 9).toISOString();
  const reminders = buildReminders([createDate(10, 9), { repeat: 'daily', snoozedUntil }]);

  expect(listStatusesByDay(reminders)).toEqual([[], ['upcoming'], ['repetition']]);
});
