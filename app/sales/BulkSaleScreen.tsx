import { useMemo, useRef } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import type { ScreenProps } from '@/app/navigation/routes';
import { BagCard } from '@/components/sales/BagCard';
import { SaleNoteFields } from '@/components/sales/SaleNoteFields';
import { MissingRecordSheet } from '@/components/stock/MissingRecord';
import { Button } from '@/components/ui/Button';
import { FormDateField } from '@/components/ui/FormControls';
import { MessageView } from '@/components/ui/MessageView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { waitForDoubleTapWindow } from '@/hooks/doubleTap';
import { useNewSaleForm, type NewSaleForm } from '@/hooks/sales/useNewSaleForm';
import { getTankName } from '@/hooks/stock/wording';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords } from '@/hooks/useRecords';
import { findGroup, type StockGroup } from '@/lib/domain/stock/selectors';

const TITLE = 'Mark sold';
/** The bags are not virtualized, so that an invalid one can always be focused. */
const MAX_GROUP_COUNT = 50;

/** Subscribes to the bags separately, so that a keystroke does not render every card. */
function SellButton({ form: { control, getSubmitLabel, submitSale } }: { form: NewSaleForm }) {
  return (
    <Button label={getSubmitLabel(useWatch({ control, name: 'bags' }))} onPress={submitSale} />
  );
}

function BulkSaleSheet({ groups }: { groups: readonly StockGroup[] }) {
  const { formatCount } = useFormat();
  const records = useAllRecords();
  const form = useNewSaleForm(groups);
  const { control, formState, getValues, groupsById, setFocus } = form;
  const { fields: bags, insert, remove } = useFieldArray({ control, name: 'bags' });
  const isRemovingBag = useRef(false);

  /** The next bag's button moves under the finger, so a double tap must not reach it. */
  async function removeBag(index: number) {
    if (isRemovingBag.current) return;
    isRemovingBag.current = true;
    remove(index);
    await waitForDoubleTapWindow();
    isRemovingBag.current = false;
  }

  return (
    <SheetScreen
      title={TITLE}
      subtitle={`${formatCount(bags.length, 'bag')}, each recorded as its own sale`}
      isDirty={formState.isDirty}
      footer={<SellButton form={form} />}
    >
      {bags.map(({ id, groupId }, index) => {
        const group = groupsById.get(groupId);
        if (!group) {
          return (
            <Button
              key={id}
              variant="destructive"
              label={`Remove bag ${index + 1}: its group is gone`}
              onPress={() => remove(index)}
            />
          );
        }
        return (
          <BagCard
            key={id}
            control={control}
            setFocus={setFocus}
            bagIndex={index}
            group={group}
            tankName={getTankName(records, group.tankId)}
            onAddBag={() => insert(index + 1, getValues(`bags.${index}`), { shouldFocus: false })}
            onRemove={bags.length > 1 ? () => removeBag(index) : undefined}
            onFocusNext={
              index < bags.length - 1 ? () => setFocus(`bags.${index + 1}.price`) : undefined
            }
          />
        );
      })}
      <SectionHeader title="For all bags" />
      <FormDateField control={control} name="soldAt" label="Date" maximumDate={new Date()} />
      <SaleNoteFields control={control} channelName="channel" buyerNoteName="buyerNote" />
    </SheetScreen>
  );
}

export function BulkSaleScreen({ route }: ScreenProps<'BulkSale'>) {
  const { groupIds } = route.params;
  const records = useAllRecords();
  const groups = useMemo(
    () => groupIds.flatMap((groupId) => findGroup(records, groupId) ?? []),
    [groupIds, records]
  );

  if (groups.length === 0) return <MissingRecordSheet title={TITLE} noun="stock" />;
  if (groups.length <= MAX_GROUP_COUNT) return <BulkSaleSheet groups={groups} />;
  return (
    <SheetScreen title={TITLE}>
      <MessageView
        isPlain
        kind="error"
        title="Too many groups"
        message={`Sell from up to ${MAX_GROUP_COUNT} groups at a time. You selected ${groups.length}.`}
      />
    </SheetScreen>
  );
}
