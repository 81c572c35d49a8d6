import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme';

const WIDTH = 140;
const HEIGHT = 28;
const INSET = 2;

/** A decorative line. A null value is a gap, and a value between two gaps is a dot. */
export function Sparkline({ values }: { values: readonly (number | null)[] }): ReactNode {
  const knownValues = values.filter(value => value !== null);
  if (knownValues.length < 2) {
    return null;
  }
  const min = Math.min(...knownValues);
  const span = Math.max(...knownValues) - min;
  const commands = values.map((value, index) => {
    if (value === null) {
      return '';
    }
    const x = INSET + (index / (values.length - 1)) * (WIDTH - 2 * INSET);
    const y = HEIGHT - INSET - (span ? (value - min) / span : 0.5) * (HEIGHT - 2 * INSET);
    return (values[index - 1] ?? null) === null ? `M${x} ${y}h0.1` : `L${x} ${y}`;
  });
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path
          d={commands.join('')}
          fill="none"
          stroke={colors.water}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
