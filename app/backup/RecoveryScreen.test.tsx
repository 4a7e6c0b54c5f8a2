import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildBackupRoom, listRecords } from '@/dev/testing/backupTesting';
import { renderApp } from '@/dev/testing/renderApp';
import { createTestServices } from '@/dev/testing/testServices';
import { createSnapshotStore } from '@/lib/transfer/backup/snapshots';

const { records } = buildBackupRoom();
/** No record of the fixture falls into this shard, so seeding does not overwrite it. */
const DAMAGED_KEY = 'records/logEntry/0';

async function renderRecovery(key = DAMAGED_KEY, value = '[') {
  const services = createTestServices();
  services.storage.values.set(key, value);
  await createSnapshotStore(services.documents).writeDailySnapshot(records);
  return { ...(await renderApp(records, services)), services };
}

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

it('opens the app when a retry succeeds', async () => {
  const { services } = await renderRecovery();
  await pressButton('Try again');
  expect(await screen.findByText('Your records still can’t be opened.')).toBeOnTheScreen();
  services.storage.values.delete(DAMAGED_KEY);
  await pressButton('Try again');
  expect(await screen.findByRole('button', { name: /^Zuchtraum Süd,/ })).toBeOnTheScreen();
});

it('opens the app after a snapshot is restored', async () => {
  const { getRecords } = await renderRecovery();
  await pressButton(/^Daily,/);
  await pressButton('Restore records');
  await screen.findByRole('button', { name: /^Zuchtraum Süd,/ });
  expect(listRecords(getRecords())).toEqual(listRecords(records));
});

it('goes on with the readable records after a confirmation', async () => {
  const { getRecords } = await renderRecovery();
  await pressButton('Go on with what can be read');
  await pressButton('Go on');
  await screen.findByRole('button', { name: /^Zuchtraum Süd,/ });
  expect(listRecords(getRecords())).toEqual(listRecords(records));
});

it('asks for an update when the database is newer, and shares what is stored', async () => {
  const { services } = await renderRecovery('schemaVersion', '99');
  expect(screen.getByText('Update Shoalbook')).toBeOnTheScreen();
  await pressButton('Export what is stored');
  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ mimeType: 'application/zip' })
    )
  );
  expect(services.storage.values.get('schemaVersion')).toBe('99');
});
