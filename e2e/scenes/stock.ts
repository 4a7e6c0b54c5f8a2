import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { expect } from '@/e2e/support/app';
import type { Scene } from '@/e2e/support/scenes';
import { closeSheet } from '@/e2e/support/stock';
import { applyChanges } from '@/lib/domain/records';
import { recordLoss } from '@/lib/domain/stock/adjustments';
import { NO_FISH } from '@/lib/domain/stock/counts';

/** A group with long names, from which two devices each removed most of the males. */
function buildMergedRecords() {
  const builder = new FishRoomBuilder();
  const tankId = builder.addTank('Grow-out for the second generation of long-finned super reds');
  const groupId = builder.addGroup(
    tankId,
    { male: 1200, female: 3400, unsexed: 120_000 },
    {
      commonName: 'Super red long-finned bristlenose pleco',
      variant: 'Calico line from the spring import',
      scientificName: 'Ancistrus cf. cirrhosus',
      askingPrice: 1250.5,
      listForSale: true,
      notes: 'Keep away from the standard-fin line.',
    }
  );
  const loss = { groupId, counts: { ...NO_FISH, male: 1000 } };
  const otherDeviceChanges = recordLoss(builder.records, loss, builder.context);
  builder.runCommand(recordLoss, loss);
  return applyChanges(builder.records, otherDeviceChanges);
}

export const scenes: Record<string, Scene> = {
  async 'first use'(app, capture) {
    await app.launch();
    await app.openTab('Stock');
    await capture('stock-empty');
    await app.tap('Add fish');
    await capture('group-form-no-tank');
  },

  async 'group form'(app, capture) {
    const builder = new FishRoomBuilder();
    builder.addTank('Living room', { capacityValue: 120 });
    await app.launch(builder.records);
    await app.openTank('Living room');
    await capture('inhabitants-empty');
    await app.tap('Add fish');
    await app.tap('Save group');
    await capture('group-form-error');
    await app.getField('Species').fill('cory');
    await expect(app.getButton(/cory.*, /i).first()).toBeVisible();
    await capture('group-form-suggestions');
    await app.page.route('**/species*', (route) => route.abort());
    await app.getField('Species').fill('Pond mix');
    await expect(app.getText(/^Species lookup isn’t available/)).toBeVisible();
    await capture('group-form-offline');
    await app.tap(/^Selling/);
    await app.getField('Show at most').fill('6');
    await app.getText(/^Sales don’t lower/).scrollIntoViewIfNeeded();
    await capture('group-form-sale-limit');
    await app.tap(/^Origin/);
    await app.getButton('Save and add another').scrollIntoViewIfNeeded();
    await capture('group-form-optional');
  },

  async inhabitants(app, capture) {
    await app.launch('sample');
    await app.openTank('Rack A1', 'Garage fish room');
    await capture('inhabitants');
    await app.swipeLeft(/^Guppy · Moscow Blue,/);
    await capture('inhabitants-swipe');
    await app.tap('Move');
    await app.chooseOption('To tank', /^Rack A3/);
    await app.tap(app.getByRole('radio', 'Some'));
    await capture('move-some');
    await app.tap(app.getByRole('radio', /^All/));
    await app.tap(app.getByRole('radio', /^Join/));
    await capture('move-join');
    await closeSheet(app);
    await app.tap('Select groups');
    await app.tap('Select all');
    await capture('inhabitants-selection');
    await app.tap('Move');
    await capture('move-groups');
  },

  async 'group detail'(app, capture) {
    await app.launch('sample');
    await app.openTab('Stock');
    await app.getField('Search species, variant or tank').fill('panda');
    await app.tap(/^Panda cory,/);
    await capture('group-detail');
    for (const action of ['Record loss', 'Change gender', 'Recount', 'Add to group']) {
      await app.tap(action);
      await capture(action.toLowerCase().replaceAll(' ', '-'));
      await closeSheet(app);
    }
    await app.getButton(/^Added 3 males/).scrollIntoViewIfNeeded();
    await capture('group-history');
    await app.tap(/^Added 3 males/);
    await capture('adjustment-form');
    await app.tap('Delete entry');
    await capture('adjustment-form-conflict');
  },

  async overview(app, capture) {
    await app.launch('sample');
    await app.openTab('Stock');
    await capture('stock');
    await app.getField('Search species, variant or tank').fill('piranha');
    await capture('stock-no-match');
    await app.getField('Search species, variant or tank').fill('guppy');
    await app.longPress(/^Guppy · Red Dragon,/);
    await capture('stock-selection');
    await app.tap('Cancel selection');
    await app.swipeLeft(/^Guppy · Red Dragon,/);
    await app.tap('Delete');
    await app.tap(/^Archived groups/);
    await capture('archived-groups');
    await app.tap(/^Guppy · Red Dragon,/);
    await capture('group-detail-archived');
  },

  async 'long names'(app, capture) {
    await app.launch(buildMergedRecords());
    await app.openTab('Stock');
    await capture('stock-long-names');
    await app.tap(/^Super red/);
    await capture('group-detail-needs-recount');
    await app.tap('Mark sold');
    await app.getField('Female').fill('5000');
    await capture('mark-sold-long-names');
  },
};
