import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/app';
import { listScenes, SCENE_TIMEOUT_MS, waitForTransitions } from './support/scenes';

test.describe.configure({ timeout: SCENE_TIMEOUT_MS });

for (const [title, scene] of listScenes()) {
  test(`axe has no serious finding in ${title}`, async ({ app, page }) => {
    const findings: string[] = [];
    await scene(app, async (name) => {
      await waitForTransitions(app);
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      for (const { id, impact, nodes } of violations) {
        if (impact !== 'serious' && impact !== 'critical') continue;
        findings.push(`${name}: ${id} at ${nodes[0]?.html.slice(0, 200)}`);
      }
    });
    expect(findings).toEqual([]);
  });
}
