import { readFile } from 'node:fs/promises';

import { expect, test } from './support/app';
import { chooseSpreadsheet, STOCK_SHEET } from './support/spreadsheets';

test('an imported spreadsheet is kept, and its export adds nothing', async ({ app, page }) => {
  await app.launch();
  await app.tap('Import a spreadsheet');
  await chooseSpreadsheet(app, 'stock.csv', STOCK_SHEET);
  await app.tap(/^1 line can’t be imported/);
  await expect(app.getText('Qty “lots” isn’t a whole number of fish.')).toBeVisible();
  await app.tap('Import 4 tanks and 58 fish');
  await expect(app.getButton('Undo')).toBeVisible();

  await app.relaunch();
  await expect(app.getButton(/^Garage, .*18 fish/)).toBeVisible();
  await app.openFromMore('Settings');
  const download = page.waitForEvent('download');
  await app.tap(/^Export stock/);
  const exportedText = await readFile(await (await download).path(), 'utf8');
  await app.tap(/^Import a spreadsheet/);
  await chooseSpreadsheet(app, 'export.csv', exportedText);

  await expect(app.getText('3 groups are already recorded')).toBeVisible();
  await expect(app.getButton('Nothing new to import')).toBeDisabled();
});
