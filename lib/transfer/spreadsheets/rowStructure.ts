import { groupBy } from '@/lib/domain/selectors';
import { runInSlices, visitItems } from '@/lib/domain/slicedTask';

import { DECIMAL_FIELDS } from './conventions';
import { quoteText } from './errors';
import { COUNT_FIELDS, type Column, type ColumnRole, type Layout } from './layout';
import type { Table, TableRow } from './parseTable';
import { parseQuantity } from './quantities';

const NUMBER_ROLES = new Set<ColumnRole>([...COUNT_FIELDS, ...DECIMAL_FIELDS, 'saleQuantity']);
const COUNT_ROLES = new Set<ColumnRole>(COUNT_FIELDS);
const DECIMAL_ROLES = new Set<ColumnRole>(DECIMAL_FIELDS);
const LOCATION_ROLES = new Set<ColumnRole>(['room', 'rack', 'tank']);
const TEXT_ROLES = new Set<ColumnRole>([
  ...(['commonName', 'scientificName', 'variant', 'sex'] as const),
  ...(['source', 'lightingType', 'notes', 'tankNotes'] as const),
]);
const BEFORE_THOUSANDS_COMMA = /(?:^|[^\w.,/-])[1-9]\d{0,2}$/;
const AFTER_THOUSANDS_COMMA = /^\d{3}(?!\d)/;
const BEFORE_DECIMAL_COMMA = /^[^\d.,]*\d+$/;
/** Two digits and any unit, or one digit and a unit's symbol: `2 pregnant` is a note. */
const AFTER_DECIMAL_COMMA = /^(?:\d\d[^\d.,]*|\d ?[^\d.,]{0,3})$/;
const NUMBER_CELL = /^[$€£]?\d[\d.]*\+?$/;

const ADVICE = 'Put quotation marks around text or numbers that hold a comma.';

/** The index of the first cell that can form one number with the next cell, or -1. */
function findSplitNumber(
  { cells, text }: TableRow,
  columns: readonly Column[],
  allowsDecimalComma: (index: number) => boolean
): number {
  return columns.findIndex(({ role }, index) => {
    const [left = '', right = ''] = [cells[index], cells[index + 1]];
    const isSplit =
      (AFTER_THOUSANDS_COMMA.test(right) && BEFORE_THOUSANDS_COMMA.test(left)) ||
      (allowsDecimalComma(index) &&
        BEFORE_DECIMAL_COMMA.test(left) &&
        AFTER_DECIMAL_COMMA.test(right));
    // A quotation mark or a space beside the comma proves that it is a delimiter.
    return isSplit && !LOCATION_ROLES.has(role) && text.includes(`${left},${right}`);
  });
}

/** True when a space follows some unquoted commas only, as in `3,Smith, John,`. */
function hasCommaInText({ text }: TableRow): boolean {
  const unquotedText = text.replace(/"[^"]*"/g, '""');
  return /\w, \w/.test(unquotedText) && /,[^\s,]/.test(unquotedText);
}

function findCommonestWidth(rows: readonly TableRow[]): number | undefined {
  const rowsByWidth = [...groupBy(rows, ({ cells }) => cells.length)];
  return rowsByWidth.sort(([, left], [, right]) => right.length - left.length)[0]?.[0];
}

/**
 * Returns a function that names the text that an unquoted comma has split, in a row whose extra
 * cell is blank or missing. The rows that hold no such text show how wide a row should be.
 */
async function createSplitFinder(rows: readonly TableRow[], { columns, headerIndex }: Layout) {
  const getRole = (index: number) => columns[index]?.role ?? 'extra';
  const isDecimal = (index: number) => DECIMAL_ROLES.has(getRole(index));
  // Between two numeric columns, `20,12` is two cells unless the row is too wide.
  const isDecimalBeforeText = (index: number) =>
    isDecimal(index) && TEXT_ROLES.has(getRole(index + 1));
  const soundRows: TableRow[] = [];
  await runInSlices(
    visitItems(rows, (row) => {
      if (findSplitNumber(row, columns, isDecimalBeforeText) < 0) soundRows.push(row);
    })
  );
  const commonestWidth = findCommonestWidth(soundRows) ?? columns.length;
  const fullWidth =
    headerIndex === null ? commonestWidth : Math.max(columns.length, commonestWidth);
  const maxWidth = soundRows.reduce((width, { cells }) => Math.max(width, cells.length), 0);
  const hasShortRows = soundRows.some(({ cells }) => cells.length < columns.length);
  const isPadded = !hasShortRows && rows.some(({ cells }) => cells.at(-1) === '');
  const isTextColumn = columns.map(
    ({ role, header }, index) =>
      (TEXT_ROLES.has(role) || (headerIndex !== null && !header)) &&
      !soundRows.some(({ cells }) => NUMBER_CELL.test(cells[index] ?? ''))
  );

  /** For a typed sheet, whose rows can leave out their blank last cells. */
  function isShifted({ cells }: TableRow, index: number): boolean {
    const [role, nextRole] = [getRole(index), getRole(index + 1)];
    if (!NUMBER_ROLES.has(role) || LOCATION_ROLES.has(nextRole)) return false;
    // `5,100% black` is a count and a note.
    if (COUNT_ROLES.has(role) && !parseQuantity(`${cells[index]},${cells[index + 1]}`))
      return false;
    const isWidest = hasShortRows && cells.length > maxWidth && soundRows.length * 2 >= rows.length;
    // Joining the `1,200` of `1,200,Shy` would move text into a numeric column.
    const fitsWhenJoined = !NUMBER_ROLES.has(nextRole) || !/^\D+$/.test(cells[index + 2] ?? '');
    return (
      cells[index + 1]?.startsWith('000') ||
      (isWidest && fitsWhenJoined && cells.at(-1) !== '' && !COUNT_ROLES.has(nextRole)) ||
      cells.some(
        (text, cellIndex) => cellIndex > index && isTextColumn[cellIndex] && NUMBER_CELL.test(text)
      )
    );
  }

  return (row: TableRow): string | undefined => {
    const isTooWide = row.cells.length > fullWidth;
    if (!isTooWide && isPadded) return undefined;
    const index = findSplitNumber(row, columns, isTooWide ? isDecimal : isDecimalBeforeText);
    if (index >= 0 && (isTooWide || isShifted(row, index))) {
      const [left, right] = row.cells.slice(index);
      return `${quoteText(`${left},${right}`)} could be one number or two cells. Write it as "${left},${right}" or as "${left}","${right}".`;
    }
    return isTooWide && hasCommaInText(row)
      ? `The row has more cells than the others. ${ADVICE}`
      : undefined;
  };
}

/** Returns a function that gives, in the keeper's words, why a row's cells are misaligned. */
export async function createStructureChecker(table: Table, layout: Layout, dataRows: TableRow[]) {
  const findSplit = table.delimiter === ',' ? await createSplitFinder(dataRows, layout) : undefined;
  return (row: TableRow): string | undefined => {
    if (row.hasUnclosedQuote) return 'A quotation mark is opened and never closed.';
    if (row.cells.slice(layout.columns.length).some(Boolean)) {
      return `The row has more cells than there are headings. ${ADVICE}`;
    }
    return findSplit?.(row);
  };
}
