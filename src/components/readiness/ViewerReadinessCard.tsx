import type { ReactNode } from 'react';
import { getFirstName } from '../../domain/common/format';
import { getDayStatus } from '../../domain/readiness/dayStatus';
import { RECOMMENDATION_LABELS } from '../../domain/readiness/labels';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useNow } from '../../hooks/common/useClock';
import { usePlayerSummary, usePlayerToday } from '../../hooks/common/usePlayers';
import { useSchedule } from '../../hooks/training/useSchedule';
import { QueryState } from '../ui';
import { OvertrainingCard } from './OvertrainingCard';
import { RecentNotes } from './RecentNotes';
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
          day.recommendation ? RECOMMENDATION_LABELS[day.recommendation] : 'No log yet today'
        }
        emptyMessage={`The score appears when ${getFirstName(summary.displayName)} logs how they feel.`}
      >
        <RecentNotes playerId={playerId} today={day.date} />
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
