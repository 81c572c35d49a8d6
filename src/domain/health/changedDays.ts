import { type DateKey, shiftDate } from '../common/dates';
import { aggregateSamples, type DayMetrics } from './aggregation';
import { createDayCalendar } from './dayCalendar';
import type { HealthSample, HrvMethod } from './samples';
import type { BiometricDay } from './schemas';

export const SYNC_DAY_COUNT = 30;
/** Covers the evening before the first day, also where that day is grouped in another zone. */
const READ_MARGIN_DAY_COUNT = 2;

type MetricValues = Omit<DayMetrics, 'date'> & Pick<BiometricDay, 'hrvMethod'>;

export const EMPTY_METRIC_VALUES: MetricValues = {
  hrvMs: null,
  hrvMethod: null,
  hrvPeriod: null,
  restingHr: null,
  vo2Max: null,
  activeKcal: null,
  sleepMin: null,
  steps: null,
};

export interface ChangedDay {
  date: DateKey;
  timeZone: string;
  isStored: boolean;
  /** Only the values that differ from the stored day. None is null, so a sync erases nothing. */
  changes: Partial<MetricValues>;
}

interface SyncInput {
  samples: readonly HealthSample[];
  hrvMethod: HrvMethod;
  /** Every stored day from `getReadStartDate(today)` on, oldest first. */
  storedDays: readonly BiometricDay[];
  today: DateKey;
  timeZone: string;
}

/** Returns the first date whose samples and stored day a sync needs. */
export function getReadStartDate(today: DateKey): DateKey {
  return shiftDate(today, 1 - SYNC_DAY_COUNT - READ_MARGIN_DAY_COUNT);
}

function findChanges(values: MetricValues, storedValues: MetricValues): Partial<MetricValues> {
  // Without its sleep samples, a day that has an overnight HRV yields a daytime one.
  const shouldKeepHrv =
    values.hrvMs === null ||
    (values.hrvPeriod === 'daytime' && storedValues.hrvPeriod === 'overnight');
  const candidates = shouldKeepHrv
    ? { ...values, hrvMs: null, hrvMethod: null, hrvPeriod: null }
    : values;
  return Object.fromEntries(
    Object.entries(candidates).filter(
      ([field, value]) => value !== null && value !== storedValues[field as keyof MetricValues],
    ),
  );
}

/** Lists the days of the last `SYNC_DAY_COUNT` for which `samples` give a new value, oldest first. */
export function findChangedDays({
  samples,
  hrvMethod,
  storedDays,
  today,
  timeZone,
}: SyncInput): ChangedDay[] {
  const calendar = createDayCalendar(timeZone, storedDays);
  const startDate = shiftDate(today, 1 - SYNC_DAY_COUNT);
  return aggregateSamples(samples, calendar)
    .filter(({ date }) => date >= startDate && date <= today)
    .map(({ date, ...values }) => {
      const storedDay = storedDays.find(day => day.date === date);
      return {
        date,
        timeZone: calendar.getTimeZone(date),
        isStored: storedDay !== undefined,
        changes: findChanges({ ...values, hrvMethod }, storedDay ?? EMPTY_METRIC_VALUES),
      };
    })
    .filter(({ changes }) => Object.keys(changes).length > 0);
}

/** Steps and calories change on nearly every sync. Like VO2 max, they are no input of readiness. */
export function isReadinessAffected({ changes }: ChangedDay): boolean {
  return Object.keys(changes).some(field => !['steps', 'activeKcal', 'vo2Max'].includes(field));
}
