import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import X from 'lucide-react-native/icons/x';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ButtonRow, FooterBar } from '@/components/ui/FooterBar';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useHardwareBack } from '@/components/ui/useHardwareBack';
import type { RestoreFlow, RestorePreview } from '@/hooks/backup/useRestoreFlow';
import { useFormat } from '@/hooks/useFormat';

import { describeContents, formatMoment } from './backupText';
import { RestoreChanges } from './RestoreChanges';
import { RestoreErrorBanner } from './RestoreErrorBanner';
import { RestoreModeChoice } from './RestoreModeChoice';

interface RestorePreviewViewProps {
  flow: RestoreFlow;
  preview: RestorePreview;
  onRestored?: () => void;
}

export function RestorePreviewView({ flow, preview, onRestored }: RestorePreviewViewProps) {
  const format = useFormat();
  const { backup, fileName, recordCounts, plans, mode } = preview;
  const plan = plans.get(mode);
  useHardwareBack(true, flow.discardPreview);

  async function restoreBackup() {
    if (await flow.confirmRestore(preview)) onRestored?.();
  }

  return (
    <>
      <ScreenScrollView>
        <RestoreErrorBanner error={flow.error} />
        <RowGroup>
          <ListRow
            title={formatMoment(format, backup.createdAt)}
            subtitle={describeContents(format, recordCounts)}
            icon={fileName ? Archive : CalendarClock}
            tone={fileName ? 'green' : 'cyan'}
            trailingControl={
              <IconButton icon={X} label="Choose another backup" onPress={flow.discardPreview} />
            }
          >
            <AppText variant="caption">{fileName ?? 'Snapshot on this device'}</AppText>
          </ListRow>
        </RowGroup>
        {plans.size > 1 && (
          <>
            <SectionHeader title="How to restore" />
            <RestoreModeChoice modes={[...plans.keys()]} value={mode} onChange={flow.chooseMode} />
          </>
        )}
        <SectionHeader title="What will change" />
        {plan && <RestoreChanges plan={plan} />}
        {plans.size > 1 && plan?.hasChanges && (
          <AppText variant="meta" className="px-1">
            A snapshot is taken first, so you can return to your records as they are now.
          </AppText>
        )}
      </ScreenScrollView>
      <FooterBar>
        <ButtonRow>
          <Button variant="secondary" label="Cancel" onPress={flow.discardPreview} />
          <Button
            className="flex-1"
            variant={mode === 'revert' ? 'destructive' : 'primary'}
            label={mode === 'revert' ? 'Go back to backup' : 'Restore records'}
            isDisabled={plan?.hasChanges === false && !flow.isRecovery}
            onPress={restoreBackup}
          />
        </ButtonRow>
      </FooterBar>
    </>
  );
}
