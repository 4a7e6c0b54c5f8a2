import { screen, userEvent } from '@testing-library/react-native';

import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { renderApp } from '@/dev/testing/renderApp';
import { createSettingsStore } from '@/lib/store/settings';

test('tanks are shown in the chosen units', async () => {
  const builder = new FishRoomBuilder();
  builder.addTank('A1', { capacityValue: 20, capacityUnit: 'USgal', tempMinC: 25, tempMaxC: 27 });
  const { openScreen } = await renderApp(builder.records);
  await openScreen('Settings');

  await userEvent.press(screen.getByRole('radio', { name: '°C' }));
  await userEvent.press(screen.getByRole('radio', { name: 'L' }));
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('75.7 L · 25–\u206027 °C')).toBeOnTheScreen();
});

test('the appearance is stored for the next launch', async () => {
  const { openScreen, runtime } = await renderApp();
  await openScreen('Settings');
  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  const nextLaunchStore = createSettingsStore(runtime.services.storage, runtime.services.locale);
  await nextLaunchStore.load();

  expect(nextLaunchStore.state.getState().appearance).toBe('dark');
});
