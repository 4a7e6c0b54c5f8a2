import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { memo } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconCircle } from '@/components/ui/IconCircle';
import { BAR_MAX_FONT_SCALE } from '@/components/ui/layout';
import { useFormat } from '@/hooks/useFormat';
import type { Photo } from '@/lib/domain/schemas';

import { PhotoImage } from './PhotoImage';

export const TILE_GAP = 8;
export const STRIP_TILE_SIZE = 92;

interface PhotoTileProps {
  photo: Photo;
  size: number;
  /** Makes the viewer page through this tank's gallery instead of the owner's photos. */
  galleryTankId?: string;
}

export const PhotoTile = memo(function PhotoTile({ photo, size, galleryTankId }: PhotoTileProps) {
  const navigation = useNavigation();
  const format = useFormat();
  const label = ['Photo', photo.caption, format.formatDay(photo.takenAt)]
    .filter(Boolean)
    .join(', ');
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => navigation.navigate('PhotoViewer', { photoId: photo.id, galleryTankId })}
      className="overflow-hidden rounded-2xl bg-gray-soft active:opacity-70"
      style={{ width: size, height: size }}
    >
      <PhotoImage photoId={photo.id} />
    </Pressable>
  );
});

export function AddPhotoTile({ size, onPress }: { size: number; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label="Add photo"
      onPress={() => onPress()}
      className="items-center justify-center gap-1.5 rounded-2xl border border-dashed border-outline bg-card active:opacity-70"
      style={{ width: size, height: size }}
    >
      <IconCircle icon={Camera} tone="orange" />
      <AppText
        variant="caption"
        color="foreground"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        className="font-semibold"
      >
        Add photo
      </AppText>
    </Pressable>
  );
}
