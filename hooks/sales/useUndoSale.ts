import { useCallback } from 'react';

import { describeFishCount } from '@/hooks/stock/wording';
import { useCommand } from '@/hooks/useCommand';
import { useFormat } from '@/hooks/useFormat';
import { undoSale } from '@/lib/domain/sales/commands';
import type { Sale } from '@/lib/domain/schemas';
import { sumCounts } from '@/lib/domain/stock/counts';

export function useUndoSale() {
  const runCommand = useCommand();
  const format = useFormat();
  return useCallback(
    (sale: Sale) =>
      runCommand(
        undoSale,
        { saleId: sale.id },
        { message: `Sale undone, ${describeFishCount(sumCounts(sale), format)} back in stock` }
      ),
    [format, runCommand]
  );
}
