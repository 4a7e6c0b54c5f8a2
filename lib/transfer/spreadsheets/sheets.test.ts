import { readSheet } from '@/dev/testing/spreadsheets';
import { getGroupName } from '@/lib/domain/stock/selectors';

/** Reads a sheet that must have no errors; `lines` are "room/tank: group males.females.unsexed". */
async function readValidSheet(...sheetLines: string[]) {
  const reading = await readSheet(sheetLines.join('\n'));
  expect(reading.errors).toEqual([]);
  const lines = reading.rows.map(({ tank, group }) => {
    const { male, female, unsexed } = group.counts;
    return `${tank.roomName}/${tank.name}: ${getGroupName(group)} ${male}.${female}.${unsexed}`;
  });
  return { ...reading, lines, groups: reading.rows.map(({ group }) => group) };
}

test('a sheet with merged room and tank cells, a title and totals', async () => {
  const { lines, warnings } = await readValidSheet(
    'Livebearer room,,,,',
    'Fish room,Aquarium,Fish,Males,Females',
    'Shed,S1,Guppy,3,6',
    ',,Platy,1,2',
    ',S2,Molly,2,2',
    'Shed total,,,6,10',
    'Loft,L1,Endler,9,',
    ',,TOTAL:,15,10'
  );
  expect(lines).toEqual([
    'Shed/S1: Guppy 3.6.0',
    'Shed/S1: Platy 1.2.0',
    'Shed/S2: Molly 2.2.0',
    'Loft/L1: Endler 9.0.0',
  ]);
  expect(warnings.map(({ line }) => line)).toEqual([1, 6, 8]);
});

test('a betta rack with a sex column and no quantity', async () => {
  const { lines, groups } = await readValidSheet(
    'Jar #\tType\tColor\tSex\tDOB\tBreeder',
    '01\tHalfmoon\tRed\tM\t14-Mar-26\tOwn spawn',
    '02\tPlakat\tKoi\tfemale\tJune 2, 2026\tClub auction'
  );
  expect(lines).toEqual(['/01: Halfmoon · Red 1.0.0', '/02: Plakat · Koi 0.1.0']);
  expect(groups).toMatchObject([
    { bornAt: '2026-03-14', source: 'Own spawn' },
    { bornAt: '2026-06-02', source: 'Club auction' },
  ]);
});

test('a German sheet with a sep= line, decimal commas and dotted dates', async () => {
  const { tanks, groups } = await readValidSheet(
    'sep=;',
    'Raum;Becken;Liter;Temperatur;Art;Anzahl;Preis;Geboren',
    'Keller;B1;112,5;24,5;Red Fire;1.200;1,50 €;01.02.2026'
  );
  expect(tanks[0]?.fields).toMatchObject({
    capacityValue: 112.5,
    capacityUnit: 'L',
    tempMinC: 24.5,
  });
  expect(groups).toMatchObject([
    { counts: { unsexed: 1200 }, askingPrice: 1.5, bornAt: '2026-02-01' },
  ]);
});

test('a list of tanks with no fish', async () => {
  const { tanks } = await readValidSheet(
    'Name,Location,Size,Temp (°F),Filter',
    'Display,Lounge,40 breeder,76-80,Canister',
    'Hospital,Garage,38 L,78,'
  );
  expect(tanks).toMatchObject([
    {
      name: 'Display',
      roomName: 'Lounge',
      fields: {
        capacityValue: 40,
        capacityUnit: 'USgal',
        tempMaxC: 26.7,
        notes: 'Filter: Canister',
      },
    },
    { name: 'Hospital', fields: { capacityValue: 38, capacityUnit: 'L', tempMinC: 25.6 } },
  ]);
});

test('a sheet with a total column beside gender columns', async () => {
  const { lines } = await readValidSheet(
    'Tank No.,Species,# Males,# Females,Total',
    '1,Kribensis,1,1,2',
    '2,Cherry barb,3,4,12',
    '3,Neon tetra,,,20'
  );
  expect(lines).toEqual(['/1: Kribensis 1.1.0', '/2: Cherry barb 3.4.5', '/3: Neon tetra 0.0.20']);
});

