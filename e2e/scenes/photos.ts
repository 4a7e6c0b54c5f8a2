import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import type { AppDriver } from '@/e2e/support/app';
import {
  addPhotos,
  chooseImageFiles,
  createImageFile,
  DAMAGED_IMAGE,
  denyCamera,
} from '@/e2e/support/photos';
import type { Scene } from '@/e2e/support/scenes';
import { addPhotos as addPhotoRecords } from '@/lib/domain/photos/commands';

async function openPhotosTab(app: AppDriver, missingPhotoCount: number): Promise<void> {
  const builder = new FishRoomBuilder();
  const ownerId = builder.addTank('Show tank', { capacityValue: 240 });
  const photos = Array.from({ length: missingPhotoCount }, () => ({ id: builder.generateId() }));
  builder.runCommand(addPhotoRecords, { ownerType: 'tank', ownerId, photos });
  await app.launch(builder.records);
  await app.openTank('Show tank');
  await app.openTab('Photos');
}

export const scenes: Record<string, Scene> = {
  async adding(app, capture) {
    await openPhotosTab(app, 0);
    await capture('photos-empty');
    await app.tap('Add photo');
    await capture('add-photo');
    await chooseImageFiles(app, [DAMAGED_IMAGE]);
    await capture('add-photo-unreadable');
    await denyCamera(app);
    await app.tap('Take a photo');
    await capture('add-photo-denied');
  },

  async 'groups and log entries'(app, capture) {
    const builder = new FishRoomBuilder();
    builder.addGroup(builder.addTank('Show tank'), { male: 4, female: 6 });
    await app.launch(builder.records);
    await app.openTank('Show tank');
    await app.tap(/^Guppy,/);
    await addPhotos(
      app,
      [0, 1, 2].map((variant) => createImageFile(variant))
    );
    await app.getButton('Add photo').evaluate((tile) => tile.scrollIntoView({ block: 'center' }));
    await capture('photo-strip');
    await app.tap('Back');
    await app.tap('Back');
    await app.tap('Quick log');
    await app.tap('Note');
    await addPhotos(app, [createImageFile(0), createImageFile(3)]);
    await capture('photo-draft');
  },

  async recovering(app, capture) {
    await app.launch('sample');
    const uri = `data:image/png;base64,${createImageFile(0).buffer.toString('base64')}`;
    await app.page.evaluate((value) => sessionStorage.setItem('pendingImageUri', value), uri);
    await app.page.reload();
    await app
      .getButton(/^Add to /)
      .first()
      .waitFor({ timeout: 60_000 });
    await capture('photo-recovered');
  },

  async viewing(app, capture) {
    await openPhotosTab(app, 1);
    await addPhotos(
      app,
      [0, 1, 2, 3, 4].map((variant) => createImageFile(variant))
    );
    await capture('photos-grid');
    await app.tap(app.getButton(/^Photo,/).nth(4));
    await app.tap('Add a caption');
    await app.getField('Caption').fill('Two weeks after the rescape, with the new moss wall');
    await capture('photo-caption');
    await app.tap('Save caption');
    await capture('photo-viewer');
    await app.tap('Next photo');
    await capture('photo-viewer-missing');
  },
};
