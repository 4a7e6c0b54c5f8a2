import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { SnapshotOffer } from '@/components/backup/SnapshotOffer';
import { CloudSyncBanner } from '@/components/cloud/CloudSyncBanner';
import { OverdueBanner } from '@/components/reminders/OverdueBanner';
import { RoomCard } from '@/components/rooms/RoomCard';
import { RoomsHeader } from '@/components/rooms/RoomsHeader';
import { DeletedTanksLink } from '@/components/tanks/DeletedTanksLink';
import { NoTankMatches } from '@/components/tanks/NoTankMatches';
import { TankList } from '@/components/tanks/TankList';
import { TankSearchBar } from '@/components/tanks/TankSearchBar';
import { Button } from '@/components/ui/Button';
import { MessageView } from '@/components/ui/MessageView';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { getSelectionHeaderProps } from '@/components/ui/SelectionBar';
import { useSelection } from '@/components/ui/useSelection';
import { useTankList } from '@/hooks/tanks/useTankList';
import { useRecords } from '@/hooks/useRecords';
import { selectRooms, selectRoomSummaries } from '@/lib/domain/rooms/selectors';
import { selectTanks } from '@/lib/domain/tanks/selectors';

/** Up to this many tanks fit on a screen, and need no search field. */
const MAX_TANKS_WITHOUT_SEARCH = 5;

function Banners() {
  return (
    <>
      <SnapshotOffer />
      <CloudSyncBanner />
      <OverdueBanner />
    </>
  );
}

function FirstUseView() {
  const navigation = useNavigation();
  return (
    <Screen>
      <RoomsHeader />
      <ScreenScrollView>
        <Banners />
        <MessageView
          title="Add your first room or tank"
          message="Keep your tanks, fish and spawns in one place. It all works offline, with no account."
          action={{
            label: 'Add a tank',
            icon: Plus,
            onPress: () => navigation.navigate('TankForm'),
          }}
          secondaryAction={{ label: 'Add a room', onPress: () => navigation.navigate('RoomForm') }}
        >
          <View className="-mx-4 -my-1.5 flex-row flex-wrap justify-center">
            <Button
              variant="text"
              size="compact"
              label="Import a spreadsheet"
              onPress={() => navigation.navigate('SpreadsheetImport')}
            />
            <Button
              variant="text"
              size="compact"
              label="Restore a backup"
              onPress={() => navigation.navigate('Restore')}
            />
          </View>
        </MessageView>
        <DeletedTanksLink />
      </ScreenScrollView>
    </Screen>
  );
}

function TanksWithoutRoomsView() {
  const list = useTankList(undefined);
  const selection = useSelection(list.tankIds, list.visibleTankIds);
  return (
    <Screen>
      <RoomsHeader title="Tanks" {...getSelectionHeaderProps(selection, 'Tanks')}>
        {(list.tanks.length > MAX_TANKS_WITHOUT_SEARCH || list.query !== '') && (
          <TankSearchBar query={list.query} onChange={list.setQuery} />
        )}
      </RoomsHeader>
      <TankList
        tanks={list.visibleTanks}
        selection={selection}
        header={
          <View className="gap-3">
            <Banners />
          </View>
        }
        emptyView={<NoTankMatches onClear={() => list.setQuery('')} />}
      />
    </Screen>
  );
}

function RoomListView() {
  const navigation = useNavigation();
  const summaries = useRecords(selectRoomSummaries);
  const roomCount = useRecords((records) => selectRooms(records).length);
  const hasTanks = summaries.some(({ tanks }) => tanks.length > 0);
  return (
    <Screen>
      <RoomsHeader />
      <ScreenScrollView>
        <Banners />
        {summaries.map((summary) => (
          <RoomCard key={summary.room?.id ?? 'unassigned'} summary={summary} />
        ))}
        {!hasTanks && (
          <Button label="Add a tank" icon={Plus} onPress={() => navigation.navigate('TankForm')} />
        )}
        <View className="flex-row flex-wrap justify-center">
          {hasTanks && (
            <Button variant="text" label="All tanks" onPress={() => navigation.navigate('Tanks')} />
          )}
          {roomCount > 1 && (
            <Button
              variant="text"
              label="Reorder rooms"
              onPress={() => navigation.navigate('ReorderRooms')}
            />
          )}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

export function RoomsScreen() {
  const hasRooms = useRecords((records) => selectRooms(records).length > 0);
  const hasTanks = useRecords((records) => selectTanks(records).length > 0);
  if (hasRooms) return <RoomListView />;
  return hasTanks ? <TanksWithoutRoomsView /> : <FirstUseView />;
}
