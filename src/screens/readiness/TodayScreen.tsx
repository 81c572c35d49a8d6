import { memo, type ReactNode } from 'react';
import { ParentRequestList } from '../../components/academy/ParentRequestList';
import { HealthBanner } from '../../components/health/HealthBanner';
import { OwnInjurySection } from '../../components/injuries/OwnInjurySection';
import { NutritionTodayCard } from '../../components/nutrition/NutritionTodayCard';
import { OvertrainingCard } from '../../components/readiness/OvertrainingCard';
import { TodayHero } from '../../components/readiness/TodayHero';
import { WatchMetricsSection } from '../../components/readiness/WatchMetricsSection';
import { UnansweredPlayCard } from '../../components/training/UnansweredPlayCard';
import { UpcomingSection } from '../../components/training/UpcomingSection';
import { Button, QueryState, Screen } from '../../components/ui';
import type { DateKey } from '../../domain/common/dates';
import { formatDate, getFirstName } from '../../domain/common/format';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useToday } from '../../hooks/common/useClock';
import { useCurrentUser } from '../../hooks/common/useUser';
import { useTodayReadiness } from '../../hooks/readiness/useTodayReadiness';
import { useSchedule } from '../../hooks/training/useSchedule';
import type { ScreenProps } from '../../routes';

/** Subscribes apart from the screen, so that a saved log renders only these cards. */
function ReadinessCards({ playerId }: { playerId: string }): ReactNode {
  const navigation = useAppNavigation();
  const readiness = useTodayReadiness();
  const { day, status } = readiness;
  const schedule = useSchedule(playerId, day.date);
  const isHeroPending = status === 'loading' && day.score === null;
  // The hero also shows when a query failed, because logging must work without the server.
  return (
    <>
      {!isHeroPending && <TodayHero readiness={readiness} schedule={schedule} />}
      <QueryState status={status} shimmerHeights={isHeroPending ? [216, 72] : [72]}>
        <OvertrainingCard
          day={day}
          evidence={day.signals.map(signal => signal.formatEvidence('your'))}
          schedule={schedule}
          onPress={() => navigation.navigate('Trends', { playerId, trendName: 'load' })}
        />
      </QueryState>
    </>
  );
}

const TodayCards = memo(({ playerId, today }: { playerId: string; today: DateKey }): ReactNode => (
  <>
    <ReadinessCards playerId={playerId} />
    <ParentRequestList />
    <UnansweredPlayCard today={today} />
    <HealthBanner />
    <UpcomingSection today={today} />
    <NutritionTodayCard playerId={playerId} />
    <OwnInjurySection />
    <WatchMetricsSection playerId={playerId} today={today} />
  </>
));

export function TodayScreen({ navigation }: ScreenProps<'Today'>): ReactNode {
  const { id: playerId, displayName } = useCurrentUser();
  const today = useToday();
  return (
    <Screen
      title={`Hi, ${getFirstName(displayName)}`}
      subtitle={formatDate(today)}
      headerAction={
        <Button
          variant="text"
          icon="chart"
          label="Trends"
          onPress={() => navigation.navigate('Trends', { playerId })}
        />
      }
    >
      <TodayCards playerId={playerId} today={today} />
    </Screen>
  );
}
