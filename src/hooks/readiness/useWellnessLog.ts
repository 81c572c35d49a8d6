import { buildWellnessLogsQuery, buildWellnessLogWrite } from '../../db/wellnessLogs';
import type { DateKey } from '../../domain/common/dates';
import { getRecentStartDate } from '../../domain/readiness/baselines';
import type { WellnessLog } from '../../domain/readiness/schemas';
import type { WellnessFormOutput } from '../../domain/readiness/wellness';
import { useAccount } from '../common/useAccount';
import { usePlayerToday } from '../common/usePlayers';
import { type RecordResult, type RecordsResult, useRecords } from '../common/useRecords';
import { useEnqueueWrite } from '../common/useWriteQueue';

export function useRecentWellnessLogs(
  playerId: string,
  isEnabled = true,
): RecordsResult<WellnessLog> {
  const startDate = getRecentStartDate(usePlayerToday(playerId));
  return useRecords(isEnabled ? buildWellnessLogsQuery(playerId, startDate) : null);
}

/** Reads the log of a `date` in the last five weeks, through the listener that Today shares. */
export function useWellnessLog(playerId: string, date: DateKey): RecordResult<WellnessLog> {
  const { records, status } = useRecentWellnessLogs(playerId);
  return { record: records.find(log => log.date === date) ?? null, status };
}

export function useSaveWellnessLog(): (values: WellnessFormOutput) => Promise<void> {
  const { userId } = useAccount();
  const enqueueWrite = useEnqueueWrite();
  return values =>
    enqueueWrite(buildWellnessLogWrite({ ...values, playerId: userId, note: values.note || null }));
}
