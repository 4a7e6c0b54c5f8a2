import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { FormTextField } from '@/components/ui/FormControls';

interface SuggestionFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  suggestions: readonly string[];
}

/** An optional text field with chips that fill it. */
export function SuggestionField<Values extends FieldValues, Output>({
  suggestions,
  ...props
}: SuggestionFieldProps<Values, Output>) {
  const { field } = useController({ control: props.control, name: props.name });
  return (
    <View className="gap-2">
      <FormTextField {...props} placeholder="Optional" />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              isToggle
              isSelected={suggestion === field.value}
              onPress={() => field.onChange(suggestion === field.value ? '' : suggestion)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
