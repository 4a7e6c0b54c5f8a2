import { readFile } from 'node:fs/promises';

import { expect, type AppDriver } from './app';

export async function openRestore(app: AppDriver): Promise<void> {
  await app.openFromMore('Settings');
  await app.tap(/^Restore From/);
}

/** Taps the button that opens the share sheet, which is a download in the preview. */
export async function downloadFile(app: AppDriver, buttonName: string | RegExp) {
  const downloadEvent = app.page.waitForEvent('download');
  await app.tap(buttonName);
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

export async function chooseBackupFile(app: AppDriver, file: { name: string; buffer: Buffer }) {
  const chooserEvent = app.page.waitForEvent('filechooser');
  await app.tap(/^Choose a file/);
  await (await chooserEvent).setFiles({ ...file, mimeType: 'application/octet-stream' });
}

export async function waitForSnapshot(app: AppDriver): Promise<void> {
  const listNames = () =>
    app.page.evaluate(() => devServices.documents.listNames('snapshots/latest'));
  await expect.poll(listNames, { timeout: 30_000 }).toHaveLength(1);
}

/** Overwrites stored values and reloads, as damage or a new phone would leave them. */
export async function reloadWithStorage(app: AppDriver, entries: Record<string, string>) {
  await app.page.evaluate((values) => devServices.storage.setMany(values), entries);
  await app.page.reload();
}

/** Keeps the document directory, as a new phone does, and turns off sync, which would refill it. */
export async function clearDatabase(app: AppDriver): Promise<void> {
  await app.page.evaluate(() => devServices.storage.clear());
  await reloadWithStorage(app, { 'device/cloudSync': JSON.stringify({ isEnabled: false }) });
}
