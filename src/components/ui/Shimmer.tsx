import { type ReactNode, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';

const PULSE_DURATION_MS = 700;

export function Shimmer({ heights = [160, 72, 72] }: { heights?: number[] }): ReactNode {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const timings = [0.4, 1].map(toValue =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    const animation = Animated.loop(Animated.sequence(timings));
    animation.start();
    return () => animation.stop();
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.container, { opacity }]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  block: { borderRadius: radii.card, backgroundColor: colors.card },
});
