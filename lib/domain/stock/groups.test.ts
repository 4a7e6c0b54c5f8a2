import { createCounts, StockFixture } from '@/dev/testing/stockFixtures';
import { countChanges } from '@/lib/domain/records';

import { createGroup, deleteGroup, updateGroup } from './groups';
import { findGroup } from './selectors';

let fixture;
let groupId;
beforeEach(() => {
  fixture = new StockFixture(createCounts(2, 2, 0));
  groupId = fixture.groupId;
});

test('a new group needs at least one fish', () => {
  const input = { tankId: fixture.tankId, commonName: 'Molly', counts: createCounts(0, 0, 0) };
  expect(fixture.getRejection(createGroup, input).code).toBe('noFish');
});

test('a species name of spaces is rejected', () => {
  expect(fixture.getRejection(updateGroup, { groupId, commonName: '  ' })).toEqual({
    code: 'invalidField',
    field: 'commonName',
  });
});

test('edited counts are recorded as a recount', () => {
  const changes = fixture.runCommand(updateGroup, { groupId, counts: createCounts(1, 2, 3) });
  expect(changes.stockAdjustment).toMatchObject([{ reason: 'recount', ...createCounts(1, 2, 3) }]);
});

test('unchanged counts record no adjustment', () => {
  const changes = fixture.runCommand(updateGroup, { groupId, counts: createCounts(2, 2, 0) });
  expect(changes.stockAdjustment).toBeUndefined();
});

test('a group with no shared history is deleted', () => {
  fixture.runCommand(deleteGroup, { groupId });
  expect(findGroup(fixture.records, groupId)).toBeUndefined();
});

test('deleting a group with a sale archives it', () => {
  fixture.addSale(createCounts(1, 0, 0));
  fixture.runCommand(deleteGroup, { groupId });
  expect(fixture.group).toMatchObject({ status: 'archived', deleted: false });
});

test('deleting a parent of a brood archives it', () => {
  fixture.addBrood(fixture.tankId, [groupId]);
  fixture.runCommand(deleteGroup, { groupId });
  expect(fixture.group).toMatchObject({ status: 'archived', deleted: false });
});

test('deleting a sold-out group changes nothing', () => {
  fixture.addSale(createCounts(2, 2, 0));
  expect(countChanges(fixture.runCommand(deleteGroup, { groupId }))).toBe(0);
});
