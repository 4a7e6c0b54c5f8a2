import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import type { Photo } from '@/lib/domain/schemas';

import { PhotoImage } from './PhotoImage';
import { ZoomableView } from './ZoomableView';

function MissingPhotoMessage() {
  return (
    <View className="flex-1 items-center justify-center gap-2 px-10">
      <AppIcon icon={ImageOff} color="onHeaderMuted" size={44} />
      <AppText variant="cardTitle" color="onHeader" className="mt-2 text-center">
        This photo isn’t on this phone
      </AppText>
      <AppText variant="meta" color="onHeaderMuted" className="text-center">
        It will appear once it arrives from iCloud or a backup.
      </AppText>
    </View>
  );
}

interface PhotoPagerProps {
  photos: readonly Photo[];
  index: number;
  onIndexChange: (index: number) => void;
  /** The page size. Remount the pager when `width` changes. */
  width: number;
  height: number;
}

export function PhotoPager({ photos, index, onIndexChange, width, height }: PhotoPagerProps) {
  const listRef = useRef<FlatList<Photo>>(null);
  const [initialIndex] = useState(index);
  const scrolledIndex = useRef(index);
  const [zoomedPhotoId, setZoomedPhotoId] = useState<string | null>(null);
  if (zoomedPhotoId !== null && zoomedPhotoId !== photos[index]?.id) setZoomedPhotoId(null);

  useEffect(() => {
    if (scrolledIndex.current === index) return;
    scrolledIndex.current = index;
    listRef.current?.scrollToOffset({ offset: index * width, animated: false });
  }, [index, width]);

  function handleScroll(offset: number) {
    const nearestIndex = Math.round(offset / width);
    if (nearestIndex === scrolledIndex.current || !photos[nearestIndex]) return;
    scrolledIndex.current = nearestIndex;
    onIndexChange(nearestIndex);
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      pagingEnabled
      tabIndex={0}
      data={photos}
      extraData={zoomedPhotoId}
      scrollEnabled={zoomedPhotoId === null}
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_, itemIndex) => ({
        index: itemIndex,
        length: width,
        offset: width * itemIndex,
      })}
      scrollEventThrottle={16}
      onScroll={(event) => handleScroll(event.nativeEvent.contentOffset.x)}
      renderItem={({ item }) => (
        <ZoomableView
          width={width}
          height={height}
          isZoomed={zoomedPhotoId === item.id}
          onZoomChange={(isZoomed) => setZoomedPhotoId(isZoomed ? item.id : null)}
        >
          <PhotoImage photoId={item.id} size="full" placeholder={<MissingPhotoMessage />} />
        </ZoomableView>
      )}
    />
  );
}
