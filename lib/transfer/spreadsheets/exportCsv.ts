import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';

import type { Records } from '@/lib/domain/records';
import type { FileStore } from '@/lib/services/files';
import type { SharedFile } from '@/lib/services/sharing';
import { writeFileAtomically } from '@/lib/transfer/backup/streams';
import { toCalendarDate } from '@/lib/utils/dates';
import type { Formatter } from '@/lib/utils/formatter';
import { createTimeSlicer } from '@/lib/utils/scheduling';

import { buildLogTable, buildSalesTable, buildStockTable, type ExportCell } from './exportTables';

const EXPORT_DIRECTORY = 'csv-export';
const ROWS_PER_CHUNK = 200;
/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
const TABLE_BUILDERS = { stock: buildStockTable, sales: buildSalesTable, logs: buildLogTable };

export type CsvKind = keyof typeof TABLE_BUILDERS;

function formatCell(cell: ExportCell, format: Formatter): string {
  if (cell instanceof Date) return lightFormat(cell, 'yyyy-MM-dd HH:mm');
  return typeof cell === 'string' ? cell : format.formatInput(cell);
}

/** Excel's list separator is a semicolon in the locales whose decimal mark is a comma. */
function serializeRows(rows: ExportCell[][], format: Formatter): string {
  const delimiter = format.decimalMark === ',' ? ';' : ',';
  const textRows = rows.map((cells) => cells.map((cell) => formatCell(cell, format)));
  // Quoting every separator keeps a cell whole where Excel splits on another one.
  const quotes = (text: string) => /[;\t]|,(?!\d)/.test(text);
  return `${Papa.unparse(textRows, { delimiter, quotes })}\r\n`;
}

interface CsvExportInput {
  kind: CsvKind;
  records: Records;
  format: Formatter;
  cache: FileStore;
  now: Date;
}

/** Writes a file for the share sheet, or returns null when the table has no rows. */
export async function exportCsv(input: CsvExportInput): Promise<SharedFile | null> {
  const { kind, records, format, cache, now } = input;
  const { headers, rows } = TABLE_BUILDERS[kind](records, format);
  if (rows.length === 0) return null;

  const name = `Shoalbook-${kind}-${toCalendarDate(now)}.csv`;
  const path = `${EXPORT_DIRECTORY}/${kind}/${name}`;
  await cache.remove(`${EXPORT_DIRECTORY}/${kind}`);
  await writeFileAtomically(cache, { path, temporaryPath: `${path}.tmp` }, async (sink) => {
    const encoder = new TextEncoder();
    const yieldIfDue = createTimeSlicer();
    await sink(encoder.encode(BYTE_ORDER_MARK + serializeRows([headers], format)));
    for (let index = 0; index < rows.length; index += ROWS_PER_CHUNK) {
      await sink(encoder.encode(serializeRows(rows.slice(index, index + ROWS_PER_CHUNK), format)));
      await yieldIfDue();
    }
  });
  return { uri: cache.getUri(path), name, mimeType: 'text/csv' };
}
