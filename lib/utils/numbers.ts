export type DecimalMark = '.' | ',';

/** Rounds half up on the decimal value: 1.005 gives 1.01, though its binary value is lower. */
export function roundTo(value: number, digitCount: number): number {
  const factor = 10 ** digitCount;
  return Math.round(Number((value * factor).toPrecision(15))) / factor;
}

/** Maps the digits and marks of Arabic, Persian and full-width keypads to ASCII. */
function convertToAscii(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, (digit) =>
      String(digit.charCodeAt(0) % 16)
    )
    .replace(/[\u066b\uff0e]/g, '.')
    .replace(/[\s'’\u066c]/g, ' ');
}

const GROUPED_NUMBER = /^([1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Reads a non-negative number typed with either decimal mark, or returns null. `decimalMark`
 * decides only the ambiguous form: "1,000" is 1 where the mark is a comma, and 1000 elsewhere.
 */
export function parseDecimal(text: string, decimalMark: DecimalMark): number | null {
  const digits = convertToAscii(text.trim());
  const isPlain = PLAIN_NUMBER.test(digits);
  const [, integerPart, groupMark, fraction = '0'] = GROUPED_NUMBER.exec(digits) ?? [];
  if (integerPart && !(isPlain && groupMark === decimalMark)) {
    return Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
  }
  return isPlain ? Number(digits.replace(',', '.')) : null;
}

/** Reads digits with no sign, mark or grouping, or returns NaN. */
export function parseWholeNumber(text: string): number {
  const digits = convertToAscii(text.trim());
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** The text that a number field starts with; `parseDecimal` reads it back unchanged. */
export function toInputText(value: number | null | undefined, decimalMark: DecimalMark): string {
  return value === null || value === undefined ? '' : String(value).replace('.', decimalMark);
}
