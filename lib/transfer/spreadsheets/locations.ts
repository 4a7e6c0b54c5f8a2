import { MAX_NAME_LENGTH } from '@/lib/domain/limits';
import { getNameKey } from '@/lib/domain/spreadsheets/tankKeys';

import { DITTO_MARKER } from './cellText';
import { SPECIES_FIELDS } from './layout';
import type { RowReader, SheetContext } from './RowReader';
import { isEpithet } from './scientificNames';

const DEFAULT_TANK_NAME = 'Imported fish';

/**
 * Returns a function to call on each data row in order. It replaces ditto marks, and the blank
 * room, rack, tank and genus cells that continue the row above, with that row's cells.
 */
export function createCellFiller({ columnIndexes, conventions }: SheetContext) {
  const [roomIndex = -1, rackIndex = -1, tankIndex = -1, genusIndex = -1, epithetIndex = -1] = [
    'room',
    'rack',
    'tank',
    'genus',
    'epithet',
  ].map((field) => columnIndexes.get(field));
  let previousCells: readonly string[] = [];
  return (sourceCells: readonly string[]): string[] => {
    const cells = sourceCells.map((text, index) =>
      DITTO_MARKER.test(text) ? (previousCells[index] ?? '') : text
    );
    function continueCell(index: number): void {
      if (index >= 0 && !cells[index]) cells[index] = previousCells[index] ?? '';
    }
    const isUnchanged = (index: number) => !cells[index] || cells[index] === previousCells[index];

    const isRoomHeading = !!cells[roomIndex] && cells.filter(Boolean).length === 1;
    const isSameRoom = isUnchanged(roomIndex) && !isRoomHeading;
    const isSameTank = !cells[tankIndex] && tankIndex >= 0 && isSameRoom && isUnchanged(rackIndex);
    if (isSameTank || conventions.isRoomContinued) continueCell(roomIndex);
    if (isSameRoom) continueCell(rackIndex);
    if (isSameTank) continueCell(tankIndex);
    const epithet = cells[epithetIndex] ?? '';
    if (/^[a-z]/.test(epithet) && isEpithet(epithet)) continueCell(genusIndex);
    previousCells = cells;
    return cells;
  };
}

/** True when tank names repeat from rack to rack, so that the rack must be part of the name. */
export function areTankNamesPerRack(rows: readonly RowReader[]): boolean {
  const racks = new Map<string, string>();
  return rows.some((row) => {
    if (!row.getCell('rack') || !row.getCell('tank')) return false;
    const key = getNameKey(row.getCell('room'), row.getCell('tank'));
    const rack = getNameKey(row.getCell('rack'));
    if (!racks.has(key)) racks.set(key, rack);
    return racks.get(key) !== rack;
  });
}

export function joinTankName(rack: string, tankName: string): string {
  return rack ? `${rack}-${tankName}` : tankName;
}

/** Empty for the names that stand for no room. */
export function parseRoomName(text: string): string {
  return /^(?:unassigned|no room)$/i.test(text) ? '' : text;
}

/** `name` is empty when the row names no tank. */
export function readLocation(row: RowReader, hasRackPrefix: boolean) {
  const roomName = parseRoomName(row.getLabel('room', MAX_NAME_LENGTH));
  const ordinal = Number(row.getCell('tankOrdinal')) || 1;
  if (!row.hasColumn('tank') && SPECIES_FIELDS.some((field) => row.getCell(field))) {
    const message = `No column names a tank, so the fish go into a tank called “${DEFAULT_TANK_NAME}”.`;
    row.sheet.addAssumption('tank', message);
    return { roomName, name: DEFAULT_TANK_NAME, ordinal };
  }

  const tankName = row.getLabel('tank', MAX_NAME_LENGTH);
  const rack = tankName && row.getLabel('rack', MAX_NAME_LENGTH);
  if (rack && !hasRackPrefix) row.keepAsNote('rack');
  const name = joinTankName(hasRackPrefix ? rack : '', tankName);
  if (name.length > MAX_NAME_LENGTH) {
    row.rejectCell('tank', `is longer than ${MAX_NAME_LENGTH} characters with its rack`);
  }
  return { roomName, name, ordinal };
}
