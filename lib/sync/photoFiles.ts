import type { NewPhoto } from '@/lib/domain/photos/commands';
import { getPhotoPath, getThumbnailPath } from '@/lib/domain/photos/paths';
import type { FileStore } from '@/lib/services/files';
import { ImageError, type ImageSource, type TemporaryImage } from '@/lib/services/images';
import type { Services } from '@/lib/services/services';
import { createTaskQueue } from '@/lib/utils/scheduling';

const PHOTO_MAX_SIDE = 2048;
const THUMBNAIL_MAX_SIDE = 480;
export const MAX_PHOTOS_PER_PICK = 20;

type PhotoServices = Pick<Services, 'documents' | 'images' | 'generateId'>;

export interface ImageSelection {
  /** Resized, and without location data. */
  images: TemporaryImage[];
  unreadableCount: number;
}

const enqueueThumbnail = createTaskQueue();

async function discardImages(
  { images }: Pick<Services, 'images'>,
  temporaryImages: readonly TemporaryImage[]
): Promise<void> {
  for (const { uri } of temporaryImages) await images.removeTemporaryFile(uri);
}

/** Resizes `originals` and removes their files. Rejects with an `ImageError`. */
async function resizeOriginals(
  services: Pick<Services, 'images'>,
  originals: readonly TemporaryImage[]
): Promise<ImageSelection> {
  const images: TemporaryImage[] = [];
  try {
    // Sequential, so that only one original is decoded in memory at a time.
    for (const { uri, takenAt } of originals) {
      try {
        images.push({ uri: await services.images.resizeImage(uri, PHOTO_MAX_SIDE), takenAt });
      } catch (error) {
        if (!(error instanceof ImageError && error.reason === 'unreadable')) throw error;
      }
    }
  } catch (error) {
    await discardImages(services, images);
    throw error;
  } finally {
    await discardImages(services, originals);
  }
  if (originals.length > 0 && images.length === 0) {
    throw new ImageError('unreadable', `none of ${originals.length} images could be decoded`);
  }
  return { images, unreadableCount: originals.length - images.length };
}

/** Opens the camera or the library, and resizes the result. Rejects with an `ImageError`. */
export async function selectImages(
  services: Pick<Services, 'images'>,
  source: ImageSource
): Promise<ImageSelection> {
  return resizeOriginals(services, await services.images.pickImages(source, MAX_PHOTOS_PER_PICK));
}

/** As `selectImages`, for a selection during which the OS destroyed the app. Usually empty. */
export async function recoverImages(services: Pick<Services, 'images'>): Promise<ImageSelection> {
  return resizeOriginals(services, await services.images.takePendingImages());
}

/** Derives the thumbnail from the photo's file. Does nothing when that file is missing. */
export function writeThumbnail(
  { documents, images }: Pick<Services, 'documents' | 'images'>,
  photoId: string
): Promise<void> {
  return enqueueThumbnail(async () => {
    const photoPath = getPhotoPath(photoId);
    if (!(await documents.exists(photoPath))) return;
    const uri = await images.resizeImage(documents.getUri(photoPath), THUMBNAIL_MAX_SIDE);
    try {
      await documents.copyFromUri(uri, getThumbnailPath(photoId));
    } finally {
      await images.removeTemporaryFile(uri);
    }
  });
}

export async function removePhotoFiles(documents: FileStore, photoId: string): Promise<void> {
  await documents.remove(getThumbnailPath(photoId));
  await documents.remove(getPhotoPath(photoId));
}

async function writePhotoFiles(services: PhotoServices, uri: string, photoId: string) {
  try {
    await services.documents.copyFromUri(uri, getPhotoPath(photoId));
    await writeThumbnail(services, photoId);
  } catch (cause) {
    throw new ImageError('writeFailed', `cannot write the files of photo ${photoId}`, { cause });
  }
}

/**
 * Copies `images` into the document directory, then calls `commit` to create their records. When a
 * copy fails, or `commit` rejects or resolves with null, the copies are removed and `images` stay
 * available for another attempt. A failed copy rejects with an `ImageError`.
 */
export async function storePhotos<Result>(
  services: PhotoServices,
  images: readonly TemporaryImage[],
  commit: (photos: NewPhoto[]) => Promise<Result | null>
): Promise<Result | null> {
  const photos: NewPhoto[] = [];
  let result: Result | null = null;
  try {
    for (const { uri, takenAt } of images) {
      const id = services.generateId();
      photos.push({ id, takenAt });
      await writePhotoFiles(services, uri, id);
    }
    result = await commit(photos);
    return result;
  } finally {
    if (result === null)
      for (const { id } of photos) await removePhotoFiles(services.documents, id);
    else void discardImages(services, images);
  }
}
