import { act, fireEvent, screen } from '@testing-library/react-native';

import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { renderApp } from '@/dev/testing/renderApp';
import { createTestServices } from '@/dev/testing/testServices';

const pressButton = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function openSettings() {
  const services = createTestServices();
  const builder = new FishRoomBuilder();
  builder.addTank('Rack A1');
  await (await renderApp(builder.records, services)).openScreen('Settings');
  return services.cloudFiles;
}

test('Sync now ends with the time of the sync', async () => {
  await openSettings();
  await pressButton('Sync now');
  expect(await screen.findByText('Up to date')).toBeTruthy();
  expect(screen.getByText(/^Last synced: Today, /)).toBeTruthy();
});

test('the switch turns sync off', async () => {
  await openSettings();
  await act(async () => fireEvent.press(screen.getByRole('switch', { name: 'Sync with iCloud' })));
  expect(await screen.findByText('Sync is off')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Sync now' })).toBeNull();
});

test('Android gets an explanation and no switch', async () => {
  const cloudFiles = await openSettings();
  cloudFiles.availability = 'unsupported';
  await pressButton('Sync now');
  expect(await screen.findByText('Not available on Android')).toBeTruthy();
  expect(screen.queryByRole('switch', { name: 'Sync with iCloud' })).toBeNull();
});

test('declining another account writes nothing to it', async () => {
  const cloudFiles = await openSettings();
  await pressButton('Sync now');
  await screen.findByText('Up to date');
  cloudFiles.accountName = 'other';
  await pressButton('Sync now');
  await screen.findByRole('button', { name: 'Use this account…' });
  await pressButton('Use this account…');
  await pressButton('Not now');
  expect(await cloudFiles.listNames('devices')).toEqual([]);
});
