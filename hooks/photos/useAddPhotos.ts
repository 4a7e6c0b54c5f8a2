import { useNavigation } from '@react-navigation/native';

import { useCommand } from '@/hooks/useCommand';
import { addPhotos, type PhotoOwner } from '@/lib/domain/photos/commands';
import type { ImageSelection } from '@/lib/sync/photoFiles';

import { describeUnreadableImages } from './photoMessages';
import { useStorePhotos } from './useStorePhotos';

function describeAddition({ images, unreadableCount }: ImageSelection): string {
  const message = images.length === 1 ? 'Photo added' : `${images.length} photos added`;
  return unreadableCount > 0 ? `${message}. ${describeUnreadableImages(unreadableCount)}` : message;
}

/** For a sheet route: stores a selection as photos of `owner`, then closes the sheet. */
export function useAddPhotos() {
  const navigation = useNavigation();
  const runCommand = useCommand({ isSingleUse: true });
  const storePhotos = useStorePhotos();
  return async (owner: PhotoOwner, selection: ImageSelection): Promise<void> => {
    const changes = await storePhotos(selection.images, (photos) =>
      runCommand(addPhotos, { ...owner, photos }, { message: describeAddition(selection) })
    );
    // The keeper can close the sheet while the photos are being stored.
    if (changes && navigation.isFocused()) navigation.goBack();
  };
}
