import { useNavigation } from '@react-navigation/native';
import { FlatList } from 'react-native';

import { useRecords } from '@/hooks/useRecords';
import type { PhotoOwner } from '@/lib/domain/photos/commands';
import { listPhotos } from '@/lib/domain/photos/selectors';

import { AddPhotoTile, PhotoTile, STRIP_TILE_SIZE, TILE_GAP } from './PhotoTile';

/** A scrolling row of a record's photos, after an add tile. */
export function PhotoStrip({ ownerType, ownerId }: PhotoOwner) {
  const navigation = useNavigation();
  const photos = useRecords((records) => listPhotos(records, ownerId));
  return (
    <FlatList
      horizontal
      data={photos}
      initialNumToRender={4}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ gap: TILE_GAP }}
      ListHeaderComponent={
        <AddPhotoTile
          size={STRIP_TILE_SIZE}
          onPress={() => navigation.navigate('AddPhoto', { ownerType, ownerId })}
        />
      }
      renderItem={({ item }) => <PhotoTile photo={item} size={STRIP_TILE_SIZE} />}
    />
  );
}
