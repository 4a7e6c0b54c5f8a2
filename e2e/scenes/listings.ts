import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { expect } from '@/e2e/support/app';
import {
  connectAccount,
  createEmail,
  enablePublicPage,
  enterCode,
  getListingRow,
  requestCode,
  revokeToken,
  stubApiError,
} from '@/e2e/support/listings';
import { addPhotos, createImageFile } from '@/e2e/support/photos';
import type { Scene } from '@/e2e/support/scenes';

function buildFishRoom() {
  const builder = new FishRoomBuilder();
  const tankId = builder.addTank('Rack A1');
  const addListedGroup = (commonName: string, variant: string, count: number, price: number) =>
    builder.addGroup(
      tankId,
      { unsexed: count },
      { commonName, variant, askingPrice: price, listForSale: true }
    );
  const endlerId = addListedGroup('Endler', 'Tiger', 30, 4);
  addListedGroup('Guppy', 'Moscow Blue', 22, 6);
  addListedGroup('Guppy', 'Red Dragon', 72, 5);
  addListedGroup('Longfin bristlenose pleco', 'Super Red, second-generation show line', 14, 12.5);
  builder.addGroup(tankId, { unsexed: 22 }, { commonName: 'Panda cory' });
  return { records: builder.records, endlerId };
}

export const scenes: Record<string, Scene> = {
  async connecting(app, capture) {
    await app.launch(buildFishRoom().records);
    await app.openFromMore('Online listings');
    await capture('listings-intro');
    await app.tap('Connect an account');
    await capture('listings-email');
    const code = await requestCode(app, createEmail());
    await enterCode(app, code === '000000' ? '111111' : '000000');
    await expect(app.getText(/^That code isn’t right/)).toBeVisible();
    await capture('listings-wrong-code');
    await enterCode(app, code);
    await expect(app.getButton('Publish 4 groups')).toBeEnabled();
    await capture('listings-review');
    await app.tap('Publish 4 groups');
    await enablePublicPage(app);
    await capture('listings-synced');
    await app.tap(/^Public page/);
    await capture('listings-public-page');
    await app.tap('Close');
    await app.tap('Disconnect');
    await capture('listings-account');
    await app.tap('Delete my account');
    await capture('listings-delete-account');
  },

  async failures(app, capture) {
    const { records, endlerId } = buildFishRoom();
    await app.launch(records);
    await stubApiError(app, `/listings/${endlerId}`, 409, { code: 'listing_quota_exceeded' });
    await connectAccount(app);
    await app.tap(getListingRow(app, 'Guppy · Moscow Blue', 'Synced'));
    await stubApiError(app, '/photos', 503, { code: 'redis_unavailable' });
    await addPhotos(app, [createImageFile(1)]);
    await app
      .getButton('Retry photo upload')
      .evaluate((button) => button.scrollIntoView({ block: 'center' }));
    await capture('listings-photo-failed');
    await app.tap('Back');

    await app.page.context().setOffline(true);
    await app.tap(getListingRow(app, 'Panda cory', 'Not listed'));
    await app.tap(app.getByRole('switch', 'List for sale'));
    await app.tap('Back');
    await app.getText('Can’t reach the server').scrollIntoViewIfNeeded();
    await capture('listings-unreachable');

    await revokeToken(app);
    await app.page.context().setOffline(false);
    await expect(app.getButton('Reconnect')).toBeVisible();
    await capture('listings-expired');
  },

  async 'no stock and an unknown listing'(app, capture) {
    await app.launch();
    await connectAccount(app);
    await capture('listings-empty');
    await app.page.evaluate(() =>
      devServices.backend.putListing(devServices.generateId(), {
        commonName: 'Cherry shrimp',
        scientificName: null,
        variant: 'Bloody Mary',
        male: 0,
        female: 0,
        unsexed: 40,
        ageClass: 'adult',
        askingPrice: 2.5,
        currency: 'USD',
        photoKeys: [],
      })
    );
    await app.tap('Sync now');
    await expect(app.getButton(/^Unlist Cherry shrimp/)).toBeVisible();
    await app.getButton(/^Unlist Cherry shrimp/).scrollIntoViewIfNeeded();
    await capture('listings-unknown');
  },
};
