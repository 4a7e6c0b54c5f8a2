import { useWatch } from 'react-hook-form';

import type { ScreenProps } from '@/app/navigation/routes';
import { EVENT_OPTIONS } from '@/components/breeding/appearance';
import { ParentFields, type Parents } from '@/components/breeding/ParentFields';
import { DestinationField } from '@/components/stock/DestinationField';
import { FieldRow } from '@/components/ui/FieldFrame';
import { FormChoiceField, FormDateField, FormNumberField } from '@/components/ui/FormControls';
import { FormScreen, FormSection } from '@/components/ui/FormScreen';
import { useBroodForm } from '@/hooks/breeding/useBroodForm';
import { useToday } from '@/hooks/logs/useToday';
import { useGroup } from '@/hooks/stock/useGroup';
import { useCommand } from '@/hooks/useCommand';
import { useAllRecords } from '@/hooks/useRecords';
import { addBreedingEntry } from '@/lib/domain/breeding/commands';

export function BroodFormScreen({ route, navigation }: ScreenProps<'BroodForm'>) {
  const today = useToday();
  const records = useAllRecords();
  const runCommand = useCommand({ isSingleUse: true });
  const { control, formState, getValues, handleSubmit, setValue } = useBroodForm(
    useGroup(route.params?.groupId)
  );
  const [groupId, secondGroupId] = useWatch({
    control,
    name: ['breedingGroupId', 'secondGroupId'],
  });

  function changeParents(parents: Parents) {
    const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
    const getTankId = (id: string) => records.stockGroup.get(id)?.tankId ?? '';
    // The tank follows the first parent until the keeper chooses another tank.
    if (getValues('tankId') === getTankId(groupId)) {
      setValue('tankId', getTankId(parents.groupId), options);
    }
    setValue('breedingGroupId', parents.groupId, options);
    setValue('secondGroupId', parents.secondGroupId, options);
  }

  const submitForm = handleSubmit(async (fields) => {
    const input = { ...fields, broodId: null };
    if (await runCommand(addBreedingEntry, input, { message: 'Brood started' }))
      navigation.goBack();
  });

  return (
    <FormScreen
      title="New brood"
      submitLabel="Start brood"
      isDirty={formState.isDirty}
      onSubmit={submitForm}
    >
      <FormSection title="Parents">
        <ParentFields
          value={{ groupId, secondGroupId }}
          error={formState.errors.breedingGroupId?.message}
          onChange={changeParents}
        />
      </FormSection>
      <FormSection title="First entry">
        <FormChoiceField
          control={control}
          name="breedingEvent"
          label="What did you see?"
          hint="For livebearers, start at free-swimming."
          options={EVENT_OPTIONS}
        />
        <FieldRow>
          <FormNumberField
            control={control}
            name="count"
            label="Count"
            isInteger
            placeholder="Estimate"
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
        <DestinationField control={control} name="tankId" label="Tank" />
      </FormSection>
    </FormScreen>
  );
}
