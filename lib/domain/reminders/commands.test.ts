import { addDays } from 'date-fns/addDays';

import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { createStorageWithRecords, openTestStore } from '@/dev/testing/testStore';
import { addLogEntries, addLogEntry, updateLogEntry } from '@/lib/domain/logs/commands';
import { listTankEntries } from '@/lib/domain/logs/selectors';
import { deleteTanks, restoreTank } from '@/lib/domain/tanks/commands';
import { undoCommit } from '@/lib/domain/undo';
import { createRecordStore } from '@/lib/store/recordStore';

import {
  completeReminder,
  createReminder,
  deleteReminder,
  reopenReminder,
  skipReminder,
  snoozeReminder,
  updateReminder,
} from './commands';
import { listOverdueReminders, selectOpenReminders } from './selectors';

const NOW = new Date(2027, 0, 10, 12);
const YESTERDAY = new Date(2027, 0, 9, 9);
const NEXT_DUE_AT = new Date(2027, 0, 16, 9).toISOString();

function setUp({
  scope = 'tank',
  dueDate = YESTERDAY,
  ...fields
}: Record<string, unknown> & { dueDate?: Date } = {}) {
  const builder = new FishRoomBuilder(NOW);
  const roomId = builder.addRoom('Garage');
  const tankId = builder.addTank('A1', { roomId });
  const otherTankId = builder.addTank('A2', { roomId });
  const reminderId = builder.addReminder('Water change', dueDate, {
    ...(scope === 'room' ? { roomId } : { tankId }),
    repeat: 'weekly',
    createsMaintenance: true,
    waterChangePct: 30,
    ...fields,
  });
  return {
    builder,
    tankId,
    otherTankId,
    reminderId,
    occurrence: { reminderId, dueAt: dueDate.toISOString() },
    getReminder: () => builder.records.reminder.get(reminderId),
    listPercentages: (id = tankId) =>
      listTankEntries(builder.records, id).map((entry) => entry.waterChangePct),
  };
}

