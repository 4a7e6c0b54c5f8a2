import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { expect, type AppDriver } from '@/e2e/support/app';
import { setCloudConditions } from '@/e2e/support/cloud';
import type { Scene } from '@/e2e/support/scenes';

function buildRecords() {
  const builder = new FishRoomBuilder();
  builder.addGroup(builder.addTank('Rack A1', { roomId: builder.addRoom('Garage') }), { male: 10 });
  return builder.records;
}

async function syncUntil(app: AppDriver, statusTitle: string) {
  await app.tap('Sync now');
  await expect(app.getText(statusTitle)).toBeVisible();
  await app.getByRole('heading', 'Sync').evaluate((heading) => heading.scrollIntoView());
}

/** Another device's file that has not finished downloading. */
async function writePartialFile(app: AppDriver) {
  await app.page.evaluate(async () => {
    const directory = `devices/${globalThis.devServices.generateId()}`;
    await globalThis.devServices.cloudFiles.createDirectory(directory);
    await globalThis.devServices.cloudFiles.writeText(`${directory}/tank.json`, '{"format"');
  });
}

export const scenes: Record<string, Scene> = {
  async statuses(app, capture) {
    await app.launch(buildRecords());
    await app.openFromMore('Settings');
    await syncUntil(app, 'Up to date');
    await capture('icloud-up-to-date');

    await writePartialFile(app);
    await syncUntil(app, 'Waiting for iCloud');
    await capture('icloud-waiting');

    await app.page.context().setOffline(true);
    await syncUntil(app, 'Offline');
    await capture('icloud-offline');
    await app.page.context().setOffline(false);

    await app.tap(app.getByRole('switch', 'Sync with iCloud'));
    await expect(app.getText('Sync is off')).toBeVisible();
    await capture('icloud-off');
    await app.tap(app.getByRole('switch', 'Sync with iCloud'));

    await setCloudConditions(app, { availability: 'signedOut' });
    await syncUntil(app, 'Signed out of iCloud');
    await capture('icloud-signed-out');

    await app.tap(app.getByRole('switch', 'Sync with iCloud'));
    await setCloudConditions(app, { availability: 'unsupported' });
    await app.tap(app.getByRole('switch', 'Sync with iCloud'));
    await expect(app.getText('Not available on Android')).toBeVisible();
    await capture('icloud-android');
  },

  async 'changed account and full storage'(app, capture) {
    await app.launch(buildRecords());
    await app.openFromMore('Settings');
    await syncUntil(app, 'Up to date');
    await setCloudConditions(app, { accountName: 'other', isFull: true });
    await expect(app.getText('iCloud account changed')).toBeVisible({ timeout: 30_000 });
    await capture('icloud-account-changed');
    await app.tap('Back');
    await app.openTab('Rooms');
    await capture('rooms-icloud-account-changed');
    await app.tap(/^iCloud account changed/);
    await capture('icloud-account-dialog');
    await app.tap('Sync');
    await expect(app.getText('iCloud storage is full')).toBeVisible();
    await capture('rooms-icloud-storage-full');
  },

  async 'first download'(app, capture) {
    await app.launch();
    await writePartialFile(app);
    await expect(app.getText('Getting your records from iCloud…')).toBeVisible();
    await capture('rooms-icloud-first-download');
  },
};
