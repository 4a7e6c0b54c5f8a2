import type { Scene } from '@/e2e/support/scenes';

export const scenes: Record<string, Scene> = {
  async 'printing and scanning'(app, capture) {
    await app.launch('sample');
    await app.openFromMore('Tank labels');
    await app.tap(app.getByRole('radio', 'Garage fish room'));
    await capture('labels');
    await app.tap('Scan a tank label');
    await capture('scan');
    await app.getField('Code in view').fill('https://example.com');
    await capture('scan-unknown-code');
    await app.tap('Close');
    await app.page.evaluate(() => (devServices.scanner.isAllowed = false));
    await app.tap('Scan a tank label');
    await capture('scan-denied');
  },

  async 'no tanks'(app, capture) {
    await app.launch();
    await app.openFromMore('Tank labels');
    await capture('labels-empty');
    const link = 'shoalbook://tanks/00000000-0000-4000-8000-000000000000';
    await app.page.evaluate((url) => devServices.links.openUrl(url), link);
    await capture('tank-unknown');
  },
};
