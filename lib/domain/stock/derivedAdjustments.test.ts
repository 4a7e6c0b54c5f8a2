import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { applyChanges, EMPTY_RECORDS } from '@/lib/domain/records';

import { reconcileDerivedAdjustments } from './adjustments';

const builder = new FishRoomBuilder(new Date('2027-01-10T12:00:00Z'));
builder.addGroup(builder.addTank('Tank'), { unsexed: 10 });
const [adjustment] = builder.records.stockAdjustment.listAll();

function reconcileWithStored(fields) {
  const stored = { ...adjustment, updatedAt: '2027-02-01T00:00:00.000Z', ...fields };
  const records = applyChanges(EMPTY_RECORDS, { stockAdjustment: [stored] });
  return reconcileDerivedAdjustments(records, { stockAdjustment: [adjustment] }, builder.context);
}

test('an adjustment that synced in before its group is not overwritten', () => {
  expect(reconcileWithStored({ unsexed: 12 }).stockAdjustment).toEqual([]);
});

test('a tombstone that synced in before its group is replaced by a later record', () => {
  expect(reconcileWithStored({ deleted: true }).stockAdjustment).toMatchObject([
    { deleted: false, unsexed: 10, updatedAt: '2027-02-01T00:00:00.001Z' },
  ]);
});
