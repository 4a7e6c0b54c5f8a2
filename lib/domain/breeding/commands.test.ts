import { subDays } from 'date-fns/subDays';

import { BreedingFixture } from '@/dev/testing/BreedingFixture';
import { deleteLogEntry, updateLogEntry } from '@/lib/domain/logs/commands';
import { undoCommit } from '@/lib/domain/undo';

import {
  addBreedingEntry,
  changeBroodParents,
  closeBrood,
  deleteBrood,
  moveBrood,
  reopenBrood,
  updateBreedingEntry,
} from './commands';
import { findBrood, selectOpenBroods } from './selectors';

let fixture: BreedingFixture;
beforeEach(() => {
  fixture = new BreedingFixture();
});

describe('addBreedingEntry', () => {
  it('starts a brood in the tank of the entry', () => {
    const broodId = fixture.logEvent('eggs', 60);

    expect(selectOpenBroods(fixture.records)).toMatchObject([
      { id: broodId, tankId: fixture.tankId, parentGroupIds: [fixture.groupId] },
    ]);
  });

  it.each([
    ['spawn', 0, 'eggs', true],
    ['eggs', 1, 'spawn', true],
    ['eggs', 3, 'eggs', true],
    ['eggs', 5, 'hatch', true],
    ['eggs', 9, 'fryCount', true],
    ['fryCount', 2, 'freeSwimming', true],
    ['fryCount', 20, 'fryCount', true],
    ['hatch', 40, 'fryCount', true],
    ['eggs', 40, 'fryCount', true],
    ['fryCount', 21, 'fryCount', false],
    ['freeSwimming', 28, 'fryCount', false],
    ['eggs', 14, 'eggs', false],
    ['eggs', 6, 'spawn', false],
    ['hatch', 0, 'eggs', false],
    ['fryCount', 3, 'hatch', false],
    ['freeSwimming', 28, 'freeSwimming', false],
  ] as const)('after %s, %i days later, %s joins: %s', (firstEvent, dayCount, event, isJoined) => {
    const broodId = fixture.logEvent(firstEvent, 10);
    fixture.advanceDays(dayCount);

    expect(fixture.logEvent(event, 10) === broodId).toBe(isJoined);
  });

  it('joins a live-born brood that was counted in the last 14 days', () => {
    const broodId = fixture.logEvent('fryCount', 30);
    fixture.advanceDays(14);
    fixture.logEvent('fryCount', 28);
    fixture.advanceDays(14);

    expect(fixture.logEvent('fryCount', 27)).toBe(broodId);
  });

  it('joins a live-born brood that is counted in a tank without its parents', () => {
    const broodId = fixture.logEvent('fryCount', 30);
    fixture.runCommand(moveBrood, { broodId, tankId: fixture.otherTankId });
    fixture.advanceDays(40);

    expect(fixture.logEvent('fryCount', 27, { tankId: fixture.otherTankId })).toBe(broodId);
  });

  it('joins an old live-born brood when the group is unknown', () => {
    const broodId = fixture.logEvent('fryCount', 30);
    fixture.advanceDays(40);

    expect(fixture.logEvent('fryCount', 27, { breedingGroupId: null })).toBe(broodId);
  });

  it('adds backdated eggs to the brood that hatched from them', () => {
    const broodId = fixture.logEvent('hatch');

    expect(fixture.logEvent('eggs', 60, { date: subDays(fixture.now, 4).toISOString() })).toBe(
      broodId
    );
  });

  it('gives each event to the overlapping brood that is at its stage', () => {
    const fryBroodId = fixture.logEvent('freeSwimming');
    fixture.advanceDays(20);
    const eggBroodId = fixture.logEvent('eggs');
    fixture.advanceDays(4);

    expect([fixture.logEvent('fryCount', 9), fixture.logEvent('hatch')]).toEqual([
      fryBroodId,
      eggBroodId,
    ]);
  });

  it('starts a new brood when broodId is null', () => {
    const broodId = fixture.logEvent('eggs');

    expect(fixture.logEvent('eggs', null, { broodId: null })).not.toBe(broodId);
  });

  it('joins the brood of two groups through its second parent', () => {
    const secondGroupId = fixture.addGroup(fixture.otherTankId, { male: 1 });
    const broodId = fixture.logEvent('eggs', 60, { secondGroupId });

    expect(fixture.logEvent('hatch', 50, { breedingGroupId: secondGroupId })).toBe(broodId);
  });

  it('joins the brood in the tank when the group is unknown', () => {
    const broodId = fixture.logEvent('eggs');
    fixture.runCommand(moveBrood, { broodId, tankId: fixture.otherTankId });

    const fields = { tankId: fixture.otherTankId, breedingGroupId: null };
    expect(fixture.logEvent('hatch', 50, fields)).toBe(broodId);
  });

  it('saves an entry with no group and no matching brood without a brood', () => {
    expect(fixture.addEntry('eggs', 5, { breedingGroupId: null }).broodId).toBeNull();
  });

  it('does not join a closed brood', () => {
    const broodId = fixture.logEvent('eggs');
    fixture.runCommand(closeBrood, { broodId });

    expect(fixture.logEvent('hatch')).not.toBe(broodId);
  });

  it('rejects a chosen brood that is closed', () => {
    const broodId = fixture.logEvent('eggs');
    fixture.runCommand(closeBrood, { broodId });

    const input = { tankId: fixture.tankId, broodId, breedingEvent: 'hatch' } as const;
    expect(fixture.getRejection(addBreedingEntry, input)).toEqual({ code: 'broodClosed' });
  });

  it('is undone together with the brood that it started', () => {
    const previousRecords = fixture.records;
    const changes = fixture.runCommand(addBreedingEntry, {
      tankId: fixture.tankId,
      breedingGroupId: fixture.groupId,
      breedingEvent: 'eggs',
    });

    fixture.runCommand(undoCommit, { previousRecords, changes });

    expect(selectOpenBroods(fixture.records)).toEqual([]);
  });
});

