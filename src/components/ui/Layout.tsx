import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';

interface Props extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: Props): ReactNode {
  const layout = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...viewProps} style={[layout, isFlexible && styles.flexible, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  isWrapping,
  style,
  ...props
}: Props & { isWrapping?: boolean }): ReactNode {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[styles.row, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
