import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { EMPTY_RECORDS } from '@/lib/domain/records';
import { pauseBackgroundWork } from '@/lib/utils/scheduling';

import {
  createRecordFileParser,
  parseRecordFile,
  serializeRecordFile,
  writeRecordFile,
} from './recordFile';

async function createRoomFile() {
  const builder = new FishRoomBuilder();
  builder.addRoom('Garage');
  builder.addRoom('Keller\n"Süd" 🐟 ]}');
  const table = builder.records.room;
  return { table, text: await serializeRecordFile('room', table) };
}

test('round-trips records whose text holds line breaks and delimiters', async () => {
  const { table, text } = await createRoomFile();
  expect(await parseRecordFile('room', text)).toEqual(table.listAll());
});

test('writes one valid JSON document', async () => {
  const { table, text } = await createRoomFile();
  expect(JSON.parse(text)).toEqual({
    format: 'shoalbook-records',
    version: 1,
    recordType: 'room',
    recordCount: 2,
    records: table.listAll(),
  });
});

test('round-trips an empty table', async () => {
  const text = await serializeRecordFile('sale', EMPTY_RECORDS.sale);
  expect(await parseRecordFile('sale', text)).toEqual([]);
});

test('writes a large table in bounded chunks', async () => {
  const builder = new FishRoomBuilder();
  const tankId = builder.addTank('A1');
  for (let index = 0; index < 1000; index++) builder.addLogEntry(tankId);
  const chunks: string[] = [];
  await writeRecordFile('logEntry', builder.records.logEntry, (chunk) => void chunks.push(chunk));
  expect(Math.max(...chunks.map((chunk) => chunk.length))).toBeLessThan(70_000);
  expect(await parseRecordFile('logEntry', chunks.join(''))).toHaveLength(1000);
});

test('parses text that arrives one character at a time', async () => {
  const { table, text } = await createRoomFile();
  const parser = createRecordFileParser('room');
  for (const character of text) await parser.push(character);
  expect(parser.finish()).toEqual(table.listAll());
});

test('returns a known record as the same object', async () => {
  const { table, text } = await createRoomFile();
  const [record] = await parseRecordFile('room', text, table);
  expect(record).toBe(table.listAll()[0]);
});

test('reports every proper prefix of the document as truncated', async () => {
  const { text } = await createRoomFile();
  for (let length = 0; length < text.trimEnd().length; length++) {
    await expect(parseRecordFile('room', text.slice(0, length))).rejects.toMatchObject({
      reason: 'truncated',
    });
  }
});

test('reports a newer version whatever follows its number', async () => {
  const text = '{"format":"shoalbook-records","version":2,"compressed":"AAAA"}';
  await expect(parseRecordFile('room', text)).rejects.toMatchObject({ reason: 'newerVersion' });
});

test.each([
  ['another record type', '"recordType":"room"', '"recordType":"tank"'],
  ['another format', 'shoalbook-records', 'other'],
  ['a wrong record count', '"recordCount":2', '"recordCount":3'],
  ['a field that breaks its schema', '"name":"Garage"', '"name":7'],
  ['a line that is not JSON', '"name":"Garage"', '"name":'],
  ['text after the footer', '\n]}\n', '\n]}\nmore'],
])('reports %s as invalid', async (_, original, replacement) => {
  const { text } = await createRoomFile();
  await expect(parseRecordFile('room', text.replace(original, replacement))).rejects.toMatchObject({
    reason: 'invalid',
  });
});

test('rejects an endless line without buffering it', async () => {
  await expect(parseRecordFile('room', 'x'.repeat(2_000_000))).rejects.toMatchObject({
    reason: 'invalid',
  });
});

test('a serialized file is returned only once the pause after a touch is over', async () => {
  jest.useFakeTimers();
  const receiveText = jest.fn();
  pauseBackgroundWork();
  void serializeRecordFile('room', EMPTY_RECORDS.room).then(receiveText);

  await jest.advanceTimersByTimeAsync(100);
  expect(receiveText).not.toHaveBeenCalled();

  await jest.runAllTimersAsync();
  expect(receiveText).toHaveBeenCalled();
  jest.useRealTimers();
});
