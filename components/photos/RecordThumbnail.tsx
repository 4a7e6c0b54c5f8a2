import { memo } from 'react';
import { View } from 'react-native';

import { TankIllustration } from '@/components/ui/TankIllustration';
import { useRecords } from '@/hooks/useRecords';
import { findFirstPhoto } from '@/lib/domain/photos/selectors';

import { PhotoImage } from './PhotoImage';

interface RecordThumbnailProps {
  ownerId: string;
  /** The illustration has no fish. */
  isEmpty?: boolean;
  /** Size and corner radius. */
  className?: string;
}

/** The first photo of a tank or group, or its illustration. */
export const RecordThumbnail = memo(function RecordThumbnail({
  ownerId,
  isEmpty,
  className = 'size-[72px] rounded-xl',
}: RecordThumbnailProps) {
  const photoId = useRecords((records) => findFirstPhoto(records, ownerId)?.id);
  if (!photoId) return <TankIllustration id={ownerId} isEmpty={isEmpty} className={className} />;
  return (
    <View aria-hidden className={`overflow-hidden bg-fill ${className}`}>
      <PhotoImage
        photoId={photoId}
        placeholder={<TankIllustration id={ownerId} isEmpty={isEmpty} className="flex-1" />}
      />
    </View>
  );
});
