import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { parseDate } from './dates';
import { toInputText, type DecimalMark } from './numbers';
import {
  CAPACITY_SYMBOLS,
  convertCapacity,
  convertFromCelsius,
  TEMPERATURE_SYMBOLS,
  type CapacityUnit,
  type TemperatureUnit,
} from './units';

export interface FormatPreferences {
  languageTag: string;
  decimalMark: DecimalMark;
  temperatureUnit: TemperatureUnit;
  capacityUnit: CapacityUnit;
  currency: string;
}

export type Formatter = ReturnType<typeof createFormatter>;

const RELATIVE_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** An en dash and a word joiner, which prevents a line break after the dash. */
const RANGE_DASH = '–\u2060';

/** Caches `Intl` formats by their options: constructing one is slow on Hermes. */
function createFormatCache<Options, Format>(createFormat: (options: Options) => Format) {
  const formats = new Map<string, Format>();
  return (options: Options): Format => {
    const key = JSON.stringify(options);
    const format = formats.get(key) ?? createFormat(options);
    formats.set(key, format);
    return format;
  };
}

export function createFormatter(preferences: FormatPreferences) {
  const { languageTag, decimalMark, temperatureUnit, capacityUnit } = preferences;
  const getNumberFormat = createFormatCache(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(languageTag, options)
  );
  const getDateFormat = createFormatCache(
    (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(languageTag, options)
  );

  function formatNumber(value: number, maximumFractionDigits = 3, minimumFractionDigits = 0) {
    return getNumberFormat({ maximumFractionDigits, minimumFractionDigits }).format(value);
  }

  /** "1 tank", "1,200 tanks". */
  function formatCount(count: number, singular: string, plural = `${singular}s`) {
    return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
  }

  /** "$18.00". */
  function formatMoney(amount: number, currency = preferences.currency) {
    return getNumberFormat({ style: 'currency', currency }).format(amount);
  }

  /** "$18" for a whole amount, else as `formatMoney`. */
  function formatShortMoney(amount: number, currency = preferences.currency) {
    if (!Number.isInteger(amount)) return formatMoney(amount, currency);
    const digits = { minimumFractionDigits: 0, maximumFractionDigits: 0 };
    return getNumberFormat({ style: 'currency', currency, ...digits }).format(amount);
  }

  function getCurrencySymbol(currency = preferences.currency) {
    return formatShortMoney(0, currency).replace(formatNumber(0), '').trim();
  }

  /** "25.0 °C", "77 °F". */
  function formatTemperature(celsius: number, unit = temperatureUnit) {
    const value = formatNumber(convertFromCelsius(celsius, unit), 1, unit === 'C' ? 1 : 0);
    return `${value}\u00a0${TEMPERATURE_SYMBOLS[unit]}`;
  }

  /** "25–27", "≥ 25" or "≤ 27", with no unit; null when both bounds are null. */
  function formatRange(min: number | null, max: number | null) {
    if (min === null) return max === null ? null : `≤\u00a0${formatNumber(max)}`;
    if (max === null) return `≥\u00a0${formatNumber(min)}`;
    return min === max
      ? formatNumber(min)
      : `${formatNumber(min)}${RANGE_DASH}${formatNumber(max)}`;
  }

  /** As `formatRange`, converted to the keeper's unit. */
  function formatTemperatureRange(minC: number | null, maxC: number | null) {
    const convert = (celsius: number | null) =>
      celsius === null ? null : convertFromCelsius(celsius, temperatureUnit);
    return formatRange(convert(minC), convert(maxC));
  }

  function formatCapacity(value: number, unit: CapacityUnit, displayUnit = capacityUnit) {
    const converted = convertCapacity(value, unit, displayUnit);
    const digitCount = converted >= 100 ? 0 : converted >= 1 ? 1 : 3;
    return `${formatNumber(converted, digitCount)} ${CAPACITY_SYMBOLS[displayUnit]}`;
  }

  /** Takes a `Date`, a timestamp or a calendar date. */
  function formatDate(date: Date | string, options: Intl.DateTimeFormatOptions) {
    return getDateFormat(options).format(parseDate(date));
  }

  /** "Today", "Yesterday", "Jan 9", or "Jan 9, 2026" in another year. */
  function formatDay(value: Date | string, now = new Date()) {
    const date = parseDate(value);
    const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
    return (
      RELATIVE_DAYS[differenceInCalendarDays(date, now)] ??
      formatDate(date, { month: 'short', day: 'numeric', year })
    );
  }

  function formatTime(date: Date | string) {
    return formatDate(date, { hour: 'numeric', minute: '2-digit' });
  }

  function formatInput(value: number | null | undefined) {
    return toInputText(value, decimalMark);
  }

  return {
    ...preferences,
    formatNumber,
    formatCount,
    formatMoney,
    formatShortMoney,
    getCurrencySymbol,
    formatTemperature,
    formatRange,
    formatTemperatureRange,
    formatCapacity,
    formatDate,
    formatDay,
    formatTime,
    formatInput,
  };
}
