import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText, Icon, type IconSource, Touchable } from '../ui';

interface Props {
  icon: IconSource;
  label: string;
  onPress(): unknown;
  role?: 'button' | 'radio' | 'switch';
  isSelected?: boolean;
}

/** An icon over a short label. Buttons in a row share its width. */
export function ToolbarButton({
  icon,
  label,
  onPress,
  role = 'button',
  isSelected = false,
}: Props): ReactNode {
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected]}
    >
      <Icon icon={icon} color={color} />
      <AppText variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: 2,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.accentFill },
});
