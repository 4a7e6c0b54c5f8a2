import type { TankOrder } from '@/lib/domain/tanks/search';
import type { KeyValueStorage } from '@/lib/services/keyValueStorage';
import type { DeviceLocale } from '@/lib/services/locale';
import type { CapacityUnit, TemperatureUnit } from '@/lib/utils/units';

import { createDeviceStore, type DeviceStore } from './deviceStore';

export interface Settings {
  temperatureUnit: TemperatureUnit;
  capacityUnit: CapacityUnit;
  currency: string;
  appearance: 'system' | 'light' | 'dark';
  tankOrder: TankOrder;
  areNotificationsEnabled: boolean;
  /** The tank that was last opened or changed; it may have been deleted since. */
  lastTankId: string | null;
}

export function createSettingsStore(
  storage: KeyValueStorage,
  locale: DeviceLocale
): DeviceStore<Settings> {
  return createDeviceStore<Settings>(storage, 'settings', {
    temperatureUnit: locale.temperatureUnit,
    capacityUnit: locale.capacityUnit,
    currency: locale.currency,
    appearance: 'system',
    tankOrder: 'name',
    areNotificationsEnabled: true,
    lastTankId: null,
  });
}
