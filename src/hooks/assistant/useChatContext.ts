import { useMemo } from 'react';
import type { ChatContext } from '../../domain/assistant/chat';
import { toEpochDay } from '../../domain/common/dates';
import { buildDailyLoads } from '../../domain/training/load';
import { usePlayerToday } from '../common/usePlayers';
import { useRecentReadiness } from '../readiness/useRecentReadiness';
import { useSchedule } from '../training/useSchedule';

/** Returns null until the player's week is known, so that missing data is never sent as rest days. */
export function useChatContext(playerId: string): ChatContext | null {
  const { days, status } = useRecentReadiness(playerId);
  const { sessions } = useSchedule(playerId, usePlayerToday(playerId));
  return useMemo(() => {
    const dailyLoads = buildDailyLoads(sessions);
    const contextDays = days.map(({ date, score, band, recommendation, loadRatio }) => ({
      date,
      score,
      band,
      recommendation,
      loadRatio,
      load: dailyLoads.get(toEpochDay(date)) ?? 0,
    }));
    return status === 'ready' ? { playerId, days: contextDays } : null;
  }, [playerId, days, status, sessions]);
}
