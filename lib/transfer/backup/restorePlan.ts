import type { CommandContext } from '@/lib/domain/command';
import { PHOTO_DIRECTORY } from '@/lib/domain/photos/paths';
import { applyChanges, countChanges, type Records } from '@/lib/domain/records';
import {
  RESTORE_COMMANDS,
  summarizeChanges,
  type ChangeCounts,
  type RestoreMode,
} from '@/lib/domain/restore';
import type { Photo, RecordType } from '@/lib/domain/schemas';
import { countFish, selectActiveGroups } from '@/lib/domain/stock/selectors';
import type { FileStore } from '@/lib/services/files';

import type { Backup } from './backup';

/** What a restore would do, for the preview. */
export interface RestorePlan {
  hasChanges: boolean;
  changeCounts: Record<RecordType, ChangeCounts>;
  fishCounts: { before: number; after: number };
  /** Photo files that the backup supplies for records that this device has already. */
  repairedPhotoCount: number;
  /** Restored photos whose files neither the backup nor this device holds. */
  missingPhotoCount: number;
}

export async function listStoredPhotoPaths(documents: FileStore): Promise<ReadonlySet<string>> {
  const names = await documents.listNames(PHOTO_DIRECTORY);
  return new Set(names.map((name) => `${PHOTO_DIRECTORY}/${name}`));
}

export function listPhotosWithoutFile(records: Records, storedPaths: ReadonlySet<string>): Photo[] {
  return records.photo.listUndeleted().filter((photo) => !storedPaths.has(photo.localPath));
}

export function planRestore(
  current: { records: Records; storedPhotoPaths: ReadonlySet<string> },
  backup: Backup,
  mode: RestoreMode,
  context: CommandContext
): RestorePlan {
  const { records, storedPhotoPaths } = current;
  const changes = RESTORE_COMMANDS[mode](records, backup.records, context);
  const restoredRecords = applyChanges(records, changes);
  const photos = listPhotosWithoutFile(restoredRecords, storedPhotoPaths);
  const isPresent = (photo: Photo) => records.photo.get(photo.id)?.deleted === false;
  const isSupplied = (photo: Photo) => backup.photoSources.has(photo.localPath);
  const repairedPhotoCount = photos.filter((photo) => isPresent(photo) && isSupplied(photo)).length;

  // The current records come last, so that the selectors' caches end on what the screens show.
  const after = countFish(selectActiveGroups(restoredRecords));
  const before = countFish(selectActiveGroups(records));
  return {
    hasChanges: countChanges(changes) + repairedPhotoCount > 0,
    changeCounts: summarizeChanges(records, changes),
    fishCounts: { before, after },
    repairedPhotoCount,
    missingPhotoCount: photos.filter((photo) => !isPresent(photo) && !isSupplied(photo)).length,
  };
}
