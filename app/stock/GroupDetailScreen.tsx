import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { FlatList, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { GroupBreedingSection } from '@/components/breeding/GroupBreedingSection';
import { ListingStatusCard } from '@/components/listings/ListingStatusCard';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { GroupActions } from '@/components/stock/GroupActions';
import { GroupCard } from '@/components/stock/GroupCard';
import { GroupFacts } from '@/components/stock/GroupFacts';
import { HistoryRow } from '@/components/stock/HistoryRow';
import { MissingGroupScreen } from '@/components/stock/MissingRecord';
import { Banner } from '@/components/ui/Banner';
import { HeaderStats } from '@/components/ui/HeaderStats';
import { getRowPosition, useListContentStyle } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { HeaderButton, ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { GENDER_LABELS, getTankName } from '@/hooks/stock/wording';
import { useAllRecords } from '@/hooks/useRecords';
import { GENDERS } from '@/lib/domain/schemas';
import { replayGroup } from '@/lib/domain/stock/history';
import { findGroup, getGroupName } from '@/lib/domain/stock/selectors';

export function GroupDetailScreen({ route, navigation }: ScreenProps<'GroupDetail'>) {
  const { groupId } = route.params;
  const records = useAllRecords();
  const contentStyle = useListContentStyle({ gap: 0 });
  const steps = useMemo(() => replayGroup(records, groupId).steps.reverse(), [groupId, records]);
  const group = findGroup(records, groupId);
  if (!group) return <MissingGroupScreen leading="back" />;

  return (
    <Screen>
      <ScreenHeader
        leading="back"
        eyebrow={getTankName(records, group.tankId)}
        title={getGroupName(group)}
        actions={
          <HeaderButton
            icon={Pencil}
            label="Edit group"
            onPress={() => navigation.navigate('GroupForm', { groupId })}
          />
        }
      >
        <HeaderStats
          stats={GENDERS.map((gender) => ({ label: GENDER_LABELS[gender], value: group[gender] }))}
        />
      </ScreenHeader>
      <FlatList
        data={steps}
        initialNumToRender={6}
        windowSize={5}
        keyExtractor={({ event }) => `${event.kind} ${event.record.id}`}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            {group.needsRecount && (
              <Banner
                icon={TriangleAlert}
                title="Recount this group"
                message="Changes from two devices took out more fish than it held."
                onPress={() => navigation.navigate('Recount', { groupId })}
              />
            )}
            <GroupCard group={group} isSummary />
            <GroupActions group={group} />
            <GroupFacts group={group} />
            <ListingStatusCard groupId={groupId} />
            <SectionHeader title="Photos" />
            <PhotoStrip ownerType="stock" ownerId={groupId} />
            <GroupBreedingSection groupId={groupId} />
            {steps.length > 0 && <SectionHeader title="History" />}
          </View>
        }
        renderItem={({ item, index }) => (
          <HistoryRow
            records={records}
            step={item}
            position={getRowPosition(index, steps.length)}
          />
        )}
      />
    </Screen>
  );
}