describe('completeReminder', () => {
  it('logs the maintenance and schedules the next occurrence', () => {
    const { builder, occurrence, getReminder, listPercentages } = setUp();
    builder.runCommand(completeReminder, occurrence);
    expect(getReminder()?.dueAt).toBe(NEXT_DUE_AT);
    expect(listPercentages()).toEqual([30]);
  });

  it('closes a one-time reminder', () => {
    const { builder, occurrence } = setUp({ repeat: 'none' });
    builder.runCommand(completeReminder, occurrence);
    expect(selectOpenReminders(builder.records)).toEqual([]);
  });

  it('logs nothing without createsMaintenance', () => {
    const { builder, occurrence, listPercentages } = setUp({ createsMaintenance: false });
    builder.runCommand(completeReminder, occurrence);
    expect(listPercentages()).toEqual([]);
  });

  it('rejects a second call for the same occurrence', () => {
    const { builder, occurrence } = setUp();
    builder.runCommand(completeReminder, occurrence);
    expect(() => builder.runCommand(completeReminder, occurrence)).toThrow('no open occurrence');
  });

  it('gives the entry the same id on two devices, and dueAt as its updatedAt', () => {
    const { builder, occurrence } = setUp();
    const otherContext = new FishRoomBuilder(addDays(NOW, 1), 2).context;
    const [otherEntry] = completeReminder(builder.records, occurrence, otherContext).logEntry ?? [];
    const [entry] = builder.runCommand(completeReminder, occurrence).logEntry ?? [];
    expect(entry).toMatchObject({ id: otherEntry?.id, updatedAt: occurrence.dueAt });
  });

  it('uses now as updatedAt when completed early', () => {
    const { builder, occurrence } = setUp({ dueDate: addDays(NOW, 2) });
    const { logEntry } = builder.runCommand(completeReminder, occurrence);
    expect(logEntry?.[0]?.updatedAt).toBe(NOW.toISOString());
  });

  it('writes an entry newer than its tombstone after an undo', () => {
    const { builder, occurrence, listPercentages } = setUp();
    const previousRecords = builder.records;
    const changes = builder.runCommand(completeReminder, occurrence);
    const [tombstone] = builder.runCommand(undoCommit, { previousRecords, changes }).logEntry ?? [];
    const [entry] = builder.runCommand(completeReminder, occurrence).logEntry ?? [];
    expect(listPercentages()).toEqual([30]);
    expect(Date.parse(entry!.updatedAt)).toBeGreaterThan(Date.parse(tombstone!.updatedAt));
  });

  it('logs in each tank of a room, except those already changed for the occurrence', () => {
    const { builder, occurrence, tankId, otherTankId, listPercentages } = setUp({ scope: 'room' });
    builder.addLogEntry(otherTankId, { waterChangePct: 10, date: addDays(NOW, -6).toISOString() });
    builder.runCommand(addLogEntry, { tankId, waterChangePct: 50 });
    builder.runCommand(completeReminder, occurrence);
    expect([listPercentages(tankId), listPercentages(otherTankId)]).toEqual([[50], [30, 10]]);
  });

  it('also completes the due water-change reminder of a tank in the room', () => {
    const { builder, occurrence, tankId, listPercentages } = setUp({ scope: 'room' });
    builder.addReminder('Own change', YESTERDAY, {
      tankId,
      createsMaintenance: true,
      waterChangePct: 50,
    });
    builder.runCommand(completeReminder, occurrence);
    expect(listOverdueReminders(builder.records, NOW)).toEqual([]);
    expect(listPercentages()).toEqual([30]);
  });

  it('loses no entry when it is committed before the log has loaded', async () => {
    const { builder, occurrence, tankId } = setUp();
    for (let index = 0; index < 2000; index++) builder.addLogEntry(tankId, { ph: 7 });
    const storage = await createStorageWithRecords(builder.records);
    const store = createRecordStore({ storage, generateId: builder.generateId });
    await Promise.all([store.open(), store.commit(completeReminder, occurrence)]);
    const reopenedStore = await openTestStore({ storage });
    expect((await reopenedStore.readAllRecords()).logEntry.size).toBe(2001);
  });
});

describe('a water change logged by hand', () => {
  it('completes the due reminder of its tank, with no second entry', () => {
    const { builder, tankId, getReminder, listPercentages } = setUp();
    builder.runCommand(addLogEntry, { tankId, waterChangePct: 50 });
    expect(getReminder()?.dueAt).toBe(NEXT_DUE_AT);
    expect(listPercentages()).toEqual([50]);
  });

  it('completes a reminder that is due later today', () => {
    const { builder, tankId, getReminder } = setUp({ dueDate: new Date(2027, 0, 10, 21) });
    builder.runCommand(addLogEntry, { tankId, waterChangePct: 50 });
    expect(getReminder()?.dueAt).toBe(new Date(2027, 0, 17, 21).toISOString());
  });

  it('completes the reminder when it is added to an existing entry', () => {
    const { builder, tankId, getReminder } = setUp();
    const entryId = builder.addLogEntry(tankId, { ph: 7 });
    builder.runCommand(updateLogEntry, { entryId, waterChangePct: 50 });
    expect(getReminder()?.dueAt).toBe(NEXT_DUE_AT);
  });

  it.each([
    ['is due tomorrow', { dueDate: addDays(NOW, 1) }, NOW],
    ['is for other work', { waterChangePct: null }, NOW],
    ['fell due after the date of the entry', {}, addDays(NOW, -5)],
  ])('does not complete a reminder that %s', (_title, fields, date) => {
    const { builder, tankId } = setUp(fields);
    const entry = { tankId, waterChangePct: 50, date: date.toISOString() };
    expect(builder.runCommand(addLogEntry, entry).reminder).toEqual([]);
  });

  it('completes the reminder of a room with its last tank', () => {
    const { builder, tankId, otherTankId, occurrence, getReminder } = setUp({ scope: 'room' });
    builder.runCommand(addLogEntry, { tankId, waterChangePct: 50 });
    expect(getReminder()?.dueAt).toBe(occurrence.dueAt);
    builder.runCommand(addLogEntry, { tankId: otherTankId, waterChangePct: 50 });
    expect(getReminder()?.dueAt).toBe(NEXT_DUE_AT);
  });

  it('advances the reminder of a room once for a bulk entry', () => {
    const { builder, tankId, otherTankId, getReminder } = setUp({ scope: 'room' });
    builder.runCommand(
      addLogEntries,
      [tankId, otherTankId].map((id) => ({ tankId: id, waterChangePct: 25 }))
    );
    expect(getReminder()?.dueAt).toBe(NEXT_DUE_AT);
  });
});

