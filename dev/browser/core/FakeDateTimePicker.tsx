import type { CSSProperties, ReactNode } from 'react';
import { toDateKey, toLocalDate, toTimeOfDay } from '../../../src/domain/common/dates';
import type { DateTimePickerProps } from '../../../src/services/core';

const INPUT_STYLE: CSSProperties = {
  padding: 12,
  font: '20px system-ui',
  borderRadius: 12,
  border: 0,
};

export function FakeDateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={`Pick ${label}`}
      style={INPUT_STYLE}
      defaultValue={mode === 'date' ? toDateKey(value) : toTimeOfDay(value)}
      min={minimumDate && toDateKey(minimumDate)}
      max={maximumDate && toDateKey(maximumDate)}
      onChange={({ target }) => {
        if (target.value && target.validity.valid) {
          onChange(
            mode === 'date'
              ? toLocalDate(target.value, '12:00')
              : toLocalDate(toDateKey(value), target.value),
          );
        }
      }}
    />
  );
}
