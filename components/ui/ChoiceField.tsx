import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Chip, ChipRow } from './Chip';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface ChoiceFieldProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceField<Value extends string | number | boolean | null>({
  options,
  value,
  onChange,
  ...field
}: ChoiceFieldProps<Value>) {
  return (
    <FieldFrame {...field}>
      <View role="radiogroup" aria-label={field.label}>
        <ChipRow isWrapping>
          {options.map((option) => (
            <Chip
              key={String(option.value)}
              label={option.label}
              icon={option.icon}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ChipRow>
      </View>
    </FieldFrame>
  );
}
