import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';

import { OnlineAccountSheet } from './OnlineAccountSheet';
import { OnlineListingsScreen } from './OnlineListingsScreen';
import { PublicPageScreen } from './PublicPageScreen';
import { SignInScreen } from './SignInScreen';

export type ListingsRoutes = {
  OnlineListings: undefined;
  SignIn: undefined;
  PublicPage: undefined;
  OnlineAccount: undefined;
};

export const LISTINGS_SCREENS: ScreenDefinitions<ListingsRoutes> = {
  OnlineListings: { component: OnlineListingsScreen, presentation: 'detail' },
  SignIn: { component: SignInScreen, presentation: 'form' },
  PublicPage: { component: PublicPageScreen, presentation: 'form' },
  OnlineAccount: { component: OnlineAccountSheet, presentation: 'sheet' },
};
