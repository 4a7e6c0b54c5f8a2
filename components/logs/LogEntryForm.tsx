import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { BroodChoice } from '@/components/breeding/BroodField';
import { PhotoDraftField } from '@/components/photos/PhotoDraftField';
import { FormChoiceField, FormDateField, FormTextField } from '@/components/ui/FormControls';
import { FormScreen, FormSection } from '@/components/ui/FormScreen';
import { createLogEntrySchema, toLogEntryFormValues } from '@/hooks/logs/logEntryForm';
import { useLogEntryActions } from '@/hooks/logs/useLogEntryActions';
import { useToday } from '@/hooks/logs/useToday';
import { useFormat } from '@/hooks/useFormat';
import type { LogEntryFields } from '@/lib/domain/logs/entryFields';
import type { Tank } from '@/lib/domain/schemas';

import { BreedingFields } from './BreedingFields';
import { WaterChangeField, WaterTestFields } from './MaintenanceFields';

const TYPE_OPTIONS = [
  { value: 'maintenance', label: 'Maintenance' },
  { value: 'breeding', label: 'Breeding' },
  { value: 'note', label: 'Note' },
];

interface LogEntryFormProps {
  tank: Tank;
  /** The entry to edit; without it the form adds one. */
  editedEntryId?: string;
  initialFields: Partial<LogEntryFields>;
}

export function LogEntryForm({ tank, editedEntryId, initialFields }: LogEntryFormProps) {
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const { entryId, photoDraft, saveEntry, deleteEntry } = useLogEntryActions(tank, editedEntryId);
  const hasPhotos = photoDraft.photoCount > 0;
  const schema = useMemo(() => createLogEntrySchema(format, hasPhotos), [format, hasPhotos]);
  const [defaultValues] = useState(() => toLogEntryFormValues(format, initialFields));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const type = useWatch({ control, name: 'type' });

  // A brood is chosen for one group, so the choice lapses when the group changes.
  const groupId = useWatch({ control, name: 'breedingGroupId' });
  const initialBroodId = initialFields.broodId ?? undefined;
  const [lastChoice, setLastChoice] = useState<{ groupId: string | null; choice: BroodChoice }>({
    groupId,
    choice: { broodId: initialBroodId },
  });
  const broodChoice = lastChoice.groupId === groupId ? lastChoice.choice : {};

  const hasEditedValues = Object.keys(formState.dirtyFields).some(
    (name) => name !== 'type' || editedEntryId !== undefined
  );
  const submitForm = handleSubmit(async (fields) => {
    if (await saveEntry({ ...fields, ...broodChoice })) navigation.goBack();
  });

  async function deleteAndClose() {
    if (await deleteEntry()) navigation.goBack();
  }

  return (
    <FormScreen
      eyebrow={tank.name}
      title={editedEntryId ? 'Edit log entry' : 'New log entry'}
      submitLabel="Save entry"
      isDirty={hasEditedValues || photoDraft.isDirty || broodChoice.broodId !== initialBroodId}
      onSubmit={submitForm}
      destructiveAction={
        editedEntryId ? { label: 'Delete entry', icon: Trash, onPress: deleteAndClose } : undefined
      }
    >
      <FormChoiceField
        control={control}
        name="type"
        label="Type"
        isLabelHidden
        options={TYPE_OPTIONS}
      />
      <FormSection>
        <FormDateField control={control} name="date" label="Date" hasTime maximumDate={today} />
        {type === 'maintenance' && (
          <WaterChangeField control={control} tank={tank} entryId={entryId} />
        )}
      </FormSection>
      {type === 'maintenance' && (
        <WaterTestFields control={control} tank={tank} entryId={entryId} />
      )}
      {type === 'breeding' && (
        <BreedingFields
          control={control}
          tankId={tank.id}
          initialGroupId={initialFields.breedingGroupId}
          entryId={entryId}
          broodChoice={broodChoice}
          onBroodChange={(choice) => setLastChoice({ groupId, choice })}
        />
      )}
      <FormSection>
        <FormTextField
          control={control}
          name="text"
          label="Note"
          multiline
          isRequired={type === 'note'}
          placeholder={type === 'note' ? 'What did you notice?' : 'Optional'}
        />
        <PhotoDraftField draft={photoDraft} />
      </FormSection>
    </FormScreen>
  );
}
