import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ROW_CLASS, RowContent } from './ListRow';
import type { Tone } from './theme';

const THUMB_TRAVEL = 20;

function SwitchTrack({ isOn }: { isOn: boolean }) {
  const thumbStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }] }),
    [isOn]
  );
  return (
    <View className={`w-[50px] rounded-full p-[3px] ${isOn ? 'bg-primary' : 'bg-outline'}`}>
      <Animated.View style={[{ width: 24 }, thumbStyle]}>
        <View className={`size-6 rounded-full ${isOn ? 'bg-on-primary' : 'bg-white'}`} />
      </Animated.View>
    </View>
  );
}

export interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  description?: string;
  icon?: LucideIcon;
  tone?: Tone;
  isDisabled?: boolean;
  /** Removes the padding, for use among fields in a padded card or sheet. */
  isFlush?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({
  label,
  value,
  onChange,
  description,
  icon,
  tone,
  isDisabled,
  isFlush,
}: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={`active:opacity-70 ${isFlush ? 'min-h-11 flex-row items-center gap-3' : ROW_CLASS} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <RowContent
        title={label}
        subtitle={description}
        icon={icon}
        tone={tone}
        trailing={<SwitchTrack isOn={value} />}
      />
    </Pressable>
  );
}
