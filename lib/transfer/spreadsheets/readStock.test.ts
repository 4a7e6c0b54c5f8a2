import fc from 'fast-check';

import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { GERMAN_LOCALE, US_LOCALE } from '@/dev/testing/locales';
import { importSheet, readSheet } from '@/dev/testing/spreadsheets';
import type { DeviceLocale } from '@/lib/services/locale';

/** Reads one group per cell, under `header`. */
async function readColumn(header: string, cells: string[], locale: DeviceLocale = US_LOCALE) {
  const lines = cells.map((cell, index) => `T${index}\tGuppy\t${cell}\t1`);
  const lastHeader = header === 'Qty' ? 'Grade' : 'Qty';
  const text = [`Tank\tSpecies\t${header}\t${lastHeader}`, ...lines].join('\n');
  const reading = await readSheet(text, locale);
  return { ...reading, groups: reading.rows.map(({ group }) => group) };
}

describe('quantities', () => {
  test.each([
    ['Pair', 1, 1, 0],
    ['2 pairs', 2, 2, 0],
    ['two trios', 2, 4, 0],
    ['reverse trio', 2, 1, 0],
    ['5M/7F', 5, 7, 0],
    ['2m3f', 2, 3, 0],
    ['1 male, 2 females and 10 fry', 1, 2, 10],
    ['pair + 20 fry', 1, 1, 20],
    ['♂2 ♀3', 2, 3, 0],
    ['2♂ 3♀', 2, 3, 0],
    ['M: 4, F: 5', 4, 5, 0],
    ['2.3.1', 2, 3, 1],
    ['30+', 0, 0, 30],
    ['~40', 0, 0, 40],
    ['x6', 0, 0, 6],
    ['1,200', 0, 0, 1200],
    ['1 200', 0, 0, 1200],
    ['12.0', 0, 0, 12],
  ])('%s is %i males, %i females and %i unsexed', async (text, male, female, unsexed) => {
    const { groups } = await readColumn('Qty', [text]);
    expect(groups[0]?.counts).toEqual({ male, female, unsexed });
  });

  test.each([
    'lots',
    '-3',
    '2.5',
    '20-30',
    '5/7',
    '1e3',
    'males',
    '?',
    '0',
    '',
    '2000000',
    '2 (pair)',
  ])('"%s" is an error on its line', async (text) => {
    const { errors, rows } = await readColumn('Qty', ['4', text]);
    expect(errors.map(({ line }) => line)).toEqual([3]);
    expect(rows).toHaveLength(1);
  });

  test('an approximate count is kept in the notes', async () => {
    expect((await readColumn('Qty', ['30+'])).groups[0]?.notes).toContain('Qty: 30+');
  });

  test('a total below its gender columns is an error', async () => {
    const { errors } = await readSheet('Tank,Fish,M,F,Total\nA,Guppy,3,4,6');
    expect(errors).toEqual([
      { line: 2, message: 'Total “6” doesn’t match the 7 fish in the other columns.' },
    ]);
  });

  test('1.000 beside decimal points is reported as ambiguous', async () => {
    const { errors } = await readSheet('Tank,Fish,Qty,Price\nA,Guppy,1.000,2.50');
    expect(errors[0]?.message).toContain('could be a decimal number or thousands');
  });
});

describe('count columns', () => {
  const readRow = (headers: string, cells: string) =>
    readSheet(`Tank,Species,${headers}\nA,Guppy,${cells}`);

  test.each([
    ['M/F', '2/3', 2, 3, 0],
    ['M/F,Fry', '2/3,10', 2, 3, 10],
    ['Sex,Fry', 'pair,10', 1, 1, 10],
    ['Sex,Adults,Fry', '2M 3F,6,10', 2, 3, 11],
    ['Qty,Fry', '2.3.10,10', 2, 3, 10],
    ['Qty,Unit', '2,pair', 2, 2, 0],
    ['Qty (pairs)', '3', 3, 3, 0],
    ['Qty (males),Qty (females)', '2,3', 2, 3, 0],
    ['Male,Female,Unsexed juveniles', '2,3,10', 2, 3, 10],
    ['Males,Females,Price,Total', '2,3,4,20', 2, 3, 0],
    ['Qty,Sold,Remaining', '30,10,20', 0, 0, 20],
  ])('%s with %s is %i.%i.%i', async (headers, cells, male, female, unsexed) => {
    const { rows } = await readRow(headers, cells);
    expect(rows[0]?.group.counts).toEqual({ male, female, unsexed });
  });

  test('one gender beside age columns is kept as a note', async () => {
    const { rows } = await readRow('Sex,Adults,Fry', 'F,2,10');
    expect(rows[0]?.group.notes).toContain('Sex: F');
  });

  test('a count column with no field is reported', async () => {
    const { assumptions } = await readRow('Males,Juvenile males,Sold count', '2,10,4');
    expect(assumptions).toEqual([expect.stringContaining('“Juvenile males”')]);
  });

  test('a second header row can repeat its labels', async () => {
    const { rows } = await readSheet('Tank,Species,Adults,,Young,\n,,M,F,M,F\nA,Guppy,3,4,1,2');
    expect(rows[0]?.group.counts).toEqual({ male: 3, female: 4, unsexed: 0 });
  });
});

