import {
  getTankKey,
  type ImportedGroup,
  type ImportedStock,
  type ImportedTank,
  type ImportedTankFields,
} from '@/lib/domain/spreadsheets/importedStock';
import type { Formatter } from '@/lib/utils/formatter';
import { createTimeSlicer } from '@/lib/utils/scheduling';

import { unescapeText } from './cellText';
import { detectConventions } from './conventions';
import { quoteText, RowError } from './errors';
import { listUncountedColumns, type Layout } from './layout';
import { areTankNamesPerRack, createCellFiller, readLocation } from './locations';
import type { Table, TableRow } from './parseTable';
import { joinNotes, listNoteLines, readGroup } from './readGroup';
import { readTankFields } from './readTankFields';
import { classifyRow } from './rowKinds';
import { RowReader, type SheetContext } from './RowReader';

const SKIPPED_ROW_NAMES = { total: 'a total', comment: 'a comment', repeatedHeader: 'headings' };

/** `message` is in the keeper's words. */
export interface LineMessage {
  line: number;
  message: string;
}

export interface StockReading extends ImportedStock {
  /** The groups of `tanks`, in the spreadsheet's order. */
  rows: { line: number; tank: ImportedTank; group: ImportedGroup }[];
  /** Rows that are not imported. The tank of a row whose fish cannot be read still is. */
  errors: LineMessage[];
  /** Cells that were kept as notes, and lines that hold no stock, such as titles and totals. */
  warnings: LineMessage[];
  assumptions: string[];
}

function describeSkippedRow({ line, cells }: TableRow, name: string): LineMessage {
  return { line, message: `${quoteText(cells.find(Boolean) ?? '')} is skipped as ${name}.` };
}

function findStructureError(row: TableRow, columnCount: number): string | undefined {
  if (row.hasUnclosedQuote) return 'A quotation mark is opened and never closed.';
  if (!row.cells.slice(columnCount).some(Boolean)) return undefined;
  return 'The row has more cells than there are headings. Put quotation marks around text or numbers that hold a comma.';
}

/** Separates the data rows from the others, which it reports in `reading`. */
async function listDataRows(table: Table, sheet: SheetContext, reading: StockReading) {
  const { headerIndex, dataIndex, columns } = sheet.layout;
  const yieldIfDue = createTimeSlicer();
  const fillCells = createCellFiller(sheet);
  const dataRows: { line: number; row: RowReader }[] = [];
  let secondTableError: string | undefined;
  for (const row of table.rows.slice(0, headerIndex ?? 0)) {
    reading.warnings.push(describeSkippedRow(row, 'a title'));
  }

  for (const tableRow of table.rows.slice(dataIndex)) {
    const { line, cells } = tableRow;
    const kind = classifyRow(new RowReader(sheet, cells), cells);
    if (kind === 'repeatedHeader') secondTableError = undefined;
    if (kind === 'otherHeader') {
      secondTableError = `A table with other columns starts on line ${line}. Import it separately.`;
    }
    if (kind === 'data' || kind === 'otherHeader') {
      const row = new RowReader(sheet, fillCells(cells));
      const message = secondTableError ?? findStructureError(tableRow, columns.length);
      if (message) reading.errors.push({ line, message });
      else dataRows.push({ line, row });
    } else if (kind !== 'rule') {
      reading.warnings.push(describeSkippedRow(tableRow, SKIPPED_ROW_NAMES[kind]));
    }
    await yieldIfDue();
  }
  return dataRows;
}

/** The first row that states a value sets it. Returns false when `fields` contradict one. */
function mergeTankFields(tank: ImportedTank, fields: ImportedTankFields): boolean {
  const { tempMinC = -Infinity, tempMaxC = Infinity } = { ...fields, ...tank.fields };
  if (tempMinC !== null && tempMaxC !== null && tempMinC > tempMaxC) return false;
  tank.fields = { ...fields, ...tank.fields };
  return Object.entries(fields).every(
    ([key, value]) => tank.fields[key as keyof ImportedTankFields] === value
  );
}

function addTankNotes(tank: ImportedTank, lines: string[]): void {
  const { notes = '' } = tank.fields;
  const newLines = lines.filter((line) => line && !`\n${notes}\n`.includes(`\n${line}\n`));
  if (newLines.length > 0) tank.fields.notes = joinNotes([notes, ...newLines]);
}

/** Reads the table's rows into tanks and groups. Yields to the event loop as it goes. */
export async function readStock(table: Table, layout: Layout, format: Formatter) {
  const reading: StockReading = {
    ...{ emptyRoomNames: [], tanks: [], rows: [] },
    ...{ errors: [], warnings: [], assumptions: [] },
  };
  const assumptions = new Map<string, string>();
  const sheet: SheetContext = {
    layout,
    format,
    currencyNames: [format.currency, format.getCurrencySymbol()],
    parsedValues: new Map(),
    columnIndexes: new Map(layout.columns.map(({ role }, index) => [role, index])),
    conventions: detectConventions(table, layout, format),
    addAssumption: (topic, message) => assumptions.set(topic, assumptions.get(topic) ?? message),
  };
  for (const { header } of listUncountedColumns(layout)) {
    const message = `The numbers under ${quoteText(header)} are kept as notes, not counted as fish. You can change that in Columns.`;
    sheet.addAssumption(`uncounted ${header}`, message);
  }
  const dataRows = await listDataRows(table, sheet, reading);
  const hasRackPrefix = areTankNamesPerRack(dataRows.map(({ row }) => row));
  const tanks = new Map<string, ImportedTank>();

  function readRow(row: RowReader, line: number): void {
    const location = readLocation(row, hasRackPrefix);
    const fields = readTankFields(row);
    if (!location.name) {
      const hasContent = Object.keys(fields).length > 0 || readGroup(row);
      if (hasContent || !location.roomName || listNoteLines(row).some(Boolean)) {
        throw new RowError('The row names no tank.');
      }
      reading.emptyRoomNames.push(location.roomName);
      return;
    }

    const key = getTankKey(location);
    const tank = tanks.get(key) ?? { ...location, fields: {}, groups: [] };
    tanks.set(key, tank);
    if (!mergeTankFields(tank, fields)) {
      row.warnings.push(
        `An earlier row gives ${quoteText(tank.name)} other details, which are kept.`
      );
    }
    addTankNotes(tank, [unescapeText(row.getRawCell('tankNotes')), ...row.takeNoteLines()]);
    const group = readGroup(row);
    if (group) {
      tank.groups.push(group);
      reading.rows.push({ line, tank, group });
    } else {
      addTankNotes(tank, listNoteLines(row));
    }
    reading.warnings.push(...row.warnings.map((message) => ({ line, message })));
  }

  const yieldIfDue = createTimeSlicer();
  for (const { line, row } of dataRows) {
    try {
      readRow(row, line);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      reading.errors.push({ line, message: error.explanation });
    }
    await yieldIfDue();
  }
  for (const messages of [reading.errors, reading.warnings]) {
    messages.sort((left, right) => left.line - right.line);
  }
  return { ...reading, tanks: [...tanks.values()], assumptions: [...assumptions.values()] };
}
