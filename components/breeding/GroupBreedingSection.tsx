import { StackActions, useNavigation } from '@react-navigation/native';
import Egg from 'lucide-react-native/icons/egg';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useLineage } from '@/hooks/breeding/useLineage';
import { useFormat } from '@/hooks/useFormat';

import { AncestryTree } from './AncestryTree';
import { BroodFigures } from './BroodFigures';
import { BroodRow } from './BroodRow';
import { ExpandableRows } from './ExpandableRows';
import { LineEarningsCard } from './LineEarningsCard';
import { OffspringRow } from './OffspringRow';

/** A group's ancestry, broods and offspring, and what its line earns. */
export function GroupBreedingSection({ groupId }: { groupId: string }) {
  const navigation = useNavigation();
  const format = useFormat();
  const lineage = useLineage(groupId);
  if (!lineage) return null;
  const { group, tree, origin, broods, statistics, offspring, earnings } = lineage;
  const isActive = group.status === 'active';
  const hasEarnings = earnings.cost > 0 || earnings.soldCount > 0 || offspring.length > 0;

  return (
    <>
      {origin && (
        <>
          <SectionHeader title="Lineage" detail={`Generation F${tree.generation}`} />
          <RowGroup>
            <View className="px-2.5 py-3.5">
              <AncestryTree root={tree} />
            </View>
            <ListRow
              icon={Egg}
              tone="violet"
              title="Their brood"
              subtitle={`Started ${format.formatDate(origin.startDate, { dateStyle: 'medium' })}`}
              hasChevron
              onPress={() =>
                navigation.dispatch(StackActions.push('BroodDetail', { broodId: origin.broodId }))
              }
            />
          </RowGroup>
        </>
      )}
      {(isActive || broods.length > 0) && <SectionHeader title="Breeding" />}
      {broods.length > 0 && (
        <ExpandableRows
          items={broods}
          pluralNoun="broods"
          header={
            <View className="p-3.5">
              <BroodFigures statistics={statistics} />
            </View>
          }
          renderItem={(brood) => <BroodRow key={brood.id} brood={brood} />}
        />
      )}
      {isActive && (
        <RowGroup>
          <ListRow
            icon={Plus}
            tone="violet"
            title="Start a brood"
            hasChevron
            onPress={() => navigation.navigate('BroodForm', { groupId })}
          />
        </RowGroup>
      )}
      {offspring.length > 0 && (
        <>
          <SectionHeader title="Offspring" detail={format.formatCount(offspring.length, 'group')} />
          <ExpandableRows
            items={offspring}
            pluralNoun="offspring"
            renderItem={(child) => <OffspringRow key={child.id} group={child} />}
          />
        </>
      )}
      {hasEarnings && (
        <>
          <SectionHeader
            title="What this line earns"
            detail={format.formatCount(earnings.groupCount, 'group')}
          />
          <LineEarningsCard earnings={earnings} />
        </>
      )}
    </>
  );
}
