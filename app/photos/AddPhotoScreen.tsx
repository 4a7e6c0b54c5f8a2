import type { ScreenProps } from '@/app/navigation/routes';
import { PhotoSourceOptions } from '@/components/photos/PhotoSourceOptions';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { useAddPhotos } from '@/hooks/photos/useAddPhotos';
import { useRecords } from '@/hooks/useRecords';
import { findOwnerName } from '@/lib/domain/photos/selectors';

export function AddPhotoScreen({ route: { params: owner } }: ScreenProps<'AddPhoto'>) {
  const ownerName = useRecords((records) => findOwnerName(records, owner));
  const addPhotos = useAddPhotos();
  return (
    <SheetScreen title="Add photo" subtitle={ownerName}>
      <PhotoSourceOptions onSelect={(selection) => addPhotos(owner, selection)} />
    </SheetScreen>
  );
}
