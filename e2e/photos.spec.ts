import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';

import { expect, test } from './support/app';
import { addPhotos, createImageFile, denyCamera } from './support/photos';

test.beforeEach(async ({ app }) => {
  const builder = new FishRoomBuilder();
  builder.addTank('Tank A');
  await app.launch(builder.records);
  await app.openTank('Tank A');
  await app.openTab('Photos');
});

test('acceptance 12: a denied camera shows the explanation and the settings link', async ({
  app,
  page,
}) => {
  await denyCamera(app);
  await app.tap('Add photo');
  await app.tap('Take a photo');

  await expect(app.getText('Camera access is off')).toBeVisible();
  await expect(app.getText(/allow Shoalbook to use the camera/)).toBeVisible();
  const dialogMessages: string[] = [];
  page.once('dialog', (dialog) => {
    dialogMessages.push(dialog.message());
    void dialog.dismiss();
  });
  await app.tap('Open settings');
  await expect.poll(() => dialogMessages).toEqual([expect.stringContaining('system settings')]);
});

test('photos and a caption survive a relaunch', async ({ app }) => {
  await addPhotos(app, [createImageFile(0), createImageFile(1)]);
  await app.tap(app.getButton(/^Photo,/).first());
  await app.tap('Add a caption');
  await app.getField('Caption').fill('After the rescape');
  await app.tap('Save caption');
  await expect(app.getButton('Edit caption, After the rescape')).toBeVisible();

  await app.relaunch();
  await app.openTank('Tank A');
  await app.openTab('Photos');

  await expect(app.getButton(/^Photo,/)).toHaveCount(2);
  const image = app.getButton(/^Photo, After the rescape/).locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 480);
});

test('the viewer opens at the tapped photo and pages by swipe', async ({ app, page }) => {
  await addPhotos(
    app,
    [0, 1, 2].map((variant) => createImageFile(variant))
  );
  await app.tap(app.getButton(/^Photo,/).nth(1));
  await expect(app.getText(/2 of 3$/)).toBeVisible();

  await app.swipeLeft(page.getByTestId('zoomable-content').nth(1));

  await expect(app.getText(/3 of 3$/)).toBeVisible();
});

test('a double tap zooms the photo', async ({ app, page }) => {
  await addPhotos(app, [createImageFile(0)]);
  await app.tap(/^Photo,/);
  const content = page.getByTestId('zoomable-content');

  await content.dblclick({ delay: 30 });

  await expect(content).toHaveCSS('transform', /^matrix\(2\.5,/);
});

test('a note is saved with the photos that its form kept', async ({ app }) => {
  await app.tap('Back');
  await app.tap('Quick log');
  await app.tap('Note');
  await addPhotos(app, [createImageFile(0), createImageFile(1)]);
  await app.tap('Remove photo 1');
  await app.tap(/^Save/);

  await app.openTank('Tank A');
  await app.openTab('Photos');

  await expect(app.getButton(/^Photo,/).locator('img')).toHaveJSProperty('naturalWidth', 480);
});
