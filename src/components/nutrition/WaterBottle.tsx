import { type ReactNode, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, tones } from '../../theme';

const WIDTH = 84;
const HEIGHT = 156;
const BORDER_WIDTH = 2;
const WAVE_HEIGHT = 8;
const FILL_DURATION_MS = 450;
const WATER_PATH = `M0 4Q21 -3 42 4T${WIDTH} 4V${HEIGHT + WAVE_HEIGHT}H0z`;
const SCALE_PATH = [0.25, 0.5, 0.75].map(level => `M${WIDTH - 16} ${HEIGHT * level}h16`).join('');

/** A decorative bottle. State its figure in text beside it. */
export function WaterBottle({ fillFraction }: { fillFraction: number }): ReactNode {
  const offset = HEIGHT - fillFraction * (HEIGHT + WAVE_HEIGHT);
  const [translateY] = useState(() => new Animated.Value(offset));
  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: offset,
      duration: FILL_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY, offset]);
  return (
    <View aria-hidden style={styles.bottle}>
      <View style={styles.spout} />
      <View style={styles.cap} />
      <View style={styles.body}>
        <Animated.View style={{ transform: [{ translateY }] }}>
          <Svg width={WIDTH} height={HEIGHT + WAVE_HEIGHT}>
            <Path d={WATER_PATH} fill={colors.water} />
          </Svg>
        </Animated.View>
        <View style={StyleSheet.absoluteFill}>
          <Svg width={WIDTH} height={HEIGHT}>
            <Path d={SCALE_PATH} stroke={colors.text} strokeOpacity={0.35} strokeWidth={2} />
            <Path
              d={`M14 28V${HEIGHT - 22}`}
              stroke={colors.text}
              strokeOpacity={0.18}
              strokeWidth={6}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bottle: { alignItems: 'center', gap: 2 },
  spout: { width: 16, height: 10, borderRadius: 3, backgroundColor: colors.textSecondary },
  cap: { width: 46, height: 14, borderRadius: 5, backgroundColor: colors.slate },
  body: {
    width: WIDTH + 2 * BORDER_WIDTH,
    height: HEIGHT + 2 * BORDER_WIDTH,
    borderRadius: 18,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.slate,
    backgroundColor: tones.water.background,
    overflow: 'hidden',
  },
});
