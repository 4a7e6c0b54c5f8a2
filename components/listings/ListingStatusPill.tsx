import { Pill } from '@/components/ui/Pill';
import { useListingStatus } from '@/hooks/listings/useListingStatus';
import { useHasListings } from '@/hooks/listings/useListingSync';

import { STATUS_APPEARANCES } from './statusAppearance';

function SyncStatePill({ groupId }: { groupId: string }) {
  const { syncState } = useListingStatus(groupId);
  return syncState === 'none' ? null : <Pill {...STATUS_APPEARANCES[syncState]} />;
}

/** Renders nothing without an account, or for a group that is not listed. */
export function ListingStatusPill({ groupId }: { groupId: string }) {
  return useHasListings() ? <SyncStatePill groupId={groupId} /> : null;
}
