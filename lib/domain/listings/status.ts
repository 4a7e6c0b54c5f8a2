import type { Listing } from '@/lib/api/types';
import type { Records } from '@/lib/domain/records';
import { groupBy, memoizeByIdentity } from '@/lib/domain/selectors';
import { selectActiveGroups } from '@/lib/domain/stock/selectors';
import { compareNames } from '@/lib/utils/text';

import type { ListingError, Upload } from './accountState';
import {
  getDesiredListing,
  getFingerprint,
  listListingPhotos,
  selectGroupIdsForSale,
  UNLISTED,
  type ListingContext,
} from './desiredListing';

export type SyncState = 'none' | 'pending' | 'synced' | 'error';
export type UploadState = 'local' | 'uploaded' | 'failed';

/** The server's listings by group id. */
export type RemoteListings = ReadonlyMap<string, Listing>;

export interface ListingStatus {
  groupId: string;
  syncState: SyncState;
  isForSale: boolean;
  error: ListingError | null;
  lastSyncedAt: string | null;
  /** Nothing is pending, yet the server's listing differs: another device has changed it. */
  differsFromServer: boolean;
  /** The failure code of each photo that did not upload. */
  photoFailureCodes: string[];
  waitingPhotoCount: number;
}

export function getSyncState(context: ListingContext, groupId: string): SyncState {
  // A listing whose group this device lacks is never removed unasked.
  if (!context.records.stockGroup.get(groupId)) return 'none';
  const { fingerprint } = getDesiredListing(context, groupId);
  const acknowledgement = context.accountState.acknowledgements[groupId];
  if (!acknowledgement) return fingerprint === UNLISTED ? 'none' : 'pending';
  if (acknowledgement.fingerprint !== fingerprint) return 'pending';
  return acknowledgement.error ? 'error' : 'synced';
}

export function getUploadState(upload: Upload | undefined): UploadState {
  if (upload?.failure) return 'failed';
  return upload?.remoteKey ? 'uploaded' : 'local';
}

/** Acknowledged groups come first, so that a sale is sent ahead of a long first publication. */
export function listTrackedGroupIds({ records, accountState }: ListingContext): string[] {
  const acknowledgedIds = Object.keys(accountState.acknowledgements);
  return [...new Set([...acknowledgedIds, ...selectGroupIdsForSale(records)])];
}

export function listPendingGroupIds(context: ListingContext): string[] {
  return listTrackedGroupIds(context).filter((id) => getSyncState(context, id) === 'pending');
}

export function listRejectedGroupIds(context: ListingContext): string[] {
  return Object.entries(context.accountState.acknowledgements)
    .filter(([groupId, { error }]) => error && getSyncState(context, groupId) === 'error')
    .map(([groupId]) => groupId);
}

/** The rejected groups whose previous listing is still online, and may offer sold fish. */
export function listOutdatedGroupIds(context: ListingContext): string[] {
  const { acknowledgements } = context.accountState;
  return listRejectedGroupIds(context).filter((id) => acknowledgements[id]?.remoteListingId);
}

const getRemoteFingerprint = memoizeByIdentity<Listing, string>(getFingerprint);

export function matchesServer(
  context: ListingContext,
  remoteListings: RemoteListings,
  groupId: string
): boolean {
  const listing = remoteListings.get(groupId);
  const remoteFingerprint = listing ? getRemoteFingerprint(listing) : UNLISTED;
  return remoteFingerprint === getDesiredListing(context, groupId).fingerprint;
}

/** `remoteListings` is null until it has been fetched. */
export function getListingStatus(
  context: ListingContext,
  remoteListings: RemoteListings | null,
  groupId: string
): ListingStatus {
  const { acknowledgements, uploads } = context.accountState;
  const syncState = getSyncState(context, groupId);
  const groupUploads = listListingPhotos(context.records, groupId).map(({ id }) => uploads[id]);
  const isSettled = syncState === 'synced' || syncState === 'none';
  return {
    groupId,
    syncState,
    isForSale: getDesiredListing(context, groupId).input !== null,
    error: syncState === 'error' ? (acknowledgements[groupId]?.error ?? null) : null,
    lastSyncedAt: acknowledgements[groupId]?.lastSyncedAt ?? null,
    differsFromServer:
      isSettled && remoteListings !== null && !matchesServer(context, remoteListings, groupId),
    photoFailureCodes: groupUploads.flatMap((upload) => upload?.failure?.code ?? []),
    waitingPhotoCount: groupUploads.filter((upload) => getUploadState(upload) === 'local').length,
  };
}

function getSortRank({ syncState, photoFailureCodes, differsFromServer }: ListingStatus): number {
  if (syncState === 'error') return 0;
  if (syncState === 'pending') return 1;
  if (photoFailureCodes.length > 0 || differsFromServer) return 2;
  return syncState === 'synced' ? 3 : 4;
}

/** Active groups and those that still have a listing: problems first, then by name. */
export function listListingStatuses(
  context: ListingContext,
  remoteListings: RemoteListings | null
): ListingStatus[] {
  const { records, accountState } = context;
  const groupIds = new Set([
    ...selectActiveGroups(records).map((group) => group.id),
    ...Object.keys(accountState.acknowledgements),
    ...(remoteListings?.keys() ?? []),
  ]);
  const statuses = [...groupIds]
    .filter((groupId) => records.stockGroup.get(groupId))
    .map((groupId) => getListingStatus(context, remoteListings, groupId));
  return [...groupBy(statuses, getSortRank)]
    .sort(([leftRank], [rightRank]) => leftRank - rightRank)
    .flatMap(([, rankStatuses]) => rankStatuses);
}

/** The listings whose group this device has no record of, not even a tombstone. */
export function listUnknownListings(
  records: Records,
  remoteListings: RemoteListings | null
): Listing[] {
  return [...(remoteListings?.values() ?? [])]
    .filter((listing) => !records.stockGroup.get(listing.groupId))
    .sort((left, right) => compareNames(left.commonName, right.commonName));
}
