import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';

import { BreedingOverviewScreen } from './BreedingOverviewScreen';
import { BroodDetailScreen } from './BroodDetailScreen';
import { BroodFormScreen } from './BroodFormScreen';
import { BroodParentsScreen } from './BroodParentsScreen';
import { MoveBroodScreen } from './MoveBroodScreen';
import { SexAndMoveScreen } from './SexAndMoveScreen';

export type BreedingRoutes = {
  Breeding: undefined;
  BroodDetail: { broodId: string };
  /** Starts a brood. `groupId` preselects a parent. */
  BroodForm: { groupId?: string } | undefined;
  BroodParents: { broodId: string };
  MoveBrood: { broodId: string };
  SexAndMove: { groupId: string };
};

export const BREEDING_SCREENS: ScreenDefinitions<BreedingRoutes> = {
  Breeding: { component: BreedingOverviewScreen, presentation: 'detail' },
  BroodDetail: { component: BroodDetailScreen, presentation: 'detail' },
  BroodForm: { component: BroodFormScreen, presentation: 'form' },
  BroodParents: { component: BroodParentsScreen, presentation: 'sheet' },
  MoveBrood: { component: MoveBroodScreen, presentation: 'sheet' },
  SexAndMove: { component: SexAndMoveScreen, presentation: 'sheet' },
};
