import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { set as setDateParts } from 'date-fns/set';

import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import type { Records } from '@/lib/domain/records';
import { markSold } from '@/lib/domain/sales/commands';
import type { BreedingEvent, Counts } from '@/lib/domain/schemas';
import { recordLoss } from '@/lib/domain/stock/adjustments';
import { NO_FISH } from '@/lib/domain/stock/counts';
import type { NewGroup } from '@/lib/domain/stock/groups';
import { toCalendarDate } from '@/lib/utils/dates';
import { convertFromCelsius, convertToCelsius } from '@/lib/utils/units';

import { createRandom } from './random';

const SPECIES = {
  guppy: { commonName: 'Guppy', scientificName: 'Poecilia reticulata' },
  endler: { commonName: 'Endler', scientificName: 'Poecilia wingei' },
  cory: { commonName: 'Panda cory', scientificName: 'Hoplisoma panda' },
  bristlenose: { commonName: 'Bristlenose', scientificName: 'Ancistrus sp.' },
  angelfish: { commonName: 'Angelfish', scientificName: 'Pterophyllum scalare' },
  cardinal: { commonName: 'Cardinal tetra', scientificName: 'Paracheirodon axelrodi' },
  shrimp: { commonName: 'Cherry shrimp', scientificName: 'Neocaridina davidi' },
};

function addTanks(builder: FishRoomBuilder) {
  const garageId = builder.addRoom('Garage fish room');
  const shrimpRackId = builder.addRoom('Shrimp rack');
  const addTank = (name: string, roomId: string | null, capacityValue: number, minF = 77) =>
    builder.addTank(name, {
      roomId,
      capacityValue,
      capacityUnit: 'USgal',
      tempMinC: convertToCelsius(minF, 'F'),
      tempMaxC: convertToCelsius(minF + 3, 'F'),
      lightingType: 'LED',
      lightingWatts: 18,
      photoperiodH: 8,
      targetRanges: { ph: { min: 6.8, max: 7.6 }, nitratePpm: { min: 0, max: 40 } },
    });
  return {
    garageId,
    tankIds: {
      a1: addTank('Rack A1', garageId, 20),
      a2: addTank('Rack A2', garageId, 20, 78),
      a3: addTank('Rack A3', garageId, 20),
      a10: addTank('Rack A10', garageId, 10, 80),
      b1: addTank('Rack B1', garageId, 29),
      b2: addTank('Rack B2', garageId, 29),
      show: addTank('Show tank', garageId, 65, 76),
      cube1: addTank('Cube 1', shrimpRackId, 8, 70),
      cube2: addTank('Cube 2', shrimpRackId, 8, 70),
      quarantine: addTank('Quarantine', null, 10),
    },
  };
}

