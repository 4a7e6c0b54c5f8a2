import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildBackupRoom } from '@/dev/testing/backupTesting';
import { renderApp } from '@/dev/testing/renderApp';
import { createTestServices } from '@/dev/testing/testServices';

const { records } = buildBackupRoom();

async function openSettings() {
  const services = createTestServices();
  await (await renderApp(records, services)).openScreen('Settings');
  return services;
}

const pressButton = (name: string | RegExp) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

it('shares the JSON export', async () => {
  const { sharing } = await openSettings();
  await pressButton(/^Export records/);
  await waitFor(() =>
    expect(sharing.shareFile).toHaveBeenCalledWith({
      uri: expect.any(String),
      name: expect.stringMatching(/^Shoalbook-records-\d{4}-\d\d-\d\d\.json$/),
      mimeType: 'application/json',
    })
  );
});

it('says how many photos a backup leaves out', async () => {
  await openSettings();
  await pressButton(/^Save a backup/);
  expect(await screen.findByText(/leaves out 2 photos/)).toBeOnTheScreen();
});

it('shares nothing after Cancel', async () => {
  const { sharing, cache } = await openSettings();
  let resumeExport = () => {};
  jest
    .spyOn(cache, 'remove')
    .mockReturnValueOnce(new Promise((resolve) => (resumeExport = resolve)));
  await pressButton(/^Save a backup/);
  await pressButton('Cancel');
  await act(async () => resumeExport());
  await screen.findByRole('button', { name: /^Save a backup/ });
  expect(sharing.shareFile).not.toHaveBeenCalled();
});

it('says so when the phone is full', async () => {
  const { cache } = await openSettings();
  cache.isFull = true;
  await pressButton(/^Save a backup/);
  expect(await screen.findByText(/has free space/)).toBeOnTheScreen();
});
