import { act, render } from '@testing-library/react-native';

import { AppRoot } from '@/app/App';
import { navigationRef } from '@/app/navigation/navigationRef';
import { EMPTY_RECORDS, type Records } from '@/lib/domain/records';
import type { Services } from '@/lib/services/services';
import { createRuntime } from '@/lib/store/runtime';
import { serializeShards } from '@/lib/store/shards';

import { createTestServices } from './testServices';

/** Renders the whole app over in-memory services, on the Rooms tab. */
export async function renderApp(
  records: Records = EMPTY_RECORDS,
  services: Services = createTestServices()
) {
  await services.storage.setMany(await serializeShards(records, EMPTY_RECORDS));
  const runtime = createRuntime(services);
  await runtime.recordStore.open();
  render(<AppRoot runtime={runtime} />);
  await act(() => runtime.settingsStore.load());
  return {
    runtime,
    getRecords: () => runtime.recordStore.state.getState().records,
    openScreen: (name: keyof ReactNavigation.RootParamList, params?: object) =>
      act(async () => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } })),
  };
}
