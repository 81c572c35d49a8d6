import { type DateKey, getMinimumAge } from '../common/dates';
import { formatDuration, formatNumber } from '../common/format';
import type { BiometricEntry } from './history';

export const METRIC_NAMES = [
  'sleepMin',
  'hrvMs',
  'restingHr',
  'steps',
  'activeKcal',
  'vo2Max',
] as const;
export type MetricName = (typeof METRIC_NAMES)[number];

export const METRICS: Record<MetricName, { label: string; unit: string; description: string }> = {
  sleepMin: { label: 'Sleep', unit: '', description: 'Time asleep, on the day of waking.' },
  hrvMs: {
    label: 'HRV',
    unit: 'ms',
    description: 'Heart rate variability. It tends to fall when the body is tired.',
  },
  restingHr: {
    label: 'Resting heart rate',
    unit: 'bpm',
    description: 'Heartbeats a minute at rest. It tends to rise when the body is tired.',
  },
  steps: { label: 'Steps', unit: 'steps', description: 'All steps of the day, on and off court.' },
  activeKcal: {
    label: 'Active calories',
    unit: 'kcal',
    description: 'Energy used by moving. Bigger days need more food.',
  },
  vo2Max: {
    label: 'VO2 max',
    unit: 'ml/kg/min',
    description: "The watch's estimate of stamina. It changes over months.",
  },
};

export interface ValueRange {
  min: number;
  max: number;
}

export function listMetricValues(days: readonly BiometricEntry[], name: MetricName): number[] {
  return days.map(day => day[name]).filter(value => value !== null);
}

export function formatMetricAmount(name: MetricName, value: number): string {
  return name === 'sleepMin'
    ? formatDuration(value)
    : formatNumber(value, name === 'vo2Max' ? 1 : 0);
}

/** Examples: "58 bpm", "8 h 10 min". */
export function formatMetric(name: MetricName, value: number): string {
  return `${formatMetricAmount(name, value)} ${METRICS[name].unit}`.trim();
}

/** Returns the nightly sleep need in minutes (AASM 2016). */
export function getSleepNeed(birthYear: number, date: DateKey): ValueRange {
  return getMinimumAge(birthYear, date) <= 12 ? { min: 540, max: 720 } : { min: 480, max: 600 };
}
