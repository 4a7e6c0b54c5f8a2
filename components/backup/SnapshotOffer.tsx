import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';

import { Banner } from '@/components/ui/Banner';
import { useSnapshots } from '@/hooks/backup/useSnapshots';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { isEmpty } from '@/lib/domain/records';

import { describeContents, formatMoment } from './backupText';

/** On a new phone, the OS brings back the snapshots but not the database. */
export function SnapshotOffer() {
  const navigation = useNavigation();
  const format = useFormat();
  const isDatabaseEmpty = useRecords(isEmpty);
  const snapshot = useSnapshots().data?.find(({ recordCounts }) => recordCounts !== null);
  if (!isDatabaseEmpty || !snapshot?.recordCounts) return null;
  return (
    <Banner
      tone="green"
      icon={ArchiveRestore}
      title="Bring back your records"
      message={`${describeContents(format, snapshot.recordCounts)}\nSaved: ${formatMoment(format, snapshot.createdAt)}`}
      onPress={() => navigation.navigate('Restore', { snapshotFileName: snapshot.fileName })}
    />
  );
}
