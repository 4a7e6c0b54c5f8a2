import { expect } from '@/e2e/support/app';
import type { Scene } from '@/e2e/support/scenes';
import { chooseSpreadsheet, STOCK_SHEET } from '@/e2e/support/spreadsheets';

const LONG_NAME = 'Quarantine tank under the window by the second rack';

export const scenes: Record<string, Scene> = {
  async 'importing a file'(app, capture) {
    await app.launch();
    await app.tap('Import a spreadsheet');
    await capture('import-source');
    await chooseSpreadsheet(app, 'stock.xlsx', 'PK');
    await capture('import-workbook');
    await chooseSpreadsheet(app, 'fish-room.csv', STOCK_SHEET);
    await capture('import-preview');
    await app.openTab('Columns');
    await capture('import-columns');
    await app.openTab('To check');
    await capture('import-messages');
    await app.tap(/^Import 4 tanks/);
    await app.openFromMore('Settings');
    await app.tap(/^Import a spreadsheet/);
    await chooseSpreadsheet(app, 'fish-room.csv', STOCK_SHEET);
    await capture('import-repeated');
  },

  async 'repeated failure'(app, capture) {
    await app.launch();
    await app.tap('Import a spreadsheet');
    await app.getField('Cells').fill(',,,');
    await app.tap('Preview');
    await capture('import-no-rows');
    await app.getField('Cells').fill(',,');
    await app.tap('Preview');
    await expect(app.getText('That spreadsheet has no rows')).toBeInViewport();
  },

  async 'an import in progress'(app, capture) {
    await app.launch('sample');
    await app.openFromMore('Settings');
    await app.tap(/^Import a spreadsheet/);
    await chooseSpreadsheet(app, 'fish-room.csv', STOCK_SHEET);
    // A promise that never settles blocks the import at its snapshot.
    await app.page.evaluate(() => {
      devServices.documents.move = () => new Promise(() => undefined);
    });
    await app.tap(/^Import \d/);
    await capture('import-progress');
    await expect(app.getButton('Cancel')).toBeEnabled();
  },

  async 'pasting cells'(app, capture) {
    await app.launch();
    await app.tap('Import a spreadsheet');
    await app.getField('Cells').fill('A1\tGuppy\t12\nA2\tMolly\t4');
    await app.tap('Preview');
    await capture('import-no-headings');
    await app.tap('Back');
    await app
      .getField('Cells')
      .fill(`Tank\tFish\tQty\n${LONG_NAME}\tLongfin albino bristlenose pleco, wild line\t2.3.1200`);
    await app.tap('Preview');
    await capture('import-long-names');
    await app.openTab('To check');
    await capture('import-no-messages');
  },
};
