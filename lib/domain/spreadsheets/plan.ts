import { listAdjustmentsByGroup } from '@/lib/domain/indexes';
import type { Records } from '@/lib/domain/records';
import { selectRooms } from '@/lib/domain/rooms/selectors';
import { groupBy } from '@/lib/domain/selectors';
import {
  ignoreProgress,
  runInSlices,
  scaleTask,
  visitItems,
  type SlicedTask,
} from '@/lib/domain/slicedTask';
import { sumCounts } from '@/lib/domain/stock/counts';
import { findGroup, selectGroups, type StockGroup } from '@/lib/domain/stock/selectors';
import { findTank, selectTanks } from '@/lib/domain/tanks/selectors';

import {
  getTankKey,
  type ImportedGroup,
  type ImportedStock,
  type ImportedTank,
} from './importedStock';
import { deriveImportId, hasImportedRecord, resolveImportId } from './importIds';
import { createOccurrenceCounter, getNameKey, getRoomName, selectTankOrdinals } from './tankKeys';

export interface PlannedGroup {
  id: string;
  adjustmentId: string;
  tankId: string;
  source: ImportedGroup;
  /** The recorded group that the row stands for. Such a row is not imported. */
  recordedGroup: StockGroup | undefined;
}

export interface PlannedTank {
  id: string;
  roomId: string | null;
  source: ImportedTank;
  isNew: boolean;
  groups: PlannedGroup[];
}

export interface ImportPlan {
  newRooms: { id: string; name: string }[];
  tanks: PlannedTank[];
}

/** A tank with no room in the spreadsheet also matches the only recorded tank of its name. */
function createTankIdResolver(records: Records): (tank: ImportedTank) => string {
  const ordinals = selectTankOrdinals(records);
  const tanksByName = groupBy(selectTanks(records), (tank) => getNameKey(tank.name));
  const tanksByKey = groupBy(selectTanks(records), (tank) => {
    const ordinal = ordinals.get(tank.id) ?? 1;
    return getTankKey({ roomName: getRoomName(records, tank), name: tank.name, ordinal });
  });
  return (tank) => {
    const key = getTankKey(tank);
    const namesakes =
      tank.roomName || tank.ordinal > 1 ? [] : tanksByName.get(getNameKey(tank.name));
    const match = tanksByKey.get(key)?.[0] ?? (namesakes?.length === 1 ? namesakes[0] : undefined);
    return match?.id ?? resolveImportId(records, 'tank', key, (id) => !!findTank(records, id));
  };
}

type GroupIdentity = Pick<ImportedGroup, 'commonName' | 'variant' | 'ageClass' | 'bornAt'>;

function getSpeciesKey({ commonName, variant }: GroupIdentity): string {
  return getNameKey(commonName, variant);
}

function getCohortKey(group: GroupIdentity): string {
  return `${getSpeciesKey(group)}\n${group.ageClass}\n${group.bornAt ?? ''}`;
}

/** Returns a function to call on each row in order: identical rows get different ids. */
function createGroupIdResolver(records: Records) {
  const countOccurrence = createOccurrenceCounter();
  const isVisible = (id: string) => !!findGroup(records, id);
  return (tankKey: string, group: GroupIdentity): string => {
    const key = `${tankKey}\n${getCohortKey(group)}`;
    return resolveImportId(records, 'stockGroup', `${key}\n${countOccurrence(key)}`, isVisible);
  };
}

/**
 * Pairs rows with the groups that an import created under their `formerNames`. Those names lack a
 * heading's room, so such a match can come from another spreadsheet. It counts only when that
 * import also made a tank of a heading, or when most rows have a match.
 */
function* matchFormerImport(
  records: Records,
  stock: ImportedStock,
  rows: PlannedGroup[]
): SlicedTask<void> {
  if (records.stockGroup.size === 0 || stock.formerNames.size === 0) return;
  const resolveGroupId = createGroupIdResolver(records);
  const formerGroups = new Map<ImportedGroup, StockGroup | undefined>();
  yield* visitItems([...stock.formerNames], ([source, { roomName, tankName, commonName }]) => {
    const tankKey = getTankKey({ roomName, name: tankName, ordinal: 1 });
    formerGroups.set(
      source,
      findGroup(records, resolveGroupId(tankKey, { ...source, commonName }))
    );
  });
  const unmatchedRows = rows.filter((row) => !row.recordedGroup);
  const matchCount = unmatchedRows.filter(({ source }) => formerGroups.get(source)).length;
  const isSameSpreadsheet =
    stock.formerTankNames.length === 0 ||
    matchCount * 2 > unmatchedRows.length ||
    stock.formerTankNames.some((name) =>
      hasImportedRecord(records, 'tank', getTankKey({ roomName: '', name, ordinal: 1 }))
    );
  if (!isSameSpreadsheet) return;
  for (const row of unmatchedRows) row.recordedGroup = formerGroups.get(row.source);
}

