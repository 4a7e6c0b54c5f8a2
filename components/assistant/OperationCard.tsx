import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CheckMark } from '@/components/ui/Checkbox';
import { RowContent } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/useFormat';
import type { ValidPreview } from '@/lib/domain/assistant/preview';
import { joinDetails } from '@/lib/utils/text';

import { getOperationAppearance } from './operationAppearance';
import { buildOperationDiff, type DiffLine } from './operationDiff';

function DiffRow({ label, before, after }: DiffLine) {
  return (
    <View className="flex-row items-start justify-between gap-4">
      <AppText color="muted" className="max-w-[55%] text-[15px]">
        {label}
      </AppText>
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-1.5">
        {before !== undefined && (
          <>
            <AppText color="muted" className="text-[15px]">
              {before}
            </AppText>
            <AppIcon icon={ArrowRight} color="foreground" size={14} />
          </>
        )}
        <AppText className="shrink text-right text-[15px] font-bold">{after}</AppText>
      </View>
    </View>
  );
}

function describeLine({ label, before, after }: DiffLine): string {
  return before === undefined ? `${label} ${after}` : `${label} from ${before} to ${after}`;
}

export function OperationCard({
  preview,
  onToggle,
}: {
  preview: ValidPreview;
  onToggle: () => void;
}) {
  const { operation, isIncluded } = preview;
  const { title, icon, tone } = getOperationAppearance(operation);
  const { titleDetail, subtitle, lines } = buildOperationDiff(useFormat(), preview);
  const fullTitle = joinDetails(title, titleDetail);

  return (
    <Card
      className="gap-1.5"
      isSelected={isIncluded}
      accessibilityLabel={[fullTitle, subtitle, ...lines.map(describeLine)]
        .filter(Boolean)
        .join(', ')}
      onPress={onToggle}
    >
      <View className="mb-1 flex-row items-center gap-3">
        <RowContent
          icon={icon}
          tone={tone}
          title={fullTitle}
          subtitle={subtitle}
          trailing={<CheckMark isChecked={isIncluded} />}
        />
      </View>
      {operation.op === 'deletePhoto' && (
        <View className="h-32 overflow-hidden rounded-xl">
          <PhotoImage photoId={operation.photoId} />
        </View>
      )}
      {lines.map((line, index) => (
        <DiffRow key={index} {...line} />
      ))}
    </Card>
  );
}
