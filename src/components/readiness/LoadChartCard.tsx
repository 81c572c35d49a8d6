import type { ReactNode } from 'react';
import { DEFAULT_TREND_DAY_COUNT } from '../../domain/readiness/trends';
import { useLoadTrend } from '../../hooks/readiness/useTrends';
import { TrendCard } from './TrendCard';

export function LoadChartCard({ playerId }: { playerId: string }): ReactNode {
  return (
    <TrendCard {...useLoadTrend(playerId, DEFAULT_TREND_DAY_COUNT)} linkedPlayerId={playerId} />
  );
}