/**
 * Pairs each row that no earlier import created with a group of its species that is or was in its
 * tank. Groups of the same age pair first, and a group pairs with one row per tank.
 */
function* matchRecordedGroups(records: Records, rows: PlannedGroup[]): SlicedTask<void> {
  for (const getKey of [getCohortKey, getSpeciesKey]) {
    const unmatchedRows = rows.filter(({ recordedGroup }) => !recordedGroup);
    if (unmatchedRows.length === 0 || records.stockGroup.size === 0) return;
    const matchedKeys = new Set(rows.map((row) => row.tankId + row.recordedGroup?.id));
    const candidates = new Map<string, StockGroup[]>();
    yield* visitItems(selectGroups(records), (group) => {
      const pastTankIds = listAdjustmentsByGroup(records, group.id).map(({ tankId }) => tankId);
      for (const tankId of new Set([group.tankId, ...pastTankIds])) {
        if (matchedKeys.has(tankId + group.id)) continue;
        const key = tankId + getKey(group);
        if (!candidates.has(key)) candidates.set(key, []);
        candidates.get(key)?.push(group);
      }
    });
    yield* visitItems(unmatchedRows, (row) => {
      row.recordedGroup = candidates.get(row.tankId + getKey(row.source))?.pop();
    });
  }
}

/** Assigns each new tank its room, and returns the rooms that do not exist yet. */
function planRooms(records: Records, tanks: PlannedTank[], emptyRoomNames: string[]) {
  const newRooms: ImportPlan['newRooms'] = [];
  const roomIds = new Map(selectRooms(records).map((room) => [getNameKey(room.name), room.id]));
  const isVisible = (id: string) => records.room.get(id)?.deleted === false;
  function resolveRoomId(name: string): string {
    const key = getNameKey(name);
    const id = roomIds.get(key) ?? resolveImportId(records, 'room', key, isVisible);
    if (!roomIds.has(key) && !isVisible(id)) newRooms.push({ id, name });
    roomIds.set(key, id);
    return id;
  }

  for (const tank of tanks) {
    if (tank.isNew && tank.source.roomName) tank.roomId = resolveRoomId(tank.source.roomName);
  }
  emptyRoomNames.forEach(resolveRoomId);
  return newRooms;
}

function* createPlan(records: Records, stock: ImportedStock): SlicedTask<ImportPlan> {
  const resolveTankId = createTankIdResolver(records);
  const resolveGroupId = createGroupIdResolver(records);
  const tanks: PlannedTank[] = [];

  for (const [index, tank] of stock.tanks.entries()) {
    const tankId = resolveTankId(tank);
    const tankKey = getTankKey(tank);
    const groups: PlannedGroup[] = [];
    const progress = (0.9 * index) / stock.tanks.length;
    const planGroups = visitItems(tank.groups, (source) => {
      const id = resolveGroupId(tankKey, source);
      // Two devices that import one file before they sync then write one adjustment, not two.
      const adjustmentId = deriveImportId('stockAdjustment', id);
      groups.push({ id, adjustmentId, tankId, source, recordedGroup: findGroup(records, id) });
    });
    yield* scaleTask(planGroups, progress, progress);
    tanks.push({ id: tankId, roomId: null, source: tank, isNew: false, groups });
    yield progress;
  }

  const rows = tanks.flatMap((tank) => tank.groups);
  yield* scaleTask(matchFormerImport(records, stock, rows), 0.9, 1);
  yield* scaleTask(matchRecordedGroups(records, rows), 1, 1);
  for (const tank of tanks) {
    // A tank that was deleted after its fish left stays deleted.
    const isNeeded = tank.groups.length === 0 || tank.groups.some((row) => !row.recordedGroup);
    tank.isNew = isNeeded && !findTank(records, tank.id);
  }
  return { newRooms: planRooms(records, tanks, stock.emptyRoomNames), tanks };
}

/** Decides which rooms, tanks and groups are new. Yields to the event loop as it goes. */
export function planImport(
  records: Records,
  stock: ImportedStock,
  onProgress = ignoreProgress
): Promise<ImportPlan> {
  return runInSlices(createPlan(records, stock), onProgress);
}

export function listNewGroups(plan: ImportPlan): PlannedGroup[] {
  return plan.tanks.flatMap((tank) => tank.groups.filter((group) => !group.recordedGroup));
}

export type PlanSummary = ReturnType<typeof summarizePlan>;

/** Counts what the plan adds, and the groups that it leaves out as already recorded. */
export function summarizePlan(plan: ImportPlan) {
  const newGroups = listNewGroups(plan);
  return {
    roomCount: plan.newRooms.length,
    tankCount: plan.tanks.filter((tank) => tank.isNew).length,
    groupCount: newGroups.length,
    fishCount: newGroups.reduce((count, { source }) => count + sumCounts(source.counts), 0),
    recordedGroupCount: plan.tanks.flatMap((tank) => tank.groups).length - newGroups.length,
  };
}
