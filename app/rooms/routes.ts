import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';

export type RoomsRoutes = {
  RoomForm: { roomId?: string } | undefined;
  ReorderRooms: undefined;
  AddMenu: undefined;
};

export const ROOMS_SCREENS: ScreenDefinitions<RoomsRoutes> = {};
