import * as breeding from '@/lib/domain/breeding/commands';
import { addFryToStock } from '@/lib/domain/breeding/fry';
import { sexAndMove } from '@/lib/domain/breeding/sexAndMove';

import type { Action } from './actionContext';

export const BREEDING_ACTIONS: Record<string, Action> = {
  addBreedingEntry: ({ commit, pickId }) =>
    commit(breeding.addBreedingEntry, {
      tankId: pickId('tank'),
      breedingGroupId: pickId('stockGroup'),
      breedingEvent: 'fryCount',
      count: 20,
    }),
  updateBreedingEntry: ({ commit, pickId }) =>
    commit(breeding.updateBreedingEntry, {
      entryId: pickId('logEntry'),
      breedingGroupId: pickId('stockGroup'),
      breedingEvent: 'spawn',
    }),
  moveBrood: ({ commit, pickId }) =>
    commit(breeding.moveBrood, { broodId: pickId('brood'), tankId: pickId('tank') }),
  closeBrood: ({ commit, pickId }) => commit(breeding.closeBrood, { broodId: pickId('brood') }),
  reopenBrood: ({ commit, pickId }) => commit(breeding.reopenBrood, { broodId: pickId('brood') }),
  changeBroodParents: ({ commit, pickId }) =>
    commit(breeding.changeBroodParents, {
      broodId: pickId('brood'),
      groupId: pickId('stockGroup'),
    }),
  deleteBrood: ({ commit, pickId }) => commit(breeding.deleteBrood, { broodId: pickId('brood') }),
  addFryToStock: ({ commit, pickId }) => commit(addFryToStock, { broodId: pickId('brood') }),
  sexAndMove: ({ commit, pickId }) =>
    commit(sexAndMove, {
      groupId: pickId('stockGroup'),
      male: { count: 1, tankId: pickId('tank') },
      female: { count: 1, tankId: pickId('tank') },
    }),
};