describe('other commands', () => {
  const snoozedUntil = addDays(NOW, 1).toISOString();

  it('skips an occurrence without logging', () => {
    const { builder, occurrence, getReminder, listPercentages } = setUp();
    builder.runCommand(skipReminder, occurrence);
    expect([getReminder()?.dueAt, listPercentages()]).toEqual([NEXT_DUE_AT, []]);
  });

  it('is not overdue until a snooze ends', () => {
    const { builder, reminderId } = setUp();
    builder.runCommand(snoozeReminder, { reminderId, snoozedUntil });
    expect(listOverdueReminders(builder.records, NOW)).toHaveLength(0);
    expect(listOverdueReminders(builder.records, addDays(NOW, 1))).toHaveLength(1);
  });

  it('keeps the schedule after a snooze', () => {
    const { builder, reminderId, occurrence, getReminder } = setUp();
    builder.runCommand(snoozeReminder, { reminderId, snoozedUntil });
    builder.runCommand(completeReminder, occurrence);
    expect(getReminder()).toMatchObject({ dueAt: NEXT_DUE_AT, snoozedUntil: null });
  });

  it('reopens a done reminder that gets a new dueAt', () => {
    const { builder, reminderId, getReminder } = setUp({ repeat: 'none', done: true });
    builder.runCommand(updateReminder, { reminderId, dueAt: NEXT_DUE_AT });
    expect(getReminder()).toMatchObject({ dueAt: NEXT_DUE_AT, done: false });
  });

  it('drops the milliseconds of a new dueAt, which would be read as a DST shift', () => {
    const { builder, reminderId, getReminder } = setUp();
    builder.runCommand(updateReminder, { reminderId, dueAt: '2027-03-28T01:45:00.060Z' });
    expect(getReminder().dueAt).toBe('2027-03-28T01:45:00.000Z');
  });

  it('deletes a reminder', () => {
    const { builder, reminderId } = setUp();
    builder.runCommand(deleteReminder, { reminderId });
    expect(selectOpenReminders(builder.records)).toEqual([]);
  });

  it('rejects everyNDays without everyN', () => {
    const input = { title: 'Feed', dueAt: NEXT_DUE_AT, repeat: 'everyNDays' } as const;
    expect(() => setUp().builder.runCommand(createReminder, input)).toThrow('everyN');
  });

  it('hides the reminder of a deleted tank until the tank is restored', () => {
    const { builder, tankId } = setUp();
    builder.runCommand(deleteTanks, { tankIds: [tankId] });
    expect(selectOpenReminders(builder.records)).toHaveLength(0);
    builder.runCommand(restoreTank, { tankId });
    expect(selectOpenReminders(builder.records)).toHaveLength(1);
  });
});

describe('reopenReminder', () => {
  it('lets the reminder be completed again without a second entry', () => {
    const { builder, reminderId, occurrence, listPercentages } = setUp({ repeat: 'none' });
    builder.runCommand(completeReminder, occurrence);
    builder.runCommand(reopenReminder, { reminderId });
    builder.runCommand(completeReminder, occurrence);
    expect(listPercentages()).toEqual([30]);
  });
});
