import { readSheet } from '@/dev/testing/spreadsheets';

const HEADER = 'Tank,Species,Qty';

/** `locations` has "room/tank" for each tank. */
async function readLocations(...lines: string[]) {
  const reading = await readSheet(lines.join('\n'));
  expect(reading.errors).toEqual([]);
  return { ...reading, locations: reading.tanks.map((tank) => `${tank.roomName}/${tank.name}`) };
}

test.each([
  ['Garage,,', 'Basement,,'],
  ['Garage', 'Basement'],
  ['Garage:', 'Basement:'],
  ['Room: Garage', 'Room: Basement'],
  ['Room:,Garage,', 'Room:,Basement,'],
  ['== Garage ==', '== Basement =='],
  ['*** Garage ***', '*** Basement ***'],
  ['# Garage', '# Basement'],
  ['Garage,-,-', 'Basement,-,-'],
  ['Garage,Garage,Garage', 'Basement,Basement,Basement'],
  [',Garage,', ',Basement,'],
  ['[Garage]', '[Basement]'],
  ['Garage (2 tanks)', 'Basement (1 tank)'],
])('%s is the room of the tanks below it', async (first, second) => {
  const { locations, assumptions } = await readLocations(
    ...[HEADER, first, '1,Guppy,3', '2,Platy,4', second, '1,Molly,5']
  );
  expect(locations).toEqual(['Garage/1', 'Garage/2', 'Basement/1']);
  expect(assumptions).toEqual([]);
});

test.each([
  ['in the species column', 'Species,Tank,Qty\nGarage,,\nGuppy,1,3\nShed,,\nMolly,1,5'],
  ['above each header', `Garage\n${HEADER}\n1,Guppy,3\n\nShed\n${HEADER}\n1,Molly,5`],
  ['between totals', `${HEADER}\nGarage\n1,Guppy,3\nTotal,,3\nShed\n---\n1,Molly,5`],
  ['above tank headings', `${HEADER}\nGarage\n1\n,Guppy,3\nShed\n1\n,Molly,5`],
  ['in the rack column', `Rack,${HEADER}\nGarage\nA,1,Guppy,3\nShed\nA,1,Molly,5`],
  ['beside a room column', `${HEADER},Room\nGarage\n1,Guppy,3,Garage\nShed\n1,Molly,5,Shed`],
])('room headings can be %s', async (_layout, text) => {
  expect((await readLocations(text)).locations).toEqual(['Garage/1', 'Shed/1']);
});

test('a subtotal or a remark beside a heading is reported as skipped', async () => {
  const { locations, warnings } = await readLocations(
    ...[`${HEADER},Notes`, 'Garage,,3,', '1,Guppy,3,', 'Shed,,,Unheated', '1,Molly,5,']
  );
  expect(locations).toEqual(['Garage/1', 'Shed/1']);
  expect(warnings.map(({ line }) => line)).toEqual([2, 4]);
});

test('headings with unknown names are rooms, and the preview says so', async () => {
  const { locations, assumptions } = await readLocations(
    ...[HEADER, 'North', 'A1,Guppy,3', 'South', 'B1,Molly,5']
  );
  expect(locations).toEqual(['North/A1', 'South/B1']);
  expect(assumptions).toEqual([expect.stringContaining('“North” on line 2 is read as the room')]);
});

test.each([
  ['Floor 1', 'Floor 2'],
  ['Breeding', 'Quarantine'],
])('%s is a room where the tank numbers start again below %s', async (first, second) => {
  const { locations } = await readLocations(HEADER, first, '1,Guppy,3', second, '1,Molly,5');
  expect(locations).toEqual([`${first}/1`, `${second}/1`]);
});

test('a room can hold only empty tanks', async () => {
  const { locations } = await readLocations(HEADER, 'Shed', '1', '2', '3', 'Loft', '1,Molly,5');
  expect(locations).toEqual(['Shed/1', 'Shed/2', 'Shed/3', 'Loft/1']);
});

test('rooms can hold tanks that have names instead of numbers', async () => {
  const { locations } = await readLocations(
    ...[HEADER, 'Office', 'Display,Guppy,3', 'Lounge', 'Display,Molly,5']
  );
  expect(locations).toEqual(['Office/Display', 'Lounge/Display']);
});

test('empty tanks stay tanks within a section', async () => {
  const { locations } = await readLocations(
    ...[HEADER, 'Garage', 'A1,,', 'Hospital,,', 'A2,Guppy,3', 'Shed', 'A1,Molly,5']
  );
  expect(locations).toEqual(['Garage/A1', 'Garage/Hospital', 'Garage/A2', 'Shed/A1']);
});

