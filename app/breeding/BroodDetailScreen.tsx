import Archive from 'lucide-react-native/icons/archive';
import EggOff from 'lucide-react-native/icons/egg-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { ScreenProps } from '@/app/navigation/routes';
import { BroodActions } from '@/components/breeding/BroodActions';
import { BroodFooter } from '@/components/breeding/BroodFooter';
import { BroodParents } from '@/components/breeding/BroodParents';
import { BroodStages } from '@/components/breeding/BroodStages';
import { ExpandableRows } from '@/components/breeding/ExpandableRows';
import { HatchForecastCard } from '@/components/breeding/HatchForecastCard';
import { KinshipNote } from '@/components/breeding/KinshipNote';
import { OffspringRow } from '@/components/breeding/OffspringRow';
import { Banner } from '@/components/ui/Banner';
import { HeaderStats, type HeaderStat } from '@/components/ui/HeaderStats';
import { MessageView } from '@/components/ui/MessageView';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useBroodActions } from '@/hooks/breeding/useBroodActions';
import {
  describeCount,
  formatSurvival,
  getBroodAgeDays,
  getBroodName,
  NO_VALUE,
} from '@/hooks/breeding/wording';
import { useToday } from '@/hooks/logs/useToday';
import { getTankName } from '@/hooks/stock/wording';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords, useAreLogsLoaded, useRecords } from '@/hooks/useRecords';
import { getGeneration } from '@/lib/domain/breeding/ancestry';
import { listOffspring } from '@/lib/domain/breeding/line';
import { findBrood } from '@/lib/domain/breeding/selectors';
import { getSurvivalRatio } from '@/lib/domain/breeding/statistics';
import { getStartDate, getTimeline, isEggStage } from '@/lib/domain/breeding/timeline';
import type { Records } from '@/lib/domain/records';
import type { Brood } from '@/lib/domain/schemas';
import { findTank } from '@/lib/domain/tanks/selectors';
import type { Formatter } from '@/lib/utils/formatter';
import { joinDetails } from '@/lib/utils/text';

function listStats(records: Records, brood: Brood, today: Date, format: Formatter): HeaderStat[] {
  const { bornAt, latestCount, peakCount, survival } = getTimeline(records, brood.id);
  const dayCount = getBroodAgeDays(records, brood, today);
  const survivalRatio = getSurvivalRatio(records, brood);
  const base = brood.failed ? peakCount : survival?.base;
  const isEggCount = latestCount ? isEggStage(latestCount.breedingEvent) : !bornAt;
  const openAge = bornAt
    ? { label: dayCount === 1 ? 'Day old' : 'Days old', value: dayCount }
    : { label: 'Incubation', value: `Day ${format.formatNumber(dayCount + 1)}` };
  const startDate = getStartDate(records, brood);
  return [
    brood.closed
      ? {
          label: 'Started',
          value: format.formatDate(startDate, { month: 'short', day: 'numeric' }),
        }
      : openAge,
    { label: isEggCount ? 'Eggs' : 'Fry', value: latestCount?.count ?? NO_VALUE },
    {
      label: base ? `Of ${describeCount(base, format)}` : 'Survival',
      value: survivalRatio === undefined ? NO_VALUE : formatSurvival(survivalRatio, format),
    },
  ];
}

function BroodDetail({ brood }: { brood: Brood }) {
  const format = useFormat();
  const today = useToday();
  const records = useAllRecords();
  const { logEvent } = useBroodActions(brood);
  const offspring = listOffspring(records, [brood]);
  const hasOffspring = offspring.length > 0;
  const isOpen = !brood.closed;
  const hasTank = findTank(records, brood.tankId) !== undefined;
  const generation = getGeneration(records, brood.id);
  const [groupId = '', secondGroupId] = brood.parentGroupIds;

  return (
    <Screen>
      <ScreenHeader
        leading="back"
        eyebrow={joinDetails(`F${generation} brood`, getTankName(records, brood.tankId))}
        title={getBroodName(records, brood)}
      >
        <HeaderStats stats={listStats(records, brood, today, format)} />
      </ScreenHeader>
      <ScreenScrollView>
        {brood.failed && <Banner icon={EggOff} tone="red" title="This brood failed" />}
        {brood.closed && !brood.failed && (
          <Banner
            icon={Archive}
            tone="green"
            title="This brood is closed"
            message={hasOffspring ? 'Its fry are in your stock.' : undefined}
          />
        )}
        {isOpen && !hasTank && (
          <Banner
            icon={TriangleAlert}
            title="Its tank was deleted"
            message="Choose the tank that the brood is in now, or close the brood."
          />
        )}
        {hasOffspring && (
          <ExpandableRows
            items={offspring}
            pluralNoun="offspring"
            renderItem={(group) => <OffspringRow key={group.id} group={group} />}
          />
        )}
        {hasTank && <HatchForecastCard brood={brood} />}
        <BroodParents brood={brood} />
        <SectionHeader title="Timeline" />
        <BroodStages
          timeline={getTimeline(records, brood.id)}
          brood={brood}
          onLogEvent={isOpen && hasTank ? logEvent : undefined}
        />
        <KinshipNote groupId={groupId} secondGroupId={secondGroupId} />
        <BroodActions brood={brood} hasOffspring={hasOffspring} />
      </ScreenScrollView>
      {isOpen && <BroodFooter brood={brood} />}
    </Screen>
  );
}

export function BroodDetailScreen({ route }: ScreenProps<'BroodDetail'>) {
  const brood = useRecords((records) => findBrood(records, route.params.broodId));
  const areLogsLoaded = useAreLogsLoaded();
  if (brood && areLogsLoaded) return <BroodDetail brood={brood} />;
  return (
    <Screen>
      <ScreenHeader leading="back" title="Brood" />
      <ScreenScrollView>
        {brood ? (
          <MessageView kind="loading" title="Loading the brood" />
        ) : (
          <MessageView
            kind="noMatch"
            title="This brood is gone"
            message="It was deleted or undone, or its last entry was removed."
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
