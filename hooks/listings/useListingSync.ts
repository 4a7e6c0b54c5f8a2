import { useStore } from 'zustand';

import { createInstanceHook } from '@/hooks/useRuntime';
import type { OnlineState } from '@/lib/sync/listings/accountSession';
import { createListingSync } from '@/lib/sync/listings/listingSync';

export const useListingSync = createInstanceHook(createListingSync);

export function useOnlineState<Result>(selector: (state: OnlineState) => Result): Result {
  return useStore(useListingSync().state, selector);
}

/** True once the keeper has agreed to publish, also while the token is expired. */
export function useHasListings(): boolean {
  return useOnlineState(({ phase }) => phase === 'connected' || phase === 'expired');
}
