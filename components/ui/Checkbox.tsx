import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';

import { AppIcon } from './AppIcon';
import { useAsyncPress } from './useAsyncPress';

/** The non-interactive mark, for a row that is itself the checkbox. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  return (
    <View
      className={`size-[26px] items-center justify-center rounded-full border-2 ${isChecked ? 'border-primary bg-primary' : 'border-outline'}`}
    >
      {isChecked && <AppIcon icon={Check} color="onPrimary" size={15} strokeWidth={3} />}
    </View>
  );
}

interface CheckboxProps {
  /** The accessibility label. It is not displayed. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => unknown;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  const { handlePress } = useAsyncPress(() => onChange(!isChecked));
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={handlePress}
      className="size-11 items-center justify-center active:opacity-60"
    >
      <CheckMark isChecked={isChecked} />
    </Pressable>
  );
}
