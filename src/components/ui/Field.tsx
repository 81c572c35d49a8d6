import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Column } from './Layout';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
}

/** The label, hint and error around one input. */
export function Field({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <AppText variant="captionStrong" color="textSecondary">
          {label}
        </AppText>
      )}
      {children}
      {errorMessage ? (
        <AppText role="alert" variant="caption" color="red">
          {errorMessage}
        </AppText>
      ) : null}
      {hint ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.red },
});
