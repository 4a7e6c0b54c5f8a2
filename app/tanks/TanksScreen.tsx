import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';

import type { ScreenProps } from '@/app/navigation/routes';
import { NoTankMatches } from '@/components/tanks/NoTankMatches';
import { TankList } from '@/components/tanks/TankList';
import { TankSearchBar } from '@/components/tanks/TankSearchBar';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { MessageView } from '@/components/ui/MessageView';
import { Screen } from '@/components/ui/Screen';
import { HeaderButton, ScreenHeader } from '@/components/ui/ScreenHeader';
import { getSelectionHeaderProps } from '@/components/ui/SelectionBar';
import { useSelection } from '@/components/ui/useSelection';
import { UNASSIGNED_NAME } from '@/hooks/rooms/useRoomOptions';
import { useTankList } from '@/hooks/tanks/useTankList';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { selectRoomSummaries } from '@/lib/domain/rooms/selectors';

export function TanksScreen({ route, navigation }: ScreenProps<'Tanks'>) {
  const { formatCount } = useFormat();
  const filters = useRecords(selectRoomSummaries).map(({ room }) => ({
    roomId: room?.id ?? null,
    name: room?.name ?? UNASSIGNED_NAME,
  }));
  // A filter whose room is gone falls back to all tanks.
  const filter = filters.find(({ roomId }) => roomId === route.params?.roomId);
  const roomId = filter?.roomId;
  const title = filter?.name ?? 'All tanks';
  const list = useTankList(roomId);
  const selection = useSelection(list.tankIds, list.visibleTankIds);
  const addTank = () => navigation.navigate('TankForm', { roomId });

  return (
    <Screen>
      <ScreenHeader
        leading="back"
        eyebrow={`${formatCount(list.tanks.length, 'tank')} · ${formatCount(list.fishCount, 'fish', 'fish')}`}
        title={title}
        actions={
          <>
            {!!roomId && (
              <HeaderButton
                icon={Pencil}
                label="Edit room"
                onPress={() => navigation.navigate('RoomForm', { roomId })}
              />
            )}
            <HeaderButton icon={Plus} label="Add tank" onPress={addTank} />
          </>
        }
        {...getSelectionHeaderProps(selection, title)}
      >
        <TankSearchBar query={list.query} onChange={list.setQuery} />
      </ScreenHeader>
      <TankList
        tanks={list.visibleTanks}
        selection={selection}
        header={
          <ChipRow>
            {[{ roomId: undefined, name: 'All' }, ...filters].map((option) => (
              <Chip
                key={String(option.roomId)}
                label={option.name}
                isSelected={option.roomId === roomId}
                onPress={() => navigation.setParams({ roomId: option.roomId })}
              />
            ))}
          </ChipRow>
        }
        emptyView={
          list.tanks.length > 0 ? (
            <NoTankMatches onClear={() => list.setQuery('')} />
          ) : (
            <MessageView
              title="No tanks here yet"
              message="Add one tank, or a whole rack of numbered ones at once."
              action={{ label: 'Add a tank', icon: Plus, onPress: addTank }}
            />
          )
        }
      />
    </Screen>
  );
}
