import { endOfDay } from 'date-fns/endOfDay';
import { z } from 'zod';

import { MAX_NOTES_LENGTH, RANGES } from '@/lib/domain/limits';
import type { Reading } from '@/lib/domain/logs/readings';
import { toDisplayValue } from '@/lib/domain/logs/readingText';
import { createNumberField, createTemperatureField, createTextField } from '@/lib/utils/formFields';
import type { Formatter } from '@/lib/utils/formatter';

/** Gives the value in its stored unit, or null for an empty field. */
export function createReadingField(
  format: Formatter,
  reading: Reading
): z.ZodType<number | null, string> {
  return reading === 'tempC'
    ? createTemperatureField(format, format.temperatureUnit)
    : createNumberField(format, RANGES[reading]);
}

export function toReadingInput(format: Formatter, reading: Reading, value?: number | null): string {
  return typeof value === 'number'
    ? format.formatInput(toDisplayValue(format, reading, value))
    : '';
}

/** The fields that the Log Entry Form and the maintenance sheet share. */
export function createCommonEntryFields(format: Formatter) {
  return {
    date: z
      .date()
      .refine((date) => date <= endOfDay(new Date()), 'Choose today or an earlier day.')
      .transform((date) => date.toISOString()),
    text: createTextField(MAX_NOTES_LENGTH),
    waterChangePct: createNumberField(format, RANGES.waterChangePct),
  };
}

export function buildObjectFromKeys<Key extends string, Value>(
  keys: readonly Key[],
  getValue: (key: Key) => Value
): Record<Key, Value> {
  return Object.fromEntries(keys.map((key) => [key, getValue(key)])) as Record<Key, Value>;
}
