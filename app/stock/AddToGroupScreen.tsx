import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { CountSheet } from '@/components/stock/CountSheet';
import { GroupSheetLoader, type GroupSheetProps } from '@/components/stock/GroupSheetLoader';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { useCountForm } from '@/hooks/stock/useCountForm';
import { describeFishCount } from '@/hooks/stock/wording';
import { useCommand } from '@/hooks/useCommand';
import { useFormat } from '@/hooks/useFormat';
import { addToGroup } from '@/lib/domain/stock/adjustments';
import { pickOneFish } from '@/lib/domain/stock/counts';

const REASON_OPTIONS = [
  { value: 'added', label: 'Bought or given' },
  { value: 'born', label: 'Born here' },
] as const;

function AddToGroupSheet({ group, heading }: GroupSheetProps) {
  const format = useFormat();
  const runCommand = useCommand({ isSingleUse: true });
  const [reason, setReason] = useState<'added' | 'born'>('added');
  const form = useCountForm({ counts: pickOneFish(group) }, {});
  const fishText = describeFishCount(form.fishCount, format);
  const totalText = describeFishCount(group.total + form.fishCount, format);
  return (
    <CountSheet
      {...heading}
      form={form}
      groupCounts={group}
      header={
        <ChoiceField
          label="Where from"
          isLabelHidden
          options={REASON_OPTIONS}
          value={reason}
          onChange={setReason}
        />
      }
      summary={form.fishCount > 0 ? `The group will have ${totalText}.` : undefined}
      submitLabel={`Add ${fishText}`}
      onSubmit={(values) =>
        runCommand(
          addToGroup,
          { groupId: group.id, reason, ...values },
          { message: `Added ${fishText}` }
        )
      }
    />
  );
}

export function AddToGroupScreen({ route }: ScreenProps<'AddToGroup'>) {
  return (
    <GroupSheetLoader groupId={route.params.groupId} title="Add to group" sheet={AddToGroupSheet} />
  );
}
