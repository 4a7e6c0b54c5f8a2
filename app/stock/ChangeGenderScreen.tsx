import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { CountSheet } from '@/components/stock/CountSheet';
import { GroupSheetLoader, type GroupSheetProps } from '@/components/stock/GroupSheetLoader';
import { AppText } from '@/components/ui/AppText';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { findCountsError } from '@/hooks/stock/countRules';
import { useCountForm } from '@/hooks/stock/useCountForm';
import { describeCounts, describeFishCount, describeGenderCount } from '@/hooks/stock/wording';
import { useCommand } from '@/hooks/useCommand';
import { useFormat } from '@/hooks/useFormat';
import { GENDERS, type Counts, type Gender } from '@/lib/domain/schemas';
import { changeGender } from '@/lib/domain/stock/adjustments';
import { addCounts, findLargestGender, NO_FISH } from '@/lib/domain/stock/counts';

function getDefaultCounts(fromGender: Gender): Counts {
  return { ...NO_FISH, [fromGender === 'male' ? 'female' : 'male']: 1 };
}

function ChangeGenderSheet({ group, heading }: GroupSheetProps) {
  const format = useFormat();
  const runCommand = useCommand({ isSingleUse: true });
  const [fromGender, setFromGender] = useState(
    group.unsexed > 0 ? 'unsexed' : findLargestGender(group)
  );
  const rules = { source: { gender: fromGender, count: group[fromGender] } };
  const form = useCountForm({ counts: getDefaultCounts(fromGender) }, rules);
  const resultCounts = addCounts(group, { ...form.counts, [fromGender]: -form.fishCount });
  const resultText = describeCounts(resultCounts, format);
  const sourceOptions = GENDERS.filter((gender) => group[gender] > 0).map((gender) => ({
    value: gender,
    label: describeGenderCount(gender, group[gender], format),
  }));

  function changeSource(gender: Gender) {
    setFromGender(gender);
    form.setValue('counts', getDefaultCounts(gender));
  }

  return (
    <CountSheet
      {...heading}
      form={form}
      groupCounts={group}
      header={
        <>
          <ChoiceField
            label="From"
            options={sourceOptions}
            value={fromGender}
            onChange={changeSource}
          />
          <AppText variant="label" className="-mb-1">
            To
          </AppText>
        </>
      }
      summary={
        findCountsError(form.counts, rules)
          ? undefined
          : `${resultText}. Still ${describeFishCount(group.total, format)}.`
      }
      submitLabel={`Change ${describeFishCount(form.fishCount, format)}`}
      onSubmit={({ counts, ...details }) =>
        runCommand(
          changeGender,
          { groupId: group.id, fromGender, toCounts: counts, ...details },
          { message: `Now ${resultText}` }
        )
      }
    />
  );
}

export function ChangeGenderScreen({ route }: ScreenProps<'ChangeGender'>) {
  return (
    <GroupSheetLoader
      groupId={route.params.groupId}
      title="Change gender"
      sheet={ChangeGenderSheet}
    />
  );
}
