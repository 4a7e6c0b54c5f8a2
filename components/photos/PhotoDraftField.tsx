import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { FieldFrame } from '@/components/ui/FieldFrame';
import type { PhotoDraft } from '@/hooks/photos/usePhotoDraft';

import { PhotoImage } from './PhotoImage';
import { AddPhotoTile, STRIP_TILE_SIZE, TILE_GAP } from './PhotoTile';
import { usePhotoRequest } from './usePhotoRequest';

interface DraftTileProps {
  index: number;
  onRemove: () => void;
  children: ReactNode;
}

function DraftTile({ index, onRemove, children }: DraftTileProps) {
  return (
    <View
      className="overflow-hidden rounded-2xl bg-gray-soft"
      style={{ width: STRIP_TILE_SIZE, height: STRIP_TILE_SIZE }}
    >
      {children}
      <Pressable
        role="button"
        aria-label={`Remove photo ${index + 1}`}
        onPress={onRemove}
        className="absolute right-0 top-0 size-11 items-end p-1.5 active:opacity-60"
      >
        <View className="size-7 items-center justify-center rounded-full bg-black/60">
          <AppIcon icon={X} color="onHeader" size={16} />
        </View>
      </Pressable>
    </View>
  );
}

/** The form field of a `usePhotoDraft`. */
export function PhotoDraftField({
  draft,
  isLabelHidden,
}: {
  draft: PhotoDraft;
  isLabelHidden?: boolean;
}) {
  const { requestPhotos, photoSheet } = usePhotoRequest();
  return (
    <FieldFrame label="Photos" isLabelHidden={isLabelHidden}>
      <View className="flex-row flex-wrap" style={{ gap: TILE_GAP }}>
        {draft.keptPhotos.map(({ id }, index) => (
          <DraftTile key={id} index={index} onRemove={() => draft.removePhoto(id)}>
            <PhotoImage photoId={id} />
          </DraftTile>
        ))}
        {draft.newImages.map(({ uri }, index) => (
          <DraftTile
            key={uri}
            index={draft.keptPhotos.length + index}
            onRemove={() => draft.removeImage(uri)}
          >
            <Image
              accessibilityLabel=""
              source={{ uri }}
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
          </DraftTile>
        ))}
        <AddPhotoTile
          size={STRIP_TILE_SIZE}
          onPress={() => requestPhotos().then(draft.addImages)}
        />
      </View>
      {photoSheet}
    </FieldFrame>
  );
}
