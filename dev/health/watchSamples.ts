import {
  countDaysBetween,
  type DateKey,
  listDates,
  MS_PER_MINUTE,
  toEpochDay,
  toLocalDate,
} from '../../src/domain/common/dates';
import { roundToDigits } from '../../src/domain/common/statistics';
import type { DayMetrics } from '../../src/domain/health/aggregation';
import { getReadStartDate } from '../../src/domain/health/changedDays';
import type { HealthSample, QuantitySample, SleepSample } from '../../src/domain/health/samples';
import { createSeededRandom } from '../random';

export type WatchScenario = 'rested' | 'overreaching' | 'newWatch' | 'noHrv' | 'noData';

const NEW_WATCH_DAY_COUNT = 3;
const OVERREACHING_DAY_COUNT = 6;
const OVERNIGHT_TO_DAYTIME_HRV_RATIO = 1.4;
const AWAKE_MIN = 20;

/** A date's values depend only on that date and on `isOverreaching`, so every read agrees. */
function generateDay(date: DateKey, isOverreaching: boolean): DayMetrics {
  const random = createSeededRandom(toEpochDay(date));
  return {
    date,
    hrvMs: roundToDigits(random.nextNormal(isOverreaching ? 52 : 76, 4), 1),
    hrvPeriod: 'overnight',
    restingHr: random.nextInteger(55, 58) + (isOverreaching ? 9 : 0),
    vo2Max: toEpochDay(date) % 3 === 0 ? roundToDigits(random.nextNormal(49, 0.3), 1) : null,
    activeKcal: random.nextInteger(450, 900),
    sleepMin: random.nextInteger(495, 560) - (isOverreaching ? 130 : 0),
    steps: random.nextInteger(8000, 15_000),
  };
}

export function generateWatchDays(scenario: WatchScenario, today: DateKey): DayMetrics[] {
  const days = listDates(getReadStartDate(today), today).map(date =>
    generateDay(
      date,
      scenario === 'overreaching' && countDaysBetween(date, today) < OVERREACHING_DAY_COUNT,
    ),
  );
  switch (scenario) {
    case 'noData':
      return [];
    case 'newWatch':
      return days.slice(-NEW_WATCH_DAY_COUNT);
    case 'noHrv':
      return days.map(day => ({ ...day, hrvMs: null, hrvPeriod: null }));
    default:
      return days;
  }
}

/**
 * Builds raw samples that aggregate to `day` in the device's zone. Like a real store's, they
 * include time in bed, a second source for the same sleep, and a lower daytime HRV.
 */
export function buildWatchSamples(day: DayMetrics): HealthSample[] {
  const wakeMs = toLocalDate(day.date, '07:00').getTime();
  const samples: HealthSample[] = [];

  // Offsets are minutes after waking.
  function addSleep(value: SleepSample['value'], startOffset: number, endOffset: number): void {
    const startMs = wakeMs + startOffset * MS_PER_MINUTE;
    samples.push({ type: 'sleep', value, startMs, endMs: wakeMs + endOffset * MS_PER_MINUTE });
  }

  function addQuantity(type: QuantitySample['type'], value: number | null, offset: number): void {
    const instantMs = wakeMs + offset * MS_PER_MINUTE;
    if (value !== null) {
      samples.push({ type, value, startMs: instantMs, endMs: instantMs });
    }
  }

  const { sleepMin, hrvMs } = day;
  if (sleepMin !== null) {
    const halfMin = sleepMin / 2;
    addSleep('inBed', -sleepMin - 2 * AWAKE_MIN, AWAKE_MIN);
    addSleep('asleep', -sleepMin - AWAKE_MIN, -halfMin - AWAKE_MIN);
    addSleep('awake', -halfMin - AWAKE_MIN, -halfMin);
    addSleep('asleep', -halfMin, 0);
    addSleep('asleep', -halfMin, -halfMin / 4);
  }
  if (hrvMs !== null && day.hrvPeriod === 'overnight') {
    addQuantity('hrv', hrvMs - 4, -150);
    addQuantity('hrv', hrvMs + 4, -30);
    addQuantity('hrv', hrvMs / OVERNIGHT_TO_DAYTIME_HRV_RATIO, 360);
  } else {
    addQuantity('hrv', hrvMs, 360);
  }
  addQuantity('restingHr', day.restingHr, 0);
  addQuantity('vo2Max', day.vo2Max, 540);
  addQuantity('activeKcal', day.activeKcal, 540);
  addQuantity('steps', day.steps, 540);
  return samples;
}
