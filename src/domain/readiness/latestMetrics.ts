import type { DateKey } from '../common/dates';
import { formatRelativeDate } from '../common/format';
import { computeBaseline, listBaselineValues } from './baselines';
import { type BiometricEntry, type DayIndex, listEntries } from './history';
import { formatMetricAmount, METRIC_NAMES, type MetricName } from './metrics';
import { buildMetricTrend } from './trends';

const LATEST_WINDOW = { dayCount: 30 };
const SPARKLINE_DAY_COUNT = 14;

export interface LatestMetric {
  name: MetricName;
  amountText: string;
  /** The usual value, or the date of a value that is not today's. */
  caption: string;
  recentValues: (number | null)[];
}

function describeReading(
  biometricDays: DayIndex<BiometricEntry>,
  day: BiometricEntry,
  name: MetricName,
  today: DateKey,
): string {
  if (day.date !== today) {
    return formatRelativeDate(day.date, today);
  }
  if (name === 'steps' || name === 'activeKcal') {
    return 'So far today';
  }
  const usual = computeBaseline(listBaselineValues(biometricDays, day, name));
  return usual ? `Usually ${formatMetricAmount(name, usual.mean)}` : 'Today';
}

/** Lists the newest value of each metric that has one in the last 30 days. */
export function listLatestMetrics(
  biometricDays: DayIndex<BiometricEntry>,
  today: DateKey,
): LatestMetric[] {
  const days = listEntries(biometricDays, today, LATEST_WINDOW).reverse();
  return METRIC_NAMES.flatMap(name => {
    const day = days.find(candidate => candidate[name] !== null);
    const value = day?.[name] ?? null;
    if (!day || value === null) {
      return [];
    }
    const period = { today, dayCount: SPARKLINE_DAY_COUNT };
    return {
      name,
      amountText: formatMetricAmount(name, value),
      caption: describeReading(biometricDays, day, name, today),
      recentValues: buildMetricTrend(name, biometricDays, null, period).points.map(
        point => point.value,
      ),
    };
  });
}
