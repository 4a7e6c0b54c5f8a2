import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { importSheet, readSheet } from '@/dev/testing/spreadsheets';
import { applyChanges, countChanges } from '@/lib/domain/records';
import { renameRoom } from '@/lib/domain/rooms/commands';
import { selectRooms } from '@/lib/domain/rooms/selectors';
import { markSold } from '@/lib/domain/sales/commands';
import { updateGroup } from '@/lib/domain/stock/groups';
import { moveStock } from '@/lib/domain/stock/moves';
import { countFish, selectActiveGroups } from '@/lib/domain/stock/selectors';
import { deleteTanks, updateTank } from '@/lib/domain/tanks/commands';
import { selectTanks } from '@/lib/domain/tanks/selectors';
import { undoCommit } from '@/lib/domain/undo';

import { applyImportPlan } from './commands';
import { planImport } from './plan';

const SHEET = 'Room,Tank,Species,Qty\nShed,A1,Guppy,10\nLoft,B1,Molly,4\nLoft,B2,,';

const getFishCount = ({ records }: FishRoomBuilder) => countFish(selectActiveGroups(records));

/** `Shed`, `A1` and its guppies come from an import or were entered by hand. */
async function buildFishRoom(origin: string) {
  const builder = new FishRoomBuilder();
  if (origin === 'entered') {
    builder.addGroup(builder.addTank('a1', { roomId: builder.addRoom('shed') }), { unsexed: 10 });
  }
  await importSheet(builder, SHEET);
  const { id: groupId, tankId } = selectActiveGroups(builder.records)[0]!;
  return { builder, groupId, tankId };
}

test('creates rooms in the spreadsheet’s order, with their tanks and groups', async () => {
  const { builder } = await buildFishRoom('imported');
  expect(selectRooms(builder.records).map(({ name }) => name)).toEqual(['Shed', 'Loft']);
  expect(selectTanks(builder.records).map(({ name }) => name)).toEqual(['A1', 'B1', 'B2']);
  expect(getFishCount(builder)).toBe(14);
});

describe.each(['imported', 'entered'])('with %s fish, a second import', (origin) => {
  test('adds nothing', async () => {
    const { builder } = await buildFishRoom(origin);
    expect(countChanges(await importSheet(builder, SHEET))).toBe(0);
    expect(getFishCount(builder)).toBe(14);
  });

  test('adds nothing after they were all sold', async () => {
    const { builder, groupId } = await buildFishRoom(origin);
    const counts = { male: 0, female: 0, unsexed: 10 };
    builder.runCommand(markSold, { groupId, counts, price: 5, currency: 'USD' });
    expect(countChanges(await importSheet(builder, SHEET))).toBe(0);
  });

  test('adds nothing after they were moved', async () => {
    const { builder, groupId } = await buildFishRoom(origin);
    builder.runCommand(moveStock, { groupId, toTankId: builder.addTank('New') });
    expect(countChanges(await importSheet(builder, SHEET))).toBe(0);
  });

  test('adds only a new row of the same species', async () => {
    const { builder } = await buildFishRoom(origin);
    await importSheet(
      builder,
      'Room,Tank,Species,Qty,Age\nShed,A1,Guppy,30,fry\nShed,A1,Guppy,10,'
    );
    expect(getFishCount(builder)).toBe(44);
  });
});

test('a second import adds nothing after renames', async () => {
  const { builder, groupId, tankId } = await buildFishRoom('imported');
  builder.runCommand(renameRoom, { roomId: selectRooms(builder.records)[0]!.id, name: 'Barn' });
  builder.runCommand(updateTank, { tankId, name: 'Show tank' });
  builder.runCommand(updateGroup, { groupId, commonName: 'Endler' });
  expect(countChanges(await importSheet(builder, SHEET))).toBe(0);
});

test('a second import does not bring back a tank that was emptied and deleted', async () => {
  const { builder, groupId, tankId } = await buildFishRoom('imported');
  builder.runCommand(moveStock, { groupId, toTankId: builder.addTank('New') });
  builder.runCommand(deleteTanks, { tankIds: [tankId] });
  expect(countChanges(await importSheet(builder, SHEET))).toBe(0);
});

test('ids are those that version 1.0.0 derived', async () => {
  const changes = await importSheet(new FishRoomBuilder(), 'Room,Tank,Fish,Qty\nShed,A1,Guppy,1');
  const { room, tank, stockGroup, stockAdjustment } = changes;
  expect([room, tank, stockGroup, stockAdjustment].map((items) => items?.[0]?.id)).toEqual([
    '681ccb29-80f4-53f7-b3fb-63ed2d335d66',
    '61d14a5e-765c-5de6-8ee4-42df63c6a704',
    '838f5772-21f8-5e7f-9d4e-bab6f797a44e',
    'bf821ebb-ade9-576e-bbc6-75d8dd1f9d31',
  ]);
});

