import type { FakeCloudFiles } from '@/dev/fakes/cloudFiles';

import { AppDriver } from './app';

type CloudConditions = Partial<
  Pick<FakeCloudFiles, 'availability' | 'accountName' | 'isFull' | 'latencyMs'>
>;

/** Opens another window of the same browser, which shares the fake iCloud. */
export async function openSecondWindow(app: AppDriver): Promise<AppDriver> {
  return new AppDriver(await app.page.context().newPage());
}

export async function setCloudConditions(app: AppDriver, conditions: CloudConditions) {
  await app.page.evaluate((values) => {
    Object.assign(globalThis.devServices.cloudFiles, values);
  }, conditions);
}
