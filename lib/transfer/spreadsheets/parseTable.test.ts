import { parseTable } from './parseTable';

test('keeps cells and line numbers across batches', async () => {
  const notes = Array.from({ length: 5000 }, (_, index) => `Line one, ${index}\nline two`);
  const text = ['Tank,Notes', ...notes.map((note) => `A,"${note}"`), ''].join('\r\n');
  const { rows } = await parseTable(text);
  expect(rows.slice(1).map(({ line, cells }) => [line, cells[1]])).toEqual(
    notes.map((note, index) => [2 + 2 * index, note])
  );
});

test('ignores a byte order mark that starts a later line', async () => {
  const { rows } = await parseTable(`Tank,Qty\n${'\ufeffA,1\n'.repeat(10_000)}`);
  expect(rows.filter(({ cells }) => cells.join() === 'A,1')).toHaveLength(10_000);
});
