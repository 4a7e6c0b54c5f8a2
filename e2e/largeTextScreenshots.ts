import { test } from './support/app';
import { listScenes, saveScreenshot, SCENE_TIMEOUT_MS, SMALL_VIEWPORT } from './support/scenes';

test.describe.configure({ timeout: SCENE_TIMEOUT_MS });
test.use({ viewport: SMALL_VIEWPORT, colorScheme: 'dark' });

for (const [title, scene] of listScenes()) {
  test(title, async ({ app, page }) => {
    await page.addInitScript('globalThis.devFontScale = 2');
    await scene(app, (name) => saveScreenshot(app, 'large-text', name));
  });
}
