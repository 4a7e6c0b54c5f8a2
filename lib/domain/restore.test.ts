import { buildBackupRoom, deleteAllLogEntries, listRecords } from '@/dev/testing/backupTesting';
import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';

import { updateRecord, type Command } from './command';
import { countChanges } from './records';
import { mergeBackup, revertToBackup, summarizeChanges } from './restore';
import { runToCompletion } from './slicedTask';
import { countFish, selectActiveGroups } from './stock/selectors';

const LATER = new Date('2027-02-01T00:00:00.000Z');

const renameTanks: Command<string> = (records, name, context) => ({
  tank: records.tank.listAll().map((tank) => updateRecord('tank', tank, { name }, context)),
});

function createScenario() {
  const device = buildBackupRoom();
  const backup = device.records;
  device.now = LATER;
  return { device, backup, tankId: backup.tank.listAll()[0].id };
}

it.each([
  ['mergeBackup', mergeBackup],
  ['revertToBackup', revertToBackup],
])('%s keeps the timestamps in an empty database', (_name, command) => {
  const { backup } = createScenario();
  const device = new FishRoomBuilder(LATER, 2);
  device.runCommand(command, backup);
  expect(listRecords(device.records)).toEqual(listRecords(backup));
});

describe('mergeBackup', () => {
  it('keeps the edits and deletions made since the backup', () => {
    const { device, backup } = createScenario();
    device.runCommand(renameTanks, 'Rack B1');
    device.runCommand(deleteAllLogEntries, null);
    expect(countChanges(device.runCommand(mergeBackup, backup))).toBe(0);
  });

  it('adds missing records beside the existing ones', () => {
    const device = new FishRoomBuilder(LATER, 2);
    device.addTank('Hospital');
    device.runCommand(mergeBackup, createScenario().backup);
    expect(device.records.tank.listUndeleted()).toHaveLength(2);
  });
});

describe('revertToBackup', () => {
  it('restores the counts by tombstoning later records', () => {
    const { device, backup, tankId } = createScenario();
    device.addGroup(tankId, { unsexed: 40 });
    device.runCommand(revertToBackup, backup);
    expect(countFish(selectActiveGroups(device.records))).toBe(10);
  });

  it('supersedes an edit even when the clock has gone back', () => {
    const { device, backup, tankId } = createScenario();
    device.runCommand(renameTanks, 'Rack B1');
    device.now = new Date('2020-01-01T00:00:00.000Z');
    device.runCommand(revertToBackup, backup);
    expect(device.records.tank.get(tankId)).toMatchObject({
      name: 'Rack A1',
      updatedAt: '2027-02-01T00:00:00.001Z',
    });
  });

  it('changes nothing when it is repeated', () => {
    const { device, backup } = createScenario();
    device.runCommand(renameTanks, 'Rack B1');
    device.addTank('Hospital');
    device.runCommand(revertToBackup, backup);
    expect(countChanges(device.runCommand(revertToBackup, backup))).toBe(0);
  });

  it('brings deleted logs back on a device that had synced their deletion', () => {
    const { device, backup } = createScenario();
    const otherDevice = new FishRoomBuilder(LATER, 2);
    device.runCommand(deleteAllLogEntries, null);
    otherDevice.runCommand(mergeBackup, device.records);

    device.runCommand(revertToBackup, backup);
    device.runCommand(mergeBackup, otherDevice.records);
    otherDevice.runCommand(mergeBackup, device.records);

    expect(device.records.logEntry.listUndeleted()).toHaveLength(2);
    expect(listRecords(otherDevice.records)).toEqual(listRecords(device.records));
  });
});

it('summarizes what is added, changed and removed', () => {
  const { device, backup } = createScenario();
  device.runCommand(renameTanks, 'Rack B1');
  device.runCommand(deleteAllLogEntries, null);
  device.addTank('Hospital');
  const changes = revertToBackup(device.records, backup, device.context);
  expect(runToCompletion(summarizeChanges(device.records, changes))).toMatchObject({
    tank: { addedCount: 0, changedCount: 1, removedCount: 1 },
    logEntry: { addedCount: 2, changedCount: 0, removedCount: 0 },
    sale: { addedCount: 0, changedCount: 0, removedCount: 0 },
  });
});
