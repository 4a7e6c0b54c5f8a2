import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';

import { expect, test, type AppDriver } from './support/app';

const NOW = new Date('2027-03-10T12:30:00-05:00');
const YESTERDAY = new Date('2027-03-09T09:00:00-05:00');

async function launchWithOverdueWaterChange(app: AppDriver): Promise<void> {
  const builder = new FishRoomBuilder(NOW);
  builder.addReminder('Water change', YESTERDAY, {
    tankId: builder.addTank('Tank A'),
    repeat: 'weekly',
    createsMaintenance: true,
    waterChangePct: 30,
  });
  await app.launch(builder.records);
}

test.beforeEach(({ page }) => page.clock.setSystemTime(NOW));

test('acceptance 8: completing an overdue weekly reminder makes it due 7 days after the old date', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTab('Reminders');
  await app.tap('Add reminder');
  await app.getField(/^Title/).fill('Rinse filter');
  await app.tap(/^Due, /);
  await page.locator('input[type=date]').fill('2027-03-09');
  await app.tap('Done');
  await app.tap(app.getByRole('radio', 'Weekly'));
  await app.tap('Save reminder');
  await expect(app.getButton('Rinse filter, Weekly, Yesterday, Overdue')).toBeVisible();

  await app.tap(app.getByRole('checkbox', 'Complete Rinse filter'));

  await expect(app.getText('Overdue')).toHaveCount(0);
  await app.tap('Rinse filter, Weekly, Tue');
  await expect(app.getText(/^Mar 16, 1:00\sPM$/)).toBeVisible();
});

test('tap budget: completing a due reminder and logging its maintenance takes 2 taps', async ({
  app,
}) => {
  await launchWithOverdueWaterChange(app);

  await app.openTab('Reminders');
  await app.tap(app.getByRole('checkbox', 'Complete Water change 30% in Tank A'));

  await expect(app.getText('Done and logged · Next: Mar 16')).toBeVisible();
  expect(app.tapCount).toBeLessThanOrEqual(2);
  await app.openTab('Rooms');
  await app.openTank('Tank A');
  await app.openTab('Log');
  await expect(app.getText(/30%/).first()).toBeVisible();
});

test('a swiped reminder can be snoozed', async ({ app }) => {
  await launchWithOverdueWaterChange(app);
  await app.tap(/^1 reminder overdue/);

  await app.swipeLeft(/^Water change 30%,/);
  await app.tap('Snooze');
  await app.tap(/^1 day,/);

  await expect(app.getButton('Water change 30%, Tank A, Weekly, Snoozed, Tomorrow')).toBeVisible();
});
