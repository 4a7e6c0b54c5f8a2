import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useIsLargeText } from '@/components/ui/layout';
import { useAllRecords } from '@/hooks/useRecords';
import { buildTankLabel } from '@/lib/domain/labels/tankLabel';
import type { Tank } from '@/lib/domain/schemas';

export function LabelPreview({ tank }: { tank: Tank }) {
  const records = useAllRecords();
  const isLargeText = useIsLargeText();
  const label = useMemo(() => buildTankLabel(records, tank), [records, tank]);
  return (
    <Card padding="compact" className={`gap-3 ${isLargeText ? '' : 'flex-row items-center'}`}>
      {/* Black on white in both themes, so that another phone can scan it from the screen. */}
      <View
        role="img"
        aria-label={`QR code of ${label.name}`}
        className="size-32 overflow-hidden rounded-xl bg-white"
      >
        <Svg width="100%" height="100%" viewBox={label.qrCode.viewBox}>
          <Path d={label.qrCode.path} fill="black" />
        </Svg>
      </View>
      <View className="shrink grow">
        {!!label.roomName && (
          <AppText variant="overline" numberOfLines={1}>
            {label.roomName}
          </AppText>
        )}
        <AppText variant="detailTitle" numberOfLines={2}>
          {label.name}
        </AppText>
        {label.inhabitantLines.map((line) => (
          <AppText key={line} variant="meta" numberOfLines={1}>
            {line}
          </AppText>
        ))}
      </View>
    </Card>
  );
}
