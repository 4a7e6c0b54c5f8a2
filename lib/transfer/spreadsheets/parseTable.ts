import Papa from 'papaparse';

import { createTimeSlicer } from '@/lib/utils/scheduling';

import { DITTO_MARKER } from './cellText';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT, SpreadsheetError } from './errors';
import { countKnownHeaders } from './headers';
import { assertWithinSizeLimit } from './readText';

const DELIMITERS = ['\t', ';', ',', '|'];
const SEPARATOR_LINE = /^"?sep=(.)"?.*\n/i;
const SAMPLE_LENGTH = 20_000;
const BATCH_LENGTH = 32 * 1024;
/** The header is looked for in this many non-blank rows. */
export const MAX_PREAMBLE_ROWS = 30;

export interface TableRow {
  /** The 1-based line of the text on which the row starts. */
  line: number;
  /** Trimmed. */
  cells: string[];
  /** The row as it is written, with its delimiters and quotation marks. */
  text: string;
  hasUnclosedQuote?: boolean;
}

export interface Table {
  delimiter: string;
  /** Without the blank rows. */
  rows: TableRow[];
}

export function assertWithinRowLimit(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new SpreadsheetError('tooManyRows', `row count exceeds ${MAX_ROW_COUNT}`);
  }
}

/** Prefers the delimiter that yields known headers, then the one that splits the most rows. */
function detectDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const config = { delimiter, newline: '\n', skipEmptyLines: 'greedy' } as const;
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), config);
    const rows = data.slice(0, MAX_PREAMBLE_ROWS).filter((cells) => cells.length > 1);
    return Math.max(0, ...rows.map(countKnownHeaders)) * (MAX_PREAMBLE_ROWS + 1) + rows.length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** Two unquoted ditto marks (`"`) parse as one quoted cell that holds the cells between them. */
function hasMergedDittos(cells: string[], delimiter: string): boolean {
  return cells.some(
    (cell) => cell.startsWith(delimiter) && (cell.endsWith(delimiter) || cell.endsWith('\n'))
  );
}

/** Splits one line, taking a quote that does not enclose a whole cell as text. */
function splitLooseLine(text: string, delimiter: string): Omit<TableRow, 'line'> {
  const cells: string[] = [];
  let hasUnclosedQuote = false;
  let isInsideQuotes = false;
  for (const part of text.split(delimiter)) {
    const cell: string = isInsideQuotes ? `${cells.pop()}${delimiter}${part}` : part.trimStart();
    const hasOddQuoteCount = cell.split('"').length % 2 === 0;
    isInsideQuotes = cell.startsWith('"') && hasOddQuoteCount && !DITTO_MARKER.test(cell.trim());
    hasUnclosedQuote = isInsideQuotes;
    cells.push(cell);
  }
  const unquoteCell = (cell: string) => /^"(.*)"\s*$/.exec(cell)?.[1]?.replace(/""/g, '"') ?? cell;
  return { cells: cells.map(unquoteCell), text, hasUnclosedQuote };
}

/** Splits delimited text, from a file or pasted, into rows. Yields to the event loop as it goes. */
export async function parseTable(source: string): Promise<Table> {
  assertWithinSizeLimit(source.length);
  const fullText = source.replace(/\ufeff|\x1a$/g, '').replace(/\r\n?/g, '\n');
  const [separatorLine = '', declaredDelimiter] = SEPARATOR_LINE.exec(fullText) ?? [];
  const text = fullText.slice(separatorLine.length);
  const delimiter = declaredDelimiter ?? detectDelimiter(text.trimStart());
  const rows: TableRow[] = [];

  function addRow(row: TableRow): void {
    const cells = row.cells.map((cell) => cell.replace(/\u200b/g, '').trim());
    if (!cells.some(Boolean)) return;
    if (cells.slice(MAX_COLUMN_COUNT).some(Boolean)) {
      const message = `line ${row.line} has more than ${MAX_COLUMN_COUNT} cells`;
      throw new SpreadsheetError('tooManyColumns', message);
    }
    rows.push({ ...row, cells: cells.slice(0, MAX_COLUMN_COUNT) });
    assertWithinRowLimit(rows.length - MAX_PREAMBLE_ROWS);
  }

  let line = separatorLine ? 2 : 1;
  let offset = 0;

  /** Adds the rows from `start` on, until one ends beyond `BATCH_LENGTH`. */
  function addBatch(start: number): void {
    Papa.parse<string[]>(text.slice(start), {
      delimiter,
      newline: '\n',
      // The fast mode would split the whole remaining text for each batch.
      fastMode: false,
      step({ data: cells, errors, meta }, parser) {
        const rowText = text.slice(offset, start + meta.cursor);
        const rowLines = rowText.split('\n');
        const hasSpacedQuote = cells.some((cell) => /^ +"/.test(cell));
        if (errors.length > 0 || hasSpacedQuote || hasMergedDittos(cells, delimiter)) {
          rowLines.forEach((rowLine, index) =>
            addRow({ line: line + index, ...splitLooseLine(rowLine, delimiter) })
          );
        } else {
          addRow({ line, cells, text: rowText });
        }
        line += rowLines.length - 1;
        offset = start + meta.cursor;
        if (meta.cursor > BATCH_LENGTH) parser.abort();
      },
    });
  }

  const yieldIfDue = createTimeSlicer();
  while (offset < text.length) {
    addBatch(offset);
    await yieldIfDue();
  }
  if (rows.length === 0) throw new SpreadsheetError('empty', 'the text has no non-blank row');
  return { delimiter, rows };
}
