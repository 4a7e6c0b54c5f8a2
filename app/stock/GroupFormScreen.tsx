import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { FormCountSteppers } from '@/components/stock/CountSteppers';
import { DestinationField } from '@/components/stock/DestinationField';
import { MissingGroupScreen } from '@/components/stock/MissingRecord';
import { OptionalGroupFields } from '@/components/stock/OptionalGroupFields';
import { SpeciesFields } from '@/components/stock/SpeciesFields';
import { AppText } from '@/components/ui/AppText';
import { FormChoiceField } from '@/components/ui/FormControls';
import { FormScreen, FormSection } from '@/components/ui/FormScreen';
import { MessageView } from '@/components/ui/MessageView';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useGroup } from '@/hooks/stock/useGroup';
import { useGroupForm, type GroupFormValues } from '@/hooks/stock/useGroupForm';
import { AGE_CLASS_LABELS, getTankName } from '@/hooks/stock/wording';
import { useCommand, type RunCommand } from '@/hooks/useCommand';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { AGE_CLASSES } from '@/lib/domain/schemas';
import { sumCounts } from '@/lib/domain/stock/counts';
import { createGroup, updateGroup } from '@/lib/domain/stock/groups';
import { getGroupName, type StockGroup } from '@/lib/domain/stock/selectors';
import { selectTanks } from '@/lib/domain/tanks/selectors';

const AGE_CLASS_OPTIONS = AGE_CLASSES.map((value) => ({ value, label: AGE_CLASS_LABELS[value] }));

/** Without `tankId` the form asks for the tank. */
function GroupForm({ tankId, group }: { tankId?: string; group?: StockGroup }) {
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const runFinalCommand = useCommand({ isSingleUse: true });
  const runRepeatableCommand = useCommand();
  const tankName = useRecords((records) => tankId && getTankName(records, tankId));
  const [savedGroupCount, setSavedGroupCount] = useState(0);
  const form = useGroupForm(tankId ?? '', group);
  const {
    control,
    handleSubmit,
    formState: { isDirty, dirtyFields },
  } = form;

  function saveGroup(runCommand: RunCommand, values: GroupFormValues) {
    if (!group) {
      const message = `Added ${formatNumber(sumCounts(values.counts))} ${getGroupName(values)}`;
      return runCommand(createGroup, values, { message });
    }
    // Unedited counts and the tank are omitted, so that a change synced meanwhile is not reverted.
    const counts = dirtyFields.counts ? values.counts : undefined;
    const fields = { ...values, groupId: group.id, tankId: undefined, counts };
    return runCommand(updateGroup, fields, { message: 'Group saved' });
  }

  const submitForm = handleSubmit(async (values) => {
    if (await saveGroup(runFinalCommand, values)) navigation.goBack();
  });
  const submitAndContinue = handleSubmit(async (values) => {
    if (!(await saveGroup(runRepeatableCommand, values))) return;
    form.resetForNextGroup();
    setSavedGroupCount((count) => count + 1);
  });

  return (
    <FormScreen
      title={group ? 'Edit group' : 'Add fish'}
      eyebrow={tankName}
      submitLabel="Save group"
      isDirty={isDirty}
      onSubmit={submitForm}
      secondaryAction={
        group
          ? undefined
          : { label: 'Save and add another', icon: Plus, onPress: submitAndContinue }
      }
    >
      <FormSection>
        {!tankId && <DestinationField control={control} name="tankId" label="Tank" />}
        <SpeciesFields
          key={savedGroupCount}
          form={form}
          autoFocus={savedGroupCount > 0 || (!group && !!tankId)}
        />
      </FormSection>
      <FormSection title="How many">
        <FormCountSteppers control={control} name="counts" rules={form.rules} />
        {group && dirtyFields.counts && (
          <AppText variant="meta">The new counts are recorded as a recount.</AppText>
        )}
        <FormChoiceField
          control={control}
          name="ageClass"
          label="Age"
          options={AGE_CLASS_OPTIONS}
        />
      </FormSection>
      <OptionalGroupFields control={control} />
    </FormScreen>
  );
}

export function GroupFormScreen({ route, navigation }: ScreenProps<'GroupForm'>) {
  const { groupId, tankId } = route.params ?? {};
  const group = useGroup(groupId);
  const tanks = useRecords(selectTanks);

  if (group) return <GroupForm key={group.id} group={group} tankId={group.tankId} />;
  if (groupId) return <MissingGroupScreen leading="close" />;
  if (tanks.length > 0) {
    const candidateTanks = tankId ? tanks.filter((tank) => tank.id === tankId) : tanks;
    return <GroupForm tankId={candidateTanks.length === 1 ? candidateTanks[0]?.id : undefined} />;
  }
  return (
    <Screen>
      <ScreenHeader leading="close" title="Add fish" />
      <ScreenScrollView>
        <MessageView
          title="Add a tank first"
          message="Every group of fish lives in a tank."
          action={{
            label: 'Add a tank',
            icon: Plus,
            onPress: () => navigation.replace('TankForm'),
          }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
