import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, type ColorToken, radii, spacing, tones } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'textOnAccent',
  secondary: 'text',
  destructive: 'red',
  text: 'accent',
} as const;

interface Props {
  label: string;
  onPress(): unknown;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconSource;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  isPending?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a row with its siblings. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel,
  isPending,
  isDisabled,
  isFlexible,
}: Props): ReactNode {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      style={[styles.button, styles[variant], isFlexible && styles.flexible]}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} size={20} color={color} />
      )}
      <AppText
        variant={variant === 'primary' ? 'subheading' : 'bodyStrong'}
        color={color}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<Props, 'label' | 'onPress' | 'isDisabled'> {
  icon: IconSource;
  color?: ColorToken;
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled,
  color = 'text',
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.iconButton}>
      <Icon icon={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.sm,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  flexible: { flexGrow: 1, flexShrink: 1 },
  primary: {
    minHeight: 52,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  secondary: { backgroundColor: tones.neutral.background },
  destructive: { backgroundColor: tones.red.background },
  text: { paddingHorizontal: spacing.sm },
  iconButton: { alignItems: 'center' },
});
