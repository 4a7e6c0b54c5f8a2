import { strFromU8, unzipSync } from 'fflate';

import {
  BACKUP_TIME,
  buildBackupRoom,
  createDevice,
  listPhotoFiles,
} from '@/dev/testing/backupTesting';
import { ignoreProgress } from '@/lib/domain/slicedTask';
import { StorageWriteError } from '@/lib/store/errors';

import { OFFLINE_DEVICE_FIELDS } from './backupDocument';
import { exportJsonBackup, exportZipBackup } from './exportBackup';

const { records } = buildBackupRoom();

async function createInput() {
  const device = await createDevice(records);
  return {
    ...device,
    records,
    deviceFields: OFFLINE_DEVICE_FIELDS,
    now: BACKUP_TIME,
    onProgress: ignoreProgress,
  };
}

it('exports a format version, and groups with counts, status and device state', async () => {
  const device = await createDevice(records);
  const document = JSON.parse(strFromU8(await device.exportBytes('json')));
  expect(document).toMatchObject({ format: 'shoalbook-backup', version: 1 });
  expect(document.stockGroups).toMatchObject([
    {
      commonName: 'Guppy',
      male: 2,
      female: 3,
      unsexed: 5,
      status: 'active',
      remoteListingId: null,
      syncState: 'none',
      syncError: null,
      lastSyncedAt: null,
    },
  ]);
  expect(document.photos[0]).toMatchObject({ remoteKey: null, uploadState: 'local' });
});

it('writes a ZIP with the JSON document and each photo', async () => {
  const device = await createDevice(records);
  const entries = unzipSync(await device.exportBytes('zip'));
  expect(entries['records.json']).toEqual(await device.exportBytes('json'));
  expect(listPhotoFiles(new Map(Object.entries(entries)))).toEqual(
    listPhotoFiles(device.documents.files)
  );
});

it('reports increasing progress that ends at 1', async () => {
  const values: number[] = [];
  await (await createDevice(records)).exportBytes('zip', (progress) => void values.push(progress));
  expect(values).toEqual([...values].sort((left, right) => left - right));
  expect(values.at(-1)).toBe(1);
});

it('counts a photo whose file is not on the device', async () => {
  const input = await createInput();
  await input.documents.remove(records.photo.listAll()[0].localPath);
  expect((await exportZipBackup(input)).missingPhotoCount).toBe(1);
});

it('leaves no file when it is cancelled', async () => {
  const input = await createInput();
  const onProgress = (progress: number) => {
    if (progress > 0.5) throw new Error('cancelled');
  };
  await expect(exportZipBackup({ ...input, onProgress })).rejects.toThrow('cancelled');
  expect(input.cache.files.size).toBe(0);
});

it('removes the previous export', async () => {
  const input = await createInput();
  await exportZipBackup(input);
  await exportJsonBackup(input);
  expect([...input.cache.files.keys()]).toEqual([expect.stringMatching(/\.json$/)]);
});

it('reports a full disk as a StorageWriteError', async () => {
  const input = await createInput();
  input.cache.isFull = true;
  await expect(exportZipBackup(input)).rejects.toThrow(StorageWriteError);
});

it('refuses photos past the archive limit before it writes anything', async () => {
  const input = await createInput();
  const readRange = jest.fn();
  input.documents.openReader = async (name) => ({ name, size: 2_100_000_000, readRange });
  await expect(exportZipBackup(input)).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(readRange).not.toHaveBeenCalled();
});
