import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText, Avatar, Column, Icon, Touchable } from '../ui';

interface Props {
  displayName: string;
  subtitle: string;
  isChecked: boolean;
  onToggle(): void;
}

export function PlayerCheckRow({ displayName, subtitle, isChecked, onToggle }: Props): ReactNode {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onToggle} style={styles.row}>
      <Avatar displayName={displayName} tone={isChecked ? 'green' : 'neutral'} />
      <Column isFlexible gap="none">
        <AppText variant="bodyStrong">{displayName}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Icon icon="check" size={16} color="textOnAccent" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.sm,
  },
  box: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
});
