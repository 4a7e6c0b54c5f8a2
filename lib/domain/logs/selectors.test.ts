import { subDays } from 'date-fns/subDays';

import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { setUpTimeZone } from '@/dev/testing/timeZone';
import { markSold, undoSale } from '@/lib/domain/sales/commands';
import { recordLoss } from '@/lib/domain/stock/adjustments';
import { NO_FISH } from '@/lib/domain/stock/counts';
import { moveStock } from '@/lib/domain/stock/moves';
import { requireTank } from '@/lib/domain/tanks/selectors';

import { listTankActivities, splitIntoSections } from './activity';
import { selectWaterChangePresets } from './presets';
import { getReadingStatus } from './readings';
import {
  findBadReading,
  getCareSummary,
  getLastWaterChangeDate,
  listTankEntries,
} from './selectors';
import { buildReadingSeries, downsampleSeries } from './series';

setUpTimeZone('America/Los_Angeles');

const NOW = new Date('2027-01-10T20:00-08:00');
const ONE_FISH = { ...NO_FISH, unsexed: 1 };
const getDate = (daysAgo: number) => subDays(NOW, daysAgo).toISOString();

function setUp() {
  const builder = new FishRoomBuilder(NOW);
  const tankId = builder.addTank('A1', {
    tempMinC: 24,
    targetRanges: { ph: { min: 6.5, max: 7.5 } },
  });
  return { builder, tankId, tank: requireTank(builder.records, tankId) };
}

describe('readings', () => {
  it.each([
    ['ammoniaPpm', 0, 'inRange'],
    ['ammoniaPpm', 0.025, 'high'],
    ['nitritePpm', 0.1, 'high'],
    ['ph', 7.5, 'inRange'],
    ['ph', 6.4, 'low'],
    ['tempC', 23.9, 'low'],
    ['tempC', 35, 'inRange'],
    ['nitratePpm', 200, 'unrated'],
  ] as const)('rates %s %d as %s', (reading, value, expected) => {
    expect(getReadingStatus(setUp().tank, reading, value)).toBe(expected);
  });

  it('reports nitrite before another bad reading', () => {
    const { builder, tank } = setUp();
    builder.addLogEntry(tank.id, { ph: 8, nitritePpm: 0.5 });
    expect(findBadReading(tank, getCareSummary(builder.records, tank.id))?.reading).toBe(
      'nitritePpm'
    );
  });

  it('ignores a bad reading once a later one is in range', () => {
    const { builder, tank } = setUp();
    builder.addLogEntry(tank.id, { nitritePpm: 0 });
    builder.addLogEntry(tank.id, { nitritePpm: 0.5, date: getDate(2) });
    expect(findBadReading(tank, getCareSummary(builder.records, tank.id))).toBeUndefined();
  });
});

describe('water changes', () => {
  it('finds the latest by date, not by creation order', () => {
    const { builder, tankId } = setUp();
    builder.addLogEntry(tankId, { ph: 7 });
    for (const daysAgo of [3, 9])
      builder.addLogEntry(tankId, { waterChangePct: 30, date: getDate(daysAgo) });
    expect(getLastWaterChangeDate(builder.records, tankId)).toBe(getDate(3));
  });

  it.each([
    [[], [10, 25, 30, 50]],
    [[40], [25, 30, 40, 50]],
    [
      [5, 15, 15, 20, 20, 80, 80, 90, 90],
      [15, 20, 80, 90],
    ],
  ])('derives the presets from %j', (percentages, expected) => {
    const { builder, tankId } = setUp();
    for (const waterChangePct of percentages) builder.addLogEntry(tankId, { waterChangePct });
    expect(selectWaterChangePresets(builder.records)).toEqual(expected);
  });
});

describe('activities', () => {
  it.each([
    ['a whole group', undefined],
    ['part of a group', ONE_FISH],
  ])('lists a move of %s in both tanks', (_title, counts) => {
    const { builder, tankId } = setUp();
    const toTankId = builder.addTank('A2');
    builder.runCommand(moveStock, {
      groupId: builder.addGroup(tankId, { unsexed: 5 }),
      toTankId,
      counts,
    });
    expect(listTankActivities(builder.records, tankId)).toMatchObject([{ kind: 'moveOut' }]);
    expect(listTankActivities(builder.records, toTankId)).toMatchObject([{ kind: 'moveIn' }]);
  });

  it('orders entries, sales and losses by their local day', () => {
    const { builder, tankId } = setUp();
    const groupId = builder.addGroup(tankId, { unsexed: 5 });
    builder.addLogEntry(tankId, { ph: 7, date: getDate(2) });
    builder.runCommand(markSold, { groupId, counts: ONE_FISH, price: 5, currency: 'USD' });
    builder.runCommand(recordLoss, { groupId, counts: ONE_FISH, date: '2027-01-09' });
    const activities = listTankActivities(builder.records, tankId);
    expect(activities.map(({ kind, date }) => [kind, new Date(date).getDate()])).toEqual([
      ['sale', 10],
      ['loss', 9],
      ['entry', 8],
    ]);
  });

  it('omits an undone sale', () => {
    const { builder, tankId } = setUp();
    const groupId = builder.addGroup(tankId, { unsexed: 5 });
    const { sale } = builder.runCommand(markSold, {
      groupId,
      counts: ONE_FISH,
      price: 5,
      currency: 'USD',
    });
    builder.runCommand(undoSale, { saleId: sale![0]!.id });
    expect(listTankActivities(builder.records, tankId)).toEqual([]);
  });

  it('splits into the last seven days and local months', () => {
    const { builder, tankId } = setUp();
    for (const daysAgo of [0, 6, 7, 10, 11, 12])
      builder.addLogEntry(tankId, { ph: 7, date: getDate(daysAgo) });
    const sections = splitIntoSections(listTankActivities(builder.records, tankId), NOW);
    expect(sections.map(({ activities }) => activities.length)).toEqual([2, 1, 3]);
  });
});

describe('series', () => {
  function buildSeries(period: 'month' | 'all') {
    const { builder, tankId } = setUp();
    for (let daysAgo = 0; daysAgo < 1000; daysAgo++) {
      const waterChangePct = daysAgo % 10 === 0 ? 30 : null;
      builder.addLogEntry(tankId, {
        date: getDate(daysAgo),
        ph: daysAgo === 503 ? 9 : 7,
        waterChangePct,
      });
    }
    return buildReadingSeries(listTankEntries(builder.records, tankId), 'ph', period, NOW);
  }

  it('holds only the points and water changes of the period', () => {
    const { points, waterChangeTimes } = buildSeries('month');
    expect([points.length, waterChangeTimes.length]).toEqual([31, 4]);
  });

  it('keeps a single spike when it is downsampled', () => {
    const values = downsampleSeries(buildSeries('all'), 50).map(({ value }) => value);
    expect(values.length).toBeLessThanOrEqual(102);
    expect(values).toContain(9);
  });
});
