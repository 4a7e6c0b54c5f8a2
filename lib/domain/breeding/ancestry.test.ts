import { BreedingFixture } from '@/dev/testing/BreedingFixture';
import { createCounts } from '@/dev/testing/stockFixtures';

import { buildAncestryTree, findKinship, getGeneration } from './ancestry';
import { changeBroodParents } from './commands';

let fixture: BreedingFixture;
beforeEach(() => {
  fixture = new BreedingFixture();
});

const addFounder = () => fixture.addGroup(fixture.tankId, { male: 1, female: 1 });
const getGroupGeneration = (groupId: string) =>
  getGeneration(fixture.records, fixture.getGroup(groupId).broodId);
const getKinship = (firstId: string, secondId = firstId) =>
  findKinship(fixture.records, fixture.getGroup(firstId), fixture.getGroup(secondId))?.kind;

describe('generation', () => {
  it('counts from founders', () => {
    const childId = fixture.raiseFry();

    expect([fixture.groupId, childId, fixture.raiseFry(childId)].map(getGroupGeneration)).toEqual([
      0, 1, 2,
    ]);
  });

  it('follows the later of two parents', () => {
    expect(getGroupGeneration(fixture.raiseFry(addFounder(), fixture.raiseFry()))).toBe(2);
  });

  it('survives a split of the offspring', () => {
    const splitId = fixture.splitGroup(fixture.raiseFry(), createCounts(0, 0, 5));

    expect(getGroupGeneration(fixture.raiseFry(splitId))).toBe(2);
  });

  it('is finite after two devices make two broods the parents of each other', () => {
    const olderId = fixture.raiseFry();
    const newerId = fixture.raiseFry(addFounder());

    fixture.runConcurrently(
      [changeBroodParents, { broodId: fixture.getGroup(olderId).broodId, groupId: newerId }],
      [changeBroodParents, { broodId: fixture.getGroup(newerId).broodId, groupId: olderId }]
    );

    expect([olderId, newerId].map(getGroupGeneration)).toEqual([1, 2]);
  });

  it('accepts a parent from a brood that was entered later', () => {
    const childId = fixture.raiseFry();
    const broodId = String(fixture.getGroup(childId).broodId);

    fixture.runCommand(changeBroodParents, { broodId, groupId: fixture.raiseFry(addFounder()) });

    expect(getGroupGeneration(childId)).toBe(2);
  });
});

it('builds a tree of parents and grandparents only', () => {
  const grandparentId = fixture.raiseFry();
  const parentId = fixture.raiseFry(grandparentId);
  const group = fixture.getGroup(fixture.raiseFry(parentId));

  expect(buildAncestryTree(fixture.records, group).parents).toMatchObject([
    { group: { id: parentId }, parents: [{ group: { id: grandparentId }, parents: [] }] },
  ]);
});

describe('findKinship', () => {
  it('finds siblings in the splits of one brood', () => {
    const childId = fixture.raiseFry();

    expect(getKinship(childId, fixture.splitGroup(childId, createCounts(0, 0, 5)))).toBe(
      'siblings'
    );
  });

  it('finds a shared parent that was split between the broods', () => {
    const firstId = fixture.raiseFry();
    const secondId = fixture.raiseFry(fixture.splitGroup(fixture.groupId, createCounts(1, 1, 0)));

    expect(getKinship(firstId, secondId)).toBe('sharedParent');
  });

  it('finds a shared grandparent', () => {
    const raiseGrandchild = () => fixture.raiseFry(fixture.raiseFry());

    expect(getKinship(raiseGrandchild(), raiseGrandchild())).toBe('sharedGrandparent');
  });

  it('finds a backcross', () => {
    expect(getKinship(fixture.raiseFry(), fixture.groupId)).toBe('directAncestor');
  });

  it('finds none between the offspring of unrelated founders', () => {
    expect(getKinship(fixture.raiseFry(), fixture.raiseFry(addFounder()))).toBeUndefined();
  });

  it('finds none within a bought group', () => {
    expect(getKinship(fixture.groupId)).toBeUndefined();
  });
});
