import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';

import { DeletedTanksScreen } from './DeletedTanksScreen';
import { MoveTanksSheet } from './MoveTanksSheet';
import { TankDetailScreen } from './TankDetailScreen';
import { TankFormScreen } from './TankFormScreen';
import { TanksScreen } from './TanksScreen';

export type TanksRoutes = {
  /** Without `roomId` it lists all tanks, and with null the unassigned ones. */
  Tanks: { roomId?: string | null } | undefined;
  TankDetail: { tankId: string; tab?: 'inhabitants' | 'log' | 'photos' | 'info' };
  TankForm: { tankId?: string; copiedTankId?: string; roomId?: string | null } | undefined;
  MoveTanks: { tankIds: string[] };
  DeletedTanks: undefined;
};

export const TANKS_SCREENS: ScreenDefinitions<TanksRoutes> = {
  Tanks: { component: TanksScreen, presentation: 'detail' },
  TankDetail: { component: TankDetailScreen, presentation: 'detail' },
  TankForm: { component: TankFormScreen, presentation: 'form' },
  MoveTanks: { component: MoveTanksSheet, presentation: 'sheet' },
  DeletedTanks: { component: DeletedTanksScreen, presentation: 'detail' },
};
