import { listAverages } from '@/hooks/breeding/wording';
import { useFormat } from '@/hooks/useFormat';
import type { BroodStatistics } from '@/lib/domain/breeding/statistics';

import { FigureRow } from './FigureRow';

export function BroodFigures({ statistics }: { statistics: BroodStatistics }) {
  const format = useFormat();
  const { broodCount } = statistics;
  const count = {
    label: broodCount === 1 ? 'Brood' : 'Broods',
    value: format.formatNumber(broodCount),
  };
  return <FigureRow figures={[count, ...listAverages(statistics, format)]} />;
}
