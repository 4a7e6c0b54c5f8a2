import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Formatter } from '@/lib/utils/formatter';
import { convertFromCelsius, TEMPERATURE_SYMBOLS } from '@/lib/utils/units';

import {
  getTargetRange,
  READING_DEFINITIONS,
  type Reading,
  type ReadingValue,
  type TankTargets,
} from './readings';

/** Converts a stored value to the keeper's unit; only temperature differs. */
export function toDisplayValue(format: Formatter, reading: Reading, value: number): number {
  return reading === 'tempC' ? convertFromCelsius(value, format.temperatureUnit) : value;
}

export function getReadingUnit(format: Formatter, reading: Reading): string {
  return reading === 'tempC'
    ? TEMPERATURE_SYMBOLS[format.temperatureUnit]
    : READING_DEFINITIONS[reading].unit;
}

/** "7.0", "15": no label and no unit. */
export function formatReadingNumber(format: Formatter, { reading, value }: ReadingValue): string {
  const hasDecimal = reading === 'ph' || (reading === 'tempC' && format.temperatureUnit === 'C');
  return format.formatNumber(toDisplayValue(format, reading, value), 3, hasDecimal ? 1 : 0);
}

/** "pH 7.2", "Nitrite 0.5 ppm", "26.0 °C". */
export function formatReading(format: Formatter, readingValue: ReadingValue): string {
  const { reading, value } = readingValue;
  if (reading === 'tempC') return format.formatTemperature(value);
  const { label, unit } = READING_DEFINITIONS[reading];
  return `${label} ${formatReadingNumber(format, readingValue)} ${unit}`.trim();
}

/** "Target 6.8–7.6", or null when the tank has no range for the reading. */
export function formatTarget(
  format: Formatter,
  tank: TankTargets,
  reading: Reading
): string | null {
  const range = getTargetRange(tank, reading);
  const formatRange = reading === 'tempC' ? format.formatTemperatureRange : format.formatRange;
  return range && `Target ${formatRange(range.min, range.max)}`;
}

export function formatPercentage(format: Formatter, percentage: number): string {
  return `${format.formatNumber(percentage)}%`;
}

/** "today", "yesterday", "12 days ago", in calendar days. */
export function formatDaysAgo(format: Formatter, date: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'yesterday' : `${format.formatNumber(dayCount)} days ago`;
}
