import type { DateKey } from '../common/dates';
import type { BiometricDay } from './schemas';

export const HEALTH_METRICS = [
  'sleep',
  'hrv',
  'restingHr',
  'vo2Max',
  'activeKcal',
  'steps',
] as const;
export type HealthMetric = (typeof HEALTH_METRICS)[number];

export const HEALTH_METRIC_FIELDS = {
  sleep: 'sleepMin',
  hrv: 'hrvMs',
  restingHr: 'restingHr',
  vo2Max: 'vo2Max',
  activeKcal: 'activeKcal',
  steps: 'steps',
} as const satisfies Record<HealthMetric, keyof BiometricDay>;

export type HrvMethod = NonNullable<BiometricDay['hrvMethod']>;

export interface Interval {
  startMs: number;
  endMs: number;
}

export interface SleepSample extends Interval {
  type: 'sleep';
  value: 'asleep' | 'awake' | 'inBed';
}

/**
 * `hrv` is in milliseconds. A `steps` or `activeKcal` sample is the platform's total for its
 * interval, with overlapping phone and watch records already merged.
 */
export interface QuantitySample extends Interval {
  type: Exclude<HealthMetric, 'sleep'>;
  value: number;
  /** Set where the platform assigns the local date itself. */
  date?: DateKey;
}

export type HealthSample = SleepSample | QuantitySample;

/** Input filters for a day's value, not normal ranges. The Firestore rules have the same limits. */
const POSSIBLE_RANGES: Record<HealthMetric, [min: number, max: number]> = {
  sleep: [1, 1200],
  hrv: [5, 300],
  restingHr: [25, 150],
  vo2Max: [10, 100],
  activeKcal: [1, 10_000],
  steps: [1, 150_000],
};

export function isPossibleValue(metric: HealthMetric, value: number): boolean {
  const [min, max] = POSSIBLE_RANGES[metric];
  return value >= min && value <= max;
}

/** Like `isPossibleValue`, for one summand of a day's total. */
export function isPossibleSummand(metric: HealthMetric, value: number): boolean {
  return value > 0 && value <= POSSIBLE_RANGES[metric][1];
}

export function isActivityTotal(metric: HealthMetric): boolean {
  return metric === 'steps' || metric === 'activeKcal';
}
