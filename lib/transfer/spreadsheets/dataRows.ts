import { createTimeSlicer } from '@/lib/utils/scheduling';

import { quoteText } from './errors';
import { createCellFiller, parseRoomName } from './locations';
import type { Table, TableRow } from './parseTable';
import { classifyRow } from './rowKinds';
import { RowReader, type Section, type SheetContext } from './RowReader';
import { createStructureChecker } from './rowStructure';
import { parseLabel } from './sectionLabels';
import { findHeadings, type ClassifiedRow, type Heading } from './sections';

const SKIPPED_ROW_NAMES = { total: 'a total', comment: 'a comment', repeatedHeader: 'headings' };

/** `message` is in the keeper's words. */
export interface LineMessage {
  line: number;
  message: string;
}

function describeSkippedRow({ line, cells }: TableRow, name: string): LineMessage {
  return { line, message: `${quoteText(cells.find(Boolean) ?? '')} is skipped as ${name}.` };
}

async function classifyRows(rows: TableRow[], sheet: SheetContext): Promise<ClassifiedRow[]> {
  const yieldIfDue = createTimeSlicer();
  const classifiedRows: ClassifiedRow[] = [];
  for (const row of rows) {
    classifiedRows.push({ row, kind: classifyRow(new RowReader(sheet, row.cells), row.cells) });
    await yieldIfDue();
  }
  return classifiedRows;
}

/** Separates the data rows from the section headings and the rows that it reports. */
export async function listDataRows(table: Table, sheet: SheetContext) {
  const { headerIndex, dataIndex } = sheet.layout;
  const titleRows = table.rows.slice(0, headerIndex ?? 0);
  const rows = await classifyRows(table.rows.slice(dataIndex), sheet);
  const headings = await findHeadings(rows, titleRows.at(-1), sheet);
  const findStructureError = await createStructureChecker(
    table,
    sheet.layout,
    rows.filter(({ row, kind }) => kind === 'data' && !headings.has(row)).map(({ row }) => row)
  );

  const dataRows: { line: number; row: RowReader }[] = [];
  const roomNames: string[] = [];
  const formerTankNames: string[] = [];
  const errors: LineMessage[] = [];
  const warnings: LineMessage[] = [];
  let fillCells = createCellFiller(sheet);
  let section: Section = {};
  let secondTableError: string | undefined;

  function startSection(row: TableRow, { kind, name }: Heading): void {
    if (kind === 'category') warnings.push(describeSkippedRow(row, 'a heading'));
    const details = parseLabel(row.cells)
      ? []
      : row.cells.filter((text) => text && !text.includes(name));
    if (kind !== 'category' && details.length > 0) {
      const message = `${quoteText(details.join(', '))} is skipped, since ${quoteText(name)} is a heading.`;
      warnings.push({ line: row.line, message });
    }
    if (kind === 'rack') section = { ...section, rack: name };
    if (kind === 'room') {
      section = { room: name };
      fillCells = createCellFiller(sheet);
      if (parseRoomName(name)) roomNames.push(name);
      formerTankNames.push(new RowReader(sheet, row.cells).getCell('tank'));
    }
  }

  for (const row of titleRows) {
    const heading = headings.get(row);
    if (heading) startSection(row, heading);
    else warnings.push(describeSkippedRow(row, 'a title'));
  }

  const yieldIfDue = createTimeSlicer();
  for (const { row, kind } of rows) {
    const { line, cells } = row;
    const heading = headings.get(row);
    if (kind === 'repeatedHeader') secondTableError = undefined;
    if (kind === 'otherHeader') {
      secondTableError = `A table with other columns starts on line ${line}. Import it separately.`;
    }
    if (heading) {
      startSection(row, heading);
    } else if (kind === 'data' || kind === 'otherHeader') {
      const reader = new RowReader(sheet, fillCells(cells), section);
      const message = secondTableError ?? findStructureError(row);
      if (message) errors.push({ line, message });
      else dataRows.push({ line, row: reader });
    } else if (kind !== 'rule') {
      warnings.push(describeSkippedRow(row, SKIPPED_ROW_NAMES[kind]));
    }
    await yieldIfDue();
  }
  return { dataRows, roomNames, formerTankNames, errors, warnings };
}
