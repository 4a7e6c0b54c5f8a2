import { z } from 'zod';

import {
  MAX_FISH_COUNT,
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  RANGES,
  type NumberRange,
} from './limits';

const createNumberSchema = ({ min, max }: NumberRange) => z.number().min(min).max(max);

const id = z.uuid();
/** UTC with milliseconds, so that timestamps compare as strings. */
const timestamp = z.iso.datetime({ precision: 3 });
const calendarDate = z.iso.date();
const name = z.string().trim().min(1).max(MAX_NAME_LENGTH);
const label = z.string().trim().max(MAX_LABEL_LENGTH);
const notes = z.string().max(MAX_NOTES_LENGTH);
const price = createNumberSchema(RANGES.price);
const fishCount = createNumberSchema(RANGES.fishCount).int();
const signedFishCount = z.int().min(-MAX_FISH_COUNT).max(MAX_FISH_COUNT);
const temperature = createNumberSchema(RANGES.tempC);

export const GENDERS = ['male', 'female', 'unsexed'] as const;
export const AGE_CLASSES = ['fry', 'juvenile', 'adult'] as const;
export const BREEDING_EVENTS = ['spawn', 'eggs', 'hatch', 'freeSwimming', 'fryCount'] as const;
export const TARGET_READINGS = ['ph', 'nitratePpm', 'ghDegrees', 'khDegrees', 'tdsPpm'] as const;

export const countsSchema = z.object({ male: fishCount, female: fishCount, unsexed: fishCount });

const baseSchema = z.object({
  id,
  createdAt: timestamp,
  updatedAt: timestamp,
  deleted: z.boolean(),
});

const roomSchema = baseSchema.extend({ name, sortOrder: z.int() });

const targetRangeSchema = z
  .object({ min: z.number().min(0).nullable(), max: z.number().min(0).nullable() })
  .refine(({ min, max }) => min === null || max === null || min <= max, 'min exceeds max');

const tankSchema = baseSchema.extend({
  roomId: id.nullable(),
  name,
  /** Null until the keeper states it: only the name is required. */
  capacityValue: z.number().positive().nullable(),
  capacityUnit: z.enum(['L', 'USgal']),
  lightingType: label,
  lightingWatts: createNumberSchema(RANGES.lightingWatts).nullable(),
  photoperiodH: createNumberSchema(RANGES.photoperiodH).nullable(),
  tempMinC: temperature.nullable(),
  tempMaxC: temperature.nullable(),
  targetRanges: z.partialRecord(z.enum(TARGET_READINGS), targetRangeSchema),
  notes,
});

/** Counts and status are not stored: `replayCountEvents` derives them. */
const stockGroupSchema = baseSchema.extend({
  tankId: id,
  commonName: label.min(1),
  scientificName: label.nullable(),
  speciesRef: label.nullable(),
  variant: label,
  ageClass: z.enum(AGE_CLASSES),
  source: label,
  costEach: price.nullable(),
  askingPrice: price.nullable(),
  listForSale: z.boolean(),
  saleQuantity: fishCount.min(1).nullable(),
  broodId: id.nullable(),
  bornAt: calendarDate.nullable(),
  notes,
});

/**
 * The counts are signed differences, with two exceptions: a `recount` holds absolute counts, and a
 * `move` (the whole group changed tank) holds the counts that moved and changes none.
 */
const stockAdjustmentSchema = baseSchema.extend({
  stockGroupId: id,
  reason: z.enum(['added', 'born', 'loss', 'genderChange', 'transfer', 'recount', 'move']),
  male: signedFishCount,
  female: signedFishCount,
  unsexed: signedFishCount,
  date: calendarDate,
  note: notes,
  transferId: id.nullable(),
  /** The group's tank when the adjustment was made. */
  tankId: id,
  /** The destination of a `move`, or the other side's tank of a `transfer`. */
  otherTankId: id.nullable(),
});

