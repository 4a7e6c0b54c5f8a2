import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';

import { AddMenuSheet } from './AddMenuSheet';
import { ReorderRoomsSheet } from './ReorderRoomsSheet';
import { RoomFormSheet } from './RoomFormSheet';

export type RoomsRoutes = {
  RoomForm: { roomId?: string } | undefined;
  ReorderRooms: undefined;
  AddMenu: undefined;
};

export const ROOMS_SCREENS: ScreenDefinitions<RoomsRoutes> = {
  RoomForm: { component: RoomFormSheet, presentation: 'sheet' },
  ReorderRooms: { component: ReorderRoomsSheet, presentation: 'sheet' },
  AddMenu: { component: AddMenuSheet, presentation: 'sheet' },
};
