import { type ReactNode, useMemo } from 'react';
import type { DateKey } from '../../domain/common/dates';
import { indexByDay } from '../../domain/readiness/history';
import { listLatestMetrics } from '../../domain/readiness/latestMetrics';
import { type MetricName, METRICS } from '../../domain/readiness/metrics';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useRecentBiometricDays } from '../../hooks/readiness/useRecentHistory';
import { LastSyncLabel } from '../health/LastSyncLabel';
import { Row, Section, StatTile } from '../ui';
import { Sparkline } from './Sparkline';

const SPARKLINE_METRICS: MetricName[] = ['sleepMin', 'hrvMs', 'restingHr', 'steps'];

export function WatchMetricsSection({
  playerId,
  today,
}: {
  playerId: string;
  today: DateKey;
}): ReactNode {
  const navigation = useAppNavigation();
  const { records } = useRecentBiometricDays(playerId);
  const metrics = useMemo(() => listLatestMetrics(indexByDay(records), today), [records, today]);
  if (metrics.length === 0) {
    return null;
  }
  return (
    <Section title="From your watch">
      <Row isWrapping align="stretch">
        {metrics.map(({ name, amountText, caption, recentValues }) => (
          <StatTile
            key={name}
            testID={`metric-${name}`}
            label={METRICS[name].label}
            value={amountText}
            unit={METRICS[name].unit}
            caption={caption}
            onPress={() => navigation.navigate('Trends', { playerId, trendName: name })}
          >
            {SPARKLINE_METRICS.includes(name) && <Sparkline values={recentValues} />}
          </StatTile>
        ))}
      </Row>
      <LastSyncLabel />
    </Section>
  );
}
