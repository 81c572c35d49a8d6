import { type ReactNode, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, type ColorToken, radii, spacing } from '../../theme';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  /** Adds a soft gradient in this colour, for hero and trend cards. */
  tint?: ColorToken;
  /** Makes the whole card one control, so it must then contain no other control. */
  onPress?(): unknown;
  accessibilityLabel?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

function TintLayer({ tint }: { tint: ColorToken }): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.tintLayer}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors[tint]} stopOpacity={0.18} />
            <Stop offset="1" stopColor={colors[tint]} stopOpacity={0.04} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export function Card({
  children,
  tint,
  onPress,
  accessibilityLabel,
  testID,
  style,
}: Props): ReactNode {
  const cardStyle = [styles.card, tint && styles.tinted, style];
  const content = (
    <>
      {tint && <TintLayer tint={tint} />}
      {children}
    </>
  );
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} testID={testID} onPress={onPress} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View testID={testID} style={cardStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'flex-start',
    gap: spacing.md,
    padding: spacing.base,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  tinted: { borderRadius: radii.hero, backgroundColor: colors.surface },
  tintLayer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
