import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useToneColors, type Tone } from './theme';

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon: Glyph, tone = 'gray', size = 40 }: IconCircleProps) {
  const { color, backgroundColor } = useToneColors(tone);
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      <Glyph color={color} size={Math.round(size * 0.48)} />
    </View>
  );
}
