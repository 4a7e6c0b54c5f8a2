import type {
  FormerNames,
  ImportedGroup,
  ImportedTank,
} from '@/lib/domain/spreadsheets/importedStock';

import { areTankNamesPerRack, joinTankName } from './locations';
import type { RowReader } from './RowReader';

/**
 * Returns a function that gives the names that version 1.0.0 read in a row. Undefined when `rows`
 * have no heading and no genus column, so that it read the same names.
 */
export function createFormerNameReader(rows: readonly RowReader[]) {
  if (!rows.some((row) => row.section.room || row.section.rack || row.hasColumn('genus'))) {
    return undefined;
  }
  const hasRackPrefix =
    !!rows[0]?.hasColumn('rack') && areTankNamesPerRack(rows.map((row) => row.omitSection()));

  return (row: RowReader, tank: ImportedTank, group: ImportedGroup): FormerNames => ({
    roomName: row.hasColumn('room') ? tank.roomName : '',
    tankName: row.hasColumn('tank')
      ? joinTankName(hasRackPrefix ? row.getCell('rack') : '', row.getCell('tank'))
      : tank.name,
    commonName:
      row.getCell('commonName') ||
      row.getCell('scientificName') ||
      row.getCell('epithet') ||
      group.commonName,
  });
}
