import { MAX_FISH_COUNT, MAX_LABEL_LENGTH, MAX_NOTES_LENGTH } from '@/lib/domain/limits';
import type { AgeClass, Counts } from '@/lib/domain/schemas';
import type { ImportedGroup } from '@/lib/domain/spreadsheets/importedStock';
import { sumCounts } from '@/lib/domain/stock/counts';

import { unescapeText } from './cellText';
import { findDateOrder, getDefaultDateOrder, parseCalendarDate } from './dates';
import { quoteText, RowError } from './errors';
import { parseAgeClass, parseCount, parseQuantity } from './quantities';
import { readCounts } from './readCounts';
import { readPrice } from './readPrice';
import { readSpeciesNames } from './readSpeciesNames';
import type { RowReader } from './RowReader';

export function joinNotes(lines: string[]): string {
  const notes = [...new Set(lines)].filter(Boolean).join('\n');
  if (notes.length > MAX_NOTES_LENGTH) {
    throw new RowError(`The notes are longer than ${MAX_NOTES_LENGTH} characters.`);
  }
  return notes;
}

/** The row's notes column, then its unreadable cells, then its columns that have no field. */
export function listNoteLines(row: RowReader): string[] {
  return [unescapeText(row.getRawCell('notes')), ...row.takeNoteLines(), ...row.listExtraLines()];
}

function parseBirthDate(row: RowReader, text: string): string | undefined {
  const { conventions, format, addAssumption } = row.sheet;
  const { dateOrders } = conventions;
  const order = findDateOrder(text) ?? dateOrders[0] ?? getDefaultDateOrder(text, format);
  const date = parseCalendarDate(text, order);
  const otherDate = parseCalendarDate(text, order === 'dayFirst' ? 'monthFirst' : 'dayFirst');
  if (!date || !otherDate || date === otherDate || dateOrders.length === 1) return date;
  // The column proves both orders, so neither can be assumed.
  if (dateOrders.length > 1) return undefined;
  const dateText = format.formatDate(date, { day: 'numeric', month: 'long', year: 'numeric' });
  const firstPart = order === 'dayFirst' ? 'day' : 'month';
  addAssumption('date', `Dates start with the ${firstPart}: ${quoteText(text)} is ${dateText}.`);
  return date;
}

/** Without an age, fish that are all counted in a `Fry` or `Juveniles` column have that age. */
function readAgeClass(row: RowReader, counts: Counts): AgeClass {
  const holdsAllFish = (field: 'fry' | 'juveniles') =>
    parseQuantity(row.getCell(field))?.counts.unsexed === sumCounts(counts);
  return (
    row.parseOptional('ageClass', 'fry, juvenile or adult', parseAgeClass) ??
    (holdsAllFish('fry') ? 'fry' : holdsAllFish('juveniles') ? 'juvenile' : 'adult')
  );
}

function readSaleQuantity(row: RowReader): number | null {
  const count = row.parseOptional('saleQuantity', 'a number of fish', parseCount);
  if (count === undefined) return null;
  row.assertInRange('saleQuantity', count, { min: 1, max: MAX_FISH_COUNT });
  return count;
}

/** Undefined for a row that names no fish. */
export function readGroup(row: RowReader): ImportedGroup | undefined {
  const { commonName, scientificName } = readSpeciesNames(row);
  const variant = row.getLabel('variant', MAX_LABEL_LENGTH);
  const counts = readCounts(row);
  if (!commonName) {
    if (sumCounts(counts) > 0 || variant) throw new RowError('The row has fish but no species.');
    return undefined;
  }
  if (sumCounts(counts) === 0) {
    throw new RowError(`${quoteText(commonName)} needs a count of at least 1 fish.`);
  }

  const fields = {
    commonName,
    scientificName: scientificName || null,
    variant,
    counts,
    ageClass: readAgeClass(row, counts),
    bornAt:
      row.parseOptional('bornAt', 'a clear date', (text) => parseBirthDate(row, text)) ?? null,
    source: row.getLabel('source', MAX_LABEL_LENGTH),
    costEach: readPrice(row, 'costEach', counts),
    askingPrice: readPrice(row, 'askingPrice', counts),
    listForSale: /^(?:y|yes|true|x|1)$/i.test(row.getCell('listForSale')),
    saleQuantity: readSaleQuantity(row),
  };
  return { ...fields, notes: joinNotes(listNoteLines(row)) };
}
