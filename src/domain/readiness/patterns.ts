import { type DateKey, getMinimumAge, shiftDate } from '../common/dates';
import { formatDuration } from '../common/format';
import { computeStandardDeviation, computeSum } from '../common/statistics';
import { ACUTE_DAY_COUNT, buildDailyLoads, type DailyLoads, listLoads } from '../training/load';
import { computeBaseline, SCORE_WINDOW } from './baselines';
import { type BiometricEntry, indexByDay, listEntries, type SessionEntry } from './history';
import { getSleepNeed, listMetricValues } from './metrics';

const MAX_WEEKLY_HOURS = 16;
const MAX_MONOTONY = 2;

/** A standing habit, worded for any reader. It is never a signal and changes no recommendation. */
export interface TrainingPattern {
  code: 'weeklyHours' | 'noRestDay' | 'monotony' | 'habitualShortSleep';
  title: string;
  detail: string;
}

interface PatternRecords {
  birthYear: number | null;
  sessions: readonly SessionEntry[];
  biometricDays: readonly BiometricEntry[];
}

/** Returns the mean of 7 daily loads over their standard deviation, or null where that is 0. */
export function computeMonotony(dailyLoads: DailyLoads, date: DateKey): number | null {
  const loads = listLoads(dailyLoads, date, ACUTE_DAY_COUNT);
  const deviation = computeStandardDeviation(loads);
  return deviation ? computeSum(loads) / loads.length / deviation : null;
}

function listLoadPatterns(
  { birthYear, sessions }: PatternRecords,
  today: DateKey,
): TrainingPattern[] {
  const doneSessions = sessions.filter(({ planned }) => !planned);
  // Today is not a rest day until it is over, so without a session the week ends yesterday.
  const endDate = doneSessions.some(({ date }) => date === today) ? today : shiftDate(today, -1);
  const startDate = shiftDate(endDate, 1 - ACUTE_DAY_COUNT);
  const weekSessions = doneSessions.filter(({ date }) => date >= startDate && date <= endDate);
  const sportSessions = weekSessions.filter(({ type }) => type !== 'recovery');
  const sportMin = computeSum(sportSessions.map(({ durationMin }) => durationMin));
  const maxHours = Math.min(
    MAX_WEEKLY_HOURS,
    birthYear === null ? Infinity : getMinimumAge(birthYear, today),
  );
  const patterns: TrainingPattern[] = [];
  if (sportMin > maxHours * 60) {
    patterns.push({
      code: 'weeklyHours',
      title: 'A lot of hours for this age',
      detail: `${formatDuration(sportMin)} in 7 days. The guide is ${maxHours} hours a week at most, counting all sports.`,
    });
  }
  if (new Set(sportSessions.map(({ date }) => date)).size === ACUTE_DAY_COUNT) {
    patterns.push({
      code: 'noRestDay',
      title: 'No rest day',
      detail: 'Training on 7 days in a row. Juniors need 1 or 2 days off each week.',
    });
  }
  // Seven equal loads have no deviation, which is the most monotonous week possible.
  const monotony = computeMonotony(buildDailyLoads(weekSessions), endDate) ?? Infinity;
  if (weekSessions.length > 0 && monotony > MAX_MONOTONY) {
    patterns.push({
      code: 'monotony',
      title: 'Every day is much the same',
      detail: 'The load hardly changed over 7 days. Mix hard days with easy ones.',
    });
  }
  return patterns;
}

function listSleepPatterns(
  { birthYear, biometricDays }: PatternRecords,
  today: DateKey,
): TrainingPattern[] {
  const days = listEntries(indexByDay(biometricDays), today, SCORE_WINDOW);
  const usual = computeBaseline(listMetricValues(days, 'sleepMin'));
  const need = birthYear === null ? null : getSleepNeed(birthYear, today);
  if (!usual || !need || Math.round(usual.mean) >= need.min) {
    return [];
  }
  return [
    {
      code: 'habitualShortSleep',
      title: 'Less sleep than this age needs',
      detail: `A usual night is ${formatDuration(usual.mean)}. The guide is ${need.min / 60} to ${need.max / 60} hours.`,
    },
  ];
}

export function listTrainingPatterns(records: PatternRecords, today: DateKey): TrainingPattern[] {
  return [...listLoadPatterns(records, today), ...listSleepPatterns(records, today)];
}
