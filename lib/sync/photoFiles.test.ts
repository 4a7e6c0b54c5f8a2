import { createFakeImages, UNREADABLE_IMAGE } from '@/dev/fakes/images';
import { createMemoryFileStore } from '@/dev/fakes/memoryFiles';
import { createRandom } from '@/dev/sampleData/random';
import { getPhotoPath, getThumbnailPath } from '@/lib/domain/photos/paths';

import { selectImages, storePhotos } from './photoFiles';

const READABLE_IMAGE = new Uint8Array([1, 2, 3]);

let services;

beforeEach(() => {
  services = {
    documents: createMemoryFileStore(),
    images: createFakeImages(),
    generateId: createRandom(1).generateId,
  };
});

function selectFiles(...files) {
  services.images.pickedFiles = files;
  return selectImages(services, 'library');
}

test('a photo is resized to 2,048 px', async () => {
  const resizeImage = jest.spyOn(services.images, 'resizeImage');

  await selectFiles(READABLE_IMAGE);

  expect(resizeImage).toHaveBeenCalledWith(expect.any(String), 2048);
});

test('the original, which may hold a location, is removed after resizing', async () => {
  const { images } = await selectFiles(READABLE_IMAGE);

  expect([...services.images.temporaryFiles.keys()]).toEqual([images[0].uri.split('/').pop()]);
});

test('an unreadable image is counted, and the others are kept', async () => {
  const selection = await selectFiles(READABLE_IMAGE, UNREADABLE_IMAGE, READABLE_IMAGE);

  expect(selection).toEqual({ images: [expect.anything(), expect.anything()], unreadableCount: 1 });
});

test('a selection of only unreadable images is an error', async () => {
  await expect(selectFiles(UNREADABLE_IMAGE)).rejects.toMatchObject({ reason: 'unreadable' });
});

test('the photo and its thumbnail are in the document directory before the commit', async () => {
  const { images } = await selectFiles(READABLE_IMAGE);

  const { id, paths } = await storePhotos(services, images, async ([photo]) => ({
    id: photo.id,
    paths: [...services.documents.files.keys()],
  }));

  expect(paths).toEqual([getPhotoPath(id), getThumbnailPath(id)]);
});

test('a disk that fills during the second photo leaves no file and commits nothing', async () => {
  const { images } = await selectFiles(READABLE_IMAGE, READABLE_IMAGE);
  Object.defineProperty(services.documents, 'isFull', {
    get: () => services.documents.files.size >= 3,
  });
  const commit = jest.fn();

  await expect(storePhotos(services, images, commit)).rejects.toMatchObject({
    reason: 'writeFailed',
  });

  expect(commit).not.toHaveBeenCalled();
  expect(services.documents.files.size).toBe(0);
});

test('a failed commit leaves no file', async () => {
  const { images } = await selectFiles(READABLE_IMAGE);

  await storePhotos(services, images, async () => null);

  expect(services.documents.files.size).toBe(0);
});

test('the same images can be stored after a failed commit', async () => {
  const { images } = await selectFiles(READABLE_IMAGE);
  await storePhotos(services, images, async () => null);

  const [{ id }] = await storePhotos(services, images, async (photos) => photos);

  expect(await services.documents.readBytes(getPhotoPath(id))).toEqual(READABLE_IMAGE);
});
