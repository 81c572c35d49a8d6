import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors, spacing, textVariants } from '../../theme';
import { AppText } from './AppText';
import { Field, type FieldProps, fieldStyles } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onChange' | 'style'> {
  value: string;
  onChange(text: string): void;
  unit?: string;
  /** A control inside the box, such as "Show password". */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  onChange,
  unit,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} errorMessage={errorMessage}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(errorMessage) && fieldStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          {...inputProps}
          onChangeText={onChange}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {unit ? (
          <AppText color="textMuted" style={styles.unit}>
            {unit}
          </AppText>
        ) : null}
        {accessory}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: spacing.md,
    fontSize: textVariants.subheading.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, maxHeight: 180, textAlignVertical: 'top' },
  unit: { paddingRight: spacing.md },
});
