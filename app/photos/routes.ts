import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';
import type { PhotoOwner } from '@/lib/domain/photos/commands';

import { AddPhotoScreen } from './AddPhotoScreen';
import { PhotoCaptionScreen } from './PhotoCaptionScreen';
import { PhotoViewerScreen } from './PhotoViewerScreen';

export type PhotosRoutes = {
  AddPhoto: PhotoOwner;
  /** Pages through the gallery of `galleryTankId`, or else the photos of the photo's owner. */
  PhotoViewer: { photoId: string; galleryTankId?: string };
  PhotoCaption: { photoId: string };
};

export const PHOTOS_SCREENS: ScreenDefinitions<PhotosRoutes> = {
  AddPhoto: { component: AddPhotoScreen, presentation: 'sheet' },
  PhotoViewer: { component: PhotoViewerScreen, presentation: 'form' },
  PhotoCaption: { component: PhotoCaptionScreen, presentation: 'sheet' },
};
