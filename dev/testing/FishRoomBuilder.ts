import { createRandom } from '@/dev/sampleData/random';
import { createRecord, type Command, type CommandContext } from '@/lib/domain/command';
import { DEFAULT_LOG_FIELDS } from '@/lib/domain/logs/entryFields';
import { applyChanges, EMPTY_RECORDS, type RecordChanges } from '@/lib/domain/records';
import { createRoom } from '@/lib/domain/rooms/commands';
import type { Counts, FieldsOf } from '@/lib/domain/schemas';
import { NO_FISH, pickCounts } from '@/lib/domain/stock/counts';
import { createGroup, type NewGroup } from '@/lib/domain/stock/groups';
import { requireGroup } from '@/lib/domain/stock/selectors';
import { createTank, type NewTank } from '@/lib/domain/tanks/commands';

const BLANK_REMINDER_FIELDS: Omit<FieldsOf<'reminder'>, 'title' | 'dueAt'> = {
  tankId: null,
  roomId: null,
  snoozedUntil: null,
  repeat: 'none',
  everyN: null,
  createsMaintenance: false,
  waterChangePct: null,
  done: false,
};

/** Builds records in memory by running commands. The `add` methods return the new record's id. */
export class FishRoomBuilder {
  records = EMPTY_RECORDS;
  readonly generateId: () => string;

  constructor(
    public now = new Date(),
    seed = 1
  ) {
    this.generateId = createRandom(seed).generateId;
  }

  get context(): CommandContext {
    return { now: this.now, generateId: this.generateId };
  }

  runCommand<Input>(command: Command<Input>, input: Input): RecordChanges {
    const changes = command(this.records, input, this.context);
    this.records = applyChanges(this.records, changes);
    return changes;
  }

  addRoom(name: string): string {
    const id = this.generateId();
    this.runCommand(createRoom, { id, name });
    return id;
  }

  addTank(name: string, fields: Partial<NewTank> = {}): string {
    const id = this.generateId();
    this.runCommand(createTank, { id, name, ...fields });
    return id;
  }

  addGroup(tankId: string, counts: Partial<Counts>, fields: Partial<NewGroup> = {}): string {
    const id = this.generateId();
    const group = { id, tankId, commonName: 'Guppy', counts: { ...NO_FISH, ...counts } };
    this.runCommand(createGroup, { ...group, ...fields });
    return id;
  }

  addLogEntry(tankId: string, fields: Partial<FieldsOf<'logEntry'>> = {}): string {
    const values = { ...DEFAULT_LOG_FIELDS, tankId, date: this.now.toISOString(), ...fields };
    const entry = createRecord('logEntry', values, this.context);
    this.records = applyChanges(this.records, { logEntry: [entry] });
    return entry.id;
  }

  addReminder(title: string, dueAt: Date, fields: Partial<FieldsOf<'reminder'>> = {}): string {
    const values = { ...BLANK_REMINDER_FIELDS, title, dueAt: dueAt.toISOString(), ...fields };
    const reminder = createRecord('reminder', values, this.context);
    this.records = applyChanges(this.records, { reminder: [reminder] });
    return reminder.id;
  }

  addBrood(tankId: string, parentGroupIds: string[], fields: Partial<FieldsOf<'brood'>> = {}) {
    const values = { tankId, parentGroupIds, closed: false, failed: false, ...fields };
    const brood = createRecord('brood', values, this.context);
    this.records = applyChanges(this.records, { brood: [brood] });
    return brood.id;
  }

  getCounts(groupId: string): Counts {
    return pickCounts(requireGroup(this.records, groupId));
  }
}
