import { expect, test as base, type Locator, type Page } from '@playwright/test';

import type { DataSetName } from '@/dev/sampleData/dataSets';
import { EMPTY_RECORDS, type Records } from '@/lib/domain/records';
import { serializeShards } from '@/lib/store/shards';

import { API_PORT } from './environment';

const SWIPE_STEP_COUNT = 8;

/** Drives the app as a keeper does. Locators match only what is on top: the screen or sheet. */
export class AppDriver {
  /** Taps, long presses and swipes so far. */
  tapCount = 0;

  constructor(readonly page: Page) {}

  /** Launches the app: empty, with a named data set, or with the given records. */
  async launch(data?: DataSetName | Records, deviceName = 'main'): Promise<void> {
    await this.page.addInitScript(`globalThis.devApiPort = ${API_PORT}`);
    if (typeof data === 'object') {
      const entries = await serializeShards(data, EMPTY_RECORDS);
      await this.page.addInitScript(
        `if (!sessionStorage.isSeeded) globalThis.devStorageEntries = ${JSON.stringify(entries)};
         sessionStorage.isSeeded = true;`
      );
    }
    const dataQuery = typeof data === 'string' ? `&data=${data}` : '';
    await this.page.goto(`/?device=${deviceName}${dataQuery}`);
    await this.waitForLaunch();
  }

  async relaunch(): Promise<void> {
    await this.page.reload();
    await this.waitForLaunch();
  }

  private async waitForLaunch(): Promise<void> {
    await expect(this.getButton('Quick log')).toBeVisible({ timeout: 60_000 });
  }

  /** Screens under the top one stay mounted with `aria-hidden`, which only role queries honour. */
  private filterOnTop(locator: Locator): Locator {
    return locator
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden="true"], [aria-hidden="true"] *)'));
  }

  getByRole(role: Parameters<Page['getByRole']>[0], name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.getByRole('button', name);
  }

  getField(label: string | RegExp): Locator {
    return this.getByRole('textbox', label).or(this.getByRole('searchbox', label));
  }

  getText(text: string | RegExp): Locator {
    return this.filterOnTop(this.page.getByText(text, { exact: true }));
  }

  private resolveTarget(target: Locator | string | RegExp): Locator {
    return typeof target === 'string' || target instanceof RegExp ? this.getButton(target) : target;
  }

  /** A string or a pattern is the name of a button. */
  async tap(target: Locator | string | RegExp): Promise<void> {
    this.tapCount += 1;
    await this.resolveTarget(target).click();
  }

  async longPress(target: Locator | string | RegExp): Promise<void> {
    this.tapCount += 1;
    await this.resolveTarget(target).click({ delay: 800 });
  }

  /** Uses touch events, because a mouse drag also presses the row. */
  async swipeLeft(target: Locator | string | RegExp): Promise<void> {
    this.tapCount += 1;
    const locator = this.resolveTarget(target);
    await locator.click({ trial: true });
    const box = await locator.boundingBox();
    if (!box) throw new Error(`swipe target ${locator} has no bounding box`);
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
      const x = box.x + box.width * (0.9 - (0.8 * step) / SWIPE_STEP_COUNT);
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x, y: box.y + box.height / 2 }],
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  }

  /** Opens a tab of the tab bar or of a tab strip. */
  async openTab(name: string): Promise<void> {
    await this.tap(this.getByRole('tab', new RegExp(`^${name}`)));
  }

  /** Opens an entry of the More tab. */
  async openFromMore(name: string): Promise<void> {
    await this.openTab('More');
    await this.tap(new RegExp(`^${name}`));
  }

  /** From the Rooms tab; `roomName` is omitted when there are no rooms. */
  async openTank(tankName: string, roomName?: string): Promise<void> {
    if (roomName) await this.tap(new RegExp(`^${roomName}`));
    await this.tap(new RegExp(`^${tankName},`));
  }

  async chooseOption(fieldLabel: string, optionName: string | RegExp): Promise<void> {
    await this.tap(new RegExp(`^${fieldLabel},`));
    const name = typeof optionName === 'string' ? new RegExp(`^${optionName}\\b`) : optionName;
    await this.tap(this.getByRole('radio', name));
  }
}

/** Provides `app`, and fails a test during which the page threw an uncaught error. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await runTest(new AppDriver(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
