import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { CODE_LENGTH } from '../../domain/account/credentials';
import { useAction } from '../../hooks/common/useAction';
import { colors, spacing, textVariants } from '../../theme';
import { Button, Column, ErrorBanner, Field, fieldStyles, useToast } from '../ui';

const LABEL = `${CODE_LENGTH}-digit code`;

interface Props {
  value: string;
  errorMessage?: string;
  onChange(text: string): void;
  onSubmit(): unknown;
  onResend(): Promise<unknown>;
}

/** Has no `maxLength`, which would cut a pasted "123 456" short. */
export function CodeField({ value, errorMessage, onChange, onSubmit, onResend }: Props): ReactNode {
  const showToast = useToast();
  const [isFocused, setIsFocused] = useState(false);
  const resend = useAction(async () => {
    await onResend();
    onChange('');
    showToast('New code sent');
  });
  return (
    <Column gap="xs">
      <Field label={LABEL} errorMessage={errorMessage}>
        <TextInput
          aria-label={LABEL}
          autoComplete="one-time-code"
          autoFocus={value === ''}
          inputMode="numeric"
          keyboardAppearance="dark"
          maxFontSizeMultiplier={1.4}
          selectionColor={colors.accent}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            fieldStyles.box,
            styles.input,
            isFocused && fieldStyles.focused,
            Boolean(errorMessage) && fieldStyles.invalid,
          ]}
        />
      </Field>
      <Button
        variant="text"
        label="Send a new code"
        isPending={resend.isPending}
        onPress={resend.runAction}
      />
      <ErrorBanner message={resend.errorMessage} />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    paddingVertical: spacing.md,
    fontSize: textVariants.headline.fontSize,
    fontWeight: textVariants.headline.fontWeight,
    letterSpacing: spacing.md,
    textAlign: 'center',
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