test.each([
  [
    'room headings',
    'Tank,Species,Qty\nShed,empty,\n1,Guppy,3\nLoft,empty,\n1,Guppy,4',
    'Tank,Species,Qty\nShed,,\n1,Guppy,3\nLoft,,\n1,Guppy,4',
  ],
  ['a genus column', 'Tank,Species,Qty\n1,wingei,7', 'Tank,Genus,Species,Qty\n1,Poecilia,wingei,7'],
  [
    'room headings and a rack column',
    'Tank,Rack,Species,Qty\n1,A,Guppy,3\n1,B,Molly,4',
    'Tank,Rack,Species,Qty\nShed,,,\n1,A,Guppy,3\nLoft,,,\n1,B,Molly,4',
  ],
])(
  'a sheet with %s that version 1.0.0 imported adds no fish',
  async (_name, formerReading, text) => {
    const builder = new FishRoomBuilder();
    await importSheet(builder, formerReading);
    await importSheet(builder, text);
    expect(getFishCount(builder)).toBe(7);
  }
);

test.each([
  [
    'room headings',
    'Tank,Species,Qty\nShed,empty,\n1,Guppy,3',
    'Tank,Species,Qty\nShed,,\n1,Guppy,3\n2,Molly,4',
  ],
  [
    'a genus column',
    'Tank,Species,Qty\n1,wingei,3',
    'Tank,Genus,Species,Qty\n1,Poecilia,wingei,3\n2,Betta,rubra,4',
  ],
])(
  'a sheet with %s that has grown since version 1.0.0 adds only its new fish',
  async (_name, formerReading, text) => {
    const builder = new FishRoomBuilder();
    await importSheet(builder, formerReading);
    await importSheet(builder, text);
    expect(getFishCount(builder)).toBe(7);
  }
);

test('a room that is added to a sheet is imported although it repeats an earlier row', async () => {
  const builder = new FishRoomBuilder();
  await importSheet(builder, 'Tank,Species,Qty\n1,Guppy,3');
  await importSheet(builder, 'Tank,Species,Qty\n1,Guppy,3\nShed\n1,Guppy,4');
  expect(getFishCount(builder)).toBe(7);
});

test('a room’s tank is not taken for another sheet’s tank of the same number', async () => {
  const builder = new FishRoomBuilder();
  await importSheet(builder, 'Tank,Species,Qty\n1,Guppy,3');
  await importSheet(builder, 'Tank,Species,Qty\nShed\n1,Guppy,4\n2,Molly,5');
  expect(getFishCount(builder)).toBe(12);
});

test('identical rows are separate groups', async () => {
  const builder = new FishRoomBuilder();
  await importSheet(builder, 'Tank,Species,Qty\nA,Betta,1\nA,Betta,1');
  expect(getFishCount(builder)).toBe(2);
});

test('an undone import can be repeated', async () => {
  const builder = new FishRoomBuilder();
  const previousRecords = builder.records;
  builder.runCommand(undoCommit, { previousRecords, changes: await importSheet(builder, SHEET) });
  expect(selectTanks(builder.records)).toEqual([]);

  await importSheet(builder, SHEET);
  expect(getFishCount(builder)).toBe(14);
});

test('two devices that import one file before they sync hold its fish once', async () => {
  const { builder } = await buildFishRoom('imported');
  const otherChanges = await importSheet(new FishRoomBuilder(new Date(), 2), SHEET);
  builder.records = applyChanges(builder.records, otherChanges);
  expect(getFishCount(builder)).toBe(14);
});

test('a later import on another device does not cancel a sale', async () => {
  const { builder, groupId } = await buildFishRoom('imported');
  const counts = { male: 0, female: 0, unsexed: 3 };
  builder.runCommand(markSold, { groupId, counts, price: 5, currency: 'USD' });
  const laterBuilder = new FishRoomBuilder(new Date(builder.now.getTime() + 60_000), 2);
  builder.records = applyChanges(builder.records, await importSheet(laterBuilder, SHEET));
  expect(builder.getCounts(groupId).unsexed).toBe(7);
});

test('a plan whose records have arrived since is rejected', async () => {
  const builder = new FishRoomBuilder();
  const plan = await planImport(builder.records, await readSheet(SHEET));
  builder.runCommand(applyImportPlan, plan);
  expect(() => builder.runCommand(applyImportPlan, plan)).toThrow('already exists');
});
