import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import type { AppDriver } from '@/e2e/support/app';
import type { Scene } from '@/e2e/support/scenes';

async function answerNotificationPrompt(app: AppDriver, result: 'granted' | 'denied') {
  await app.page.evaluate((value) => void (devServices.notifications.promptResult = value), result);
  await app.tap(/^Allow notifications/);
}

export const scenes: Record<string, Scene> = {
  async 'first use'(app, capture) {
    await app.launch();
    await app.openTab('Reminders');
    await capture('reminders-empty');
    await app.tap(app.getByRole('radio', /0 reminders$/).nth(2));
    await capture('reminders-day-empty');
    await app.tap('Add a reminder');
    await app.tap('Save reminder');
    await capture('reminder-form-error');
  },

  async 'daily use'(app, capture) {
    await app.launch('sample');
    await app.openTab('Reminders');
    await capture('reminders-permission');
    await answerNotificationPrompt(app, 'granted');
    await capture('reminders');
    await app.tap(/^Water change.*Overdue$/);
    await capture('reminder-form');
    await app.getButton('Delete reminder').scrollIntoViewIfNeeded();
    await capture('reminder-form-maintenance');
    await app.tap('Close');
    await app.swipeLeft(/^Water change.*Overdue$/);
    await capture('reminders-swipe');
    await app.tap('Snooze');
    await capture('reminder-snooze');
    await app.tap(/^1 day,/);
    await app.tap(app.getByRole('radio', /reminders?$/).nth(5));
    await capture('reminders-day');
  },

  async done(app, capture) {
    const builder = new FishRoomBuilder();
    builder.addReminder('Feed the fry', builder.now, { repeat: 'daily' });
    builder.addReminder('Order brine shrimp eggs', builder.now, { done: true });
    await app.launch(builder.records);
    await app.openTab('Reminders');
    await answerNotificationPrompt(app, 'granted');
    await capture('reminders-done');
  },

  async 'long names and blocked notifications'(app, capture) {
    const builder = new FishRoomBuilder();
    const tankId = builder.addTank('Grow-out for the second generation of long-finned super reds');
    const title = 'Rinse both sponge filters in old tank water and check the airline for kinks';
    builder.addReminder(title, new Date(2026, 0, 5), { tankId, repeat: 'everyNDays', everyN: 120 });
    await app.launch(builder.records);
    await app.openTab('Reminders');
    await answerNotificationPrompt(app, 'denied');
    await capture('reminders-blocked');
    await app.openFromMore('Settings');
    await app.getButton(/^Notifications are blocked/).scrollIntoViewIfNeeded();
    await capture('settings-notifications-blocked');
  },
};
