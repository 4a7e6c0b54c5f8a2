import { BreedingFixture } from '@/dev/testing/BreedingFixture';
import { listActiveGroupsInTank } from '@/lib/domain/stock/selectors';

import { sexAndMove } from './sexAndMove';

let fixture: BreedingFixture;
let groupId: string;
let maleTankId: string;
let femaleTankId: string;

beforeEach(() => {
  fixture = new BreedingFixture();
  groupId = fixture.raiseFry();
  maleTankId = fixture.addTank('Males');
  femaleTankId = fixture.addTank('Females');
});

const createInput = (maleCount: number, femaleCount: number) => ({
  groupId,
  male: { count: maleCount, tankId: maleTankId },
  female: { count: femaleCount, tankId: femaleTankId },
});
const listGroups = (tankId: string) => listActiveGroupsInTank(fixture.records, tankId);

it('sends each sex to its tank with its lineage', () => {
  const { broodId, bornAt } = fixture.getGroup(groupId);

  fixture.runCommand(sexAndMove, createInput(4, 6));

  expect(listGroups(maleTankId)).toMatchObject([{ male: 4, total: 4, broodId, bornAt }]);
  expect(listGroups(femaleTankId)).toMatchObject([{ female: 6, total: 6, broodId, bornAt }]);
  expect(fixture.getCounts(groupId)).toEqual({ male: 0, female: 0, unsexed: 10 });
});

it('leaves only the parents in the tank when every fish is sexed', () => {
  fixture.runCommand(sexAndMove, createInput(8, 12));

  expect(listGroups(fixture.tankId)).toMatchObject([{ id: fixture.groupId }]);
  expect(listGroups(femaleTankId)).toMatchObject([{ female: 12, total: 12 }]);
});

it('keeps a sex in the group when its tank is the tank of the group', () => {
  femaleTankId = fixture.tankId;

  fixture.runCommand(sexAndMove, createInput(4, 6));

  expect(fixture.getCounts(groupId)).toEqual({ male: 0, female: 6, unsexed: 10 });
});

it('joins the fish that were sexed from the group earlier', () => {
  fixture.runCommand(sexAndMove, createInput(4, 0));

  fixture.runCommand(sexAndMove, createInput(3, 0));

  expect(listGroups(maleTankId)).toMatchObject([{ male: 7 }]);
});

it('does not join a group of another lineage', () => {
  fixture.addGroup(maleTankId, { male: 9 });

  fixture.runCommand(sexAndMove, createInput(4, 0));

  expect(listGroups(maleTankId)).toHaveLength(2);
});

it('rejects more fish than are unsexed', () => {
  expect(fixture.getRejection(sexAndMove, createInput(11, 10))).toEqual({
    code: 'countExceeded',
    gender: 'unsexed',
    availableCount: 20,
  });
});

it('sexes no fish when a destination does not exist', () => {
  femaleTankId = fixture.generateId();

  expect(fixture.getRejection(sexAndMove, createInput(4, 6))?.code).toBe('notFound');
  expect(fixture.getGroup(groupId).unsexed).toBe(20);
});
