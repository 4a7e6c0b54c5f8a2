import { useMutation } from '@tanstack/react-query';

import { requestConfirmation, showToast } from '@/lib/store/feedback';

import { useListingSync } from './useListingSync';
import { showRequestError } from './wording';

/** Each action reports its outcome in a toast, and resolves with whether it succeeded. */
export function useAccountActions() {
  const sync = useListingSync();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onError: showRequestError,
    gcTime: 0,
  });

  async function runAction(action: () => Promise<void>, message?: string): Promise<boolean> {
    try {
      await mutateAsync(action);
    } catch {
      return false;
    }
    if (message) showToast({ message, tone: 'success' });
    return true;
  }

  return {
    isPending,
    startPublishing: () => runAction(sync.startPublishing),
    disconnect: () => runAction(sync.disconnect, 'Disconnected'),
    unlistAndDisconnect: () => runAction(sync.unlistAndDisconnect, 'Unlisted and disconnected'),
    async syncNow(): Promise<void> {
      await sync.syncNow();
      const { phase, failure, accountState } = sync.state.getState();
      if (phase !== 'connected') return;
      const hasProblems =
        Object.values(accountState.acknowledgements).some(({ error }) => error) ||
        Object.values(accountState.uploads).some((upload) => upload.failure);
      if (failure) showToast({ message: 'Couldn’t sync. Nothing is lost.', tone: 'error' });
      else if (hasProblems) showToast({ message: 'Some listings need attention', tone: 'info' });
      else showToast({ message: 'Listings are up to date', tone: 'success' });
    },
    async removeListing(groupId: string, name: string): Promise<boolean> {
      const isConfirmed = await requestConfirmation({
        title: `Unlist ${name}?`,
        message:
          'This group isn’t on this device. If another device still has it for sale, it will be listed again when it changes there.',
        confirmLabel: 'Unlist',
        isDestructive: true,
      });
      return isConfirmed && runAction(() => sync.removeListing(groupId), `Unlisted ${name}`);
    },
    async deleteAccount(): Promise<boolean> {
      const isConfirmed = await requestConfirmation({
        title: 'Delete your account?',
        message:
          'Your listings, their photos and your public page are removed from the server for good. The records on this device stay.',
        confirmLabel: 'Delete account',
        isDestructive: true,
      });
      return isConfirmed && runAction(sync.deleteAccount, 'Account deleted');
    },
  };
}
