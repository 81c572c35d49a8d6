import { parseISO } from 'date-fns';
import { Linking, NativeModules } from 'react-native';
import type { HealthInputOptions, HealthPermission } from 'react-native-health';
import type { HealthMetric, HealthSample, SleepSample } from '../../domain/health/samples';
import type { HealthSource } from '../../services/health';

/** Half-hour totals fit the day boundaries of a zone that the player has since left. */
const TOTAL_PERIOD_MIN = 30;
const MS_PER_SECOND = 1000;

const QUERIES: Record<HealthMetric, { permission: `${HealthPermission}`; methodName: string }> = {
  sleep: { permission: 'SleepAnalysis', methodName: 'getSleepSamples' },
  hrv: { permission: 'HeartRateVariability', methodName: 'getHeartRateVariabilitySamples' },
  restingHr: { permission: 'RestingHeartRate', methodName: 'getRestingHeartRateSamples' },
  vo2Max: { permission: 'Vo2Max', methodName: 'getVo2MaxSamples' },
  activeKcal: { permission: 'ActiveEnergyBurned', methodName: 'getActiveEnergyBurned' },
  steps: { permission: 'StepCount', methodName: 'getDailyStepCountSamples' },
};

const SLEEP_VALUES: Record<string, SleepSample['value'] | undefined> = {
  ASLEEP: 'asleep',
  CORE: 'asleep',
  DEEP: 'asleep',
  REM: 'asleep',
  AWAKE: 'awake',
};

/** The package types a sleep value as a number, but the module returns a string. */
interface HealthKitSample {
  value: number | string;
  startDate: string;
  endDate: string;
}

/**
 * Calls the native module directly. The package's export copies only the module's own properties,
 * and the new architecture defines the methods on its prototype.
 */
function callHealthKit<Result>(methodName: string, ...args: unknown[]): Promise<Result> {
  return new Promise((resolve, reject) => {
    NativeModules.AppleHealthKit[methodName](
      ...args,
      (error: { message: string } | null, result: Result) =>
        error ? reject(new Error(`${methodName} failed: ${error.message}`)) : resolve(result),
    );
  });
}

function toHealthSample(
  type: HealthMetric,
  { value, startDate, endDate }: HealthKitSample,
): HealthSample {
  // The offsets have no colon, which Date.parse need not accept.
  const interval = { startMs: parseISO(startDate).getTime(), endMs: parseISO(endDate).getTime() };
  if (type === 'sleep') {
    return { ...interval, type, value: SLEEP_VALUES[value] ?? 'inBed' };
  }
  // The module returns HRV in seconds, whatever unit is requested.
  return { ...interval, type, value: Number(value) * (type === 'hrv' ? MS_PER_SECOND : 1) };
}

export function createHealthKitSource(): HealthSource {
  return {
    storeName: 'Apple Health',
    settingsHint: 'In Health, tap your picture, then Apps, then Rallyform.',
    hrvMethod: 'sdnn',
    getAvailability: async () =>
      (await callHealthKit<boolean>('isAvailable')) ? 'available' : 'unsupported',
    async requestPermission() {
      const read = Object.values(QUERIES).map(({ permission }) => permission);
      await callHealthKit('initHealthKit', { permissions: { read, write: [] } });
    },
    listDeniedMetrics: async () => [],
    async readSamples(metric, { startMs, endMs }) {
      const options: HealthInputOptions = {
        startDate: new Date(startMs).toISOString(),
        endDate: new Date(endMs).toISOString(),
        ascending: true,
        period: TOTAL_PERIOD_MIN,
      };
      const samples = await callHealthKit<HealthKitSample[]>(QUERIES[metric].methodName, options);
      return samples.map(sample => toHealthSample(metric, sample));
    },
    // The app's own page in Settings does not list its health permissions.
    openSettings: () => Linking.openURL('x-apple-health://'),
  };
}
