import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { CountSheet } from '@/components/stock/CountSheet';
import { MissingRecordSheet } from '@/components/stock/MissingRecord';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { BAR_MAX_FONT_SCALE } from '@/components/ui/layout';
import { describeError } from '@/hooks/errorMessages';
import { useCountForm } from '@/hooks/stock/useCountForm';
import { ADJUSTMENT_LABELS, describeAdjustment } from '@/hooks/stock/wording';
import { useCommand } from '@/hooks/useCommand';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import type { StockAdjustment } from '@/lib/domain/schemas';
import {
  deleteAdjustment,
  getUnsignedCounts,
  updateAdjustment,
} from '@/lib/domain/stock/adjustments';
import { findSourceGender } from '@/lib/domain/stock/counts';
import { parseDate } from '@/lib/utils/dates';

const SUMMARIES: Partial<Record<StockAdjustment['reason'], string>> = {
  transfer: 'This changes both groups of the move.',
  move: 'Editing or deleting this doesn’t move the group back.',
};

function AdjustmentSheet({ adjustment }: { adjustment: StockAdjustment }) {
  const navigation = useNavigation();
  const format = useFormat();
  const runCommand = useCommand({ isSingleUse: true });
  const [errorMessage, setErrorMessage] = useState<string>();
  const { id: adjustmentId, reason, date, note } = adjustment;
  const description = useRecords((records) => describeAdjustment(records, adjustment, format));
  const sourceGender = reason === 'genderChange' ? findSourceGender(adjustment) : undefined;
  // `updateAdjustment` checks the counts against the history, so the form sets no upper bound.
  const form = useCountForm(
    { counts: getUnsignedCounts(adjustment), date: parseDate(date), note },
    {
      canBeEmpty: reason === 'recount',
      source: sourceGender && { gender: sourceGender, count: Infinity },
    }
  );
  const onError = (error: unknown) => setErrorMessage(describeError(error));

  async function deleteEntry() {
    const options = { message: 'Entry deleted', onError };
    if (await runCommand(deleteAdjustment, { adjustmentId }, options)) navigation.goBack();
  }

  return (
    <CountSheet
      title={`Edit ${ADJUSTMENT_LABELS[reason].toLowerCase()}`}
      subtitle={description}
      form={form}
      areCountsHidden={reason === 'move'}
      banner={
        errorMessage && (
          <Banner
            tone="red"
            title="Nothing was changed"
            message={errorMessage}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          />
        )
      }
      summary={SUMMARIES[reason]}
      submitLabel="Save changes"
      onSubmit={(values) =>
        runCommand(
          updateAdjustment,
          { adjustmentId, ...values },
          { message: 'Entry updated', onError }
        )
      }
    >
      <Button variant="destructive" icon={Trash} label="Delete entry" onPress={deleteEntry} />
    </CountSheet>
  );
}

export function AdjustmentFormScreen({ route }: ScreenProps<'AdjustmentForm'>) {
  const adjustment = useRecords((records) =>
    records.stockAdjustment.get(route.params.adjustmentId)
  );
  if (!adjustment || adjustment.deleted)
    return <MissingRecordSheet title="Edit entry" noun="entry" />;
  return <AdjustmentSheet key={adjustment.id} adjustment={adjustment} />;
}
