import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { AppDriver } from './app';

/** Records the current state of the screen under a file-name-safe name. */
export type Capture = (name: string) => Promise<void>;

/** Launches the app and walks through some screens, calling `capture` on each state. */
export type Scene = (app: AppDriver, capture: Capture) => Promise<void>;

const SCENE_DIRECTORY = path.join(__dirname, '../scenes');

/** The `scenes` that the files of `e2e/scenes` export, titled `file: name`. */
export function listScenes(): [title: string, scene: Scene][] {
  return readdirSync(SCENE_DIRECTORY).flatMap((fileName) => {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Playwright collects tests synchronously
    const scenes: Record<string, Scene> = require(path.join(SCENE_DIRECTORY, fileName)).scenes;
    return Object.entries(scenes).map(([name, scene]): [string, Scene] => [
      `${path.parse(fileName).name}: ${name}`,
      scene,
    ]);
  });
}

export const SMALL_VIEWPORT = { width: 360, height: 640 };
export const SCENE_TIMEOUT_MS = 300_000;
const TRANSITION_DURATION_MS = 600;

export function waitForTransitions({ page }: AppDriver): Promise<void> {
  return page.waitForTimeout(TRANSITION_DURATION_MS);
}

export async function saveScreenshot(app: AppDriver, directory: string, name: string) {
  await waitForTransitions(app);
  await app.page.screenshot({ path: `screenshots/${directory}/${name}.png` });
}
