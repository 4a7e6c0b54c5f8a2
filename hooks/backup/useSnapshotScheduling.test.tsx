import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildBackupRoom } from '@/dev/testing/backupTesting';
import { createTestServices } from '@/dev/testing/testServices';
import { RuntimeContext } from '@/hooks/useRuntime';
import { EMPTY_RECORDS } from '@/lib/domain/records';
import { mergeBackup } from '@/lib/domain/restore';
import { createRoom } from '@/lib/domain/rooms/commands';
import { createRuntime } from '@/lib/store/runtime';
import { createSnapshotStore } from '@/lib/transfer/backup/snapshots';
import { SNAPSHOT_DELAY_MS } from '@/lib/transfer/backup/snapshotScheduler';

import { useSnapshotScheduling } from './useSnapshotScheduling';

const { records } = buildBackupRoom();
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function startScheduling(initialRecords = records) {
  const runtime = createRuntime(createTestServices());
  await runtime.recordStore.open();
  await runtime.recordStore.commit(mergeBackup, initialRecords);
  const queryClient = new QueryClient();
  renderHook(useSnapshotScheduling, {
    wrapper: ({ children }) => (
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </RuntimeContext>
    ),
  });
  return { ...runtime, ...createSnapshotStore(runtime.services.documents) };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 9) }));
afterEach(() => jest.useRealTimers());

it('writes the snapshot only after the launch delay', async () => {
  const { listSnapshots } = await startScheduling();
  await advanceTime(SNAPSHOT_DELAY_MS - 1);
  expect(await listSnapshots()).toHaveLength(0);
  await advanceTime(1);
  expect(await listSnapshots()).toHaveLength(1);
});

it('writes the first snapshot after the first commit', async () => {
  const { recordStore, listSnapshots } = await startScheduling(EMPTY_RECORDS);
  await advanceTime(SNAPSHOT_DELAY_MS);
  await recordStore.commit(mergeBackup, records);
  await advanceTime(SNAPSHOT_DELAY_MS);
  expect(await listSnapshots()).toHaveLength(1);
});

it('writes another when the app returns to the foreground on the next day', async () => {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  const { listSnapshots } = await startScheduling();
  await advanceTime(24 * 60 * 60 * 1000);
  addListener.mock.lastCall?.[1]('active');
  await advanceTime(SNAPSHOT_DELAY_MS);
  expect(await listSnapshots()).toHaveLength(2);
});

it('puts a commit that follows the daily snapshot into the latest snapshot', async () => {
  const { recordStore, listSnapshots } = await startScheduling();
  await advanceTime(SNAPSHOT_DELAY_MS);
  await recordStore.commit(createRoom, { name: 'Basement' });
  await advanceTime(SNAPSHOT_DELAY_MS);
  const [latest] = await listSnapshots();
  expect(latest.summary?.recordCounts.room).toBe(2);
});
