import { useNavigation } from '@react-navigation/native';
import Split from 'lucide-react-native/icons/split';
import Trash from 'lucide-react-native/icons/trash';

import { ActionGrid, ActionTile } from '@/components/ui/ActionTile';
import { Card } from '@/components/ui/Card';
import { useDeleteGroup } from '@/hooks/stock/useDeleteGroup';
import { useRecords } from '@/hooks/useRecords';
import { hasSharedHistory, type StockGroup } from '@/lib/domain/stock/selectors';

import { EVENT_APPEARANCES } from './appearance';

/** The actions of Group Detail. Those that need fish are omitted for an archived group. */
export function GroupActions({ group }: { group: StockGroup }) {
  const { navigate, goBack } = useNavigation();
  const deleteGroup = useDeleteGroup();
  const groupId = group.id;
  const isActive = group.status === 'active';
  const isHistoryShared = useRecords((records) => hasSharedHistory(records, groupId));
  const canDelete = isActive || !isHistoryShared;
  const archivedActionCount = canDelete ? 3 : 2;

  function deleteOrArchive() {
    // Leaves first, so that the screen does not show the group as missing during the transition.
    if (!isHistoryShared) goBack();
    return deleteGroup(group);
  }

  return (
    <Card>
      <ActionGrid columnCount={isActive ? undefined : archivedActionCount}>
        {isActive && (
          <>
            <ActionTile
              label="Mark sold"
              {...EVENT_APPEARANCES.sale}
              onPress={() => navigate('MarkSold', { groupId })}
            />
            <ActionTile
              label="Move"
              {...EVENT_APPEARANCES.move}
              onPress={() => navigate('MoveStock', { groupIds: [groupId] })}
            />
            <ActionTile
              label="Record loss"
              {...EVENT_APPEARANCES.loss}
              onPress={() => navigate('RecordLoss', { groupId })}
            />
          </>
        )}
        <ActionTile
          label="Add to group"
          {...EVENT_APPEARANCES.added}
          onPress={() => navigate('AddToGroup', { groupId })}
        />
        {isActive && (
          <>
            <ActionTile
              label="Change gender"
              {...EVENT_APPEARANCES.genderChange}
              onPress={() => navigate('ChangeGender', { groupId })}
            />
            <ActionTile
              label="Sex and move"
              icon={Split}
              tone="violet"
              isDisabled={group.unsexed === 0}
              onPress={() => navigate('SexAndMove', { groupId })}
            />
          </>
        )}
        <ActionTile
          label="Recount"
          {...EVENT_APPEARANCES.recount}
          onPress={() => navigate('Recount', { groupId })}
        />
        {canDelete && (
          <ActionTile label="Delete" icon={Trash} tone="gray" onPress={deleteOrArchive} />
        )}
      </ActionGrid>
    </Card>
  );
}
