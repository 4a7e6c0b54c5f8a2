import { parseDecimal, roundTo, type DecimalMark } from '@/lib/utils/numbers';
import type { CapacityUnit, TemperatureUnit } from '@/lib/utils/units';

const LITERS_PER_IMPERIAL_GALLON = 4.546;
export const MAX_MEASURE_LENGTH = 40;
export const NUMBER = String.raw`[-−]?(?:\d[\d.,'’\s]*\d|\d|[.,]\d+)`;
const CAPACITY = new RegExp(String.raw`^~?(${NUMBER})[\s-]*(\D*)$`);
const DEGREES = String.raw`\s*(?:[°º]|deg(?:rees)?)?\s*([cf])?`;
const TEMPERATURE = new RegExp(
  String.raw`^~?(${NUMBER})${DEGREES}(?:\s*(?:[-–—/]|to)\s*(${NUMBER})${DEGREES})?$`,
  'i'
);

export type VolumeUnit = CapacityUnit | 'imperialGal';

/** Keeps a minus sign, so that the value fails its range check. */
export function parseSignedDecimal(text: string, decimalMark: DecimalMark): number | undefined {
  const value = parseDecimal(text.replace(/^[-−]/, ''), decimalMark);
  return value === null ? undefined : /^[-−]/.test(text) ? -value : value;
}

/** The decimal mark that a number proves: a comma for `6,50` or `1.200,5`, none for `1,200`. */
export function findDecimalMark(text: string): DecimalMark | undefined {
  const digits = /\d[\d.,]*\d/.exec(text)?.[0] ?? '';
  const mark = /[.,](?=\d+$)/.exec(digits)?.[0] as DecimalMark | undefined;
  if (!mark || isAmbiguousNumber(digits) || digits.split(mark).length > 2) return undefined;
  return mark;
}

/** True for a number such as `1.234`, whose mark may be a decimal or a thousands mark. */
export function isAmbiguousNumber(text: string): boolean {
  return /(?:^|[^\d.,])[1-9]\d{0,2}[.,]\d{3}(?![\d.,])/.test(text);
}

/** The volume unit in a header, or in the text after a number. */
export function findVolumeUnit(text: string): VolumeUnit | undefined {
  const words = text.replace(/([a-z])([A-Z])|_/g, '$1 $2');
  if (/\b(?:imp(?:erial)?|uk)\.? ?gal/i.test(words)) return 'imperialGal';
  if (/\b(?:(?:us)?gal(?:lon)?s?|g)\b/i.test(words)) return 'USgal';
  return /\b(?:l|lt|ltrs?|lit(?:er|re)s?)\b/i.test(words) ? 'L' : undefined;
}

/** `20 long`, `20H` and `40B` are standard US tanks, named after their gallons. */
export function parseCapacity(text: string, decimalMark: DecimalMark) {
  const [, digits = '', suffix = ''] = CAPACITY.exec(text.slice(0, MAX_MEASURE_LENGTH)) ?? [];
  const value = parseSignedDecimal(digits, decimalMark);
  const isUsShape = /^(?:long|high|tall|breeder|br|[bht])$/i.test(suffix);
  const unit = isUsShape ? 'USgal' : findVolumeUnit(suffix);
  return value === undefined || (suffix && !unit) ? undefined : { value, unit };
}

export function toStoredCapacity(value: number, unit: VolumeUnit) {
  return unit === 'imperialGal'
    ? { capacityValue: roundTo(value * LITERS_PER_IMPERIAL_GALLON, 1), capacityUnit: 'L' as const }
    : { capacityValue: value, capacityUnit: unit };
}

export function findTemperatureUnit(header: string): TemperatureUnit | undefined {
  const words = header.replace(/([a-z])([A-Z])|_/g, '$1 $2');
  if (/\b(?:f|fahrenheit)\b|℉/i.test(words)) return 'F';
  return /\b(?:c|celsius)\b|℃/i.test(words) ? 'C' : undefined;
}

/** Reads one temperature or a range. */
export function parseTemperature(text: string, decimalMark: DecimalMark) {
  if (text.length > MAX_MEASURE_LENGTH) return undefined;
  const [, first = '', firstUnit, second = first, secondUnit = firstUnit] =
    TEMPERATURE.exec(text.replace(/℃/g, 'C').replace(/℉/g, 'F')) ?? [];
  const min = parseSignedDecimal(first, decimalMark);
  const max = parseSignedDecimal(second, decimalMark);
  const unit = findTemperatureUnit(secondUnit ?? '');
  const hasTwoUnits = firstUnit && findTemperatureUnit(firstUnit) !== unit;
  return min === undefined || max === undefined || hasTwoUnits ? undefined : { min, max, unit };
}
