import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { TankFormFields } from '@/components/tanks/TankFormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import type { TankFormOutput } from '@/hooks/tanks/tankFormSchema';
import { useTankForm } from '@/hooks/tanks/useTankForm';
import { useCommand } from '@/hooks/useCommand';
import { useAllRecords } from '@/hooks/useRecords';
import type { Records } from '@/lib/domain/records';
import { selectRooms } from '@/lib/domain/rooms/selectors';
import type { Tank } from '@/lib/domain/schemas';
import { createNumberedTanks, createTank, updateTank } from '@/lib/domain/tanks/commands';
import { listNumberedNames } from '@/lib/domain/tanks/numberedNames';
import { findRoomOfTank, findTank } from '@/lib/domain/tanks/selectors';

import type { TanksRoutes } from './routes';

function getInitialTank(records: Records, params: TanksRoutes['TankForm'] = {}): Partial<Tank> {
  const sourceId = params.tankId ?? params.copiedTankId;
  const tank = sourceId === undefined ? undefined : findTank(records, sourceId);
  if (!tank) {
    const rooms = selectRooms(records);
    const onlyRoomId = rooms.length === 1 ? rooms[0]?.id : null;
    return { roomId: params.roomId === undefined ? onlyRoomId : params.roomId };
  }
  const roomId = findRoomOfTank(records, tank)?.id ?? null;
  if (params.tankId) return { ...tank, roomId };
  return { ...tank, roomId, name: listNumberedNames(records, roomId, tank.name, 1)[0], notes: '' };
}

export function TankFormScreen({ route, navigation }: ScreenProps<'TankForm'>) {
  const tankId = route.params?.tankId;
  const records = useAllRecords();
  const [initialTank] = useState(() => getInitialTank(records, route.params));
  const { form, changeTemperatureUnit } = useTankForm(initialTank);
  const runCommand = useCommand({ isSingleUse: true });
  const tankCount = form.watch('tankCount');

  async function saveTank({ tankCount, temperatureUnit: _unit, ...values }: TankFormOutput) {
    const newTank = { ...values, targetRanges: initialTank.targetRanges ?? {} };
    if (tankCount > 1) {
      const message = `Added ${tankCount} tanks`;
      if (await runCommand(createNumberedTanks, { ...newTank, tankCount }, { message })) {
        navigation.popTo('Tanks', { roomId: values.roomId });
      }
      return;
    }
    const changes = tankId
      ? await runCommand(updateTank, { tankId, ...values }, { message: `Saved ${values.name}` })
      : await runCommand(createTank, newTank, { message: `Added ${values.name}` });
    const savedTank = changes?.tank?.[0];
    if (savedTank) navigation.popTo('TankDetail', { tankId: savedTank.id }, { merge: !!tankId });
  }

  return (
    <FormScreen
      title={tankId ? 'Edit tank' : 'New tank'}
      eyebrow={tankId ? initialTank.name : records.room.get(initialTank.roomId ?? '')?.name}
      submitLabel={tankCount > 1 ? `Add ${tankCount} tanks` : 'Save tank'}
      isDirty={form.formState.isDirty}
      onSubmit={form.handleSubmit(saveTank)}
    >
      <TankFormFields
        control={form.control}
        isNew={!tankId}
        onTemperatureUnitChange={changeTemperatureUnit}
      />
    </FormScreen>
  );
}
