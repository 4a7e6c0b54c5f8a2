import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Egg from 'lucide-react-native/icons/egg';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import HeartCrack from 'lucide-react-native/icons/heart-crack';
import Mars from 'lucide-react-native/icons/mars';
import Plus from 'lucide-react-native/icons/plus';
import Tally5 from 'lucide-react-native/icons/tally-5';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Venus from 'lucide-react-native/icons/venus';
import VenusAndMars from 'lucide-react-native/icons/venus-and-mars';

import type { Tone } from '@/components/ui/theme';
import type { Gender, StockAdjustment } from '@/lib/domain/schemas';

interface Appearance {
  icon: LucideIcon;
  tone: Tone;
}

export const GENDER_APPEARANCES: Record<Gender, Appearance> = {
  male: { icon: Mars, tone: 'blue' },
  female: { icon: Venus, tone: 'pink' },
  unsexed: { icon: CircleDashed, tone: 'gray' },
};

/** For a count event and for the action that records it. */
export const EVENT_APPEARANCES: Record<
  StockAdjustment['reason'] | 'sale' | 'saleUndo',
  Appearance
> = {
  added: { icon: Plus, tone: 'cyan' },
  born: { icon: Egg, tone: 'violet' },
  loss: { icon: HeartCrack, tone: 'red' },
  genderChange: { icon: VenusAndMars, tone: 'pink' },
  transfer: { icon: ArrowRightLeft, tone: 'blue' },
  move: { icon: ArrowRightLeft, tone: 'blue' },
  recount: { icon: Tally5, tone: 'amber' },
  sale: { icon: HandCoins, tone: 'green' },
  saleUndo: { icon: Undo2, tone: 'gray' },
};
