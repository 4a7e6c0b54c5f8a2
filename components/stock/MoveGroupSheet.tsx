import { useNavigation } from '@react-navigation/native';
import GitFork from 'lucide-react-native/icons/git-fork';

import { Banner } from '@/components/ui/Banner';
import { FormChoiceField } from '@/components/ui/FormControls';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { useMoveForm } from '@/hooks/stock/useMoveForm';
import { AGE_CLASS_LABELS, describeFishCount, getTankName } from '@/hooks/stock/wording';
import { useCommand } from '@/hooks/useCommand';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords } from '@/hooks/useRecords';
import { sumCounts } from '@/lib/domain/stock/counts';
import { listJoinableGroups, moveStock } from '@/lib/domain/stock/moves';

import { FormCountSteppers } from './CountSteppers';
import { DestinationField } from './DestinationField';
import type { GroupSheetProps } from './GroupSheetLoader';
import { SheetSubmit } from './SheetSubmit';

/** Moves all or part of one group, as its own group or into a matching one. */
export function MoveGroupSheet({ group, heading }: GroupSheetProps) {
  const navigation = useNavigation();
  const format = useFormat();
  const records = useAllRecords();
  const runCommand = useCommand({ isSingleUse: true });
  const { control, formState, handleSubmit, setValue, values } = useMoveForm(group);
  const joinableGroups = listJoinableGroups(records, group, values.toTankId);
  const joinedGroup = joinableGroups.find(({ id }) => id === values.joinGroupId);
  const canJoinInOwnTank = listJoinableGroups(records, group, group.tankId).length > 0;
  const isOwnTank = values.toTankId === group.tankId;
  const fishCount = values.isWholeGroup ? group.total : sumCounts(values.counts);
  const fishText = describeFishCount(fishCount, format);

  const joinOptions = [
    ...(isOwnTank ? [] : [{ value: null, label: 'Keep separate' }]),
    ...joinableGroups.map(({ id, total, ageClass }) => ({
      value: id,
      label: `Join ${describeFishCount(total, format)} · ${AGE_CLASS_LABELS[ageClass]}`,
    })),
  ];

  function getSummary(): string | undefined {
    if (fishCount < group.total)
      return `${format.formatNumber(group.total - fishCount)} of ${format.formatNumber(group.total)} stay behind.`;
    return joinedGroup ? 'The emptied group is archived with its history.' : undefined;
  }

  const submitForm = handleSubmit(async (move) => {
    const message = `Moved ${fishText} to ${getTankName(records, move.toTankId)}`;
    if (await runCommand(moveStock, move, { message })) navigation.goBack();
  });

  return (
    <SheetScreen
      {...heading}
      isDirty={!values.isWholeGroup && !!formState.dirtyFields.counts}
      footer={
        <SheetSubmit label={`Move ${fishText}`} summary={getSummary()} onPress={submitForm} />
      }
    >
      <DestinationField
        control={control}
        name="toTankId"
        excludedTankId={canJoinInOwnTank ? undefined : group.tankId}
        onChange={() => setValue('joinGroupId', null)}
      />
      {group.total > 1 && (
        <FormChoiceField
          control={control}
          name="isWholeGroup"
          label="How many"
          options={[
            { value: true, label: `All ${format.formatNumber(group.total)}` },
            { value: false, label: 'Some' },
          ]}
        />
      )}
      {!values.isWholeGroup && (
        <FormCountSteppers control={control} name="counts" rules={{ available: group }} />
      )}
      {joinableGroups.length > 0 && (
        <FormChoiceField
          control={control}
          name="joinGroupId"
          label="That tank already has these fish"
          options={joinOptions}
        />
      )}
      {joinedGroup && joinedGroup.broodId !== group.broodId && (
        <Banner
          icon={GitFork}
          title="These groups have different lineages"
          message="The group you join keeps its own lineage, and the moved fish take it on. Keep them separate to keep both."
        />
      )}
    </SheetScreen>
  );
}
