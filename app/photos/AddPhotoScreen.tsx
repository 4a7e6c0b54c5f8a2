import type { ScreenProps } from '@/app/navigation/routes';
import { PhotoSourceOptions } from '@/components/photos/PhotoSourceOptions';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { describeUnreadableImages } from '@/hooks/photos/photoMessages';
import { useStorePhotos } from '@/hooks/photos/useStorePhotos';
import { useCommand } from '@/hooks/useCommand';
import { useRecords } from '@/hooks/useRecords';
import { addPhotos } from '@/lib/domain/photos/commands';
import { findOwnerName } from '@/lib/domain/photos/selectors';
import type { ImageSelection } from '@/lib/sync/photoFiles';

function describeAddition({ images, unreadableCount }: ImageSelection): string {
  const message = images.length === 1 ? 'Photo added' : `${images.length} photos added`;
  return unreadableCount > 0 ? `${message}. ${describeUnreadableImages(unreadableCount)}` : message;
}

export function AddPhotoScreen({ route, navigation }: ScreenProps<'AddPhoto'>) {
  const owner = route.params;
  const ownerName = useRecords((records) => findOwnerName(records, owner));
  const runCommand = useCommand({ isSingleUse: true });
  const storePhotos = useStorePhotos();

  async function savePhotos(selection: ImageSelection) {
    const changes = await storePhotos(selection.images, (photos) =>
      runCommand(addPhotos, { ...owner, photos }, { message: describeAddition(selection) })
    );
    // The keeper can close the sheet while the photos are being stored.
    if (changes && navigation.isFocused()) navigation.goBack();
  }

  return (
    <SheetScreen title="Add photo" subtitle={ownerName}>
      <PhotoSourceOptions onSelect={savePhotos} />
    </SheetScreen>
  );
}
