import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';

import { Pill } from '@/components/ui/Pill';
import type { ReadingStatus } from '@/lib/domain/logs/readings';

export const STATUS_APPEARANCES = {
  inRange: { label: 'In range', tone: 'green', icon: Check },
  low: { label: 'Too low', tone: 'amber', icon: ArrowDown },
  high: { label: 'Too high', tone: 'amber', icon: ArrowUp },
} as const;

export function ReadingStatusPill({ status }: { status: ReadingStatus }) {
  return status === 'unrated' ? null : <Pill {...STATUS_APPEARANCES[status]} />;
}
