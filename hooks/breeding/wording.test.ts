import { createFormatter } from '@/lib/utils/formatter';

import { formatOrdinal, formatSurvival } from './wording';

const format = createFormatter({
  languageTag: 'en-US',
  decimalMark: '.',
  temperatureUnit: 'C',
  capacityUnit: 'L',
  currency: 'USD',
});

it('formats ordinals', () => {
  expect([1, 2, 3, 4, 11, 12, 21, 113].map(formatOrdinal).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 21st 113th'
  );
});

it.each([
  [0, '0%'],
  [0.001, '1%'],
  [55 / 60, '92%'],
  [0.999, '99%'],
  [1, '100%'],
])('formats a survival ratio of %f as %s', (ratio, expected) => {
  expect(formatSurvival(ratio, format)).toBe(expected);
});
