import { COMMENT_PREFIX, QUALIFIED_TOTAL_LABEL, TOTAL_LABEL } from './cellText';
import { countKnownHeaders } from './headers';
import type { RowReader } from './RowReader';

/** `otherHeader` starts a second table, whose columns differ from the first one's. */
export type RowKind = 'data' | 'total' | 'comment' | 'rule' | 'repeatedHeader' | 'otherHeader';

export function classifyRow(row: RowReader, cells: readonly string[]): RowKind {
  const filledCells = cells.filter(Boolean);
  const [firstCell = ''] = filledCells;
  if (filledCells.every((text) => /^(?:[-–—=_:*\s]+|```\w*)$/.test(text))) return 'rule';

  const species = row.getRawCell('commonName') || row.getRawCell('epithet');
  if (TOTAL_LABEL.test(species)) return 'total';
  const tank = row.getRawCell('tank');
  const labels = species ? (tank ? [] : [species]) : [firstCell, tank];
  if (labels.some((text) => TOTAL_LABEL.test(text) || QUALIFIED_TOTAL_LABEL.test(text))) {
    return 'total';
  }
  if (!/[a-z]/i.test(species) && filledCells.some((text) => TOTAL_LABEL.test(text))) return 'total';
  if (
    filledCells.length <= 2 &&
    COMMENT_PREFIX.test(firstCell) &&
    (!species || species === firstCell)
  ) {
    return 'comment';
  }

  const isRepeatedHeader = row.sheet.layout.columns.every(
    ({ header }, index) => header.toLowerCase() === (cells[index] ?? '').toLowerCase()
  );
  if (isRepeatedHeader) return 'repeatedHeader';
  const couldBeHeader = filledCells.length >= 3 && !filledCells.some((text) => /\d/.test(text));
  const isOtherHeader =
    couldBeHeader && countKnownHeaders(cells) >= Math.max(3, filledCells.length * 0.7);
  return isOtherHeader ? 'otherHeader' : 'data';
}
