import {
  createBulkCommand,
  createNotFoundError,
  createRecord,
  deleteRecord,
  requireRecord,
  updateRecord,
  type Command,
} from '@/lib/domain/command';
import { DomainError } from '@/lib/domain/errors';
import { MAX_CAPACITY_LITERS } from '@/lib/domain/limits';
import type { FieldsOf, Tank } from '@/lib/domain/schemas';
import { roundTemperature } from '@/lib/utils/units';

import { listNumberedNames } from './numberedNames';
import { countFishInTank, getCapacityLiters, requireTank } from './selectors';

export type TankFields = FieldsOf<'tank'>;
export type NewTank = Pick<TankFields, 'name'> & Partial<TankFields> & { id?: string };

const DEFAULT_FIELDS: Omit<TankFields, 'name'> = {
  roomId: null,
  capacityValue: null,
  capacityUnit: 'L',
  lightingType: '',
  lightingWatts: null,
  photoperiodH: null,
  tempMinC: null,
  tempMaxC: null,
  targetRanges: {},
  notes: '',
};

/** Applies the rules that span two fields, and rounds the temperatures. */
function finalizeTank(tank: Tank): Tank {
  const { capacityValue, capacityUnit } = tank;
  if (getCapacityLiters(tank) > MAX_CAPACITY_LITERS) {
    throw new DomainError(
      { code: 'invalidField', field: 'capacityValue' },
      `capacity ${capacityValue} ${capacityUnit} exceeds ${MAX_CAPACITY_LITERS} L`
    );
  }
  const tempMinC = tank.tempMinC === null ? null : roundTemperature(tank.tempMinC);
  const tempMaxC = tank.tempMaxC === null ? null : roundTemperature(tank.tempMaxC);
  if (tempMinC !== null && tempMaxC !== null && tempMinC > tempMaxC) {
    throw new DomainError(
      { code: 'invalidField', field: 'tempMaxC' },
      `tempMinC ${tempMinC} exceeds tempMaxC ${tempMaxC}`
    );
  }
  return { ...tank, tempMinC, tempMaxC };
}

export const createTank: Command<NewTank> = (records, fields, context) => {
  if (fields.roomId) requireRecord(records, 'room', fields.roomId);
  return { tank: [finalizeTank(createRecord('tank', { ...DEFAULT_FIELDS, ...fields }, context))] };
};

const createTanks = createBulkCommand(createTank);

/** Creates `tankCount` tanks with the same fields and the names of `listNumberedNames`. */
export const createNumberedTanks: Command<Omit<NewTank, 'id'> & { tankCount: number }> = (
  records,
  { tankCount, ...fields },
  context
) => {
  const names = listNumberedNames(records, fields.roomId ?? null, fields.name, tankCount);
  return createTanks(
    records,
    names.map((name) => ({ ...fields, name })),
    context
  );
};

export const updateTank: Command<{ tankId: string } & Partial<TankFields>> = (
  records,
  { tankId, ...fields },
  context
) => {
  if (fields.roomId) requireRecord(records, 'room', fields.roomId);
  const tank = { ...requireTank(records, tankId), deleted: false };
  return { tank: [finalizeTank(updateRecord('tank', tank, fields, context))] };
};

export const updateTanks = createBulkCommand(updateTank);

/** Tombstones the tanks and keeps their logs. */
export const deleteTanks: Command<{ tankIds: readonly string[] }> = (
  records,
  { tankIds },
  context
) => ({
  tank: tankIds.map((tankId) => {
    const tank = requireTank(records, tankId);
    const fishCount = countFishInTank(records, tankId);
    if (fishCount > 0) {
      throw new DomainError(
        { code: 'tankHasStock', tankName: tank.name, fishCount },
        `tank ${tankId} holds ${fishCount} fish`
      );
    }
    return deleteRecord('tank', tank, context);
  }),
});

export const restoreTank: Command<{ tankId: string }> = (records, { tankId }, context) => {
  const tank = records.tank.get(tankId);
  if (!tank) throw createNotFoundError('tank', tankId);
  return { tank: [updateRecord('tank', tank, { deleted: false }, context)] };
};
