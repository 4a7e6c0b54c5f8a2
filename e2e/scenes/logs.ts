import { subDays } from 'date-fns/subDays';

import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { buildFiveYearLog, openLogTab } from '@/e2e/support/logs';
import type { Scene } from '@/e2e/support/scenes';
import { markSold } from '@/lib/domain/sales/commands';
import { recordLoss } from '@/lib/domain/stock/adjustments';
import { NO_FISH } from '@/lib/domain/stock/counts';
import { moveStock } from '@/lib/domain/stock/moves';

function buildLongNameRecords() {
  const builder = new FishRoomBuilder();
  const tankId = builder.addTank('Grow-out for the second generation of long-finned super reds');
  const toTankId = builder.addTank('Quarantine tank on the shelf above the washing machine');
  const species = { commonName: 'Super red long-finned bristlenose pleco', variant: 'Calico line' };
  const groupId = builder.addGroup(tankId, { unsexed: 4000 }, species);
  const counts = { ...NO_FISH, unsexed: 1200 };
  builder.addLogEntry(tankId, { date: subDays(builder.now, 200).toISOString(), ghDegrees: 8 });
  builder.addLogEntry(tankId, { type: 'note', text: 'The male guards the left cave. '.repeat(9) });
  builder.runCommand(markSold, { groupId, counts, price: 12_500.5, currency: 'USD' });
  builder.runCommand(moveStock, { groupId, counts, toTankId });
  builder.runCommand(recordLoss, { groupId, counts: { ...NO_FISH, unsexed: 2 } });
  return builder.records;
}

export const scenes: Record<string, Scene> = {
  async 'first use'(app, capture) {
    await app.launch();
    await app.tap('Quick log');
    await capture('quick-log-no-tanks');
  },

  async 'empty tank'(app, capture) {
    const builder = new FishRoomBuilder();
    builder.addTank('Hospital');
    await app.launch(builder.records);
    await app.tap('Quick log');
    await capture('quick-log-new-tank');
    await app.tap('Loss');
    await capture('quick-log-no-fish');
    await app.tap('Close');
    await openLogTab(app, 'Hospital');
    await capture('log-empty');
    await app.tap('Add log entry');
    await app.tap(app.getByRole('radio', 'Note'));
    await app.tap('Save entry');
    await capture('log-form-note-error');
    await app.getField(/^Note/).fill('Filled and heated');
    await app.tap('Save entry');
    await capture('log-without-tests');
  },

  async 'quick log'(app, capture) {
    await app.launch('sample');
    await app.tap('Quick log');
    await app.tap(/^Tank,/);
    await capture('quick-log-tank-picker');
    await app.tap(app.getByRole('radio', /^Rack A1\b/));
    await capture('quick-log');
    await app.tap('Sale');
    await capture('quick-log-group-choice');
    await app.tap('Back');
    await app.tap('Breeding');
    await capture('log-form-breeding');
    await app.tap('Close');
    await app.tap(/^Garage fish room,/);
    await app.longPress(/^Rack A1,/);
    await app.tap('Select all');
    await app.tap('Log');
    await capture('log-maintenance');
  },

  async 'toast over a sheet'(app, capture) {
    await app.launch('sample');
    await app.tap('Quick log');
    await app.tap(/25%/);
    await app.tap('Quick log');
    await app.tap(/^Tank,/);
    await capture('toast-over-sheet');
  },

  async 'sample tank'(app, capture) {
    await app.launch('sample');
    await openLogTab(app, 'Rack A1', 'Garage fish room');
    await app.tap(app.getByRole('radio', 'Nitrate'));
    await capture('log');
    await app.page.mouse.wheel(0, 420);
    await capture('log-entries');
    await app.tap(/^Target/);
    await capture('target-ranges');
    await app.tap('Close');
    await app.tap('Add log entry');
    await app.getField('pH').fill('7.2');
    await app.getField('Ammonia').fill('0.25');
    await capture('log-form');
    await app.getField('pH').fill('72');
    await app.tap('Save entry');
    await capture('log-form-error');
  },

  async 'five years'(app, capture) {
    await app.launch(buildFiveYearLog());
    await openLogTab(app, 'Display');
    await app.tap(app.getByRole('radio', 'All time'));
    await capture('log-five-years');
    await app.tap(app.getButton(/^30% water change/).first());
    await app.getButton('Delete entry').scrollIntoViewIfNeeded();
    await capture('log-form-edit');
  },

  async 'long names'(app, capture) {
    await app.launch(buildLongNameRecords());
    await app.tap(/^Grow-out/);
    await app.openTab('Log');
    await capture('log-single-test');
    await app.tap(app.getByRole('radio', '30 days'));
    await capture('log-no-tests-in-period');
    await app.getButton(/^Water test/).scrollIntoViewIfNeeded();
    await capture('log-long-names');
  },
};
