import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { z } from 'zod';

import { MAX_LABEL_LENGTH, RANGES } from '@/lib/domain/limits';
import type { NewReminder } from '@/lib/domain/reminders/commands';
import { RECORD_SCHEMAS } from '@/lib/domain/schemas';
import type { Formatter } from '@/lib/utils/formatter';
import {
  createNumberField,
  createRequiredNumberField,
  createRequiredTextField,
} from '@/lib/utils/formFields';

const DEFAULT_EVERY_N = 14;

export type ReminderFormValues = z.input<ReturnType<typeof createReminderFormSchema>>;

/** A field that the form hides is neither validated nor saved. */
export function createReminderFormSchema(format: Formatter) {
  const fields = z.object({
    title: createRequiredTextField(MAX_LABEL_LENGTH, 'Say what to remind you of.'),
    /** The id of a tank or a room. */
    targetId: z.string().nullable(),
    dueAt: z.date(),
    repeat: RECORD_SCHEMAS.reminder.shape.repeat,
    everyN: z.string().nullable(),
    createsMaintenance: z.boolean(),
    waterChangePct: z.string().nullable(),
  });
  const everyNRange = { ...RANGES.everyN, isInteger: true };

  return fields
    .extend({ title: z.string() })
    .transform((values): z.input<typeof fields> => {
      const createsMaintenance = values.createsMaintenance && values.targetId !== null;
      return {
        ...values,
        createsMaintenance,
        everyN: values.repeat === 'everyNDays' ? values.everyN : null,
        waterChangePct: createsMaintenance ? values.waterChangePct : null,
      };
    })
    .pipe(
      fields.extend({
        everyN: createRequiredNumberField(
          format,
          everyNRange,
          'Enter the number of days.'
        ).nullable(),
        waterChangePct: createNumberField(format, RANGES.waterChangePct).nullable(),
      })
    );
}

/** The default due time is the start of the next hour. */
export function getReminderFormValues(
  format: Formatter,
  reminder: Partial<NewReminder>,
  now: Date
): ReminderFormValues {
  return {
    title: reminder.title ?? '',
    targetId: reminder.tankId ?? reminder.roomId ?? null,
    dueAt: reminder.dueAt ? new Date(reminder.dueAt) : addHours(startOfHour(now), 1),
    repeat: reminder.repeat ?? 'none',
    everyN: format.formatInput(reminder.everyN ?? DEFAULT_EVERY_N),
    createsMaintenance: reminder.createsMaintenance ?? false,
    waterChangePct: format.formatInput(reminder.waterChangePct),
  };
}
