import { formatSurvival, NO_VALUE } from '@/hooks/breeding/wording';
import { useFormat } from '@/hooks/useFormat';
import type { BroodStatistics } from '@/lib/domain/breeding/statistics';

import { FigureRow } from './FigureRow';

export function BroodFigures({ statistics }: { statistics: BroodStatistics }) {
  const format = useFormat();
  const { broodCount, averageSize, averageSurvival, averageIntervalDays } = statistics;
  const formatAverage = (value: number | undefined) =>
    value === undefined ? NO_VALUE : format.formatNumber(value, 0);
  const survival =
    averageSurvival === undefined ? NO_VALUE : formatSurvival(averageSurvival, format);
  return (
    <FigureRow
      figures={[
        { label: broodCount === 1 ? 'Brood' : 'Broods', value: format.formatNumber(broodCount) },
        { label: 'Avg. size', value: formatAverage(averageSize) },
        { label: 'Survival', value: survival },
        { label: 'Days apart', value: formatAverage(averageIntervalDays) },
      ]}
    />
  );
}
