import { generateRecords, SMALL_SIZE } from '@/dev/sampleData/generatedRecords';
import {
  BACKUP_TIME,
  buildBackupRoom,
  createDevice,
  createDeviceServices,
  deleteAllLogEntries,
  listRecords,
  openDevice,
} from '@/dev/testing/backupTesting';
import { failEachWrite, FAULT_KINDS } from '@/dev/testing/writeFaults';
import { createRecord, createSlicedCommand, type Command } from '@/lib/domain/command';
import { DEFAULT_LOG_FIELDS } from '@/lib/domain/logs/entryFields';
import { DomainError } from '@/lib/domain/errors';
import { mergeBackup } from '@/lib/domain/restore';
import { createRoom } from '@/lib/domain/rooms/commands';

import { StorageOpenError, StorageWriteError } from './errors';
import { createRecordStore } from './recordStore';

const { records, generateId } = buildBackupRoom();

/** The new entry shares its shard with a stored one. */
const addLogEntry: Command<null> = (_records, _input, context) => {
  const [stored] = records.logEntry.listAll();
  const id = stored.id.slice(0, 2) + generateId().slice(2);
  const fields = { ...DEFAULT_LOG_FIELDS, id, tankId: stored.tankId, date: stored.date };
  return { logEntry: [createRecord('logEntry', fields, context)] };
};

describe('commit of a sliced command', () => {
  /** Advances the clock past the time slice before it pauses. */
  function createSlowCommand(onProgress?: (progress: number) => void) {
    return createSlicedCommand<string>(function* (currentRecords, name, context) {
      jest.setSystemTime(Date.now() + 100);
      yield 0.5;
      return createRoom(currentRecords, { name }, context);
    }, onProgress);
  }

  beforeEach(() => jest.useFakeTimers({ doNotFake: ['setTimeout'] }));
  afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
  });

  it('lets timers run, with memory unchanged', async () => {
    const { store } = await createDevice();
    const roomCounts: number[] = [];
    setTimeout(() => roomCounts.push(store.state.getState().records.room.size), 0);
    await store.commit(createSlowCommand(), 'Shed');
    expect(roomCounts).toEqual([0]);
  });

  it('keeps its turn while it pauses', async () => {
    const { store } = await createDevice();
    void store.commit(createSlowCommand(), 'Shed');
    const { previousRecords } = await store.commit(createRoom, { name: 'Loft' });
    expect(previousRecords.room.listAll()).toMatchObject([{ name: 'Shed' }]);
  });

  it('writes nothing when its progress listener throws', async () => {
    const { store, storage } = await createDevice();
    const setMany = jest.spyOn(storage, 'setMany');
    const command = createSlowCommand((progress) => {
      if (progress === 1) throw new Error('cancelled');
    });
    await expect(store.commit(command, 'Shed')).rejects.toThrow('cancelled');
    expect(setMany).not.toHaveBeenCalled();
  });

  it('sets no timer when it fits in one time slice', async () => {
    const { store } = await createDevice();
    const setTimer = jest.spyOn(globalThis, 'setTimeout');
    await store.commit(mergeBackup, records);
    expect(setTimer).not.toHaveBeenCalled();
  });
});

