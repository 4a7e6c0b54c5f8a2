import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { View } from 'react-native';

import { TaskProgressCard } from '@/components/backup/TaskProgressCard';
import { Button } from '@/components/ui/Button';
import { FooterBar } from '@/components/ui/FooterBar';
import { HeaderStats } from '@/components/ui/HeaderStats';
import { useIsLargeText } from '@/components/ui/layout';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { HeaderButton, ScreenHeader } from '@/components/ui/ScreenHeader';
import { TabStrip } from '@/components/ui/TabStrip';
import { useHardwareBack } from '@/components/ui/useHardwareBack';
import { describeAdditions, useImportPreview } from '@/hooks/spreadsheets/useImportPreview';
import type { Spreadsheet } from '@/hooks/spreadsheets/useSpreadsheetSource';
import { useFormat } from '@/hooks/useFormat';
import { hasNameColumn } from '@/lib/transfer/spreadsheets/layout';

import { ColumnsTab } from './ColumnsTab';
import { MessagesTab } from './MessagesTab';
import { PreviewTab } from './PreviewTab';

const TABS = [
  { value: 'preview', label: 'Preview' },
  { value: 'columns', label: 'Columns' },
  { value: 'messages', label: 'To check' },
] as const;

interface ImportReviewProps {
  spreadsheet: Spreadsheet;
  onBack: () => void;
  onImported: () => void;
}

export function ImportReview({ spreadsheet, onBack, onImported }: ImportReviewProps) {
  const { name, table, guessedLayout } = spreadsheet;
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const [layout, setLayout] = useState(guessedLayout);
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>(
    hasNameColumn(guessedLayout) ? 'preview' : 'columns'
  );
  const { preview, readProgress, isImporting, importStatus, commitImport, cancelImport } =
    useImportPreview(table, layout);
  const additions = preview && describeAdditions(preview.summary, format);
  const { roomCount, tankCount, groupCount, fishCount } = preview?.summary ?? {};

  function goBack() {
    if (isImporting) cancelImport();
    else onBack();
  }
  useHardwareBack(true, goBack);

  function renderTab() {
    if (importStatus) {
      return (
        <ScreenScrollView>
          <TaskProgressCard status={importStatus} onCancel={cancelImport} />
        </ScreenScrollView>
      );
    }
    if (tab === 'columns') return <ColumnsTab table={table} layout={layout} onChange={setLayout} />;
    if (!preview) {
      return (
        <ScreenScrollView>
          <TaskProgressCard
            status={{ title: 'Reading your spreadsheet', progress: readProgress }}
            onCancel={onBack}
          />
        </ScreenScrollView>
      );
    }
    if (tab === 'messages') return <MessagesTab reading={preview.reading} />;
    return <PreviewTab preview={preview} onShowMessages={() => setTab('messages')} />;
  }

  return (
    <Screen>
      <ScreenHeader
        eyebrow={name}
        title="Check and import"
        leading={<HeaderButton icon={ChevronLeft} label="Back" onPress={goBack} />}
      >
        {!isLargeText && (
          <HeaderStats
            stats={[
              { label: roomCount === 1 ? 'Room' : 'Rooms', value: roomCount ?? '–' },
              { label: tankCount === 1 ? 'Tank' : 'Tanks', value: tankCount ?? '–' },
              { label: groupCount === 1 ? 'Group' : 'Groups', value: groupCount ?? '–' },
              { label: 'Fish', value: fishCount ?? '–' },
            ]}
          />
        )}
      </ScreenHeader>
      {!importStatus && <TabStrip tabs={TABS} value={tab} onChange={setTab} />}
      <View className="flex-1">{renderTab()}</View>
      <FooterBar>
        <Button
          label={additions === '' ? 'Nothing new to import' : `Import ${additions ?? ''}`.trim()}
          isDisabled={!additions}
          onPress={async () => {
            if (await commitImport()) onImported();
          }}
        />
      </FooterBar>
    </Screen>
  );
}
