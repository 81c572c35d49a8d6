import { type DateKey, shiftDate } from '../common/dates';
import { groupByKey } from '../common/records';
import { computeMean, computeStandardDeviation } from '../common/statistics';
import { type BiometricEntry, type DayIndex, listEntries } from './history';
import { listMetricValues, type MetricName, type ValueRange } from './metrics';

export const MIN_BASELINE_COUNT = 7;

/** The baseline of the score: the 28 days before the date. */
export const SCORE_WINDOW = { dayCount: 28, offsetDays: 1 };
/** The days in which a signal is looked for. */
export const SIGNAL_WINDOW = { dayCount: 7 };
/** The baseline of the signals. It ends before `SIGNAL_WINDOW`, so a bad week cannot mask itself. */
export const NORMAL_WINDOW = { dayCount: 28, offsetDays: SIGNAL_WINDOW.dayCount };
/** The result of a date depends on no record that is more than this many days older. */
export const LOOKBACK_DAY_COUNT = NORMAL_WINDOW.dayCount + NORMAL_WINDOW.offsetDays - 1;

const MIN_LN_HRV_MARGIN = 0.1;
const MIN_RESTING_HR_MARGIN = 3;

/** The phone computes this many days itself, today included. */
export const RECENT_DAY_COUNT = 7;

/** Returns the date of the oldest record that those days depend on. */
export function getRecentStartDate(today: DateKey): DateKey {
  return shiftDate(today, 1 - RECENT_DAY_COUNT - LOOKBACK_DAY_COUNT);
}

export interface Baseline {
  mean: number;
  /** One standard deviation, and at least `minMargin`. */
  margin: number;
}

/** Returns null for fewer than 7 values. */
export function computeBaseline(values: readonly number[], minMargin = 0): Baseline | null {
  const mean = computeMean(values);
  return mean === null || values.length < MIN_BASELINE_COUNT
    ? null
    : { mean, margin: Math.max(minMargin, computeStandardDeviation(values) ?? 0) };
}

function getHrvKind({ hrvMethod, hrvPeriod }: BiometricEntry): string {
  return `${hrvMethod}:${hrvPeriod}`;
}

/** Keeps the days whose HRV has the method and period of `referenceDay`. */
function filterByHrvKind(
  days: readonly BiometricEntry[],
  referenceDay: BiometricEntry,
): BiometricEntry[] {
  const kind = getHrvKind(referenceDay);
  return days.filter(day => day.hrvMs !== null && getHrvKind(day) === kind);
}

/** Keeps the days with the most frequent HRV method and period. The newest kind wins a tie. */
export function filterByMainHrvKind(days: readonly BiometricEntry[]): BiometricEntry[] {
  const groups = groupByKey(days.filter(({ hrvMs }) => hrvMs !== null).reverse(), getHrvKind);
  const [mainGroup = []] = [...groups.values()].sort((left, right) => right.length - left.length);
  return mainGroup.reverse();
}

/** Lists the values of the 28 days before `day` that are comparable with its own. */
export function listBaselineValues(
  biometricDays: DayIndex<BiometricEntry>,
  day: BiometricEntry,
  name: MetricName,
): number[] {
  const days = listEntries(biometricDays, day.date, SCORE_WINDOW);
  return listMetricValues(name === 'hrvMs' ? filterByHrvKind(days, day) : days, name);
}

export function listLnHrvValues(days: readonly BiometricEntry[]): number[] {
  return listMetricValues(days, 'hrvMs').map(Math.log);
}

/** Returns the normal range, in ms, of the kind of HRV that `referenceDay` has. */
export function computeHrvRange(
  biometricDays: DayIndex<BiometricEntry>,
  date: DateKey,
  referenceDay: BiometricEntry,
): ValueRange | null {
  const days = filterByHrvKind(listEntries(biometricDays, date, NORMAL_WINDOW), referenceDay);
  const baseline = computeBaseline(listLnHrvValues(days), MIN_LN_HRV_MARGIN);
  return (
    baseline && {
      min: Math.exp(baseline.mean - baseline.margin),
      max: Math.exp(baseline.mean + baseline.margin),
    }
  );
}

export function computeRestingHrRange(
  biometricDays: DayIndex<BiometricEntry>,
  date: DateKey,
): ValueRange | null {
  const values = listMetricValues(listEntries(biometricDays, date, NORMAL_WINDOW), 'restingHr');
  const baseline = computeBaseline(values, MIN_RESTING_HR_MARGIN);
  return baseline && { min: baseline.mean - baseline.margin, max: baseline.mean + baseline.margin };
}
