import { test } from './support/app';
import { listScenes } from './support/scenes';

const TRANSITION_DURATION_MS = 600;
const SMALL_VIEWPORT = { width: 360, height: 640 };

test.describe.configure({ timeout: 240_000 });

for (const [title, scene] of listScenes()) {
  test(title, async ({ app, page, viewport }) => {
    async function saveScreenshot(directory: string, name: string) {
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({ path: `screenshots/${directory}/${name}.png` });
    }

    await scene(app, async (name) => {
      await saveScreenshot('light', name);
      await page.emulateMedia({ colorScheme: 'dark' });
      await saveScreenshot('dark', name);
      await page.emulateMedia({ colorScheme: 'light' });
      await page.setViewportSize(SMALL_VIEWPORT);
      await saveScreenshot('small', name);
      if (viewport) await page.setViewportSize(viewport);
    });
  });
}
