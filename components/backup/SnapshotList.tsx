import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { MessageView } from '@/components/ui/MessageView';
import { Pill, PillRow } from '@/components/ui/Pill';
import { useSnapshots } from '@/hooks/backup/useSnapshots';
import { useFormat } from '@/hooks/useFormat';
import type { SnapshotInfo, SnapshotReason } from '@/lib/transfer/backup/snapshots';

import { describeContents, formatMoment } from './backupText';

const REASON_LABELS: Record<SnapshotReason, string> = {
  daily: 'Daily',
  change: 'After a change',
  import: 'Before an import',
  restore: 'Before a restore',
  migration: 'Before an app update',
};

interface SnapshotListProps {
  onChoose: (fileName: string) => unknown;
}

function SnapshotRow({ snapshot, onChoose }: SnapshotListProps & { snapshot: SnapshotInfo }) {
  const format = useFormat();
  const { fileName, createdAt, reason, summary } = snapshot;
  const title = formatMoment(format, createdAt);
  if (!summary) {
    return (
      <ListRow
        title={title}
        subtitle="Damaged, and can’t be restored"
        icon={TriangleAlert}
        tone="red"
      />
    );
  }
  const contents = describeContents(format, summary.recordCounts);
  const isScheduled = reason === 'daily' || reason === 'change';
  const tone = isScheduled ? 'cyan' : 'violet';
  return (
    <ListRow
      title={title}
      subtitle={contents}
      accessibilityLabel={`${REASON_LABELS[reason]}, ${title}, ${contents}`}
      icon={isScheduled ? CalendarClock : ShieldCheck}
      tone={tone}
      hasChevron
      onPress={() => onChoose(fileName)}
    >
      <PillRow className="mt-1.5">
        <Pill label={REASON_LABELS[reason]} tone={tone} />
      </PillRow>
    </ListRow>
  );
}

export function SnapshotList({ onChoose }: SnapshotListProps) {
  const { data: snapshots, isError, refetch } = useSnapshots();
  if (isError) {
    return (
      <MessageView
        kind="error"
        title="Couldn’t list the snapshots"
        action={{ label: 'Try again', onPress: refetch }}
      />
    );
  }
  if (!snapshots) return <MessageView kind="loading" title="Looking for snapshots" />;
  return (
    <RowGroup>
      {snapshots.length === 0 ? (
        <ListRow
          title="No snapshots yet"
          subtitle="The first is taken soon after you add a record."
          icon={CalendarClock}
          tone="gray"
        />
      ) : (
        snapshots.map((snapshot) => (
          <SnapshotRow key={snapshot.path} snapshot={snapshot} onChoose={onChoose} />
        ))
      )}
    </RowGroup>
  );
}
