import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { SuggestionField } from '@/components/stock/SuggestionField';
import { FormTextField } from '@/components/ui/FormControls';
import { useRecords } from '@/hooks/useRecords';
import { selectChannels } from '@/lib/domain/sales/selectors';
import { normalizeText } from '@/lib/utils/text';

const DEFAULT_CHANNELS = ['Club auction', 'Local shop', 'Online', 'Friend'];
const MAX_CHANNEL_SUGGESTIONS = 6;

interface SaleNoteFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  channelName: FieldPath<Values>;
  buyerNoteName: FieldPath<Values>;
}

/** The channel, with the most used ones as suggestions, and the buyer note. */
export function SaleNoteFields<Values extends FieldValues, Output>({
  control,
  channelName,
  buyerNoteName,
}: SaleNoteFieldsProps<Values, Output>) {
  const usedChannels = useRecords(selectChannels).slice(0, MAX_CHANNEL_SUGGESTIONS);
  const usedKeys = new Set(usedChannels.map(normalizeText));
  const suggestions = [
    ...usedChannels,
    ...DEFAULT_CHANNELS.filter((channel) => !usedKeys.has(normalizeText(channel))),
  ].slice(0, MAX_CHANNEL_SUGGESTIONS);
  return (
    <>
      <SuggestionField
        control={control}
        name={channelName}
        label="Channel"
        suggestions={suggestions}
      />
      <FormTextField
        control={control}
        name={buyerNoteName}
        label="Buyer note"
        placeholder="Optional"
      />
    </>
  );
}
