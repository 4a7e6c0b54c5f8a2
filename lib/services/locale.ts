import type { FormatPreferences } from '@/lib/utils/formatter';

/** The device's regional settings. The units and currency are defaults for the keeper's own. */
export interface DeviceLocale extends FormatPreferences {
  /** 0 is Sunday. */
  weekStartsOn: 0 | 1 | 2 | 3 | 4 | 5 | 6;
}
