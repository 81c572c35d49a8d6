import { useMemo } from 'react';
import { listDates, shiftDate } from '../../domain/common/dates';
import { RECENT_DAY_COUNT } from '../../domain/readiness/baselines';
import { computeDayReadiness, type DayReadiness } from '../../domain/readiness/dayReadiness';
import type { QueryStatus } from '../common/useRecords';
import { useRecentHistory } from './useRecentHistory';

/** Computes the last 7 days on the phone, oldest first. */
export function useRecentReadiness(playerId: string): {
  days: DayReadiness[];
  status: QueryStatus;
} {
  const { history, today, status } = useRecentHistory(playerId);
  const days = useMemo(
    () =>
      listDates(shiftDate(today, 1 - RECENT_DAY_COUNT), today).map(date =>
        computeDayReadiness(history, date),
      ),
    [history, today],
  );
  return { days, status };
}
