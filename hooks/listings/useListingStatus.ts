import { useMemo } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { useAllRecords } from '@/hooks/useRecords';
import type { ListingContext } from '@/lib/domain/listings/desiredListing';
import {
  getListingStatus,
  listListingStatuses,
  listUnknownListings,
  type ListingStatus,
} from '@/lib/domain/listings/status';

import { useOnlineState } from './useListingSync';

function useListingContext(): ListingContext {
  const records = useAllRecords();
  const { currency } = useFormat();
  const accountState = useOnlineState((state) => state.accountState);
  return useMemo(() => ({ records, currency, accountState }), [records, currency, accountState]);
}

export function useListingStatus(groupId: string): ListingStatus {
  const remoteListings = useOnlineState((state) => state.remoteListings);
  return getListingStatus(useListingContext(), remoteListings, groupId);
}

export function useListingOverview() {
  const context = useListingContext();
  const remoteListings = useOnlineState((state) => state.remoteListings);
  return useMemo(
    () => ({
      statuses: listListingStatuses(context, remoteListings),
      unknownListings: listUnknownListings(context.records, remoteListings),
    }),
    [context, remoteListings]
  );
}
