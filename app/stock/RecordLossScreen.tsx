import type { ScreenProps } from '@/app/navigation/routes';
import { CountSheet } from '@/components/stock/CountSheet';
import { GroupSheetLoader, type GroupSheetProps } from '@/components/stock/GroupSheetLoader';
import { useCountForm } from '@/hooks/stock/useCountForm';
import { describeFishCount, describeRemainder } from '@/hooks/stock/wording';
import { useCommand } from '@/hooks/useCommand';
import { useFormat } from '@/hooks/useFormat';
import { recordLoss } from '@/lib/domain/stock/adjustments';
import { pickOneFish } from '@/lib/domain/stock/counts';

const CAUSES = ['Illness', 'Old age', 'Jumped', 'Culled', 'Aggression', 'Missing'];

function RecordLossSheet({ group, heading }: GroupSheetProps) {
  const format = useFormat();
  const runCommand = useCommand({ isSingleUse: true });
  const form = useCountForm({ counts: pickOneFish(group) }, { available: group });
  const fishText = describeFishCount(form.fishCount, format);
  const message = `Recorded the loss of ${fishText}`;
  return (
    <CountSheet
      {...heading}
      form={form}
      noteSuggestions={CAUSES}
      summary={describeRemainder(group.total - form.fishCount, format)}
      submitLabel={`Record ${fishText} lost`}
      onSubmit={(values) => runCommand(recordLoss, { groupId: group.id, ...values }, { message })}
    />
  );
}

export function RecordLossScreen({ route }: ScreenProps<'RecordLoss'>) {
  return (
    <GroupSheetLoader groupId={route.params.groupId} title="Record loss" sheet={RecordLossSheet} />
  );
}
