import { PHOTO_DIRECTORY } from '@/lib/domain/photos/paths';
import type { Photo } from '@/lib/domain/schemas';
import type { FileStore } from '@/lib/services/files';
import type { Services } from '@/lib/services/services';
import { notifyPhotoFileArrived } from '@/lib/sync/photoFilesArrivals';
import { PHOTO_RETENTION_MS } from '@/lib/sync/photoFilesCleanup';

const CLOUD_PHOTO_DIRECTORY = 'photos';
const PARTIAL_DOWNLOAD_PATH = 'cloud-download.tmp';

type PhotoServices = Pick<Services, 'cloudFiles' | 'documents'>;

export interface PhotoTransfers {
  downloads: Photo[];
  uploads: Photo[];
  removals: Photo[];
}

const getCloudPath = (photo: Photo) => `${CLOUD_PHOTO_DIRECTORY}/${photo.id}.jpg`;

async function listPaths(store: Pick<FileStore, 'listNames'>, directory: string) {
  return new Set((await store.listNames(directory)).map((name) => `${directory}/${name}`));
}

/** Compares the records with the files on both sides. A file without a record is left alone. */
export async function planPhotoTransfers(
  { cloudFiles, documents }: PhotoServices,
  photos: readonly Photo[],
  now: Date
): Promise<PhotoTransfers> {
  const transfers: PhotoTransfers = { downloads: [], uploads: [], removals: [] };
  if (photos.length === 0) return transfers;
  const cloudPaths = await listPaths(cloudFiles, CLOUD_PHOTO_DIRECTORY);
  const localPaths = await listPaths(documents, PHOTO_DIRECTORY);
  const removalCutoff = new Date(now.getTime() - PHOTO_RETENTION_MS).toISOString();

  for (const photo of photos) {
    const isInCloud = cloudPaths.has(getCloudPath(photo));
    if (photo.deleted) {
      if (isInCloud && photo.updatedAt <= removalCutoff) transfers.removals.push(photo);
    } else if (isInCloud !== localPaths.has(photo.localPath)) {
      (isInCloud ? transfers.downloads : transfers.uploads).push(photo);
    }
  }
  return transfers;
}

/** A JPEG ends with the end-of-image marker, FF D9. */
function isCompleteJpeg(bytes: Uint8Array): boolean {
  return bytes[bytes.length - 2] === 0xff && bytes[bytes.length - 1] === 0xd9;
}

/** False when the file has not fully arrived. Only a complete file reaches `localPath`. */
export async function downloadPhoto(
  { cloudFiles, documents }: PhotoServices,
  photo: Photo
): Promise<boolean> {
  const path = getCloudPath(photo);
  if ((await cloudFiles.requestFileVersion(path)) === null) return false;
  const isComplete =
    (await cloudFiles.downloadFile(path, PARTIAL_DOWNLOAD_PATH)) &&
    isCompleteJpeg(await documents.readBytes(PARTIAL_DOWNLOAD_PATH));
  if (!isComplete) {
    await documents.remove(PARTIAL_DOWNLOAD_PATH);
    return false;
  }
  await documents.move(PARTIAL_DOWNLOAD_PATH, photo.localPath);
  notifyPhotoFileArrived(photo.id);
  return true;
}

export function uploadPhoto({ cloudFiles }: PhotoServices, photo: Photo): Promise<void> {
  return cloudFiles.uploadFile(getCloudPath(photo), photo.localPath);
}

export function removeCloudPhoto({ cloudFiles }: PhotoServices, photo: Photo): Promise<void> {
  return cloudFiles.removeFile(getCloudPath(photo));
}
