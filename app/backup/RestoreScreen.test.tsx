import { act, fireEvent, screen } from '@testing-library/react-native';

import { createReadableFile } from '@/dev/fakes/memoryFiles';
import {
  buildBackupRoom,
  createDevice,
  deleteAllLogEntries,
  listRecords,
} from '@/dev/testing/backupTesting';
import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { renderApp } from '@/dev/testing/renderApp';
import { createTestServices } from '@/dev/testing/testServices';
import { EMPTY_RECORDS, isEmpty, type Records } from '@/lib/domain/records';
import { createRoom } from '@/lib/domain/rooms/commands';
import { createSnapshotStore } from '@/lib/transfer/backup/snapshots';

const builder = buildBackupRoom();
const backupRecords = builder.records;
builder.runCommand(deleteAllLogEntries, null);
const recordsWithoutLogs = builder.records;

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function chooseBackup(records: Records, editBytes = (bytes: Uint8Array) => bytes) {
  const bytes = await (await createDevice(backupRecords)).exportBytes('zip');
  const filePicker = { pickFile: async () => createReadableFile('backup.zip', editBytes(bytes)) };
  const services = { ...createTestServices(), filePicker };
  const app = await renderApp(records, services);
  await app.openScreen('Restore');
  await pressButton(/^Choose a file/);
  return { ...app, services };
}

it('shows what will change, and changes nothing until it is confirmed', async () => {
  const { getRecords } = await chooseBackup(EMPTY_RECORDS);
  expect(await screen.findByText('0 → 10')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
  expect(isEmpty(getRecords())).toBe(true);

  await pressButton('Restore records');
  await screen.findByText('Your records are restored');
  expect(listRecords(getRecords())).toEqual(listRecords(backupRecords));
});

it('brings deleted logs back when the keeper goes back to the backup', async () => {
  const { getRecords } = await chooseBackup(recordsWithoutLogs);
  fireEvent.press(await screen.findByRole('radio', { name: /^Go back to this backup/ }));
  expect(screen.getByText('Log entries')).toBeOnTheScreen();
  await pressButton('Go back to backup');
  await screen.findByText('Your records are restored');
  expect(getRecords().logEntry.listUndeleted()).toHaveLength(2);
});

it('shows a new preview instead of going back over a change that it did not list', async () => {
  const { runtime, getRecords } = await chooseBackup(recordsWithoutLogs);
  fireEvent.press(await screen.findByRole('radio', { name: /^Go back to this backup/ }));
  await act(() => runtime.recordStore.commit(createRoom, { name: 'Basement' }));
  await pressButton('Go back to backup');
  await screen.findByText('Your records have just changed');
  expect(screen.getByText('1 removed')).toBeOnTheScreen();
  expect(getRecords().room.listUndeleted()).toHaveLength(2);

  await pressButton('Go back to backup');
  await screen.findByText('Your records are restored');
});

it('names the cause when the file is damaged', async () => {
  await chooseBackup(backupRecords, (bytes) => bytes.slice(0, 2000));
  expect(await screen.findByText('That backup is damaged')).toBeOnTheScreen();
});

it('keeps the preview and says so when the phone is full', async () => {
  const { services, getRecords } = await chooseBackup(EMPTY_RECORDS);
  services.storage.isFull = true;
  await pressButton('Restore records');
  expect(await screen.findByText(/has free space/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restore records' })).toBeEnabled();
  expect(isEmpty(getRecords())).toBe(true);
});

it('offers the latest snapshot on a launch with an empty database', async () => {
  const services = createTestServices();
  await createSnapshotStore(services.documents).writeDailySnapshot(backupRecords);
  const { getRecords } = await renderApp(EMPTY_RECORDS, services);
  await pressButton(/^Bring back your records/);
  await pressButton('Restore records');
  await screen.findByText('Your records are restored');
  expect(listRecords(getRecords())).toEqual(listRecords(backupRecords));
});

describe('on a new phone that already has a record', () => {
  async function renderNewPhone() {
    const services = createTestServices();
    await createSnapshotStore(services.documents).writeDailySnapshot(backupRecords);
    const newPhone = new FishRoomBuilder();
    newPhone.addRoom('Basement');
    return renderApp(newPhone.records, services);
  }

  it('adds the offered snapshot to that record, and ends the offer', async () => {
    const { getRecords } = await renderNewPhone();
    await pressButton(/^Bring back your records/);
    await pressButton('Restore records');
    await screen.findByRole('button', { name: /^Zuchtraum Süd,/ });
    expect(getRecords().room.listUndeleted()).toHaveLength(2);
    expect(screen.queryByText('Bring back your records')).toBeNull();
  });

  it('ends the offer when the keeper dismisses it', async () => {
    await renderNewPhone();
    await pressButton('Don’t offer this again');
    expect(screen.queryByText('Bring back your records')).toBeNull();
  });
});
