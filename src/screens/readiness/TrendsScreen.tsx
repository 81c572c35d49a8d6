import { type ReactNode, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { TrendCard } from '../../components/readiness/TrendCard';
import {
  AppText,
  ChoiceField,
  type IconSource,
  ListGroup,
  ListRow,
  Screen,
  Section,
} from '../../components/ui';
import {
  DEFAULT_TREND_DAY_COUNT,
  formatTrendMean,
  TREND_DAY_COUNTS,
  type TrendName,
} from '../../domain/readiness/trends';
import { useAccount } from '../../hooks/common/useAccount';
import { usePlayerSummary } from '../../hooks/common/usePlayers';
import { useLoadTrend, useMetricTrends, useReadinessTrend } from '../../hooks/readiness/useTrends';
import type { ScreenProps } from '../../routes';

const TREND_ICONS: Record<TrendName, IconSource> = {
  readiness: 'gauge',
  load: 'ball',
  sleepMin: 'moon',
  hrvMs: 'pulse',
  restingHr: 'heart',
  steps: 'flag',
  activeKcal: 'sun',
  vo2Max: 'chart',
};
const PERIOD_OPTIONS = TREND_DAY_COUNTS.map(value => ({ value, label: `${value} days` }));

export function TrendsScreen({ route, navigation }: ScreenProps<'Trends'>): ReactNode {
  const { playerId, trendName } = route.params;
  const isOwn = useAccount().userId === playerId;
  const summary = usePlayerSummary(playerId).record;
  const scrollRef = useRef<ScrollView>(null);
  const [dayCount, setDayCount] = useState(DEFAULT_TREND_DAY_COUNT);
  const results = [
    useReadinessTrend(playerId, dayCount),
    useLoadTrend(playerId, dayCount),
    ...useMetricTrends(playerId, dayCount),
  ];
  const selectedResult = results.find(({ trend }) => trend.name === trendName) ?? results[0];

  function selectTrend(name: TrendName): void {
    navigation.setParams({ trendName: name });
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen
      title="Trends"
      subtitle={isOwn ? undefined : summary?.displayName}
      scrollRef={scrollRef}
    >
      <ChoiceField
        label="Period"
        isLabelHidden
        layout="fill"
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      <TrendCard key={selectedResult.trend.name} {...selectedResult} />
      <Section title={`Averages over ${dayCount} days`}>
        <ListGroup>
          {results.map(({ trend, status }) => (
            <ListRow
              key={trend.name}
              icon={TREND_ICONS[trend.name]}
              tone={trend === selectedResult.trend ? 'water' : 'neutral'}
              title={trend.label}
              trailing={
                <AppText color="textSecondary">
                  {status === 'ready' ? (formatTrendMean(trend) ?? 'No data') : '–'}
                </AppText>
              }
              onPress={() => selectTrend(trend.name)}
            />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
