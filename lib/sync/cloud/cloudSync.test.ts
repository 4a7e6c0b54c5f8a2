import { CLOUD_FAULTS } from '@/dev/fakes/cloudFiles';
import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import {
  CloudDevice,
  createSyncedDevices,
  listSortedRecords,
  syncDevices,
} from '@/dev/testing/CloudDevice';
import { addLogEntry } from '@/lib/domain/logs/commands';
import { EMPTY_RECORDS } from '@/lib/domain/records';
import { createRoom } from '@/lib/domain/rooms/commands';
import { updateTank } from '@/lib/domain/tanks/commands';

import { discardCloudDeviceId } from './cursor';

/** Spies on a method, and returns a function that lists the file names that it received. */
function trackFileNames(device: CloudDevice, method: 'readText' | 'writeText') {
  const spy = jest.spyOn(device.cloudFiles, method);
  return () => spy.mock.calls.map(([path]) => path.split('/').at(-1));
}

async function getOwnFilePath(device: CloudDevice, fileName: string) {
  return `devices/${await device.secureStorage.getItem('cloudDeviceId')}/${fileName}`;
}

describe('a faulty file of another device', () => {
  test.each(CLOUD_FAULTS)('%s: nothing is deleted, and the next sync retries', async (fault) => {
    const { phone, tablet, tankId } = await createSyncedDevices();
    const recordsBefore = tablet.records;
    await phone.commit(addLogEntry, { tankId, ph: 7 });
    await phone.cloudSync.syncNow();

    tablet.cloudFiles.chooseFault = () => fault;
    await tablet.cloudSync.syncNow();
    expect(tablet.records).toBe(recordsBefore);

    tablet.cloudFiles.chooseFault = () => null;
    await tablet.cloudSync.syncNow();
    expect(tablet.records.logEntry.listUndeleted()).toHaveLength(2);
  });

  test('does not hold back the files that have arrived', async () => {
    const { phone } = await createSyncedDevices();
    const newPhone = await new CloudDevice(phone.drive).launch();
    newPhone.cloudFiles.chooseFault = (path) =>
      path.endsWith('logEntry.json') ? 'truncated' : null;
    await newPhone.cloudSync.syncNow();
    expect(newPhone.records.tank.size).toBe(1);
    expect(newPhone.status).toBe('waitingForFiles');
  });

  test.each([
    ['newerVersion', '{"format":"shoalbook-records","version":2,"records":[]}\n'],
    ['damagedFile', 'not a record file\n'],
  ])('reports %s and keeps the records', async (expectedStatus, text) => {
    const { phone, tablet } = await createSyncedDevices();
    const recordsBefore = tablet.records;
    await phone.cloudFiles.writeText(await getOwnFilePath(phone, 'tank.json'), text);
    await tablet.cloudSync.syncNow();
    expect(tablet.status).toBe(expectedStatus);
    expect(tablet.records).toBe(recordsBefore);
  });
});

