import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { isEmpty } from '@/lib/domain/records';
import type { RestoreMode } from '@/lib/domain/restore';
import { runInSlices, scaleProgress } from '@/lib/domain/slicedTask';
import { showToast } from '@/lib/store/feedback';
import type { Backup, ReadOptions } from '@/lib/transfer/backup/backup';
import { OutdatedPreviewError } from '@/lib/transfer/backup/errors';
import { readBackup } from '@/lib/transfer/backup/readBackup';
import {
  listStoredPhotoPaths,
  planRestore,
  type RestorePlan,
} from '@/lib/transfer/backup/restorePlan';
import type { RestoreRequest, RestoreTarget } from '@/lib/transfer/backup/restoreTarget';
import { summarizeRecords, type RecordCounts } from '@/lib/transfer/backup/snapshotSummary';

import { describeRestoreError, type ErrorText } from './backupMessages';
import { useCancellableTask } from './useCancellableTask';
import { useSnapshotStore } from './useSnapshotStore';

export interface RestorePreview extends RestoreRequest {
  /** Null for a snapshot. */
  fileName: string | null;
  recordCounts: RecordCounts;
  /** The plan of each mode that the keeper can choose. */
  plans: ReadonlyMap<RestoreMode, RestorePlan>;
}

export type RestoreFlow = ReturnType<typeof useRestoreFlow>;

/** Choosing a backup, previewing it and restoring it. Nothing is written before `confirmRestore`. */
export function useRestoreFlow(target: RestoreTarget) {
  const { documents, filePicker, generateId } = useServices();
  const snapshotStore = useSnapshotStore();
  const { status, runTask, cancelTask } = useCancellableTask();
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const [error, setError] = useState<ErrorText | null>(null);

  async function reportFailure<Result>(run: () => Promise<Result>): Promise<Result | null> {
    setError(null);
    try {
      return await run();
    } catch (cause) {
      setError(describeRestoreError(cause));
      return null;
    }
  }

  function loadPreview(
    fileName: string | null,
    read: (options: ReadOptions) => Promise<Backup>,
    initialMode: RestoreMode = 'merge'
  ) {
    return runTask('Checking the backup', async (onProgress) => {
      const records = await target.readRecords();
      const backup = await read({
        knownRecords: records,
        onProgress: scaleProgress(onProgress, 0, 0.8),
      });
      const { recordCounts } = await summarizeRecords(backup.records);
      const current = { records, storedPhotoPaths: await listStoredPhotoPaths(documents) };
      const context = { now: new Date(), generateId };
      // Both modes do the same to an empty database.
      const modes: RestoreMode[] =
        isEmpty(records) || target.isRecovery ? ['merge'] : ['merge', 'revert'];
      const plans = new Map<RestoreMode, RestorePlan>();
      const onPlanProgress = scaleProgress(onProgress, 0.8, 1);
      for (const [index, mode] of modes.entries()) {
        const task = planRestore(current, backup, mode, context);
        const listener = scaleProgress(
          onPlanProgress,
          index / modes.length,
          (index + 1) / modes.length
        );
        plans.set(mode, await runInSlices(task, listener));
      }
      onProgress(1);
      setPreview({
        backup,
        fileName,
        recordCounts,
        plans,
        mode: initialMode,
        previewedRecords: records,
      });
    });
  }

  async function runRestore(request: RestoreRequest): Promise<true | null> {
    try {
      return await runTask('Restoring', async (onProgress) => {
        await target.restoreBackup(request, onProgress);
        return true as const;
      });
    } catch (cause) {
      if (cause instanceof OutdatedPreviewError) {
        await loadPreview(preview?.fileName ?? null, async () => request.backup, request.mode);
      }
      throw cause;
    }
  }

  /** Resolves with whether the backup was restored. */
  async function confirmRestore(request: RestoreRequest): Promise<boolean> {
    const isRestored = await reportFailure(() => runRestore(request));
    if (!isRestored) return false;
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
    showToast({ message: 'Your records are restored', tone: 'success' });
    return true;
  }

  return {
    isRecovery: target.isRecovery,
    status,
    preview,
    error,
    cancelTask,
    confirmRestore,
    chooseFile: () =>
      reportFailure(async () => {
        const file = await filePicker.pickFile();
        if (file) await loadPreview(file.name, (options) => readBackup(file, options));
      }),
    chooseSnapshot: (fileName: string) =>
      reportFailure(() =>
        loadPreview(null, (options) => snapshotStore.readSnapshot(fileName, options))
      ),
    chooseMode: (mode: RestoreMode) => setPreview((current) => current && { ...current, mode }),
    discardPreview() {
      setPreview(null);
      setError(null);
    },
  };
}
