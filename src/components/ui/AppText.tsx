import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, type ColorToken, type TextVariant, textVariants } from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: Props): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...textVariants,
  base: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
