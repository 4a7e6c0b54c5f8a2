import { ImageError, type ImageService, type ImageSource } from '@/lib/services/images';

import { createMemoryFileStore } from './memoryFiles';

/** The bytes of an image that `resizeImage` cannot decode. */
export const UNREADABLE_IMAGE = new Uint8Array([0]);

export interface FakeImages extends ImageService {
  deniedSources: ImageSource[];
  /** The contents of the images that `pickImages` returns. Empty means that the keeper cancels. */
  pickedFiles: Uint8Array[];
  /** The contents of the images that the next `takePendingImages` returns. */
  pendingFiles: Uint8Array[];
  temporaryFiles: Map<string, Uint8Array>;
}

/** Resizing copies the bytes unchanged. URIs resolve in every memory file store. */
export function createFakeImages(): FakeImages {
  const cache = createMemoryFileStore();
  let fileCount = 0;

  function writeTemporaryImage(bytes: Uint8Array) {
    const path = `${++fileCount}.jpg`;
    cache.files.set(path, bytes);
    return { uri: cache.getUri(path), takenAt: null };
  }

  const images: FakeImages = {
    deniedSources: [],
    pickedFiles: [new Uint8Array([1, 2, 3])],
    pendingFiles: [],
    temporaryFiles: cache.files,
    async pickImages(source, maxCount) {
      if (images.deniedSources.includes(source)) {
        throw new ImageError('denied', `${source} permission is not granted`);
      }
      return images.pickedFiles
        .slice(0, source === 'camera' ? 1 : maxCount)
        .map(writeTemporaryImage);
    },
    takePendingImages: async () => images.pendingFiles.splice(0).map(writeTemporaryImage),
    async resizeImage(uri) {
      const path = `${++fileCount}.jpg`;
      await cache.copyFromUri(uri, path);
      if (cache.files.get(path) !== UNREADABLE_IMAGE) return cache.getUri(path);
      await cache.remove(path);
      throw new ImageError('unreadable', `cannot decode ${uri}`);
    },
    removeTemporaryFile: (uri) => cache.remove(uri.slice(uri.lastIndexOf('/') + 1)),
  };
  return images;
}
