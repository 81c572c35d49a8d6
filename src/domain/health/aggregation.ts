import { type DateKey, MS_PER_HOUR, MS_PER_MINUTE } from '../common/dates';
import { groupByKey } from '../common/records';
import { computeMean, computeSum, roundToDigits } from '../common/statistics';
import type { DayCalendar } from './dayCalendar';
import {
  type HealthMetric,
  type HealthSample,
  type Interval,
  isActivityTotal,
  isPossibleSummand,
  isPossibleValue,
  type QuantitySample,
} from './samples';
import type { BiometricDay } from './schemas';

/** Sleep that ends at 18:00 or later belongs to the next date. */
const SLEEP_DATE_SHIFT_MS = 6 * MS_PER_HOUR;
const MAX_NIGHT_GAP_MS = MS_PER_HOUR;
const MIN_NIGHT_DURATION_MS = 3 * MS_PER_HOUR;
/** Outside these hours, an HRV sample that lies in no recorded night may still be from sleep. */
const DAYTIME_HOURS = { start: 10, end: 22 };

export type DayMetrics = Pick<
  BiometricDay,
  'date' | 'hrvMs' | 'hrvPeriod' | 'restingHr' | 'vo2Max' | 'activeKcal' | 'sleepMin' | 'steps'
>;

interface DatedSample extends QuantitySample {
  date: DateKey;
  isOvernight: boolean;
}

function getDurationMs({ startMs, endMs }: Interval): number {
  return endMs - startMs;
}

/** Returns the union of `intervals`, joining those that are at most `maxGapMs` apart. */
function mergeIntervals(intervals: readonly Interval[], maxGapMs: number): Interval[] {
  const mergedIntervals: Interval[] = [];
  const sortedIntervals = [...intervals].sort((left, right) => left.startMs - right.startMs);
  for (const { startMs, endMs } of sortedIntervals) {
    const lastInterval = mergedIntervals.at(-1);
    if (lastInterval && startMs - lastInterval.endMs <= maxGapMs) {
      lastInterval.endMs = Math.max(lastInterval.endMs, endMs);
    } else {
      mergedIntervals.push({ startMs, endMs });
    }
  }
  return mergedIntervals;
}

function isPossibleSample(sample: HealthSample): boolean {
  if (sample.type === 'sleep') {
    return isPossibleSummand('sleep', getDurationMs(sample) / MS_PER_MINUTE);
  }
  const isPossible = isActivityTotal(sample.type) ? isPossibleSummand : isPossibleValue;
  return Number.isFinite(sample.startMs) && isPossible(sample.type, sample.value);
}

function getSleepDate({ endMs }: Interval, calendar: DayCalendar): DateKey | null {
  const { date, isRepeatedTime } = calendar.locateInstant(endMs + SLEEP_DATE_SHIFT_MS);
  return isRepeatedTime ? null : date;
}

/** Returns null for a sample that counts towards no day. */
function getQuantityDate(sample: QuantitySample, calendar: DayCalendar): DateKey | null {
  const { date, hour, isRepeatedTime } = calendar.locateInstant(sample.startMs);
  if (isActivityTotal(sample.type)) {
    return sample.date ?? date;
  }
  const isDaytime = hour >= DAYTIME_HOURS.start && hour < DAYTIME_HOURS.end;
  return isRepeatedTime || (sample.type === 'hrv' && !isDaytime) ? null : date;
}

function toDayValue(
  metric: HealthMetric,
  value: number | null | undefined,
  fractionDigits = 0,
): number | null {
  const roundedValue = roundToDigits(value ?? NaN, fractionDigits);
  return isPossibleValue(metric, roundedValue) ? roundedValue : null;
}

/** `samples` is in chronological order. */
function computeDayMetrics(
  date: DateKey,
  asleepIntervals: readonly Interval[],
  samples: readonly DatedSample[],
): DayMetrics {
  const listValues = (type: HealthMetric, isOvernight = false): number[] =>
    samples
      .filter(sample => sample.type === type && sample.isOvernight === isOvernight)
      .map(({ value }) => value);
  const hasOvernightHrv = samples.some(({ isOvernight }) => isOvernight);
  const hrvMs = toDayValue('hrv', computeMean(listValues('hrv', hasOvernightHrv)), 1);
  const hrvPeriod = hasOvernightHrv ? 'overnight' : 'daytime';
  const sleepMs = computeSum(mergeIntervals(asleepIntervals, 0).map(getDurationMs));
  return {
    date,
    hrvMs,
    hrvPeriod: hrvMs === null ? null : hrvPeriod,
    restingHr: toDayValue('restingHr', listValues('restingHr').at(-1)),
    vo2Max: toDayValue('vo2Max', listValues('vo2Max').at(-1), 1),
    activeKcal: toDayValue('activeKcal', computeSum(listValues('activeKcal'))),
    sleepMin: toDayValue('sleep', sleepMs / MS_PER_MINUTE),
    steps: toDayValue('steps', computeSum(listValues('steps'))),
  };
}

/** Groups `samples`, in any order, into one row per date that has a usable sample, oldest first. */
export function aggregateSamples(
  samples: readonly HealthSample[],
  calendar: DayCalendar,
): DayMetrics[] {
  const possibleSamples = samples.filter(isPossibleSample);
  const asleepIntervals = possibleSamples.filter(sample => sample.value === 'asleep');
  const nights = mergeIntervals(asleepIntervals, MAX_NIGHT_GAP_MS).filter(
    night => getDurationMs(night) >= MIN_NIGHT_DURATION_MS,
  );
  const datedSamples = possibleSamples
    .filter(sample => sample.type !== 'sleep')
    .sort(
      (left, right) =>
        left.startMs - right.startMs || left.endMs - right.endMs || left.value - right.value,
    )
    .flatMap((sample): DatedSample[] => {
      const night =
        sample.type === 'hrv' &&
        nights.find(({ startMs, endMs }) => sample.startMs >= startMs && sample.startMs <= endMs);
      const date = night ? getSleepDate(night, calendar) : getQuantityDate(sample, calendar);
      return date ? [{ ...sample, date, isOvernight: Boolean(night) }] : [];
    });

  const sleepByDate = groupByKey(asleepIntervals, interval => getSleepDate(interval, calendar));
  const samplesByDate = groupByKey(datedSamples, sample => sample.date);
  return [...new Set([...sleepByDate.keys(), ...samplesByDate.keys()])]
    .filter(date => date !== null)
    .sort()
    .map(date =>
      computeDayMetrics(date, sleepByDate.get(date) ?? [], samplesByDate.get(date) ?? []),
    );
}
