import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, type Tone, tones } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
      <AppText variant="captionStrong" color={tones[tone].foreground}>
        {label}
      </AppText>
    </View>
  );
}

export function IconBadge({
  icon,
  tone = 'neutral',
}: {
  icon: IconSource;
  tone?: Tone;
}): ReactNode {
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].background }]}>
      <Icon icon={icon} color={tones[tone].foreground} />
    </View>
  );
}

export function Avatar({
  displayName,
  tone = 'neutral',
}: {
  displayName: string;
  tone?: Tone;
}): ReactNode {
  const initials = displayName
    .split(/\s+/, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
  return (
    <View
      aria-hidden
      style={[styles.tile, styles.circle, { backgroundColor: tones[tone].background }]}
    >
      <AppText variant="captionStrong" color={tones[tone].foreground} maxFontSizeMultiplier={1}>
        {initials}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: 3,
    borderRadius: radii.control,
  },
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  circle: { borderRadius: radii.pill },
});
