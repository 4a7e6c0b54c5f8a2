import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Egg from 'lucide-react-native/icons/egg';
import EggOff from 'lucide-react-native/icons/egg-off';
import Fish from 'lucide-react-native/icons/fish';
import FishSymbol from 'lucide-react-native/icons/fish-symbol';
import Heart from 'lucide-react-native/icons/heart';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { Tone } from '@/components/ui/theme';
import { BREEDING_EVENT_LABELS } from '@/lib/domain/logs/entryFields';
import { BREEDING_EVENTS, type Brood, type BreedingEvent } from '@/lib/domain/schemas';

interface Appearance {
  icon: LucideIcon;
  tone: Tone;
}

export const DONE_APPEARANCE: Appearance = { icon: Check, tone: 'green' };

const STAGE_APPEARANCES: Record<BreedingEvent, Appearance> = {
  spawn: { icon: Heart, tone: 'pink' },
  eggs: { icon: Egg, tone: 'violet' },
  hatch: { icon: Sparkles, tone: 'orange' },
  freeSwimming: { icon: FishSymbol, tone: 'cyan' },
  fryCount: { icon: Fish, tone: 'blue' },
};

export function getBroodAppearance(brood: Brood, stage: BreedingEvent): Appearance {
  if (brood.failed) return { icon: EggOff, tone: 'red' };
  return brood.closed ? DONE_APPEARANCE : STAGE_APPEARANCES[stage];
}

export const EVENT_OPTIONS = BREEDING_EVENTS.map((value) => ({
  value,
  label: BREEDING_EVENT_LABELS[value],
}));