test('a sale list with a sex column beside a quantity', async () => {
  const { lines } = await readValidSheet(
    'Tank,Species,Sex,Qty',
    'A,Guppy,Males,10',
    'A,Guppy,♀,4',
    'B,Ram,pairs,2',
    'C,Danio,mixed,9',
    'D,Platy,2M/3F,8'
  );
  expect(lines).toEqual([
    '/A: Guppy 10.0.0',
    '/A: Guppy 0.4.0',
    '/B: Ram 2.2.0',
    '/C: Danio 0.0.9',
    '/D: Platy 2.3.3',
  ]);
});

test('a killifish list with both names and breeders’ notation', async () => {
  const { lines, groups } = await readValidSheet(
    'Tub,Species,Common Name,Stock',
    'K1,Fundulopanchax gardneri,Steel-blue killi,2.3.1',
    'K2,Aphyosemion australe,,1.2'
  );
  expect(lines).toEqual(['/K1: Steel-blue killi 2.3.1', '/K2: Aphyosemion australe 1.2.0']);
  expect(groups[0]?.scientificName).toBe('Fundulopanchax gardneri');
});

test('a typed list with ditto marks and inch marks', async () => {
  const { lines } = await readValidSheet(
    'Tank,Fish,Qty',
    'A1,Guppy,3',
    '",Platy,4',
    '",4" pleco,1',
    'A2,ditto,2'
  );
  expect(lines).toEqual([
    '/A1: Guppy 0.0.3',
    '/A1: Platy 0.0.4',
    '/A1: 4" pleco 0.0.1',
    '/A2: 4" pleco 0.0.2',
  ]);
});

test('racks whose tank numbers repeat', async () => {
  const { lines } = await readValidSheet('Rack,Tank,Species,Qty', 'A,1,Guppy,2', 'B,1,Molly,3');
  expect(lines).toEqual(['/A-1: Guppy 0.0.2', '/B-1: Molly 0.0.3']);
});

test('a header of two rows', async () => {
  const { lines, tanks } = await readValidSheet(
    'Tank,Volume,Species,Count,,',
    ',(L),,M,F,?',
    'T1,54,Apisto,1,2,8'
  );
  expect(lines).toEqual(['/T1: Apisto 1.2.8']);
  expect(tanks[0]?.fields).toEqual({ capacityValue: 54, capacityUnit: 'L' });
});

test('a row of units below the header', async () => {
  const { tanks } = await readValidSheet('Tank,Volume,Temp,Price', ',L,-,$', 'T1,54,25,');
  expect(tanks[0]?.fields).toMatchObject({ capacityValue: 54, capacityUnit: 'L', tempMinC: 25 });
});

test('a guppy breeder’s sheet with strains, pairs and fry', async () => {
  const { lines, groups } = await readValidSheet(
    'Tank,Strain,Pairs,Fry,Price per pair,Paid (each)',
    '1,Moscow Blue,3,,$20,£4.25',
    '2,Red Lace,,45,,'
  );
  expect(lines).toEqual(['/1: Moscow Blue 3.3.0', '/2: Red Lace 0.0.45']);
  expect(groups).toMatchObject([
    { askingPrice: 10, costEach: 4.25, notes: 'Price per pair: $20', ageClass: 'adult' },
    { ageClass: 'fry' },
  ]);
});

test('a printed sheet with room headings, empty tanks and a footer', async () => {
  const { lines, tanks, emptyRoomNames } = await readValidSheet(
    'Room,Tank,Species,Count,Stage',
    'Basement,,,,',
    ',B1,Bristlenose,12,juvies',
    ',B2,(empty),0,',
    'Room,Tank,Species,Count,Stage',
    'Attic,,,,',
    'Last updated 3 May,,,,'
  );
  expect(lines).toEqual(['Basement/B1: Bristlenose 0.0.12']);
  expect(tanks).toMatchObject([{ groups: [{ ageClass: 'juvenile' }] }, { name: 'B2', groups: [] }]);
  expect(emptyRoomNames).toEqual(['Basement', 'Attic']);
});

test('a sheet that names the room on every row leaves a blank room unassigned', async () => {
  const { tanks } = await readValidSheet('Room,Tank', 'Shed,S1', 'Shed,S2', ',Spare tank');
  expect(tanks.map(({ roomName }) => roomName)).toEqual(['Shed', 'Shed', '']);
});
