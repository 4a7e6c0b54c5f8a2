import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@/e2e/support/app';
import {
  chooseBackupFile,
  clearDatabase,
  openRestore,
  reloadWithStorage,
  waitForSnapshot,
} from '@/e2e/support/backup';
import type { Scene } from '@/e2e/support/scenes';

function readFixture(name: string) {
  const directory = path.join(__dirname, '../../lib/transfer/backup/fixtures');
  return readFileSync(path.join(directory, name));
}

export const scenes: Record<string, Scene> = {
  async 'new phone'(app, capture) {
    await app.launch();
    await app.tap('Restore a backup');
    await expect(app.getText('No snapshots yet')).toBeVisible();
    await capture('restore-first-use');
    const buffer = readFixture('backup-v1.zip').subarray(0, 900);
    await chooseBackupFile(app, { name: 'backup.zip', buffer });
    await expect(app.getText('That backup is damaged')).toBeVisible();
    await capture('restore-damaged');
    const name = 'Shoalbook-records-2027-01-05 from the old phone, before the move (copy 2).json';
    await chooseBackupFile(app, { name, buffer: readFixture('backup-v1.json') });
    await expect(app.getButton('Restore records')).toBeVisible();
    await capture('restore-preview-empty-database');
  },

  async snapshots(app, capture) {
    await app.launch('sample');
    await waitForSnapshot(app);
    await openRestore(app);
    await chooseBackupFile(app, {
      name: 'Shoalbook-backup-2027-01-05.zip',
      buffer: readFixture('backup-v1.zip'),
    });
    await app.tap('Restore records');
    await expect(app.getButton(/^Zuchtraum Süd,/)).toBeVisible();
    await app.relaunch();
    await openRestore(app);
    await capture('restore-snapshots');
    await app.tap(/^Daily,/);
    await expect(app.getText('Nothing')).toBeVisible();
    await capture('restore-preview-no-changes');
    await app.tap(app.getByRole('radio', /^Go back to this backup/));
    await capture('restore-preview-go-back');

    await reloadWithStorage(app, { 'records/tank/3': '[{"id":' });
    await expect(app.getText('Your records won’t open')).toBeVisible();
    await capture('recovery-unreadable');
    await app.tap('Go on with what can be read');
    await capture('recovery-confirmation');
    await reloadWithStorage(app, { schemaVersion: '99' });
    await expect(app.getText('Update Shoalbook')).toBeVisible();
    await capture('recovery-newer-version');
    await clearDatabase(app);
    await expect(app.getButton(/^Bring back your records/)).toBeVisible();
    await capture('snapshot-offer');
    await app.tap('Add a room');
    await app.getField(/^Name/).fill('Basement');
    await app.tap('Save room');
    await expect(app.getButton('Don’t offer this again')).toBeVisible();
    await capture('snapshot-offer-with-records');
  },

  async export(app, capture) {
    await app.launch('sample');
    await app.openFromMore('Settings');
    await app.getButton(/^Restore From/).scrollIntoViewIfNeeded();
    await capture('backup-settings');
    // A write that never ends holds the export at its last step.
    await app.page.evaluate(() => {
      devServices.cache.move = () => new Promise(() => undefined);
    });
    await app.tap(/^Save a backup/);
    await app.getButton('Cancel').scrollIntoViewIfNeeded();
    await capture('backup-progress');
  },
};
