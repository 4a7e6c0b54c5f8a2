import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';

import { expect, test } from './support/app';

test('acceptance 1: a fresh install shows the empty prompt and no records', async ({ app }) => {
  await app.launch();

  await expect(app.getText('Add your first room or tank')).toBeVisible();
  const keys = await app.page.evaluate(() => devServices.storage.getAllKeys());
  expect(keys.filter((key) => key.startsWith('records/'))).toEqual([]);
});

test('acceptance 2: a tank created in °F shows its temperature in both units', async ({ app }) => {
  await app.launch();
  await app.tap('Add a tank');
  await app.getField(/^Name/).fill('Tank A');
  await app.getField('Min').fill('77');
  await app.tap('Save tank');
  await app.openTab('Info');
  await expect(app.getText('77 °F · 25.0 °C')).toBeVisible();

  await app.tap('Edit tank');
  await app.tap(app.getByRole('radio', '°C'));
  await expect(app.getField('Min')).toHaveValue('25');
  await app.tap(app.getByRole('radio', '°F'));
  await expect(app.getField('Min')).toHaveValue('77');
});

test('tap budget: 30 numbered jars take 6 taps', async ({ app }) => {
  const builder = new FishRoomBuilder();
  builder.addRoom('Betta room');
  await app.launch(builder.records);

  await app.tap('Add');
  await app.tap(/^Tank One/);
  await expect(app.getField(/^Name/)).toBeFocused();
  await app.page.keyboard.type('Jar');
  await app.tap(/^Add several like this/);
  await app.tap(app.getField('Number of tanks'));
  await app.getField('Number of tanks').fill('30');
  await app.tap('Add 30 tanks');

  await expect(app.getText('30 tanks · 0 fish')).toBeVisible();
  expect(app.tapCount).toBeLessThanOrEqual(6);
});

test('a room of ten tanks with fish is still there after a restart', async ({ app }) => {
  await app.launch();
  await app.tap('Add a room');
  await app.getField(/^Name/).fill('Garage');
  await app.tap('Save room');
  await app.tap('Add a tank');
  await app.getField(/^Name/).fill('Rack A1');
  await app.getField('Capacity').fill('20');
  await app.tap(/^Add several like this/);
  await app.getField('Number of tanks').fill('10');
  await app.tap('Add 10 tanks');
  await app.openTank('Rack A2');
  await app.tap(app.getButton('Add fish').first());
  await app.getField(/^Species/).fill('Guppy');
  await app.getField('Unsexed').fill('12');
  await app.tap('Save group');
  await expect(app.getButton(/^Guppy, /)).toBeVisible();

  await app.relaunch();

  await expect(app.getButton('Garage, 10 tanks · 200 US gal, 12 fish')).toBeVisible();
});

test('selected tanks move to another room', async ({ app }) => {
  await app.launch('sample');
  await app.tap(/^Shrimp rack,/);
  await app.longPress(/^Cube 1,/);
  await app.tap('Select all');
  await app.tap('Move');
  await app.tap(app.getByRole('radio', 'Garage fish room'));

  await expect(app.getText('No tanks here yet')).toBeVisible();
  await app.tap(app.getByRole('radio', 'Garage fish room'));
  await expect(app.getText(/^9 tanks · /)).toBeVisible();
});

test('swiping a room that holds tanks refuses to delete it', async ({ app }) => {
  await app.launch('sample');
  await app.swipeLeft(/^Shrimp rack,/);
  await app.tap('Delete');

  await expect(app.getText('Move or delete this room’s 2 tanks first.')).toBeVisible();
});

test('a deleted tank can be found and restored', async ({ app }) => {
  await app.launch('sample');
  await app.tap(/^Unassigned,/);
  await app.swipeLeft(/^Quarantine,/);
  await app.tap('Delete');
  await app.tap('Deleted tanks (1)');
  await app.tap('Restore Quarantine');
  await app.tap('Back');

  await expect(app.getButton(/^Quarantine,/)).toBeVisible();
});

test('tanks can be moved to a room that is created on the way', async ({ app }) => {
  const builder = new FishRoomBuilder();
  builder.addTank('Hospital');
  await app.launch(builder.records);
  await app.longPress(/^Hospital,/);
  await app.tap('Move');
  await app.tap('New room');
  await app.getField(/^Name/).fill('Garage');
  await app.tap('Save room');
  await app.tap(app.getByRole('radio', /^Garage/));

  await expect(app.getButton(/^Garage, 1 tank/)).toBeVisible();
});

test('Info shows the capacity as it was entered', async ({ app }) => {
  const builder = new FishRoomBuilder();
  builder.addTank('Pond', { capacityValue: 112.5, capacityUnit: 'L' });
  await app.launch(builder.records);
  await app.openTank('Pond');
  await app.openTab('Info');

  await expect(app.getText('29.7 US gal · 112.5 L')).toBeVisible();
});
