import Plus from 'lucide-react-native/icons/plus';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/ui/Button';
import { OptionList } from '@/components/ui/OptionList';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { useRoomOptions } from '@/hooks/rooms/useRoomOptions';
import { useCommand } from '@/hooks/useCommand';
import { useFormat } from '@/hooks/useFormat';
import { updateTanks } from '@/lib/domain/tanks/commands';

export function MoveTanksSheet({ route, navigation }: ScreenProps<'MoveTanks'>) {
  const { tankIds } = route.params;
  const tankCountText = useFormat().formatCount(tankIds.length, 'tank');
  const options = useRoomOptions();
  const runCommand = useCommand({ isSingleUse: true });

  async function moveTanks(roomId: string | null) {
    const roomName = options.find((option) => option.value === roomId)?.label;
    const updates = tankIds.map((tankId) => ({ tankId, roomId }));
    const message = `Moved ${tankCountText} to ${roomName}`;
    if (await runCommand(updateTanks, updates, { message })) navigation.goBack();
  }

  return (
    <SheetScreen
      title="Move to room"
      subtitle={tankCountText}
      isList
      footer={
        <Button
          variant="secondary"
          icon={Plus}
          label="New room"
          onPress={() => navigation.navigate('RoomForm')}
        />
      }
    >
      <OptionList options={options} onSelect={moveTanks} />
    </SheetScreen>
  );
}
