import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { FormDateField } from '@/components/ui/FormControls';
import { SheetScreen } from '@/components/ui/SheetScreen';
import type { CountChangeValues, CountForm } from '@/hooks/stock/useCountForm';
import type { RecordChanges } from '@/lib/domain/records';
import type { Counts } from '@/lib/domain/schemas';

import { FormCountSteppers } from './CountSteppers';
import { SheetSubmit } from './SheetSubmit';
import { SuggestionField } from './SuggestionField';

interface CountSheetProps {
  title: string;
  subtitle?: string;
  form: CountForm;
  submitLabel: string;
  summary?: string;
  /** Rendered in the footer, where it is visible at any scroll position. */
  banner?: ReactNode;
  /** The sheet closes when this resolves with changes. */
  onSubmit: (values: CountChangeValues) => Promise<RecordChanges | null>;
  groupCounts?: Counts;
  areCountsHidden?: boolean;
  noteSuggestions?: readonly string[];
  /** Rendered above the steppers. */
  header?: ReactNode;
  /** Rendered below the note. */
  children?: ReactNode;
}

/** A sheet that records or edits an adjustment: its counts, date and note. */
export function CountSheet({
  title,
  subtitle,
  form: { control, formState, handleSubmit, rules },
  submitLabel,
  summary,
  banner,
  onSubmit,
  groupCounts,
  areCountsHidden = false,
  noteSuggestions = [],
  header,
  children,
}: CountSheetProps) {
  const navigation = useNavigation();
  const submitForm = handleSubmit(async (values) => {
    if (await onSubmit(values)) navigation.goBack();
  });
  return (
    <SheetScreen
      title={title}
      subtitle={subtitle}
      isDirty={formState.isDirty}
      footer={
        <>
          {banner}
          <SheetSubmit label={submitLabel} summary={summary} onPress={submitForm} />
        </>
      }
    >
      {header}
      {!areCountsHidden && (
        <FormCountSteppers
          control={control}
          name="counts"
          rules={rules}
          groupCounts={groupCounts}
        />
      )}
      <FormDateField control={control} name="date" label="Date" maximumDate={new Date()} />
      <SuggestionField control={control} name="note" label="Note" suggestions={noteSuggestions} />
      {children}
    </SheetScreen>
  );
}
