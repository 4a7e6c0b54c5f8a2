import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import type { Scene } from '@/e2e/support/scenes';
import { markSold } from '@/lib/domain/sales/commands';
import { NO_FISH } from '@/lib/domain/stock/counts';

function buildTwoCurrencyRecords() {
  const builder = new FishRoomBuilder();
  const species = { commonName: 'Super red long-finned bristlenose pleco', variant: 'Calico line' };
  const groupId = builder.addGroup(builder.addTank('Rack A1'), { unsexed: 5000 }, species);
  const sale = { groupId, counts: { ...NO_FISH, unsexed: 1200 } };
  builder.runCommand(markSold, { ...sale, price: 12_480.5, currency: 'USD' });
  builder.runCommand(markSold, { ...sale, price: 950, currency: 'EUR', channel: 'Export' });
  return builder.records;
}

export const scenes: Record<string, Scene> = {
  async 'first use'(app, capture) {
    await app.launch();
    await app.openFromMore('Sales history');
    await capture('sales-empty');
  },

  async 'mark sold'(app, capture) {
    await app.launch('sample');
    await app.openTank('Rack A1', 'Garage fish room');
    await app.swipeLeft(/^Guppy · Moscow Blue,/);
    await app.tap('Mark sold');
    await app.tap('Increase Male');
    await app.tap('Increase Female');
    await capture('mark-sold');
  },

  async 'bulk sale'(app, capture) {
    await app.launch('sample');
    await app.openTab('Stock');
    await app.getField('Search species, variant or tank').fill('rack a1');
    await app.tap('Select groups');
    await app.tap('Select all');
    await app.tap('Mark sold');
    await capture('bulk-sale');
    await app.getField('Male, bag 1').fill('99');
    await app.getField('Bag price, bag 1').fill('');
    await app.tap(/^Sell /);
    await capture('bulk-sale-error');
  },

  async history(app, capture) {
    await app.launch('sample');
    await app.openFromMore('Sales history');
    await capture('sales-history');
    await app.tap(app.getByRole('radio', 'Week'));
    await app.tap('Previous week');
    await app.tap('Previous week');
    await capture('sales-empty-period');
    await app.tap(app.getByRole('radio', 'All time'));
    await app.tap(app.getByRole('radio', 'By species'));
    await capture('sales-by-species');
    await app.tap(app.getByRole('radio', 'By date'));
    await app.tap(/^3 Guppy · Moscow Blue,/);
    await capture('sale-form');
  },

  async 'two currencies'(app, capture) {
    await app.launch(buildTwoCurrencyRecords());
    await app.openFromMore('Sales history');
    await capture('sales-two-currencies');
    await app.tap(app.getByRole('radio', 'By species'));
    await app.getText('€950.00').scrollIntoViewIfNeeded();
    await capture('sales-two-currencies-by-species');
  },
};
