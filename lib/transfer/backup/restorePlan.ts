import type { CommandContext } from '@/lib/domain/command';
import { PHOTO_DIRECTORY } from '@/lib/domain/photos/paths';
import { applyChangesByType, countChanges, type Records } from '@/lib/domain/records';
import {
  RESTORE_COMMANDS,
  summarizeChanges,
  type ChangeCounts,
  type RestoreMode,
} from '@/lib/domain/restore';
import type { Photo, RecordType } from '@/lib/domain/schemas';
import { scaleTask, visitItems, type SlicedTask } from '@/lib/domain/slicedTask';
import { findGroup } from '@/lib/domain/stock/selectors';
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

export function listPhotosWithoutFile(
  records: Pick<Records, 'photo'>,
  storedPaths: ReadonlySet<string>
): Photo[] {
  return records.photo.listUndeleted().filter((photo) => !storedPaths.has(photo.localPath));
}

/** Unlike `selectActiveGroups`, it does not sort the groups. */
function* countAllFish(records: Records): SlicedTask<number> {
  let fishCount = 0;
  yield* visitItems(records.stockGroup.listUndeleted(), ({ id }) => {
    fishCount += findGroup(records, id)?.total ?? 0;
  });
  return fishCount;
}

export function* planRestore(
  current: { records: Records; storedPhotoPaths: ReadonlySet<string> },
  backup: Backup,
  mode: RestoreMode,
  context: CommandContext
): SlicedTask<RestorePlan> {
  const { records, storedPhotoPaths } = current;
  const changes = yield* scaleTask(
    RESTORE_COMMANDS[mode].createTask(records, backup.records, context),
    0,
    0.4
  );
  const changeCounts = yield* scaleTask(summarizeChanges(records, changes), 0.4, 0.5);
  const restoredRecords = yield* scaleTask(applyChangesByType(records, changes), 0.5, 0.6);
  const photos = listPhotosWithoutFile(restoredRecords, storedPhotoPaths);
  const isPresent = (photo: Photo) => records.photo.get(photo.id)?.deleted === false;
  const isSupplied = (photo: Photo) => backup.photoSources.has(photo.localPath);
  const repairedPhotoCount = photos.filter((photo) => isPresent(photo) && isSupplied(photo)).length;

  // The current records come last, so that the selectors' caches end on what the screens show.
  const after = yield* scaleTask(countAllFish(restoredRecords), 0.6, 0.8);
  const before = yield* scaleTask(countAllFish(records), 0.8, 1);
  return {
    hasChanges: countChanges(changes) + repairedPhotoCount > 0,
    changeCounts,
    fishCounts: { before, after },
    repairedPhotoCount,
    missingPhotoCount: photos.filter((photo) => !isPresent(photo) && !isSupplied(photo)).length,
  };
}
