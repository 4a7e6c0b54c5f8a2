import { createReadableFile } from '@/dev/fakes/memoryFiles';
import {
  buildBackupRoom,
  createDevice,
  createDeviceServices,
  deleteAllLogEntries,
  listPhotoFiles,
  listRecords,
  openDevice,
} from '@/dev/testing/backupTesting';
import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { failEachWrite, FAULT_KINDS } from '@/dev/testing/writeFaults';
import { EMPTY_RECORDS } from '@/lib/domain/records';
import { revertToBackup } from '@/lib/domain/restore';
import { createRoom } from '@/lib/domain/rooms/commands';
import { runToCompletion } from '@/lib/domain/slicedTask';

import { OutdatedPreviewError } from './errors';
import { readBackup } from './readBackup';
import { planRestore } from './restorePlan';

const { records, context } = buildBackupRoom();
let original: Awaited<ReturnType<typeof createDevice>>;
let zip: Uint8Array;

beforeAll(async () => {
  original = await createDevice(records);
  zip = await original.exportBytes('zip');
});

it('brings every record and photo to a new phone from a ZIP', async () => {
  const device = await createDevice();
  await device.restoreBytes(zip);
  expect(await (await openDevice(device)).readRecords()).toEqual(listRecords(records));
  expect(listPhotoFiles(device.documents.files)).toEqual(listPhotoFiles(original.documents.files));
});

it('brings every record to a new phone from JSON', async () => {
  const device = await createDevice();
  await device.restoreBytes(await original.exportBytes('json'));
  expect(await device.readRecords()).toEqual(listRecords(records));
});

it('supplies the photo files of records that were restored without them', async () => {
  const device = await createDevice();
  await device.restoreBytes(await original.exportBytes('json'));
  await device.restoreBytes(zip);
  expect(listPhotoFiles(device.documents.files)).toEqual(listPhotoFiles(original.documents.files));
});

it('first writes a snapshot of the records that it replaces', async () => {
  const device = await createDevice(records);
  await device.store.commit(deleteAllLogEntries, null);
  const previousRecords = await device.readRecords();
  await device.restoreBytes(zip, 'revert');

  const [{ fileName, reason }] = await device.snapshotStore.listSnapshots();
  expect(reason).toBe('restore');
  expect(listRecords((await device.snapshotStore.readSnapshot(fileName)).records)).toEqual(
    previousRecords
  );
});

it('writes again a revived photo that the cleanup removed before the commit', async () => {
  const device = await createDevice(records);
  await device.store.commit(revertToBackup, EMPTY_RECORDS);
  await device.restoreBytes(zip, 'revert', () => device.documents.files.clear());
  expect(listPhotoFiles(device.documents.files)).toEqual(listPhotoFiles(original.documents.files));
});

it('changes nothing when the last photo is damaged', async () => {
  const device = await createDevice();
  const damagedZip = zip.slice();
  damagedZip[zip.length - 5000] ^= 1;
  await expect(device.restoreBytes(damagedZip)).rejects.toMatchObject({
    reason: 'damaged',
    location: expect.stringMatching(/^photos\//),
  });
  expect(await device.readRecords()).toEqual(listRecords(EMPTY_RECORDS));
  expect(device.documents.files.size).toBe(0);
});

it('does not go back over a commit that happens during the restore', async () => {
  const device = await createDevice(records);
  const commitRoom = jest.fn().mockImplementationOnce(() => {
    void device.store.commit(createRoom, { name: 'Basement' });
  });
  await expect(device.restoreBytes(zip, 'revert', commitRoom)).rejects.toThrow(
    OutdatedPreviewError
  );
  expect((await device.store.readAllRecords()).room.listUndeleted()).toHaveLength(2);
});

it('changes nothing when it is cancelled', async () => {
  const device = await createDevice();
  const onProgress = (progress: number) => {
    if (progress === 1) throw new Error('cancelled');
  };
  await expect(device.restoreBytes(zip, 'merge', onProgress)).rejects.toThrow('cancelled');
  expect(await device.readRecords()).toEqual(listRecords(EMPTY_RECORDS));
  expect(device.documents.files.size).toBe(0);
});

it.each(FAULT_KINDS)('reopens whole after an injected %s at any write', async (kind) => {
  const builder = new FishRoomBuilder(new Date(), 2);
  builder.addTank('Hospital');
  const expectedPhotos = listPhotoFiles(original.documents.files);

  const writeCount = await failEachWrite(
    kind,
    () => createDeviceServices(builder.records),
    async (faulty, healthy) => {
      const device = await openDevice(faulty);
      const isRestored = await device.restoreBytes(zip, 'revert').then(
        () => true,
        () => false
      );

      const reopened = await (await openDevice(healthy)).store.readAllRecords();
      const photos = listPhotoFiles(healthy.documents.files);
      if (isRestored) {
        expect(reopened.tank.listUndeleted()).toMatchObject([{ name: 'Rack A1' }]);
        expect(listRecords(reopened)).toEqual(await device.readRecords());
        expect(photos).toEqual(expectedPhotos);
      } else {
        expect(listRecords(reopened)).toEqual(listRecords(builder.records));
        // A kill can leave a whole file without a record, but never a partial one.
        expect(expectedPhotos).toMatchObject(photos);
      }
    }
  );
  expect(writeCount).toBeGreaterThan(20);
});

describe('planRestore', () => {
  const storedPhotoPaths = new Set<string>();

  it('counts the fish, and the photos that have no file anywhere', async () => {
    const backup = await readBackup(
      createReadableFile('backup', await original.exportBytes('json'))
    );
    const plan = runToCompletion(
      planRestore({ records: EMPTY_RECORDS, storedPhotoPaths }, backup, 'merge', context)
    );
    expect(plan).toMatchObject({ fishCounts: { before: 0, after: 10 }, missingPhotoCount: 2 });
  });

  it('counts missing photo files as a change when the records are equal', async () => {
    const backup = await readBackup(createReadableFile('backup', zip));
    const plan = runToCompletion(
      planRestore({ records, storedPhotoPaths }, backup, 'merge', context)
    );
    expect(plan).toMatchObject({ hasChanges: true, repairedPhotoCount: 2, missingPhotoCount: 0 });
  });
});
