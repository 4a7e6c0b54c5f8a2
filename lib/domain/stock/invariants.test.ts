import fc from 'fast-check';

import { createCounts, StockFixture } from '@/dev/testing/stockFixtures';
import { DomainError } from '@/lib/domain/errors';
import { applyChanges } from '@/lib/domain/records';
import { markSold, undoSale } from '@/lib/domain/sales/commands';
import { GENDERS } from '@/lib/domain/schemas';
import { undoCommit } from '@/lib/domain/undo';

import {
  addToGroup,
  changeGender,
  deleteAdjustment,
  recordLoss,
  recountGroup,
  updateAdjustment,
} from './adjustments';
import { sumCounts } from './counts';
import { createGroup, deleteGroup, updateGroup } from './groups';
import { replayGroup } from './history';
import { moveStock } from './moves';
import { countFish, selectGroups } from './selectors';

const RUN_OPTIONS = { seed: 2027, numRuns: 50 };
const HOUR_MS = 3_600_000;

const getSaleTotal = (records, id) => sumCounts(records.sale.get(id));

/**
 * Each operation gives a command, its input, and the expected change of the grand total. That is
 * omitted for the commands that rewrite history, whose result depends on later recounts.
 */
const OPERATIONS = {
  create: ({ tankId, counts }) => [
    createGroup,
    { tankId, commonName: 'Guppy', counts },
    sumCounts(counts),
  ],
  add: ({ groupId, counts }) => [addToGroup, { groupId, counts }, sumCounts(counts)],
  loss: ({ groupId, counts }) => [recordLoss, { groupId, counts }, -sumCounts(counts)],
  recount: ({ groupId, counts, total }) => [
    recountGroup,
    { groupId, counts },
    sumCounts(counts) - total,
  ],
  edit: ({ groupId, counts, total }) => [
    updateGroup,
    { groupId, counts },
    sumCounts(counts) - total,
  ],
  delete: ({ groupId, total }) => [deleteGroup, { groupId }, -total],
  changeGender: ({ groupId, counts, fromGender }) => [
    changeGender,
    { groupId, fromGender, toCounts: { ...counts, [fromGender]: 0 } },
    0,
  ],
  moveAll: ({ groupId, tankId }) => [moveStock, { groupId, toTankId: tankId }, 0],
  movePart: ({ groupId, tankId, counts }) => [moveStock, { groupId, toTankId: tankId, counts }, 0],
  join: ({ groupId, otherGroup, counts }) => [
    moveStock,
    { groupId, toTankId: otherGroup.tankId, joinGroupId: otherGroup.id, counts },
    0,
  ],
  sell: ({ groupId, counts }) => [
    markSold,
    { groupId, counts, price: 1, currency: 'USD' },
    -sumCounts(counts),
  ],
  undoSale: ({ records, saleId }) =>
    saleId && [undoSale, { saleId }, getSaleTotal(records, saleId)],
  editAdjustment: ({ adjustmentId, counts }) =>
    adjustmentId && [updateAdjustment, { adjustmentId, counts }],
  deleteAdjustment: ({ adjustmentId }) => adjustmentId && [deleteAdjustment, { adjustmentId }],
  undoCommit: ({ commit }) => commit && [undoCommit, commit],
};

const countArbitrary = fc.oneof(
  { weight: 12, arbitrary: fc.nat(3) },
  { weight: 1, arbitrary: fc.constantFrom(-1, 0.5, 30) }
);
const stepArbitrary = fc.record({
  operation: fc.constantFrom(...Object.keys(OPERATIONS)),
  counts: fc.record({ male: countArbitrary, female: countArbitrary, unsexed: countArbitrary }),
  fromGender: fc.constantFrom(...GENDERS),
  index: fc.nat(50),
  clockShiftHours: fc.integer({ min: -3, max: 6 }),
});
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' });

/** Builds the step's command against `records`, and returns null when it is rejected. */
function runStep(fixture, records, commits, { operation, index, clockShiftHours, ...step }) {
  fixture.now = new Date(fixture.now.getTime() + clockShiftHours * HOUR_MS);
  const pickItem = (items, offset = 0) => items[(index + offset) % items.length];
  const groups = selectGroups(records);
  const group = pickItem(groups) ?? { id: fixture.groupId, tankId: fixture.tankId, total: 0 };
  const [command, input, expectedDifference] =
    OPERATIONS[operation]({
      ...step,
      records,
      groupId: group.id,
      total: group.total,
      otherGroup: pickItem(groups, 1) ?? group,
      tankId: pickItem([fixture.tankId, fixture.otherTankId]),
      saleId: pickItem(records.sale.listUndeleted())?.id,
      adjustmentId: pickItem(records.stockAdjustment.listUndeleted())?.id,
      commit: pickItem(commits),
    }) ?? [];
  try {
    const changes = command?.(records, input, fixture.context);
    return changes ? { previousRecords: records, changes, expectedDifference } : null;
  } catch (error) {
    if (error instanceof DomainError) return null;
    throw error;
  }
}

/** Calls `check` with each commit and the records after it. */
function checkSequences(check, { isConcurrent = false } = {}) {
  const property = fc.property(stepsArbitrary, (steps) => {
    const fixture = new StockFixture(createCounts(6, 6, 6));
    const commits = [];
    for (const step of steps) {
      // A command built against earlier records stands for a merge from an offline device.
      const staleRecords = isConcurrent ? commits.at(-(step.index % 5) - 1)?.previousRecords : null;
      const commit = runStep(fixture, staleRecords ?? fixture.records, commits, step);
      if (!commit) continue;
      fixture.records = applyChanges(fixture.records, commit.changes);
      commits.push(commit);
      check(commit, fixture.records);
    }
  });
  fc.assert(property, RUN_OPTIONS);
}

function expectValidCounts(_commit, records) {
  const counts = selectGroups(records).flatMap((group) => GENDERS.map((gender) => group[gender]));
  expect(counts.filter((count) => count < 0 || !Number.isInteger(count))).toEqual([]);
}

test('no sequence of commands makes a count negative', () => {
  checkSequences(expectValidCounts);
});

test('no merge of concurrent commands makes a count negative', () => {
  checkSequences(expectValidCounts, { isConcurrent: true });
});

test('no sequence of commands removes more fish than a group holds', () => {
  checkSequences((_commit, records) => {
    const steps = selectGroups(records).flatMap((group) => replayGroup(records, group.id).steps);
    expect(steps.filter((step) => step.hasShortfall)).toEqual([]);
  });
});

test('a command changes the grand total by exactly the number of fish that it states', () => {
  checkSequences(({ previousRecords, expectedDifference }, records) => {
    if (expectedDifference === undefined) return;
    const expectedTotal = countFish(selectGroups(previousRecords)) + expectedDifference;
    expect(countFish(selectGroups(records))).toBe(expectedTotal);
  });
});

test('the total of a group changes only with an adjustment or a sale of that group', () => {
  checkSequences(({ previousRecords, changes }, records) => {
    const previousTotals = new Map(
      selectGroups(previousRecords).map(({ id, total }) => [id, total])
    );
    const events = [...(changes.stockAdjustment ?? []), ...(changes.sale ?? [])];
    const unexplainedGroups = selectGroups(records).filter(
      ({ id, total }) =>
        (previousTotals.get(id) ?? total) !== total &&
        !events.some((event) => event.stockGroupId === id)
    );
    expect(unexplainedGroups).toEqual([]);
  });
});
