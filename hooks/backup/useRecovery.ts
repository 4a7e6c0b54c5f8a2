import { useMemo } from 'react';
import { useStore } from 'zustand';

import { showError } from '@/hooks/errorMessages';
import { useRuntime } from '@/hooks/useRuntime';
import { EMPTY_RECORDS } from '@/lib/domain/records';
import { requestConfirmation, showToast } from '@/lib/store/feedback';
import { createRecoveryTarget, exportRawCopy } from '@/lib/transfer/backup/recovery';

import { useRestoreFlow } from './useRestoreFlow';

/** The actions on a database that failed to open. The app appears as soon as one succeeds. */
export function useRecovery() {
  const { recordStore, services } = useRuntime();
  const status = useStore(recordStore.state, (state) => state.status);
  const target = useMemo(
    () => createRecoveryTarget(services, recordStore),
    [recordStore, services]
  );
  const flow = useRestoreFlow(target);

  async function retryOpen(): Promise<void> {
    await recordStore.open();
    if (recordStore.state.getState().status === 'ready') return;
    showToast({ message: 'Your records still can’t be opened.', tone: 'error' });
  }

  const exportStoredData = () =>
    exportRawCopy(services, new Date()).then(services.sharing.shareFile).catch(showError);

  async function keepReadableRecords(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Go on without the damaged part?',
      message:
        'Some records may be missing and some counts wrong. You can still add them from a backup later, in Settings.',
      confirmLabel: 'Go on',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const createdAt = new Date().toISOString();
    const backup = { createdAt, records: EMPTY_RECORDS, photoSources: new Map() };
    await flow.confirmRestore({ backup, mode: 'merge', previewedRecords: EMPTY_RECORDS });
  }

  return { status, flow, retryOpen, exportStoredData, keepReadableRecords };
}
