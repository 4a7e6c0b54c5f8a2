import { readFileSync } from 'node:fs';
import path from 'node:path';

import { unzipSync } from 'fflate';

import { expect, test } from './support/app';
import {
  chooseBackupFile,
  clearDatabase,
  downloadFile,
  openRestore,
  reloadWithStorage,
  waitForSnapshot,
} from './support/backup';

const FIXTURE_PATH = path.join(__dirname, '../lib/transfer/backup/fixtures/backup-v1.zip');

function unpackBackup(buffer: Buffer) {
  const { 'records.json': document, ...photos } = unzipSync(buffer);
  // The first line is the header, which holds the time of the export.
  const recordLines = Buffer.from(document ?? [])
    .toString()
    .split('\n')
    .slice(1);
  return { recordLines, photos };
}

test('a ZIP backup brings equal records and photos to a new phone', async ({ app }) => {
  await app.launch('sample');
  await openRestore(app);
  await chooseBackupFile(app, { name: 'photos.zip', buffer: readFileSync(FIXTURE_PATH) });
  await app.tap('Restore records');
  await expect(app.getButton(/^Zuchtraum Süd,/)).toBeVisible();
  await app.openFromMore('Settings');
  const backup = await downloadFile(app, /^Save a backup/);

  await app.launch(undefined, 'new-phone');
  await app.tap('Restore a backup');
  await chooseBackupFile(app, backup);
  await app.tap('Restore records');
  await expect(app.getButton(/^Garage fish room,/)).toBeVisible();
  await app.relaunch();
  await app.openFromMore('Settings');
  const restored = unpackBackup((await downloadFile(app, /^Save a backup/)).buffer);

  expect(Object.keys(restored.photos).length).toBeGreaterThanOrEqual(2);
  expect(restored).toEqual(unpackBackup(backup.buffer));
});

test('the daily snapshot repairs a damaged database and refills an empty one', async ({ app }) => {
  await app.launch('sample');
  await waitForSnapshot(app);

  await reloadWithStorage(app, { 'records/logEntry/7': '[{"id":' });
  await app.tap(/^Daily, Today/);
  await app.tap('Restore records');
  await expect(app.getButton(/^Garage fish room,/)).toBeVisible();

  await clearDatabase(app);
  await app.tap(/^Bring back your records/);
  await app.tap('Restore records');
  await expect(app.getButton(/^Garage fish room,/)).toBeVisible();
});
