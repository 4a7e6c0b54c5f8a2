import type { Records } from '@/lib/domain/records';
import type { Brood, BreedingEvent } from '@/lib/domain/schemas';

import { listBroodsByParent } from './line';
import { findBrood, listParentGroups, selectOpenBroods, sortByStartDate } from './selectors';
import { countDaysBetween, getTimeline, isEggStage } from './timeline';

/** What decides the brood of a breeding entry. */
export interface Observation {
  tankId: string;
  groupId: string | null;
  secondGroupId?: string | null;
  event: BreedingEvent | null;
  date: string;
  /** The entry that is being edited. */
  entryId?: string;
}

/** Events of one phase can occur in either order. */
const PHASES: Record<BreedingEvent, number> = {
  spawn: 0,
  eggs: 0,
  hatch: 1,
  freeSwimming: 2,
  fryCount: 2,
};

/** An event further than this from an entry of its own phase belongs to another brood. */
const REPEAT_WINDOW_DAYS: Record<BreedingEvent, number> = {
  spawn: 2,
  eggs: 7,
  hatch: 3,
  freeSwimming: 14,
  fryCount: Infinity,
};

/** The shortest interval between two births of a livebearer. */
const MIN_GESTATION_DAYS = 21;

/** Whether none of the group's broods has a spawn, eggs or hatch entry. */
function isLivebearer(records: Records, groupId: string): boolean {
  return listBroodsByParent(records, groupId)
    .flatMap((brood) => getTimeline(records, brood.id).steps)
    .every(({ entry }) => PHASES[entry.breedingEvent] > PHASES.hatch);
}

/**
 * Whether a fry count is a livebearer's next birth: it is in a parent's tank, at least one gestation
 * after the birth of `brood`, and `brood` has no recent entry.
 */
function isNextLiveBirth(records: Records, brood: Brood, observation: Observation): boolean {
  const { event, groupId, tankId, date } = observation;
  const { steps, bornAt } = getTimeline(records, brood.id);
  if (event !== 'fryCount' || groupId === null || bornAt === undefined) return false;
  return (
    countDaysBetween(bornAt, date) >= MIN_GESTATION_DAYS &&
    steps.every(
      ({ entry }) => countDaysBetween(entry.date, date) > REPEAT_WINDOW_DAYS.freeSwimming
    ) &&
    listParentGroups(records, brood).some((parent) => parent.tankId === tankId) &&
    isLivebearer(records, groupId)
  );
}

function isConsistentWithBrood(records: Records, brood: Brood, observation: Observation): boolean {
  const { event, date, entryId } = observation;
  if (event === null) return true;
  if (isNextLiveBirth(records, brood, observation)) return false;
  return getTimeline(records, brood.id).steps.every(({ entry }) => {
    if (entry.id === entryId) return true;
    const daysSinceEntry = countDaysBetween(entry.date, date);
    const phaseDifference = PHASES[event] - PHASES[entry.breedingEvent];
    if (phaseDifference > 0) return daysSinceEntry >= 0;
    if (phaseDifference < 0) return isEggStage(event) ? daysSinceEntry < 0 : daysSinceEntry <= 0;
    return Math.abs(daysSinceEntry) <= REPEAT_WINDOW_DAYS[event];
  });
}

/** The open broods of the group, or those in the tank when the group is unknown. Oldest first. */
export function listCandidateBroods(
  records: Records,
  { tankId, groupId }: Pick<Observation, 'tankId' | 'groupId'>
): Brood[] {
  const broods = selectOpenBroods(records).filter((brood) =>
    groupId === null ? brood.tankId === tankId : brood.parentGroupIds.includes(groupId)
  );
  return sortByStartDate(records, broods);
}

/**
 * The brood that an entry joins when the keeper chose none. An edited entry stays in its brood while
 * its group is a parent of it. Otherwise a brood in the entry's tank is preferred, then the most
 * advanced; of equals, the oldest hatches first and the newest is the one being counted.
 */
export function findMatchingBrood(records: Records, observation: Observation): Brood | undefined {
  const { tankId, groupId, secondGroupId, event, entryId } = observation;
  const editedEntry = entryId ? records.logEntry.get(entryId) : undefined;
  const currentBrood = findBrood(records, editedEntry?.broodId ?? null);
  if (currentBrood && (!groupId || currentBrood.parentGroupIds.includes(groupId))) {
    return currentBrood;
  }

  const broods = listCandidateBroods(records, observation).filter(
    (brood) =>
      (!secondGroupId || brood.parentGroupIds.includes(secondGroupId)) &&
      isConsistentWithBrood(records, brood, observation)
  );
  if (event !== 'hatch' && event !== 'freeSwimming') broods.reverse();
  const getPhase = (brood: Brood) => PHASES[getTimeline(records, brood.id).stage ?? 'spawn'];
  return broods.sort(
    (left, right) =>
      Number(right.tankId === tankId) - Number(left.tankId === tankId) ||
      getPhase(right) - getPhase(left)
  )[0];
}
