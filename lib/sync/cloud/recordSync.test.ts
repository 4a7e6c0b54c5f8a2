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
