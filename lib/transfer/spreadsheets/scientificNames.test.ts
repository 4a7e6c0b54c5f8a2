import { readSheet } from '@/dev/testing/spreadsheets';

async function readGroups(headers: string, ...rows: string[]) {
  const lines = rows.map((cells, index) => `T${index},3,${cells}`);
  const reading = await readSheet([`Tank,Qty,${headers}`, ...lines].join('\n'));
  expect(reading.errors).toEqual([]);
  return reading.rows.map(({ group }) => group);
}

test.each([
  ['Poecilia,reticulata', 'Poecilia reticulata'],
  ['poecilia,Reticulata', 'Poecilia reticulata'],
  ['BETTA,SPLENDENS', 'Betta splendens'],
  ['Poecilia,P. wingei', 'Poecilia wingei'],
  ['Ancistrus,sp. L144', 'Ancistrus sp. L144'],
  ['Corydoras,cf. aeneus', 'Corydoras cf. aeneus'],
  ['Fundulopanchax,gardneri nigerianus', 'Fundulopanchax gardneri nigerianus'],
  ['Poecilia,Poecilia wingei', 'Poecilia wingei'],
  ['Ancistrus,', 'Ancistrus'],
])('%s is %s', async (cells, name) => {
  expect(await readGroups('Genus,Species', cells)).toMatchObject([
    { commonName: name, scientificName: name, notes: '' },
  ]);
});

test.each([
  ['Common name,Genus,Species', 'Guppy,Poecilia,reticulata'],
  ['Species,Genus,Fish', 'reticulata,Poecilia,Guppy'],
  ['Common name,Genus,Species', 'Guppy,Poecilia,Poecilia reticulata'],
  ['Fish,Genus,Species,Scientific name', 'Guppy,Poecilia,reticulata,Poecilia reticulata'],
  ['Fisch,Gattung,Art', 'Guppy,Poecilia,reticulata'],
])('%s with %s has both names', async (headers, cells) => {
  expect(await readGroups(headers, cells)).toMatchObject([
    { commonName: 'Guppy', scientificName: 'Poecilia reticulata', notes: '' },
  ]);
});

test.each(['Guppy', 'Neon tetra', 'Neon Tetra', 'Panda cory', 'Guppies', 'Oscar', 'Discus'])(
  '%s under Species is a common name',
  async (name) => {
    expect(await readGroups('Genus,Species', `Poecilia,${name}`)).toMatchObject([
      { commonName: name, scientificName: 'Poecilia' },
    ]);
  }
);

test('a common name among epithets is not joined to its genus', async () => {
  const groups = await readGroups('Genus,Species', 'Corydoras,panda', 'Poecilia,Guppy');
  expect(groups.map(({ commonName }) => commonName)).toEqual(['Corydoras panda', 'Guppy']);
});

test('a blank genus continues the row above', async () => {
  const groups = await readGroups('Genus,Species', 'Corydoras,panda', ',sterbai');
  expect(groups[1]?.scientificName).toBe('Corydoras sterbai');
});

test('`empty` under Species is an empty tank', async () => {
  const { tanks } = await readSheet(
    'Tank,Genus,Species,Qty\nA,Betta,imbellis,2\nB,,empty,\nC,Betta,rubra,1'
  );
  expect(tanks.map(({ groups }) => groups.length)).toEqual([1, 0, 1]);
});
