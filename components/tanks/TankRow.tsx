import { useNavigation } from '@react-navigation/native';
import Droplets from 'lucide-react-native/icons/droplets';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';

import { TankBroodPill } from '@/components/breeding/TankBroodPill';
import { CareStatusPill } from '@/components/logs/CareStatusPill';
import { RecordThumbnail } from '@/components/photos/RecordThumbnail';
import { OverdueReminderPill } from '@/components/reminders/OverdueReminderPill';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CheckMark } from '@/components/ui/Checkbox';
import { CountedContent } from '@/components/ui/CountLabel';
import { useIsLargeText } from '@/components/ui/layout';
import { PillRow } from '@/components/ui/Pill';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { useDeleteTanks } from '@/hooks/tanks/useDeleteTanks';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import type { Tank } from '@/lib/domain/schemas';
import { countFishInTank } from '@/lib/domain/tanks/selectors';

import { describeTank } from './tankText';

/** In a narrower window, a check mark and a thumbnail leave too little width for the text. */
const MIN_WIDTH_FOR_SELECTION_THUMBNAIL = 380;

/** Memoized apart from its row, which renders again whenever the selection changes. */
const TankSummary = memo(function TankSummary({
  tank,
  hasThumbnail,
}: {
  tank: Tank;
  hasThumbnail: boolean;
}) {
  const tankId = tank.id;
  const fishCount = useRecords((records) => countFishInTank(records, tankId));
  const description = describeTank(useFormat(), tank);
  return (
    <>
      {hasThumbnail && <RecordThumbnail ownerId={tankId} isEmpty={fishCount === 0} />}
      <CountedContent count={fishCount}>
        <AppText variant="cardTitle" accessibilityLabel={`${tank.name},`} numberOfLines={2}>
          {tank.name}
        </AppText>
        {!!description && <AppText variant="meta">{description}</AppText>}
        <PillRow className="mt-1.5">
          <OverdueReminderPill tankId={tankId} />
          <CareStatusPill tankId={tankId} />
          <TankBroodPill tankId={tankId} />
        </PillRow>
      </CountedContent>
    </>
  );
});

interface TankRowProps {
  tank: Tank;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggle: (tankId: string) => void;
}

export const TankRow = memo(function TankRow({ tank, isSelected, onToggle }: TankRowProps) {
  const tankId = tank.id;
  const navigation = useNavigation();
  const deleteTanks = useDeleteTanks();
  const isSelecting = isSelected !== undefined;
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_SELECTION_THUMBNAIL;
  const hasThumbnail = !(isSelecting && (isLargeText || isNarrow));

  return (
    <SwipeRow
      isEnabled={!isSelecting}
      actions={[
        {
          label: 'Edit',
          icon: Pencil,
          tone: 'gray',
          onPress: () => navigation.navigate('TankForm', { tankId }),
        },
        {
          label: 'Log',
          icon: Droplets,
          tone: 'cyan',
          onPress: () => navigation.navigate('LogMaintenance', { tankIds: [tankId] }),
        },
        { label: 'Delete', icon: Trash, tone: 'red', onPress: () => deleteTanks([tankId]) },
      ]}
    >
      <Card
        padding="compact"
        className="flex-row items-center gap-3 pr-3.5"
        isSelected={isSelected}
        onPress={() =>
          isSelecting ? onToggle(tankId) : navigation.navigate('TankDetail', { tankId })
        }
        onLongPress={() => onToggle(tankId)}
      >
        {isSelecting && <CheckMark isChecked={isSelected} />}
        <TankSummary tank={tank} hasThumbnail={hasThumbnail} />
      </Card>
    </SwipeRow>
  );
});
