import { z } from 'zod';

import { RANGES, type NumberRange } from '@/lib/domain/limits';

import type { Formatter } from './formatter';
import { getMinorDigitCount, roundMoney } from './money';
import { parseDecimal } from './numbers';
import { convertFromCelsius, convertToCelsius, type TemperatureUnit } from './units';

// Zod schemas that turn what was typed in a field into a value, with messages for the keeper.

export function createTextField(maxLength: number) {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

export function createRequiredTextField(maxLength: number, emptyMessage: string) {
  return createTextField(maxLength).min(1, emptyMessage);
}

/** Gives null for an empty field. */
export function createNumberField(
  format: Formatter,
  { min, max, isInteger = false }: NumberRange & { isInteger?: boolean }
) {
  const rangeText = `from ${format.formatNumber(min)} to ${format.formatNumber(max)}`;
  const message = `Enter a ${isInteger ? 'whole number' : 'number'} ${rangeText}.`;
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const value = parseDecimal(text, format.decimalMark);
    if (value === null || value < min || value > max || (isInteger && !Number.isInteger(value))) {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
    return value;
  });
}

export function createRequiredNumberField(
  format: Formatter,
  range: NumberRange & { isInteger?: boolean },
  emptyMessage: string
) {
  return createNumberField(format, range).pipe(z.number(emptyMessage));
}

/** Gives 0 for an empty field. */
export function createFishCountField(format: Formatter) {
  return createNumberField(format, { ...RANGES.fishCount, isInteger: true }).transform(
    (count) => count ?? 0
  );
}

/** Gives null for an empty field. */
export function createMoneyField(format: Formatter, currency = format.currency) {
  const digitCount = getMinorDigitCount(currency);
  return createNumberField(format, RANGES.price).refine(
    (amount) => amount === null || amount === roundMoney(amount, currency),
    digitCount === 0 ? 'Enter a whole amount.' : `Use at most ${digitCount} decimals.`
  );
}

/** Gives °C, or null for an empty field. */
export function createTemperatureField(format: Formatter, unit: TemperatureUnit) {
  return createNumberField(format, {
    min: convertFromCelsius(RANGES.tempC.min, unit),
    max: convertFromCelsius(RANGES.tempC.max, unit),
  }).transform((value) => (value === null ? null : convertToCelsius(value, unit)));
}
