import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';

import { RestoreFlowView } from '@/components/backup/RestoreFlowView';
import { RestoreSources } from '@/components/backup/RestoreSources';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { MessageView } from '@/components/ui/MessageView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useRecovery } from '@/hooks/backup/useRecovery';

const EXPLANATIONS = {
  unreadable: {
    icon: LifeBuoy,
    title: 'Your records won’t open',
    message:
      'Part of them can’t be read, and nothing has been erased. A snapshot or backup below fills the gap and keeps the rest.',
  },
  newerVersion: {
    icon: CircleArrowUp,
    title: 'Update Shoalbook',
    message:
      'A newer version saved your records. They are untouched, and will open once you update the app.',
  },
  migrationFailed: {
    icon: HardDrive,
    title: 'The update couldn’t finish',
    message: 'Your records are untouched. Check that your phone has free space, then try again.',
  },
};

/** Replaces the whole app, navigator included, while the stored records cannot be opened. */
export function RecoveryScreen() {
  const { status, flow, retryOpen, exportStoredData, keepReadableRecords } = useRecovery();
  if (status === 'ready' || status === 'opening') return null;
  return (
    <Screen>
      <ScreenHeader eyebrow="Shoalbook" title="Recover records" />
      <RestoreFlowView flow={flow}>
        <MessageView
          {...EXPLANATIONS[status]}
          tone="amber"
          action={{ label: 'Try again', icon: RotateCw, onPress: retryOpen }}
          secondaryAction={{
            label: 'Export what is stored',
            icon: Share,
            onPress: exportStoredData,
          }}
        />
        {status !== 'unreadable' && (
          <Banner
            title="Restoring replaces these records"
            message="Changes made after the backup would no longer show in the app."
          />
        )}
        <RestoreSources flow={flow} />
        {status === 'unreadable' && (
          <Button
            variant="text"
            label="Go on with what can be read"
            onPress={keepReadableRecords}
          />
        )}
      </RestoreFlowView>
    </Screen>
  );
}