const saleSchema = baseSchema.extend({
  stockGroupId: id,
  /** The group's tank when the sale was made. */
  tankId: id,
  ...countsSchema.shape,
  /** The total for all fish of the sale. */
  price,
  currency: z.string().regex(/^[A-Z]{3}$/),
  buyerNote: notes,
  channel: label,
  soldAt: calendarDate,
  undone: z.boolean(),
  undoneAt: timestamp.nullable(),
});

const logEntrySchema = baseSchema.extend({
  tankId: id,
  type: z.enum(['maintenance', 'note', 'breeding']),
  date: timestamp,
  text: notes,
  waterChangePct: createNumberSchema(RANGES.waterChangePct).nullable(),
  ph: createNumberSchema(RANGES.ph).nullable(),
  ammoniaPpm: createNumberSchema(RANGES.ammoniaPpm).nullable(),
  nitritePpm: createNumberSchema(RANGES.nitritePpm).nullable(),
  nitratePpm: createNumberSchema(RANGES.nitratePpm).nullable(),
  tempC: temperature.nullable(),
  ghDegrees: createNumberSchema(RANGES.ghDegrees).nullable(),
  khDegrees: createNumberSchema(RANGES.khDegrees).nullable(),
  tdsPpm: createNumberSchema(RANGES.tdsPpm).nullable(),
  breedingGroupId: id.nullable(),
  breedingEvent: z.enum(BREEDING_EVENTS).nullable(),
  count: fishCount.nullable(),
  broodId: id.nullable(),
});

const photoSchema = baseSchema.extend({
  ownerType: z.enum(['tank', 'stock', 'log']),
  ownerId: id,
  /** Relative to the document directory, whose absolute path changes between launches on iOS. */
  localPath: z.string().regex(/^photos\/[0-9a-f-]{36}\.jpg$/),
  caption: notes,
  takenAt: timestamp,
});

const reminderSchema = baseSchema.extend({
  tankId: id.nullable(),
  roomId: id.nullable(),
  title: label.min(1),
  dueAt: timestamp,
  /** Defers one occurrence without shifting the schedule that `dueAt` anchors. */
  snoozedUntil: timestamp.nullable(),
  repeat: z.enum(['none', 'daily', 'weekly', 'everyNDays']),
  everyN: createNumberSchema(RANGES.everyN).int().nullable(),
  createsMaintenance: z.boolean(),
  waterChangePct: createNumberSchema(RANGES.waterChangePct).nullable(),
  done: z.boolean(),
});

const broodSchema = baseSchema.extend({
  tankId: id,
  parentGroupIds: z.array(id).min(1).max(2),
  closed: z.boolean(),
  failed: z.boolean(),
});

export const RECORD_SCHEMAS = {
  room: roomSchema,
  tank: tankSchema,
  stockGroup: stockGroupSchema,
  stockAdjustment: stockAdjustmentSchema,
  sale: saleSchema,
  logEntry: logEntrySchema,
  photo: photoSchema,
  reminder: reminderSchema,
  brood: broodSchema,
};

export type RecordType = keyof typeof RECORD_SCHEMAS;
export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

export type BaseRecord = z.infer<typeof baseSchema>;
type RecordByType = { [Type in RecordType]: z.infer<(typeof RECORD_SCHEMAS)[Type]> };
export type RecordOf<Type extends RecordType> = RecordByType[Type];
/** The fields of a record that a command sets. */
export type FieldsOf<Type extends RecordType> = Omit<RecordOf<Type>, keyof BaseRecord>;

export type Room = RecordOf<'room'>;
export type Tank = RecordOf<'tank'>;
export type StoredStockGroup = RecordOf<'stockGroup'>;
export type StockAdjustment = RecordOf<'stockAdjustment'>;
export type Sale = RecordOf<'sale'>;
export type LogEntry = RecordOf<'logEntry'>;
export type Photo = RecordOf<'photo'>;
export type Reminder = RecordOf<'reminder'>;
export type Brood = RecordOf<'brood'>;

export type Counts = z.infer<typeof countsSchema>;
export type Gender = (typeof GENDERS)[number];
export type AgeClass = (typeof AGE_CLASSES)[number];
export type BreedingEvent = (typeof BREEDING_EVENTS)[number];
export type TargetRange = z.infer<typeof targetRangeSchema>;
