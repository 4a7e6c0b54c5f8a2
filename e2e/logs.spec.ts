import { subDays } from 'date-fns/subDays';

import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';

import { expect, test, type AppDriver } from './support/app';
import { buildFiveYearLog, openLogTab } from './support/logs';

/** A room of 26 tanks, of which "Tank 2" holds two groups and has one water test. */
function buildRoom() {
  const builder = new FishRoomBuilder();
  const roomId = builder.addRoom('Garage');
  for (let tankNumber = 1; tankNumber <= 26; tankNumber++) {
    const tankId = builder.addTank(`Tank ${tankNumber}`, { roomId });
    if (tankNumber !== 2) continue;
    builder.addGroup(tankId, { male: 8, female: 14 }, { variant: 'Moscow Blue', askingPrice: 6 });
    builder.addGroup(tankId, { unsexed: 20 }, { commonName: 'Panda cory' });
    builder.addLogEntry(tankId, { ph: 7.2, date: subDays(builder.now, 3).toISOString() });
  }
  return builder.records;
}

/** Leaves the app on the Rooms tab with "Tank 2" as the last used tank and no taps counted. */
async function launchWithLastTank(app: AppDriver) {
  await app.launch(buildRoom());
  await app.openTank('Tank 2', 'Garage');
  await app.tap('Back');
  await app.tap('Back');
  app.tapCount = 0;
}

test('tap budget: a water change in the last used tank takes 2 taps', async ({ app }) => {
  await launchWithLastTank(app);
  await app.tap('Quick log');
  await app.tap('30% water change');
  await expect(app.getText('30% water change logged in Tank 2')).toBeVisible();
  expect(app.tapCount).toBe(2);

  await app.relaunch();
  await openLogTab(app, 'Tank 2', 'Garage');
  await expect(app.getButton('30% water change, Today')).toHaveCount(1);
});

test('tap budget: a water change in any tank takes 4 taps', async ({ app }) => {
  await app.launch(buildRoom());
  await app.tap('Quick log');
  await app.tap(/^Tank,/);
  await app.tap(app.getByRole('radio', /^Tank 7\b/));
  await app.tap('50% water change');
  await expect(app.getText('50% water change logged in Tank 7')).toBeVisible();
  expect(app.tapCount).toBe(4);
});

test('tap budget: a water change in all 26 tanks of a room takes 5 taps', async ({ app }) => {
  await app.launch(buildRoom());
  await app.tap(/^Garage,/);
  await app.longPress(/^Tank 1,/);
  await app.tap('Select all');
  await app.tap('Log');
  await app.tap('25% water change');
  await expect(app.getText('25% water change logged in 26 tanks')).toBeVisible();
  expect(app.tapCount).toBe(5);
  await expect(app.getText('Changed today').first()).toBeVisible();

  await app.tap('Undo');
  await expect(app.getText('Changed today')).toHaveCount(0);
});

test('tap budget: selling one fish from the last used tank takes 4 taps', async ({ app }) => {
  await launchWithLastTank(app);
  await app.tap('Quick log');
  await app.tap('Sale');
  await app.tap(/^Guppy · Moscow Blue,/);
  await app.tap(/^Sell 1 fish/);
  expect(app.tapCount).toBe(4);

  await openLogTab(app, 'Tank 2', 'Garage');
  await expect(app.getButton(/^Sold 1 \w+ for \$6\.00, Guppy · Moscow Blue/)).toBeVisible();
});

test('tap budget: one loss in the last used tank takes 4 taps', async ({ app }) => {
  await launchWithLastTank(app);
  await app.tap('Quick log');
  await app.tap('Loss');
  await app.tap(/^Panda cory,/);
  await app.tap(/^Record/);
  expect(app.tapCount).toBe(4);

  await openLogTab(app, 'Tank 2', 'Garage');
  await expect(app.getButton(/^Lost 1 unsexed, Panda cory/)).toBeVisible();
});

test('a wrong water test can be corrected and deleted', async ({ app }) => {
  await launchWithLastTank(app);
  await app.tap('Quick log');
  await app.tap('Water test');
  await app.getField('Nitrite').fill('0,5');
  await app.tap('Save entry');
  await app.tap(/^Garage,/);
  await expect(app.getText('Nitrite 0.5 ppm')).toBeVisible();

  await openLogTab(app, 'Tank 2');
  await app.tap(/^Water test, Nitrite 0.5 ppm is out of range/);
  await app.getField('Nitrite').fill('0');
  await app.tap('Save entry');
  await expect(app.getText('In range')).toBeVisible();

  await app.swipeLeft(/^Water test, Nitrite/);
  await app.tap('Delete');
  await expect(app.getButton(/^Water test, Nitrite/)).toHaveCount(0);
});

test('a tap on a five-year chart shows the exact value of a spike', async ({ app }) => {
  await app.launch(buildFiveYearLog());
  await openLogTab(app, 'Display');
  await app.tap(app.getByRole('radio', 'All time'));
  await app.getByRole('slider', 'pH chart').tap({ position: { x: 148, y: 22 } });
  await expect(app.getText('8.2')).toBeVisible();
  await expect(app.getText('Too high')).toBeVisible();
});
