import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimePickerProps, DateTimePickerService } from '../../services/core';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

function Picker({ label, onChange, ...pickerProps }: DateTimePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[pickerProps.mode] : 'default'}
      themeVariant="dark"
      style={styles.picker}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export const dateTimePicker: DateTimePickerService = {
  presentation: Platform.OS === 'ios' ? 'inline' : 'dialog',
  Picker,
};

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
