import {
  EDIT_DEBOUNCE_MS,
  LAUNCH_DELAY_MS,
  MAX_EDIT_DELAY_MS,
  MAX_POLL_INTERVAL_MS,
  startSyncScheduler,
} from './scheduler';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function startRecordingScheduler() {
  const syncTimes: number[] = [];
  const scheduler = startSyncScheduler(async () => void syncTimes.push(Date.now()));
  return { scheduler, syncTimes };
}

test('syncs after the launch delay, then polls at a doubling interval up to a minute', async () => {
  const { syncTimes } = startRecordingScheduler();
  await jest.advanceTimersByTimeAsync(190_000);
  const intervals = syncTimes.map((time, index) => time - (syncTimes[index - 1] ?? 0));
  expect(intervals).toEqual([LAUNCH_DELAY_MS, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
});

test('syncs once after a burst of edits', async () => {
  const { scheduler, syncTimes } = startRecordingScheduler();
  scheduler.handleEdit();
  await jest.advanceTimersByTimeAsync(1000);
  scheduler.handleEdit();
  await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS);
  expect(syncTimes).toEqual([1000 + EDIT_DEBOUNCE_MS]);
});

test('syncs at the maximum delay while edits keep coming', async () => {
  const { scheduler, syncTimes } = startRecordingScheduler();
  while (Date.now() <= MAX_EDIT_DELAY_MS) {
    scheduler.handleEdit();
    await jest.advanceTimersByTimeAsync(1000);
  }
  expect(syncTimes).toEqual([MAX_EDIT_DELAY_MS]);
});

test('syncs at once on entering the background, and does not poll there', async () => {
  const { scheduler, syncTimes } = startRecordingScheduler();
  scheduler.handleEdit();
  scheduler.handleBackground();
  await jest.advanceTimersByTimeAsync(2 * MAX_POLL_INTERVAL_MS);
  expect(syncTimes).toEqual([0]);
});

test('syncs at once on returning to the foreground, and polls again', async () => {
  const { scheduler, syncTimes } = startRecordingScheduler();
  scheduler.handleBackground();
  await jest.advanceTimersByTimeAsync(10_000);
  scheduler.handleForeground();
  await jest.advanceTimersByTimeAsync(2000);
  expect(syncTimes).toEqual([0, 10_000, 12_000]);
});

test('leaves no timer when it is stopped during a sync', async () => {
  const { scheduler } = startRecordingScheduler();
  scheduler.handleReconnection();
  scheduler.stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(jest.getTimerCount()).toBe(0);
});
