import { buildWellnessLogsQuery } from '../../db/wellnessLogs';
import { type DateKey, shiftDate } from '../../domain/common/dates';
import type { WellnessLog } from '../../domain/readiness/schemas';
import { usePlayerToday } from '../common/usePlayers';
import { type RecordResult, type RecordsResult, useRecords } from '../common/useRecords';

export function useRecentWellnessLogs(playerId: string): RecordsResult<WellnessLog> {
  const startDate = shiftDate(usePlayerToday(playerId), -41);
  return useRecords(buildWellnessLogsQuery(playerId, startDate, 'recent'));
}

/** Reads the log of a `date` in the last five weeks, through the listener that Today shares. */
export function useWellnessLog(playerId: string, date: DateKey): RecordResult<WellnessLog> {
  const { records, status } = useRecentWellnessLogs(playerId);
  return { record: records.find(log => log.date === date) ?? null, status };
}
