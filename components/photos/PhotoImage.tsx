import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { usePhotoUri, type PhotoSize } from '@/hooks/photos/usePhotoUri';

interface PhotoImageProps {
  photoId: string;
  /** A thumbnail is cropped to fill its parent; a full photo fits inside it. */
  size?: PhotoSize;
  /** Displayed while the file is missing. */
  placeholder?: ReactNode;
}

/** Fills its parent, which provides the accessibility label. */
export function PhotoImage({ photoId, size = 'thumbnail', placeholder }: PhotoImageProps) {
  const { uri, loadKey, handleLoadError } = usePhotoUri(photoId, size);
  if (uri === null) {
    return (
      placeholder ?? (
        <View testID="missing-photo" className="flex-1 items-center justify-center bg-gray-soft">
          <AppIcon icon={ImageOff} size={24} />
        </View>
      )
    );
  }
  return (
    <Image
      key={loadKey}
      testID="photo-image"
      accessibilityLabel=""
      source={{ uri }}
      contentFit={size === 'thumbnail' ? 'cover' : 'contain'}
      // Zooming needs every pixel of the full photo.
      allowDownscaling={size === 'thumbnail'}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
      onError={handleLoadError}
    />
  );
}
