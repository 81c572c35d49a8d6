import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '../../theme';

const SURFACE_PATH = 'M110 0h170l190 420H-80z';
const LINE_PATH =
  'M110 0L-80 420M280 0l190 420M131 0L-11 420M259 0l142 420M51 130h288M46 252h298M114 50h162M195 50v202';

/** A court seen from behind the baseline. It fades into the background at both ends. */
export function CourtBackdrop(): ReactNode {
  const gradientId = useId();
  const gradient = `url(#${gradientId})`;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 390 420" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0} />
            <Stop offset="0.45" stopColor={colors.accent} stopOpacity={0.2} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={SURFACE_PATH} fill={gradient} opacity={0.3} />
        <Path d={LINE_PATH} fill="none" stroke={gradient} strokeWidth={1.5} />
      </Svg>
    </View>
  );
}
