import { createCounts, StockFixture } from '@/dev/testing/stockFixtures';
import { markSold, undoSale } from '@/lib/domain/sales/commands';

import { changeGender, recordLoss, recountGroup } from './adjustments';
import { deleteGroup } from './groups';
import { replayGroup } from './history';

let fixture;
beforeEach(() => {
  fixture = new StockFixture(createCounts(0, 0, 10));
});

const createSaleStep = (unsexed) => [
  markSold,
  { groupId: fixture.groupId, counts: createCounts(0, 0, unsexed), price: 5, currency: 'USD' },
];
const createRecountStep = (unsexed) => [
  recountGroup,
  { groupId: fixture.groupId, counts: createCounts(0, 0, unsexed) },
];
const createSexingStep = () => [
  changeGender,
  { groupId: fixture.groupId, fromGender: 'unsexed', toCounts: { male: 4, female: 6 } },
];

test('concurrent sales both reduce the count', () => {
  fixture.runConcurrently(createSaleStep(3), createSaleStep(2));
  expect(fixture.group).toMatchObject({ total: 5, needsRecount: false });
});

test('concurrent recounts to the same count give that count', () => {
  fixture.runConcurrently(createRecountStep(5), createRecountStep(5));
  expect(fixture.group.total).toBe(5);
});

test('a recount replaces the result of an earlier concurrent sale', () => {
  fixture.runConcurrently(createSaleStep(3), createRecountStep(7));
  expect(fixture.group.total).toBe(7);
});

test('concurrent gender changes of the same fish apply once', () => {
  fixture.runConcurrently(createSexingStep(), createSexingStep());
  expect(fixture.group).toMatchObject({ ...createCounts(4, 6, 0), needsRecount: false });
});

test('a sale takes what its bucket lacks from the other buckets', () => {
  fixture.runConcurrently(createSexingStep(), createSaleStep(10));
  expect(fixture.group).toMatchObject({ total: 0, status: 'archived' });
});

test('concurrent removals that exceed the count stop at 0 and request a recount', () => {
  fixture.runConcurrently(createSaleStep(8), createSaleStep(7));
  expect(fixture.group).toMatchObject({ total: 0, needsRecount: true });
});

test('a recount clears the request for one', () => {
  fixture.runConcurrently(createSaleStep(8), createSaleStep(7));
  fixture.runCommand(...createRecountStep(1));
  expect(fixture.group).toMatchObject({ total: 1, needsRecount: false });
});

test('a sale undone on two devices returns its fish once', () => {
  const saleId = fixture.addSale(createCounts(0, 0, 4));
  fixture.runConcurrently([undoSale, { saleId }], [undoSale, { saleId }]);
  expect(fixture.group.total).toBe(10);
});

test('an undone sale returns only the fish that it removed', () => {
  fixture.runConcurrently(createSaleStep(8), createSaleStep(7));
  const saleId = replayGroup(fixture.records, fixture.groupId).steps.at(-1).event.record.id;
  fixture.runCommand(undoSale, { saleId });
  expect(fixture.group.total).toBe(2);
});

test('a deleted group that gains a sale in a merge is archived', () => {
  fixture.runConcurrently([deleteGroup, { groupId: fixture.groupId }], createSaleStep(3));
  expect(fixture.group).toMatchObject({ total: 0, status: 'archived' });
});

test('an event follows the earlier ones after the clock is set back', () => {
  fixture.runCommand(...createRecountStep(20));
  fixture.now = new Date('2001-01-01');
  fixture.runCommand(recordLoss, { groupId: fixture.groupId, counts: createCounts(0, 0, 1) });
  expect(fixture.group.total).toBe(19);
});
