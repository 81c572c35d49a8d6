import {
  countDaysBetween,
  type DateKey,
  getWeekStart,
  listDates,
  shiftDate,
} from '../common/dates';
import { groupByKey } from '../common/records';
import { computeSum, roundToMultiple } from '../common/statistics';
import {
  ACUTE_DAY_COUNT,
  buildDailyLoads,
  computeLoadStatus,
  countObservedDays,
  listLoads,
} from './load';
import { listActiveSessions, type Schedule } from './schedule';
import type { Competition } from './schemas';

const WEEKLY_BUILD_FACTOR = 1.05;
const MAX_BUILD_FACTOR = 1.3;
const TAPER_DAY_COUNT = 14;
/** Reduces the load by 41 % over both taper weeks, and by 57 % in the second. */
const TAPER_DECAY_PER_DAY = 0.077;

export interface WeekTarget {
  weekStart: DateKey;
  phase: 'build' | 'taper';
  /** In the competition's own week, this covers only the days before it starts. */
  load: number;
}

export function buildWeekTargets({
  startDate,
  peakPlan,
}: Pick<Competition, 'startDate' | 'peakPlan'>): WeekTarget[] {
  if (!peakPlan) {
    return [];
  }
  const firstDate = getWeekStart(peakPlan.startDate);
  const lastBuildDate = shiftDate(startDate, -TAPER_DAY_COUNT - 1);
  const computeDayLoad = (date: DateKey): number => {
    const taperDayIndex = Math.max(0, countDaysBetween(lastBuildDate, date));
    const buildWeekIndex = Math.max(
      0,
      Math.floor((countDaysBetween(firstDate, date) - taperDayIndex) / 7),
    );
    const buildFactor = Math.min(MAX_BUILD_FACTOR, WEEKLY_BUILD_FACTOR ** buildWeekIndex);
    return (peakPlan.baseLoad / 7) * buildFactor * Math.exp(-TAPER_DECAY_PER_DAY * taperDayIndex);
  };
  return [...groupByKey(listDates(firstDate, shiftDate(startDate, -1)), getWeekStart)].map(
    ([weekStart, dates]) => ({
      weekStart,
      phase: dates[Math.floor(dates.length / 2)] > lastBuildDate ? 'taper' : 'build',
      load: roundToMultiple(computeSum(dates.map(computeDayLoad)), 10),
    }),
  );
}

/** When peak plans overlap, the earliest competition sets the week's target. */
export function findWeekTarget(
  competitions: readonly Competition[],
  weekStart: DateKey,
): (WeekTarget & { competition: Competition }) | null {
  const targets = competitions
    .filter(({ key }) => key)
    .sort((left, right) => countDaysBetween(right.startDate, left.startDate))
    .flatMap(competition =>
      buildWeekTargets(competition).map(target => ({ ...target, competition })),
    );
  return targets.find(target => target.weekStart === weekStart) ?? null;
}

/** Returns the chronic load, averaged over fewer days for a history shorter than 28. */
export function computeBaseLoad(
  { sessions }: Schedule,
  today: DateKey,
  firstSessionDate: DateKey | null,
): number {
  const dayCount = countObservedDays(today, firstSessionDate);
  return Math.round(
    (computeSum(listLoads(buildDailyLoads(sessions), today, dayCount)) * ACUTE_DAY_COUNT) /
      dayCount,
  );
}

/** Finds the first planned day of the week on which completing the plan would raise the flag. */
export function findPlannedSpike(
  schedule: Schedule,
  weekStart: DateKey,
  today: DateKey,
  firstSessionDate: DateKey | null,
): { date: DateKey; loadRatio: number } | null {
  const expectedSessions = listActiveSessions(schedule).filter(
    ({ planned, date }) => !planned || date >= today,
  );
  const dailyLoads = buildDailyLoads(
    expectedSessions.map(session => ({ ...session, planned: false })),
  );
  for (const { date } of expectedSessions.filter(
    session => session.planned && getWeekStart(session.date) === weekStart,
  )) {
    const { loadRatio, hasInjuryRisk, isRiskProvisional } = computeLoadStatus(
      dailyLoads,
      date,
      firstSessionDate ?? expectedSessions[0].date,
    );
    if (loadRatio !== null && hasInjuryRisk && !isRiskProvisional) {
      return { date, loadRatio };
    }
  }
  return null;
}
