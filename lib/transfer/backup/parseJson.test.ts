import { runToCompletion } from '@/lib/domain/slicedTask';

import { parseJson } from './parseJson';

const ITEMS = Array.from({ length: 4000 }, (_, index) => ({
  index,
  text: 'メダカ },\n{ [\n{ }\n]'.repeat(3),
  ranges: [{ min: 1 }, { min: 2 }],
}));
const DOCUMENT = { version: 1, rooms: [], tanks: ITEMS, sales: [{ price: null }] };
const LINES = ITEMS.map((item) => JSON.stringify(item)).join(',\n');
const TEXT = `{"version":1,\n"rooms":[\n],\n"tanks":[\n${LINES}\n],\n"sales":[\n{"price":null}\n]}\n`;

test.each([
  ['one record per line', TEXT],
  ['no line breaks', JSON.stringify(DOCUMENT)],
  ['indentation', JSON.stringify(DOCUMENT, null, 2)],
  ['CRLF', TEXT.replace(/\n/g, '\r\n')],
  ['line breaks inside records', JSON.stringify(DOCUMENT, null, 1).replace(/\n +/g, '\n')],
])('parses a document with %s', (_layout, text) => {
  expect(runToCompletion(parseJson(text))).toEqual(DOCUMENT);
});

test('pauses within a large array', () => {
  expect([...parseJson(`[\n${LINES}\n]`)].length).toBeGreaterThan(2);
});

test.each([
  ['a truncated array', TEXT.slice(0, TEXT.length / 2)],
  ['a missing comma', TEXT.replace('},\n{', '}\n{')],
  ['a missing last brace', TEXT.slice(0, -2)],
  ['an array inside a string', '{"name":"[\n{}\n]"}'],
])('rejects %s', (_fault, text) => {
  expect(() => runToCompletion(parseJson(text))).toThrow();
});
