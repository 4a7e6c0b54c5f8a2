import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';

import { SwipeRow, type SwipeAction } from '@/components/ui/SwipeRow';
import { useDeleteGroup } from '@/hooks/stock/useDeleteGroup';

import { EVENT_APPEARANCES } from './appearance';
import { GroupCard, type GroupCardProps } from './GroupCard';

type GroupRowProps = Pick<GroupCardProps, 'group' | 'title' | 'tankName' | 'isSelected'> & {
  /** Enables selection by long press. Must be stable, as the row is memoized. */
  onToggle?: (groupId: string) => void;
};

/** A `GroupCard` that opens Group Detail and, while the group is active, has swipe actions. */
export const GroupRow = memo(function GroupRow({ onToggle, ...props }: GroupRowProps) {
  const { group, isSelected } = props;
  const navigation = useNavigation();
  const deleteGroup = useDeleteGroup();
  const groupId = group.id;
  const toggleGroup = onToggle && (() => onToggle(groupId));
  const openGroup = () => navigation.navigate('GroupDetail', { groupId });
  const actions: SwipeAction[] = [
    {
      label: 'Edit',
      icon: Pencil,
      tone: 'gray',
      onPress: () => navigation.navigate('GroupForm', { groupId }),
    },
    {
      label: 'Mark sold',
      ...EVENT_APPEARANCES.sale,
      onPress: () => navigation.navigate('MarkSold', { groupId }),
    },
    {
      label: 'Move',
      ...EVENT_APPEARANCES.move,
      onPress: () => navigation.navigate('MoveStock', { groupIds: [groupId] }),
    },
    { label: 'Delete', icon: Trash, tone: 'red', onPress: () => deleteGroup(group) },
  ];
  return (
    <SwipeRow actions={actions} isEnabled={isSelected === undefined && group.status === 'active'}>
      <GroupCard
        {...props}
        onPress={isSelected === undefined ? openGroup : toggleGroup}
        onLongPress={toggleGroup}
      />
    </SwipeRow>
  );
});
