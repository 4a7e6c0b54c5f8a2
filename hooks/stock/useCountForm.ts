import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { MAX_NOTES_LENGTH } from '@/lib/domain/limits';
import type { Counts } from '@/lib/domain/schemas';
import { sumCounts } from '@/lib/domain/stock/counts';
import { toCalendarDate } from '@/lib/utils/dates';
import { createTextField } from '@/lib/utils/formFields';

import { createCountsField, type CountRules } from './countRules';

export interface CountChangeValues {
  counts: Counts;
  date: string;
  note: string;
}

export type CountForm = ReturnType<typeof useCountForm>;

/** The form of a sheet that records or edits an adjustment. */
export function useCountForm(
  defaults: { counts: Counts; date?: Date; note?: string },
  rules: CountRules
) {
  const schema = z.object({
    counts: createCountsField(rules),
    date: z.date().transform(toCalendarDate),
    note: createTextField(MAX_NOTES_LENGTH),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { date: new Date(), note: '', ...defaults },
  });
  const counts = useWatch({ control: form.control, name: 'counts' });
  return { ...form, rules, counts, fishCount: sumCounts(counts) };
}
