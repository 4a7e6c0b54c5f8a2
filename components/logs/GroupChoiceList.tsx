import Fish from 'lucide-react-native/icons/fish';

import { GroupCard } from '@/components/stock/GroupCard';
import { MessageView } from '@/components/ui/MessageView';
import { SheetList } from '@/components/ui/SheetBody';
import type { StockGroup } from '@/lib/domain/stock/selectors';

interface GroupChoiceListProps {
  groups: readonly StockGroup[];
  onSelect: (groupId: string) => void;
  onAddFish: () => void;
}

/** The child of a sheet that has `isList`. */
export function GroupChoiceList({ groups, onSelect, onAddFish }: GroupChoiceListProps) {
  return (
    <SheetList
      data={groups}
      keyExtractor={(group) => group.id}
      gap={8}
      renderItem={({ item }) => <GroupCard group={item} onPress={() => onSelect(item.id)} />}
      ListEmptyComponent={
        <MessageView
          isPlain
          icon={Fish}
          title="No fish in this tank"
          message="Add them first, or go back and choose another tank."
          action={{ label: 'Add fish', onPress: onAddFish }}
        />
      }
    />
  );
}
