import type { DateKey } from '../common/dates';
import { formatCount } from '../common/format';
import { computeSum } from '../common/statistics';
import {
  computeBaseline,
  filterByMainHrvKind,
  listBaselineValues,
  MIN_BASELINE_COUNT,
  SCORE_WINDOW,
} from './baselines';
import { findEntry, type History, listEntries } from './history';
import { formatMetric, listMetricValues, METRICS } from './metrics';
import {
  computeReadinessScore,
  getMetricReadings,
  type MetricReadings,
  SCORED_METRIC_NAMES,
  type ScoredMetricName,
  type ScoreInput,
} from './score';
import { type SliderName, SLIDERS } from './wellness';

export interface BreakdownRow {
  label: string;
  valueText: string;
  /** The player's mean over the 28 days before; null with fewer than 7 values. */
  usualText: string | null;
  /** Whole points. Those of all rows add up to 100 minus the score. */
  lostPoints: number;
  /** The share of this input's points that it earned, from 0 to 1. */
  subScore: number;
}

export interface ScoreBreakdown {
  /** The most costly input first. */
  rows: BreakdownRow[];
  /** One sentence for each watch metric that does not count. */
  missingInputs: string[];
}

const METRIC_NOUNS: Record<ScoredMetricName, string> = {
  sleepMin: 'sleep',
  hrvMs: 'HRV',
  restingHr: 'resting heart rate',
};

/** Rounds `values` to integers that add up to `total`, by the largest remainder method. */
function roundToTotal(values: number[], total: number): number[] {
  const integers = values.map(Math.floor);
  values
    .map((value, index) => ({ index, remainder: value - integers[index] }))
    .sort((left, right) => right.remainder - left.remainder)
    .slice(0, total - computeSum(integers))
    .forEach(({ index }) => (integers[index] += 1));
  return integers;
}

function isSliderName(name: string): name is SliderName {
  return name in SLIDERS;
}

function describeInput(
  history: History,
  date: DateKey,
  readings: MetricReadings,
  { name, value }: ScoreInput,
): Pick<BreakdownRow, 'label' | 'valueText' | 'usualText'> {
  if (isSliderName(name)) {
    const { label, stepLabels } = SLIDERS[name];
    const logs = listEntries(history.wellnessLogs, date, SCORE_WINDOW);
    const usual = computeBaseline(logs.map(log => log[name]));
    const usualText = usual && stepLabels[Math.round(usual.mean) - 1].toLowerCase();
    return { label, valueText: stepLabels[value - 1], usualText };
  }
  const baseline = readings[name]?.baseline;
  return {
    label: METRICS[name].label,
    valueText: formatMetric(name, value),
    usualText: baseline ? formatMetric(name, baseline) : null,
  };
}

function describeMissingMetric(
  { biometricDays }: History,
  date: DateKey,
  name: ScoredMetricName,
): string {
  const noun = METRIC_NOUNS[name];
  const day = findEntry(biometricDays, date);
  const earlierDays = listEntries(biometricDays, date, SCORE_WINDOW);
  const hasReading = day !== null && day[name] !== null;
  const baselineCount = hasReading
    ? listBaselineValues(biometricDays, day, name).length
    : listMetricValues(name === 'hrvMs' ? filterByMainHrvKind(earlierDays) : earlierDays, name)
        .length;
  if (!hasReading && baselineCount === 0) {
    return `Your watch shares no ${noun}.`;
  }
  if (baselineCount >= MIN_BASELINE_COUNT) {
    return `Today's ${noun} has not arrived from your watch yet.`;
  }
  if (name === 'hrvMs' && filterByMainHrvKind(earlierDays).length >= MIN_BASELINE_COUNT) {
    return "Today's HRV was measured in a different way from your usual, so it is left out.";
  }
  // The metric counts on the first reading that has 7 earlier ones.
  const remainingCount = MIN_BASELINE_COUNT - baselineCount + (hasReading ? 0 : 1);
  return `${formatCount(remainingCount, name === 'hrvMs' ? 'more night' : 'more day')} until your ${noun} counts.`;
}

/** Returns null without a log on `date`. */
export function buildScoreBreakdown(history: History, date: DateKey): ScoreBreakdown | null {
  const log = findEntry(history.wellnessLogs, date);
  if (!log) {
    return null;
  }
  const readings = getMetricReadings(history, date);
  const { score, inputs } = computeReadinessScore(log, readings);
  const lostPoints = roundToTotal(
    inputs.map(input => input.lostPoints),
    100 - score,
  );
  const hasWatchData =
    listEntries(history.biometricDays, date, { dayCount: SCORE_WINDOW.dayCount + 1 }).length > 0;
  return {
    rows: inputs
      .map((input, index) => ({
        ...describeInput(history, date, readings, input),
        lostPoints: lostPoints[index],
        subScore: 1 - input.lostPoints / input.maxPoints,
      }))
      .sort((left, right) => right.lostPoints - left.lostPoints),
    missingInputs: hasWatchData
      ? SCORED_METRIC_NAMES.filter(name => !inputs.some(input => input.name === name)).map(name =>
          describeMissingMetric(history, date, name),
        )
      : ['There is no watch data, so sleep, HRV and resting heart rate are left out.'],
  };
}

/** The score as it first showed on this phone for one version of a log. */
export interface ScoreSnapshot {
  logUpdatedAt: number;
  score: number;
  sleepMin: number | null;
}

/** Explains a score that moved without an edit of the log. */
export function describeScoreChange(first: ScoreSnapshot, current: ScoreSnapshot): string | null {
  if (first.logUpdatedAt !== current.logUpdatedAt || first.score === current.score) {
    return null;
  }
  const cause = first.sleepMin === current.sleepMin ? 'New watch data' : 'Your sleep';
  return `${cause} arrived after you logged, so your score went from ${first.score} to ${current.score}.`;
}
