import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Info from 'lucide-react-native/icons/info';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useMemo } from 'react';
import { FlatList, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { getRowPosition, useListContentStyle } from '@/components/ui/layout';
import { MessageView } from '@/components/ui/MessageView';
import type { ImportPreview } from '@/hooks/spreadsheets/useImportPreview';
import { useFormat } from '@/hooks/useFormat';

import { PlannedGroupRow, PlannedTankRow } from './PlannedRows';

interface PreviewTabProps {
  preview: ImportPreview;
  onShowMessages: () => void;
}

function PreviewBanners({ preview: { reading, summary }, onShowMessages }: PreviewTabProps) {
  const { formatCount } = useFormat();
  const { errors, warnings, assumptions } = reading;
  const warningLineCount = new Set(warnings.map(({ line }) => line)).size;
  return (
    <>
      {errors.length > 0 && (
        <Banner
          tone="red"
          icon={CircleAlert}
          title={`${formatCount(errors.length, 'line')} can’t be imported`}
          message="Import the rest now, and the corrected sheet later. Nothing is added twice."
          onPress={onShowMessages}
        />
      )}
      {summary.recordedGroupCount > 0 && (
        <Banner
          tone="blue"
          icon={CopyCheck}
          title={`${formatCount(summary.recordedGroupCount, 'group is', 'groups are')} already recorded`}
          message="Recorded fish keep their counts, and aren’t added again."
        />
      )}
      {assumptions.length > 0 && (
        <Banner
          icon={Info}
          title="If this is wrong, correct the sheet first"
          message={assumptions.join('\n')}
        />
      )}
      {warningLineCount > 0 && (
        <Banner
          tone="gray"
          icon={StickyNote}
          title={`${formatCount(warningLineCount, 'line')} to check`}
          onPress={onShowMessages}
        />
      )}
    </>
  );
}

export function PreviewTab(props: PreviewTabProps) {
  const { tanks } = props.preview.plan;
  const contentStyle = useListContentStyle({ gap: 0 });
  // One item per row, so that a tank with many groups is virtualized too.
  const items = useMemo(
    () =>
      tanks.flatMap((tank) =>
        [undefined, ...tank.groups].map((group, index) => ({
          tank,
          group,
          position: getRowPosition(index, tank.groups.length + 1),
        }))
      ),
    [tanks]
  );

  return (
    <FlatList
      tabIndex={0}
      data={items}
      contentContainerStyle={contentStyle}
      initialNumToRender={8}
      windowSize={5}
      ListHeaderComponent={
        <View className="gap-2">
          <PreviewBanners {...props} />
        </View>
      }
      ListEmptyComponent={
        <View className="mt-3">
          <MessageView
            kind="noMatch"
            title="No tanks or fish found"
            message="Check under Columns that the tank, the species and the count are chosen."
          />
        </View>
      }
      renderItem={({ item: { tank, group, position } }) =>
        group ? (
          <PlannedGroupRow group={group} position={position} />
        ) : (
          <View className="mt-3">
            <PlannedTankRow tank={tank} position={position} />
          </View>
        )
      }
    />
  );
}
