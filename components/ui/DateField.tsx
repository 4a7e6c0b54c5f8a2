import { set } from 'date-fns/set';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';

import { AppIcon } from './AppIcon';
import { Button } from './Button';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { IconButton } from './IconButton';
import { ModalSheet } from './ModalSheet';
import { PickerButton } from './PickerButton';

type PickerMode = 'date' | 'time';

export interface DateFieldProps extends FieldProps {
  value: Date | null;
  onChange: (value: Date) => void;
  /** Adds a button that clears an optional date. */
  onClear?: () => void;
  hasTime?: boolean;
  minimumDate?: Date;
  maximumDate?: Date;
  placeholder?: string;
}

function combineDayAndTime(day: Date, time: Date): Date {
  return set(day, { hours: time.getHours(), minutes: time.getMinutes() });
}

interface OpenPickerProps extends Pick<
  DateFieldProps,
  'label' | 'value' | 'onChange' | 'minimumDate' | 'maximumDate'
> {
  mode: PickerMode;
  onClose: () => void;
}

function OpenPicker({
  label,
  mode,
  value,
  onChange,
  onClose,
  minimumDate,
  maximumDate,
}: OpenPickerProps) {
  const { DatePicker } = useServices();
  const [openedAt] = useState(() => new Date());
  const displayedDate = value ?? openedAt;

  function changeDate(date: Date) {
    if (mode === 'time') return onChange(combineDayAndTime(displayedDate, date));
    // The retained time of day can exceed a limit that falls on the picked day.
    const combinedDate = combineDayAndTime(date, displayedDate);
    if (minimumDate && combinedDate < minimumDate) return onChange(minimumDate);
    onChange(maximumDate && combinedDate > maximumDate ? maximumDate : combinedDate);
  }

  const picker = (
    <DatePicker
      mode={mode}
      value={displayedDate}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      accessibilityLabel={label}
      onChange={changeDate}
      onClose={onClose}
    />
  );
  // The Android picker is a dialog and needs no container.
  if (Platform.OS === 'android') return picker;

  function acceptDisplayedDate() {
    if (!value) onChange(displayedDate);
    onClose();
  }

  return (
    <ModalSheet
      isVisible
      title={label}
      isContentDraggable={false}
      onClose={onClose}
      footer={<Button label="Done" onPress={acceptDisplayedDate} />}
    >
      <View className="items-center">{picker}</View>
    </ModalSheet>
  );
}

export function DateField({
  value,
  onChange,
  onClear,
  hasTime,
  minimumDate,
  maximumDate,
  placeholder = 'Not set',
  ...field
}: DateFieldProps) {
  const { formatDay, formatTime } = useFormat();
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);
  const timeLabel = `${field.label} time`;

  return (
    <FieldFrame {...field}>
      <View className={`flex-row items-center gap-2 ${hasTime ? 'flex-wrap' : ''}`}>
        <PickerButton
          label={field.label}
          text={value ? formatDay(value) : placeholder}
          isPlaceholder={!value}
          hasError={!!field.error}
          leading={<AppIcon icon={Calendar} size={18} />}
          onPress={() => setOpenMode('date')}
        />
        {hasTime && value && (
          <PickerButton
            label={timeLabel}
            text={formatTime(value)}
            hasError={!!field.error}
            leading={<AppIcon icon={Clock} size={18} />}
            onPress={() => setOpenMode('time')}
          />
        )}
        {onClear && value && (
          <IconButton icon={X} label={`Clear ${field.label}`} onPress={onClear} />
        )}
      </View>
      {openMode && (
        <OpenPicker
          label={openMode === 'time' ? timeLabel : field.label}
          mode={openMode}
          onClose={() => setOpenMode(null)}
          {...{ value, onChange, minimumDate, maximumDate }}
        />
      )}
    </FieldFrame>
  );
}
