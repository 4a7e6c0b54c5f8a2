import { readSheet } from '@/dev/testing/spreadsheets';

test.each([
  ['a blank last cell', 'Qty,Notes', '3,', '1,200,', '1,200'],
  ['a blank price', 'Qty,Price', '3,4', '1,200,', '1,200'],
  ['later cells', 'Qty,Price,Notes', '3,4,Shy', '1,200,2.50,', '1,200'],
  ['gender columns', 'M,F,Unsexed,Notes', '1,2,3,', ',,12,500,', '12,500'],
  ['a comma after every row', 'Qty,Price', '3,4,', '1,200,,', '1,200'],
  ['no last cell', 'Qty,Notes', '3', '1,200', '1,200'],
  ['no last cell below full rows', 'Qty,Notes', '3,Shy', '1,200', '1,200'],
  ['a word after the count', 'Qty,Notes', '3', '1,200 fry', '1,200 fry'],
  ['no price', 'Qty,Price', '3,4', '1,000', '1,000'],
  ['an approximate count', 'Qty,Notes', '3,', '~1,200+,', '~1,200+'],
  ['a price', 'Qty,Price,Notes', '3,4,', '1,$1,250.00,', '$1,250.00'],
  ['a decimal comma', 'Qty,Price,Notes', '3,4,', '1,6,50,', '6,50'],
  ['a decimal comma and a unit', 'Qty,Price,Notes', '3,4', '1,6,50 each', '6,50 each'],
])(
  'an unquoted comma with %s is an error',
  async (_name, headers, validCells, splitCells, number) => {
    const { rows, errors } = await readSheet(
      `Tank,Fish,${headers}\nA,Guppy,${validCells}\nB,Koi,${splitCells}`
    );
    expect(errors).toEqual([{ line: 3, message: expect.stringContaining(`“${number}” could be`) }]);
    expect(rows).toHaveLength(1);
  }
);

test.each([
  ['tank numbers with leading zeros', 'Fish,Qty,Tank\nGuppy,3,001\nKoi,1,002'],
  ['fry that only one row has', 'Tank,Fish,M,F,Fry\nA,Guppy,3,4\nB,Molly,8,14,100'],
  ['yen prices and a short row', 'Tank,Fish,Qty,Price\nA1\nB,Koi,3,500\nC,Medaka,20,150'],
  ['ages in months after prices', 'Tank,Fish,Qty,Price,Age\nA,Guppy,3,4,6\nB,Koi,1,40,18'],
  ['a note after a price of 200', 'Tank,Fish,Qty,Price,Notes\nA,Guppy,3,4\nB,Koi,1,200,Shy'],
  ['a count in a note', 'Tank,Fish,Qty,Price,Notes\nA,Guppy,3,4\nB,Molly,5,6,2 pregnant'],
  ['a percentage in a note', 'Tank,Fish,Qty,Notes\nA,Guppy,3\nB,Molly,5,100% black'],
  ['an age in a note', 'Tank,Fish,Qty,Notes\nA,Guppy,3\nB,Platy,8,120 days old'],
  ['a count after a capacity', 'Tank,Fish,Gallons,Qty\nA,Guppy,20,12,\nB,Molly,10,5,'],
])('a sheet with %s has no split number', async (_name, text) => {
  expect((await readSheet(text)).errors).toEqual([]);
});

test('a split number in the only row is an error', async () => {
  expect((await readSheet('Tank,Fish,Qty,Price\nA,Shrimp,1,200,')).errors).toHaveLength(1);
});

test('an unquoted comma in text is an error when the last cell is blank', async () => {
  const { errors } = await readSheet('Tank,Fish,Qty,Source,Notes\nA,Guppy,3,,\nB,Koi,1,Lee, Ann,');
  expect(errors).toEqual([{ line: 3, message: expect.stringContaining('more cells') }]);
});

test.each([
  ['a quoted number', 'Qty,Notes', '3,', '"1,200",', 1200],
  ['two quoted cells', 'Qty,Notes', '3', '"1","200"', 1],
  ['a price of three digits', 'Qty,Price', '3,4', '1,200', 1],
  ['a price before a blank cell', 'Qty,Price,Notes', '3,4,', '1,200,', 1],
  ['a price and a comma after every row', 'Qty,Price', '3,4,', '1,200,', 1],
  ['a note that is a number', 'Qty,Notes', '3,', '1,200', 1],
  ['a stray comma', 'Qty,Price', '3,4', '12,20,', 12],
])('a row with %s is read', async (_name, headers, first, second, expectedCount) => {
  const { rows } = await readSheet(`Tank,Fish,${headers}\nA,Guppy,${first}\nB,Koi,${second}`);
  expect(rows[1]?.group.counts.unsexed).toBe(expectedCount);
});
