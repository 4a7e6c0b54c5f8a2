import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';

export type TanksRoutes = {
  /** Without `roomId` it lists all tanks, and with null the unassigned ones. */
  Tanks: { roomId?: string | null } | undefined;
  TankDetail: { tankId: string; tab?: 'inhabitants' | 'log' | 'photos' | 'info' };
  TankForm: { tankId?: string; copiedTankId?: string; roomId?: string | null } | undefined;
  MoveTanks: { tankIds: string[] };
  DeletedTanks: undefined;
};

export const TANKS_SCREENS: ScreenDefinitions<TanksRoutes> = {};
