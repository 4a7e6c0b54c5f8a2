import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { useMemo } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';

import { useGutter, useListContentStyle } from '@/components/ui/layout';
import { MessageView } from '@/components/ui/MessageView';
import { useRecords } from '@/hooks/useRecords';
import { listGalleryPhotos } from '@/lib/domain/photos/selectors';

import { AddPhotoTile, PhotoTile, TILE_GAP } from './PhotoTile';

const MIN_COLUMN_COUNT = 3;
const MIN_WIDE_TILE_SIZE = 140;

export function TankPhotosTab({ tankId }: { tankId: string }) {
  const navigation = useNavigation();
  const photos = useRecords((records) => listGalleryPhotos(records, tankId));
  // The null item is the add tile.
  const items = useMemo(() => (photos.length > 0 ? [null, ...photos] : []), [photos]);

  const contentStyle = useListContentStyle({ gap: TILE_GAP });
  const gridWidth = useWindowDimensions().width - 2 * useGutter();
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / MIN_WIDE_TILE_SIZE));
  const tileSize = (gridWidth - TILE_GAP * (columnCount - 1)) / columnCount;
  const openAddPhoto = () =>
    navigation.navigate('AddPhoto', { ownerType: 'tank', ownerId: tankId });

  return (
    <FlatList
      // FlatList does not support changing `numColumns` after mount.
      key={columnCount}
      numColumns={columnCount}
      data={items}
      keyExtractor={(photo) => photo?.id ?? 'add'}
      initialNumToRender={5}
      windowSize={5}
      contentContainerStyle={contentStyle}
      columnWrapperStyle={{ gap: TILE_GAP }}
      ListEmptyComponent={
        <MessageView
          icon={Camera}
          tone="orange"
          title="No photos yet"
          message="Keep a record of how this tank grows in. Its first photo becomes its picture in your lists."
          action={{ label: 'Add photo', icon: Camera, onPress: openAddPhoto }}
        />
      }
      renderItem={({ item }) =>
        item ? (
          <PhotoTile photo={item} size={tileSize} galleryTankId={tankId} />
        ) : (
          <AddPhotoTile size={tileSize} onPress={openAddPhoto} />
        )
      }
    />
  );
}
