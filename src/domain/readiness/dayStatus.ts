import { type DateKey, toZonedDateKey } from '../common/dates';
import type { PlayerSummary } from '../players/summary';
import { computeDayReadiness, type DayReadiness } from './dayReadiness';
import { buildHistory } from './history';
import { type DayStatus, dayStatusSchema } from './schemas';

export function buildEmptyDayStatus(date: DateKey): DayStatus {
  return {
    date,
    score: null,
    band: null,
    recommendation: null,
    reasons: [],
    loadRatio: null,
    hasInjuryRisk: false,
    isRiskProvisional: false,
    overtrainingStatus: 'none',
    evidence: [],
  };
}

export function toDayStatus(day: DayReadiness): DayStatus {
  return dayStatusSchema.parse({
    ...day,
    evidence: day.signals.map(signal => signal.formatEvidence('their')),
  });
}

/** Returns the status of the date that `nowMs` has in the player's time zone. */
export function getDayStatus(
  {
    timeZone,
    days,
    unresolvedInjuries,
  }: Pick<PlayerSummary, 'timeZone' | 'days' | 'unresolvedInjuries'>,
  nowMs: number,
): DayStatus {
  const today = toZonedDateKey(nowMs, timeZone);
  const storedStatus = days.find(({ date }) => date === today);
  if (storedStatus) {
    return storedStatus;
  }
  // An injury is the only input that outlasts the stored days.
  return unresolvedInjuries.length > 0
    ? toDayStatus(computeDayReadiness(buildHistory({ unresolvedInjuries }), today))
    : buildEmptyDayStatus(today);
}
