import Fish from 'lucide-react-native/icons/fish';

import { RecordThumbnail } from '@/components/photos/RecordThumbnail';
import { CountLabel } from '@/components/ui/CountLabel';
import { getRowPosition } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { MessageView } from '@/components/ui/MessageView';
import { SheetList } from '@/components/ui/SheetBody';
import { useFormat } from '@/hooks/useFormat';
import { getGroupName, type StockGroup } from '@/lib/domain/stock/selectors';
import { joinDetails } from '@/lib/utils/text';

const AGE_CLASS_LABELS = { fry: 'Fry', juvenile: 'Juvenile', adult: 'Adult' };

interface GroupChoiceListProps {
  groups: readonly StockGroup[];
  onSelect: (groupId: string) => void;
  onAddFish: () => void;
}

/** The child of a sheet that has `isList`. */
export function GroupChoiceList({ groups, onSelect, onAddFish }: GroupChoiceListProps) {
  const format = useFormat();
  return (
    <SheetList
      data={groups}
      keyExtractor={(group) => group.id}
      renderItem={({ item: group, index }) => {
        const details = joinDetails(
          AGE_CLASS_LABELS[group.ageClass],
          group.askingPrice !== null && `${format.formatShortMoney(group.askingPrice)} each`
        );
        return (
          <ListRow
            position={getRowPosition(index, groups.length)}
            title={getGroupName(group)}
            subtitle={details}
            accessibilityLabel={`${getGroupName(group)}, ${details}, ${group.total} fish`}
            leading={<RecordThumbnail ownerId={group.id} className="size-11 rounded-xl" />}
            trailing={<CountLabel count={group.total} />}
            onPress={() => onSelect(group.id)}
          />
        );
      }}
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
