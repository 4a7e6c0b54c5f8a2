import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import { createFakeNotifications } from '@/dev/fakes/notifications';
import { createRandom } from '@/dev/sampleData/random';
import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { US_LOCALE } from '@/dev/testing/locales';
import { createStorageWithRecords } from '@/dev/testing/testStore';
import { completeReminder, createReminder, deleteReminder } from '@/lib/domain/reminders/commands';
import { createTank, deleteTanks } from '@/lib/domain/tanks/commands';
import { createRuntime } from '@/lib/store/runtime';

import { createNotificationScheduler } from './notificationScheduler';

const HOUR_MS = 3_600_000;
const NOW = new Date('2027-03-01T12:00:00Z');
const getFutureDate = (hours) => new Date(NOW.getTime() + hours * HOUR_MS);
const waitForTasks = () => jest.advanceTimersByTimeAsync(100);

let notifications;
let generateId;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW, advanceTimers: true });
  notifications = createFakeNotifications();
  generateId = createRandom(7).generateId;
});

afterEach(() => jest.useRealTimers());

async function launchApp(storage = createMemoryStorage()) {
  const openSystemSettings = jest.fn();
  const runtime = createRuntime({
    storage,
    notifications,
    generateId,
    openSystemSettings,
    locale: US_LOCALE,
  });
  await runtime.recordStore.open();
  const scheduler = createNotificationScheduler(runtime);
  const stopScheduling = scheduler.startScheduling();
  await waitForTasks();

  async function commit(command, input) {
    const { changes } = await runtime.recordStore.commit(command, input);
    await waitForTasks();
    return changes;
  }
  const addReminder = (fields) =>
    commit(createReminder, { title: 'Feed', dueAt: getFutureDate(1).toISOString(), ...fields });
  return { ...runtime, storage, scheduler, stopScheduling, commit, addReminder };
}

async function launchWithHourlyReminders(reminderCount) {
  const builder = new FishRoomBuilder(NOW);
  const reminderIds = Array.from({ length: reminderCount }, (_, index) =>
    builder.addReminder(`Task ${index + 1}`, getFutureDate(index + 1))
  );
  notifications.permission = 'granted';
  return { ...(await launchApp(await createStorageWithRecords(builder.records))), reminderIds };
}

const listTitles = () => [...notifications.scheduled.values()].map(({ title }) => title);

test('permission is not requested at launch', async () => {
  await launchApp();

  expect(notifications.promptCount).toBe(0);
});

test('the first reminder requests permission and is scheduled', async () => {
  const { addReminder } = await launchApp();

  await addReminder();

  expect(listTitles()).toEqual(['Feed']);
});

test('a dismissed prompt is not repeated, even after a relaunch', async () => {
  notifications.promptResult = 'requestable';
  const { addReminder, storage } = await launchApp();
  await addReminder();

  await (await launchApp(storage)).addReminder();

  expect(notifications.promptCount).toBe(1);
});

test('a reminder that arrives from another device does not prompt', async () => {
  const { commit } = await launchApp();
  const otherDevice = new FishRoomBuilder(getFutureDate(-1));
  otherDevice.addReminder('Feed', getFutureDate(1));

  await commit(() => ({ reminder: otherDevice.records.reminder.listAll() }));

  expect(notifications.promptCount).toBe(0);
});

test('nothing is scheduled when permission is denied', async () => {
  notifications.promptResult = 'denied';
  const { addReminder } = await launchApp();

  await addReminder();

  expect(listTitles()).toEqual([]);
});

test('requesting a denied permission opens the system settings', async () => {
  notifications.permission = 'denied';
  const { scheduler, services } = await launchApp();

  await scheduler.requestPermission();

  expect(services.openSystemSettings).toHaveBeenCalled();
});

test('the schedule refills on launch', async () => {
  const { storage } = await launchWithHourlyReminders(200);
  jest.setSystemTime(getFutureDate(100.5));

  await launchApp(storage);

  expect(listTitles()).toEqual(Array.from({ length: 64 }, (_, index) => `Task ${101 + index}`));
});

test('the schedule refills on a change, and unchanged notifications are not scheduled again', async () => {
  const { commit, reminderIds } = await launchWithHourlyReminders(200);
  const scheduleNotification = jest.spyOn(notifications, 'scheduleNotification');

  await commit(deleteReminder, { reminderId: reminderIds[0] });

  expect(scheduleNotification.mock.calls.map(([{ title }]) => title)).toEqual([
    'Task 64',
    'Task 65',
  ]);
});

test('deleting a tank cancels the notifications of its reminders', async () => {
  const { commit, addReminder } = await launchApp();
  const [{ id: tankId }] = (await commit(createTank, { name: 'A1' })).tank;
  await addReminder({ tankId });

  await commit(deleteTanks, { tankIds: [tankId] });

  expect(listTitles()).toEqual([]);
});

test('turning the setting off cancels every notification', async () => {
  const { settingsStore } = await launchWithHourlyReminders(3);

  await settingsStore.update({ areNotificationsEnabled: false });
  await waitForTasks();

  expect(listTitles()).toEqual([]);
});

test('a rejection by the OS is reported', async () => {
  jest.spyOn(notifications, 'scheduleNotification').mockRejectedValue(new Error('rejected'));

  const { scheduler } = await launchWithHourlyReminders(1);

  expect(scheduler.state.getState().hasFailed).toBe(true);
});

describe('a delivered notification', () => {
  async function deliverReminders(...titles) {
    const { addReminder, commit } = await launchApp();
    const occurrences = [];
    for (const title of titles) {
      const [{ id, dueAt }] = (await addReminder({ title, repeat: 'daily' })).reminder;
      occurrences.push({ reminderId: id, dueAt });
    }
    jest.setSystemTime(getFutureDate(2));
    notifications.deliverDueNotifications();
    return (index) => commit(completeReminder, occurrences[index]);
  }

  it('is dismissed when its reminder is completed', async () => {
    const completeAtIndex = await deliverReminders('Feed');
    expect(notifications.delivered.size).toBe(1);

    await completeAtIndex(0);

    expect(notifications.delivered.size).toBe(0);
  });

  it('stays while one of the reminders that share it is open', async () => {
    const completeAtIndex = await deliverReminders('Feed', 'Dose');

    await completeAtIndex(0);

    expect(notifications.delivered.size).toBe(1);
  });
});

test('stopping cancels a delayed refresh', async () => {
  const { scheduler, stopScheduling } = await launchApp();
  stopScheduling();
  scheduler.startScheduling()();
  expect(jest.getTimerCount()).toBe(0);
});
