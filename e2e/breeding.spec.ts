import { BreedingFixture } from '@/dev/testing/BreedingFixture';

import { expect, test, type AppDriver } from './support/app';
import { expectHeaderStat, waitForSheetToClose } from './support/stock';

async function saveCount(app: AppDriver, count: number): Promise<void> {
  await app.getField('Count').fill(String(count));
  await app.tap('Save entry');
}

test('a spawn is followed from eggs to sold fry and to an F2 brood', async ({ app }) => {
  test.slow();
  const fixture = new BreedingFixture({ commonName: 'Bristlenose', costEach: 11 });
  fixture.addTank('Tank C');
  await app.launch(fixture.records);

  await test.step('eggs logged in the tank start a brood', async () => {
    await app.openTank('Tank A');
    await app.openTab('Log');
    await app.tap('Add log entry');
    await app.tap(app.getByRole('radio', 'Breeding'));
    await app.tap(app.getByRole('radio', 'Eggs'));
    await expect(app.getButton('Brood, New brood')).toBeVisible();
    await saveCount(app, 60);
    await app.tap('Bristlenose, Tank A · Eggs, day 1, 60 eggs');
  });

  await test.step('the fry hatch, are counted and become stock', async () => {
    await app.tap('Log hatch');
    await saveCount(app, 55);
    await expectHeaderStat(app, 'Of 60 eggs', '92%');
    await app.tap('Count again');
    await saveCount(app, 48);
    await expectHeaderStat(app, 'Of 60 eggs', '80%');
    await app.tap('Add 48 fry to stock');
    await app.tap('Bristlenose, F1 · Tank A · 48 unsexed');
    await expect(app.getText('Generation F1')).toBeVisible();
  });

  await test.step('the grow-out is sexed and the rest is sold', async () => {
    await app.tap('Sex and move');
    await app.getField('Male').fill('4');
    await app.getField('Female').fill('6');
    await app.chooseOption('Males go to', 'Tank B');
    await app.chooseOption('Females go to', 'Tank C');
    await app.tap('Sex and move 10 fish');
    await waitForSheetToClose(app);
    await app.tap('Mark sold');
    await app.getField('Unsexed').fill('38');
    await app.getField('Total price').fill('190');
    await app.tap('Sell 38 fish for $190.00');
    await waitForSheetToClose(app);
  });

  await test.step('the F1 females and males start an F2 brood', async () => {
    await app.tap('Back');
    await app.tap('Bristlenose, F1 · Tank C · 6 females');
    await app.tap('Start a brood');
    await app.chooseOption('Other parent', /F1 · Tank B · 4 males/);
    await expect(app.getText('These fish are siblings')).toBeVisible();
    await app.getField('Count').fill('40');
    await app.tap('Start brood');
    await app.tap('Bristlenose, Tank C · Eggs, day 1, 40 eggs');
    await expect(app.getText('F2 brood · Tank C')).toBeVisible();
  });

  await test.step('the founders show what their line earns', async () => {
    await app.tap('Back');
    await app.tap(/^Parent: Bristlenose/);
    await expect(app.getText('Revenue').locator('..')).toHaveText('Revenue$190.00');
    await expect(app.getText('Balance').locator('..')).toHaveText('Balance$146.00');
  });
});
