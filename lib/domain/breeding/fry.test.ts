import { BreedingFixture } from '@/dev/testing/BreedingFixture';
import { createCounts } from '@/dev/testing/stockFixtures';
import { applyChanges } from '@/lib/domain/records';
import { undoCommit } from '@/lib/domain/undo';
import { toCalendarDate } from '@/lib/utils/dates';

import { deleteBrood, reopenBrood } from './commands';
import { addFryToStock } from './fry';
import { countUnstockedFry, listGroupsByBrood } from './selectors';

let fixture: BreedingFixture;
beforeEach(() => {
  fixture = new BreedingFixture({
    variant: 'Moscow Blue',
    scientificName: 'Poecilia reticulata',
    costEach: 4,
    listForSale: true,
  });
});

it('creates an unlisted fry group from the latest count, born on the hatch date', () => {
  const broodId = fixture.logEvent('hatch', 55);
  const bornAt = toCalendarDate(fixture.now);
  fixture.advanceDays(20);
  fixture.logEvent('fryCount', 48);

  expect(fixture.getGroup(fixture.stockFry(broodId))).toMatchObject({
    broodId,
    bornAt,
    unsexed: 48,
    ageClass: 'fry',
    variant: 'Moscow Blue',
    costEach: null,
    listForSale: false,
  });
  expect(fixture.getBrood(broodId).closed).toBe(true);
});

it('names a cross after both variants', () => {
  const partnerId = fixture.addGroup(fixture.tankId, { male: 1 }, { variant: 'Red Dragon' });

  expect(fixture.getGroup(fixture.raiseFry(fixture.groupId, partnerId))).toMatchObject({
    variant: 'Moscow Blue × Red Dragon',
    scientificName: 'Poecilia reticulata',
  });
});

it('names each variant once in a backcross', () => {
  const partnerId = fixture.addGroup(fixture.tankId, { male: 1 }, { variant: 'Red Dragon' });
  const crossId = fixture.raiseFry(fixture.groupId, partnerId);

  expect(fixture.getGroup(fixture.raiseFry(crossId, partnerId)).variant).toBe(
    'Moscow Blue × Red Dragon'
  );
});

it('gives a hybrid both names and no scientific name', () => {
  const partnerId = fixture.addGroup(fixture.tankId, { male: 1 }, { commonName: 'Endler' });

  expect(fixture.getGroup(fixture.raiseFry(fixture.groupId, partnerId))).toMatchObject({
    commonName: 'Guppy × Endler',
    scientificName: null,
  });
});

it('rejects a brood with only an egg count', () => {
  const broodId = fixture.logEvent('eggs', 60);

  expect(fixture.getRejection(addFryToStock, { broodId })).toEqual({ code: 'noFish' });
});

it('offers only the additional fry after a brood is reopened and counted again', () => {
  const broodId = fixture.logEvent('fryCount', 48);
  fixture.stockFry(broodId);
  fixture.runCommand(reopenBrood, { broodId });
  fixture.advanceDays(1);
  fixture.logEvent('fryCount', 51);

  expect(countUnstockedFry(fixture.records, broodId)).toBe(3);
});

it('adds the fry again after an undo', () => {
  const broodId = fixture.logEvent('fryCount', 48);
  const previousRecords = fixture.records;
  const changes = fixture.runCommand(addFryToStock, { broodId });
  fixture.runCommand(undoCommit, { previousRecords, changes });

  expect(fixture.getGroup(fixture.stockFry(broodId)).total).toBe(48);
});

it('adds the fry once when a second device adds them after the first has sold some', () => {
  const broodId = fixture.logEvent('fryCount', 48);
  const baseRecords = fixture.records;
  fixture.advanceDays(1);
  const groupId = fixture.stockFry(broodId);
  fixture.addSale(createCounts(0, 0, 8), { groupId });
  fixture.advanceDays(1);

  const otherChanges = addFryToStock(baseRecords, { broodId }, fixture.context);
  fixture.records = applyChanges(fixture.records, otherChanges);

  expect(listGroupsByBrood(fixture.records, broodId)).toHaveLength(1);
  expect(fixture.getGroup(groupId).total).toBe(40);
});

it('keeps a brood that one device deleted while another added its fry', () => {
  const broodId = fixture.logEvent('fryCount', 48);

  fixture.runConcurrently([addFryToStock, { broodId }], [deleteBrood, { broodId }]);

  expect(fixture.getBrood(broodId).closed).toBe(true);
});
