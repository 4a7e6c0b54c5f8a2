import { test } from './support/app';
import { listScenes, saveScreenshot, SCENE_TIMEOUT_MS, SMALL_VIEWPORT } from './support/scenes';

test.describe.configure({ timeout: SCENE_TIMEOUT_MS });

for (const [title, scene] of listScenes()) {
  test(title, async ({ app, page, viewport }) => {
    await scene(app, async (name) => {
      await saveScreenshot(app, 'light', name);
      await page.emulateMedia({ colorScheme: 'dark' });
      await saveScreenshot(app, 'dark', name);
      await page.emulateMedia({ colorScheme: 'light' });
      await page.setViewportSize(SMALL_VIEWPORT);
      await saveScreenshot(app, 'small', name);
      if (viewport) await page.setViewportSize(viewport);
    });
  });
}
