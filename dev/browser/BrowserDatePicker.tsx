import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { createElement, type ChangeEvent } from 'react';

import type { DatePickerProps } from '@/lib/services/inputComponents';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDatePicker(props: DatePickerProps) {
  const { mode, value, minimumDate, maximumDate, accessibilityLabel, onChange } = props;
  const pattern = PATTERNS[mode];

  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    if (!target.value || !target.validity.valid) return;
    const date = parse(target.value, pattern, value);
    if (mode === 'date') date.setHours(value.getHours(), value.getMinutes());
    onChange(date);
  }

  return createElement('input', {
    type: mode,
    'aria-label': accessibilityLabel,
    defaultValue: lightFormat(value, pattern),
    min: mode === 'date' && minimumDate ? lightFormat(minimumDate, pattern) : undefined,
    max: mode === 'date' && maximumDate ? lightFormat(maximumDate, pattern) : undefined,
    onChange: handleChange,
    style: { font: '16px system-ui', padding: 12, borderRadius: 12, border: '1px solid gray' },
  });
}