describe('editing an entry', () => {
  it.each([true, false])('keeps it in its closed brood (broodId given: %s)', (isGiven) => {
    const { id: entryId, broodId } = fixture.addEntry('eggs', 60);
    fixture.runCommand(closeBrood, { broodId: String(broodId) });

    const update = { entryId, count: 70, broodId: isGiven ? broodId : undefined };
    fixture.runCommand(updateBreedingEntry, update);

    expect(fixture.records.logEntry.get(entryId)).toMatchObject({ broodId, count: 70 });
  });

  it('moves it to a new brood when broodId is null', () => {
    fixture.logEvent('eggs');
    const entryId = fixture.addEntry('hatch').id;

    fixture.runCommand(updateBreedingEntry, { entryId, broodId: null });

    expect(selectOpenBroods(fixture.records)).toHaveLength(2);
  });

  it('replaces a one-entry brood when the group changes', () => {
    const entryId = fixture.addEntry('eggs').id;
    const breedingGroupId = fixture.addGroup(fixture.tankId, { female: 1 });

    fixture.runCommand(updateBreedingEntry, { entryId, breedingGroupId });

    expect(selectOpenBroods(fixture.records)).toMatchObject([
      { parentGroupIds: [breedingGroupId] },
    ]);
  });

  it('deletes the brood when its only entry becomes a note', () => {
    const entryId = fixture.addEntry('eggs').id;

    fixture.runCommand(updateLogEntry, { entryId, type: 'note', text: 'Snails', broodId: null });

    expect(selectOpenBroods(fixture.records)).toEqual([]);
  });
});

describe('deleting', () => {
  it('the last entry deletes the brood', () => {
    fixture.runCommand(deleteLogEntry, { entryId: fixture.addEntry('eggs').id });

    expect(selectOpenBroods(fixture.records)).toEqual([]);
  });

  it('the last entry keeps a brood that has offspring', () => {
    const { id: entryId, broodId } = fixture.addEntry('fryCount', 9);
    fixture.stockFry(String(broodId));

    fixture.runCommand(deleteLogEntry, { entryId });

    expect(findBrood(fixture.records, broodId)?.deleted).toBe(false);
  });

  it('a brood deletes its entries', () => {
    fixture.logEvent('eggs');

    fixture.runCommand(deleteBrood, { broodId: fixture.logEvent('hatch') });

    expect(fixture.records.logEntry.listUndeleted()).toEqual([]);
    expect(fixture.records.brood.listUndeleted()).toEqual([]);
  });

  it('a brood with offspring is rejected', () => {
    const broodId = fixture.logEvent('fryCount', 9);
    fixture.stockFry(broodId);

    expect(fixture.getRejection(deleteBrood, { broodId })).toEqual({ code: 'historyConflict' });
  });
});

it('reopening a failed brood clears the failure', () => {
  const broodId = fixture.logEvent('eggs');
  fixture.runCommand(closeBrood, { broodId, failed: true });

  fixture.runCommand(reopenBrood, { broodId });

  expect(fixture.getBrood(broodId)).toMatchObject({ closed: false, failed: false });
});

describe('changeBroodParents', () => {
  it('changes the group of the entries that named the replaced parent', () => {
    const { id, broodId } = fixture.addEntry('eggs');
    const groupId = fixture.addGroup(fixture.tankId, { female: 1 });

    fixture.runCommand(changeBroodParents, { broodId: String(broodId), groupId });

    expect(fixture.records.logEntry.get(id)?.breedingGroupId).toBe(groupId);
  });

  it('rejects a descendant of the brood', () => {
    const broodId = fixture.logEvent('fryCount', 9);
    const groupId = fixture.raiseFry(fixture.stockFry(broodId));

    expect(fixture.getRejection(changeBroodParents, { broodId, groupId })).toEqual({
      code: 'ancestryLoop',
    });
  });
});
