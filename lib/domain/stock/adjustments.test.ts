import { createCounts, StockFixture } from '@/dev/testing/stockFixtures';
import { MAX_FISH_COUNT } from '@/lib/domain/limits';

import {
  addToGroup,
  changeGender,
  deleteAdjustment,
  recordLoss,
  recountGroup,
  updateAdjustment,
} from './adjustments';

let fixture;
let groupId;
beforeEach(() => {
  fixture = new StockFixture(createCounts(3, 0, 7));
  groupId = fixture.groupId;
});

function addAdjustment(command, input) {
  return fixture.runCommand(command, { groupId, ...input }).stockAdjustment[0].id;
}

test('a gender change moves fish to both other buckets and keeps the total', () => {
  addAdjustment(changeGender, { fromGender: 'unsexed', toCounts: { male: 2, female: 4 } });
  expect(fixture.getCounts(groupId)).toEqual(createCounts(5, 4, 1));
});

test('a gender change that exceeds its source bucket is rejected', () => {
  const input = { groupId, fromGender: 'male', toCounts: { female: 8 } };
  expect(fixture.getRejection(changeGender, input)).toEqual({
    code: 'countExceeded',
    gender: 'male',
    availableCount: 3,
  });
});

test('a gender change into its own source bucket is rejected', () => {
  const input = { groupId, fromGender: 'male', toCounts: { male: 1 } };
  expect(fixture.getRejection(changeGender, input).code).toBe('invalidField');
});

test.each([-2, 1.5, NaN])('a loss of %p fish is rejected', (count) => {
  const input = { groupId, counts: createCounts(count, 0, 3) };
  expect(fixture.getRejection(recordLoss, input)).toEqual({ code: 'invalidField', field: 'male' });
});

test('a loss of no fish is rejected', () => {
  expect(fixture.getRejection(recordLoss, { groupId, counts: createCounts(0, 0, 0) }).code).toBe(
    'noFish'
  );
});

test('losing the last fish archives the group', () => {
  addAdjustment(recordLoss, { counts: createCounts(3, 0, 7) });
  expect(fixture.group.status).toBe('archived');
});

test('adding fish reactivates an archived group', () => {
  addAdjustment(recountGroup, { counts: createCounts(0, 0, 0) });
  addAdjustment(addToGroup, { counts: createCounts(1, 1, 0) });
  expect(fixture.group).toMatchObject({ total: 2, status: 'active' });
});

test('an addition that takes a bucket past the limit is rejected', () => {
  const input = { groupId, counts: createCounts(MAX_FISH_COUNT, 0, 0) };
  expect(fixture.getRejection(addToGroup, input).code).toBe('invalidField');
});

test('an edited loss still subtracts', () => {
  const adjustmentId = addAdjustment(recordLoss, { counts: createCounts(0, 0, 5) });
  fixture.runCommand(updateAdjustment, { adjustmentId, counts: createCounts(1, 0, 0) });
  expect(fixture.getCounts(groupId)).toEqual(createCounts(2, 0, 7));
});

test('an edited gender change keeps its source bucket and the total', () => {
  const adjustmentId = addAdjustment(changeGender, {
    fromGender: 'unsexed',
    toCounts: { male: 2 },
  });
  fixture.runCommand(updateAdjustment, { adjustmentId, counts: createCounts(0, 6, 0) });
  expect(fixture.getCounts(groupId)).toEqual(createCounts(3, 6, 1));
});

test('an edit that leaves a later sale without its fish is rejected', () => {
  const adjustmentId = addAdjustment(recordLoss, { counts: createCounts(0, 0, 1) });
  fixture.addSale(createCounts(0, 0, 6));
  const input = { adjustmentId, counts: createCounts(0, 0, 2) };
  expect(fixture.getRejection(updateAdjustment, input).code).toBe('historyConflict');
});

test('deleting a loss returns its fish', () => {
  const adjustmentId = addAdjustment(recordLoss, { counts: createCounts(0, 0, 5) });
  fixture.runCommand(deleteAdjustment, { adjustmentId });
  expect(fixture.group.total).toBe(10);
});

test('deleting an addition whose fish were sold is rejected', () => {
  const adjustmentId = addAdjustment(addToGroup, { counts: createCounts(0, 2, 0) });
  fixture.addSale(createCounts(0, 1, 0));
  expect(fixture.getRejection(deleteAdjustment, { adjustmentId }).code).toBe('historyConflict');
});
