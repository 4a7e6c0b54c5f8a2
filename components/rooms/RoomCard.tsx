import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Inbox from 'lucide-react-native/icons/inbox';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';

import { RecordThumbnail } from '@/components/photos/RecordThumbnail';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CountedContent } from '@/components/ui/CountLabel';
import { IconCircle } from '@/components/ui/IconCircle';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { useDeleteRoom } from '@/hooks/rooms/useDeleteRoom';
import { UNASSIGNED_NAME } from '@/hooks/rooms/useRoomOptions';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import type { RoomSummary } from '@/lib/domain/rooms/selectors';
import type { Tank } from '@/lib/domain/schemas';
import { countFishInTank } from '@/lib/domain/tanks/selectors';
import { joinDetails } from '@/lib/utils/text';

const TILE_COUNT = 5;
const TILE_STYLE = { aspectRatio: 4 / 3 };

function TankTile({ tankId }: { tankId: string }) {
  const isEmpty = useRecords((records) => countFishInTank(records, tankId) === 0);
  return (
    <RecordThumbnail ownerId={tankId} isEmpty={isEmpty} className="size-full rounded-[10px]" />
  );
}

function TankTiles({ tanks }: { tanks: readonly Tank[] }) {
  const shownCount = tanks.length > TILE_COUNT ? TILE_COUNT - 1 : tanks.length;
  return (
    <View aria-hidden className="flex-row gap-1.5">
      {Array.from({ length: TILE_COUNT }, (_, index) => {
        const tank = tanks[index];
        return (
          <View key={tank?.id ?? index} className="flex-1" style={TILE_STYLE}>
            {tank && index < shownCount && <TankTile tankId={tank.id} />}
            {tank && index === shownCount && (
              <View className="size-full items-center justify-center rounded-[10px] bg-fill">
                <AppText variant="label" color="muted" maxFontSizeMultiplier={1.3}>
                  +{tanks.length - shownCount}
                </AppText>
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

export function RoomCard({ summary }: { summary: RoomSummary }) {
  const { room, tanks, fishCount, capacityLiters } = summary;
  const navigation = useNavigation();
  const { formatCount, formatCapacity } = useFormat();
  const deleteRoom = useDeleteRoom();
  const name = room?.name ?? UNASSIGNED_NAME;
  const details = joinDetails(
    tanks.length === 0 ? 'No tanks yet' : formatCount(tanks.length, 'tank'),
    capacityLiters > 0 && formatCapacity(capacityLiters, 'L')
  );

  const card = (
    <Card
      className="gap-2.5"
      accessibilityLabel={`${name}, ${details}, ${formatCount(fishCount, 'fish', 'fish')}`}
      onPress={() => navigation.navigate('Tanks', { roomId: room?.id ?? null })}
    >
      <View className="flex-row items-center gap-3">
        {!room && <IconCircle icon={Inbox} tone="gray" />}
        <CountedContent count={fishCount}>
          <AppText variant="cardTitle">{name}</AppText>
          <AppText variant="meta">{details}</AppText>
        </CountedContent>
        <AppIcon icon={ChevronRight} />
      </View>
      {room && tanks.length > 0 && <TankTiles tanks={tanks} />}
    </Card>
  );
  if (!room) return card;

  return (
    <SwipeRow
      actions={[
        {
          label: 'Rename',
          icon: Pencil,
          tone: 'gray',
          onPress: () => navigation.navigate('RoomForm', { roomId: room.id }),
        },
        { label: 'Delete', icon: Trash, tone: 'red', onPress: () => deleteRoom(room) },
      ]}
    >
      {card}
    </SwipeRow>
  );
}
