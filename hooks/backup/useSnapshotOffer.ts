import { useStore } from 'zustand';

import { showError } from '@/hooks/errorMessages';
import { useAreLogsLoaded, useRecords } from '@/hooks/useRecords';
import { createInstanceHook } from '@/hooks/useRuntime';
import { isEmpty, type Records } from '@/lib/domain/records';
import { createDeviceStore } from '@/lib/store/deviceStore';
import { isAheadOfRecords } from '@/lib/transfer/backup/snapshotSummary';

import { useSnapshots } from './useSnapshots';

const useOfferStore = createInstanceHook(({ services }) => {
  const defaults = { dismissedFileNames: [] as string[] };
  const store = createDeviceStore(services.storage, 'snapshotOffer', defaults);
  void store.load();
  return store;
});

/** The newest snapshot that holds records which the database lacks, until it is dismissed. */
export function useSnapshotOffer() {
  const offerStore = useOfferStore();
  const { dismissedFileNames } = useStore(offerStore.state);
  const { data: snapshots = [] } = useSnapshots();
  const areLogsLoaded = useAreLogsLoaded();

  function findOffer(records: Records) {
    if (!areLogsLoaded) return undefined;
    return snapshots.find(
      ({ fileName, summary }) =>
        summary && !dismissedFileNames.includes(fileName) && isAheadOfRecords(summary, records)
    );
  }

  const dismissOffer = () =>
    offerStore
      .update({ dismissedFileNames: snapshots.map(({ fileName }) => fileName) })
      .catch(showError);

  return { snapshot: useRecords(findOffer), isDatabaseEmpty: useRecords(isEmpty), dismissOffer };
}
