import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useFormat } from '@/hooks/useFormat';
import { MAX_FISH_COUNT, MAX_LABEL_LENGTH, MAX_NOTES_LENGTH } from '@/lib/domain/limits';
import { AGE_CLASSES } from '@/lib/domain/schemas';
import { NO_FISH, pickCounts } from '@/lib/domain/stock/counts';
import type { StockGroup } from '@/lib/domain/stock/selectors';
import { parseDate, toCalendarDate } from '@/lib/utils/dates';
import type { Formatter } from '@/lib/utils/formatter';
import {
  createMoneyField,
  createNumberField,
  createRequiredTextField,
  createTextField,
} from '@/lib/utils/formFields';

import { createCountsField, type CountRules } from './countRules';

function createGroupSchema(format: Formatter, rules: CountRules) {
  return z.object({
    tankId: z.string().min(1, 'Choose a tank.'),
    commonName: createRequiredTextField(MAX_LABEL_LENGTH, 'Enter the species.'),
    scientificName: createTextField(MAX_LABEL_LENGTH).transform((name) => name || null),
    speciesRef: z.string().nullable(),
    variant: createTextField(MAX_LABEL_LENGTH),
    counts: createCountsField(rules),
    ageClass: z.enum(AGE_CLASSES),
    bornAt: z.date().transform(toCalendarDate).nullable(),
    source: createTextField(MAX_LABEL_LENGTH),
    costEach: createMoneyField(format),
    askingPrice: createMoneyField(format),
    listForSale: z.boolean(),
    saleQuantity: createNumberField(format, { min: 1, max: MAX_FISH_COUNT, isInteger: true }),
    notes: createTextField(MAX_NOTES_LENGTH),
  });
}

type GroupSchema = ReturnType<typeof createGroupSchema>;
export type GroupFormValues = z.output<GroupSchema>;
export type GroupForm = ReturnType<typeof useGroupForm>;

function getDefaultValues(
  tankId: string,
  group: StockGroup | undefined,
  format: Formatter
): z.input<GroupSchema> {
  return {
    tankId,
    commonName: group?.commonName ?? '',
    scientificName: group?.scientificName ?? '',
    speciesRef: group?.speciesRef ?? null,
    variant: group?.variant ?? '',
    counts: pickCounts(group ?? NO_FISH),
    ageClass: group?.ageClass ?? 'adult',
    bornAt: group?.bornAt ? parseDate(group.bornAt) : null,
    source: group?.source ?? '',
    costEach: format.formatInput(group?.costEach),
    askingPrice: format.formatInput(group?.askingPrice),
    listForSale: group?.listForSale ?? false,
    saleQuantity: format.formatInput(group?.saleQuantity),
    notes: group?.notes ?? '',
  };
}

/** `tankId` is empty until the keeper chooses a tank. `group` is undefined for a new group. */
export function useGroupForm(tankId: string, group: StockGroup | undefined) {
  const format = useFormat();
  const rules: CountRules = { canBeEmpty: group?.status === 'archived' };
  const form = useForm({
    resolver: zodResolver(createGroupSchema(format, rules)),
    defaultValues: getDefaultValues(tankId, group, format),
  });
  const resetForNextGroup = () =>
    form.reset(getDefaultValues(form.getValues('tankId'), undefined, format));
  return { ...form, rules, resetForNextGroup };
}
