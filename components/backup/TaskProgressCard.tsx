import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HEADING_MAX_FONT_SCALE } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { TaskStatus } from '@/hooks/backup/useCancellableTask';

interface TaskProgressCardProps {
  status: TaskStatus;
  onCancel: () => void;
}

export function TaskProgressCard({ status: { title, progress }, onCancel }: TaskProgressCardProps) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <AppText
          aria-live="polite"
          variant="cardTitle"
          maxFontSizeMultiplier={HEADING_MAX_FONT_SCALE}
          className="flex-1"
        >
          {title}
        </AppText>
        <AppText variant="count" maxFontSizeMultiplier={HEADING_MAX_FONT_SCALE}>
          {Math.round(progress * 100)}%
        </AppText>
      </View>
      <ProgressBar progress={progress} label={title} />
      <AppText variant="meta">Keep Shoalbook open until it’s done.</AppText>
      <Button
        variant="secondary"
        size="compact"
        label="Cancel"
        // A task reports 1 before its final write, which cannot be cancelled.
        isDisabled={progress >= 1}
        onPress={onCancel}
      />
    </Card>
  );
}
