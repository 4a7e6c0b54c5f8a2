import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';
import type { PhotoOwner } from '@/lib/domain/photos/commands';
import type { ImageSelection } from '@/lib/sync/photoFiles';

import { AddPhotoScreen } from './AddPhotoScreen';
import { PhotoCaptionScreen } from './PhotoCaptionScreen';
import { PhotoViewerScreen } from './PhotoViewerScreen';
import { RecoveredPhotosScreen } from './RecoveredPhotosScreen';

export type PhotosRoutes = {
  AddPhoto: PhotoOwner;
  /** Pages through the gallery of `galleryTankId`, or else the photos of the photo's owner. */
  PhotoViewer: { photoId: string; galleryTankId?: string };
  PhotoCaption: { photoId: string };
  RecoveredPhotos: ImageSelection;
};

export const PHOTOS_SCREENS: ScreenDefinitions<PhotosRoutes> = {
  AddPhoto: { component: AddPhotoScreen, presentation: 'sheet' },
  PhotoViewer: { component: PhotoViewerScreen, presentation: 'form' },
  PhotoCaption: { component: PhotoCaptionScreen, presentation: 'sheet' },
  RecoveredPhotos: { component: RecoveredPhotosScreen, presentation: 'sheet' },
};
