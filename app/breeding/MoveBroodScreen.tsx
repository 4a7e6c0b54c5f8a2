import type { ScreenProps } from '@/app/navigation/routes';
import { MissingRecordSheet } from '@/components/stock/MissingRecord';
import { OptionList } from '@/components/ui/OptionList';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { useTankChoices } from '@/hooks/stock/useTankChoices';
import { getTankName } from '@/hooks/stock/wording';
import { useCommand } from '@/hooks/useCommand';
import { useAllRecords } from '@/hooks/useRecords';
import { moveBrood } from '@/lib/domain/breeding/commands';
import { findBrood } from '@/lib/domain/breeding/selectors';

const TITLE = 'Move brood';

export function MoveBroodScreen({ route, navigation }: ScreenProps<'MoveBrood'>) {
  const { broodId } = route.params;
  const records = useAllRecords();
  const runCommand = useCommand({ isSingleUse: true });
  const brood = findBrood(records, broodId);
  const options = useTankChoices(brood?.tankId);
  if (!brood) return <MissingRecordSheet title={TITLE} noun="brood" />;

  async function moveToTank(tankId: string) {
    const message = `Brood moved to ${getTankName(records, tankId)}`;
    if (await runCommand(moveBrood, { broodId, tankId }, { message })) navigation.goBack();
  }

  return (
    <SheetScreen isList title={TITLE} subtitle="The parents stay where they are.">
      <OptionList options={options} emptyMessage="Add another tank first" onSelect={moveToTank} />
    </SheetScreen>
  );
}
