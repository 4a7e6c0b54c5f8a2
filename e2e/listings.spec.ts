import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';

import { AppDriver, expect, test } from './support/app';
import {
  connectAccount,
  createEmail,
  enablePublicPage,
  enterCode,
  fetchPageHtml,
  getListingRow,
  requestCode,
  revokeToken,
} from './support/listings';
import { addPhotos, createImageFile } from './support/photos';
import { buildGuppyTank, waitForSheetToClose } from './support/stock';

function buildListedGuppies() {
  const builder = new FishRoomBuilder();
  builder.addGroup(builder.addTank('Tank A'), { male: 10 }, { listForSale: true, askingPrice: 5 });
  return builder.records;
}

test('acceptance 11: a group listed while the server is unreachable is pending, then synced', async ({
  app,
  context,
}) => {
  await app.launch(buildGuppyTank({ male: 10 }).records);
  await connectAccount(app);
  await app.tap(getListingRow(app, 'Guppy', 'Not listed'));

  await context.setOffline(true);
  await app.tap(app.getByRole('switch', 'List for sale'));
  await expect(app.getButton(/^Online listing.*Waiting for a connection.*Pending/)).toBeVisible();

  await context.setOffline(false);
  await expect(app.getButton(/^Online listing.*Synced/)).toBeVisible();
});

test('a sale changes the count on the public page', async ({ app }) => {
  await app.launch(buildListedGuppies());
  await connectAccount(app);
  const pageUrl = await enablePublicPage(app);
  expect(await fetchPageHtml(pageUrl)).toContain('10 available');

  await app.tap(getListingRow(app, 'Guppy', 'Synced'));
  await app.tap('Mark sold');
  await app.getField('Male').fill('3');
  await app.tap(/^Sell 3 fish/);
  await waitForSheetToClose(app);

  await expect.poll(() => fetchPageHtml(pageUrl)).toContain('7 available');
});

test('a photo of a listed group reaches the public page', async ({ app, context }) => {
  await app.launch(buildListedGuppies());
  await connectAccount(app);
  const pageUrl = await enablePublicPage(app);

  await app.tap(getListingRow(app, 'Guppy', 'Synced'));
  await addPhotos(app, [createImageFile(1)]);

  await expect.poll(() => fetchPageHtml(pageUrl), { timeout: 30_000 }).toContain('<img');
  const publicPage = await context.newPage();
  await publicPage.goto(pageUrl);
  await expect(publicPage.locator('img')).toHaveJSProperty('naturalWidth', 640);
});

test('a revoked token shows Reconnect, and reconnecting resumes the sync', async ({ app }) => {
  const email = createEmail();
  await app.launch(buildListedGuppies());
  await connectAccount(app, email);

  await revokeToken(app);
  await app.tap('Reconnect');
  await enterCode(app, await requestCode(app, email));

  await app.tap('Sync now');
  await expect(app.getText('Listings are up to date')).toBeVisible();
});

test('a listing from another device appears without a refresh', async ({ app, browser }) => {
  const email = createEmail();
  await app.launch();
  await connectAccount(app, email);

  const otherApp = new AppDriver(await (await browser.newContext()).newPage());
  await otherApp.launch(buildListedGuppies());
  await connectAccount(otherApp, email);

  await expect(app.getButton('Unlist Guppy')).toBeVisible();
  await otherApp.page.context().close();
});
