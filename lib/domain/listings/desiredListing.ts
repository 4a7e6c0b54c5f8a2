import type { ListingInput } from '@/lib/api/types';
import { listPhotos } from '@/lib/domain/photos/selectors';
import type { Records } from '@/lib/domain/records';
import type { Photo } from '@/lib/domain/schemas';
import { memoizeSelector } from '@/lib/domain/selectors';
import { findGroup, GROUP_SOURCE_TYPES, type StockGroup } from '@/lib/domain/stock/selectors';

import type { AccountState } from './accountState';

/** The server's limit. */
const MAX_LISTING_PHOTO_COUNT = 12;

/** The fingerprint of a group that should have no listing. */
export const UNLISTED = 'unlisted';

/** Everything that determines the listings and their statuses. */
export interface ListingContext {
  records: Records;
  currency: string;
  accountState: AccountState;
}

export interface DesiredListing {
  /** Null when the group should have no listing. */
  input: ListingInput | null;
  fingerprint: string;
}

const NO_LISTING: DesiredListing = { input: null, fingerprint: UNLISTED };

function findGroupForSale(records: Records, groupId: string): StockGroup | undefined {
  if (!records.stockGroup.get(groupId)?.listForSale) return undefined;
  const group = findGroup(records, groupId);
  return group?.status === 'active' ? group : undefined;
}

export const selectGroupIdsForSale = memoizeSelector(GROUP_SOURCE_TYPES, (records) =>
  records.stockGroup
    .listAll()
    .map((group) => group.id)
    .filter((groupId) => findGroupForSale(records, groupId))
);

/** The photos that the group's listing shows; none when it is not for sale. */
export function listListingPhotos(records: Records, groupId: string): Photo[] {
  if (!findGroupForSale(records, groupId)) return [];
  return listPhotos(records, groupId).slice(0, MAX_LISTING_PHOTO_COUNT);
}

/** Equal for equal listings, whether built here or returned by the server. */
export function getFingerprint(listing: ListingInput | undefined): string {
  if (!listing) return UNLISTED;
  return JSON.stringify([
    listing.commonName,
    listing.scientificName,
    listing.variant,
    listing.male,
    listing.female,
    listing.unsexed,
    listing.saleQuantity,
    listing.ageClass,
    listing.askingPrice,
    listing.currency,
    listing.photoKeys,
  ]);
}

/** The server rejects control characters and unpaired surrogates, which a stored name can hold. */
function toSingleLine(text: string): string {
  return text.replace(/[\x00-\x1f\x7f-\x9f\ud800-\udfff]+/gu, ' ').trim();
}

function buildListingInput(group: StockGroup, currency: string, photoKeys: string[]): ListingInput {
  const { male, female, unsexed, saleQuantity, ageClass, askingPrice } = group;
  return {
    commonName: toSingleLine(group.commonName) || 'Unnamed',
    scientificName: group.scientificName && toSingleLine(group.scientificName),
    variant: toSingleLine(group.variant),
    male,
    female,
    unsexed,
    saleQuantity,
    ageClass,
    askingPrice,
    currency,
    photoKeys,
  };
}

const cachedListings = new WeakMap<StockGroup, DesiredListing & { cacheKey: string }>();

/** A listing names only uploaded photos, so that a failed upload never delays a count. */
export function getDesiredListing(context: ListingContext, groupId: string): DesiredListing {
  const { records, currency, accountState } = context;
  const group = findGroupForSale(records, groupId);
  if (!group) return NO_LISTING;
  const photoKeys = listListingPhotos(records, groupId).flatMap(
    (photo) => accountState.uploads[photo.id]?.remoteKey ?? []
  );
  const cacheKey = currency + photoKeys.join();
  const cached = cachedListings.get(group);
  if (cached?.cacheKey === cacheKey) return cached;

  const input = buildListingInput(group, currency, photoKeys);
  const listing = { input, fingerprint: getFingerprint(input), cacheKey };
  cachedListings.set(group, listing);
  return listing;
}
