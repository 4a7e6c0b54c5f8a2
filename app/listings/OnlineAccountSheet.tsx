import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { useAccountActions } from '@/hooks/listings/useAccountActions';
import { useListingSync } from '@/hooks/listings/useListingSync';

export function OnlineAccountSheet({ navigation }: ScreenProps<'OnlineAccount'>) {
  const sync = useListingSync();
  // Read once, so that the content does not change while the sheet closes after a sign-out.
  const [{ account, phase }] = useState(sync.state.getState);
  const actions = useAccountActions();
  const isExpired = phase === 'expired';

  function getButtonProps(action: () => Promise<boolean>) {
    return {
      isDisabled: actions.isPending,
      onPress: async () => (await action()) && navigation.isFocused() && navigation.goBack(),
    };
  }

  return (
    <SheetScreen title="Your account" subtitle={account?.email}>
      <AppText color="muted">
        Once you disconnect, sales on this device no longer change your listings.{' '}
        {isExpired
          ? 'To unlist them or delete your account, reconnect first.'
          : 'Unlist them all, unless another device keeps them up to date.'}
      </AppText>
      {!isExpired && (
        <Button
          label="Unlist all and disconnect"
          {...getButtonProps(actions.unlistAndDisconnect)}
        />
      )}
      <Button
        variant="secondary"
        label="Disconnect and keep listings"
        {...getButtonProps(actions.disconnect)}
      />
      {!isExpired && (
        <Button
          variant="destructive"
          label="Delete my account"
          {...getButtonProps(actions.deleteAccount)}
        />
      )}
    </SheetScreen>
  );
}
