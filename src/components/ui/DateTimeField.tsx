import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  type DateKey,
  type TimeOfDay,
  toDateKey,
  toLocalDate,
  toTimeOfDay,
} from '../../domain/common/dates';
import { formatDate } from '../../domain/common/format';
import { useServices } from '../../hooks/common/useServices';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Button, IconButton } from './Button';
import { Field, type FieldProps, fieldStyles } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

/** A date without a daylight-saving change, on which every time of day exists. */
const TIME_REFERENCE_DATE = '2024-01-10';

interface ValueProps<Value> extends FieldProps {
  value: Value | null;
  onChange(value: Value): void;
  /** Makes the field optional by adding a clear button. */
  onClear?(): void;
}

interface PickerFieldProps extends Omit<ValueProps<Date>, 'value'> {
  mode: 'date' | 'time';
  valueText: string | null;
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

function PickerField({
  mode,
  valueText,
  initialValue,
  minimumDate,
  maximumDate,
  onChange,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const { Picker, presentation } = useServices().dateTimePicker;
  const [draft, setDraft] = useState<Date | null>(null);
  const { label } = fieldProps;
  const closePicker = (): void => setDraft(null);
  const confirmValue = (value: Date): void => {
    closePicker();
    onChange(value);
  };
  const pickerProps = { mode, label, minimumDate, maximumDate, onDismiss: closePicker };

  return (
    <Field {...fieldProps}>
      <View style={[fieldStyles.box, Boolean(fieldProps.errorMessage) && fieldStyles.invalid]}>
        <Touchable
          aria-label={`${label}: ${valueText ?? 'not set'}`}
          onPress={() => {
            Keyboard.dismiss();
            setDraft(initialValue);
          }}
          style={styles.value}
        >
          <Icon icon={mode === 'date' ? 'calendar' : 'clock'} size={20} />
          <AppText color={valueText ? 'text' : 'textMuted'}>{valueText ?? 'Not set'}</AppText>
        </Touchable>
        {onClear && valueText !== null && (
          <IconButton icon="close" label={`Clear ${label}`} color="textMuted" onPress={onClear} />
        )}
      </View>
      {draft && presentation === 'dialog' && (
        <Picker {...pickerProps} value={draft} onChange={confirmValue} />
      )}
      {draft && presentation === 'inline' && (
        <Sheet title={label} onClose={closePicker}>
          <Picker {...pickerProps} value={draft} onChange={setDraft} />
          <Button label={`Set ${mode}`} onPress={() => confirmValue(draft)} />
        </Sheet>
      )}
    </Field>
  );
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  ...props
}: ValueProps<DateKey> & { minDate?: DateKey; maxDate?: DateKey }): ReactNode {
  return (
    <PickerField
      {...props}
      mode="date"
      valueText={value && formatDate(value)}
      initialValue={toLocalDate(value ?? minDate ?? toDateKey(Date.now()), '12:00')}
      minimumDate={minDate ? toLocalDate(minDate) : undefined}
      maximumDate={maxDate ? toLocalDate(maxDate, '23:59') : undefined}
      onChange={date => onChange(toDateKey(date))}
    />
  );
}

export function TimeField({
  value,
  onChange,
  defaultTime = '16:00',
  ...props
}: ValueProps<TimeOfDay> & { defaultTime?: TimeOfDay }): ReactNode {
  return (
    <PickerField
      {...props}
      mode="time"
      valueText={value}
      initialValue={toLocalDate(TIME_REFERENCE_DATE, value ?? defaultTime)}
      onChange={date => onChange(toTimeOfDay(date))}
    />
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.sm,
  },
});
