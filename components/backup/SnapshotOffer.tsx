import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useSnapshotOffer } from '@/hooks/backup/useSnapshotOffer';
import { useFormat } from '@/hooks/useFormat';

import { describeContents, formatMoment } from './backupText';

/** On a new phone, the OS brings back the snapshots but not the database. */
export function SnapshotOffer() {
  const navigation = useNavigation();
  const format = useFormat();
  const { snapshot, isDatabaseEmpty, dismissOffer } = useSnapshotOffer();
  if (!snapshot?.summary) return null;
  return (
    <View>
      <Banner
        tone="green"
        icon={ArchiveRestore}
        title="Bring back your records"
        message={`${describeContents(format, snapshot.summary.recordCounts)}\nSaved: ${formatMoment(format, snapshot.createdAt)}`}
        onPress={() => navigation.navigate('Restore', { snapshotFileName: snapshot.fileName })}
      />
      {!isDatabaseEmpty && (
        <Button variant="text" label="Don’t offer this again" onPress={dismissOffer} />
      )}
    </View>
  );
}
