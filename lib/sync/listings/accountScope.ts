import type { BackendClient } from '@/lib/api/backendClient';
import type { Listing } from '@/lib/api/types';
import {
  mergeEntries,
  type AccountState,
  type Acknowledgement,
  type Upload,
} from '@/lib/domain/listings/accountState';
import type { ListingContext } from '@/lib/domain/listings/desiredListing';
import type { RemoteListings } from '@/lib/domain/listings/status';
import type { FileStore } from '@/lib/services/files';
import type { DeviceStore } from '@/lib/store/deviceStore';

/** What one queued task may read and write, bound to the account for which it was queued. */
export interface AccountScope {
  backend: BackendClient;
  documents: FileStore;
  store: DeviceStore<AccountState>;
  getContext(): ListingContext;
  /** Throws once the keeper has disconnected or asked to. Call it before each request. */
  throwIfCancelled(): void;
  getRemoteListings(): RemoteListings | null;
  setRemoteListings(listings: RemoteListings): void;
  /** Groups whose next `listingChanged` event results from this device's own request. */
  ownChangeGroupIds: Set<string>;
  /** Whether the server has accepted a write of this task. */
  hasProgress: boolean;
}

export class TaskCancelledError extends Error {}

export async function fetchRemoteListings(scope: AccountScope): Promise<RemoteListings> {
  scope.throwIfCancelled();
  const listings = await scope.backend.getListings();
  const remoteListings = new Map(listings.map((listing) => [listing.groupId, listing]));
  scope.setRemoteListings(remoteListings);
  return remoteListings;
}

/** Applies this device's own writes to the fetched listings. Null marks a deleted one. */
export function patchRemoteListings(
  scope: AccountScope,
  changes: ReadonlyMap<string, Listing | null>
): void {
  const current = scope.getRemoteListings();
  if (!current) return;
  const listings = new Map(current);
  for (const [groupId, listing] of changes) {
    if (listing) listings.set(groupId, listing);
    else listings.delete(groupId);
  }
  scope.setRemoteListings(listings);
}

export async function saveAcknowledgements(
  { store }: AccountScope,
  changes: (readonly [groupId: string, acknowledgement: Acknowledgement | null])[]
): Promise<void> {
  if (changes.length === 0) return;
  await store.update((state) => ({
    acknowledgements: mergeEntries(state.acknowledgements, changes),
  }));
}

export async function saveUploads(
  { store }: AccountScope,
  changes: (readonly [photoId: string, upload: Upload | null])[]
): Promise<void> {
  if (changes.length === 0) return;
  await store.update((state) => ({ uploads: mergeEntries(state.uploads, changes) }));
}
