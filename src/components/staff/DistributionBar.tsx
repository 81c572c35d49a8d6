import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../domain/common/format';
import { colors, type ColorToken, radii, spacing } from '../../theme';
import { AppText, Column, Row } from '../ui';

interface Props {
  segments: { label: string; count: number; color: ColorToken }[];
}

/** A stacked bar with a legend. Segments with a count of 0 are left out. */
export function DistributionBar({ segments }: Props): ReactNode {
  const visibleSegments = segments.filter(({ count }) => count > 0);
  return (
    <Column gap="sm">
      <Row aria-hidden gap="xs">
        {visibleSegments.map(({ label, count, color }) => (
          <View
            key={label}
            style={[styles.swatch, { flexGrow: count, backgroundColor: colors[color] }]}
          />
        ))}
      </Row>
      <Row isWrapping gap="xs">
        {visibleSegments.map(({ label, count, color }) => (
          <Row key={label} gap="xs" style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <AppText variant="caption" color="textSecondary">
              {`${formatNumber(count)} ${label}`}
            </AppText>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  swatch: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  legendItem: { paddingRight: spacing.xs },
});
