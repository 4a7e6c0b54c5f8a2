import { createMemoryFileStore } from '@/dev/fakes/memoryFiles';
import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { createStorageWithRecords, openTestStore } from '@/dev/testing/testStore';
import { addPhotos, deletePhoto } from '@/lib/domain/photos/commands';
import { getPhotoPath, getThumbnailPath } from '@/lib/domain/photos/paths';
import { undoCommit } from '@/lib/domain/undo';

import { PHOTO_RETENTION_MS, startPhotoCleanup } from './photoFilesCleanup';

let store;
let documents;
let photoId;

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const builder = new FishRoomBuilder();
  photoId = builder.generateId();
  builder.runCommand(addPhotos, {
    ownerType: 'tank',
    ownerId: builder.addTank('A1'),
    photos: [{ id: photoId }],
  });
  store = await openTestStore({ storage: await createStorageWithRecords(builder.records) });
  documents = createMemoryFileStore();
  await documents.writeBytes(getPhotoPath(photoId), new Uint8Array([1]));
  await documents.writeBytes(getThumbnailPath(photoId), new Uint8Array([1]));
});

afterEach(() => jest.useRealTimers());

test('the files of a deleted photo are removed after the retention period', async () => {
  startPhotoCleanup(store, documents);
  await store.commit(deletePhoto, { photoId });

  await jest.advanceTimersByTimeAsync(PHOTO_RETENTION_MS);

  expect(documents.files.size).toBe(0);
});

test('an undone deletion keeps the files', async () => {
  startPhotoCleanup(store, documents);
  const result = await store.commit(deletePhoto, { photoId });
  await jest.advanceTimersByTimeAsync(PHOTO_RETENTION_MS / 2);
  await store.commit(undoCommit, result);

  await jest.advanceTimersByTimeAsync(PHOTO_RETENTION_MS);

  expect(documents.files.size).toBe(2);
});

test('deleting again after an undo restarts the retention period', async () => {
  startPhotoCleanup(store, documents);
  await store.commit(undoCommit, await store.commit(deletePhoto, { photoId }));
  await jest.advanceTimersByTimeAsync(PHOTO_RETENTION_MS / 2);
  await store.commit(deletePhoto, { photoId });

  await jest.advanceTimersByTimeAsync(PHOTO_RETENTION_MS / 2);

  expect(documents.files.size).toBe(2);
});

test('the files of a photo deleted before the launch are removed', async () => {
  await store.commit(deletePhoto, { photoId });

  startPhotoCleanup(store, documents);
  await jest.advanceTimersByTimeAsync(0);

  expect(documents.files.size).toBe(0);
});

test('files with no record are kept', async () => {
  startPhotoCleanup(await openTestStore(), documents);

  await jest.advanceTimersByTimeAsync(PHOTO_RETENTION_MS);

  expect(documents.files.size).toBe(2);
});
