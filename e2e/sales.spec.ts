import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { createCounts, StockFixture } from '@/dev/testing/stockFixtures';

import { expect, test, type AppDriver } from './support/app';
import { waitForTransitions } from './support/scenes';
import {
  buildGuppyTank,
  expectCounts,
  expectHeaderStat,
  openGroup,
  waitForSheetToClose,
} from './support/stock';

const DOUBLE_TAP_INTERVAL_MS = 100;

/** Launches with a group of 2 males and 2 females, and sells all four for 20. */
async function sellWholeGroup(app: AppDriver): Promise<void> {
  await app.launch(buildGuppyTank({ male: 2, female: 2 }).records);
  await openGroup(app, 'Guppy');
  await app.tap('Mark sold');
  await app.getField('Male').fill('2');
  await app.getField('Female').fill('2');
  await app.getField('Total price').fill('20');
  await app.tap('Sell 4 fish for $20.00');
  await waitForSheetToClose(app);
}

test('acceptance 5: selling every fish archives the group and records one sale', async ({
  app,
}) => {
  await sellWholeGroup(app);

  await expect(app.getText('Archived')).toBeVisible();
  await app.tap('Back');
  await app.openFromMore('Sales history');
  await expectHeaderStat(app, 'Sale', '1');
  await expectHeaderStat(app, 'Fish sold', '4');
  await expectHeaderStat(app, 'Total', '$20');
  await expect(app.getButton(/^4 Guppy, \$20\.00/)).toBeVisible();
});

test('acceptance 6: undoing a sale within 24 hours reactivates the group', async ({ app }) => {
  await sellWholeGroup(app);
  await app.tap('Back');
  await app.openFromMore('Sales history');

  await app.tap('Undo sale of 4 Guppy');

  await expect(app.getText('No sales yet')).toBeVisible();
  await app.tap('Back');
  await openGroup(app, 'Guppy');
  await expectCounts(app, { male: 2, female: 2, unsexed: 0 });
});

test('tap budget: 15 bags from 15 groups sell at one auction in 35 taps', async ({ app }) => {
  const builder = new FishRoomBuilder();
  const tankId = builder.addTank('Tank A');
  const bagNumbers = Array.from({ length: 15 }, (_, index) => index + 1);
  // The unsold group rules out Select all.
  for (const number of [...bagNumbers, 16]) {
    builder.addGroup(tankId, { unsexed: 20 }, { variant: `Line ${number}` });
  }
  await app.launch(builder.records);

  await app.openTab('Stock');
  await app.longPress(/^Guppy · Line 1,/);
  for (const number of bagNumbers.slice(1)) {
    await app.tap(app.getByRole('checkbox', new RegExp(`^Guppy · Line ${number},`)));
  }
  await app.tap('Mark sold');
  for (const number of bagNumbers) {
    await app.tap(app.getField(`Unsexed, bag ${number}`));
    await app.getField(`Unsexed, bag ${number}`).fill('6');
    await app.page.keyboard.press('Enter');
    await expect(app.getField(`Bag price, bag ${number}`)).toBeFocused();
    await app.getField(`Bag price, bag ${number}`).fill('10');
  }
  await app.tap(app.getByRole('checkbox', 'Club auction'));
  await app.tap('Sell 90 fish for $150.00');

  await expect(app.getText('Sold 90 fish for $150.00')).toBeVisible();
  expect(app.tapCount).toBeLessThanOrEqual(35);
});

test.describe('in America/Los_Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a sale at 20:00 shows under that day', async ({ app }) => {
    await app.page.clock.install({ time: '2027-03-10T20:00:00-08:00' });
    await sellWholeGroup(app);

    await app.page.clock.setSystemTime('2027-03-15T12:00:00-07:00');
    await app.relaunch();
    await app.openFromMore('Sales history');

    await expect(app.getByRole('heading', 'Mar 10')).toBeVisible();
  });
});

test('Mark sold keeps the buyer note and its button in the space above a keyboard', async ({
  app,
}) => {
  await app.launch(buildGuppyTank({ male: 2, female: 2, unsexed: 2 }).records);
  await openGroup(app, 'Guppy');
  // A browser has no on-screen keyboard: this is the height that one leaves on a 360×640 phone.
  await app.page.setViewportSize({ width: 360, height: 360 });

  await app.tap('Mark sold');
  await app.tap(app.getField('Buyer note'));

  await expect(app.getField('Buyer note')).toBeInViewport({ ratio: 0.9 });
  await expect(app.getButton('Sell 1 fish')).toBeInViewport({ ratio: 1 });
});

test('a double tap on a sale’s Undo leaves the next sale alone', async ({ app, page }) => {
  const fixture = new StockFixture(createCounts(0, 0, 10));
  fixture.addSale(createCounts(0, 0, 2));
  fixture.addSale(createCounts(0, 0, 3));
  await app.launch(fixture.records);
  await app.openFromMore('Sales history');
  const undoButtons = app.getButton(/^Undo sale of/);

  await undoButtons.first().hover();
  await page.mouse.down();
  await page.mouse.up();
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  await page.mouse.down();
  await page.mouse.up();

  await expect(app.getText(/^Sale undone/)).toBeVisible();
  await waitForTransitions(app);
  await expect(undoButtons).toHaveCount(1);
});