describe('commit', () => {
  it('runs each command against the result of the one before it', async () => {
    const { store } = await createDevice();
    const results = await Promise.all(
      ['A', 'B', 'C'].map((name) => store.commit(createRoom, { id: generateId(), name }))
    );
    expect(results.map((result) => result.previousRecords.room.size)).toEqual([0, 1, 2]);
  });

  it('runs the next command after one that throws', async () => {
    const { store } = await createDevice();
    const rejected = store.commit(createRoom, { id: generateId(), name: ' ' });
    const accepted = store.commit(createRoom, { id: generateId(), name: 'Garage' });
    await expect(rejected).rejects.toThrow(DomainError);
    expect((await accepted).changes.room).toHaveLength(1);
  });

  it('leaves memory unchanged and notifies no listener when the write fails', async () => {
    const { store, storage, readRecords } = await createDevice(records);
    const listener = jest.fn();
    store.subscribeToCommits(listener);
    storage.isFull = true;
    await expect(store.commit(deleteAllLogEntries, null)).rejects.toThrow(StorageWriteError);
    expect(await readRecords()).toEqual(listRecords(records));
    expect(listener).not.toHaveBeenCalled();
  });

  it('writes only the changed shard and the schema version', async () => {
    const { store, storage } = await createDevice(records);
    const setMany = jest.spyOn(storage, 'setMany');
    await store.commit(addLogEntry, null);
    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
      [expect.stringMatching(/^records\/logEntry\/\d+$/), 'schemaVersion'],
    ]);
  });

  it('loses no log entry when it is requested before the logs have loaded', async () => {
    const services = await createDeviceServices(records);
    const store = createRecordStore(services);
    void store.open();
    const areLogsLoaded = await new Promise((resolve) =>
      store.state.subscribe((state) => resolve(state.areLogsLoaded))
    );
    await store.commit(addLogEntry, null);

    expect(areLogsLoaded).toBe(false);
    const reopened = await openDevice(services);
    expect((await reopened.readRecords()).logEntry).toHaveLength(records.logEntry.size + 1);
  });

  it('stores five years of weekly logs for 60 tanks within the storage limits', async () => {
    const size = {
      ...SMALL_SIZE,
      tankCount: 60,
      groupCount: 300,
      logEntryCount: 60 * 5 * 52,
      adjustmentCount: 3000,
    };
    const history = generateRecords(size, BACKUP_TIME);
    const services = await createDeviceServices();
    await (await openDevice(services)).store.commit(mergeBackup, history);
    expect(await (await openDevice(services)).readRecords()).toEqual(listRecords(history));
  });

  it.each(FAULT_KINDS)('reopens whole after an injected %s at any write', async (kind) => {
    const writeCount = await failEachWrite(
      kind,
      () => createDeviceServices(),
      async (faulty, healthy) => {
        const { store } = await openDevice(faulty);
        const result = await store.commit(mergeBackup, records).catch(() => null);
        const reopened = await openDevice(healthy);
        expect(await reopened.readRecords()).toEqual(
          listRecords(result ? records : store.state.getState().records)
        );
        expect((await reopened.readRecords()).tank).toHaveLength(result ? 1 : 0);
      }
    );
    expect(writeCount).toBe(1);
  });
});

describe('open', () => {
  it.each([
    ['a truncated shard', 'records/tank/0', '[{"id":', 'unreadable'],
    ['a shard that is not an array', 'records/sale/1', '{}', 'unreadable'],
    ['a truncated log shard', 'records/logEntry/9', '[', 'unreadable'],
    ['a schemaVersion that is not a number', 'schemaVersion', 'one', 'unreadable'],
    ['a schemaVersion of 0', 'schemaVersion', '0', 'unreadable'],
    ['a newer schemaVersion', 'schemaVersion', '99', 'newerVersion'],
  ])('never overwrites %s', async (_title, key, value, expectedStatus) => {
    const services = await createDeviceServices(records);
    const storedValues = new Map(services.storage.values.set(key, value));
    const { store } = await openDevice(services);

    expect(store.state.getState().status).toBe(expectedStatus);
    await expect(store.commit(addLogEntry, null)).rejects.toThrow(StorageOpenError);
    await expect(store.readAllRecords()).rejects.toThrow(StorageOpenError);
    expect(services.storage.values).toEqual(storedValues);
  });

  it('succeeds on a retry after a read error', async () => {
    const services = await createDeviceServices(records);
    jest.spyOn(services.storage, 'getMany').mockRejectedValueOnce(new Error('disk I/O error'));
    const { store, readRecords } = await openDevice(services);
    expect(store.state.getState().status).toBe('unreadable');
    await store.open();
    expect(await readRecords()).toEqual(listRecords(records));
  });

  it('never reports ready during a retry that fails on a log shard', async () => {
    const services = await createDeviceServices(records);
    services.storage.values.set('records/logEntry/9', '[');
    const { store } = await openDevice(services);
    const statuses = new Set();
    store.state.subscribe((state) => statuses.add(state.status));
    await store.open();
    expect(statuses).toEqual(new Set(['unreadable']));
  });
});

it('refuses to replace a database that opened', async () => {
  const { store } = await createDevice(records);
  await expect(store.replaceUnopened(records)).rejects.toThrow('status is ready');
});
