import { type DateKey, toZonedDateKey } from '../common/dates';
import type { DayStatus } from './schemas';

export function buildEmptyDayStatus(date: DateKey): DayStatus {
  return {
    date,
    score: null,
    band: null,
    recommendation: null,
    loadRatio: null,
    hasInjuryRisk: false,
    isRiskProvisional: false,
    overtrainingStatus: 'none',
    evidence: [],
  };
}

/** Returns the status of the date that `nowMs` has in the player's time zone. */
export function getDayStatus(
  summary: { timeZone: string; days: readonly DayStatus[] },
  nowMs: number,
): DayStatus {
  const today = toZonedDateKey(nowMs, summary.timeZone);
  return summary.days.find(({ date }) => date === today) ?? buildEmptyDayStatus(today);
}