/** A small breeder's fish room with half a year of history. */
export function buildSampleFishRoom(now: Date): Records {
  const { getInteger, pickItem } = createRandom(3);
  const builder = new FishRoomBuilder(addDays(now, -200));
  const setDaysAgo = (dayCount: number) => (builder.now = addHours(addDays(now, -dayCount), -1));
  const { garageId, tankIds } = addTanks(builder);

  function addGroup(
    tankId: string,
    species: keyof typeof SPECIES,
    variant: string,
    [male, female, unsexed]: [number, number, number],
    fields: Partial<NewGroup> = {}
  ) {
    const counts = { male, female, unsexed };
    return builder.addGroup(tankId, counts, { ...SPECIES[species], variant, ...fields });
  }

  function addSale(daysAgo: number, groupId: string, counts: Partial<Counts>, price: number) {
    setDaysAgo(daysAgo);
    const channel = pickItem(['Club auction', 'Local shop', 'Shipped']);
    const sale = { groupId, counts: { ...NO_FISH, ...counts }, price, currency: 'USD', channel };
    builder.runCommand(markSold, sale);
  }

  function addBrood(
    tankId: string,
    parentId: string,
    stages: [daysAgo: number, event: BreedingEvent, count: number | null][],
    closed = false
  ) {
    setDaysAgo(stages[0]?.[0] ?? 0);
    const broodId = builder.addBrood(tankId, [parentId], { closed });
    for (const [daysAgo, breedingEvent, count] of stages) {
      setDaysAgo(daysAgo);
      const fields = { breedingGroupId: parentId, breedingEvent, count, broodId };
      builder.addLogEntry(tankId, { type: 'breeding', ...fields });
    }
    return broodId;
  }

  const forSale = (askingPrice: number) => ({ askingPrice, listForSale: true });
  const bought = (costEach: number) => ({ costEach, source: 'Club auction' });
  const moscowId = addGroup(tankIds.a1, 'guppy', 'Moscow Blue', [9, 16, 0], {
    ...forSale(6),
    ...bought(4),
  });
  const coryId = addGroup(tankIds.a1, 'cory', '', [3, 0, 37], {
    ageClass: 'juvenile',
    askingPrice: 7.5,
  });
  const plecoId = addGroup(tankIds.a2, 'bristlenose', 'Super Red', [1, 1, 0], bought(22));
  const dragonId = addGroup(tankIds.b2, 'guppy', 'Red Dragon', [43, 57, 0], forSale(5));
  const angelId = addGroup(tankIds.show, 'angelfish', 'Koi', [1, 1, 0], bought(18));
  const shrimpId = addGroup(tankIds.cube1, 'shrimp', 'Blue Dream', [0, 0, 190], forSale(3));
  addGroup(tankIds.a10, 'endler', 'Tiger', [24, 28, 12], { askingPrice: 4 });
  addGroup(tankIds.show, 'cardinal', '', [0, 0, 29]);
  addGroup(tankIds.cube2, 'shrimp', 'Bloody Mary', [0, 0, 84], { askingPrice: 4 });

  const plecoBroodId = addBrood(
    tankIds.a2,
    plecoId,
    [
      [150, 'eggs', 70],
      [145, 'hatch', 62],
      [138, 'freeSwimming', 58],
    ],
    true
  );
  const plecoFryId = addGroup(tankIds.b1, 'bristlenose', 'Super Red', [0, 0, 58], {
    ...forSale(15),
    ageClass: 'juvenile',
    broodId: plecoBroodId,
    bornAt: toCalendarDate(addDays(now, -145)),
  });
  const guppyBroodId = addBrood(tankIds.a1, moscowId, [[34, 'freeSwimming', 120]], true);
  const guppyFryId = addGroup(tankIds.a3, 'guppy', 'Moscow Blue', [0, 0, 120], {
    ageClass: 'fry',
    broodId: guppyBroodId,
    bornAt: toCalendarDate(builder.now),
  });
  addBrood(tankIds.a2, plecoId, [
    [26, 'spawn', null],
    [26, 'eggs', 60],
    [21, 'hatch', 55],
    [14, 'freeSwimming', 52],
    [1, 'fryCount', 48],
  ]);
  addBrood(tankIds.show, angelId, [[2, 'eggs', 200]]);

  addSale(140, dragonId, { male: 4, female: 4 }, 40);
  addSale(110, shrimpId, { unsexed: 30 }, 75);
  addSale(80, coryId, { unsexed: 12 }, 84);
  addSale(52, plecoFryId, { unsexed: 10 }, 140);
  addSale(24, dragonId, { male: 8, female: 12 }, 95);
  addSale(3, plecoFryId, { unsexed: 8 }, 120);
  builder.runCommand(recordLoss, { groupId: guppyFryId, counts: { ...NO_FISH, unsexed: 2 } });
  addSale(0, coryId, { unsexed: 6 }, 45);
  addSale(0, moscowId, { male: 1, female: 2 }, 18);

  Object.values(tankIds)
    .slice(0, -1)
    .forEach((tankId, tankIndex) => {
      const minF = convertFromCelsius(builder.records.tank.get(tankId)?.tempMinC ?? 25, 'F');
      for (let daysAgo = (2 + tankIndex * 3) % 9; daysAgo < 180; daysAgo += 7) {
        setDaysAgo(daysAgo);
        builder.addLogEntry(tankId, {
          waterChangePct: pickItem([25, 30, 30, 50]),
          ph: getInteger(69, 74) / 10,
          nitratePpm: daysAgo > 20 && daysAgo < 28 ? 50 : getInteger(2, 7) * 5,
          tempC: convertToCelsius(minF + getInteger(0, 3), 'F'),
        });
      }
    });
  setDaysAgo(1);
  builder.addLogEntry(tankIds.a10, { ammoniaPpm: 0, nitritePpm: 0.5 });
  setDaysAgo(5);
  builder.addLogEntry(tankIds.a1, { type: 'note', text: 'Moved the cave to the back' });

  const getDueAt = (dayOffset: number, hours: number) =>
    setDateParts(addDays(now, dayOffset), { hours, minutes: 0, seconds: 0, milliseconds: 0 });
  const waterChange = { repeat: 'weekly', createsMaintenance: true, waterChangePct: 30 } as const;
  const everyTwoWeeks = { repeat: 'everyNDays', everyN: 14, createsMaintenance: true } as const;
  builder.addReminder('Water change', getDueAt(-1, 9), { ...waterChange, tankId: tankIds.a3 });
  builder.addReminder('Rinse sponge filters', getDueAt(-3, 9), {
    ...everyTwoWeeks,
    tankId: tankIds.b2,
  });
  builder.addReminder('Start brine shrimp', getDueAt(1, 18), { repeat: 'daily' });
  builder.addReminder('Check for wrigglers', getDueAt(1, 19), { tankId: tankIds.show });
  builder.addReminder('Water change', getDueAt(5, 9), { ...waterChange, roomId: garageId });
  return builder.records;
}
