import { createReadableFile } from '@/dev/fakes/memoryFiles';
import { readSheet } from '@/dev/testing/spreadsheets';

import { MAX_FILE_BYTES, MAX_ROW_COUNT } from './errors';
import { readText } from './readText';

const TEXT = 'Tank,Fish,Qty\nCafé – €,Guppy,1';

test.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-8 with a BOM', Buffer.from(`\ufeff${TEXT}`)],
  ['UTF-16 LE', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['UTF-16 BE', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
  ['UTF-16 without a BOM', Buffer.from(TEXT, 'utf16le')],
  ['Windows-1252', Buffer.from('Tank,Fish,Qty\nCaf\xe9 \x96 \x80,Guppy,1', 'latin1')],
])('decodes %s', async (_, bytes) => {
  const { tanks } = await readSheet(await readText(createReadableFile('stock.csv', bytes)));
  expect(tanks.map(({ name }) => name)).toEqual(['Café – €']);
});

test.each([
  ['stock.numbers', 'text', 'workbook'],
  ['renamed.csv', 'PK\x03\x04', 'workbook'],
  ['stock.pdf', '%PDF-1.7', 'notText'],
  ['photo.png', '\x89PNG\r\n\x1a\n\0\0', 'notText'],
])('rejects %s', async (name, content, reason) => {
  const file = createReadableFile(name, Buffer.from(content, 'latin1'));
  await expect(readText(file)).rejects.toMatchObject({ reason });
});

test('rejects a file over the size limit without reading it', async () => {
  const file = { name: 'large.csv', size: MAX_FILE_BYTES + 1, readRange: jest.fn() };
  await expect(readText(file)).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(file.readRange).not.toHaveBeenCalled();
});

test('accepts the row limit, not counting the header', async () => {
  const { tanks } = await readSheet(`Tank,Gallons\n${'A,\n'.repeat(MAX_ROW_COUNT)}`);
  expect(tanks).toHaveLength(1);
});

test('rejects one row over the limit', async () => {
  const text = `Tank,Gallons\n${'A,\n'.repeat(MAX_ROW_COUNT + 1)}`;
  await expect(readSheet(text)).rejects.toThrow('row count exceeds 20000');
});
