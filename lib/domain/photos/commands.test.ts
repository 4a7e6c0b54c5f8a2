import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { deleteRecord } from '@/lib/domain/command';

import {
  addPhotos,
  applyPhotoEdits,
  deletePhoto,
  deletePhotosOfOwner,
  updatePhotoCaption,
} from './commands';
import { findFirstPhoto, listGalleryPhotos, listPhotos } from './selectors';

let builder;
let tankId;

beforeEach(() => {
  builder = new FishRoomBuilder(new Date('2027-03-10T12:00:00Z'));
  tankId = builder.addTank('A1');
});

function addPhoto(fields = {}, owner = { ownerType: 'tank', ownerId: tankId }) {
  const id = builder.generateId();
  builder.runCommand(addPhotos, { ...owner, photos: [{ id, ...fields }] });
  builder.now = new Date(builder.now.getTime() + 1000);
  return id;
}

const listIds = (photos) => photos.map((photo) => photo.id);

test('photos added together keep their order', () => {
  const photos = Array.from({ length: 8 }, () => ({ id: builder.generateId() }));

  builder.runCommand(addPhotos, { ownerType: 'tank', ownerId: tankId, photos });

  expect(listIds(listPhotos(builder.records, tankId))).toEqual(listIds(photos));
});

test.each(['tank', 'stock', 'log'])('a photo of an unknown %s is rejected', (ownerType) => {
  expect(() => addPhoto({}, { ownerType, ownerId: builder.generateId() })).toThrow('not found');
});

test('a caption can be corrected', () => {
  const photoId = addPhoto({ caption: 'Fry' });

  builder.runCommand(updatePhotoCaption, { photoId, caption: ' Eggs ' });

  expect(builder.records.photo.get(photoId).caption).toBe('Eggs');
});

test('deleting the first photo makes the next one first', () => {
  const [firstId, secondId] = [addPhoto(), addPhoto()];

  builder.runCommand(deletePhoto, { photoId: firstId });

  expect(findFirstPhoto(builder.records, tankId).id).toBe(secondId);
});

test('deleting the photos of one owner keeps those of another', () => {
  const tankPhotoId = addPhoto();
  const ownerId = builder.addLogEntry(tankId);
  addPhoto({}, { ownerType: 'log', ownerId });

  builder.runCommand(deletePhotosOfOwner, { ownerId });

  expect(listIds(builder.records.photo.listUndeleted())).toEqual([tankPhotoId]);
});

test('photo edits add and remove in one change', () => {
  const removedId = addPhoto();
  const addedId = builder.generateId();

  builder.runCommand(applyPhotoEdits, {
    ownerType: 'tank',
    ownerId: tankId,
    addedPhotos: [{ id: addedId }],
    removedPhotoIds: [removedId],
  });

  expect(listIds(listPhotos(builder.records, tankId))).toEqual([addedId]);
});

test('the gallery includes the photos of log entries, most recently taken first', () => {
  const entryPhotoId = addPhoto({}, { ownerType: 'log', ownerId: builder.addLogEntry(tankId) });
  const oldPhotoId = addPhoto({ takenAt: '2020-01-01T00:00:00.000Z' });

  expect(listIds(listGalleryPhotos(builder.records, tankId))).toEqual([entryPhotoId, oldPhotoId]);
});

test('the gallery omits the photos of a deleted log entry', () => {
  const ownerId = builder.addLogEntry(tankId);
  addPhoto({}, { ownerType: 'log', ownerId });

  builder.runCommand(
    (records, id, context) => ({
      logEntry: [deleteRecord('logEntry', records.logEntry.get(id), context)],
    }),
    ownerId
  );

  expect(listGalleryPhotos(builder.records, tankId)).toEqual([]);
});
