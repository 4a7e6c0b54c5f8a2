import { connectDevice, ListingDevice, MINUTE_MS } from '@/dev/testing/ListingDevice';
import { NETWORK_ERROR } from '@/dev/testing/offlineBackend';
import { ApiError } from '@/lib/api/apiError';
import { deletePhoto } from '@/lib/domain/photos/commands';
import { notifyPhotoFileArrived } from '@/lib/sync/photoFilesArrivals';
import { PHOTO_RETENTION_MS } from '@/lib/sync/photoFilesCleanup';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('a listed group’s photo is uploaded and named in its listing', async () => {
  const { device, listings, photos, groupId } = await connectDevice();
  const photoId = await device.addPhoto(groupId);
  expect(listings.get(groupId).photoKeys).toEqual([photos.get(photoId).remoteKey]);
});

test('an unlisted group’s photo is not uploaded', async () => {
  const { device, photos, groupId } = await connectDevice({ listForSale: false });
  await device.addPhoto(groupId);
  expect(photos.size).toBe(0);
});

test('only the first 12 photos are uploaded', async () => {
  const { device, photos, groupId } = await connectDevice();
  for (let index = 0; index < 13; index++) await device.addPhoto(groupId);
  expect(photos.size).toBe(12);
});

test('a photo is uploaded when iCloud delivers its file', async () => {
  const { device, photos, groupId } = await connectDevice();
  const photoId = await device.addPhoto(groupId, { hasFile: false });
  expect(photos.size).toBe(0);

  await device.writePhotoFile(photoId);
  notifyPhotoFileArrived(photoId);
  await device.waitForDebounce();
  expect(photos.size).toBe(1);
});

test('a rejected photo waits for a manual retry', async () => {
  const { device, server, listings, groupId } = await connectDevice();
  server.errors.uploadPhoto = new ApiError(409, 'photo_quota_exceeded', 'quota is 0');
  await device.addPhoto(groupId);
  server.errors = {};
  await device.launch();
  expect(device.getStatus(groupId).photoFailureCodes).toEqual(['photo_quota_exceeded']);

  await device.sync.retryPhotos(groupId);
  expect(listings.get(groupId).photoKeys).toHaveLength(1);
});

test('an interrupted upload shows as failed and is retried automatically', async () => {
  const { device, server, listings, groupId } = await connectDevice();
  server.errors.uploadPhoto = NETWORK_ERROR;
  await device.addPhoto(groupId);
  expect(device.getStatus(groupId).photoFailureCodes).toEqual(['unreachable']);

  server.errors = {};
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(listings.get(groupId).photoKeys).toHaveLength(1);
});

test('a failing upload does not delay a sale', async () => {
  const { device, server, listings, groupId } = await connectDevice();
  server.errors.uploadPhoto = NETWORK_ERROR;
  await device.addPhoto(groupId);
  await device.sellMales(groupId, 3);
  expect(listings.get(groupId).male).toBe(7);
});

test('a sale made during an upload is sent as soon as the upload times out', async () => {
  const { device, listings, groupId } = await connectDevice();
  jest
    .spyOn(device.runtime.services.backend, 'uploadPhoto')
    .mockImplementation(() => new Promise((_, reject) => setTimeout(reject, 5000, NETWORK_ERROR)));
  await device.addPhoto(groupId);
  await device.sellMales(groupId, 3);
  await jest.advanceTimersByTimeAsync(5000);
  expect(listings.get(groupId).male).toBe(7);
});

test('a photo that always times out does not block the next one', async () => {
  const { device, photos, groupId } = await connectDevice();
  const { backend } = device.runtime.services;
  const { uploadPhoto } = backend;
  let failingId: string | undefined;
  backend.uploadPhoto = (photoId, fileUri) => {
    failingId ??= photoId;
    return photoId === failingId ? Promise.reject(NETWORK_ERROR) : uploadPhoto(photoId, fileUri);
  };
  await device.addPhoto(groupId);
  const secondId = await device.addPhoto(groupId);
  expect([...photos.keys()]).toEqual([secondId]);
});

test('a photo that the server failed to process shows as failed', async () => {
  const { device, server, photos, groupId } = await connectDevice();
  const photo = photos.get(await device.addPhoto(groupId));
  photo.state = 'failed';
  server.liveListeners.forEach((listener) => listener({ type: 'photoProcessed', photo }));
  await device.waitForDebounce();
  expect(device.getStatus(groupId).photoFailureCodes).toEqual(['processing_failed']);
});

test('a photo that the server has lost is uploaded again', async () => {
  const { device, listings, photos, groupId } = await connectDevice();
  const photoId = await device.addPhoto(groupId);
  photos.clear();
  await device.sellMales(groupId, 3);
  expect(listings.get(groupId)).toMatchObject({
    male: 7,
    photoKeys: [photos.get(photoId).remoteKey],
  });
});

test('a device without the file keeps another device’s upload in the listing', async () => {
  const { device, server, fixture, listings, groupId } = await connectDevice();
  const tablet = await ListingDevice.create(server, fixture.records);
  await tablet.connect();
  const photoId = await device.addPhoto(groupId);
  const photo = device.runtime.recordStore.state.getState().records.photo.get(photoId);
  await tablet.commit(() => ({ photo: [photo] }), undefined);
  await tablet.sellMales(groupId, 3);
  expect(listings.get(groupId)).toMatchObject({ male: 7, photoKeys: [expect.any(String)] });
});

test('a deleted photo leaves the listing at once, and the server once Undo has expired', async () => {
  const { device, listings, photos, groupId } = await connectDevice();
  await device.commitAndSync(deletePhoto, { photoId: await device.addPhoto(groupId) });
  expect(listings.get(groupId).photoKeys).toEqual([]);
  expect(photos.size).toBe(1);

  await jest.advanceTimersByTimeAsync(PHOTO_RETENTION_MS);
  expect(photos.size).toBe(0);
});

test('deleting a photo whose upload timed out removes the server’s copy', async () => {
  const { device, server, photos, groupId } = await connectDevice();
  server.lostResponses.add('uploadPhoto');
  await device.commitAndSync(deletePhoto, { photoId: await device.addPhoto(groupId) });
  await jest.advanceTimersByTimeAsync(PHOTO_RETENTION_MS);
  expect(photos.size).toBe(0);
});
