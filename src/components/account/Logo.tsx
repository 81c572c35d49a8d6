import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../theme';

/** A tennis ball inside an open readiness ring. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100" fill="none">
        <Circle
          cx={50}
          cy={50}
          r={45}
          fill={colors.background}
          stroke={colors.accentFill}
          strokeWidth={9}
        />
        <Path
          d="M50 5a45 45 0 1 1-42.3 29.6"
          stroke={colors.accent}
          strokeWidth={9}
          strokeLinecap="round"
        />
        <Circle cx={50} cy={50} r={28} fill={colors.accent} />
        <G transform="rotate(35 50 50)">
          <Path
            d="M29 29.5a25 25 0 0 1 0 41M71 29.5a25 25 0 0 0 0 41"
            stroke={colors.background}
            strokeWidth={3.6}
          />
        </G>
      </Svg>
    </View>
  );
}
