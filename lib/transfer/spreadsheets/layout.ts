import { normalizeText } from '@/lib/utils/text';

import { BLANK_MARKER } from './cellText';
import { SpreadsheetError } from './errors';
import {
  countKnownHeaders,
  FIELDS,
  findKnownHeader,
  findSetPriceHeader,
  listFieldHeaders,
  type Field,
} from './headers';
import { parseCapacity } from './measures';
import { assertWithinRowLimit, MAX_PREAMBLE_ROWS, type Table, type TableRow } from './parseTable';
import { listSetSizes, parsePriceBasis } from './prices';
import { parseAgeClass, parseQuantity } from './quantities';
import { isEpithet, startsWithGenus } from './scientificNames';

const SAMPLE_ROW_COUNT = 200;
const UNIT_LABEL =
  /^(?:[([].+[)\]]|[°º] ?[cf]|l|lit(?:er|re)s|(?:us )?gal(?:lons)?|[$€£]|usd|eur|gbp|each)$/i;

const SPECIES_HEADER = /^(?:species|species name|fish species|art|soort|espece|especie)$/;

const COUNT_WORD =
  /\b(?:(?:fe)?males?|[mf]|unsexed|fry|juv\w*|adults?|pairs?|trios?|qty|quantity|count|total)\b/;
const NON_STOCK_WORD = /\b(?:price|cost|paid|value|sold|dead|died|lost|min|max|temp\w*)\b|[$€£°]/;

export const COUNT_FIELDS = [
  ...['male', 'female', 'unsexed', 'fry', 'juveniles', 'adults'],
  ...['pairs', 'trios', 'quantity'],
] as const satisfies Field[];

export const SPECIES_FIELDS = [
  'commonName',
  'scientificName',
  'genus',
  'epithet',
] as const satisfies Field[];

/** `extra` keeps the cell in the notes, after its header; `ignored` discards it. */
export type ColumnRole = Field | 'extra' | 'ignored';

export interface Column {
  header: string;
  role: ColumnRole;
  /** The first non-blank cells. */
  samples: string[];
}

export interface Layout {
  /** The index in `Table.rows` of the header's first row, or null for a table without one. */
  headerIndex: number | null;
  dataIndex: number;
  columns: Column[];
}

/** The row with the most known headers; failing that, the first full row if it has no digits. */
export function findHeaderIndex({ rows }: Table): number | null {
  const firstRows = rows.slice(0, MAX_PREAMBLE_ROWS);
  const scores = firstRows.map(({ cells }) => countKnownHeaders(cells));
  const bestScore = Math.max(...scores);
  if (bestScore >= 2) return scores.findIndex((score) => score >= Math.max(2, bestScore / 2));
  const index = Math.max(
    0,
    firstRows.findIndex(({ cells }) => cells.filter(Boolean).length > 1)
  );
  return scores[index] === 0 && /\d/.test(firstRows[index]?.cells.join() ?? '') ? null : index;
}

/** True for a header's second row: `M`, `F` and `U` below `Count`, or units such as `(gal)`. */
function isSubheader(row: TableRow | undefined): boolean {
  const cells = row?.cells.filter((text) => !BLANK_MARKER.test(text)) ?? [];
  if (countKnownHeaders(cells) >= 2 && cells.every(findKnownHeader)) return true;
  return row?.cells[0] === '' && cells.every((text) => UNIT_LABEL.test(text));
}

function joinHeaders(header: string, subheader: string): string {
  if (BLANK_MARKER.test(subheader)) return header;
  const isUnit = header && UNIT_LABEL.test(subheader);
  return isUnit ? `${header} (${subheader.replace(/[()[\]]/g, '')})` : subheader;
}

function isMostly(samples: string[], predicate: (text: string) => unknown): boolean {
  return samples.filter(predicate).length * 2 > samples.length;
}

/** Checks the cells of a column whose header has several meanings. */
function isPlausible(field: Field, header: string, { samples }: Column, previous?: Column) {
  const isQuantity = (text: string) => parseQuantity(text);
  if (field === 'commonName') return !isMostly(samples, isQuantity);
  if (field === 'ageClass' && header === 'size') return isMostly(samples, parseAgeClass);
  if (field === 'capacityUnit') return isMostly(samples, (text) => parseCapacity(`1 ${text}`, '.'));
  if (field === 'capacity' && header === 'size') {
    return isMostly(samples, (text) => {
      const capacity = parseCapacity(text, '.');
      return capacity && (capacity.unit ?? previous?.role === 'tank');
    });
  }
  if (field === 'quantity' && header === 'no') {
    return !samples.every((text, index) => Number(text) === index + 1);
  }
  if (field === 'quantity' && header === 'm f') {
    return isMostly(samples, (text) => parseQuantity(text, true));
  }
  if (field === 'sex' && header === 'unit') return samples.some((text) => /pair|trio/i.test(text));
  if (field === 'priceUnit') {
    return isMostly(
      samples,
      (text) => !/^\d/.test(text) && (parsePriceBasis(text) ?? listSetSizes(text)[0])
    );
  }
  return true;
}

