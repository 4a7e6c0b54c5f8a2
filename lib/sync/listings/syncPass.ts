import type { ApiError } from '@/lib/api/apiError';
import type { RemotePhoto } from '@/lib/api/types';
import { invalidateAcknowledgement, NOT_UPLOADED } from '@/lib/domain/listings/accountState';
import {
  getDesiredListing,
  listListingPhotos,
  type ListingContext,
} from '@/lib/domain/listings/desiredListing';
import {
  listOutdatedGroupIds,
  listPendingGroupIds,
  listRejectedGroupIds,
  listTrackedGroupIds,
  matchesServer,
} from '@/lib/domain/listings/status';
import type { Photo } from '@/lib/domain/schemas';

import {
  fetchRemoteListings,
  saveAcknowledgements,
  saveUploads,
  type AccountScope,
} from './accountScope';
import {
  acknowledgeListing,
  BATCH_SIZE,
  invalidateGroups,
  removeOutdatedListings,
  sendListings,
} from './listingRequests';
import {
  deleteExpiredPhotos,
  fetchRemotePhotos,
  listExpiredPhotoIds,
  listWaitingPhotos,
  toUpload,
  uploadPhoto,
} from './photoRequests';

/** Identifies what a pass would send. Empty when there is nothing. */
export function getWorkSignature(context: ListingContext): string {
  return [
    ...listPendingGroupIds(context).map((id) => id + getDesiredListing(context, id).fingerprint),
    ...listOutdatedGroupIds(context),
    ...listWaitingPhotos(context).map((photo) => photo.id),
    ...listExpiredPhotoIds(context),
  ]
    .sort()
    .join();
}

/** Sends until nothing is pending: listings first, and again after each photo. */
export async function sendPendingChanges(scope: AccountScope): Promise<void> {
  let remotePhotos: Map<string, RemotePhoto> | undefined;
  let hasFetchedListings = false;
  const repairedGroupIds = new Set<string>();
  const visitedPhotoIds = new Set<string>();
  /** These groups wait for the retry, and block no other request of this pass. */
  const proxyErrors = new Map<string, ApiError>();

  /** Without the keys of another device's uploads, a `PUT` would drop them from the listing. */
  async function adoptRemoteKeys(groupIds: string[]): Promise<void> {
    const { records, accountState } = scope.getContext();
    const photos = groupIds
      .flatMap((groupId) => listListingPhotos(records, groupId))
      .filter((photo) => !accountState.uploads[photo.id]);
    if (photos.length === 0) return;
    remotePhotos ??= await fetchRemotePhotos(scope);
    const matches = photos.flatMap((photo) => remotePhotos?.get(photo.id) ?? []);
    await saveUploads(
      scope,
      matches.map((photo) => [photo.photoId, toUpload(photo)])
    );
  }

  /** The server lacks a stored key, so the group's photos are uploaded again, once per pass. */
  async function dropUnknownKeys(): Promise<void> {
    const context = scope.getContext();
    const { records, accountState } = context;
    const affectedIds = listRejectedGroupIds(context).filter(
      (id) =>
        accountState.acknowledgements[id]?.error?.code === 'photo_key_unknown' &&
        !repairedGroupIds.has(id)
    );
    const photos = affectedIds.flatMap((groupId) => listListingPhotos(records, groupId));
    affectedIds.forEach((groupId) => repairedGroupIds.add(groupId));
    photos.forEach((photo) => visitedPhotoIds.delete(photo.id));
    await saveUploads(
      scope,
      photos.map((photo) => [photo.id, NOT_UPLOADED])
    );
  }

  async function sendBatch(groupIds: string[]): Promise<void> {
    await invalidateGroups(scope, groupIds);
    await adoptRemoteKeys(groupIds);
    const context = scope.getContext();
    // A stored `remoteListingId` is missing after a timeout, and stale after another device relists.
    if (!hasFetchedListings && groupIds.some((id) => !getDesiredListing(context, id).input)) {
      await fetchRemoteListings(scope);
      hasFetchedListings = true;
    }
    const errors = await sendListings(scope, groupIds, context);
    errors.forEach((error, groupId) => proxyErrors.set(groupId, error));
  }

  /** Skips files that iCloud has not delivered. Failed photos go last, so that they block no other. */
  async function findNextPhoto(): Promise<Photo | undefined> {
    const context = scope.getContext();
    const getRank = ({ id }: Photo) => (context.accountState.uploads[id]?.failure ? 1 : 0);
    const photos = listWaitingPhotos(context).sort((left, right) => getRank(left) - getRank(right));
    for (const photo of photos) {
      if (visitedPhotoIds.has(photo.id)) continue;
      visitedPhotoIds.add(photo.id);
      if (await scope.documents.exists(photo.localPath)) return photo;
    }
    return undefined;
  }

  for (;;) {
    await dropUnknownKeys();
    const groupIds = listPendingGroupIds(scope.getContext()).filter((id) => !proxyErrors.has(id));
    if (groupIds.length > 0) {
      await sendBatch(groupIds.slice(0, BATCH_SIZE));
      continue;
    }
    await removeOutdatedListings(scope);
    const photo = await findNextPhoto();
    if (!photo) break;
    await uploadPhoto(scope, photo);
  }
  await deleteExpiredPhotos(scope);
  const [proxyError] = proxyErrors.values();
  if (proxyError) throw proxyError;
}

/** Replaces the account state with the server's, so that every difference becomes pending. */
export async function compareWithServer(scope: AccountScope): Promise<void> {
  const remoteListings = await fetchRemoteListings(scope);
  const remotePhotos = [...(await fetchRemotePhotos(scope)).values()];
  const uploads = Object.fromEntries(
    remotePhotos.map((photo) => [
      photo.photoId,
      photo.state === 'failed' ? NOT_UPLOADED : toUpload(photo),
    ])
  );
  await scope.store.update({ uploads });

  const context = scope.getContext();
  const groupIds = new Set([...listTrackedGroupIds(context), ...remoteListings.keys()]);
  await saveAcknowledgements(
    scope,
    [...groupIds].map((groupId) => {
      const listing = remoteListings.get(groupId);
      if (!context.records.stockGroup.get(groupId)) return [groupId, null];
      if (!matchesServer(context, remoteListings, groupId)) {
        return [groupId, invalidateAcknowledgement(context.accountState.acknowledgements[groupId])];
      }
      const { fingerprint } = getDesiredListing(context, groupId);
      return [groupId, listing ? acknowledgeListing(fingerprint, listing) : null];
    })
  );
}
