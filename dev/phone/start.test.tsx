import { createRoom } from '@/lib/domain/rooms/commands';
import { createRuntime } from '@/lib/store/runtime';
import { createTestServices } from '@/dev/testing/testServices';
import { createDeviceServices } from '@/lib/services/expo/deviceServices';

import { startOnPhone } from './start';

jest.mock('@/lib/services/expo/deviceServices', () => ({ createDeviceServices: jest.fn() }));

async function launchApp(dataSetName: string) {
  process.env.EXPO_PUBLIC_DATA_SET = dataSetName;
  const { recordStore } = createRuntime(await startOnPhone(8000));
  await recordStore.open();
  return { recordStore, records: recordStore.state.getState().records };
}

beforeEach(() => jest.mocked(createDeviceServices).mockReturnValue(createTestServices()));
afterEach(() => delete process.env.EXPO_PUBLIC_DATA_SET);

test('a data set that differs from the last one replaces the records', async () => {
  await launchApp('sample');
  expect((await launchApp('small')).records.tank.size).toBe(5);
});

test.each(['empty', ''])('an edit survives a reload with the data set name "%s"', async (name) => {
  const { recordStore } = await launchApp('empty');
  await recordStore.commit(createRoom, { name: 'Garage' });
  expect((await launchApp(name)).records.room.size).toBe(1);
});
