import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import EggOff from 'lucide-react-native/icons/egg-off';
import Heart from 'lucide-react-native/icons/heart';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';

import { EVENT_APPEARANCES } from '@/components/stock/appearance';
import { ActionGrid, ActionTile } from '@/components/ui/ActionTile';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useBroodActions } from '@/hooks/breeding/useBroodActions';
import type { Brood } from '@/lib/domain/schemas';

/** A brood with offspring cannot fail or be deleted. */
export function BroodActions({ brood, hasOffspring }: { brood: Brood; hasOffspring: boolean }) {
  const { navigate } = useNavigation();
  const { closeAsDone, closeAsFailed, reopenClosed, deleteAndLeave } = useBroodActions(brood);
  const broodId = brood.id;
  const isOpen = !brood.closed;
  const tiles = [
    isOpen && {
      label: 'Move tank',
      ...EVENT_APPEARANCES.move,
      onPress: () => navigate('MoveBrood', { broodId }),
    },
    {
      label: 'Change parents',
      icon: Heart,
      tone: 'pink' as const,
      onPress: () => navigate('BroodParents', { broodId }),
    },
    isOpen && { label: 'Close brood', icon: Archive, tone: 'green' as const, onPress: closeAsDone },
    isOpen &&
      !hasOffspring && {
        label: 'Mark failed',
        icon: EggOff,
        tone: 'red' as const,
        onPress: closeAsFailed,
      },
    !isOpen && {
      label: 'Reopen brood',
      icon: RotateCcw,
      tone: 'violet' as const,
      onPress: reopenClosed,
    },
  ].filter((tile) => tile !== false);

  return (
    <>
      <Card>
        <ActionGrid columnCount={tiles.length}>
          {tiles.map((tile) => (
            <ActionTile key={tile.label} {...tile} />
          ))}
        </ActionGrid>
      </Card>
      {!hasOffspring && (
        <Button variant="destructive" icon={Trash} label="Delete brood" onPress={deleteAndLeave} />
      )}
    </>
  );
}
