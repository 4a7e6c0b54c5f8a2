import { PHOTO_DIRECTORY } from '@/lib/domain/photos/paths';
import type { FileStore } from '@/lib/services/files';
import type { RecordStore } from '@/lib/store/recordStore';

import { removePhotoFiles } from './photoFiles';

/** How long the files of a deleted photo are kept. It exceeds the lifetime of the Undo toast. */
export const PHOTO_RETENTION_MS = 60_000;

/**
 * Removes the files of tombstoned photos: at once for those of an earlier launch, and otherwise
 * `PHOTO_RETENTION_MS` after the latest deletion. A file with no record is kept, because a restore
 * may bring the record back. Returns a function that stops the cleanup.
 */
export function startPhotoCleanup(recordStore: RecordStore, documents: FileStore): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  async function removeTombstonedFiles(): Promise<void> {
    const fileNames = await documents.listNames(PHOTO_DIRECTORY);
    for (const photoId of new Set(fileNames.map((name) => name.replace(/\..*/, '')))) {
      // A deletion during this pass can still be undone, and has scheduled its own pass.
      if (timeout !== undefined) return;
      if (recordStore.state.getState().records.photo.get(photoId)?.deleted) {
        await removePhotoFiles(documents, photoId);
      }
    }
  }

  function runCleanup(): void {
    timeout = undefined;
    // A file that cannot be removed now is retried by the next pass.
    removeTombstonedFiles().catch(() => undefined);
  }

  const unsubscribe = recordStore.subscribeToCommits(({ changes }) => {
    if (!changes.photo?.some((photo) => photo.deleted)) return;
    clearTimeout(timeout);
    timeout = setTimeout(runCleanup, PHOTO_RETENTION_MS);
  });
  runCleanup();

  return () => {
    unsubscribe();
    clearTimeout(timeout);
  };
}
