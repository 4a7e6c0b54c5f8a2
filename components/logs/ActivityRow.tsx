import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { View } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import type { RowPosition } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Pill, PillRow } from '@/components/ui/Pill';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { useCommand } from '@/hooks/useCommand';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import type { Activity } from '@/lib/domain/logs/activity';
import { deleteLogEntry } from '@/lib/domain/logs/commands';
import { listPhotos } from '@/lib/domain/photos/selectors';

import type { ActivityContent } from './activityContent';

const MAX_THUMBNAILS = 3;

interface ActivityRowProps extends ActivityContent {
  kind: Activity['kind'];
  recordId: string;
  tankId: string;
  dayLabel: string;
  position: RowPosition;
}

/** `warnings` is a new array on each render of the list, so it is compared by value. */
function arePropsEqual(previous: ActivityRowProps, next: ActivityRowProps): boolean {
  return (Object.keys(next) as (keyof ActivityRowProps)[]).every((key) =>
    key === 'warnings' ? String(previous[key]) === String(next[key]) : previous[key] === next[key]
  );
}

export const ActivityRow = memo(function ActivityRow({
  kind,
  recordId,
  tankId,
  dayLabel,
  warnings = [],
  ...rowProps
}: ActivityRowProps) {
  const navigation = useNavigation();
  const runCommand = useCommand();
  const format = useFormat();
  const photos = useRecords((records) => listPhotos(records, recordId));

  function openRecord() {
    if (kind === 'entry') navigation.navigate('LogEntryForm', { tankId, entryId: recordId });
    else if (kind === 'sale') navigation.navigate('SaleForm', { saleId: recordId });
    else navigation.navigate('AdjustmentForm', { adjustmentId: recordId });
  }

  const labelParts = [
    rowProps.title,
    rowProps.subtitle,
    ...warnings.map((warning) => `${warning} is out of range`),
    photos.length > 0 && format.formatCount(photos.length, 'photo'),
    dayLabel,
  ];
  const row = (
    <ListRow
      {...rowProps}
      trailing={dayLabel}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={openRecord}
    >
      {warnings.length > 0 && (
        <PillRow className="mt-1">
          {warnings.map((warning) => (
            <Pill key={warning} tone="amber" icon={TriangleAlert} label={warning} />
          ))}
        </PillRow>
      )}
      {photos.length > 0 && (
        <View className="mt-1.5 flex-row gap-1.5">
          {photos.slice(0, MAX_THUMBNAILS).map(({ id }) => (
            <View key={id} className="size-14 overflow-hidden rounded-xl bg-gray-soft">
              <PhotoImage photoId={id} />
            </View>
          ))}
        </View>
      )}
    </ListRow>
  );
  if (kind !== 'entry') return row;

  const deleteEntry = () =>
    runCommand(deleteLogEntry, { entryId: recordId }, { message: 'Entry deleted' });
  return (
    <SwipeRow
      position={rowProps.position}
      actions={[
        { label: 'Edit', icon: Pencil, tone: 'gray', onPress: openRecord },
        { label: 'Delete', icon: Trash, tone: 'red', onPress: deleteEntry },
      ]}
    >
      {row}
    </SwipeRow>
  );
}, arePropsEqual);
