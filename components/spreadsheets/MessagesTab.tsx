import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { SectionList } from 'react-native';

import { getRowPosition, useListContentStyle } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { MessageView } from '@/components/ui/MessageView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { StockReading } from '@/lib/transfer/spreadsheets/readStock';

export function MessagesTab({ reading }: { reading: StockReading }) {
  const contentStyle = useListContentStyle({ gap: 0 });
  const sections = [
    { title: 'Can’t be imported', icon: CircleAlert, tone: 'red' as const, data: reading.errors },
    { title: 'Good to know', icon: Info, tone: 'amber' as const, data: reading.warnings },
  ].filter(({ data }) => data.length > 0);

  return (
    <SectionList
      tabIndex={0}
      sections={sections}
      contentContainerStyle={contentStyle}
      stickySectionHeadersEnabled={false}
      initialNumToRender={10}
      windowSize={5}
      ListEmptyComponent={
        <MessageView icon={CircleCheck} tone="green" title="Every line was read" />
      }
      renderSectionHeader={({ section }) => (
        <SectionHeader
          title={section.title}
          className={section === sections[0] ? 'pb-3' : 'pb-3 pt-4'}
        />
      )}
      renderItem={({ item, index, section }) => (
        <ListRow
          title={`Line ${item.line}`}
          subtitle={item.message}
          icon={section.icon}
          tone={section.tone}
          position={getRowPosition(index, section.data.length)}
        />
      )}
    />
  );
}
