import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import type { Counts } from '@/lib/domain/schemas';

import { expect, type AppDriver } from './app';

/** One guppy group in "Tank A". */
export function buildGuppyTank(counts: Partial<Counts>): FishRoomBuilder {
  const builder = new FishRoomBuilder();
  builder.addGroup(builder.addTank('Tank A'), counts);
  return builder;
}

/** Opens Group Detail through the Stock tab. `name` is the start of the row's accessible name. */
export async function openGroup(app: AppDriver, name: string): Promise<void> {
  await app.openTab('Stock');
  await app.tap(new RegExp(`^${name},`));
}

/** Waits until the open sheet has left the screen. */
export async function waitForSheetToClose(app: AppDriver): Promise<void> {
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
}

export async function closeSheet(app: AppDriver, { isDirty = false } = {}): Promise<void> {
  await app.tap('Close');
  if (isDirty) await app.tap('Discard');
  await waitForSheetToClose(app);
}

/** Checks the header figure that has `label`. */
export async function expectHeaderStat(
  app: AppDriver,
  label: string,
  value: string
): Promise<void> {
  await expect(app.getText(label).locator('..')).toHaveText(`${value}${label}`);
}

/** Checks the counts on Group Detail. */
export async function expectCounts(app: AppDriver, counts: Counts): Promise<void> {
  await expectHeaderStat(app, 'Male', String(counts.male));
  await expectHeaderStat(app, 'Female', String(counts.female));
  await expectHeaderStat(app, 'Unsexed', String(counts.unsexed));
}
