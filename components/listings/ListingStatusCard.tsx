import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import Store from 'lucide-react-native/icons/store';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { useIsLargeText } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useListingStatus } from '@/hooks/listings/useListingStatus';
import { useHasListings, useListingSync, useOnlineState } from '@/hooks/listings/useListingSync';
import {
  describeFailedPhotos,
  describeListingNotice,
  describePhotoFailureCause,
} from '@/hooks/listings/wording';
import { useFormat } from '@/hooks/useFormat';
import type { ListingStatus } from '@/lib/domain/listings/status';
import type { OnlineState } from '@/lib/sync/listings/accountSession';
import type { Formatter } from '@/lib/utils/formatter';

import { STATUS_APPEARANCES } from './statusAppearance';

function describePendingCause({ phase, failure }: OnlineState): string {
  if (phase === 'expired') return 'Reconnect to send this change';
  if (failure === 'storage') return 'Waiting for free space on this phone';
  return failure ? 'Waiting for a connection' : 'Sending your change';
}

function describeSyncedListing(status: ListingStatus, format: Formatter): string | undefined {
  const { waitingPhotoCount, lastSyncedAt } = status;
  if (waitingPhotoCount > 0) return `${format.formatCount(waitingPhotoCount, 'photo')} to upload`;
  if (lastSyncedAt === null) return undefined;
  return `${format.formatDay(lastSyncedAt)}, ${format.formatTime(lastSyncedAt)}`;
}

export function ListingStatusCard({ groupId }: { groupId: string }) {
  const navigation = useNavigation();
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const sync = useListingSync();
  const hasListings = useHasListings();
  const pendingCause = useOnlineState(describePendingCause);
  const status = useListingStatus(groupId);
  const { syncState, isForSale, differsFromServer } = status;
  const [photoFailureCode] = status.photoFailureCodes;
  const isRelevant = isForSale || (hasListings && (syncState !== 'none' || differsFromServer));
  if (!isRelevant) return null;

  const { label, tone } = STATUS_APPEARANCES[syncState];
  const statusText =
    describeListingNotice(status) ??
    (syncState === 'pending' ? pendingCause : describeSyncedListing(status, format));
  return (
    <RowGroup>
      <ListRow
        icon={Store}
        tone="orange"
        title="Online listing"
        subtitle={hasListings ? statusText : 'Connect an account to publish it'}
        subtitleColor={syncState === 'error' ? 'red' : undefined}
        trailing={hasListings && <Pill label={label} tone={tone} />}
        hasChevron
        onPress={() => navigation.navigate('OnlineListings')}
      />
      {photoFailureCode !== undefined && (
        <ListRow
          icon={isLargeText ? undefined : ImageOff}
          tone="red"
          title={describeFailedPhotos(status, format)}
          subtitle={describePhotoFailureCause(photoFailureCode)}
          trailingControl={
            <Button
              variant="secondary"
              size="compact"
              label="Retry"
              accessibilityLabel="Retry photo upload"
              onPress={() => sync.retryPhotos(groupId)}
            />
          }
        />
      )}
    </RowGroup>
  );
}
