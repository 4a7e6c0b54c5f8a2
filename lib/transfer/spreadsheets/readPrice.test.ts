import { readSheet } from '@/dev/testing/spreadsheets';

/** `headers` and `cells` are separated by `|`. */
async function readRow(headers: string, cells: string) {
  const reading = await readSheet(`Tank|Species|${headers}\nA|Guppy|${cells}`);
  expect(reading.errors).toEqual([]);
  return { ...reading, group: reading.rows[0]?.group };
}

test.each([
  ['$20/pair', 10],
  ['20 a pair', 10],
  ['$20 per pair', 10],
  ['$20 pr', 10],
  ['$20 (pair)', 10],
  ['pair $20', 10],
  ['Pair: 20', 10],
  ['12,50 € pro Paar', 6.25],
  ['$30 for a trio', 10],
  ['2 pairs for $30', 7.5],
  ['$24/dozen', 2],
  ['3 for $10', 3.33],
  ['10 for $25', 2.5],
  ['3/$12', 4],
  ['$12 for 3', 4],
  ['$25/10', 2.5],
])('%s is %d per fish, and stays in the notes', async (text, askingPrice) => {
  const { group } = await readRow('Qty|Price', `12|${text}`);
  expect(group).toMatchObject({ askingPrice, notes: `Price: ${text}` });
});

test.each(['$4', '4 each', '$4/ea', '4 per fish', '4 euros'])(
  '%s is for one fish',
  async (text) => {
    const { group } = await readRow('Qty|Price', `12|${text}`);
    expect(group).toMatchObject({ askingPrice: 4, notes: '' });
  }
);

test.each([
  '3 for 10',
  '$5 male',
  '$10-12',
  '$5 or 3 for $12',
  '$3 for 10+',
  '$10 (3)',
  '$5/0',
  'ask',
])('%s is kept as a note, with a warning', async (text) => {
  const { group, warnings } = await readRow('Qty|Price', `12|${text}`);
  expect(group).toMatchObject({ askingPrice: null, notes: `Price: ${text}` });
  expect(warnings.map(({ line }) => line)).toEqual([2]);
});

test.each([
  ['Qty|Price per pair', '6|20', 10],
  ['Qty|Trio price', '6|30', 10],
  ['Qty|Price (pair)', '6|$8 each', 8],
  ['Qty|Price per pair|Price each', '6|20|12', 12],
  ['Qty|Unit|Price', '3|pair|12', 6],
  ['Qty|Price|Per', '6|20|pair', 10],
  ['Qty|Price|Sold as', '6|30|trios', 10],
  ['Qty|Price|Notes', '6|20|price is per pair', 10],
  ['Qty|Price|Notes', '6|20|per pair', 10],
  ['Qty|Price|Notes', '6|12|$20/pair', 12],
  ['Qty|Price|Notes', '6|12|about 200 eggs per pair', 12],
  ['Qty|Price|Notes', '6|12|sold as pairs', 12],
  ['Qty|Price per fish|Sold as', '6|12|pairs', 12],
  ['Qty|Price', 'pair|$20 each', 20],
  ['Qty|Price', '2 pairs|$20 per fish', 20],
  ['Qty|Price per fish', 'trio|20', 20],
  ['Pairs|Fry|Price', '0|30|2', 2],
])('%s with %s is %d per fish', async (headers, cells, expectedPrice) => {
  const { group, assumptions } = await readRow(headers, cells);
  expect(group?.askingPrice).toBe(expectedPrice);
  expect(assumptions).toEqual([]);
});

test.each([
  ['Qty|Price', 'pair|$20'],
  ['Qty|Price', '2 trios|$20'],
  ['Qty|Price', 'pair + 2 males|$20'],
  ['Qty|Sex|Price', '3|pairs|$20'],
  ['Pairs|Price', '4|$20'],
  ['Variant|Qty|Price', 'Koi (pair)|2|$20'],
])('%s with %s is the price of one fish, and the preview says so', async (headers, cells) => {
  const { group, assumptions } = await readRow(headers, cells);
  expect(group?.askingPrice).toBe(20);
  expect(assumptions).toEqual([expect.stringContaining('write “per pair”')]);
});

test('a cost is divided as an asking price is', async () => {
  expect((await readRow('Qty|Paid', 'trio|$45 per trio')).group?.costEach).toBe(15);
});
