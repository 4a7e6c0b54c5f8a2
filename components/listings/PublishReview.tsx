import CloudOff from 'lucide-react-native/icons/cloud-off';
import Tag from 'lucide-react-native/icons/tag';
import { useEffect } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ButtonRow, FooterBar } from '@/components/ui/FooterBar';
import { MessageView } from '@/components/ui/MessageView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAccountActions } from '@/hooks/listings/useAccountActions';
import { useListingOverview } from '@/hooks/listings/useListingStatus';
import { useListingSync, useOnlineState } from '@/hooks/listings/useListingSync';
import { useFormat } from '@/hooks/useFormat';
import type { Account } from '@/lib/api/types';

import { ListingList } from './ListingList';

/** What connecting will publish and unlist. Nothing is sent until the keeper agrees. */
export function PublishReview({ account }: { account: Account }) {
  const format = useFormat();
  const sync = useListingSync();
  const actions = useAccountActions();
  const remoteListings = useOnlineState((state) => state.remoteListings);
  const failure = useOnlineState((state) => state.failure);
  const { statuses, unknownListings } = useListingOverview();
  const additions = statuses.filter((status) => status.isForSale);
  const removals = statuses.filter(
    (status) => !status.isForSale && remoteListings?.has(status.groupId)
  );

  useEffect(() => void sync.refreshFromServer(), [sync]);

  return (
    <Screen>
      <ScreenHeader leading="back" eyebrow="Before you publish" title="Online listings" />
      <ListingList
        isPreview
        sections={[
          { title: 'Will be unlisted', rows: removals },
          { title: 'Will be published', rows: additions },
          { title: 'Already online, not on this device', rows: unknownListings },
        ]}
      >
        {failure && !remoteListings && (
          <Banner
            icon={CloudOff}
            title="Can’t reach the server"
            message="Tap to check what is already online."
            onPress={sync.refreshFromServer}
          />
        )}
        <Card className="gap-1">
          <AppText variant="cardTitle">Signed in as {account.email}</AppText>
          <AppText variant="meta">
            A listing has the group’s names, counts, age, asking price and photos. Costs, sources,
            notes and buyers are never sent.{' '}
            {account.shopEnabled
              ? 'Your public page is on, so anyone with its link will see your listings.'
              : 'Only you can see your listings until you turn on your public page.'}
          </AppText>
        </Card>
        {additions.length === 0 && (
          <MessageView
            icon={Tag}
            tone="orange"
            title="Nothing is for sale yet"
            message="Once you’re connected, turn on List for sale for a group and it goes online."
          />
        )}
      </ListingList>
      <FooterBar>
        <ButtonRow>
          <Button variant="secondary" label="Not now" onPress={actions.disconnect} />
          <Button
            className="flex-1"
            label={
              additions.length > 0
                ? `Publish ${format.formatCount(additions.length, 'group')}`
                : 'Connect'
            }
            isDisabled={!remoteListings}
            onPress={actions.startPublishing}
          />
        </ButtonRow>
      </FooterBar>
    </Screen>
  );
}
