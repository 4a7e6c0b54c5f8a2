import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { MessageView } from '@/components/ui/MessageView';
import { describePhotoError } from '@/hooks/photos/photoMessages';
import { useServices } from '@/hooks/useServices';
import { ImageError, type ImageSource } from '@/lib/services/images';
import { MAX_PHOTOS_PER_PICK, selectImages, type ImageSelection } from '@/lib/sync/photoFiles';

const SOURCES = {
  camera: {
    label: 'Take a photo',
    description: 'With the camera',
    icon: Camera,
    tone: 'orange',
    deniedIcon: CameraOff,
    deniedTitle: 'Camera access is off',
    deniedMessage:
      'To photograph your tanks and fish, allow Shoalbook to use the camera in your phone’s settings.',
  },
  library: {
    label: 'Choose from library',
    description: `Up to ${MAX_PHOTOS_PER_PICK} at a time`,
    icon: Images,
    tone: 'blue',
    deniedIcon: Images,
    deniedTitle: 'Photo access is off',
    deniedMessage:
      'To add pictures you already have, allow Shoalbook to see your photos in your phone’s settings.',
  },
} as const;

type Status =
  | { name: 'idle' | 'busy' }
  | { name: 'denied'; source: ImageSource }
  | { name: 'failed'; message: string };

interface PhotoSourceOptionsProps {
  /** Called with at least one image. A rejection is displayed above the options. */
  onSelect: (selection: ImageSelection) => unknown;
}

/** The body of a sheet that gets images from the camera or the library. */
export function PhotoSourceOptions({ onSelect }: PhotoSourceOptionsProps) {
  const services = useServices();
  const [status, setStatus] = useState<Status>({ name: 'idle' });

  async function openSource(source: ImageSource) {
    setStatus({ name: 'busy' });
    try {
      const selection = await selectImages(services, source);
      if (selection.images.length > 0) await onSelect(selection);
      setStatus({ name: 'idle' });
    } catch (error) {
      setStatus(
        error instanceof ImageError && error.reason === 'denied'
          ? { name: 'denied', source }
          : { name: 'failed', message: describePhotoError(error) }
      );
    }
  }

  async function openSettings() {
    await services.openSystemSettings();
    setStatus({ name: 'idle' });
  }

  if (status.name === 'busy') return <MessageView isPlain kind="loading" title="Adding photos…" />;

  if (status.name === 'denied') {
    const { deniedIcon, deniedTitle, deniedMessage } = SOURCES[status.source];
    const otherSource = status.source === 'camera' ? 'library' : 'camera';
    return (
      <MessageView
        isPlain
        kind="permission"
        icon={deniedIcon}
        title={deniedTitle}
        message={deniedMessage}
        action={{ label: 'Open settings', icon: Settings, onPress: openSettings }}
        secondaryAction={{
          label: SOURCES[otherSource].label,
          onPress: () => openSource(otherSource),
        }}
      />
    );
  }

  return (
    <>
      {status.name === 'failed' && (
        <Banner
          tone="red"
          icon={TriangleAlert}
          title="No photo was added"
          message={status.message}
        />
      )}
      <RowGroup>
        {(['camera', 'library'] as const).map((source) => {
          const { label, description, icon, tone } = SOURCES[source];
          return (
            <ListRow
              key={source}
              hasChevron
              title={label}
              subtitle={description}
              accessibilityLabel={label}
              icon={icon}
              tone={tone}
              onPress={() => openSource(source)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
