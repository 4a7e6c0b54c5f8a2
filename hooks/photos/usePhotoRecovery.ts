import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { showToast } from '@/lib/store/feedback';
import { recoverImages } from '@/lib/sync/photoFiles';

import { describePhotoError } from './photoMessages';

/** At launch, offers the photos of a selection during which the OS destroyed the app. */
export function usePhotoRecovery(): void {
  const services = useServices();
  const navigation = useNavigation();
  useEffect(() => {
    recoverImages(services).then(
      (selection) => {
        if (selection.images.length > 0) navigation.navigate('RecoveredPhotos', selection);
      },
      (error: unknown) => showToast({ message: describePhotoError(error), tone: 'error' })
    );
  }, [navigation, services]);
}
