import type { Command } from '@/lib/domain/command';
import { applyChanges, type Records } from '@/lib/domain/records';
import { RESTORE_COMMANDS, type RestoreMode } from '@/lib/domain/restore';
import type { Services } from '@/lib/services/services';
import type { RecordStore } from '@/lib/store/recordStore';

import type { Backup } from './backup';
import { OutdatedPreviewError } from './errors';
import { restoreWithPhotos } from './restorePhotos';
import type { SnapshotStore } from './snapshots';
import type { ProgressListener } from './streams';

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
      const command: Command<Records> = (currentRecords, backupRecords, context) => {
        if (mode === 'revert' && currentRecords !== previewedRecords) {
          throw new OutdatedPreviewError('a commit has replaced previewedRecords');
        }
        return RESTORE_COMMANDS[mode](currentRecords, backupRecords, context);
      };
      const records = await recordStore.readAllRecords();
      const changes = command(records, backup.records, { now: new Date(), generateId });
      const restoredRecords = applyChanges(records, changes);
      await restoreWithPhotos({ documents, backup, restoredRecords, onProgress }, async () => {
        // Read again: a sync may have committed while the photos were unpacked.
        await snapshotStore.writeSnapshot(await recordStore.readAllRecords(), 'restore');
        onProgress(1);
        await recordStore.commit(command, backup.records);
      });
    },
  };
}
