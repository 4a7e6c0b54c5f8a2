import { StackActions, useNavigation } from '@react-navigation/native';

import { ListRow, type RowContentProps } from '@/components/ui/ListRow';
import { useGroup } from '@/hooks/stock/useGroup';

/** A row about a parent or offspring group. It opens Group Detail unless the group is deleted. */
export function RelativeRow({ groupId, ...content }: RowContentProps & { groupId: string }) {
  const navigation = useNavigation();
  const canOpen = useGroup(groupId) !== undefined;
  return (
    <ListRow
      {...content}
      hasChevron={canOpen && !content.trailing}
      accessibilityLabel={`${content.title}, ${content.subtitle}`}
      onPress={
        canOpen
          ? () => navigation.dispatch(StackActions.push('GroupDetail', { groupId }))
          : undefined
      }
    />
  );
}
