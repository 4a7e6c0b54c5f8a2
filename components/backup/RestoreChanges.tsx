import CircleCheck from 'lucide-react-native/icons/circle-check';
import ImageOff from 'lucide-react-native/icons/image-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Pill, PillRow } from '@/components/ui/Pill';
import { useFormat } from '@/hooks/useFormat';
import type { ChangeCounts } from '@/lib/domain/restore';
import { RECORD_TYPES, type RecordType } from '@/lib/domain/schemas';
import type { RestorePlan } from '@/lib/transfer/backup/restorePlan';

const TYPE_LABELS: Record<RecordType, string> = {
  room: 'Rooms',
  tank: 'Tanks',
  stockGroup: 'Groups',
  stockAdjustment: 'Count changes',
  sale: 'Sales',
  logEntry: 'Log entries',
  photo: 'Photos',
  reminder: 'Reminders',
  brood: 'Broods',
};

const CHANGE_KINDS = [
  { key: 'addedCount', label: 'added', tone: 'green' },
  { key: 'changedCount', label: 'changed', tone: 'amber' },
  { key: 'removedCount', label: 'removed', tone: 'red' },
] as const;

const CHANGE_ROW_CLASS =
  'min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 gap-y-1 px-3.5 py-2';

function ChangeRow({ label, counts }: { label: string; counts: ChangeCounts }) {
  const { formatNumber } = useFormat();
  return (
    <View accessible className={CHANGE_ROW_CLASS}>
      <AppText>{label}</AppText>
      <PillRow className="shrink">
        {CHANGE_KINDS.filter(({ key }) => counts[key] > 0).map((kind) => (
          <Pill
            key={kind.key}
            tone={kind.tone}
            label={`${formatNumber(counts[kind.key])} ${kind.label}`}
          />
        ))}
      </PillRow>
    </View>
  );
}

export function RestoreChanges({ plan }: { plan: RestorePlan }) {
  const { formatCount, formatNumber } = useFormat();
  const { fishCounts, missingPhotoCount, repairedPhotoCount } = plan;
  const { photo } = plan.changeCounts;
  const changeCounts = {
    ...plan.changeCounts,
    photo: { ...photo, addedCount: photo.addedCount + repairedPhotoCount },
  };
  const changedTypes = RECORD_TYPES.filter((type) =>
    CHANGE_KINDS.some(({ key }) => changeCounts[type][key] > 0)
  );

  if (changedTypes.length === 0) {
    return (
      <RowGroup>
        <ListRow
          title="Nothing"
          subtitle="Your records would stay as they are."
          icon={CircleCheck}
          tone="green"
        />
      </RowGroup>
    );
  }
  return (
    <>
      {photo.removedCount > 0 && (
        <Banner
          icon={TriangleAlert}
          title={`${formatCount(photo.removedCount, 'photo')} will be deleted`}
          message="A snapshot can’t bring photos back. Save a backup first if you may want them."
        />
      )}
      {missingPhotoCount > 0 && (
        <Banner
          icon={ImageOff}
          title={`${formatCount(missingPhotoCount, 'photo')} without a picture`}
          message="The pictures are neither in this backup nor on this device. A ZIP backup or iCloud may have them."
        />
      )}
      <RowGroup>
        <View accessible className={CHANGE_ROW_CLASS}>
          <AppText variant="rowTitle">Fish in stock</AppText>
          <AppText variant="rowTitle">
            {fishCounts.before === fishCounts.after
              ? `Still ${formatNumber(fishCounts.after)}`
              : `${formatNumber(fishCounts.before)} → ${formatNumber(fishCounts.after)}`}
          </AppText>
        </View>
        {changedTypes.map((type) => (
          <ChangeRow key={type} label={TYPE_LABELS[type]} counts={changeCounts[type]} />
        ))}
      </RowGroup>
    </>
  );
}
