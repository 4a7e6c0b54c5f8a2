import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/FooterBar';
import { FormTextField } from '@/components/ui/FormControls';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { useDeleteRoom } from '@/hooks/rooms/useDeleteRoom';
import { useCommand } from '@/hooks/useCommand';
import { useRecords } from '@/hooks/useRecords';
import { MAX_NAME_LENGTH } from '@/lib/domain/limits';
import { createRoom, renameRoom } from '@/lib/domain/rooms/commands';
import { createRequiredTextField } from '@/lib/utils/formFields';

const roomFormSchema = z.object({
  name: createRequiredTextField(MAX_NAME_LENGTH, 'Give the room a name.'),
});

export function RoomFormSheet({ route, navigation }: ScreenProps<'RoomForm'>) {
  const roomId = route.params?.roomId;
  const room = useRecords((records) => (roomId ? records.room.get(roomId) : undefined));
  const runCommand = useCommand({ isSingleUse: true });
  const deleteRoom = useDeleteRoom();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(roomFormSchema),
    defaultValues: { name: room?.name ?? '' },
  });

  const submitForm = handleSubmit(async ({ name }) => {
    const changes = roomId
      ? await runCommand(renameRoom, { roomId, name }, { message: `Renamed to ${name}` })
      : await runCommand(createRoom, { name }, { message: `Added ${name}` });
    if (changes) navigation.goBack();
  });

  return (
    <SheetScreen
      title={room ? 'Edit room' : 'New room'}
      isDirty={formState.isDirty}
      footer={
        <ButtonRow>
          {room && (
            <Button
              variant="destructive"
              label="Delete"
              onPress={async () => (await deleteRoom(room)) && navigation.goBack()}
            />
          )}
          <Button label="Save room" className="flex-1" onPress={submitForm} />
        </ButtonRow>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Garage, shrimp rack, office"
        returnKeyType="done"
        autoFocus
        isRequired
        onSubmitEditing={() => submitForm()}
      />
    </SheetScreen>
  );
}
