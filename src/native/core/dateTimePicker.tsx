import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimePickerProps, DateTimePickerService } from '../../services/core';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

function InlinePicker({ label, onChange, ...pickerProps }: DateTimePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display={IOS_DISPLAYS[pickerProps.mode]}
      themeVariant="dark"
      style={styles.picker}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Opens once. The library's component reopens on each new callback, which resets the selection. */
function DialogPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onDismiss,
}: DateTimePickerProps): null {
  const handleChange = useEffectEvent(onChange);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onDismiss,
      onValueChange: (_event, date) => handleChange(date),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
}

export const dateTimePicker: DateTimePickerService =
  Platform.OS === 'ios'
    ? { presentation: 'inline', Picker: InlinePicker }
    : { presentation: 'dialog', Picker: DialogPicker };

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
