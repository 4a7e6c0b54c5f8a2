import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';

export type ListingsRoutes = {
  OnlineListings: undefined;
};

export const LISTINGS_SCREENS: ScreenDefinitions<ListingsRoutes> = {};
