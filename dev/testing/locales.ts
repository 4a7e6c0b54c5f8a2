import type { DeviceLocale } from '@/lib/services/locale';

export const US_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  decimalMark: '.',
  temperatureUnit: 'F',
  capacityUnit: 'USgal',
  currency: 'USD',
  weekStartsOn: 0,
};

export const GERMAN_LOCALE: DeviceLocale = {
  languageTag: 'de-DE',
  decimalMark: ',',
  temperatureUnit: 'C',
  capacityUnit: 'L',
  currency: 'EUR',
  weekStartsOn: 1,
};
