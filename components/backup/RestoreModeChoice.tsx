import { Pressable, View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { CheckMark } from '@/components/ui/Checkbox';
import { ROW_CLASS, RowContent } from '@/components/ui/ListRow';
import type { RestoreMode } from '@/lib/domain/restore';

const MODE_TEXTS: Record<RestoreMode, { title: string; subtitle: string }> = {
  merge: {
    title: 'Add what is missing',
    subtitle: 'Keeps everything that you’ve changed or deleted since.',
  },
  revert: {
    title: 'Go back to this backup',
    subtitle: 'Undoes everything since, on your synced devices too.',
  },
};

interface RestoreModeChoiceProps {
  modes: readonly RestoreMode[];
  value: RestoreMode;
  onChange: (mode: RestoreMode) => void;
}

export function RestoreModeChoice({ modes, value, onChange }: RestoreModeChoiceProps) {
  return (
    <View role="radiogroup" aria-label="How to restore">
      <RowGroup>
        {modes.map((mode) => (
          <Pressable
            key={mode}
            role="radio"
            aria-checked={mode === value}
            onPress={() => onChange(mode)}
            className={`${ROW_CLASS} active:bg-fill`}
          >
            <RowContent {...MODE_TEXTS[mode]} leading={<CheckMark isChecked={mode === value} />} />
          </Pressable>
        ))}
      </RowGroup>
    </View>
  );
}
