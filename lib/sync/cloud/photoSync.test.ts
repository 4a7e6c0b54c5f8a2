import {
  CloudDevice,
  createJpegBytes,
  createSyncedDevices,
  listSortedRecords,
  syncDevices,
} from '@/dev/testing/CloudDevice';
import { deletePhoto } from '@/lib/domain/photos/commands';
import { getPhotoPath } from '@/lib/domain/photos/paths';
import { undoCommit } from '@/lib/domain/undo';
import { getArrivalCount } from '@/lib/sync/photoFilesArrivals';
import { PHOTO_RETENTION_MS } from '@/lib/sync/photoFilesCleanup';

async function createUploadedPhoto() {
  const devices = await createSyncedDevices();
  const photoId = await devices.phone.addPhoto(devices.tankId);
  await devices.phone.cloudSync.syncNow();
  return { ...devices, photoId, path: getPhotoPath(photoId) };
}

test('a new phone gets every record and photo', async () => {
  const { phone, photoId, path } = await createUploadedPhoto();
  const newPhone = await new CloudDevice(phone.drive).launch();
  await newPhone.cloudSync.syncNow();
  expect(listSortedRecords(newPhone.records)).toEqual(listSortedRecords(phone.records));
  expect(newPhone.documents.files).toEqual(new Map([[path, createJpegBytes(photoId)]]));
});

test('announces a downloaded photo to the screens', async () => {
  const { tablet, photoId } = await createUploadedPhoto();
  await tablet.cloudSync.syncNow();
  expect(getArrivalCount(photoId)).toBe(1);
});

test.each(['notDownloaded', 'empty', 'truncated'] as const)(
  'a photo that is %s leaves no file, and is retried',
  async (fault) => {
    const { tablet, photoId, path } = await createUploadedPhoto();
    tablet.cloudFiles.chooseFault = (cloudPath) => (cloudPath.endsWith('.jpg') ? fault : null);
    await tablet.cloudSync.syncNow();
    expect([tablet.status, tablet.documents.files.size]).toEqual(['waitingForFiles', 0]);
    tablet.cloudFiles.chooseFault = () => null;
    await tablet.cloudSync.syncNow();
    expect(tablet.documents.files.get(path)).toEqual(createJpegBytes(photoId));
  }
);

test('uploads a photo once', async () => {
  const { phone, tablet } = await createUploadedPhoto();
  const uploads = [phone, tablet].map((device) => jest.spyOn(device.cloudFiles, 'uploadFile'));
  await syncDevices(phone, tablet);
  expect(uploads.flatMap((upload) => upload.mock.calls)).toEqual([]);
});

test('removes a deleted photo’s copy only once Undo has expired', async () => {
  const { phone, photoId } = await createUploadedPhoto();
  await phone.commit(deletePhoto, { photoId });
  await phone.cloudSync.syncNow();
  expect(await phone.cloudFiles.listNames('photos')).toEqual([`${photoId}.jpg`]);
  phone.time += PHOTO_RETENTION_MS + 1;
  await phone.cloudSync.syncNow();
  expect(await phone.cloudFiles.listNames('photos')).toEqual([]);
});

test('uploads an undeleted photo again after a device with a fast clock removed it', async () => {
  const { phone, tablet, photoId, path } = await createUploadedPhoto();
  tablet.time += 3_600_000;
  const deletion = await phone.commit(deletePhoto, { photoId });
  await syncDevices(phone, tablet);
  await phone.commit(undoCommit, deletion);
  await syncDevices(phone, tablet);
  expect(tablet.documents.files.get(path)).toEqual(createJpegBytes(photoId));
});

test('keeps a photo in iCloud whose record has not arrived', async () => {
  const { tablet, tankId } = await createUploadedPhoto();
  await tablet.addPhoto(tankId);
  tablet.cloudFiles.chooseFault = (path) => (path.endsWith('photo.json') ? 'missing' : null);
  await tablet.cloudSync.syncNow();
  expect(await tablet.cloudFiles.listNames('photos')).toHaveLength(2);
});

test('turning sync off stops the uploads after the current photo', async () => {
  const { phone, tankId } = await createSyncedDevices();
  await phone.addPhoto(tankId);
  await phone.addPhoto(tankId);
  const { uploadFile } = phone.cloudFiles;
  phone.cloudFiles.uploadFile = async (path, documentPath) => {
    void phone.cloudSync.setEnabled(false);
    await new Promise((resolve) => setTimeout(resolve));
    await uploadFile(path, documentPath);
  };
  await phone.cloudSync.syncNow();
  expect(await phone.cloudFiles.listNames('photos')).toHaveLength(1);
});
