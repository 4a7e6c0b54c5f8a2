import Egg from 'lucide-react-native/icons/egg';

import { Pill } from '@/components/ui/Pill';
import { describeProgress } from '@/hooks/breeding/wording';
import { useToday } from '@/hooks/logs/useToday';
import { useFormat } from '@/hooks/useFormat';
import { useAreLogsLoaded, useRecords } from '@/hooks/useRecords';
import { listOpenBroodsInTank } from '@/lib/domain/breeding/selectors';
import type { Brood } from '@/lib/domain/schemas';

function BroodProgressPill({ brood }: { brood: Brood }) {
  const format = useFormat();
  const today = useToday();
  const areLogsLoaded = useAreLogsLoaded();
  const progress = useRecords((records) => describeProgress(records, brood, today, format));
  return <Pill tone="violet" icon={Egg} label={areLogsLoaded ? progress : 'Brood'} />;
}

/** The progress of a tank's open brood, or their number when there are several. */
export function TankBroodPill({ tankId }: { tankId: string }) {
  const broods = useRecords((records) => listOpenBroodsInTank(records, tankId));
  const [brood] = broods;
  if (!brood) return null;
  if (broods.length === 1) return <BroodProgressPill brood={brood} />;
  return <Pill tone="violet" icon={Egg} label={`${broods.length} broods`} />;
}
