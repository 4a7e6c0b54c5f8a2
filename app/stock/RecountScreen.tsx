import type { ScreenProps } from '@/app/navigation/routes';
import { CountSheet } from '@/components/stock/CountSheet';
import { GroupSheetLoader, type GroupSheetProps } from '@/components/stock/GroupSheetLoader';
import { useCountForm } from '@/hooks/stock/useCountForm';
import { describeFishCount, describeRemainder } from '@/hooks/stock/wording';
import { useCommand } from '@/hooks/useCommand';
import { useFormat } from '@/hooks/useFormat';
import { recountGroup } from '@/lib/domain/stock/adjustments';
import { pickCounts } from '@/lib/domain/stock/counts';
import type { Formatter } from '@/lib/utils/formatter';

function describeDifference(countedTotal: number, recordedTotal: number, format: Formatter) {
  const difference = countedTotal - recordedTotal;
  if (difference === 0) return 'The same total as your records.';
  if (countedTotal > 0) {
    return `${format.formatNumber(Math.abs(difference))} ${difference > 0 ? 'more' : 'fewer'} than your records.`;
  }
  return describeRemainder(countedTotal, format);
}

function RecountSheet({ group, heading }: GroupSheetProps) {
  const format = useFormat();
  const runCommand = useCommand({ isSingleUse: true });
  const form = useCountForm({ counts: pickCounts(group) }, { canBeEmpty: true });
  const message = `Recounted: ${describeFishCount(form.fishCount, format)}`;
  return (
    <CountSheet
      {...heading}
      form={form}
      groupCounts={group}
      summary={describeDifference(form.fishCount, group.total, format)}
      submitLabel="Save recount"
      onSubmit={(values) => runCommand(recountGroup, { groupId: group.id, ...values }, { message })}
    />
  );
}

export function RecountScreen({ route }: ScreenProps<'Recount'>) {
  return <GroupSheetLoader groupId={route.params.groupId} title="Recount" sheet={RecountSheet} />;
}
