import { runSteps, type Command } from '@/lib/domain/command';
import type { Records } from '@/lib/domain/records';
import { changeGender } from '@/lib/domain/stock/adjustments';
import { NO_FISH } from '@/lib/domain/stock/counts';
import { listJoinableGroups, moveStock } from '@/lib/domain/stock/moves';
import { requireGroup, type StockGroup } from '@/lib/domain/stock/selectors';

import { getOriginId } from './splits';

export const SEXES = ['male', 'female'] as const;
export type Sex = (typeof SEXES)[number];

/** Per sex, how many unsexed fish it gets and their tank. In the group's own tank they stay. */
export type SexAndMove = { groupId: string } & Record<Sex, { count: number; tankId: string }>;

/** An earlier split of `group` in the tank that holds none of the other sex. */
export function findSexedSplit(
  records: Records,
  group: StockGroup,
  sex: Sex,
  tankId: string
): StockGroup | undefined {
  if (tankId === group.tankId) return undefined;
  const originId = getOriginId(records, group);
  return listJoinableGroups(records, group, tankId).find(
    (other) =>
      other[sex === 'male' ? 'female' : 'male'] === 0 && getOriginId(records, other) === originId
  );
}

/** Sexes unsexed fish and moves them. Fish that were sexed earlier stay. */
export const sexAndMove: Command<SexAndMove> = (records, input, context) => {
  const { groupId } = input;
  const group = requireGroup(records, groupId);
  const toCounts = { male: input.male.count, female: input.female.count };
  const moves = SEXES.filter(
    (sex) => input[sex].count > 0 && input[sex].tankId !== group.tankId
  ).map((sex) => ({
    groupId,
    toTankId: input[sex].tankId,
    counts: { ...NO_FISH, [sex]: input[sex].count },
    joinGroupId: findSexedSplit(records, group, sex, input[sex].tankId)?.id,
  }));
  return runSteps(records, [
    (current) => changeGender(current, { groupId, fromGender: 'unsexed', toCounts }, context),
    ...moves.map((move) => (current: Records) => moveStock(current, move, context)),
  ]);
};
