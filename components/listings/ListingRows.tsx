import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { RecordThumbnail } from '@/components/photos/RecordThumbnail';
import { Button } from '@/components/ui/Button';
import { useIsLargeText, type RowPosition } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useAccountActions } from '@/hooks/listings/useAccountActions';
import { useListingStatus } from '@/hooks/listings/useListingStatus';
import {
  describeFailedPhotos,
  describeListingNotice,
  describeOffer,
} from '@/hooks/listings/wording';
import { describeFishCount, getTankName } from '@/hooks/stock/wording';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords } from '@/hooks/useRecords';
import type { Listing } from '@/lib/api/types';
import { findGroup, getGroupName } from '@/lib/domain/stock/selectors';
import { joinDetails } from '@/lib/utils/text';

import { STATUS_APPEARANCES } from './statusAppearance';

const THUMBNAIL_CLASS = 'size-11 rounded-xl';

interface GroupListingRowProps {
  groupId: string;
  position: RowPosition;
  /** Omits the status, for the list of what will be published. */
  isPreview: boolean;
}

export const GroupListingRow = memo(function GroupListingRow(props: GroupListingRowProps) {
  const { groupId, position, isPreview } = props;
  const navigation = useNavigation();
  const format = useFormat();
  const records = useAllRecords();
  const status = useListingStatus(groupId);
  const storedGroup = records.stockGroup.get(groupId);
  if (!storedGroup) return null;

  const group = findGroup(records, groupId);
  const name = getGroupName(storedGroup);
  const { label, tone } = STATUS_APPEARANCES[status.syncState];
  const hasFailedPhotos = status.photoFailureCodes.length > 0;
  const notice = isPreview
    ? undefined
    : (describeListingNotice(status) ??
      (hasFailedPhotos ? describeFailedPhotos(status, format) : undefined));
  const stock =
    group && status.isForSale
      ? describeOffer(group, format)
      : describeFishCount(group?.total ?? 0, format);
  const subtitle = notice ?? joinDetails(stock, getTankName(records, storedGroup.tankId));
  const noticeColor = status.error || hasFailedPhotos ? 'red' : 'amber';
  return (
    <ListRow
      position={position}
      leading={<RecordThumbnail ownerId={groupId} className={THUMBNAIL_CLASS} />}
      title={name}
      subtitle={subtitle}
      subtitleColor={notice ? noticeColor : undefined}
      trailing={!isPreview && <Pill label={label} tone={tone} />}
      accessibilityLabel={[name, subtitle, ...(isPreview ? [] : [label])].join(', ')}
      onPress={group && (() => navigation.navigate('GroupDetail', { groupId }))}
    />
  );
});

export function UnknownListingRow(props: { listing: Listing; position: RowPosition }) {
  const { listing, position } = props;
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const { removeListing } = useAccountActions();
  const name = getGroupName(listing);
  return (
    <ListRow
      position={position}
      leading={
        !isLargeText && <RecordThumbnail ownerId={listing.groupId} className={THUMBNAIL_CLASS} />
      }
      title={name}
      subtitle={describeOffer(listing, format, listing.currency)}
      trailingControl={
        <Button
          variant="secondary"
          size="compact"
          label="Unlist"
          accessibilityLabel={`Unlist ${name}`}
          onPress={() => removeListing(listing.groupId, name)}
        />
      }
    />
  );
}
