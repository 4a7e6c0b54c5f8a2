import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { ScreenProps } from '@/app/navigation/routes';
import { ReminderActionCard } from '@/components/reminders/ReminderActionCard';
import { ReminderFields } from '@/components/reminders/ReminderFields';
import { Banner } from '@/components/ui/Banner';
import { FormScreen } from '@/components/ui/FormScreen';
import {
  createReminderFormSchema,
  getReminderFormValues,
} from '@/hooks/reminders/reminderFormSchema';
import { useReminderActions } from '@/hooks/reminders/useReminderActions';
import { useCommand } from '@/hooks/useCommand';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords } from '@/hooks/useRecords';
import { createReminder, updateReminder } from '@/lib/domain/reminders/commands';
import { findTargetName } from '@/lib/domain/reminders/labels';
import { findReminder } from '@/lib/domain/reminders/selectors';
import type { Reminder } from '@/lib/domain/schemas';

export function ReminderFormScreen({ route, navigation }: ScreenProps<'ReminderForm'>) {
  const { reminderId, ...prefilledFields } = route.params ?? {};
  const format = useFormat();
  const records = useAllRecords();
  const reminder = reminderId ? findReminder(records, reminderId) : undefined;
  const runCommand = useCommand({ isSingleUse: true });
  const actions = useReminderActions({ isSingleUse: true });

  const schema = useMemo(() => createReminderFormSchema(format), [format]);
  const [defaultValues] = useState(() =>
    getReminderFormValues(format, reminder ?? prefilledFields, new Date())
  );
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { isDirty } = form.formState;

  const submitForm = form.handleSubmit(async ({ targetId, dueAt, ...values }) => {
    const isForRoom = targetId !== null && records.room.get(targetId) !== undefined;
    const fields = {
      ...values,
      tankId: isForRoom ? null : targetId,
      roomId: isForRoom ? targetId : null,
    };
    // An unedited `dueAt` is omitted, because another device may have completed that occurrence.
    const isRescheduled = dueAt.getTime() !== defaultValues.dueAt.getTime();
    const changes = await (reminder
      ? runCommand(
          updateReminder,
          {
            ...fields,
            reminderId: reminder.id,
            dueAt: isRescheduled ? dueAt.toISOString() : undefined,
          },
          { message: 'Reminder saved' }
        )
      : runCommand(
          createReminder,
          { ...fields, dueAt: dueAt.toISOString() },
          { message: 'Reminder added' }
        ));
    if (changes) navigation.goBack();
  });

  async function deleteAndClose(target: Reminder) {
    if (await actions.deleteReminder(target)) navigation.goBack();
  }

  return (
    <FormScreen
      title={reminderId ? 'Reminder' : 'New reminder'}
      eyebrow={reminder && findTargetName(records, reminder)}
      submitLabel="Save reminder"
      isDirty={isDirty}
      onSubmit={submitForm}
      destructiveAction={
        reminder && {
          label: 'Delete reminder',
          icon: Trash,
          onPress: () => deleteAndClose(reminder),
        }
      }
    >
      {reminder && (
        <ReminderActionCard
          reminder={reminder}
          hasUnsavedChanges={isDirty}
          onFinish={navigation.goBack}
        />
      )}
      {!!reminderId && !reminder && (
        <Banner title="This reminder was deleted" message="Saving adds it again." />
      )}
      <ReminderFields form={form} />
    </FormScreen>
  );
}