test('a heading with no tanks is an empty room', async () => {
  const { locations, emptyRoomNames } = await readLocations(HEADER, 'Shed', '1,Guppy,3', 'Attic');
  expect(locations).toEqual(['Shed/1']);
  expect(emptyRoomNames).toContain('Attic');
});

test('rack headings keep repeated tank numbers apart', async () => {
  const { locations } = await readLocations(
    ...[HEADER, 'Garage', 'Rack A', '1,Guppy,3', 'Rack B', '1,Molly,5']
  );
  expect(locations).toEqual(['Garage/Rack A-1', 'Garage/Rack B-1']);
});

test('headings that sort the fish are neither rooms nor tanks', async () => {
  const { locations } = await readLocations(
    ...[HEADER, 'Livebearers', '1,Guppy,3', '2,Molly,3', 'Catfish', '1,Panda cory,5']
  );
  expect(locations).toEqual(['/1', '/2']);
});

test.each([
  ['a numbered tank', 'A1,,\nA2,Guppy,3', ['/A1', '/A2']],
  ['a tank of a series', 'Rack A,,\nRack B,Guppy,3', ['/Rack A', '/Rack B']],
  [
    'a tank between the rows of another',
    'A1,Guppy,3\nHospital,,\nA1,Molly,2',
    ['/A1', '/Hospital'],
  ],
  ['a named tank', 'Nemo,,\nDory,Guppy,3', ['/Nemo', '/Dory']],
  ['a tank above its fish', 'Office,,\n,Guppy,3', ['/Office']],
  ['a tank named after its room', 'Office,,\nKitchen,Guppy,3', ['/Office', '/Kitchen']],
  [
    'one of several tanks named after their rooms',
    'Office,,\nLiving room,Guppy,3\nKitchen,,\nBedroom,Betta,1',
    ['/Office', '/Living room', '/Kitchen', '/Bedroom'],
  ],
  ['a tank with a footnote', '1,Guppy,3\nQT*,,\n2,Molly,3', ['/1', '/QT*', '/2']],
  ['a tank marked empty', 'Office,empty,\n1,Guppy,3', ['/Office', '/1']],
])('%s is not a heading', async (_name, rows, expectedLocations) => {
  expect((await readLocations(HEADER, rows)).locations).toEqual(expectedLocations);
});

test('a name that could be either stays an empty tank, and the preview says so', async () => {
  const { locations, assumptions } = await readLocations(HEADER, '1,Guppy,3', 'Bob', '2,Molly,5');
  expect(locations).toEqual(['/1', '/Bob', '/2']);
  expect(assumptions).toEqual([expect.stringContaining('write “Room: Bob”')]);
});

test('a title is not a room in a sheet without other headings', async () => {
  expect((await readLocations('Garage', HEADER, '1,Guppy,3')).locations).toEqual(['/1']);
});

test.each([
  ['first', 'Cardinal tetra,,\nGuppy,1,3\nMolly,1,5', 2],
  ['later', 'Guppy,1,3\nGuppy,2,4\nCardinal tetra,,\nMolly,1,5', 4],
])('a species with no tank or count in a %s row is not a room', async (_name, rows, line) => {
  const { tanks, errors } = await readSheet(`Species,Tank,Qty\n${rows}`);
  expect(new Set(tanks.map(({ roomName }) => roomName))).toEqual(new Set(['']));
  expect(errors).toMatchObject([{ line }]);
});

test('unknown names in the species column are rooms when they head every section', async () => {
  const { locations } = await readLocations('Species,Tank,Qty\nNorth\nGuppy,1,3\nSouth\nMolly,1,5');
  expect(locations).toEqual(['North/1', 'South/1']);
});

test('tanks can be numbered after the room of their heading', async () => {
  const { locations } = await readLocations(
    HEADER,
    'Shed',
    'Shed 1,Guppy,3',
    'Loft',
    'Loft 1,Molly,5'
  );
  expect(locations).toEqual(['Shed/Shed 1', 'Loft/Loft 1']);
});

test('a name with a note that says it is empty is a tank', async () => {
  const { locations } = await readLocations(`${HEADER},Notes`, 'Kitchen,,,cycling', '2,Molly,3,');
  expect(locations).toEqual(['/Kitchen', '/2']);
});

test.each([
  ['Top rack', 'rack'],
  ['[Sump]', 'room'],
])('the preview says that %s, which could be a tank, is read as a %s', async (label, kind) => {
  const { assumptions } = await readLocations(HEADER, '1,Guppy,3', label, '2,Molly,5');
  expect(assumptions).toEqual([expect.stringContaining(`on line 3 is read as the ${kind}`)]);
});
