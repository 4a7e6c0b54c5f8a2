import type { Records } from '@/lib/domain/records';
import { GENDERS } from '@/lib/domain/schemas';
import { selectActiveGroups, type StockGroup } from '@/lib/domain/stock/selectors';
import { findTank, selectTanks } from '@/lib/domain/tanks/selectors';

const getSpokenName = ({ variant, commonName }: StockGroup) => `${variant} ${commonName}`.trim();

/** Sentences to try, about the keeper's own tanks and fish. */
export function listExampleSentences(records: Records): string[] {
  const [tank, otherTank = tank] = selectTanks(records);
  if (!tank || !otherTank) return ['Add a room called Garage'];
  const groups = selectActiveGroups(records);
  const soldGroup = groups.find((group) => group.askingPrice !== null) ?? groups[0];
  const unsexedGroup = groups.find((group) => group.unsexed >= 3 && group !== soldGroup);
  const getTankName = (group: StockGroup) => findTank(records, group.tankId)?.name;

  const sentences = [`30% water change in ${tank.name}`];
  if (soldGroup) {
    const gender = GENDERS.find((candidate) => soldGroup[candidate] > 0);
    sentences.push(
      `Sold 1 ${gender} ${getSpokenName(soldGroup)} from ${getTankName(soldGroup)} for 8`
    );
  }
  if (unsexedGroup) {
    sentences.push(
      `3 of the ${getSpokenName(unsexedGroup)} in ${getTankName(unsexedGroup)} are male`
    );
  }
  return [
    ...sentences,
    `pH 7.2 and nitrate 20 in ${otherTank.name}`,
    `Remind me to clean the filter in ${otherTank.name} every 14 days`,
  ];
}
