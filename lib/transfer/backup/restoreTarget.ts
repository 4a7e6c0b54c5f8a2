import { applyChanges, type Records } from '@/lib/domain/records';
import { RESTORE_COMMANDS, type RestoreMode } from '@/lib/domain/restore';
import type { Services } from '@/lib/services/services';
import type { RecordStore } from '@/lib/store/recordStore';

import type { Backup } from './backup';
import { restoreWithPhotos } from './restorePhotos';
import type { SnapshotStore } from './snapshots';
import type { ProgressListener } from './streams';

/** The database that a backup is restored into. */
export interface RestoreTarget {
  /** The database failed to open: it only merges, and a restore that adds nothing still opens it. */
  isRecovery: boolean;
  readRecords(): Promise<Records>;
  /** Changes neither records nor photos when it rejects. */
  restoreBackup(backup: Backup, mode: RestoreMode, onProgress: ProgressListener): Promise<void>;
}

export function createStoreTarget(
  { documents, generateId }: Pick<Services, 'documents' | 'generateId'>,
  recordStore: RecordStore,
  snapshotStore: SnapshotStore
): RestoreTarget {
  return {
    isRecovery: false,
    readRecords: recordStore.readAllRecords,
    async restoreBackup(backup, mode, onProgress) {
      const command = RESTORE_COMMANDS[mode];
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
