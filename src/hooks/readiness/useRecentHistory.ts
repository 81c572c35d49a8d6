import { useMemo } from 'react';
import type { DateKey } from '../../domain/common/dates';
import type { BiometricDay } from '../../domain/health/schemas';
import { getRecentStartDate } from '../../domain/readiness/baselines';
import { buildHistory, type History } from '../../domain/readiness/history';
import { usePlayerToday } from '../common/usePlayers';
import { combineStatuses, type QueryStatus, type RecordsResult } from '../common/useRecords';
import { useBiometricDays } from '../health/useBiometricDays';
import { useUnresolvedInjuries } from '../injuries/useUnresolvedInjuries';
import { useWithheldNoteDates } from '../safety/useWithheldNotes';
import { useSchedule } from '../training/useSchedule';
import { useRecentWellnessLogs } from './useWellnessLog';

export interface RecentHistory {
  history: History;
  today: DateKey;
  status: QueryStatus;
}

export function useRecentBiometricDays(playerId: string): RecordsResult<BiometricDay> {
  return useBiometricDays(playerId, getRecentStartDate(usePlayerToday(playerId)), 'recent');
}

/** Reads every input of the player's last 7 days, including writes that are still queued. */
export function useRecentHistory(playerId: string): RecentHistory {
  const today = usePlayerToday(playerId);
  const logs = useRecentWellnessLogs(playerId);
  const days = useRecentBiometricDays(playerId);
  const injuries = useUnresolvedInjuries(playerId);
  const schedule = useSchedule(playerId, today);
  // Only a player's account has withheld notes, and a player views no other player.
  const withheldNoteDates = useWithheldNoteDates();
  const history = useMemo(
    () =>
      buildHistory({
        wellnessLogs: logs.records,
        biometricDays: days.records,
        unresolvedInjuries: injuries.records,
        sessions: schedule.sessions,
        firstSessionDate: schedule.firstSessionDate,
        withheldNoteDates,
      }),
    [logs.records, days.records, injuries.records, schedule, withheldNoteDates],
  );
  return { history, today, status: combineStatuses(logs, days, injuries, schedule) };
}
