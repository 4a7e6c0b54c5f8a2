import Bell from 'lucide-react-native/icons/bell';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useMemo } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { RecordThumbnail } from '@/components/photos/RecordThumbnail';
import { Chip, ChipRow } from '@/components/ui/Chip';
import {
  FormChoiceField,
  FormDateField,
  FormNumberField,
  FormSelectField,
  FormSwitchRow,
  FormTextField,
} from '@/components/ui/FormControls';
import { FormSection } from '@/components/ui/FormScreen';
import { IconCircle } from '@/components/ui/IconCircle';
import { useIsLargeText } from '@/components/ui/layout';
import type { SelectOption } from '@/components/ui/OptionList';
import type { ReminderFormValues } from '@/hooks/reminders/reminderFormSchema';
import { useAllRecords } from '@/hooks/useRecords';
import type { Records } from '@/lib/domain/records';
import { selectRooms } from '@/lib/domain/rooms/selectors';
import { countFishInTank, findRoomOfTank, selectTanks } from '@/lib/domain/tanks/selectors';

const REPEAT_OPTIONS = [
  { value: 'none', label: 'Never' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'everyNDays', label: 'Custom' },
] as const;

const PRESETS = [
  { title: 'Water change', repeat: 'weekly', createsMaintenance: true, waterChangePct: '25' },
  { title: 'Water test', repeat: 'weekly' },
  { title: 'Feed', repeat: 'daily' },
  { title: 'Clean filter', repeat: 'everyNDays', everyN: '30', createsMaintenance: true },
] satisfies Partial<ReminderFormValues>[];

function listTargetOptions(records: Records): SelectOption<string | null>[] {
  return [
    {
      value: null,
      label: 'No tank or room',
      leading: <IconCircle icon={Bell} tone="gray" size={32} />,
    },
    ...selectRooms(records).map(({ id, name }) => ({
      value: id,
      label: name,
      detail: 'Every tank in this room',
      leading: <IconCircle icon={Warehouse} tone="blue" size={32} />,
    })),
    ...selectTanks(records).map((tank) => ({
      value: tank.id,
      label: tank.name,
      detail: findRoomOfTank(records, tank)?.name,
      leading: (
        <RecordThumbnail
          ownerId={tank.id}
          isEmpty={countFishInTank(records, tank.id) === 0}
          className="size-8 rounded-lg"
        />
      ),
    })),
  ];
}

export function ReminderFields<Output>({
  form,
}: {
  form: UseFormReturn<ReminderFormValues, unknown, Output>;
}) {
  const { control } = form;
  const isLargeText = useIsLargeText();
  const records = useAllRecords();
  const targetOptions = useMemo(() => listTargetOptions(records), [records]);
  const [title, targetId, repeat, createsMaintenance] = useWatch({
    control,
    name: ['title', 'targetId', 'repeat', 'createsMaintenance'],
  });
  const isForRoom = targetId !== null && records.room.get(targetId) !== undefined;

  function applyPreset(preset: Partial<ReminderFormValues>) {
    form.reset({ ...form.getValues(), ...preset }, { keepDefaultValues: true });
  }

  return (
    <>
      <FormSection>
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder="What needs doing?"
          isRequired
        />
        {title === '' && (
          <ChipRow isWrapping>
            {PRESETS.map((preset) => (
              <Chip key={preset.title} label={preset.title} onPress={() => applyPreset(preset)} />
            ))}
          </ChipRow>
        )}
        <FormSelectField
          control={control}
          name="targetId"
          label="Tank or room"
          options={targetOptions}
        />
      </FormSection>
      <FormSection title="When">
        <FormDateField control={control} name="dueAt" label="Due" hasTime />
        <FormChoiceField control={control} name="repeat" label="Repeat" options={REPEAT_OPTIONS} />
        {repeat === 'everyNDays' && (
          <FormNumberField
            control={control}
            name="everyN"
            label="Repeat every"
            suffix="days"
            isInteger
          />
        )}
      </FormSection>
      {targetId !== null && (
        <FormSection title="When it’s done">
          <FormSwitchRow
            control={control}
            name="createsMaintenance"
            label="Log maintenance"
            description={isForRoom ? 'In every tank of the room' : 'In the tank’s log'}
            icon={isLargeText ? undefined : NotebookPen}
            tone="cyan"
            isFlush
          />
          {createsMaintenance && (
            <FormNumberField
              control={control}
              name="waterChangePct"
              label="Water change"
              suffix="%"
              hint="Leave it empty if no water is changed."
            />
          )}
        </FormSection>
      )}
    </>
  );
}
