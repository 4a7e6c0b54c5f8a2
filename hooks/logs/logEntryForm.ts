import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { RANGES } from '@/lib/domain/limits';
import {
  isEntryEmpty,
  type LogEntryFields,
  type LogEntryType,
} from '@/lib/domain/logs/entryFields';
import { READINGS, type Reading } from '@/lib/domain/logs/readings';
import { BREEDING_EVENTS, type BreedingEvent } from '@/lib/domain/schemas';
import { createNumberField } from '@/lib/utils/formFields';
import type { Formatter } from '@/lib/utils/formatter';

import {
  createCommonEntryFields,
  createReadingField,
  buildObjectFromKeys,
  toReadingInput,
} from './formFields';

export type LogEntryFormValues = Record<Reading | 'text' | 'waterChangePct' | 'count', string> & {
  type: LogEntryType;
  date: Date;
  breedingGroupId: string | null;
  breedingEvent: BreedingEvent | null;
};

export type LogEntryFormOutput = Omit<LogEntryFields, 'tankId' | 'broodId'>;
export type LogEntryControl = Control<LogEntryFormValues, unknown, LogEntryFormOutput>;

const PHOTO_ONLY_TEXT = 'Photo';
const BLANK_MAINTENANCE_VALUES = { waterChangePct: '', ...buildObjectFromKeys(READINGS, () => '') };
const BLANK_BREEDING_VALUES = { breedingGroupId: null, breedingEvent: null, count: '' };

/** What was typed for another type stays in the form, and is neither validated nor saved. */
function clearHiddenValues(values: LogEntryFormValues): LogEntryFormValues {
  return {
    ...values,
    ...(values.type !== 'maintenance' && BLANK_MAINTENANCE_VALUES),
    ...(values.type !== 'breeding' && BLANK_BREEDING_VALUES),
  };
}

function findMissingValue(entry: LogEntryFormOutput): { path: string[]; message: string } | null {
  if (entry.type === 'breeding') {
    if (!entry.breedingEvent) return { path: ['breedingEvent'], message: 'Choose what you saw.' };
    const lacksCount = entry.breedingEvent === 'fryCount' && entry.count === null;
    return lacksCount ? { path: ['count'], message: 'Enter how many fry you counted.' } : null;
  }
  if (!isEntryEmpty(entry)) return null;
  return entry.type === 'note'
    ? { path: ['text'], message: 'Write your note.' }
    : { path: ['waterChangePct'], message: 'Enter a water change, a reading or a note.' };
}

export function createLogEntrySchema(
  format: Formatter,
  hasPhotos: boolean
): z.ZodType<LogEntryFormOutput, LogEntryFormValues> {
  const fieldsSchema = z.object({
    ...createCommonEntryFields(format),
    ...buildObjectFromKeys(READINGS, (reading) => createReadingField(format, reading)),
    type: z.enum(['maintenance', 'note', 'breeding']),
    breedingGroupId: z.string().nullable(),
    breedingEvent: z.enum(BREEDING_EVENTS).nullable(),
    count: createNumberField(format, { ...RANGES.fishCount, isInteger: true }),
  });
  return z
    .transform(clearHiddenValues)
    .pipe(fieldsSchema)
    .transform((entry) =>
      hasPhotos && isEntryEmpty(entry) ? { ...entry, text: PHOTO_ONLY_TEXT } : entry
    )
    .superRefine((entry, context) => {
      const issue = findMissingValue(entry);
      if (issue) context.addIssue({ code: 'custom', ...issue });
    });
}

export function toLogEntryFormValues(
  format: Formatter,
  entry: Partial<LogEntryFields>
): LogEntryFormValues {
  return {
    ...buildObjectFromKeys(READINGS, (reading) => toReadingInput(format, reading, entry[reading])),
    type: entry.type ?? 'maintenance',
    date: entry.date ? new Date(entry.date) : new Date(),
    text: entry.text ?? '',
    waterChangePct: format.formatInput(entry.waterChangePct),
    breedingGroupId: entry.breedingGroupId ?? null,
    breedingEvent: entry.breedingEvent ?? null,
    count: format.formatInput(entry.count),
  };
}
