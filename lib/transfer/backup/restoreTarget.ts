import { createSlicedCommand, type CommandTask } from '@/lib/domain/command';
import { applyChanges, EMPTY_RECORDS, type Records } from '@/lib/domain/records';
import { RESTORE_COMMANDS, type RestoreMode } from '@/lib/domain/restore';
import { scaleProgress, type ProgressListener } from '@/lib/domain/slicedTask';
import type { Services } from '@/lib/services/services';
import type { RecordStore } from '@/lib/store/recordStore';

import type { Backup } from './backup';
import { OutdatedPreviewError } from './errors';
import { restoreWithPhotos } from './restorePhotos';
import type { SnapshotStore } from './snapshots';

export interface RestoreRequest {
  backup: Backup;
  mode: RestoreMode;
  /** What `readRecords` returned for the preview. Mode `revert` applies to these records only. */
  previewedRecords: Records;
}

/** The database that a backup is restored into. */
export interface RestoreTarget {
  /** The database failed to open: it only merges, and a restore that adds nothing still opens it. */
  isRecovery: boolean;
  readRecords(): Promise<Records>;
  /** Changes neither records nor photos when it rejects. */
  restoreBackup(request: RestoreRequest, onProgress: ProgressListener): Promise<void>;
}

export function createStoreTarget(
  { documents, generateId }: Pick<Services, 'documents' | 'generateId'>,
  recordStore: RecordStore,
  snapshotStore: SnapshotStore
): RestoreTarget {
  return {
    isRecovery: false,
    readRecords: recordStore.readAllRecords,
    async restoreBackup({ backup, mode, previewedRecords }, onProgress) {
      function assertCurrentPreview(records: Records): void {
        if (mode === 'revert' && records !== previewedRecords) {
          throw new OutdatedPreviewError('a commit has replaced previewedRecords');
        }
      }
      const createTask: CommandTask<Records> = (currentRecords, backupRecords, context) => {
        assertCurrentPreview(currentRecords);
        return RESTORE_COMMANDS[mode].createTask(currentRecords, backupRecords, context);
      };

      const records = await recordStore.readAllRecords();
      assertCurrentPreview(records);
      // Unpacking the photo files needs no other table.
      const backupPhotos = { ...EMPTY_RECORDS, photo: backup.records.photo };
      const photos = { ...EMPTY_RECORDS, photo: records.photo };
      const changes = RESTORE_COMMANDS[mode](photos, backupPhotos, { now: new Date(), generateId });
      const restoredRecords = applyChanges(photos, changes);
      await restoreWithPhotos(
        { documents, backup, restoredRecords, onProgress },
        async (onWriteProgress) => {
          // Read again: a sync may have committed while the photos were unpacked.
          await snapshotStore.writeSnapshot(await recordStore.readAllRecords(), 'restore', {
            onProgress: scaleProgress(onWriteProgress, 0, 0.5),
          });
          const command = createSlicedCommand(createTask, scaleProgress(onWriteProgress, 0.5, 1));
          await recordStore.commit(command, backup.records);
        }
      );
    },
  };
}
