import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { FormCountSteppers } from '@/components/stock/CountSteppers';
import { GroupSheetLoader, type GroupSheetProps } from '@/components/stock/GroupSheetLoader';
import { SheetSubmit } from '@/components/stock/SheetSubmit';
import { FormSelectField } from '@/components/ui/FormControls';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { useSexAndMoveForm } from '@/hooks/breeding/useSexAndMoveForm';
import { useTankChoices } from '@/hooks/stock/useTankChoices';
import { describeCounts, describeFishCount } from '@/hooks/stock/wording';
import { useCommand } from '@/hooks/useCommand';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords } from '@/hooks/useRecords';
import { findSexedSplit, sexAndMove, SEXES, type Sex } from '@/lib/domain/breeding/sexAndMove';
import { sumCounts } from '@/lib/domain/stock/counts';

const DESTINATION_LABELS: Record<Sex, string> = { male: 'Males go to', female: 'Females go to' };

function SexAndMoveSheet({ group, heading }: GroupSheetProps) {
  const navigation = useNavigation();
  const format = useFormat();
  const records = useAllRecords();
  const runCommand = useCommand({ isSingleUse: true });
  const { control, formState, handleSubmit, rules, counts, tankIds } = useSexAndMoveForm(group);
  const otherTanks = useTankChoices(group.tankId);
  const tankOptions = useMemo(
    () => [{ value: group.tankId, label: 'Stay in this tank' }, ...otherTanks],
    [group.tankId, otherTanks]
  );
  const sexedCount = sumCounts(counts);
  const remainingCount = group.unsexed - sexedCount;
  const summary =
    remainingCount >= 0
      ? `${format.formatNumber(remainingCount)} of ${format.formatNumber(group.unsexed)} left unsexed.`
      : undefined;

  function describeJoin(sex: Sex): string | undefined {
    const split = findSexedSplit(records, group, sex, tankIds[sex]);
    return split && `They join the ${describeCounts(split, format)} from this group.`;
  }

  const submitForm = handleSubmit(async (input) => {
    const message = `Sexed ${describeCounts(counts, format)}`;
    if (await runCommand(sexAndMove, input, { message })) navigation.goBack();
  });

  return (
    <SheetScreen
      {...heading}
      isDirty={formState.isDirty}
      footer={
        <SheetSubmit
          label={`Sex and move ${sexedCount > 0 ? describeFishCount(sexedCount, format) : 'fish'}`}
          summary={summary}
          onPress={submitForm}
        />
      }
    >
      <FormCountSteppers control={control} name="counts" rules={rules} />
      {SEXES.map((sex) => (
        <FormSelectField
          key={sex}
          control={control}
          name={`tankIds.${sex}`}
          label={DESTINATION_LABELS[sex]}
          placeholder="Choose a tank"
          hint={describeJoin(sex)}
          options={tankOptions}
        />
      ))}
    </SheetScreen>
  );
}

export function SexAndMoveScreen({ route }: ScreenProps<'SexAndMove'>) {
  return (
    <GroupSheetLoader groupId={route.params.groupId} title="Sex and move" sheet={SexAndMoveSheet} />
  );
}
