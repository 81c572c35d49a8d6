import type { DateKey } from '../common/dates';
import { formatDuration, formatNumber } from '../common/format';
import { computeSum } from '../common/statistics';
import { type LoadStatus, RISK_LOAD_RATIO } from '../training/load';
import {
  computeBaseline,
  computeHrvRange,
  computeRestingHrRange,
  filterByMainHrvKind,
  listLnHrvValues,
  NORMAL_WINDOW,
  SIGNAL_WINDOW,
} from './baselines';
import { type DayWindow, type History, listEntries } from './history';
import { listMetricValues } from './metrics';
import type { OvertrainingStatus } from './schemas';
import { rescaleSlider, type SliderName } from './wellness';

type SignalCategory = 'load' | 'heart' | 'sleep' | 'wellness';

export interface Signal {
  code: 'loadSpike' | 'lowHrv' | 'raisedRestingHr' | 'shortSleep' | 'bodyStrain' | 'mentalStrain';
  category: SignalCategory;
  /** Pass "your" for the player and "their" for a coach or parent. */
  formatEvidence(possessive: 'your' | 'their'): string;
}

/** No signal rests on fewer readings, so one bad day raises none. */
const MIN_READING_COUNT = 3;
const SHORT_WINDOW = { dayCount: 5 };
/** A run of raised resting heart rates ends when this window has no reading. */
const RUN_EXPIRY_WINDOW = { dayCount: 3 };
const MIN_SLEEP_MARGIN_MIN = 60;
/** Half a step on each of two sliders, on the sum of their 0–1 scales. */
const MIN_WELLNESS_MARGIN = 0.25;

/** Adds a digit where one would print a flagged ratio as the threshold itself. */
export function formatLoadRatio(loadRatio: number): string {
  return loadRatio > RISK_LOAD_RATIO && loadRatio < RISK_LOAD_RATIO + 0.05
    ? formatNumber(Math.max(loadRatio, RISK_LOAD_RATIO + 0.01), 2)
    : loadRatio.toFixed(1);
}

function detectLoadSpike({
  loadRatio,
  hasInjuryRisk,
  isRiskProvisional,
}: LoadStatus): Signal | null {
  if (loadRatio === null || !hasInjuryRisk || isRiskProvisional) {
    return null;
  }
  return {
    code: 'loadSpike',
    category: 'load',
    formatEvidence: possessive =>
      `Load in the last 7 days is ${formatLoadRatio(loadRatio)} times ${possessive} usual week`,
  };
}

function detectLowHrv({ biometricDays }: History, date: DateKey): Signal | null {
  const days = filterByMainHrvKind(listEntries(biometricDays, date, SIGNAL_WINDOW));
  const range = days.length >= MIN_READING_COUNT && computeHrvRange(biometricDays, date, days[0]);
  const weekHrvMs = Math.exp(computeSum(listLnHrvValues(days)) / days.length);
  if (!range || weekHrvMs >= range.min) {
    return null;
  }
  const dropPercent = 100 * (1 - weekHrvMs / Math.sqrt(range.min * range.max));
  return {
    code: 'lowHrv',
    category: 'heart',
    formatEvidence: possessive =>
      `HRV ${formatNumber(dropPercent)}% below ${possessive} usual over the last 7 days`,
  };
}

function detectRaisedRestingHr({ biometricDays }: History, date: DateKey): Signal | null {
  const listValues = (window: DayWindow): number[] =>
    listMetricValues(listEntries(biometricDays, date, window), 'restingHr');
  const range = computeRestingHrRange(biometricDays, date);
  if (!range || listValues(RUN_EXPIRY_WINDOW).length === 0) {
    return null;
  }
  const values = listValues(SIGNAL_WINDOW).reverse();
  const normalIndex = values.findIndex(value => value < range.max);
  const raisedValues = normalIndex < 0 ? values : values.slice(0, normalIndex);
  if (raisedValues.length < MIN_READING_COUNT) {
    return null;
  }
  const excess = computeSum(raisedValues) / raisedValues.length - (range.min + range.max) / 2;
  return {
    code: 'raisedRestingHr',
    category: 'heart',
    formatEvidence: possessive =>
      `Resting heart rate ${formatNumber(excess)} above ${possessive} usual for ${raisedValues.length} days`,
  };
}

function detectShortSleep({ biometricDays }: History, date: DateKey): Signal | null {
  const listValues = (window: DayWindow): number[] =>
    listMetricValues(listEntries(biometricDays, date, window), 'sleepMin');
  const baseline = computeBaseline(listValues(NORMAL_WINDOW), MIN_SLEEP_MARGIN_MIN);
  const deficits = baseline
    ? listValues(SHORT_WINDOW)
        .map(sleepMin => baseline.mean - sleepMin)
        .filter(deficit => deficit >= baseline.margin)
    : [];
  if (deficits.length < MIN_READING_COUNT) {
    return null;
  }
  const meanDeficit = formatDuration(computeSum(deficits) / deficits.length);
  return {
    code: 'shortSleep',
    category: 'sleep',
    formatEvidence: possessive =>
      `Sleep ${meanDeficit} under ${possessive} usual on ${deficits.length} of the last ${SHORT_WINDOW.dayCount} nights`,
  };
}

/** Pairs are judged apart, because the noise of the other sliders would hide a change in one pair. */
const SLIDER_PAIRS: { code: Signal['code']; names: SliderName[]; label: string }[] = [
  { code: 'bodyStrain', names: ['fatigue', 'soreness'], label: 'Fatigue or soreness' },
  { code: 'mentalStrain', names: ['stress', 'sleepQuality'], label: 'Stress or sleep quality' },
];

function detectWellnessDrop(
  { wellnessLogs }: History,
  date: DateKey,
  { code, names, label }: (typeof SLIDER_PAIRS)[number],
): Signal | null {
  const listValues = (window: DayWindow): number[] =>
    listEntries(wellnessLogs, date, window).map(log =>
      computeSum(names.map(name => rescaleSlider(name, log[name]))),
    );
  const baseline = computeBaseline(listValues(NORMAL_WINDOW), MIN_WELLNESS_MARGIN);
  if (!baseline) {
    return null;
  }
  const drops = listValues(SHORT_WINDOW).map(value => baseline.mean - value);
  const worseDayCount = drops.filter(drop => drop >= baseline.margin / 2).length;
  if (worseDayCount < MIN_READING_COUNT || computeSum(drops) / drops.length < baseline.margin) {
    return null;
  }
  return {
    code,
    category: 'wellness',
    formatEvidence: possessive =>
      `${label} worse than ${possessive} usual on ${worseDayCount} of the last ${SHORT_WINDOW.dayCount} days`,
  };
}

export function detectSignals(history: History, date: DateKey, load: LoadStatus): Signal[] {
  return [
    detectLoadSpike(load),
    detectLowHrv(history, date),
    detectRaisedRestingHr(history, date),
    detectShortSleep(history, date),
    ...SLIDER_PAIRS.map(pair => detectWellnessDrop(history, date, pair)),
  ].filter(signal => signal !== null);
}

export function getOvertrainingStatus(signals: readonly Signal[]): OvertrainingStatus {
  const categories = new Set(signals.map(({ category }) => category));
  if (categories.size >= 2 && (categories.has('heart') || categories.has('wellness'))) {
    return 'high';
  }
  return categories.size > 0 ? 'elevated' : 'none';
}
