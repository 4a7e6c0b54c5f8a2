import type { LiveEvent } from '@/lib/api/types';
import { EMPTY_ACCOUNT_STATE } from '@/lib/domain/listings/accountState';
import { listListingPhotos } from '@/lib/domain/listings/desiredListing';
import { NO_RETRY, scheduleRetry } from '@/lib/domain/listings/retry';
import type { Records } from '@/lib/domain/records';
import { StorageWriteError } from '@/lib/store/errors';
import type { Runtime } from '@/lib/store/runtime';
import { createTaskQueue } from '@/lib/utils/scheduling';

import { fetchRemoteListings, TaskCancelledError, type AccountScope } from './accountScope';
import { createAccountSession } from './accountSession';
import { removeListings } from './listingRequests';
import { refreshUploadFailures, resetFailedUploads } from './photoRequests';
import { compareWithServer, getWorkSignature, sendPendingChanges } from './syncPass';

export type ListingSync = ReturnType<typeof createListingSync>;

/** Runs one account task at a time. `startListingScheduler` decides when. */
export function createListingSync({ services, recordStore, settingsStore }: Runtime) {
  const session = createAccountSession(services);
  const { state } = session;
  const enqueue = createTaskQueue();
  const ownChangeGroupIds = new Set<string>();
  /** Incrementing it cancels the running task and the queued ones. */
  let generation = 0;
  let failedWorkSignature: string | undefined;
  let waitForMerge = async () => {};

  function runTask(task: (scope: AccountScope) => Promise<void>): Promise<void> {
    const accountId = state.getState().account?.id;
    const taskGeneration = generation;
    const isCurrentAccount = () => state.getState().account?.id === accountId;
    return enqueue(async () => {
      if (!accountId) throw new TaskCancelledError('no account is signed in');
      const store = await session.openAccountStore(accountId);
      await task({
        backend: services.backend,
        documents: services.documents,
        store,
        ownChangeGroupIds,
        hasProgress: false,
        getContext: () => ({
          records: recordStore.state.getState().records,
          currency: settingsStore.state.getState().currency,
          accountState: store.state.getState(),
        }),
        throwIfCancelled() {
          if (taskGeneration === generation && isCurrentAccount()) return;
          throw new TaskCancelledError(`task of account ${accountId} was cancelled`);
        },
        getRemoteListings: () => state.getState().remoteListings,
        setRemoteListings(remoteListings) {
          if (isCurrentAccount()) state.setState({ remoteListings });
        },
      });
    });
  }

  function isReportable(error: unknown): boolean {
    const { phase } = state.getState();
    const isSignedIn = phase === 'connected' || phase === 'reviewing';
    return isSignedIn && !(error instanceof TaskCancelledError);
  }

  /** Never rejects: a failure is shown through `state.failure`. */
  function runInBackground(task: (scope: AccountScope) => Promise<void>): Promise<void> {
    return runTask(task).catch((error: unknown) => {
      const failure = error instanceof StorageWriteError ? 'storage' : 'unreachable';
      if (isReportable(error)) state.setState({ failure });
    });
  }

  async function runPass(scope: AccountScope, isFullSync = false): Promise<void> {
    if (state.getState().phase !== 'connected') return;
    if (isFullSync || getWorkSignature(scope.getContext()) !== '') {
      const { records } = scope.getContext();
      state.setState({ isSyncing: true });
      try {
        await waitForMerge();
        if (isFullSync) await compareWithServer(scope);
        await sendPendingChanges(scope);
        state.setState({ failure: null });
      } catch (error) {
        if (isReportable(error)) await recordFailedAttempt(scope, records);
        throw error;
      } finally {
        state.setState({ isSyncing: false });
      }
    }
    failedWorkSignature = undefined;
    if (scope.store.state.getState().attemptCount > 0) await scope.store.update(NO_RETRY);
  }

  async function recordFailedAttempt(scope: AccountScope, initialRecords: Records) {
    const { store, hasProgress } = scope;
    const context = scope.getContext();
    // An edit made during the pass may not have been attempted, so it must not await the retry.
    const hasNewEdits = context.records !== initialRecords;
    failedWorkSignature = hasNewEdits ? undefined : getWorkSignature(context);
    await store.update((schedule) => scheduleRetry(hasProgress ? NO_RETRY : schedule, new Date()));
  }

  async function fetchServerState(scope: AccountScope): Promise<void> {
    if (state.getState().phase === 'expired') return;
    ownChangeGroupIds.clear();
    await fetchRemoteListings(scope);
    await refreshUploadFailures(scope);
    await session.refreshAccount();
    if (scope.store.state.getState().attemptCount === 0) state.setState({ failure: null });
  }

  const syncNow = () => runInBackground((scope) => runPass(scope, true));

  /** Sends what is pending, then fetches the server's state. */
  function resumeSync(): Promise<void> {
    return runInBackground(async (scope) => {
      await runPass(scope);
      await fetchServerState(scope);
    });
  }

  /** Cancels the running pass for `task`, and resumes it if `task` fails. */
  async function runFinalTask(task: (scope: AccountScope) => Promise<void>): Promise<void> {
    generation += 1;
    try {
      await runTask(task);
    } catch (error) {
      void resumeSync();
      throw error;
    }
  }

  return {
    state,
    loading: session.loading,
    requestCode: (email: string) => services.backend.requestCode(email),
    signIn: session.signIn,
    updateAccount: session.updateAccount,
    /** Each pass awaits `wait` first, so that it sends the other devices' changes too. */
    setMergeBarrier(wait: () => Promise<void>): void {
      waitForMerge = wait;
    },
    /** Sends whatever differs from the server, rejected listings and failed photos included. */
    syncNow,
    /** Resolves without waiting for the first sync. */
    async startPublishing(): Promise<void> {
      await session.enablePublishing();
      void syncNow();
    },
    /** Sends what is pending, unless exactly that has just failed and awaits its retry. */
    sendEdits: () =>
      runInBackground(async (scope) => {
        if (getWorkSignature(scope.getContext()) !== failedWorkSignature) await runPass(scope);
      }),
    resumeSync,
    /** Only reads. */
    refreshFromServer: () => runInBackground(fetchServerState),
    /** False for an event that tells this device nothing new. */
    requiresRefresh(event: LiveEvent): boolean {
      if (event.type === 'listingChanged') return !ownChangeGroupIds.delete(event.groupId);
      return event.type !== 'photoProcessed' || event.photo.state === 'failed';
    },
    retryPhotos: (groupId: string) =>
      runInBackground(async (scope) => {
        const photos = listListingPhotos(scope.getContext().records, groupId);
        await resetFailedUploads(
          scope,
          photos.map((photo) => photo.id)
        );
        await runPass(scope);
      }),
    removeListing: (groupId: string) =>
      runTask(async (scope) => {
        await fetchRemoteListings(scope);
        await removeListings(scope, [groupId]);
      }),
    /** Works offline. The listings stay on the server. */
    async disconnect(): Promise<void> {
      generation += 1;
      await session.signOut();
    },
    /** Stays connected when a request fails. */
    unlistAndDisconnect(): Promise<void> {
      return runFinalTask(async (scope) => {
        await removeListings(scope, [...(await fetchRemoteListings(scope)).keys()]);
        await scope.store.update({ acknowledgements: {}, ...NO_RETRY });
        await session.signOut();
      });
    },
    deleteAccount(): Promise<void> {
      return runFinalTask(async ({ backend, store }) => {
        await backend.deleteAccount();
        await session.signOut();
        await store.update(EMPTY_ACCOUNT_STATE);
      });
    },
  };
}
