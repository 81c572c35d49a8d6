import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateKey } from '../../domain/common/dates';
import { formatRelativeDate } from '../../domain/common/format';
import { formatLoadRatio } from '../../domain/readiness/signals';
import type { Trend } from '../../domain/readiness/trends';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import type { TrendResult } from '../../hooks/readiness/useTrends';
import { colors, spacing } from '../../theme';
import { AppText, Button, Card, Column, QueryState, Row } from '../ui';
import { CHART_HEIGHT, RANGE_OPACITY, TrendChart } from './TrendChart';

const EMPTY_MESSAGES: Partial<Record<Trend['name'], string>> = {
  readiness: 'No wellness logs in these days. Each log adds a point here.',
  load: 'No sessions in these days. Each logged session adds to the load.',
};
const EMPTY_METRIC_MESSAGE = 'No readings in these days. They come from a connected watch.';

function LegendItem({
  kind,
  label,
}: {
  kind: 'value' | 'reference' | 'range';
  label: string;
}): ReactNode {
  return (
    <Row style={styles.legendItem}>
      <View style={[styles.swatch, styles[kind]]} />
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Row>
  );
}

function TrendPlot({ trend }: { trend: Trend }): ReactNode {
  const { name, points, range, formatValue } = trend;
  const [width, setWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState<DateKey | null>(null);
  const knownPoints = points.filter(({ value }) => value !== null);
  const point = knownPoints.find(({ date }) => date === selectedDate) ?? knownPoints.at(-1);
  if (!point || point.value === null) {
    return <AppText color="textMuted">{EMPTY_MESSAGES[name] ?? EMPTY_METRIC_MESSAGE}</AppText>;
  }
  const { value, reference } = point;
  const dateText = formatRelativeDate(point.date, points[points.length - 1].date);
  return (
    <>
      <Column gap="none" testID={`trend-${name}-value`}>
        <AppText variant="title">{formatValue(value)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {reference
            ? `${dateText} · ${formatLoadRatio(value / reference)} times the usual ${formatValue(reference)}`
            : dateText}
        </AppText>
      </Column>
      <View style={styles.chart} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <TrendChart
            trend={trend}
            width={width}
            selectedIndex={points.indexOf(point)}
            onSelect={index => setSelectedDate(points[index].date)}
          />
        )}
      </View>
      {range && <LegendItem kind="range" label={range.label} />}
      {name === 'load' && (
        <Row isWrapping gap="md">
          <LegendItem kind="value" label="Last 7 days (acute)" />
          <LegendItem kind="reference" label="Usual week (chronic)" />
        </Row>
      )}
      <AppText variant="caption" color="textMuted">
        {trend.description}
      </AppText>
    </>
  );
}

interface Props extends TrendResult {
  /** Adds a link to all trends of this player. */
  linkedPlayerId?: string;
}

/** A chart under the value of its latest day, or of the day that is touched. */
export function TrendCard({ trend, status, linkedPlayerId }: Props): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card>
      <Row justify="space-between">
        <AppText role="heading" variant="overline" color="textMuted">
          {`${trend.label} · ${trend.points.length} days`}
        </AppText>
        {linkedPlayerId && (
          <View style={styles.action}>
            <Button
              variant="text"
              label="More"
              accessibilityLabel={`More about ${trend.label.toLowerCase()}`}
              onPress={() =>
                navigation.navigate('Trends', { playerId: linkedPlayerId, trendName: trend.name })
              }
            />
          </View>
        )}
      </Row>
      <QueryState status={status} shimmerHeights={[48, CHART_HEIGHT, 48]}>
        <TrendPlot trend={trend} />
      </QueryState>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { marginVertical: -spacing.md, marginRight: -spacing.sm },
  chart: { height: CHART_HEIGHT, marginHorizontal: -spacing.sm },
  legendItem: { flexShrink: 1 },
  swatch: { width: spacing.base, height: 3, borderRadius: 2 },
  value: { backgroundColor: colors.water },
  reference: { backgroundColor: colors.textMuted },
  range: { height: spacing.md, backgroundColor: colors.green, opacity: 2 * RANGE_OPACITY },
});
