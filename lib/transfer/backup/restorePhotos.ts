import type { Records } from '@/lib/domain/records';
import { ignoreProgress, scaleProgress, type ProgressListener } from '@/lib/domain/slicedTask';
import type { FileStore } from '@/lib/services/files';
import { notifyPhotoFileArrived } from '@/lib/sync/photoFilesArrivals';

import type { Backup } from './backup';
import { listPhotosWithoutFile, listStoredPhotoPaths } from './restorePlan';
import { writeFileAtomically } from './streams';

/** Outside the photo directory, so that a partial file is never displayed or synced. */
const TEMPORARY_PATH = 'restore-photo.tmp';
/** The rest of the progress bar is for `writeRecords`. */
const PHOTO_PROGRESS_SHARE = 0.6;

interface PhotoRestore {
  documents: FileStore;
  backup: Backup;
  /** The photos as they will be after the restore. */
  restoredRecords: Pick<Records, 'photo'>;
  onProgress: ProgressListener;
}

/**
 * Unpacks and verifies the photo files that the device lacks, and only then calls `writeRecords`.
 * No file is replaced, and those that were added are removed again when a step fails.
 */
export async function restoreWithPhotos(
  { documents, backup, restoredRecords, onProgress }: PhotoRestore,
  writeRecords: (onProgress: ProgressListener) => Promise<unknown>
): Promise<void> {
  const writtenPaths: string[] = [];

  async function writeMissingFiles(reportProgress: ProgressListener): Promise<void> {
    const photos = listPhotosWithoutFile(restoredRecords, await listStoredPhotoPaths(documents));
    for (const [index, { id, localPath: path }] of photos.entries()) {
      const source = backup.photoSources.get(path);
      if (!source) continue;
      reportProgress(index / photos.length);
      await writeFileAtomically(documents, { path, temporaryPath: TEMPORARY_PATH }, source);
      writtenPaths.push(path);
      notifyPhotoFileArrived(id);
    }
    reportProgress(1);
  }

  try {
    const photoShare = backup.photoSources.size > 0 ? PHOTO_PROGRESS_SHARE : 0;
    await writeMissingFiles(scaleProgress(onProgress, 0, photoShare));
    await writeRecords(scaleProgress(onProgress, photoShare, 1));
  } catch (error) {
    await Promise.allSettled(writtenPaths.map((path) => documents.remove(path)));
    throw error;
  }
  // Until the commit revived it, the photo cleanup could remove a tombstoned photo's file. The
  // records are restored by now, so a failure here leaves only a file that a repeat would supply.
  await writeMissingFiles(ignoreProgress).catch(() => undefined);
}
