import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useFormat } from '@/hooks/useFormat';
import { RANGES } from '@/lib/domain/limits';
import { BREEDING_EVENTS, type StoredStockGroup } from '@/lib/domain/schemas';
import { createNumberField } from '@/lib/utils/formFields';
import type { Formatter } from '@/lib/utils/formatter';

function createBroodSchema(format: Formatter) {
  return z
    .object({
      breedingGroupId: z.string().min(1, 'Choose the parents.'),
      secondGroupId: z.string().nullable(),
      tankId: z.string().min(1, 'Choose a tank.'),
      breedingEvent: z.enum(BREEDING_EVENTS),
      date: z.date().transform((date) => date.toISOString()),
      count: createNumberField(format, { ...RANGES.fishCount, isInteger: true }),
    })
    .refine(({ breedingEvent, count }) => breedingEvent !== 'fryCount' || count !== null, {
      path: ['count'],
      message: 'Enter how many fry you counted.',
    });
}

export function useBroodForm(parent: StoredStockGroup | undefined) {
  return useForm({
    resolver: zodResolver(createBroodSchema(useFormat())),
    defaultValues: {
      breedingGroupId: parent?.id ?? '',
      secondGroupId: null,
      tankId: parent?.tankId ?? '',
      breedingEvent: 'eggs',
      date: new Date(),
      count: '',
    },
  });
}
