import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ScreenProps } from '@/app/navigation/routes';
import { PhotoPager } from '@/components/photos/PhotoPager';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { BAR_MAX_FONT_SCALE, GUTTER, useGutter } from '@/components/ui/layout';
import { HeaderButton } from '@/components/ui/ScreenHeader';
import { useToastClearance } from '@/components/ui/toastClearance';
import { useViewerPhotos } from '@/hooks/photos/useViewerPhotos';
import { waitForDoubleTapWindow } from '@/hooks/doubleTap';
import { useCommand } from '@/hooks/useCommand';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { deletePhoto } from '@/lib/domain/photos/commands';
import { findOwnerName } from '@/lib/domain/photos/selectors';
import { joinDetails } from '@/lib/utils/text';

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>) {
  const { photos, photo, index, selectIndex } = useViewerPhotos(route.params);
  const ownerName = useRecords((records) => photo && findOwnerName(records, photo));
  const format = useFormat();
  const runCommand = useCommand();
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  const { width } = useWindowDimensions();
  const [pagerHeight, setPagerHeight] = useState(0);
  const [captionBarHeight, setCaptionBarHeight] = useState(0);
  useToastClearance(insets.bottom + GUTTER + captionBarHeight);

  async function deleteCurrentPhoto(photoId: string) {
    await runCommand(deletePhoto, { photoId }, { message: 'Photo deleted' });
    await waitForDoubleTapWindow();
  }

  const shouldClose = useIsFocused() && !photo;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);
  if (!photo) return <View className="flex-1 bg-black" />;

  return (
    <View
      className="flex-1 gap-3 bg-black"
      style={{ paddingTop: Math.max(insets.top, 8) + 8, paddingBottom: insets.bottom + GUTTER }}
    >
      <View className="flex-row items-center gap-3" style={{ paddingHorizontal: gutter }}>
        <HeaderButton icon={X} label="Close" onPress={() => navigation.goBack()} />
        <View className="flex-1">
          <AppText
            role="heading"
            variant="cardTitle"
            color="onHeader"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {ownerName ?? 'Photo'}
          </AppText>
          <AppText variant="meta" color="onHeaderMuted" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {joinDetails(
              format.formatDay(photo.takenAt),
              format.formatTime(photo.takenAt),
              photos.length > 1 && `${index + 1} of ${photos.length}`
            )}
          </AppText>
        </View>
        <HeaderButton
          icon={Trash}
          label="Delete photo"
          onPress={() => deleteCurrentPhoto(photo.id)}
        />
      </View>
      <View
        className="flex-1"
        onLayout={(event) => setPagerHeight(event.nativeEvent.layout.height)}
      >
        <PhotoPager
          key={width}
          photos={photos}
          index={index}
          onIndexChange={selectIndex}
          width={width}
          height={pagerHeight}
        />
      </View>
      <View
        className="flex-row items-center gap-3"
        style={{ paddingHorizontal: gutter }}
        onLayout={(event) => setCaptionBarHeight(event.nativeEvent.layout.height)}
      >
        {photos.length > 1 && (
          <HeaderButton
            icon={ChevronLeft}
            label="Previous photo"
            isDisabled={index === 0}
            onPress={() => selectIndex(index - 1)}
          />
        )}
        <Pressable
          role="button"
          aria-label={photo.caption ? `Edit caption, ${photo.caption}` : 'Add a caption'}
          onPress={() => navigation.navigate('PhotoCaption', { photoId: photo.id })}
          className="min-h-16 flex-1 flex-row items-center justify-center gap-2 active:opacity-70"
        >
          <AppText
            color="onHeader"
            numberOfLines={3}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            className="shrink text-center"
          >
            {photo.caption || 'Add a caption'}
          </AppText>
          <View>
            <AppIcon icon={Pencil} color="onHeaderMuted" size={16} />
          </View>
        </Pressable>
        {photos.length > 1 && (
          <HeaderButton
            icon={ChevronRight}
            label="Next photo"
            isDisabled={index === photos.length - 1}
            onPress={() => selectIndex(index + 1)}
          />
        )}
      </View>
    </View>
  );
}
