import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';

export type BreedingRoutes = {
  Breeding: undefined;
  BroodDetail: { broodId: string };
  SexAndMove: { groupId: string };
};

export const BREEDING_SCREENS: ScreenDefinitions<BreedingRoutes> = {};
