import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/lib/services/locale';

export function readDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    decimalMark: locale.decimalSeparator === ',' ? ',' : '.',
    temperatureUnit: locale.temperatureUnit === 'fahrenheit' ? 'F' : 'C',
    capacityUnit: locale.regionCode === 'US' ? 'USgal' : 'L',
    currency: locale.currencyCode ?? 'USD',
    // expo-localization numbers the weekdays from 1 (Sunday).
    weekStartsOn: ((calendar.firstWeekday ?? 2) - 1) as DeviceLocale['weekStartsOn'],
  };
}
