import { countDaysBetween, type DateKey, toEpochDay } from '../common/dates';
import { clampValue, computeSum } from '../common/statistics';
import type { SessionDetails } from './schemas';

export const ACUTE_DAY_COUNT = 7;
export const CHRONIC_DAY_COUNT = 28;
export const RISK_LOAD_RATIO = 1.5;

type LoadSource = Pick<SessionDetails, 'date' | 'durationMin' | 'rpe'>;

/** Completed load by epoch day. A day without an entry is a rest day. */
export type DailyLoads = ReadonlyMap<number, number>;

export interface LoadStatus {
  acuteLoad: number;
  chronicLoad: number;
  loadRatio: number | null;
  hasInjuryRisk: boolean;
  /** True when the flag disappears once the days before the first session are left out. */
  isRiskProvisional: boolean;
}

export function computeSessionLoad({ durationMin, rpe }: Omit<LoadSource, 'date'>): number {
  return durationMin * rpe;
}

export function buildDailyLoads(
  sessions: readonly (LoadSource & { planned: boolean })[],
): DailyLoads {
  const dailyLoads = new Map<number, number>();
  for (const session of sessions.filter(({ planned }) => !planned)) {
    const epochDay = toEpochDay(session.date);
    dailyLoads.set(epochDay, (dailyLoads.get(epochDay) ?? 0) + computeSessionLoad(session));
  }
  return dailyLoads;
}

/** Lists the loads of the `dayCount` days that end on `endDate`, oldest first. */
export function listLoads(dailyLoads: DailyLoads, endDate: DateKey, dayCount: number): number[] {
  const firstEpochDay = toEpochDay(endDate) - dayCount + 1;
  return Array.from({ length: dayCount }, (_, index) => dailyLoads.get(firstEpochDay + index) ?? 0);
}

/** Counts the days from the first session to `date`, from 7 to 28. */
export function countObservedDays(date: DateKey, firstSessionDate: DateKey | null): number {
  return clampValue(
    countDaysBetween(firstSessionDate ?? date, date) + 1,
    ACUTE_DAY_COUNT,
    CHRONIC_DAY_COUNT,
  );
}

/** `firstSessionDate` is the date of the player's first logged session ever. */
export function computeLoadStatus(
  dailyLoads: DailyLoads,
  date: DateKey,
  firstSessionDate: DateKey | null,
): LoadStatus {
  const loads = listLoads(dailyLoads, date, CHRONIC_DAY_COUNT);
  const totalLoad = computeSum(loads);
  const acuteLoad = computeSum(loads.slice(-ACUTE_DAY_COUNT));
  const chronicLoad = (totalLoad * ACUTE_DAY_COUNT) / CHRONIC_DAY_COUNT;
  const hasInjuryRisk = acuteLoad > RISK_LOAD_RATIO * chronicLoad;
  const observedDayCount = countObservedDays(date, firstSessionDate);
  return {
    acuteLoad,
    chronicLoad,
    loadRatio: chronicLoad > 0 ? acuteLoad / chronicLoad : null,
    hasInjuryRisk,
    isRiskProvisional:
      hasInjuryRisk &&
      acuteLoad * observedDayCount <= RISK_LOAD_RATIO * totalLoad * ACUTE_DAY_COUNT,
  };
}
