import { MAX_FISH_COUNT } from '@/lib/domain/limits';
import { GENDERS, type Counts } from '@/lib/domain/schemas';
import { addCounts, NO_FISH, sumCounts } from '@/lib/domain/stock/counts';

import { RowError } from './errors';
import type { Field } from './headers';
import { isAmbiguousNumber } from './measures';
import { multiplyCounts, PAIR, parseQuantity, parseUnit, TRIO, type Quantity } from './quantities';
import type { RowReader } from './RowReader';

function readQuantity(row: RowReader, field: Field): Quantity | undefined {
  const text = row.getCell(field);
  if (!text) return undefined;
  const { getDecimalMark, isBreederColumn } = row.sheet.conventions;
  const isNotationAllowed = isBreederColumn && field === 'quantity';
  const decimalMark = getDecimalMark(field);
  if (decimalMark && isAmbiguousNumber(text) && text.includes(`${decimalMark}000`)) {
    row.rejectCell(field, 'could be a decimal number or thousands. Write it with digits only');
  }
  const quantity = parseQuantity(text, isNotationAllowed);
  if (!quantity) {
    const isShortNotation = field === 'quantity' && /^\d\d?\.\d\d?$/.test(text);
    const hint = isShortNotation ? `. For males and females, write ${text}.0` : '';
    row.rejectCell(field, `isn’t a whole number of fish${hint}`);
  }
  if (quantity.isLossy) row.keepAsNote(field);
  return quantity;
}

/** Reads a column whose header gives the unit, such as `Males` or `Pairs`. */
function readNumber(row: RowReader, field: Field): number {
  const quantity = readQuantity(row, field);
  if (!quantity) return 0;
  const count = sumCounts(quantity.counts);
  const gender = field === 'male' || field === 'female' ? field : 'unsexed';
  if (quantity.hasUnit && quantity.counts[gender] !== count) {
    row.rejectCell(field, 'isn’t a plain number');
  }
  return count;
}

/** The counts that the sex column gives, together with a `total` that has no gender. */
function readSex(row: RowReader, total: number | undefined): Counts | undefined {
  const text = row.getCell('sex');
  if (!text) return undefined;
  const unit = parseUnit(text);
  if (!unit) return readQuantity(row, 'sex')?.counts;
  if (total === undefined) return parseQuantity(text)?.counts;
  const unitSize = sumCounts(unit);
  const countsSets = row.sheet.conventions.isUnitColumn || /s$/i.test(text);
  if (unitSize === 1 || total <= 1 || countsSets) return multiplyCounts(unit, total);
  if (total === unitSize) return unit;
  const cells = `${row.describeCell('quantity')} with ${row.describeCell('sex')}`;
  throw new RowError(`${cells} could count fish or sets. Write the number of males and females.`);
}

/** The sum of the columns that count one kind of fish each. */
function readParts(row: RowReader): Counts {
  const sexedCounts = [
    { male: readNumber(row, 'male'), female: readNumber(row, 'female'), unsexed: 0 },
    multiplyCounts(PAIR, readNumber(row, 'pairs')),
    multiplyCounts(TRIO, readNumber(row, 'trios')),
  ].reduce(addCounts);
  const unsexedAdultCount = Math.max(0, readNumber(row, 'adults') - sumCounts(sexedCounts));
  const fryCount = readNumber(row, 'fry');
  const juvenileCount = readNumber(row, 'juveniles');
  const unsexed = readNumber(row, 'unsexed') + unsexedAdultCount + fryCount + juvenileCount;
  if (fryCount > 0) row.keepAsNote('fry');
  if (juvenileCount > 0) row.keepAsNote('juveniles');
  return { ...sexedCounts, unsexed };
}

/** Fish that a total has beyond its parts are unsexed, unless the row counts those itself. */
function reconcileTotal(row: RowReader, parts: Counts, total: number): Counts {
  const remainder = total - sumCounts(parts);
  if (remainder < 0 || (remainder > 0 && row.getCell('unsexed'))) {
    row.rejectCell('quantity', `doesn’t match the ${sumCounts(parts)} fish in the other columns`);
  }
  return { ...parts, unsexed: parts.unsexed + remainder };
}

/** Adds the fry, juveniles and other unsexed `parts` that `sexedCounts` do not include already. */
function addUnsexedParts(row: RowReader, sexedCounts: Counts, parts: Counts): Counts {
  const sexedAdultCount = Math.min(
    readNumber(row, 'adults'),
    sexedCounts.male + sexedCounts.female
  );
  return {
    ...sexedCounts,
    unsexed: Math.max(sexedCounts.unsexed, parts.unsexed - sexedAdultCount),
  };
}

/** Adds the sex column's fish, such as `2M 3F` or `pair`, to `parts` that are all unsexed. */
function addSexColumn(row: RowReader, parts: Counts): Counts {
  const unit = parseUnit(row.getCell('sex'));
  if (unit && unit.unsexed > 0) return parts;
  if (unit && sumCounts(unit) === 1) {
    row.keepWithWarning('sex', 'doesn’t say which fish');
    return parts;
  }
  return addUnsexedParts(row, readQuantity(row, 'sex')?.counts ?? NO_FISH, parts);
}

function combineCounts(row: RowReader): Counts {
  const quantity = readQuantity(row, 'quantity');
  const total = quantity && sumCounts(quantity.counts);
  const parts = readParts(row);
  const hasSexedParts = parts.male + parts.female > 0;
  if (quantity && quantity.counts.unsexed !== total && !hasSexedParts) {
    return addUnsexedParts(row, quantity.counts, parts);
  }
  if (sumCounts(parts) > 0) {
    const counts = hasSexedParts ? parts : addSexColumn(row, parts);
    return total === undefined ? counts : reconcileTotal(row, counts, total);
  }

  const sexCounts = readSex(row, total);
  if (!sexCounts) return quantity?.counts ?? NO_FISH;
  const hasOwnNumbers = total !== undefined && !parseUnit(row.getCell('sex'));
  return hasOwnNumbers ? reconcileTotal(row, sexCounts, total) : sexCounts;
}

export function readCounts(row: RowReader): Counts {
  const counts = combineCounts(row);
  if (GENDERS.some((gender) => counts[gender] > MAX_FISH_COUNT)) {
    const limit = row.sheet.format.formatNumber(MAX_FISH_COUNT);
    throw new RowError(`A group holds at most ${limit} fish of each gender.`);
  }
  return counts;
}
