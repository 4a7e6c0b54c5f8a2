import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { DEFAULT_LOG_FIELDS } from '@/lib/domain/logs/entryFields';
import { applyChanges, type Records } from '@/lib/domain/records';
import {
  AGE_CLASSES,
  BREEDING_EVENTS,
  type LogEntry,
  type Sale,
  type StockAdjustment,
} from '@/lib/domain/schemas';
import { toCalendarDate } from '@/lib/utils/dates';

import { createRandom } from './random';

export const SUPPORTED_SIZE = {
  roomCount: 4,
  tankCount: 200,
  groupCount: 2000,
  logEntryCount: 50_000,
  adjustmentCount: 20_000,
  saleCount: 5000,
  reminderCount: 200,
  broodCount: 200,
};

export type DataSize = typeof SUPPORTED_SIZE;

export const SMALL_SIZE: DataSize = {
  roomCount: 1,
  tankCount: 5,
  groupCount: 15,
  logEntryCount: 100,
  adjustmentCount: 45,
  saleCount: 15,
  reminderCount: 5,
  broodCount: 3,
};

export function scaleSize(size: DataSize, factor: number): DataSize {
  const entries = Object.entries(size).map(([key, count]) => [key, count * factor]);
  return Object.fromEntries(entries) as DataSize;
}

const DAY_MS = 86_400_000;
const HISTORY_DAYS = 5 * 365;
const SPECIES =
  'Guppy,Endler,Platy,Swordtail,Molly,Angelfish,Betta,Panda cory,Bristlenose,Kribensis,Ram,Neon tetra,Cherry shrimp,Killifish,Ricefish'.split(
    ','
  );
const VARIANTS = 'Albino,Blue,Red,Gold,Koi,Tiger,Black,Longfin,Wild,Platinum,Snow'.split(',');
const CHANNELS = ['Club auction', 'Local shop', 'Shipped', ''];

function createList<Item>(length: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length }, (_, index) => createItem(index));
}

/** Five years of history for benchmarks. Events skip the commands, which would take minutes. */
export function generateRecords(size: DataSize, now: Date, seed = 7): Records {
  const { getInteger, getFraction, pickItem, generateId } = createRandom(seed);
  const getPastDate = (dayCount: number) => new Date(now.getTime() - dayCount * DAY_MS);
  const createBase = (date: Date) => {
    const createdAt = date.toISOString();
    return { id: generateId(), createdAt, updatedAt: createdAt, deleted: false };
  };
  const builder = new FishRoomBuilder(getPastDate(HISTORY_DAYS + 1), seed + 1);

  const roomIds = createList(size.roomCount, (index) => builder.addRoom(`Room ${index + 1}`));
  const tankIds = createList(size.tankCount, (index) =>
    builder.addTank(`Rack ${String.fromCharCode(65 + (index % 10))}${Math.floor(index / 10) + 1}`, {
      roomId: roomIds[index % roomIds.length],
      capacityValue: pickItem([40, 60, 75, 110]),
      tempMinC: 24,
      tempMaxC: 27,
      targetRanges: { nitratePpm: { min: null, max: 40 } },
    })
  );
  const groups = createList(size.groupCount, (index) => {
    const tankId = tankIds[index % tankIds.length] as string;
    const counts = { male: getInteger(2, 12), female: getInteger(2, 20), unsexed: 60 };
    const stockGroupId = builder.addGroup(tankId, counts, {
      commonName: pickItem(SPECIES),
      variant: pickItem(VARIANTS),
      ageClass: pickItem(AGE_CLASSES),
      askingPrice: getInteger(2, 15),
      listForSale: index % 10 === 3,
    });
    return { stockGroupId, tankId };
  });
  const getGroup = (index: number) => groups[index % groups.length] as (typeof groups)[number];

  const stockAdjustment = createList(
    size.adjustmentCount - size.groupCount,
    (index): StockAdjustment => {
      const date = getPastDate(getFraction() * HISTORY_DAYS);
      const isLoss = getFraction() < 0.5;
      return {
        ...createBase(date),
        ...getGroup(index),
        reason: isLoss ? 'loss' : 'added',
        male: 0,
        female: 0,
        unsexed: isLoss ? -1 : getInteger(1, 4),
        date: toCalendarDate(date),
        note: '',
        transferId: null,
        otherTankId: null,
      };
    }
  );
  const sale = createList(size.saleCount, (index): Sale => {
    const date = getPastDate((index / size.saleCount) * HISTORY_DAYS);
    const unsexed = getInteger(1, 6);
    return {
      ...createBase(date),
      ...getGroup(index),
      male: 0,
      female: 0,
      unsexed,
      price: unsexed * getInteger(2, 15),
      currency: 'USD',
      buyerNote: '',
      channel: pickItem(CHANNELS),
      soldAt: toCalendarDate(date),
      undone: false,
      undoneAt: null,
    };
  });
  const logEntry = createList(size.logEntryCount, (index): LogEntry => {
    const date = getPastDate(1 + (index / size.logEntryCount) * (HISTORY_DAYS - 1));
    return {
      ...createBase(date),
      ...DEFAULT_LOG_FIELDS,
      tankId: tankIds[index % tankIds.length] as string,
      date: date.toISOString(),
      waterChangePct: pickItem([25, 30, 50]),
      ph: getInteger(68, 76) / 10,
      nitratePpm: getInteger(1, 9) * 5,
      tempC: getInteger(240, 270) / 10,
    };
  });
  builder.records = applyChanges(builder.records, { stockAdjustment, sale, logEntry });

  createList(size.reminderCount, (index) =>
    builder.addReminder('Water change', getPastDate(1.5 - (index % 7)), {
      tankId: tankIds[index % tankIds.length],
      repeat: 'weekly',
      createsMaintenance: true,
      waterChangePct: 30,
    })
  );
  createList(size.broodCount, (index) => {
    const { tankId, stockGroupId } = getGroup(index);
    const ageInDays = 12 + index * 3;
    builder.now = getPastDate(ageInDays);
    const broodId = builder.addBrood(tankId, [stockGroupId], { closed: index >= 20 });
    BREEDING_EVENTS.slice(1, 2 + (index % 4)).forEach((breedingEvent, stageIndex) => {
      builder.now = getPastDate(ageInDays - stageIndex * 3);
      const fields = { broodId, breedingGroupId: stockGroupId, count: 80 - stageIndex * 9 };
      builder.addLogEntry(tankId, { type: 'breeding', breedingEvent, ...fields });
    });
  });
  return builder.records;
}
