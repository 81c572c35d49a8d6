import type { ReactNode } from 'react';
import { DEFAULT_TREND_DAY_COUNT } from '../../domain/readiness/trends';
import { useReadinessTrend } from '../../hooks/readiness/useTrends';
import { TrendCard } from './TrendCard';

export function ReadinessTrendCard({ playerId }: { playerId: string }): ReactNode {
  return (
    <TrendCard
      {...useReadinessTrend(playerId, DEFAULT_TREND_DAY_COUNT)}
      linkedPlayerId={playerId}
    />
  );
}
