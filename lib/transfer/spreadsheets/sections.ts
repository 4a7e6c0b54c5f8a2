import { createTimeSlicer } from '@/lib/utils/scheduling';

import { BLANK_MARKER, DITTO_MARKER, EMPTY_TANK_MARKER } from './cellText';
import { quoteText } from './errors';
import { COUNT_FIELDS, SPECIES_FIELDS, type ColumnRole } from './layout';
import type { TableRow } from './parseTable';
import type { RowKind } from './rowKinds';
import type { SheetContext } from './RowReader';
import { getNamePattern, parseLabel, type Label } from './sectionLabels';

/** The columns in which a heading's row can have a remark, a subtotal or a formula's result. */
const DETAIL_ROLES = new Set<ColumnRole>([
  'extra',
  'ignored',
  'notes',
  'askingPrice',
  'costEach',
  ...COUNT_FIELDS,
]);

export interface ClassifiedRow {
  row: TableRow;
  kind: RowKind;
}

/** A `category`, such as `Livebearers`, sorts the rows and is no location. */
export interface Heading {
  kind: 'room' | 'rack' | 'category';
  name: string;
}

/** A label that is not continued by the row below it, and so can be a heading. */
interface Candidate extends Label {
  row: TableRow;
  isInTankColumn: boolean;
  isInSpeciesColumn: boolean;
  isAboveHeader: boolean;
  /** No tank and no other candidate precedes it. */
  isFirst: boolean;
  /** The next row that names a tank, when only rack and category labels are between them. */
  firstTankRow?: TableRow;
  /** That row's tank was listed further up, and does not continue the tank directly above. */
  repeatsTankName?: boolean;
}

function isTankLike({ meaning, isMarked }: Label): boolean {
  return meaning === 'tank' && !isMarked;
}

/** True for a tank `Bedroom` below `Kitchen`, which is then a tank too. False for `Kitchen 1`. */
function isNamedAfterOtherRoom(tankName: string, labelName: string): boolean {
  const isOtherName = !tankName.toLowerCase().startsWith(labelName.toLowerCase());
  return isOtherName && parseLabel([tankName])?.meaning === 'room';
}

/** Also returns the distinct tank names of the rows that are not candidates. */
async function listCandidates(
  rows: readonly ClassifiedRow[],
  { columnIndexes, layout }: SheetContext
) {
  const [roomIndex, rackIndex, commonNameIndex, tankIndex = -1] = [
    'room',
    'rack',
    'commonName',
    'tank',
  ].map((field) => columnIndexes.get(field));
  const speciesIndexes = SPECIES_FIELDS.flatMap((field) => columnIndexes.get(field) ?? []);
  const hasSpeciesColumn = speciesIndexes.length > 0;
  const isDetail = layout.columns.map(({ role }) => hasSpeciesColumn && DETAIL_ROLES.has(role));
  const yieldIfDue = createTimeSlicer();
  const candidates: Candidate[] = [];
  const tankNames = new Set<string>();
  let pendingCandidates: Candidate[] = [];
  let previousTankName = '';

  function findCandidate(
    { row, kind }: ClassifiedRow,
    next?: ClassifiedRow
  ): Candidate | undefined {
    const plainLabel = parseLabel(row.cells);
    const label = plainLabel ?? parseLabel(row.cells.filter((_text, index) => !isDetail[index]));
    const index = row.cells.findIndex(
      (text, index) => !BLANK_MARKER.test(text) && (plainLabel || !isDetail[index])
    );
    if (!label || index === roomIndex) return undefined;
    const isRoomInSpeciesColumn = index === commonNameIndex && label.meaning === 'room';
    if (index > 0 && index !== tankIndex && !isRoomInSpeciesColumn) return undefined;
    if (!plainLabel && (index !== tankIndex || (label.meaning === 'unknown' && !label.isMarked)))
      return undefined;
    if (!plainLabel && row.cells.some((text) => EMPTY_TANK_MARKER.test(text))) return undefined;
    if (kind === 'comment' && label.meaning !== 'room') return undefined;
    // Directly below another label, a tank's name is that label's first tank.
    if (isTankLike(label) && (!plainLabel || pendingCandidates.length > 0)) return undefined;
    const nextText = next?.row.cells[index] ?? '';
    const isContinued =
      next?.kind === 'data' &&
      (index === tankIndex || index === rackIndex) &&
      (!nextText || nextText === row.cells[index] || DITTO_MARKER.test(nextText));
    if (isContinued) return undefined;
    return {
      ...label,
      row,
      isInTankColumn: index === tankIndex,
      isInSpeciesColumn: speciesIndexes.includes(index),
      isAboveHeader: next?.kind === 'repeatedHeader',
      isFirst: tankNames.size + candidates.length === 0,
    };
  }

  const contentRows = rows.filter(({ kind }) => kind !== 'rule' && kind !== 'total');
  for (const [index, item] of contentRows.entries()) {
    const candidate = findCandidate(item, contentRows[index + 1]);
    const tankName = item.row.cells[tankIndex]?.toLowerCase();
    if (candidate) {
      const isNested = candidate.meaning === 'rack' || candidate.meaning === 'category';
      if (!isNested) pendingCandidates = [];
      pendingCandidates.push(candidate);
      candidates.push(candidate);
    } else if (item.kind === 'data' && tankName) {
      for (const pending of pendingCandidates.splice(0)) {
        pending.firstTankRow = item.row;
        pending.repeatsTankName = tankNames.has(tankName) && tankName !== previousTankName;
      }
      tankNames.add(tankName);
      previousTankName = tankName;
    }
    await yieldIfDue();
  }
  return { candidates, tankNames: [...tankNames] };
}

