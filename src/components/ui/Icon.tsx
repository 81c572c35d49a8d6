import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, type ColorToken } from '../../theme';
import { ICON_PATHS, type IconName } from './iconPaths';

/** A shared icon, or the path of one that only a single feature uses. */
export type IconSource = IconName | { path: string; isFilled?: boolean };

interface Props {
  icon: IconSource;
  size?: number;
  color?: ColorToken;
}

export function Icon({ icon, size = 22, color = 'textSecondary' }: Props): ReactNode {
  const { path, isFilled } =
    typeof icon === 'string' ? { path: ICON_PATHS[icon], isFilled: false } : icon;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={path}
          fill={isFilled ? colors[color] : 'none'}
          stroke={colors[color]}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
