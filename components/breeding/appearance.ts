import type { LucideIcon } from 'lucide-react-native';
import Egg from 'lucide-react-native/icons/egg';
import Fish from 'lucide-react-native/icons/fish';
import FishSymbol from 'lucide-react-native/icons/fish-symbol';
import Heart from 'lucide-react-native/icons/heart';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { Tone } from '@/components/ui/theme';
import { BREEDING_EVENT_LABELS } from '@/lib/domain/logs/entryFields';
import { BREEDING_EVENTS, type BreedingEvent } from '@/lib/domain/schemas';

export const STAGE_APPEARANCES: Record<BreedingEvent, { icon: LucideIcon; tone: Tone }> = {
  spawn: { icon: Heart, tone: 'pink' },
  eggs: { icon: Egg, tone: 'violet' },
  hatch: { icon: Sparkles, tone: 'orange' },
  freeSwimming: { icon: FishSymbol, tone: 'cyan' },
  fryCount: { icon: Fish, tone: 'blue' },
};

export const EVENT_OPTIONS = BREEDING_EVENTS.map((value) => ({
  value,
  label: BREEDING_EVENT_LABELS[value],
}));
