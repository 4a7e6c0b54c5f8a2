import { resetFakeCloud } from '@/dev/fakes/cloudReset';
import { isDataSetName, loadDataSet } from '@/dev/sampleData/dataSets';
import type { Services } from '@/lib/services/services';

import { applyFontScale } from './fontScale';
import { createBrowserServices } from './services';

declare global {
  /** The preview's stand-ins, for the console and for Playwright. */
  var devServices: Awaited<ReturnType<typeof createBrowserServices>>;
  /** Set by Playwright before the page loads. */
  var devApiPort: number | undefined;
  var devFontScale: number | undefined;
  var devStorageEntries: Record<string, string> | undefined;
}

/** Reads `?device=NAME`, and `?data=NAME`, which replaces that device's records once. */
export async function startInBrowser(apiPort: number): Promise<Services> {
  const url = new URL(window.location.href);
  const services = await createBrowserServices(
    `http://${url.hostname}:${globalThis.devApiPort ?? apiPort}`,
    url.searchParams.get('device') ?? 'main'
  );
  const dataSetName = url.searchParams.get('data');
  if (isDataSetName(dataSetName)) {
    await loadDataSet(services, dataSetName);
    await resetFakeCloud(services);
    url.searchParams.delete('data');
    window.history.replaceState(null, '', url);
  }
  if (globalThis.devStorageEntries) await services.storage.setMany(globalThis.devStorageEntries);
  if (globalThis.devFontScale) applyFontScale(globalThis.devFontScale);
  globalThis.devServices = services;
  return services;
}
