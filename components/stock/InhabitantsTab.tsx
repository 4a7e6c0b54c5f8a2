import { useNavigation } from '@react-navigation/native';
import Fish from 'lucide-react-native/icons/fish';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { FlatList, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FooterBar } from '@/components/ui/FooterBar';
import { useListContentStyle } from '@/components/ui/layout';
import { MessageView } from '@/components/ui/MessageView';
import { useSelection, type Selection } from '@/components/ui/useSelection';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { listActiveGroupsInTank } from '@/lib/domain/stock/selectors';

import { ArchivedGroupsLink } from './ArchivedGroupsLink';
import { GroupRow } from './GroupRow';
import { GroupSelectionBar } from './GroupSelectionBar';
import { TankShortcuts } from './TankShortcuts';

function GroupListHeading({ groupCount, selection }: { groupCount: number; selection: Selection }) {
  const { formatCount } = useFormat();
  const { isActive, isAllSelected, selectedIds } = selection;
  return (
    <View className="-mb-3 -mr-2.5 -mt-1.5 min-h-11 flex-row flex-wrap content-center items-center pl-0.5">
      <AppText role="heading" variant="overline" className="grow font-bold">
        {isActive ? `${selectedIds.length} selected` : formatCount(groupCount, 'group')}
      </AppText>
      <View className="ml-auto flex-row">
        {isActive && (
          <Button
            variant="text"
            size="compact"
            label={isAllSelected ? 'Deselect all' : 'Select all'}
            onPress={selection.toggleAll}
          />
        )}
        {(isActive || groupCount > 1) && (
          <Button
            variant="text"
            size="compact"
            label={isActive ? 'Cancel' : 'Select'}
            accessibilityLabel={isActive ? 'Cancel selection' : 'Select groups'}
            onPress={isActive ? selection.exitSelection : selection.enterSelection}
          />
        )}
      </View>
    </View>
  );
}

export function InhabitantsTab({ tankId }: { tankId: string }) {
  const navigation = useNavigation();
  const contentStyle = useListContentStyle();
  const groups = useRecords((records) => listActiveGroupsInTank(records, tankId));
  const selection = useSelection(useMemo(() => groups.map((group) => group.id), [groups]));

  return (
    <>
      <FlatList
        data={groups}
        extraData={selection}
        initialNumToRender={6}
        windowSize={5}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View className="gap-3">
            <TankShortcuts tankId={tankId} />
            {(groups.length > 0 || selection.isActive) && (
              <GroupListHeading groupCount={groups.length} selection={selection} />
            )}
          </View>
        }
        ListEmptyComponent={
          <MessageView
            icon={Fish}
            title="No fish in this tank"
            message="Add each species or strain as a group, and its count stays right through sales, moves and losses."
          />
        }
        ListFooterComponent={<ArchivedGroupsLink tankId={tankId} />}
        renderItem={({ item }) => (
          <GroupRow
            group={item}
            isSelected={selection.getIsSelected(item.id)}
            onToggle={selection.toggleId}
          />
        )}
      />
      <GroupSelectionBar selection={selection} />
      {!selection.isActive && (
        <FooterBar>
          <Button
            icon={Plus}
            label="Add fish"
            onPress={() => navigation.navigate('GroupForm', { tankId })}
          />
        </FooterBar>
      )}
    </>
  );
}
