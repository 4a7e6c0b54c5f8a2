import { createCounts, StockFixture } from '@/dev/testing/stockFixtures';

import { deleteAdjustment, updateAdjustment } from './adjustments';
import { moveStock, moveStockInBulk } from './moves';
import { listActiveGroupsInTank } from './selectors';

let fixture;
let move;
beforeEach(() => {
  fixture = new StockFixture(createCounts(4, 6, 0), {
    variant: 'Blue',
    askingPrice: 5,
    listForSale: true,
  });
  move = { groupId: fixture.groupId, toTankId: fixture.otherTankId };
});

const listDestinationGroups = () => listActiveGroupsInTank(fixture.records, fixture.otherTankId);
const splitGroup = () => fixture.runCommand(moveStock, { ...move, counts: createCounts(3, 0, 0) });

test('a whole group keeps its id and counts in the new tank', () => {
  fixture.runCommand(moveStock, move);
  expect(listDestinationGroups()).toMatchObject([
    { id: fixture.groupId, total: 10, listForSale: true },
  ]);
});

test('part of a group becomes an unlisted group with the same details', () => {
  splitGroup();
  expect(fixture.getCounts(fixture.groupId)).toEqual(createCounts(1, 6, 0));
  expect(listDestinationGroups()).toMatchObject([
    { male: 3, total: 3, variant: 'Blue', askingPrice: 5, listForSale: false },
  ]);
});

test('a whole group that joins another is archived', () => {
  const joinGroupId = fixture.addGroup(fixture.otherTankId, { unsexed: 2 }, { variant: 'blue' });
  fixture.runCommand(moveStock, { ...move, joinGroupId });
  expect(fixture.group.status).toBe('archived');
  expect(fixture.getCounts(joinGroupId)).toEqual(createCounts(4, 6, 2));
});

test('joining another variant is rejected', () => {
  const joinGroupId = fixture.addGroup(fixture.otherTankId, { unsexed: 2 }, { variant: 'Red' });
  expect(fixture.getRejection(moveStock, { ...move, joinGroupId }).code).toBe('speciesMismatch');
});

test('a move to the current tank is rejected', () => {
  expect(fixture.getRejection(moveStock, { ...move, toTankId: fixture.tankId }).code).toBe(
    'sameTank'
  );
});

test('a move of more fish than the group holds is rejected', () => {
  expect(fixture.getRejection(moveStock, { ...move, counts: createCounts(5, 0, 0) }).code).toBe(
    'countExceeded'
  );
});

test('editing one side of a transfer changes both groups', () => {
  const adjustmentId = splitGroup().stockAdjustment[1].id;
  fixture.runCommand(updateAdjustment, { adjustmentId, counts: createCounts(1, 1, 0) });
  expect(fixture.getCounts(fixture.groupId)).toEqual(createCounts(3, 5, 0));
  expect(listDestinationGroups()).toMatchObject([createCounts(1, 1, 0)]);
});

test('deleting one side of a transfer returns the fish', () => {
  fixture.runCommand(deleteAdjustment, { adjustmentId: splitGroup().stockAdjustment[0].id });
  expect(fixture.group.total).toBe(10);
  expect(listDestinationGroups()).toEqual([]);
});

test('a bulk move with one invalid move is rejected whole', () => {
  const moves = [move, { ...move, groupId: fixture.generateId() }];
  expect(fixture.getRejection(moveStockInBulk, moves).code).toBe('notFound');
  expect(listDestinationGroups()).toEqual([]);
});
