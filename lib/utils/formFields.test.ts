import { GERMAN_LOCALE, US_LOCALE } from '@/dev/testing/locales';

import { createFormatter } from './formatter';
import {
  createFishCountField,
  createMoneyField,
  createNumberField,
  createRequiredTextField,
} from './formFields';

const format = createFormatter(US_LOCALE);
const getMessage = (field, text) => field.safeParse(text).error?.issues[0].message;

test.each(['6..5', '1e3', '-2', '15'])('a number field names its range for "%s"', (text) => {
  const field = createNumberField(format, { min: 0, max: 14 });
  expect(getMessage(field, text)).toBe('Enter a number from 0 to 14.');
});

test('an empty number field is null, not 0', () => {
  expect(createNumberField(format, { min: 0, max: 14 }).parse(' ')).toBeNull();
});

test('a fish count rejects a fraction', () => {
  expect(getMessage(createFishCountField(format), '2.5')).toMatch(/^Enter a whole number/);
});

test('a price with more decimals than its currency is an error, not rounded', () => {
  const field = createMoneyField(createFormatter(GERMAN_LOCALE));
  expect(getMessage(field, '1,255')).toBe('Use at most 2 decimals.');
});

test('a name of spaces is empty', () => {
  expect(getMessage(createRequiredTextField(60, 'Required.'), '   ')).toBe('Required.');
});
