import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';

export type PhotosRoutes = {
  AddPhoto: { ownerType: 'tank' | 'stock' | 'log'; ownerId: string };
  PhotoViewer: { photoId: string };
};

export const PHOTOS_SCREENS: ScreenDefinitions<PhotosRoutes> = {};