/** The heading of the first section can be above the header, where it looks like a title. */
function findTitleHeading(titleRow: TableRow, roomCandidates: Candidate[]): Heading | undefined {
  const label = parseLabel(titleRow.cells);
  const [firstRoom] = roomCandidates;
  if (!label || !firstRoom || firstRoom.isFirst) return undefined;
  const isRoom = label.meaning === 'room' || firstRoom.isAboveHeader;
  return isRoom ? { kind: 'room', name: label.name } : undefined;
}

/**
 * Finds the rows that name the room or rack of the rows below them. Such a row looks like an empty
 * tank, so a reading that the sheet does not prove is reported as an assumption.
 */
export async function findHeadings(
  rows: readonly ClassifiedRow[],
  titleRow: TableRow | undefined,
  sheet: SheetContext
): Promise<Map<TableRow, Heading>> {
  const { columnIndexes, addAssumption } = sheet;
  const { candidates, tankNames } = await listCandidates(rows, sheet);
  const headings = new Map<TableRow, Heading>();
  if (candidates.length === 0) return headings;

  const roomIndex = columnIndexes.get('room');
  const tankIndex = columnIndexes.get('tank') ?? -1;
  const tankPatterns = new Set(tankNames.map(getNamePattern));
  const areTanksNumbered =
    tankNames.filter((name) => /\d|^.{1,2}$/.test(name)).length * 2 > tankNames.length;
  const getFirstTankName = ({ firstTankRow }: Candidate) => firstTankRow?.cells[tankIndex];
  const firstLabel = candidates.find(({ isFirst, firstTankRow }) => isFirst && firstTankRow);
  const restartsNumbering = (candidate: Candidate) =>
    !!firstLabel &&
    !candidate.isFirst &&
    getFirstTankName(candidate) === getFirstTankName(firstLabel);
  const hasRestart = candidates.some(restartsNumbering);
  // `Quarantine` or `Floor 1` is a heading only in a sheet whose tank numbers start again.
  const isFirstLabelTank = firstLabel && isTankLike(firstLabel) && !hasRestart;
  const openingLabel = isFirstLabelTank ? undefined : firstLabel;
  const hasRepeatedNames = candidates.some(
    (candidate) => candidate.repeatsTankName && !isTankLike(candidate)
  );
  const hasSeveralSections = !!openingLabel && candidates.length > 1;
  const hasSeveralRoomNames = candidates.filter(({ meaning }) => meaning === 'room').length > 1;

  function isHeading(candidate: Candidate): boolean {
    const { name, meaning, isMarked, isFirst, firstTankRow } = candidate;
    if (tankPatterns.has(getNamePattern(name)) && !isMarked) return false;
    if (meaning === 'rack') return !!firstTankRow && !columnIndexes.has('rack');
    if (roomIndex !== undefined) return firstTankRow?.cells[roomIndex] === name;
    if (isTankLike(candidate)) return candidate === openingLabel || restartsNumbering(candidate);
    if (!firstTankRow)
      return meaning === 'room' && !!openingLabel && (isMarked || areTanksNumbered);
    if (isMarked || candidate.isAboveHeader) return true;
    // A species with no tank and no count looks like a heading.
    if (candidate.isInSpeciesColumn && meaning === 'unknown' && !hasSeveralSections) return false;
    if (candidate.repeatsTankName || restartsNumbering(candidate)) return true;
    if (meaning === 'room' && isNamedAfterOtherRoom(firstTankRow.cells[tankIndex] ?? '', name))
      return false;
    if (meaning === 'room' && (areTanksNumbered || (openingLabel && hasSeveralRoomNames)))
      return true;
    if (isFirst) return areTanksNumbered || hasRepeatedNames || hasRestart;
    // In a sheet that marks its headings, a plain label is a tank.
    return areTanksNumbered && candidate.isInTankColumn && openingLabel?.isMarked === false;
  }

  function reportAssumption(candidate: Candidate, heading: Heading | undefined): void {
    const { name, meaning, isMarked, isInTankColumn, firstTankRow, row } = candidate;
    const subject = `${quoteText(name)} on line ${row.line}`;
    const isProven =
      (isMarked && meaning !== 'tank') ||
      (meaning !== 'rack' && roomIndex !== undefined) ||
      (meaning === 'room' && !!openingLabel);
    if (heading && heading.kind !== 'category' && !isProven) {
      const message = `${subject} is read as the ${heading.kind} of the tanks below it. For an empty tank, write “empty” as its species.`;
      addAssumption(`${heading.kind} heading`, message);
    }
    const isDoubtful = meaning === 'room' || (meaning === 'unknown' && areTanksNumbered);
    if (!heading && isDoubtful && isInTankColumn && firstTankRow && roomIndex === undefined) {
      const message = `${subject} is read as an empty tank. For a room, write “Room: ${name}”.`;
      addAssumption('empty tank', message);
    }
  }

  for (const candidate of candidates) {
    const { name, meaning, row } = candidate;
    const kind = meaning === 'rack' || meaning === 'category' ? meaning : 'room';
    if (isHeading(candidate)) headings.set(row, { kind, name });
    reportAssumption(candidate, headings.get(row));
  }

  const roomCandidates = candidates.filter(({ row }) => headings.get(row)?.kind === 'room');
  const titleHeading = titleRow && findTitleHeading(titleRow, roomCandidates);
  if (titleHeading && roomIndex === undefined) headings.set(titleRow, titleHeading);
  return headings;
}
