import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { Settings } from '@/lib/store/settings';
import { createFormatter, type Formatter } from '@/lib/utils/formatter';

import { createInstanceHook } from './useRuntime';

const FORMAT_SETTINGS = ['temperatureUnit', 'capacityUnit', 'currency'] as const;

const useFormatterStore = createInstanceHook(({ services, settingsStore }) => {
  const buildFormatter = ({ temperatureUnit, capacityUnit, currency }: Settings) =>
    createFormatter({ ...services.locale, temperatureUnit, capacityUnit, currency });
  const store = createStore(() => buildFormatter(settingsStore.state.getState()));
  settingsStore.state.subscribe((settings, previous) => {
    if (FORMAT_SETTINGS.some((key) => settings[key] !== previous[key])) {
      store.setState(buildFormatter(settings), true);
    }
  });
  return store;
});

/** Formats in the device's locale and the keeper's units. */
export function useFormat(): Formatter {
  return useStore(useFormatterStore());
}
