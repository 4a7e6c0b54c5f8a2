import { BreedingFixture } from '@/dev/testing/BreedingFixture';
import { createCounts } from '@/dev/testing/stockFixtures';
import { undoSale } from '@/lib/domain/sales/commands';
import { recordLoss } from '@/lib/domain/stock/adjustments';
import { moveStock } from '@/lib/domain/stock/moves';

import { computeLineEarnings, listBroodsOfGroup, listOffspring } from './line';

const PAIR = createCounts(1, 1, 0);
const FIVE_FRY = createCounts(0, 0, 5);

let fixture: BreedingFixture;
beforeEach(() => {
  fixture = new BreedingFixture({ costEach: 10 });
});

const getEarnings = (groupId = fixture.groupId) =>
  computeLineEarnings(fixture.records, fixture.getGroup(groupId), 'USD');

function listOffspringIds(groupId: string) {
  const broods = listBroodsOfGroup(fixture.records, fixture.getGroup(groupId));
  return listOffspring(fixture.records, broods).map(({ id }) => id);
}

describe('offspring', () => {
  it('include the splits of the fry', () => {
    const childId = fixture.raiseFry();
    const splitId = fixture.splitGroup(childId, FIVE_FRY);

    expect(listOffspringIds(fixture.groupId)).toEqual([childId, splitId]);
  });

  it('of a split parent are those from before the split', () => {
    const earlierId = fixture.raiseFry();
    const splitId = fixture.splitGroup(fixture.groupId, PAIR);
    fixture.raiseFry();

    expect(listOffspringIds(splitId)).toEqual([earlierId]);
  });

  it('of a group include those of its splits', () => {
    const childId = fixture.raiseFry(fixture.splitGroup(fixture.groupId, PAIR));

    expect(listOffspringIds(fixture.groupId)).toEqual([childId]);
  });

  it('are not passed to a group that fish join', () => {
    fixture.raiseFry();
    const joinGroupId = fixture.addGroup(fixture.otherTankId, PAIR);

    fixture.runCommand(moveStock, {
      groupId: fixture.groupId,
      toTankId: fixture.otherTankId,
      joinGroupId,
    });

    expect(listOffspringIds(joinGroupId)).toEqual([]);
  });
});

describe('computeLineEarnings', () => {
  it('sums sales and losses over the generations', () => {
    const childId = fixture.raiseFry();
    const grandchildId = fixture.raiseFry(childId);
    fixture.addSale(FIVE_FRY, { groupId: childId, price: 30.1 });
    fixture.addSale(FIVE_FRY, { groupId: grandchildId, price: 20.2 });
    fixture.runCommand(recordLoss, { groupId: grandchildId, counts: createCounts(0, 0, 3) });

    expect(getEarnings()).toEqual({
      groupCount: 3,
      fishCount: 31,
      soldCount: 10,
      lostCount: 3,
      cost: 40,
      revenue: [{ amount: 50.3, currency: 'USD' }],
      balance: [{ amount: 10.3, currency: 'USD' }],
    });
  });

  it('counts the cost of split founders once', () => {
    fixture.splitGroup(fixture.groupId, PAIR);

    expect(getEarnings().cost).toBe(40);
  });

  it('gives a split the cost of its own fish', () => {
    expect(getEarnings(fixture.splitGroup(fixture.groupId, PAIR)).cost).toBe(20);
  });

  it('counts a brood of two related parents once', () => {
    const childId = fixture.raiseFry();
    const groupId = fixture.raiseFry(childId, fixture.splitGroup(childId, FIVE_FRY));
    fixture.addSale(FIVE_FRY, { groupId });

    expect(getEarnings().soldCount).toBe(5);
  });

  it('keeps currencies apart', () => {
    fixture.addSale(PAIR, { price: 70, currency: 'EUR' });

    expect(getEarnings().balance).toEqual([
      { amount: 70, currency: 'EUR' },
      { amount: -40, currency: 'USD' },
    ]);
  });

  it('omits an undone sale', () => {
    fixture.runCommand(undoSale, { saleId: fixture.addSale(PAIR) });

    expect(getEarnings()).toMatchObject({ soldCount: 0, revenue: [] });
  });
});
