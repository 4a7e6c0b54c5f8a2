import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import type { Scene } from '@/e2e/support/scenes';

function buildLongNameRecords() {
  const builder = new FishRoomBuilder();
  const roomId = builder.addRoom('The converted coal cellar under the back stairs, north wall');
  const tankId = builder.addTank('Grow-out for the second generation of long-finned super reds', {
    roomId,
    capacityValue: 12_500,
    tempMinC: 24.5,
    tempMaxC: 27.5,
  });
  const species = { commonName: 'Super red long-finned bristlenose pleco', variant: 'Calico line' };
  builder.addGroup(tankId, { male: 1200, female: 3400, unsexed: 120_000 }, species);
  return builder.records;
}

export const scenes: Record<string, Scene> = {
  async 'first use'(app, capture) {
    await app.launch();
    await capture('rooms-empty');
    await app.tap('Add a room');
    await app.tap('Save room');
    await capture('room-form-error');
    await app.getField(/^Name/).fill('Garage');
    await app.tap('Save room');
    await capture('rooms-without-tanks');
    await app.tap(/^Garage,/);
    await capture('tanks-empty');
    await app.tap('Add a tank');
    await app.getField(/^Name/).fill('Rack A12');
    await app.getField('Min').fill('77');
    await app.getField('Max').fill('72');
    await app.tap('Save tank');
    await capture('tank-form-error');
    await app.getField('Max').fill('80');
    await app.tap(/^Add several like this/);
    await app.getField('Number of tanks').fill('12');
    await capture('tank-form-numbered');
    await app.tap('Close');
    await capture('discard-dialog');
  },

  async 'sample room'(app, capture) {
    await app.launch('sample');
    await capture('rooms');
    await app.tap('Add');
    await capture('add-menu');
    await app.relaunch();
    await app.tap('Reorder rooms');
    await capture('reorder-rooms');
    await app.tap('Done');
    await app.tap(/^Garage fish room,/);
    await capture('tanks');
    await app.swipeLeft(/^Rack A2,/);
    await capture('tanks-swipe');
    await app.getField('Search tanks or fish').fill('piranha');
    await capture('tanks-no-match');
    await app.tap('Show all tanks');
    await app.longPress(/^Rack A1,/);
    await capture('tanks-selection');
    await app.tap('Move');
    await capture('move-tanks');
    await app.relaunch();
    await app.openTank('Rack A1', 'Garage fish room');
    await app.openTab('Info');
    await capture('tank-info');
  },

  async 'deleted tank'(app, capture) {
    const builder = new FishRoomBuilder();
    builder.addGroup(builder.addTank('Living room', { capacityValue: 120 }), { unsexed: 14 });
    builder.addTank('Hospital');
    await app.launch(builder.records);
    await capture('tanks-without-rooms');
    await app.swipeLeft(/^Hospital,/);
    await app.tap('Delete');
    await app.tap('Deleted tanks (1)');
    await capture('deleted-tanks');
  },

  async 'long names'(app, capture) {
    await app.launch(buildLongNameRecords());
    await capture('rooms-long-names');
    await app.tap(/^The converted coal cellar/);
    await capture('tanks-long-names');
    await app.tap(/^Grow-out/);
    await capture('tank-long-names');
  },

  async settings(app, capture) {
    await app.launch('sample');
    await app.openTab('More');
    await capture('more');
    await app.tap(/^Settings/);
    await capture('settings');
    await app.tap(/^Currency,/);
    await capture('currency-picker');
  },
};
