import { isProxyError, isRejection, type ApiError } from '@/lib/api/apiError';
import type { Listing, ListingInput } from '@/lib/api/types';
import {
  invalidateAcknowledgement,
  type Acknowledgement,
} from '@/lib/domain/listings/accountState';
import { getDesiredListing, type ListingContext } from '@/lib/domain/listings/desiredListing';
import {
  listOutdatedGroupIds,
  matchesServer,
  type RemoteListings,
} from '@/lib/domain/listings/status';

import {
  fetchRemoteListings,
  patchRemoteListings,
  saveAcknowledgements,
  type AccountScope,
} from './accountScope';

/** Groups per storage write. */
export const BATCH_SIZE = 40;
const CONCURRENT_REQUEST_COUNT = 4;

/** Stops after the first failure, and rejects once the requests in flight have settled. */
async function runConcurrently<Item>(items: Item[], run: (item: Item) => Promise<void>) {
  for (let index = 0; index < items.length; index += CONCURRENT_REQUEST_COUNT) {
    const chunk = items.slice(index, index + CONCURRENT_REQUEST_COUNT);
    const results = await Promise.allSettled(chunk.map(run));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }
}

export function acknowledgeListing(fingerprint: string, listing: Listing): Acknowledgement {
  const { remoteListingId } = listing;
  return { fingerprint, error: null, remoteListingId, lastSyncedAt: new Date().toISOString() };
}

function toListingError({ code, message, invalidFields }: ApiError) {
  return { code, message, field: invalidFields[0] ?? null };
}

/** Stored before any request, so that a crash or a timeout leaves the groups pending. */
export function invalidateGroups(scope: AccountScope, groupIds: string[]): Promise<void> {
  const { acknowledgements } = scope.store.state.getState();
  return saveAcknowledgements(
    scope,
    groupIds
      .filter((groupId) => acknowledgements[groupId]?.fingerprint !== null)
      .map((groupId) => [groupId, invalidateAcknowledgement(acknowledgements[groupId])])
  );
}

/** A null `input` unlists, which requires freshly fetched remote listings. */
async function writeListing(scope: AccountScope, groupId: string, input: ListingInput | null) {
  scope.throwIfCancelled();
  const remoteListingId = scope.getRemoteListings()?.get(groupId)?.remoteListingId;
  if (input || remoteListingId) scope.ownChangeGroupIds.add(groupId);
  if (input) return scope.backend.putListing(groupId, input);
  if (remoteListingId) await scope.backend.deleteListing(remoteListingId);
  return null;
}

/**
 * Sends the desired listings of invalidated groups and stores the responses, rejections included.
 * Returns a proxy's rejections by group id: the server has not seen those, so they stay pending.
 */
export async function sendListings(
  scope: AccountScope,
  groupIds: string[],
  context: ListingContext
): Promise<Map<string, ApiError>> {
  const proxyErrors = new Map<string, ApiError>();
  const acknowledgements = new Map<string, Acknowledgement | null>();
  const listings = new Map<string, Listing | null>();
  let remoteListings: Promise<RemoteListings> | undefined;
  try {
    await runConcurrently(groupIds, async (groupId) => {
      const { input, fingerprint } = getDesiredListing(context, groupId);
      try {
        const listing = await writeListing(scope, groupId, input);
        listings.set(groupId, listing);
        acknowledgements.set(groupId, listing && acknowledgeListing(fingerprint, listing));
        scope.hasProgress = true;
      } catch (error) {
        scope.ownChangeGroupIds.delete(groupId);
        if (!isRejection(error)) throw error;
        // The stored id is missing when a timed-out request or another device made the listing.
        remoteListings ??= fetchRemoteListings(scope);
        const remoteListing = (await remoteListings).get(groupId);
        if (isProxyError(error)) {
          proxyErrors.set(groupId, error);
          return;
        }
        acknowledgements.set(groupId, {
          fingerprint,
          error: toListingError(error),
          remoteListingId: remoteListing?.remoteListingId ?? null,
          lastSyncedAt: context.accountState.acknowledgements[groupId]?.lastSyncedAt ?? null,
        });
      }
    });
  } finally {
    patchRemoteListings(scope, listings);
    await saveAcknowledgements(scope, [...acknowledgements]);
  }
  return proxyErrors;
}

/**
 * Unlists the rejected groups, unless another device has corrected or replaced the listing since.
 * An unlisted group that is still for sale keeps its error.
 */
export async function removeOutdatedListings(scope: AccountScope): Promise<void> {
  const context = scope.getContext();
  const groupIds = listOutdatedGroupIds(context);
  if (groupIds.length === 0) return;
  const remoteListings = await fetchRemoteListings(scope);
  await runConcurrently(groupIds, async (groupId) => {
    const { input, fingerprint } = getDesiredListing(context, groupId);
    const rejection = context.accountState.acknowledgements[groupId];
    const listing = remoteListings.get(groupId);
    if (listing && matchesServer(context, remoteListings, groupId)) {
      return saveAcknowledgements(scope, [[groupId, acknowledgeListing(fingerprint, listing)]]);
    }
    if (listing?.remoteListingId === rejection?.remoteListingId) {
      await writeListing(scope, groupId, null);
      patchRemoteListings(scope, new Map([[groupId, null]]));
    }
    await saveAcknowledgements(scope, [
      [groupId, rejection && input ? { ...rejection, remoteListingId: null } : null],
    ]);
  });
}

/** Unlists at the keeper's request, whatever the records say. */
export async function removeListings(scope: AccountScope, groupIds: string[]): Promise<void> {
  await invalidateGroups(scope, groupIds);
  const removals = new Map<string, null>();
  try {
    await runConcurrently(groupIds, async (groupId) => {
      await writeListing(scope, groupId, null);
      removals.set(groupId, null);
    });
  } finally {
    patchRemoteListings(scope, removals);
    await saveAcknowledgements(scope, [...removals]);
  }
}
