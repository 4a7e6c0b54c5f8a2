import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { ScreenProps } from '@/app/navigation/routes';
import { MissingTankSheet } from '@/components/logs/MissingTankSheet';
import { WaterChangePresets } from '@/components/logs/WaterChangePresets';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FieldRow } from '@/components/ui/FieldFrame';
import { FormDateField, FormNumberField, FormTextField } from '@/components/ui/FormControls';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { createCommonEntryFields } from '@/hooks/logs/formFields';
import { useLogMaintenance } from '@/hooks/logs/useLogMaintenance';
import { useToday } from '@/hooks/logs/useToday';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords } from '@/hooks/useRecords';
import { findTank } from '@/lib/domain/tanks/selectors';
import type { Formatter } from '@/lib/utils/formatter';

const COMMON_TASKS = ['Rinsed filter', 'Vacuumed gravel', 'Cleaned glass', 'Trimmed plants'];
const MAX_NAMED_TANKS = 3;

function createMaintenanceSchema(format: Formatter) {
  return z
    .object(createCommonEntryFields(format))
    .refine(({ text, waterChangePct }) => text !== '' || waterChangePct !== null, {
      path: ['text'],
      message: 'Enter a water change, or say what you did.',
    });
}

export function LogMaintenanceScreen({ route, navigation }: ScreenProps<'LogMaintenance'>) {
  const format = useFormat();
  const today = useToday();
  const records = useAllRecords();
  const logMaintenance = useLogMaintenance();
  const schema = useMemo(() => createMaintenanceSchema(format), [format]);
  const { control, handleSubmit, getValues, setValue, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { date: new Date(), text: '', waterChangePct: '' },
  });
  const { isDirty } = formState;

  const tanks = route.params.tankIds.flatMap((tankId) => findTank(records, tankId) ?? []);
  if (tanks.length === 0) return <MissingTankSheet title="Log maintenance" />;

  const tankCountText = format.formatCount(tanks.length, 'tank');
  const submitForm = handleSubmit(async (fields) => {
    if (await logMaintenance(tanks, fields)) navigation.goBack();
  });

  function submitPreset(waterChangePct: number) {
    setValue('waterChangePct', format.formatInput(waterChangePct));
    return submitForm();
  }

  function appendTask(task: string) {
    const text = getValues('text').trim();
    if (text.toLowerCase().includes(task.toLowerCase())) return;
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('text', text ? `${text}, ${task.toLowerCase()}` : task, options);
  }

  return (
    <SheetScreen
      title="Log maintenance"
      subtitle={
        tanks.length > MAX_NAMED_TANKS ? tankCountText : tanks.map(({ name }) => name).join(', ')
      }
      isDirty={isDirty}
      footer={
        <Button
          label={tanks.length === 1 ? 'Save entry' : `Log in ${tankCountText}`}
          onPress={submitForm}
        />
      }
    >
      <WaterChangePresets
        tankId={tanks.length === 1 ? tanks[0]?.id : undefined}
        onSelect={submitPreset}
      />
      <FieldRow>
        <FormNumberField
          control={control}
          name="waterChangePct"
          label="Other amount"
          suffix="%"
          className="flex-1"
        />
        <FormDateField
          control={control}
          name="date"
          label="Date"
          maximumDate={today}
          className="flex-1"
        />
      </FieldRow>
      <FormTextField control={control} name="text" label="Other work" placeholder="Optional" />
      <ChipRow isWrapping>
        {COMMON_TASKS.map((task) => (
          <Chip key={task} label={task} onPress={() => appendTask(task)} />
        ))}
      </ChipRow>
    </SheetScreen>
  );
}
