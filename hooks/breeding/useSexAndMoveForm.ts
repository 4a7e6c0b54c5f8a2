import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { createCountsField, type CountRules } from '@/hooks/stock/countRules';
import { SEXES, type SexAndMove } from '@/lib/domain/breeding/sexAndMove';
import { NO_FISH } from '@/lib/domain/stock/counts';
import type { StockGroup } from '@/lib/domain/stock/selectors';

function createSexAndMoveSchema(group: StockGroup, rules: CountRules) {
  return z
    .object({
      counts: createCountsField(rules),
      tankIds: z.object({ male: z.string(), female: z.string() }),
    })
    .transform(({ counts, tankIds }, context): SexAndMove => {
      for (const sex of SEXES) {
        if (counts[sex] > 0 && !tankIds[sex]) {
          context.addIssue({ code: 'custom', path: ['tankIds', sex], message: 'Choose a tank.' });
        }
      }
      return {
        groupId: group.id,
        male: { count: counts.male, tankId: tankIds.male },
        female: { count: counts.female, tankId: tankIds.female },
      };
    });
}

export function useSexAndMoveForm(group: StockGroup) {
  const rules: CountRules = { source: { gender: 'unsexed', count: group.unsexed } };
  const form = useForm({
    resolver: zodResolver(createSexAndMoveSchema(group, rules)),
    defaultValues: { counts: NO_FISH, tankIds: { male: '', female: '' } },
  });
  const [counts, tankIds] = useWatch({ control: form.control, name: ['counts', 'tankIds'] });
  return { ...form, rules, counts, tankIds };
}
