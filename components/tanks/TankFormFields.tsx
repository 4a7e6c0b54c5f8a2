import Copy from 'lucide-react-native/icons/copy';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { Controller, useFormState, useWatch, type Control } from 'react-hook-form';

import { RowGroup } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Disclosure } from '@/components/ui/Disclosure';
import { FieldRow } from '@/components/ui/FieldFrame';
import {
  FormChoiceField,
  FormNumberField,
  FormSelectField,
  FormStepper,
  FormTextField,
} from '@/components/ui/FormControls';
import { FormSection } from '@/components/ui/FormScreen';
import { useRoomOptions } from '@/hooks/rooms/useRoomOptions';
import type { TankFormInput, TankFormOutput } from '@/hooks/tanks/tankFormSchema';
import { useRecords } from '@/hooks/useRecords';
import { MAX_TANKS_PER_BATCH } from '@/lib/domain/limits';
import { listNumberedNames } from '@/lib/domain/tanks/numberedNames';
import { joinDetails } from '@/lib/utils/text';
import type { TemperatureUnit } from '@/lib/utils/units';

import { CAPACITY_UNIT_OPTIONS, TEMPERATURE_UNIT_OPTIONS } from './unitOptions';

interface SectionProps {
  control: Control<TankFormInput, unknown, TankFormOutput>;
}

function LightingSection({ control }: SectionProps) {
  const { errors } = useFormState({ control });
  const [type, watts, hours] = useWatch({
    control,
    name: ['lightingType', 'lightingWatts', 'photoperiodH'],
  });
  return (
    <Disclosure
      title="Lighting"
      summary={
        joinDetails(type, watts && `${watts} W`, hours && `${hours} hours a day`) || 'Not set'
      }
      icon={Lightbulb}
      tone="amber"
      hasError={!!(errors.lightingType ?? errors.lightingWatts ?? errors.photoperiodH)}
    >
      <FormTextField
        control={control}
        name="lightingType"
        label="Type"
        placeholder="LED, T5, daylight"
      />
      <FieldRow>
        <FormNumberField
          control={control}
          name="lightingWatts"
          label="Watts"
          suffix="W"
          className="flex-1"
        />
        <FormNumberField
          control={control}
          name="photoperiodH"
          label="Hours a day"
          suffix="h"
          className="flex-1"
        />
      </FieldRow>
    </Disclosure>
  );
}

function NotesSection({ control }: SectionProps) {
  const { errors } = useFormState({ control });
  const hasNotes = useWatch({ control, name: 'notes' }).trim() !== '';
  return (
    <Disclosure
      title="Notes"
      summary={hasNotes ? 'Has notes' : 'None yet'}
      icon={NotebookPen}
      tone="gray"
      hasError={!!errors.notes}
    >
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Filter, substrate, plants"
        isLabelHidden
        multiline
      />
    </Disclosure>
  );
}

function NumberingSection({ control }: SectionProps) {
  const { errors } = useFormState({ control });
  const [name, roomId, tankCount] = useWatch({ control, name: ['name', 'roomId', 'tankCount'] });
  const namePreview = useRecords((records) => {
    if (!(tankCount > 1 && tankCount <= MAX_TANKS_PER_BATCH)) return undefined;
    const names = listNumberedNames(records, roomId, name.trim() || 'Tank', tankCount);
    return `${names[0]} to ${names.at(-1)}`;
  });
  return (
    <Disclosure
      title="Add several like this"
      summary={namePreview ?? 'Numbered for you: Jar 1, Jar 2, Jar 3'}
      icon={Copy}
      tone="blue"
      hasError={!!errors.tankCount}
    >
      <FormStepper
        control={control}
        name="tankCount"
        label="Number of tanks"
        min={1}
        max={MAX_TANKS_PER_BATCH}
      />
    </Disclosure>
  );
}

interface TankFormFieldsProps extends SectionProps {
  isNew: boolean;
  onTemperatureUnitChange: (unit: TemperatureUnit) => void;
}

export function TankFormFields({ control, isNew, onTemperatureUnitChange }: TankFormFieldsProps) {
  const roomOptions = useRoomOptions();
  return (
    <>
      <FormSection title="Tank">
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Rack A1"
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={isNew}
          isRequired
        />
        {roomOptions.length > 1 && (
          <FormSelectField control={control} name="roomId" label="Room" options={roomOptions} />
        )}
        <FormNumberField
          control={control}
          name="capacityValue"
          label="Capacity"
          accessory={
            <FormChoiceField
              control={control}
              name="capacityUnit"
              label="Capacity unit"
              isLabelHidden
              options={CAPACITY_UNIT_OPTIONS}
            />
          }
        />
      </FormSection>
      <FormSection title="Target temperature">
        <FieldRow>
          <FormNumberField control={control} name="tempMinC" label="Min" className="flex-1" />
          <FormNumberField
            control={control}
            name="tempMaxC"
            label="Max"
            className="flex-[2.25]"
            accessory={
              <Controller
                control={control}
                name="temperatureUnit"
                render={({ field }) => (
                  <ChoiceField
                    label="Temperature unit"
                    isLabelHidden
                    options={TEMPERATURE_UNIT_OPTIONS}
                    value={field.value}
                    onChange={onTemperatureUnitChange}
                  />
                )}
              />
            }
          />
        </FieldRow>
      </FormSection>
      <RowGroup>
        <LightingSection control={control} />
        <NotesSection control={control} />
        {isNew && <NumberingSection control={control} />}
      </RowGroup>
    </>
  );
}
