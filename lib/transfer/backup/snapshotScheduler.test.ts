import { COOLDOWN_FACTOR, SNAPSHOT_DELAY_MS, startSnapshotScheduler } from './snapshotScheduler';

async function startAfterLaunchWrite(durationMs: number) {
  const write = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, durationMs)));
  const scheduler = startSnapshotScheduler(write);
  await jest.advanceTimersByTimeAsync(SNAPSHOT_DELAY_MS + durationMs);
  write.mockClear();
  return { write, scheduler };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('writes a pending change at once when the app goes to the background', async () => {
  const { write, scheduler } = await startAfterLaunchWrite(10);
  await jest.advanceTimersByTimeAsync(1000);
  scheduler.scheduleWrite();
  scheduler.handleBackground();
  expect(write).toHaveBeenCalledTimes(1);
});

it('waits in proportion to the duration of the previous write', async () => {
  const { write, scheduler } = await startAfterLaunchWrite(2000);
  scheduler.scheduleWrite();
  await jest.advanceTimersByTimeAsync(2000 * COOLDOWN_FACTOR - 1);
  expect(write).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(write).toHaveBeenCalledTimes(1);
});

it('waits at most five minutes after a write that was suspended for a day', async () => {
  const { write, scheduler } = await startAfterLaunchWrite(86_400_000);
  scheduler.scheduleWrite();
  await jest.advanceTimersByTimeAsync(5 * 60_000);
  expect(write).toHaveBeenCalledTimes(1);
});

it('writes again for a commit that happens during a write', async () => {
  const { write, scheduler } = await startAfterLaunchWrite(10);
  scheduler.scheduleWrite();
  await jest.advanceTimersByTimeAsync(SNAPSHOT_DELAY_MS + 5);
  scheduler.scheduleWrite();
  await jest.advanceTimersByTimeAsync(SNAPSHOT_DELAY_MS + 5);
  expect(write).toHaveBeenCalledTimes(2);
});
