import { type DateKey, listDates, shiftDate } from '../common/dates';
import { formatCount, formatNumber } from '../common/format';
import { computeMean } from '../common/statistics';
import { buildDailyLoads, computeLoadStatus } from '../training/load';
import { computeHrvRange, computeRestingHrRange, filterByMainHrvKind } from './baselines';
import {
  type BiometricEntry,
  type DayIndex,
  findEntry,
  indexByDay,
  listEntries,
  type SessionEntry,
} from './history';
import { BAND_LABELS } from './labels';
import {
  formatMetric,
  formatMetricAmount,
  getSleepNeed,
  type MetricName,
  METRICS,
  type ValueRange,
} from './metrics';
import { getBand, MIN_GREEN_SCORE } from './score';

export const TREND_DAY_COUNTS = [7, 28, 90] as const;
type TrendDayCount = (typeof TREND_DAY_COUNTS)[number];
export const DEFAULT_TREND_DAY_COUNT: TrendDayCount = 28;

export type TrendName = 'readiness' | 'load' | MetricName;

interface TrendPeriod {
  today: DateKey;
  dayCount: number;
}

/** `value` is null on a day without data. Only load has a `reference`: the chronic load. */
type TrendPoint = { date: DateKey; value: number | null; reference?: number };

export interface Trend {
  name: TrendName;
  label: string;
  description: string;
  /** One for each day of the period. */
  points: TrendPoint[];
  /** The range that the values are read against. */
  range: (ValueRange & { label: string }) | null;
  formatValue(value: number): string;
}

function listPeriodDates({ today, dayCount }: TrendPeriod): DateKey[] {
  return listDates(shiftDate(today, 1 - dayCount), today);
}

function listTrendValues({ points }: Trend): number[] {
  return points.flatMap(({ value }) => value ?? []);
}

export function formatTrendMean(trend: Trend): string | null {
  const mean = computeMean(listTrendValues(trend));
  return mean === null ? null : trend.formatValue(mean);
}

/** A later entry of `scores` replaces an earlier one of the same date. */
export function buildReadinessTrend(
  scores: readonly { date: DateKey; score: number }[],
  period: TrendPeriod,
): Trend {
  const index = indexByDay(scores);
  return {
    name: 'readiness',
    label: 'Readiness',
    description: 'The daily score out of 100. A gap is a day without a log.',
    points: listPeriodDates(period).map(date => ({
      date,
      value: findEntry(index, date)?.score ?? null,
    })),
    range: { min: MIN_GREEN_SCORE, max: 100, label: `Green: ${MIN_GREEN_SCORE} and above` },
    formatValue: value => `${Math.round(value)} · ${BAND_LABELS[getBand(Math.round(value))]}`,
  };
}

export function buildLoadTrend(sessions: readonly SessionEntry[], period: TrendPeriod): Trend {
  const dailyLoads = buildDailyLoads(sessions);
  return {
    name: 'load',
    label: 'Training load',
    description:
      'Load is minutes times effort. After 4 weeks of logging, over 1.5 times a usual week is a big jump.',
    points: listPeriodDates(period).map(date => {
      const { acuteLoad, chronicLoad } = computeLoadStatus(dailyLoads, date, null);
      return chronicLoad > 0
        ? { date, value: acuteLoad, reference: chronicLoad }
        : { date, value: null };
    }),
    range: null,
    formatValue: value => `${formatNumber(value)} points`,
  };
}

function findMetricRange(
  name: MetricName,
  biometricDays: DayIndex<BiometricEntry>,
  referenceDay: BiometricEntry | undefined,
  birthYear: number | null,
  today: DateKey,
): ValueRange | null {
  if (name === 'sleepMin' && birthYear !== null) {
    return getSleepNeed(birthYear, today);
  }
  if (name === 'hrvMs' && referenceDay) {
    return computeHrvRange(biometricDays, today, referenceDay);
  }
  return name === 'restingHr' ? computeRestingHrRange(biometricDays, today) : null;
}

export function buildMetricTrend(
  name: MetricName,
  biometricDays: DayIndex<BiometricEntry>,
  birthYear: number | null,
  period: TrendPeriod,
): Trend {
  const days = listEntries(biometricDays, period.today, period).filter(day => day[name] !== null);
  const comparableDays = name === 'hrvMs' ? filterByMainHrvKind(days) : days;
  const omittedCount = days.length - comparableDays.length;
  const index = indexByDay(comparableDays);
  const range = findMetricRange(name, biometricDays, comparableDays[0], birthYear, period.today);
  const { label, description } = METRICS[name];
  return {
    name,
    label,
    description:
      omittedCount > 0
        ? `${description} Not shown: ${formatCount(omittedCount, 'reading')} taken in a different way.`
        : description,
    points: listPeriodDates(period).map(date => ({
      date,
      value: findEntry(index, date)?.[name] ?? null,
    })),
    range: range && {
      ...range,
      label: `${name === 'sleepMin' ? 'Need for this age' : 'Normal range'}: ${formatMetricAmount(name, range.min)} to ${formatMetric(name, range.max)}`,
    },
    formatValue: value => formatMetric(name, value),
  };
}
