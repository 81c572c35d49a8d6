import { useMemo } from 'react';
import { buildCompetitionsQuery } from '../../db/competitions';
import {
  buildFirstSessionQuery,
  buildSessionsQuery,
  buildSkippedSessionsQuery,
  type DateRange,
} from '../../db/sessions';
import { type DateKey, shiftDate } from '../../domain/common/dates';
import type { Schedule } from '../../domain/training/schedule';
import { combineStatuses, type QueryStatus, useRecord, useRecords } from '../common/useRecords';

/** The chronic-load window and one more week. */
const RECENT_DAY_COUNT = 35;

export interface ScheduleResult extends Schedule {
  firstSessionDate: DateKey | null;
  status: QueryStatus;
}

function getRecentRange(today: DateKey): DateRange {
  return { cacheName: 'recent', startDate: shiftDate(today, -RECENT_DAY_COUNT) };
}

export function getWeekRange(weekStart: DateKey): Required<DateRange> {
  return { cacheName: weekStart, startDate: weekStart, endDate: shiftDate(weekStart, 6) };
}

/** Reads the last 35 days of a player's training and everything that is planned. */
export function useSchedule(playerId: string, today: DateKey): ScheduleResult {
  const range = getRecentRange(today);
  const sessions = useRecords(buildSessionsQuery(playerId, range));
  const skippedSessions = useRecords(buildSkippedSessionsQuery(playerId, range));
  const competitions = useRecords(buildCompetitionsQuery(playerId, range.startDate));
  const firstSession = useRecord(buildFirstSessionQuery(playerId));
  const firstSessionDate = firstSession.record?.date ?? null;
  const status = combineStatuses(sessions, skippedSessions, competitions, firstSession);
  return useMemo(
    () => ({
      sessions: sessions.records,
      skippedSessions: skippedSessions.records,
      competitions: competitions.records,
      firstSessionDate,
      status,
    }),
    [sessions.records, skippedSessions.records, competitions.records, firstSessionDate, status],
  );
}

/** Reads one week. A recent week comes from the queries of `useSchedule` at no extra cost. */
export function useWeekSessions(
  playerId: string,
  weekStart: DateKey,
  today: DateKey,
): Pick<ScheduleResult, 'sessions' | 'skippedSessions' | 'status'> {
  const recentRange = getRecentRange(today);
  const weekRange = getWeekRange(weekStart);
  const range = weekStart >= recentRange.startDate ? recentRange : weekRange;
  const sessions = useRecords(buildSessionsQuery(playerId, range));
  const skippedSessions = useRecords(buildSkippedSessionsQuery(playerId, range));
  return {
    sessions: sessions.records.filter(({ date }) => date >= weekStart && date <= weekRange.endDate),
    skippedSessions: skippedSessions.records,
    status: combineStatuses(sessions, skippedSessions),
  };
}
