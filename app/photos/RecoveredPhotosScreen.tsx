import { Image } from 'expo-image';
import Fish from 'lucide-react-native/icons/fish';
import Images from 'lucide-react-native/icons/images';

import type { ScreenProps } from '@/app/navigation/routes';
import { MissingTankSheet } from '@/components/logs/MissingTankSheet';
import { TankPicker } from '@/components/logs/TankPicker';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { useChosenTank } from '@/hooks/logs/useChosenTank';
import { useAddPhotos } from '@/hooks/photos/useAddPhotos';
import { useAllRecords } from '@/hooks/useRecords';
import { getGroupName, listActiveGroupsInTank } from '@/lib/domain/stock/selectors';

/** The screen that asked for the photos did not survive, so the keeper chooses their owner. */
export function RecoveredPhotosScreen({
  route: { params: selection },
}: ScreenProps<'RecoveredPhotos'>) {
  const records = useAllRecords();
  const addPhotos = useAddPhotos();
  const { tank, chooseTank } = useChosenTank();
  const { images } = selection;
  const title =
    images.length === 1
      ? 'Where does this photo go?'
      : `Where do these ${images.length} photos go?`;
  if (!tank) return <MissingTankSheet title={title} />;

  return (
    <SheetScreen title={title} subtitle="Your phone closed Shoalbook before saving" isDirty>
      <Image
        accessibilityLabel=""
        source={{ uri: images[0]?.uri }}
        cachePolicy="none"
        style={{ height: 160, borderRadius: 16 }}
      />
      <TankPicker tankId={tank.id} onChange={chooseTank} />
      <RowGroup>
        <ListRow
          icon={Images}
          tone="orange"
          title="Add to the tank"
          onPress={() => addPhotos({ ownerType: 'tank', ownerId: tank.id }, selection)}
        />
        {listActiveGroupsInTank(records, tank.id).map((group) => (
          <ListRow
            key={group.id}
            icon={Fish}
            tone="blue"
            title={`Add to ${getGroupName(group)}`}
            onPress={() => addPhotos({ ownerType: 'stock', ownerId: group.id }, selection)}
          />
        ))}
      </RowGroup>
    </SheetScreen>
  );
}
