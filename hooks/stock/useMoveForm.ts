import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { Counts } from '@/lib/domain/schemas';
import { pickOneFish } from '@/lib/domain/stock/counts';
import type { StockMove } from '@/lib/domain/stock/moves';
import type { StockGroup } from '@/lib/domain/stock/selectors';

import { findCountsError } from './countRules';

export const DESTINATION_SCHEMA = z.object({ toTankId: z.string().min(1, 'Choose a tank.') });

function createMoveSchema(group: StockGroup) {
  return DESTINATION_SCHEMA.extend({
    isWholeGroup: z.boolean(),
    counts: z.custom<Counts>(),
    joinGroupId: z.string().nullable(),
  }).transform(({ toTankId, isWholeGroup, counts, joinGroupId }, context): StockMove => {
    const countsError = !isWholeGroup && findCountsError(counts, { available: group });
    if (countsError) context.addIssue({ code: 'custom', path: ['counts'], message: countsError });
    if (toTankId === group.tankId && !joinGroupId) {
      context.addIssue({
        code: 'custom',
        path: ['joinGroupId'],
        message: 'Choose the group to join.',
      });
    }
    return {
      groupId: group.id,
      toTankId,
      counts: isWholeGroup ? undefined : counts,
      joinGroupId: joinGroupId ?? undefined,
    };
  });
}

export function useMoveForm(group: StockGroup) {
  const form = useForm({
    resolver: zodResolver(createMoveSchema(group)),
    defaultValues: {
      toTankId: '',
      isWholeGroup: true,
      counts: pickOneFish(group),
      joinGroupId: null,
    },
  });
  const [toTankId, isWholeGroup, counts, joinGroupId] = useWatch({
    control: form.control,
    name: ['toTankId', 'isWholeGroup', 'counts', 'joinGroupId'],
  });
  return { ...form, values: { toTankId, isWholeGroup, counts, joinGroupId } };
}
