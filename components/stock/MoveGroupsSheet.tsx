import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';

import { SheetScreen } from '@/components/ui/SheetScreen';
import { useActiveGroups } from '@/hooks/stock/useActiveGroups';
import { DESTINATION_SCHEMA } from '@/hooks/stock/useMoveForm';
import { describeFishCount, getTankName } from '@/hooks/stock/wording';
import { useCommand } from '@/hooks/useCommand';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords } from '@/hooks/useRecords';
import { moveStockInBulk } from '@/lib/domain/stock/moves';
import { countFish } from '@/lib/domain/stock/selectors';

import { DestinationField } from './DestinationField';
import { MissingRecordSheet } from './MissingRecord';
import { SheetSubmit } from './SheetSubmit';

const TITLE = 'Move groups';

/** Moves whole groups to one tank. Those that are already in it are skipped. */
export function MoveGroupsSheet({ groupIds }: { groupIds: readonly string[] }) {
  const navigation = useNavigation();
  const format = useFormat();
  const records = useAllRecords();
  const groups = useActiveGroups(groupIds);
  const runCommand = useCommand({ isSingleUse: true });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(DESTINATION_SCHEMA),
    defaultValues: { toTankId: '' },
  });
  const toTankId = useWatch({ control, name: 'toTankId' });
  if (groups.length === 0) return <MissingRecordSheet title={TITLE} noun="stock" />;

  const movedGroups = groups.filter((group) => group.tankId !== toTankId);
  const movedText = format.formatCount(movedGroups.length, 'group');
  const skippedCount = groups.length - movedGroups.length;
  const [sourceTankId, ...otherTankIds] = new Set(groups.map((group) => group.tankId));

  const submitForm = handleSubmit(async () => {
    const moves = movedGroups.map((group) => ({ groupId: group.id, toTankId }));
    const message = `Moved ${movedText} to ${getTankName(records, toTankId)}`;
    if (await runCommand(moveStockInBulk, moves, { message })) navigation.goBack();
  });

  return (
    <SheetScreen
      title={TITLE}
      subtitle={`${format.formatCount(groups.length, 'group')} · ${describeFishCount(countFish(groups), format)}`}
      footer={
        <SheetSubmit
          label={`Move ${movedText}`}
          summary={
            skippedCount > 0
              ? `${format.formatCount(skippedCount, 'group is', 'groups are')} already there.`
              : 'Each stays its own group, with its history.'
          }
          onPress={submitForm}
        />
      }
    >
      <DestinationField
        control={control}
        name="toTankId"
        excludedTankId={otherTankIds.length === 0 ? sourceTankId : undefined}
      />
    </SheetScreen>
  );
}
