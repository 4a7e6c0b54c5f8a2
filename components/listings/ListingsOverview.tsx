import { useNavigation } from '@react-navigation/native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import { Fragment } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ButtonRow, FooterBar } from '@/components/ui/FooterBar';
import { HeaderStats } from '@/components/ui/HeaderStats';
import { IconButton } from '@/components/ui/IconButton';
import { useIsLargeText } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { HeaderButton, ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAccountActions } from '@/hooks/listings/useAccountActions';
import { useListingOverview } from '@/hooks/listings/useListingStatus';
import { useOnlineState } from '@/hooks/listings/useListingSync';
import { useServices } from '@/hooks/useServices';
import type { Account } from '@/lib/api/types';

import { ConnectionBanner } from './ConnectionBanner';
import { ListingList } from './ListingList';
import { STATUS_APPEARANCES } from './statusAppearance';

const COUNTED_STATES = ['synced', 'pending', 'error'] as const;

function PublicPageRow({ account: { shopEnabled, shopName, shopUrl } }: { account: Account }) {
  const navigation = useNavigation();
  const { sharing } = useServices();
  const publicUrl = shopEnabled ? shopUrl : null;
  return (
    <ListRow
      icon={Store}
      tone="orange"
      title="Public page"
      subtitle={shopEnabled ? `On · ${shopName}` : 'Off. Only you can see your listings.'}
      hasChevron={publicUrl === null}
      onPress={() => navigation.navigate('PublicPage')}
      trailingControl={
        publicUrl !== null && (
          <IconButton
            variant="filled"
            icon={Share}
            label="Share your page"
            onPress={() => sharing.shareLink(publicUrl)}
          />
        )
      }
    />
  );
}

export function ListingsOverview({ account, isExpired }: { account: Account; isExpired: boolean }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { syncNow } = useAccountActions();
  const isSyncing = useOnlineState((state) => state.isSyncing);
  const { statuses, unknownListings } = useListingOverview();
  const listed = statuses.filter(
    (status) => status.syncState !== 'none' || status.differsFromServer
  );
  const unlisted = statuses.slice(listed.length);
  const openAccount = () => navigation.navigate('OnlineAccount');
  // At large text sizes the buttons overflow a row, so `FooterBar` stacks them.
  const ButtonContainer = isLargeText ? Fragment : ButtonRow;
  const mainButtonClass = isLargeText ? '' : 'flex-1';

  return (
    <Screen>
      <ScreenHeader
        leading="back"
        eyebrow={isExpired ? 'Signed out' : 'Connected account'}
        title="Online listings"
        actions={<HeaderButton icon={CircleUser} label="Account" onPress={openAccount} />}
      >
        <HeaderStats
          stats={COUNTED_STATES.map((syncState) => ({
            label: STATUS_APPEARANCES[syncState].label,
            value: listed.filter((status) => status.syncState === syncState).length,
          }))}
        />
      </ScreenHeader>
      <ListingList
        sections={[
          { title: 'Listings', rows: listed },
          { title: 'Online, not on this device', rows: unknownListings },
          { title: 'Not for sale', rows: unlisted },
        ]}
      >
        <ConnectionBanner />
        {listed.some((status) => status.differsFromServer) && (
          <Banner
            icon={RefreshCw}
            tone="blue"
            title="Some listings differ online"
            message="Another device changed them. Sync now replaces them with this device’s records."
          />
        )}
        <RowGroup>
          <PublicPageRow account={account} />
        </RowGroup>
        {listed.length === 0 && (
          <Banner
            icon={Tag}
            tone="blue"
            title="Nothing is for sale yet"
            message={
              unlisted.length > 0
                ? 'Open a group and turn on List for sale.'
                : 'Add fish to a tank, then turn on List for sale.'
            }
          />
        )}
      </ListingList>
      <FooterBar>
        <ButtonContainer>
          <Button variant="secondary" label="Disconnect" onPress={openAccount} />
          {isExpired ? (
            <Button
              className={mainButtonClass}
              icon={KeyRound}
              label="Reconnect"
              onPress={() => navigation.navigate('SignIn')}
            />
          ) : (
            <Button
              className={mainButtonClass}
              icon={RefreshCw}
              label="Sync now"
              isLoading={isSyncing}
              onPress={syncNow}
            />
          )}
        </ButtonContainer>
      </FooterBar>
    </Screen>
  );
}
