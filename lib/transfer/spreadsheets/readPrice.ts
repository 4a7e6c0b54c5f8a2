import { RANGES } from '@/lib/domain/limits';
import type { Counts } from '@/lib/domain/schemas';
import { sumCounts } from '@/lib/domain/stock/counts';
import { roundMoney } from '@/lib/utils/money';

import { listSetSizes, parsePrice, parsePriceBasis, type Price } from './prices';
import { parseCount } from './quantities';
import type { RowReader } from './RowReader';

type PriceField = 'askingPrice' | 'costEach';

const SET_IN_NAME = /\b(?:pair|trio)s?\)?$/i;
/** Matches `Price is per pair`, but neither `200 eggs per pair` nor a second price, `$20/pair`. */
const SET_IN_NOTES = /(?:^|\bpriced?(?: is)? ?)(?:per |\/ ?|for the )(?:pair|trio)\b/i;

/** The sizes of the sets, such as pairs, in which the row counts its fish. */
function listRowSetSizes(row: RowReader): number[] {
  const texts = [
    row.getCell('quantity'),
    row.getCell('sex'),
    ...(['pairs', 'trios'] as const).filter(
      (field) => row.getCell(field) && parseCount(row.getCell(field)) !== 0
    ),
    ...(['commonName', 'variant'] as const).map(
      (field) => SET_IN_NAME.exec(row.getCell(field))?.[0]
    ),
  ];
  return listSetSizes(texts.join(' '));
}

/** The basis that the price's own cell, the row's other cells or the header states. */
function findStatedBasis(row: RowReader, field: PriceField, price: Price) {
  const headerBasis = row.sheet.conventions.priceHeaderBases[field];
  if (price.basis || field === 'costEach' || headerBasis === 1) return price.basis ?? headerBasis;
  const unitText = row.getCell('priceUnit') || SET_IN_NOTES.exec(row.getCell('notes'))?.[0];
  const unitBasis = unitText ? (parsePriceBasis(unitText) ?? listSetSizes(unitText)[0]) : undefined;
  return unitBasis ?? headerBasis;
}

/** The number of fish that `price` is for. It is 1 unless the sheet states otherwise. */
function resolveFishCount(row: RowReader, field: PriceField, price: Price, counts: Counts) {
  const basis = findStatedBasis(row, field, price);
  if (typeof basis === 'number') return basis;
  const [setSize] = listRowSetSizes(row);
  if (!setSize) return 1;

  const { conventions, addAssumption } = row.sheet;
  const unitSize = conventions.isUnitColumn ? listSetSizes(row.getCell('sex'))[0] : undefined;
  if (unitSize) return unitSize;
  // `each` beside a single pair can only mean each fish.
  if (basis !== 'each' || sumCounts(counts) > setSize) {
    const message = `${row.describeCell(field)} is read as the price of one fish. For a pair or trio, write “per pair” or “per trio”.`;
    addAssumption(`set ${field}`, message);
  }
  return 1;
}

/** The price of one fish. The price of several is divided, and its cell is kept in the notes. */
export function readPrice(row: RowReader, field: PriceField, counts: Counts): number | null {
  const price = row.parseOptional(field, 'a clear price', parsePrice);
  if (!price) return null;
  row.assertInRange(field, price.amount, RANGES.price);
  const fishCount = resolveFishCount(row, field, price, counts);
  const { format, currencyNames, addAssumption } = row.sheet;
  const { amount, currency } = price;
  if (currency && !currencyNames.includes(currency.toUpperCase())) {
    const message = `Prices in ${currency} are recorded as ${format.currency}, with no conversion. You can change the currency in Settings.`;
    addAssumption(`currency ${currency}`, message);
  }
  if (fishCount === 1) return amount;
  row.keepAsNote(field);
  return roundMoney(amount / fishCount, format.currency);
}
