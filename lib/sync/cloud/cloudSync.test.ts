import { CloudDevice, createSyncedDevices, syncDevices } from '@/dev/testing/CloudDevice';
import { createRoom } from '@/lib/domain/rooms/commands';

describe('a changed account', () => {
  async function switchAccount() {
    const { phone } = await createSyncedDevices();
    const otherAccountDevice = await new CloudDevice(phone.drive).launch();
    phone.cloudFiles.accountName = otherAccountDevice.cloudFiles.accountName = 'other';
    await otherAccountDevice.commit(createRoom, { name: 'Shop' });
    await syncDevices(otherAccountDevice, phone);
    return { phone, otherAccountDevice };
  }

  test('exchanges nothing before the confirmation', async () => {
    const { phone, otherAccountDevice } = await switchAccount();
    expect(phone.status).toBe('accountChanged');
    expect([phone.records.room.size, otherAccountDevice.records.tank.size]).toEqual([0, 0]);
  });

  test('merges both ways after the confirmation', async () => {
    const { phone, otherAccountDevice } = await switchAccount();
    await phone.cloudSync.confirmAccount();
    await otherAccountDevice.cloudSync.syncNow();
    expect([phone.records.room.size, otherAccountDevice.records.tank.size]).toEqual([1, 1]);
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
