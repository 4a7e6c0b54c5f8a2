import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { useCommand } from '@/hooks/useCommand';
import { useRecords } from '@/hooks/useRecords';
import { reorderRoom } from '@/lib/domain/rooms/commands';
import { selectRooms } from '@/lib/domain/rooms/selectors';

export function ReorderRoomsSheet({ navigation }: ScreenProps<'ReorderRooms'>) {
  const rooms = useRecords(selectRooms);
  const runCommand = useCommand();
  return (
    <SheetScreen
      title="Reorder rooms"
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <RowGroup>
        {rooms.map(({ id: roomId, name }, index) => (
          <ListRow
            key={roomId}
            title={name}
            trailingControl={
              <View className="flex-row gap-1.5">
                <IconButton
                  variant="filled"
                  icon={ArrowUp}
                  label={`Move ${name} up`}
                  isDisabled={index === 0}
                  onPress={() => runCommand(reorderRoom, { roomId, index: index - 1 })}
                />
                <IconButton
                  variant="filled"
                  icon={ArrowDown}
                  label={`Move ${name} down`}
                  isDisabled={index === rooms.length - 1}
                  onPress={() => runCommand(reorderRoom, { roomId, index: index + 1 })}
                />
              </View>
            }
          />
        ))}
      </RowGroup>
    </SheetScreen>
  );
}
