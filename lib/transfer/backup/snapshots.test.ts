import { createMemoryFileStore } from '@/dev/fakes/memoryFiles';
import {
  buildBackupRoom,
  createDeviceServices,
  deleteAllLogEntries,
  listRecords,
} from '@/dev/testing/backupTesting';
import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { failEachWrite, FAULT_KINDS } from '@/dev/testing/writeFaults';
import { EMPTY_RECORDS } from '@/lib/domain/records';
import { mergeBackup, revertToBackup } from '@/lib/domain/restore';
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
  const [{ fileName, summary }] = await store.listSnapshots();
  expect(summary?.recordCounts).toMatchObject({ tank: 1, logEntry: 2, photo: 2 });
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

it('keeps the latest change beside the daily snapshot, and no earlier change', async () => {
  const { openOnDay, listDays } = createScenario();
  const builder = buildBackupRoom();
  await openOnDay(1).writeDailySnapshot(builder.records);
  builder.addTank('Hospital');
  await openOnDay(1, 10).writeChangeSnapshot(builder.records);
  builder.runCommand(deleteAllLogEntries, null);
  await openOnDay(1, 11).writeChangeSnapshot(builder.records);
  expect(await listDays()).toEqual(['change 1', 'daily 1']);
  const [{ summary }] = await openOnDay(1).listSnapshots();
  expect(summary?.recordCounts).toMatchObject({ tank: 2, logEntry: 0 });
});

it('writes no change snapshot while the latest snapshot holds the records', async () => {
  const { openOnDay, listDays } = createScenario();
  await openOnDay(1).writeDailySnapshot(records);
  await openOnDay(1, 10).writeChangeSnapshot(buildBackupRoom().records);
  expect(await listDays()).toEqual(['daily 1']);
});

describe('a snapshot of the previous phone', () => {
  async function createNewPhone() {
    const scenario = createScenario();
    const oldPhone = new FishRoomBuilder(new Date(2027, 0, 1), 1);
    oldPhone.addTank('Rack A1');
    await scenario.openOnDay(1).writeDailySnapshot(oldPhone.records);
    const builder = new FishRoomBuilder(new Date(2027, 0, 2), 2);
    builder.addTank('Hospital');
    builder.addTank('Quarantine');
    return { ...scenario, builder, oldRecords: oldPhone.records };
  }

  it('is not evicted while the database lacks its records', async () => {
    const { openOnDay, listDays, builder } = await createNewPhone();
    for (const day of [2, 3, 4, 5]) await openOnDay(day).writeDailySnapshot(builder.records);
    expect(await listDays()).toEqual(['daily 5', 'daily 4', 'daily 3', 'daily 1']);
  });

  it('is evicted once its records are restored', async () => {
    const { openOnDay, listDays, builder, oldRecords } = await createNewPhone();
    builder.runCommand(mergeBackup, oldRecords);
    for (const day of [2, 3, 4]) await openOnDay(day).writeDailySnapshot(builder.records);
    expect(await listDays()).toEqual(['daily 4', 'daily 3', 'daily 2']);
  });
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
  expect(await openOnDay(1).listSnapshots()).toMatchObject([{ summary: null }]);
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
