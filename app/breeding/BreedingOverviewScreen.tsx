import Archive from 'lucide-react-native/icons/archive';
import Egg from 'lucide-react-native/icons/egg';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { BroodList } from '@/components/breeding/BroodList';
import { ParentList } from '@/components/breeding/ParentList';
import { HeaderStats } from '@/components/ui/HeaderStats';
import { MessageView } from '@/components/ui/MessageView';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { HeaderButton, ScreenHeader } from '@/components/ui/ScreenHeader';
import { TabStrip } from '@/components/ui/TabStrip';
import {
  selectOpenCounts,
  selectOpenSections,
  selectPastSections,
} from '@/hooks/breeding/overviewSelectors';
import { useFormat } from '@/hooks/useFormat';
import { useAreLogsLoaded, useRecords } from '@/hooks/useRecords';
import { selectOpenBroods, selectUnsortedBroods } from '@/lib/domain/breeding/selectors';
import { selectActiveGroups } from '@/lib/domain/stock/selectors';

const TABS = [
  { value: 'open', label: 'Open' },
  { value: 'past', label: 'Past' },
  { value: 'parents', label: 'Parents' },
] as const;

export function BreedingOverviewScreen({ navigation }: ScreenProps<'Breeding'>) {
  const format = useFormat();
  const areLogsLoaded = useAreLogsLoaded();
  const hasStock = useRecords((records) => selectActiveGroups(records).length > 0);
  const broodCount = useRecords(selectUnsortedBroods).length;
  const openCount = useRecords(selectOpenBroods).length;
  const { eggCount, fryCount } = useRecords(selectOpenCounts);
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('open');
  const hasLists = areLogsLoaded && broodCount > 0;
  const startBrood = () => navigation.navigate('BroodForm');

  const startView = (
    <MessageView
      icon={Egg}
      tone="violet"
      title={broodCount > 0 ? 'No open broods' : 'Follow your first brood'}
      message={
        hasStock
          ? 'Record eggs or fry to see survival at each stage, then add the fry to stock with their lineage.'
          : 'Add the parents to your stock first. Then follow each spawn from eggs to sold fry.'
      }
      action={
        hasStock
          ? { label: 'Start a brood', onPress: startBrood }
          : { label: 'Add fish', onPress: () => navigation.navigate('GroupForm') }
      }
    />
  );

  return (
    <Screen>
      <ScreenHeader
        leading="back"
        eyebrow={broodCount > 0 ? format.formatCount(broodCount, 'brood') : undefined}
        title="Breeding"
        actions={hasStock && <HeaderButton icon={Plus} label="New brood" onPress={startBrood} />}
      >
        {hasLists && (
          <HeaderStats
            stats={[
              { label: openCount === 1 ? 'Open brood' : 'Open broods', value: openCount },
              { label: 'Eggs', value: eggCount },
              { label: 'Fry', value: fryCount },
            ]}
          />
        )}
      </ScreenHeader>
      {!hasLists && (
        <ScreenScrollView>
          {broodCount > 0 ? <MessageView kind="loading" title="Loading your broods" /> : startView}
        </ScreenScrollView>
      )}
      {hasLists && <TabStrip tabs={TABS} value={tab} onChange={setTab} />}
      {hasLists && tab === 'open' && (
        <BroodList selectSections={selectOpenSections} emptyView={startView} />
      )}
      {hasLists && tab === 'past' && (
        <BroodList
          selectSections={selectPastSections}
          emptyView={
            <MessageView
              icon={Archive}
              tone="gray"
              title="No past broods"
              message="A brood moves here when you add its fry to stock or close it."
            />
          }
        />
      )}
      {hasLists && tab === 'parents' && <ParentList />}
    </Screen>
  );
}
