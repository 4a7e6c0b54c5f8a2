import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { CountLabel } from '@/components/ui/CountLabel';
import type { RowPosition } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Pill, PillRow } from '@/components/ui/Pill';
import {
  describeCount,
  describeProgress,
  formatSurvival,
  getBroodName,
  getCountUnit,
} from '@/hooks/breeding/wording';
import { useToday } from '@/hooks/logs/useToday';
import { getTankName } from '@/hooks/stock/wording';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords } from '@/hooks/useRecords';
import { getStartDate, getTimeline } from '@/lib/domain/breeding/timeline';
import type { Brood } from '@/lib/domain/schemas';
import { joinDetails } from '@/lib/utils/text';

import { getBroodAppearance } from './appearance';

/** Opens Brood Detail. */
export const BroodRow = memo(function BroodRow({
  brood,
  position,
}: {
  brood: Brood;
  position?: RowPosition;
}) {
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const records = useAllRecords();
  const { stage = 'spawn', latestCount, survival } = getTimeline(records, brood.id);
  const title = getBroodName(records, brood);
  const subtitle = joinDetails(
    getTankName(records, brood.tankId),
    brood.closed
      ? format.formatDay(getStartDate(records, brood))
      : describeProgress(records, brood, today, format)
  );
  const outcome = brood.failed
    ? 'Failed'
    : survival && `${formatSurvival(survival.ratio, format)} survival`;
  const labelParts = [title, subtitle, latestCount && describeCount(latestCount, format), outcome];

  return (
    <ListRow
      {...getBroodAppearance(brood, stage)}
      title={title}
      subtitle={subtitle}
      position={position}
      hasChevron={!latestCount}
      trailing={
        latestCount && <CountLabel count={latestCount.count} unit={getCountUnit(latestCount)} />
      }
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('BroodDetail', { broodId: brood.id })}
    >
      {!!outcome && (
        <PillRow className="mt-1">
          <Pill tone={brood.failed ? 'red' : 'gray'} label={outcome} />
        </PillRow>
      )}
    </ListRow>
  );
});
