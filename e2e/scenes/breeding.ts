import { BreedingFixture } from '@/dev/testing/BreedingFixture';
import { createCounts } from '@/dev/testing/stockFixtures';
import type { AppDriver } from '@/e2e/support/app';
import type { Scene } from '@/e2e/support/scenes';
import { closeSheet } from '@/e2e/support/stock';
import { deleteTanks } from '@/lib/domain/tanks/commands';

/** An F2 group with four grandparents, and eggs of a species that has hatched before. */
function buildPedigree() {
  const commonName = 'Super red long-finned bristlenose pleco';
  const fixture = new BreedingFixture({ commonName, variant: 'Calico', costEach: 22 });
  const addFounder = (variant: string) =>
    fixture.addGroup(fixture.addTank(`Rack ${variant[0]}1`), { male: 1 }, { commonName, variant });
  fixture.advanceDays(-90);
  fixture.logEvent('eggs', 70);
  fixture.advanceDays(5);
  fixture.stockFry(fixture.logEvent('hatch', 64));
  const firstId = fixture.raiseFry(fixture.groupId, addFounder('Albino'));
  const secondId = fixture.raiseFry(addFounder('Lemon blue eye'), addFounder('Green dragon'));
  const groupId = fixture.raiseFry(firstId, secondId);
  fixture.addSale(createCounts(0, 0, 5), { groupId, price: 1250.5 });
  fixture.addSale(createCounts(0, 0, 5), { groupId, price: 80, currency: 'EUR' });
  fixture.advanceDays(80);
  fixture.logEvent('eggs', 120_000, { breedingGroupId: groupId, text: 'In the left cave' });
  fixture.logEvent('spawn', null, { tankId: fixture.otherTankId });
  fixture.runCommand(deleteTanks, { tankIds: [fixture.otherTankId] });
  return fixture.records;
}

function scrollToHeading(app: AppDriver, text: string): Promise<void> {
  return app.getByRole('heading', text).evaluate((element) => element.scrollIntoView());
}

export const scenes: Record<string, Scene> = {
  async 'first use'(app, capture) {
    await app.launch();
    await app.openFromMore('Breeding');
    await capture('breeding-no-stock');
  },

  async 'first brood'(app, capture) {
    await app.launch(new BreedingFixture().records);
    await app.openFromMore('Breeding');
    await capture('breeding-empty');
    await app.tap('Start a brood');
    await app.tap('Start brood');
    await capture('brood-form-error');
    await app.chooseOption('Pair or group', 'Guppy');
    await app.getField('Count').fill('30');
    await app.tap('Start brood');
    await app.openTab('Past');
    await capture('breeding-no-past');
    await app.openTab('Open');
    await app.tap(/^Guppy,/);
    await app.tap('Mark failed');
    await capture('brood-failed');
    await app.tap(/^Eggs,/);
    await app.tap('Delete entry');
    await capture('brood-missing');
  },

  async overview(app, capture) {
    await app.launch('sample');
    await app.openFromMore('Breeding');
    await capture('breeding');
    await app.openTab('Past');
    await capture('breeding-past');
    await app.openTab('Parents');
    await capture('breeding-parents');
    await app.tap(/^Bristlenose/);
    await scrollToHeading(app, 'Breeding');
    await capture('group-broods');
  },

  async 'brood detail'(app, capture) {
    await app.launch('sample');
    await app.openTank('Rack A2', 'Garage fish room');
    await app.openTab('Log');
    await capture('log-open-brood');
    await app.tap(/^Bristlenose · Super Red, Rack A2/);
    await capture('brood');
    await app.tap('Move tank');
    await capture('brood-move');
    await closeSheet(app);
    await app.tap('Count again');
    await capture('log-entry-brood');
    await app.tap('Close');
    await app.tap('Add 48 fry to stock');
    await capture('brood-closed');
    await app.tap(/F1 · Rack A2 · 48 unsexed/);
    await app.tap('Sex and move');
    await app.getField('Male').fill('12');
    await app.getField('Female').fill('15');
    await app.chooseOption('Males go to', 'Quarantine');
    await app.tap('Sex and move 27 fish');
    await capture('sex-and-move');
    await closeSheet(app, { isDirty: true });
    await app.tap('Start a brood');
    await app.chooseOption('Other parent', /^Bristlenose · Super Red F1 · Rack B1/);
    await capture('brood-form');
  },

  async pedigree(app, capture) {
    await app.launch(buildPedigree());
    await app.openFromMore('Breeding');
    await app.tap(/Spawn, day/);
    await capture('brood-tank-deleted');
    await app.tap('Back');
    await app.tap(/Eggs, day/);
    await capture('brood-forecast');
    await app.tap('Change parents');
    await capture('brood-parents');
    await closeSheet(app);
    await app.tap(/^Parents,/);
    await scrollToHeading(app, 'Lineage');
    await capture('group-lineage');
    await scrollToHeading(app, 'What this line earns');
    await capture('group-line-earnings');
  },
};
