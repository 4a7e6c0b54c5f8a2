import { createMemoryFileStore } from '@/dev/fakes/memoryFiles';
import { buildBackupRoom, createDeviceServices, listRecords } from '@/dev/testing/backupTesting';
import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { failEachWrite, FAULT_KINDS } from '@/dev/testing/writeFaults';
import { EMPTY_RECORDS } from '@/lib/domain/records';
import { revertToBackup } from '@/lib/domain/restore';
import { StorageWriteError } from '@/lib/store/errors';

import { createSnapshotStore, LATEST_DIRECTORY } from './snapshots';

const { records } = buildBackupRoom();

function createScenario(documents = createMemoryFileStore()) {
  const openOnDay = (day: number, hour = 9) =>
    createSnapshotStore(documents, () => new Date(2027, 0, day, hour));
  const listDays = async () =>
    (await openOnDay(1).listSnapshots()).map(
      ({ reason, createdAt }) => `${reason} ${createdAt.getDate()}`
    );
  return { documents, openOnDay, listDays };
}

it('reads back the records that it wrote', async () => {
  const store = createScenario().openOnDay(1);
  await store.writeDailySnapshot(records);
  const [{ fileName, recordCounts }] = await store.listSnapshots();
  expect(recordCounts).toMatchObject({ tank: 1, logEntry: 2, photo: 2 });
  expect(listRecords((await store.readSnapshot(fileName)).records)).toEqual(listRecords(records));
});

it('writes one daily snapshot per calendar day', async () => {
  const { openOnDay, listDays } = createScenario();
  await openOnDay(1, 0).writeDailySnapshot(records);
  await openOnDay(1, 23).writeDailySnapshot(records);
  await openOnDay(2, 0).writeDailySnapshot(records);
  expect(await listDays()).toEqual(['daily 2', 'daily 1']);
});

it('keeps three of each reason, and only the newest in the latest directory', async () => {
  const { documents, openOnDay, listDays } = createScenario();
  for (const day of [1, 2, 3, 4]) await openOnDay(day).writeDailySnapshot(records);
  for (const day of [5, 6, 7, 8]) await openOnDay(day).writeSnapshot(records, 'import');
  expect((await listDays()).join()).toBe('import 8,import 7,import 6,daily 4,daily 3,daily 2');
  expect(await documents.listNames(LATEST_DIRECTORY)).toEqual([
    `${new Date(2027, 0, 8, 9).getTime()}-import.zip`,
  ]);
});

it('keeps the snapshot just written when the clock has gone back', async () => {
  const { openOnDay, listDays } = createScenario();
  for (const day of [10, 11, 12, 1]) await openOnDay(day).writeDailySnapshot(records);
  expect(await listDays()).toEqual(['daily 1', 'daily 12', 'daily 11']);
});

it('writes nothing for a database that is empty or holds only tombstones', async () => {
  const { documents, openOnDay } = createScenario();
  const builder = new FishRoomBuilder();
  builder.addTank('Hospital');
  builder.runCommand(revertToBackup, EMPTY_RECORDS);
  await openOnDay(1).writeDailySnapshot(EMPTY_RECORDS);
  await openOnDay(1).writeDailySnapshot(builder.records);
  expect(documents.files.size).toBe(0);
});

it('reports a full disk as a StorageWriteError', async () => {
  const { documents, openOnDay } = createScenario();
  documents.isFull = true;
  await expect(openOnDay(1).writeDailySnapshot(records)).rejects.toThrow(StorageWriteError);
});

it('lists a truncated snapshot as damaged', async () => {
  const { documents, openOnDay } = createScenario();
  await openOnDay(1).writeDailySnapshot(records);
  const [[path, bytes]] = documents.files;
  documents.files.set(path, bytes.slice(0, 500));
  expect(await openOnDay(1).listSnapshots()).toMatchObject([{ recordCounts: null }]);
});

it.each(FAULT_KINDS)(
  'keeps three whole snapshots after an injected %s at any write',
  async (kind) => {
    async function createServices() {
      const services = await createDeviceServices();
      const { openOnDay } = createScenario(services.documents);
      for (const day of [1, 2, 3]) await openOnDay(day).writeDailySnapshot(records);
      return services;
    }
    const writeCount = await failEachWrite(kind, createServices, async (faulty, healthy) => {
      await createSnapshotStore(faulty.documents, () => new Date(2027, 0, 4))
        .writeDailySnapshot(records)
        .catch(() => undefined);

      const store = createSnapshotStore(healthy.documents);
      const snapshots = await store.listSnapshots();
      expect(snapshots.length).toBeGreaterThanOrEqual(3);
      expect(snapshots[0].path).toContain(LATEST_DIRECTORY);
      for (const { fileName } of snapshots) {
        expect(listRecords((await store.readSnapshot(fileName)).records)).toEqual(
          listRecords(records)
        );
      }
    });
    expect(writeCount).toBeGreaterThan(10);
  }
);