/** Beside a genus, a `Species` column holds the second half of the name, or else a common name. */
function claimEpithetColumn(columns: Column[]): void {
  const genusColumn = columns.find(({ role }) => role === 'genus');
  if (!genusColumn || columns.some(({ role }) => role === 'epithet')) return;
  const isCommonName = (text: string) =>
    !isEpithet(text) && !genusColumn.samples.some((genus) => startsWithGenus(text, genus));
  const column = columns.find(
    ({ header, role, samples }) =>
      SPECIES_HEADER.test(findKnownHeader(header) ?? '') &&
      (role !== 'commonName' || !isMostly(samples, isCommonName))
  );
  if (column) column.role = 'epithet';
}

/** `Price per pair` is the price column only where no column has the price of one fish. */
function claimSetPriceColumns(columns: Column[]): void {
  for (const field of ['costEach', 'askingPrice'] as const) {
    const column = columns.find(
      ({ header, role }) =>
        role === 'extra' && listFieldHeaders(field).includes(findSetPriceHeader(header) ?? '')
    );
    if (column && !columns.some(({ role }) => role === field)) column.role = field;
  }
}

function guessRoles(columns: Column[]): void {
  const headers = columns.map(({ header }) => findKnownHeader(header));
  const findColumn = (field: Field) => columns.find((column) => column.role === field);
  const hasCounts = [...COUNT_FIELDS, 'sex' as const].some((field) =>
    listFieldHeaders(field).some((header) => headers.includes(header))
  );
  const hasGenderColumn = headers.includes('male') || headers.includes('female');

  // A total that follows a price is an amount of money.
  const hasMoneyTotal = /price|cost/.test(headers[headers.indexOf('total') - 1] ?? '');

  function claimColumn(field: Field, header: string): boolean {
    // In a list of tanks, `Name` and `Type` describe the tank.
    if (field === 'commonName' && !hasCounts && /^(?:name|type|description)$/.test(header)) {
      return false;
    }
    if (field === 'tank' && header === 'name' && hasCounts && headers.includes('location'))
      return false;
    if (field === 'quantity' && header === 'no' && hasGenderColumn) return false;
    if (field === 'quantity' && header === 'total' && hasGenderColumn && hasMoneyTotal)
      return false;
    const column = columns.find(
      (candidate, index) =>
        candidate.role === 'extra' &&
        headers[index] === header &&
        isPlausible(field, header, candidate, columns[index - 1])
    );
    if (column) column.role = field;
    return column !== undefined;
  }
  for (const field of FIELDS) listFieldHeaders(field).some((header) => claimColumn(field, header));
  if (!findColumn('sex')) claimColumn('sex', 'unit');
  if (!findColumn('priceUnit')) claimColumn('priceUnit', 'unit');
  claimSetPriceColumns(columns);

  // A keeper of one species may list only strains.
  const variantColumn = findColumn('variant');
  if (variantColumn && hasCounts && !findColumn('commonName') && !findColumn('scientificName')) {
    variantColumn.role = 'commonName';
  }
  claimEpithetColumn(columns);
}

/** Guesses each column's field from the header at `headerIndex`. */
export function guessLayout(table: Table, headerIndex = findHeaderIndex(table)): Layout {
  const { rows } = table;
  const headerRowCount = headerIndex === null ? 0 : isSubheader(rows[headerIndex + 1]) ? 2 : 1;
  const dataIndex = (headerIndex ?? 0) + headerRowCount;
  const [headerRow, subheaderRow] = rows.slice(dataIndex - headerRowCount, dataIndex);
  if (dataIndex >= rows.length) throw new SpreadsheetError('empty', 'no row follows the header');
  assertWithinRowLimit(rows.length - dataIndex);

  const sampleRows = rows.slice(dataIndex, dataIndex + SAMPLE_ROW_COUNT);
  const columnCount =
    headerRow?.cells.length ?? rows.reduce((count, row) => Math.max(count, row.cells.length), 0);
  const columns = Array.from({ length: columnCount }, (_, index): Column => ({
    header: joinHeaders(headerRow?.cells[index] ?? '', subheaderRow?.cells[index] ?? ''),
    role: 'extra',
    samples: sampleRows
      .map(({ cells }) => cells[index] ?? '')
      .filter((text) => !BLANK_MARKER.test(text)),
  }));
  guessRoles(columns);
  return { headerIndex, dataIndex, columns };
}

/** A field has one column, so the column that had `role` before is kept in the notes. */
export function assignRole(layout: Layout, columnIndex: number, role: ColumnRole): Layout {
  const columns = layout.columns.map((column, index): Column => {
    if (index === columnIndex) return { ...column, role };
    return column.role === role && role !== 'ignored' ? { ...column, role: 'extra' } : column;
  });
  return { ...layout, columns };
}

export function getColumnName({ header }: Column, index: number): string {
  return header.replace(/\s+/g, ' ') || `Column ${index + 1}`;
}

/** The columns that seem to count fish, such as `Juvenile males`, but are kept in the notes. */
export function listUncountedColumns({ columns }: Layout): Column[] {
  return columns.filter(({ role, header, samples }) => {
    const words = normalizeText(header);
    const hasCountHeader = COUNT_WORD.test(words) && !NON_STOCK_WORD.test(words);
    return role === 'extra' && hasCountHeader && isMostly(samples, (text) => parseQuantity(text));
  });
}

export function hasNameColumn({ columns }: Layout): boolean {
  return columns.some(({ role }) => ['tank', ...SPECIES_FIELDS].includes(role));
}
