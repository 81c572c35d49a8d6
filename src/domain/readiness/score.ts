import type { DateKey } from '../common/dates';
import { clampValue, computeSum, roundToDigits } from '../common/statistics';
import { computeBaseline, listBaselineValues } from './baselines';
import { findEntry, type History, type WellnessEntry } from './history';
import type { Band } from './schemas';
import { rescaleSlider, SLIDER_NAMES, type SliderName } from './wellness';

export const MIN_GREEN_SCORE = 75;
export const MIN_AMBER_SCORE = 50;
const BIOMETRIC_POINTS = 40;
const FULL_SLEEP_MIN = 480;

export const SCORED_METRIC_NAMES = ['sleepMin', 'hrvMs', 'restingHr'] as const;
export type ScoredMetricName = (typeof SCORED_METRIC_NAMES)[number];

interface MetricReading {
  value: number;
  /** The mean of the 28 days before; null with fewer than 7 comparable values. */
  baseline: number | null;
}
export type MetricReadings = Record<ScoredMetricName, MetricReading | null>;

export interface ScoreInput {
  name: SliderName | ScoredMetricName;
  value: number;
  maxPoints: number;
  lostPoints: number;
}

export interface ScoreResult {
  score: number;
  band: Band;
  usedBiometrics: boolean;
  inputs: ScoreInput[];
}

const SUB_SCORE_FUNCTIONS: Record<ScoredMetricName, (reading: MetricReading) => number | null> = {
  sleepMin: ({ value }) => value / FULL_SLEEP_MIN,
  hrvMs: ({ value, baseline }) => (baseline ? (value / baseline - 0.8) / 0.3 : null),
  restingHr: ({ value, baseline }) => (baseline ? 1 - 0.1 * (value - baseline) : null),
};

export function getBand(score: number): Band {
  if (score >= MIN_GREEN_SCORE) {
    return 'green';
  }
  return score >= MIN_AMBER_SCORE ? 'amber' : 'red';
}

export function getSliderBand(name: SliderName, value: number): Band {
  return getBand(100 * rescaleSlider(name, value));
}

export function getMetricReadings({ biometricDays }: History, date: DateKey): MetricReadings {
  const day = findEntry(biometricDays, date);
  function getReading(name: ScoredMetricName): MetricReading | null {
    const value = day?.[name] ?? null;
    if (!day || value === null) {
      return null;
    }
    const baseline = computeBaseline(listBaselineValues(biometricDays, day, name));
    return { value, baseline: baseline?.mean ?? null };
  }
  return {
    sleepMin: getReading('sleepMin'),
    hrvMs: getReading('hrvMs'),
    restingHr: getReading('restingHr'),
  };
}

/** Without `readings`, returns the score of the sliders alone. */
export function computeReadinessScore(log: WellnessEntry, readings?: MetricReadings): ScoreResult {
  const sliderParts = SLIDER_NAMES.map(name => ({
    name,
    value: log[name],
    subScore: rescaleSlider(name, log[name]),
  }));
  const metricParts = SCORED_METRIC_NAMES.flatMap(name => {
    const reading = readings?.[name];
    const subScore = reading ? SUB_SCORE_FUNCTIONS[name](reading) : null;
    return reading && subScore !== null
      ? { name, value: reading.value, subScore: clampValue(subScore, 0, 1) }
      : [];
  });
  const usedBiometrics = metricParts.length > 0;
  const inputs = [
    { parts: sliderParts, points: usedBiometrics ? 100 - BIOMETRIC_POINTS : 100 },
    { parts: metricParts, points: BIOMETRIC_POINTS },
  ].flatMap(({ parts, points }) =>
    parts.map(({ name, value, subScore }) => {
      const maxPoints = points / parts.length;
      return { name, value, maxPoints, lostPoints: maxPoints * (1 - subScore) };
    }),
  );
  // The inner rounding removes floating-point error, which would round an exact 74.5 down.
  const score = Math.round(
    roundToDigits(100 - computeSum(inputs.map(({ lostPoints }) => lostPoints)), 8),
  );
  return { score, band: getBand(score), usedBiometrics, inputs };
}
