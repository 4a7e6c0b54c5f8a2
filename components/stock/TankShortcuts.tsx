import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Droplets from 'lucide-react-native/icons/droplets';
import Egg from 'lucide-react-native/icons/egg';
import FlaskConical from 'lucide-react-native/icons/flask-conical';

import { ActionGrid, ActionTile } from '@/components/ui/ActionTile';
import { Card } from '@/components/ui/Card';

export function TankShortcuts({ tankId }: { tankId: string }) {
  const { navigate } = useNavigation();
  return (
    <Card>
      <ActionGrid>
        <ActionTile
          label="Water change"
          icon={Droplets}
          tone="cyan"
          onPress={() => navigate('LogMaintenance', { tankIds: [tankId] })}
        />
        <ActionTile
          label="Water test"
          icon={FlaskConical}
          tone="green"
          onPress={() => navigate('LogEntryForm', { tankId, type: 'maintenance' })}
        />
        <ActionTile
          label="Breeding"
          icon={Egg}
          tone="violet"
          onPress={() => navigate('LogEntryForm', { tankId, type: 'breeding' })}
        />
        <ActionTile
          label="Photo"
          icon={Camera}
          tone="orange"
          onPress={() => navigate('AddPhoto', { ownerType: 'tank', ownerId: tankId })}
        />
      </ActionGrid>
    </Card>
  );
}
