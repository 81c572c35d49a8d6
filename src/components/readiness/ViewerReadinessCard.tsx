import type { ReactNode } from 'react';
import { getFirstName } from '../../domain/common/format';
import { getDayStatus } from '../../domain/readiness/dayStatus';
import { buildGuidance } from '../../domain/readiness/guidance';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useNow } from '../../hooks/common/useClock';
import { usePlayerSummary, usePlayerToday } from '../../hooks/common/usePlayers';
import { useSchedule } from '../../hooks/training/useSchedule';
import { QueryState } from '../ui';
import { OvertrainingCard } from './OvertrainingCard';
import { RecentLogDetails } from './RecentLogDetails';
import { RecommendationCard } from './RecommendationCard';

/** A player's day for a coach or parent, from the summary that the server keeps. */
export function ViewerReadinessCard({ playerId }: { playerId: string }): ReactNode {
  const navigation = useAppNavigation();
  const { record: summary, status } = usePlayerSummary(playerId);
  const schedule = useSchedule(playerId, usePlayerToday(playerId));
  const nowMs = useNow();
  if (!summary) {
    return <QueryState status={status} shimmerHeights={[150]} />;
  }
  const day = getDayStatus(summary, nowMs);
  return (
    <>
      <RecommendationCard
        day={day}
        headline={
          day.recommendation
            ? buildGuidance(day.recommendation, schedule, day.date).headline
            : 'No log yet today'
        }
        emptyMessage={`The score appears when ${getFirstName(summary.displayName)} logs how they feel.`}
      >
        <RecentLogDetails playerId={playerId} today={day.date} />
      </RecommendationCard>
      <OvertrainingCard
        day={day}
        evidence={day.evidence}
        schedule={schedule}
        onPress={() => navigation.navigate('Trends', { playerId, trendName: 'load' })}
      />
    </>
  );
}
