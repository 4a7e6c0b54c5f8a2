import { ignoreProgress, runInSlices } from '@/lib/domain/slicedTask';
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
import { listDataRows, type LineMessage } from './dataRows';
import { quoteText, RowError } from './errors';
import { createFormerNameReader } from './formerNames';
import { listUncountedColumns, type Layout } from './layout';
import { areTankNamesPerRack, readLocation } from './locations';
import type { Table } from './parseTable';
import { joinNotes, listNoteLines, readGroup } from './readGroup';
import { readTankFields } from './readTankFields';
import type { RowReader, SheetContext } from './RowReader';

export interface StockReading extends ImportedStock {
  /** The groups of `tanks`, in the spreadsheet's order. */
  rows: { line: number; tank: ImportedTank; group: ImportedGroup }[];
  /** Rows that are not imported. The tank of a row whose fish cannot be read still is. */
  errors: LineMessage[];
  /** Cells that were kept as notes, and lines that hold no stock, such as titles and totals. */
  warnings: LineMessage[];
  assumptions: string[];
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
export async function readStock(
  table: Table,
  layout: Layout,
  format: Formatter,
  onProgress = ignoreProgress
) {
  const assumptions = new Map<string, string>();
  const sheet: SheetContext = {
    layout,
    format,
    currencyNames: [format.currency, format.getCurrencySymbol()],
    parsedValues: new Map(),
    columnIndexes: new Map(layout.columns.map(({ role }, index) => [role, index])),
    conventions: await runInSlices(detectConventions(table, layout, format)),
    addAssumption: (topic, message) => assumptions.set(topic, assumptions.get(topic) ?? message),
  };
  for (const { header } of listUncountedColumns(layout)) {
    const message = `The numbers under ${quoteText(header)} are kept as notes, not counted as fish. You can change that in Columns.`;
    sheet.addAssumption(`uncounted ${header}`, message);
  }
  const { dataRows, roomNames, formerTankNames, errors, warnings } = await listDataRows(
    table,
    sheet
  );
  const reading: StockReading = {
    ...{ emptyRoomNames: roomNames, tanks: [], rows: [], formerNames: new Map(), formerTankNames },
    ...{ errors, warnings, assumptions: [] },
  };
  const rowReaders = dataRows.map(({ row }) => row);
  const hasRackPrefix = areTankNamesPerRack(rowReaders);
  const readFormerNames = createFormerNameReader(rowReaders);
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
      if (readFormerNames) reading.formerNames.set(group, readFormerNames(row, tank, group));
    } else {
      addTankNotes(tank, listNoteLines(row));
    }
    reading.warnings.push(...row.warnings.map((message) => ({ line, message })));
  }

  const yieldIfDue = createTimeSlicer();
  for (const [index, { line, row }] of dataRows.entries()) {
    onProgress(index / dataRows.length);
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
