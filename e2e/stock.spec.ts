import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';

import { expect, test } from './support/app';
import { waitForTransitions } from './support/scenes';
import {
  buildGuppyTank,
  closeSheet,
  expectCounts,
  openGroup,
  waitForSheetToClose,
} from './support/stock';

test('acceptance 3: a gender change keeps the total', async ({ app }) => {
  await app.launch(buildGuppyTank({ unsexed: 10 }).records);
  await openGroup(app, 'Guppy');

  await app.tap('Change gender');
  await app.getField('Male').fill('3');
  await app.tap('Change 3 fish');

  await waitForSheetToClose(app);
  await expectCounts(app, { male: 3, female: 0, unsexed: 7 });
  await expect(app.getButton(/^Changed from unsexed to 3 males, .*leaving 10 fish$/)).toBeVisible();
});

test('acceptance 4: a gender change over the limit is rejected', async ({ app }) => {
  await app.launch(buildGuppyTank({ male: 3, unsexed: 7 }).records);
  await openGroup(app, 'Guppy');

  await app.tap('Change gender');
  await app.tap(app.getByRole('radio', '3 males'));
  await app.getField('Female').fill('8');
  await app.tap('Change 8 fish');

  await expect(app.getText('This group has only 3 males.')).toBeVisible();
  await closeSheet(app, { isDirty: true });
  await expectCounts(app, { male: 3, female: 0, unsexed: 7 });
});

test('acceptance 7: three groups move to one tank in bulk', async ({ app }) => {
  const builder = new FishRoomBuilder();
  const tankId = builder.addTank('Tank A');
  const names = ['Guppy', 'Molly', 'Platy'];
  names.forEach((commonName) => builder.addGroup(tankId, { unsexed: 5 }, { commonName }));
  builder.addTank('Tank B');
  await app.launch(builder.records);
  await app.openTab('Stock');

  await app.longPress(/^Guppy,/);
  await app.tap(app.getByRole('checkbox', /^Molly,/));
  await app.tap(app.getByRole('checkbox', /^Platy,/));
  await app.tap('Move');
  await app.chooseOption('To tank', /^Tank B/);
  await app.tap('Move 3 groups');

  await app.openTab('Rooms');
  await app.openTank('Tank B');
  for (const name of names) await expect(app.getButton(new RegExp(`^${name},`))).toBeVisible();
});

test('a group added with a looked-up species is still there after a relaunch', async ({ app }) => {
  const builder = new FishRoomBuilder();
  builder.addTank('Tank A');
  await app.launch(builder.records);
  await app.openTank('Tank A');

  await app.tap('Add fish');
  await app.getField('Species').fill('neon tetras');
  await app.tap('Neon tetra, Paracheirodon innesi');
  await app.getField('Unsexed').fill('12');
  await app.tap('Save group');
  await expect(app.getButton('Neon tetra, Adult, 12 unsexed')).toBeVisible();

  await app.relaunch();
  await openGroup(app, 'Neon tetra');
  await expect(app.getText('Paracheirodon innesi · Adult')).toBeVisible();
});

test('a group deleted by a swipe returns with Undo', async ({ app }) => {
  await app.launch(buildGuppyTank({ unsexed: 10 }).records);
  await app.openTank('Tank A');

  await app.swipeLeft(/^Guppy,/);
  await app.tap('Delete');
  await expect(app.getText('No fish in this tank')).toBeVisible();
  await app.tap('Undo');

  await expect(app.getButton('Guppy, Adult, 10 unsexed')).toBeVisible();
});

test('a sheet keeps its button on screen when the window shrinks', async ({ app, page }) => {
  await app.launch(buildGuppyTank({ male: 2, female: 2, unsexed: 2 }).records);
  await openGroup(app, 'Guppy');
  await app.tap('Mark sold');
  await expect(app.getButton(/^Sell /)).toBeInViewport({ ratio: 1 });
  await waitForTransitions(app);
  await page.setViewportSize({ width: 844, height: 390 });
  await waitForTransitions(app);
  await expect(app.getButton(/^Sell /)).toBeInViewport({ ratio: 1 });
});

test('Save and add another returns to the species field for the next group', async ({ app }) => {
  await app.launch(buildGuppyTank({ male: 1 }).records);
  await app.openTank('Tank A');
  await app.tap('Add fish');
  await app.getField('Species').fill('Pond mix');
  await app.getField('Unsexed').fill('10');
  await app.tap('Save and add another');
  await expect(app.getField('Species')).toBeFocused();
  await app.getField('Species').fill('Feeder mix');
  await app.getField('Unsexed').fill('5');
  await app.tap('Save group');

  await expect(app.getButton(/^(Pond|Feeder) mix,/)).toHaveCount(2);
});

test('the group form asks for another tank when its own is removed', async ({ app }) => {
  await app.launch(buildGuppyTank({ male: 1 }).records);
  await app.tap('Add');
  await app.tap(/^Tank\b(?! A)/);
  await app.getField(/^Name/).fill('Tank B');
  await app.tap('Save tank');
  await app.tap('Add fish');
  await app.tap('Undo');
  await app.getField('Species').fill('Pond mix');
  await app.getField('Unsexed').fill('10');
  await app.chooseOption('Tank', 'Tank A');
  await app.tap('Save group');

  await expect(app.getText('Added 10 Pond mix')).toBeVisible();
});
