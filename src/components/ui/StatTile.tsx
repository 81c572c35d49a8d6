import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Bar } from 'react-native-progress';
import { clampValue } from '../../domain/common/statistics';
import { colors, type ColorToken, spacing } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface Props {
  label: string;
  value: string;
  unit?: string;
  caption?: string;
  onPress?(): unknown;
  testID?: string;
  children?: ReactNode;
}

/** A large number. Tiles in `<Row isWrapping align="stretch">` lay out two to a line. */
export function StatTile({
  label,
  value,
  unit,
  caption,
  onPress,
  testID,
  children,
}: Props): ReactNode {
  return (
    <Card tint="slate" onPress={onPress} testID={testID} style={styles.tile}>
      <AppText variant="overline" color="textMuted">
        {label}
      </AppText>
      <AppText variant="title">
        {value}
        {unit ? <AppText variant="caption" color="textMuted">{` ${unit}`}</AppText> : null}
      </AppText>
      {caption ? (
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      ) : null}
      {children}
    </Card>
  );
}

/** A decorative bar. State its figure in text beside it. */
export function ProgressBar({
  fraction,
  color = 'accent',
}: {
  fraction: number;
  color?: ColorToken;
}): ReactNode {
  return (
    <Bar
      aria-hidden
      progress={clampValue(fraction, 0, 1)}
      animated={false}
      width={null}
      height={6}
      borderWidth={0}
      color={colors[color]}
      unfilledColor={colors.borderStrong}
    />
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '45%', gap: spacing.xs, padding: spacing.md },
});