describe('transfers', () => {
  test('writes only the types that changed, also after a restart', async () => {
    const { phone, tankId } = await createSyncedDevices();
    await phone.commit(updateTank, { tankId, name: 'Rack B1' });
    await phone.launch();
    const listWrittenNames = trackFileNames(phone, 'writeText');
    await syncDevices(phone);
    expect(listWrittenNames()).toEqual(['tank.json']);
  });

  test('reads only the files that changed, also after a restart', async () => {
    const { phone, tablet, tankId } = await createSyncedDevices();
    await phone.commit(updateTank, { tankId, name: 'Rack B1' });
    await phone.cloudSync.syncNow();
    await tablet.launch();
    const listReadNames = trackFileNames(tablet, 'readText');
    await syncDevices(tablet);
    expect(listReadNames()).toEqual(['tank.json']);
  });

  test('merges all files in one commit', async () => {
    const { phone } = await createSyncedDevices();
    const newPhone = await new CloudDevice(phone.drive).launch();
    const listener = jest.fn();
    newPhone.recordStore.subscribeToCommits(listener);
    await newPhone.cloudSync.syncNow();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('writes its own file again when that has disappeared', async () => {
    const { phone } = await createSyncedDevices();
    const path = await getOwnFilePath(phone, 'tank.json');
    await phone.cloudFiles.removeFile(path);
    await phone.cloudSync.syncNow();
    expect(await phone.cloudFiles.readText(path)).toContain('Rack A1');
  });

  test('keeps an edit that is committed while a file is being read', async () => {
    const { phone, tablet, tankId } = await createSyncedDevices();
    await phone.commit(updateTank, { tankId, name: 'Earlier' });
    await phone.cloudSync.syncNow();
    const { readText } = tablet.cloudFiles;
    tablet.cloudFiles.readText = async (path) => {
      tablet.time += 1000;
      await tablet.commit(updateTank, { tankId, name: 'Later' });
      return readText(path);
    };
    await tablet.cloudSync.syncNow();
    expect(tablet.records.tank.get(tankId)?.name).toBe('Later');
  });

  test('reads a file again when storing its merge failed', async () => {
    const { phone, tablet } = await createSyncedDevices();
    await phone.commit(createRoom, { name: 'Garage' });
    await phone.cloudSync.syncNow();
    tablet.storage.isFull = true;
    await tablet.cloudSync.syncNow();
    expect(tablet.status).toBe('failed');
    tablet.storage.isFull = false;
    await tablet.cloudSync.syncNow();
    expect(tablet.records.room.size).toBe(1);
  });
});

describe('the device id', () => {
  test('a reinstall that keeps the keychain gets its records back', async () => {
    const phone = await new CloudDevice().launch();
    await phone.commit(createRoom, { name: 'Garage' });
    await phone.cloudSync.syncNow();
    phone.storage = createMemoryStorage();
    await phone.launch();
    await phone.cloudSync.syncNow();
    expect(phone.records.room.size).toBe(1);
  });

  test('a copy of the database on another device does not write the original’s files', async () => {
    const { phone } = await createSyncedDevices();
    const clone = new CloudDevice(phone.drive);
    clone.storage = createMemoryStorage(Object.fromEntries(phone.storage.values));
    await clone.launch();
    await clone.commit(createRoom, { name: 'Attic' });
    await phone.commit(createRoom, { name: 'Garage' });
    await syncDevices(phone, clone);
    expect(phone.records.room.size).toBe(2);
    expect(listSortedRecords(clone.records)).toEqual(listSortedRecords(phone.records));
  });

  test('discarding it brings back the records that a recovery dropped', async () => {
    const { phone } = await createSyncedDevices();
    const expectedRecords = listSortedRecords(phone.records);
    await discardCloudDeviceId(phone);
    await phone.launch(EMPTY_RECORDS);
    await phone.cloudSync.syncNow();
    expect(listSortedRecords(phone.records)).toEqual(expectedRecords);
  });
});

describe('a changed account', () => {
  async function switchAccount() {
    const { phone } = await createSyncedDevices();
    const stranger = await new CloudDevice(phone.drive).launch();
    phone.cloudFiles.accountName = stranger.cloudFiles.accountName = 'other';
    await stranger.commit(createRoom, { name: 'Shop' });
    await syncDevices(stranger, phone);
    return { phone, stranger };
  }

  test('exchanges nothing before the confirmation', async () => {
    const { phone, stranger } = await switchAccount();
    expect(phone.status).toBe('accountChanged');
    expect([phone.records.room.size, stranger.records.tank.size]).toEqual([0, 0]);
  });

  test('merges both ways after the confirmation', async () => {
    const { phone, stranger } = await switchAccount();
    await phone.cloudSync.confirmAccount();
    await stranger.cloudSync.syncNow();
    expect([phone.records.room.size, stranger.records.tank.size]).toEqual([1, 1]);
  });

  test('resumes without a question when the first account returns unconfirmed', async () => {
    const { phone } = await switchAccount();
    phone.cloudFiles.accountName = 'keeper';
    await phone.cloudSync.syncNow();
    expect(phone.status).toBe('upToDate');
  });

  test('asks again on returning to the first account after a confirmation', async () => {
    const { phone } = await switchAccount();
    await phone.cloudSync.confirmAccount();
    phone.cloudFiles.accountName = 'keeper';
    await phone.cloudSync.syncNow();
    expect(phone.status).toBe('accountChanged');
  });

  test('needs no confirmation on a device without records', async () => {
    const phone = await new CloudDevice().launch();
    await phone.cloudSync.syncNow();
    phone.cloudFiles.accountName = 'other';
    await phone.cloudSync.syncNow();
    expect(phone.status).toBe('upToDate');
  });
});

describe('the status', () => {
  test('keeps the time of the last complete sync across a restart', async () => {
    const { phone } = await createSyncedDevices();
    const expectedTime = new Date(phone.time).toISOString();
    phone.time += 60_000;
    phone.isOnline = false;
    await phone.launch();
    await phone.cloudSync.syncNow();
    expect(phone.cloudSync.state.getState()).toMatchObject({
      status: 'offline',
      lastSyncedAt: expectedTime,
    });
  });

  test('offline is a hint that does not stop the write', async () => {
    const { phone, tablet } = await createSyncedDevices();
    phone.isOnline = false;
    await phone.commit(createRoom, { name: 'Garage' });
    await syncDevices(phone, tablet);
    expect(tablet.records.room.size).toBe(1);
  });

  test.each(['signedOut', 'unsupported'] as const)('is %s as iCloud says', async (availability) => {
    const phone = await new CloudDevice().launch();
    phone.cloudFiles.availability = availability;
    await phone.cloudSync.syncNow();
    expect(phone.status).toBe(availability);
  });

  test('a full iCloud still merges, and writes once there is space', async () => {
    const { phone, tablet } = await createSyncedDevices();
    phone.cloudFiles.isFull = true;
    await phone.commit(createRoom, { name: 'Garage' });
    await tablet.commit(createRoom, { name: 'Attic' });
    await syncDevices(phone, tablet);
    expect([phone.status, phone.records.room.size]).toEqual(['storageFull', 2]);
    phone.cloudFiles.isFull = false;
    await syncDevices(phone, tablet);
    expect([phone.status, tablet.records.room.size]).toEqual(['upToDate', 2]);
  });

  test('an unfinished first download is still reported after a restart', async () => {
    const { phone } = await createSyncedDevices();
    const newPhone = await new CloudDevice(phone.drive).launch();
    newPhone.cloudFiles.chooseFault = (path) =>
      path.endsWith('stockAdjustment.json') ? 'notDownloaded' : null;
    await newPhone.cloudSync.syncNow();
    await (await newPhone.launch()).cloudSync.syncNow();
    expect(newPhone.cloudSync.state.getState().isFirstDownload).toBe(true);
  });

  test('a first download lasts until the last file has arrived', async () => {
    const { phone } = await createSyncedDevices();
    const newPhone = await new CloudDevice(phone.drive).launch();
    newPhone.cloudFiles.chooseFault = (path) => (path.endsWith('tank.json') ? null : 'empty');
    await syncDevices(newPhone);
    expect(newPhone.cloudSync.state.getState().isFirstDownload).toBe(true);
    newPhone.cloudFiles.chooseFault = () => null;
    await newPhone.cloudSync.syncNow();
    expect(newPhone.cloudSync.state.getState().isFirstDownload).toBe(false);
  });
});

describe('the switch', () => {
  test('stops reads and writes, also after a restart', async () => {
    const { phone, tablet } = await createSyncedDevices();
    await phone.cloudSync.setEnabled(false);
    await phone.launch();
    await phone.commit(createRoom, { name: 'Garage' });
    await tablet.commit(createRoom, { name: 'Attic' });
    await syncDevices(phone, tablet);
    expect(phone.status).toBe('off');
    expect([phone.records.room.size, tablet.records.room.size]).toEqual([1, 1]);
  });

  test('catches up when it is turned on again', async () => {
    const { phone, tablet } = await createSyncedDevices();
    await phone.cloudSync.setEnabled(false);
    await tablet.commit(createRoom, { name: 'Attic' });
    await tablet.cloudSync.syncNow();
    await phone.cloudSync.setEnabled(true);
    expect(phone.records.room.size).toBe(1);
  });
});

describe('waitForMerge', () => {
  afterEach(() => jest.useRealTimers());

  test('runs the first merge, and does not wait for the write', async () => {
    const { phone } = await createSyncedDevices();
    const newPhone = await new CloudDevice(phone.drive).launch();
    newPhone.cloudFiles.writeText = () => new Promise(() => {});
    await newPhone.cloudSync.waitForMerge();
    expect(newPhone.records.tank.size).toBe(1);
  });

  test('times out when iCloud does not answer', async () => {
    const phone = await new CloudDevice().launch();
    phone.cloudFiles.getAvailability = () => new Promise(() => {});
    jest.useFakeTimers();
    const merge = phone.cloudSync.waitForMerge();
    await jest.advanceTimersByTimeAsync(30_000);
    await expect(merge).resolves.toBeUndefined();
  });
});
