import { useMemo } from 'react';
import { buildReadinessQuery } from '../../db/readiness';
import { buildSessionsQuery } from '../../db/sessions';
import { shiftDate } from '../../domain/common/dates';
import { getRecentStartDate, SCORE_WINDOW } from '../../domain/readiness/baselines';
import { buildHistory, indexByDay } from '../../domain/readiness/history';
import { METRIC_NAMES } from '../../domain/readiness/metrics';
import { computeReadinessScore, getMetricReadings } from '../../domain/readiness/score';
import {
  buildLoadTrend,
  buildMetricTrend,
  buildReadinessTrend,
  type Trend,
} from '../../domain/readiness/trends';
import { CHRONIC_DAY_COUNT } from '../../domain/training/load';
import { useAccount } from '../common/useAccount';
import { usePlayerSummary, usePlayerToday } from '../common/usePlayers';
import { type QueryStatus, useRecords } from '../common/useRecords';
import { useBiometricDays } from '../health/useBiometricDays';
import { useRecentBiometricDays } from './useRecentHistory';
import { useRecentWellnessLogs } from './useWellnessLog';

export interface TrendResult {
  trend: Trend;
  status: QueryStatus;
}

/** Reads the stored scores. The player's own recent ones are computed here, so a queued log shows. */
export function useReadinessTrend(playerId: string, dayCount: number): TrendResult {
  const today = usePlayerToday(playerId);
  const { records, status } = useRecords(
    buildReadinessQuery(playerId, shiftDate(today, 1 - dayCount), `trend${dayCount}`),
  );
  const logs = useRecentWellnessLogs(playerId, playerId === useAccount().userId).records;
  const biometricDays = useRecentBiometricDays(playerId).records;
  return useMemo(() => {
    const history = buildHistory({ biometricDays });
    const firstComputableDate = shiftDate(getRecentStartDate(today), SCORE_WINDOW.dayCount);
    const localScores = logs
      .filter(({ date }) => date >= firstComputableDate)
      .map(log => ({
        date: log.date,
        score: computeReadinessScore(log, getMetricReadings(history, log.date)).score,
      }));
    return {
      trend: buildReadinessTrend([...records, ...localScores], { today, dayCount }),
      status,
    };
  }, [records, logs, biometricDays, today, dayCount, status]);
}

export function useLoadTrend(playerId: string, dayCount: number): TrendResult {
  const today = usePlayerToday(playerId);
  const startDate = shiftDate(today, 2 - dayCount - CHRONIC_DAY_COUNT);
  const { records, status } = useRecords(
    buildSessionsQuery(playerId, { cacheName: `trend${dayCount}`, startDate, endDate: today }),
  );
  return useMemo(
    () => ({ trend: buildLoadTrend(records, { today, dayCount }), status }),
    [records, today, dayCount, status],
  );
}

export function useMetricTrends(playerId: string, dayCount: number): TrendResult[] {
  const today = usePlayerToday(playerId);
  const birthYear = usePlayerSummary(playerId).record?.birthYear ?? null;
  const recentStartDate = getRecentStartDate(today);
  const periodStartDate = shiftDate(today, 1 - dayCount);
  const [startDate, cacheName] =
    periodStartDate < recentStartDate
      ? [periodStartDate, `trend${dayCount}`]
      : [recentStartDate, 'recent'];
  const { records, status } = useBiometricDays(playerId, startDate, cacheName);
  return useMemo(() => {
    const index = indexByDay(records);
    return METRIC_NAMES.map(name => ({
      trend: buildMetricTrend(name, index, birthYear, { today, dayCount }),
      status,
    }));
  }, [records, birthYear, today, dayCount, status]);
}
