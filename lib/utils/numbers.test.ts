import fc from 'fast-check';

import { parseDecimal, parseWholeNumber, roundTo, toInputText } from './numbers';

describe('parseDecimal', () => {
  describe.each(['.', ','] as const)('where the decimal mark is "%s"', (decimalMark) => {
    test.each([
      ['6,8', 6.8],
      ['6.8', 6.8],
      ['12,50', 12.5],
      ['0,025', 0.025],
      ['0.025', 0.025],
      [' 7 ', 7],
      ['.5', 0.5],
      ['5.', 5],
      ['1,234.5', 1234.5],
      ['1.234,5', 1234.5],
      ['1 200', 1200],
      ['1’200.50', 1200.5],
      ['1,000,000', 1_000_000],
      ['٦٫٨', 6.8],
    ])('reads "%s" as %d', (text, expected) => {
      expect(parseDecimal(text, decimalMark)).toBe(expected);
    });

    test.each(['6..5', '1e3', '-2', '', ' ', '.', '1,2,3', '1 2', '0x10', '1,000,5', 'Infinity'])(
      'rejects "%s"',
      (text) => expect(parseDecimal(text, decimalMark)).toBeNull()
    );

    test('reads back what toInputText wrote', () => {
      const values = fc.nat(100_000_000).map((thousandths) => thousandths / 1000);
      fc.assert(
        fc.property(values, (value) => {
          expect(parseDecimal(toInputText(value, decimalMark), decimalMark)).toBe(value);
        }),
        { seed: 1 }
      );
    });
  });

  test.each([
    ['1,000', '.', 1000],
    ['1,000', ',', 1],
    ['1.000', '.', 1],
    ['1.000', ',', 1000],
  ] as const)('reads the ambiguous "%s" by the decimal mark "%s"', (text, mark, expected) => {
    expect(parseDecimal(text, mark)).toBe(expected);
  });
});

test('roundTo rounds the decimal value half up', () => {
  expect(roundTo(1.005, 2)).toBe(1.01);
});

test.each([
  [' 12 ', 12],
  ['١٢', 12],
  ['１２', 12],
  ['', NaN],
  ['1.5', NaN],
  ['1e3', NaN],
  ['-2', NaN],
])('parseWholeNumber reads %p as %p', (text, expectedValue) => {
  expect(parseWholeNumber(text)).toBe(expectedValue);
});
