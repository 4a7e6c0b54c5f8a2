import Droplets from 'lucide-react-native/icons/droplets';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Pill } from '@/components/ui/Pill';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { formatDaysAgo, formatReading } from '@/lib/domain/logs/readingText';
import { findBadReading, getCareSummary } from '@/lib/domain/logs/selectors';
import { findTank } from '@/lib/domain/tanks/selectors';

/** A latest reading that is out of range, or else the days since the last water change. */
export function CareStatusPill({ tankId }: { tankId: string }) {
  const format = useFormat();
  const now = useNow();
  const tank = useRecords((records) => findTank(records, tankId));
  const summary = useRecords((records) => getCareSummary(records, tankId));

  const badReading = tank && findBadReading(tank, summary);
  if (badReading) {
    const label = formatReading(format, badReading);
    return (
      <Pill
        tone="amber"
        icon={TriangleAlert}
        label={label}
        accessibilityLabel={`${label}, out of range`}
      />
    );
  }
  if (!summary.lastWaterChange) return null;
  const label = `Changed ${formatDaysAgo(format, summary.lastWaterChange.date, now)}`;
  return <Pill tone="cyan" icon={Droplets} label={label} />;
}