describe('ambiguous values', () => {
  test('another date in the column decides the order', async () => {
    const { groups, assumptions } = await readColumn('Born', ['01/02/2026', '25/03/2026']);
    expect(groups.map(({ bornAt }) => bornAt)).toEqual(['2026-02-01', '2026-03-25']);
    expect(assumptions).toEqual([]);
  });

  test.each([
    [US_LOCALE, '2026-01-02'],
    [GERMAN_LOCALE, '2026-02-01'],
  ])('otherwise the locale decides the date order, and says so', async (locale, expectedDate) => {
    const { groups, assumptions } = await readColumn('Born', ['01/02/2026'], locale);
    expect(groups[0]?.bornAt).toBe(expectedDate);
    expect(assumptions).toEqual([expect.stringContaining('“01/02/2026”')]);
  });

  test('a column with both date orders keeps an ambiguous date as a note', async () => {
    const { groups } = await readColumn('Born', ['01/02/2026', '25/03/2026', '03/25/2026']);
    expect(groups[0]).toMatchObject({ bornAt: null, notes: 'Born: 01/02/2026' });
  });

  test('another number in the column decides the decimal mark', async () => {
    const { groups } = await readColumn('Price', ['1.234', '6,50']);
    expect(groups.map(({ askingPrice }) => askingPrice)).toEqual([1234, 6.5]);
  });

  test.each([
    [US_LOCALE, 1.234],
    [GERMAN_LOCALE, 1234],
  ])('otherwise the locale decides the mark, and says so', async (locale, expectedPrice) => {
    const { groups, assumptions } = await readColumn('Price', ['1.234'], locale);
    expect(groups[0]?.askingPrice).toBe(expectedPrice);
    expect(assumptions).toEqual([expect.stringContaining('“1.234”')]);
  });

  test('a capacity with no unit takes the keeper’s, and says so', async () => {
    const { tanks, assumptions } = await readColumn('Volume', ['60'], GERMAN_LOCALE);
    expect(tanks[0]?.fields).toEqual({ capacityValue: 60, capacityUnit: 'L' });
    expect(assumptions).toHaveLength(1);
  });

  test('20L in a column of gallons is a 20 gallon long tank', async () => {
    const { tanks } = await readColumn('Gallons', ['20L']);
    expect(tanks[0]?.fields).toEqual({ capacityValue: 20, capacityUnit: 'USgal' });
  });

  test('a temperature with no unit takes the only plausible one', async () => {
    const { tanks } = await readColumn('Temp', ['26', '78']);
    expect(tanks.map(({ fields }) => fields.tempMinC)).toEqual([26, 25.6]);
  });
});

describe('bad rows', () => {
  test.each([
    ['Price', '-$4'],
    ['Temp (°C)', '78'],
    ['Temp', '80-76'],
    ['Liters', '0'],
    ['Liters', '200000'],
    ['Variant', 'x'.repeat(121)],
  ])('%s out of range is an error', async (header, cell) => {
    expect((await readColumn(header, [cell])).errors.map(({ line }) => line)).toEqual([2]);
  });

  test('line numbers count sep= lines, blank lines and quoted line breaks', async () => {
    const text = 'sep=,\r\nTank,Fish,Qty,Notes\r\n\r\nA,Guppy,1,"one\r\ntwo"\r\nB,Molly,lots,';
    const { rows, errors } = await readSheet(text);
    expect(rows[0]?.group.notes).toBe('one\ntwo');
    expect(errors.map(({ line }) => line)).toEqual([6]);
  });

  test('an unclosed quote does not swallow the rows below it', async () => {
    const { rows, errors } = await readSheet('Tank,Fish,Qty\nA,"Guppy,1\nB,Molly,2');
    expect(errors.map(({ line }) => line)).toEqual([2]);
    expect(rows.map(({ line }) => line)).toEqual([3]);
  });

  test('an unquoted comma that shifts the cells is an error', async () => {
    const { errors } = await readSheet('Tank,Fish,Qty\nA,Shrimp,1,200');
    expect(errors[0]?.message).toContain('more cells than there are headings');
  });

  test('a second table with other columns is reported, not misread', async () => {
    const { errors } = await readSheet('Tank,Fish,Qty\nA,Guppy,1\nFish,Tank,Price\nMolly,B,3');
    expect(errors.map(({ line }) => line)).toEqual([3, 4]);
  });

  test('whatever the reader accepts, the command accepts', async () => {
    const cell = fc.oneof(
      fc.constantFrom('', '"', '-', '0', '3', '39', '77', '1.5', 'pair', 'Guppy', '1/2/26'),
      fc.string({ maxLength: 6 })
    );
    const lines = fc.array(fc.array(cell, { minLength: 10, maxLength: 10 }), { maxLength: 30 });
    const property = fc.asyncProperty(lines, async (rows) => {
      const header = 'Room\tTank\tFish\tQty\tSex\tVolume\tMin temp\tMax temp\tBorn\tPrice';
      const text = [header, 'R\tT\tMolly\t1', ...rows.map((cells) => cells.join('\t'))].join('\n');
      const changes = await importSheet(new FishRoomBuilder(), text);
      expect(changes.stockGroup).toHaveLength((await readSheet(text)).rows.length);
    });
    await fc.assert(property, { seed: 1, numRuns: 30 });
  });
});
