import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';
import { BAND_LABELS } from '../../domain/readiness/labels';
import type { DayStatus } from '../../domain/readiness/schemas';
import { colors } from '../../theme';
import { AppText } from '../ui';

const RING_SIZE = 116;
const RING_THICKNESS = 10;

export function ReadinessRing({ score, band }: Pick<DayStatus, 'score' | 'band'>): ReactNode {
  const color = band ?? 'textMuted';
  return (
    <View
      accessible
      role="img"
      aria-label={band ? `Readiness ${score}, ${BAND_LABELS[band]}` : 'No readiness score yet'}
    >
      <Circle
        aria-hidden
        animated={false}
        size={RING_SIZE}
        thickness={RING_THICKNESS}
        borderWidth={0}
        strokeCap="round"
        progress={(score ?? 0) / 100}
        color={colors[band ?? 'transparent']}
        unfilledColor={colors.borderStrong}
        fill={colors.transparent}
      />
      <View style={[StyleSheet.absoluteFill, styles.labels]}>
        <AppText variant="display" color={band ? 'text' : color} maxFontSizeMultiplier={1}>
          {score ?? '–'}
        </AppText>
        <AppText variant="overline" color={color} maxFontSizeMultiplier={1.2}>
          {band ? BAND_LABELS[band] : 'No score'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ labels: { alignItems: 'center', justifyContent: 'center' } });
