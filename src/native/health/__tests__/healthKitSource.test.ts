import { NativeModules } from 'react-native';
import { aggregateSamples } from '../../../domain/health/aggregation';
import { createDayCalendar } from '../../../domain/health/dayCalendar';
import { HEALTH_METRICS } from '../../../domain/health/samples';
import { createHealthKitSource } from '../healthKitSource';

const RANGE = {
  startMs: Date.parse('2026-03-01T00:00+01:00'),
  endMs: Date.parse('2026-03-02T20:00+01:00'),
};

function buildNativeSample(value, startTime, endTime = startTime) {
  return {
    value,
    startDate: `2026-03-${startTime}:00.000+0100`,
    endDate: `2026-03-${endTime}:00.000+0100`,
  };
}

/** Each method's permission and result. */
const QUERIES = {
  getSleepSamples: [
    'SleepAnalysis',
    buildNativeSample('INBED', '01T21:30', '02T07:30'),
    buildNativeSample('CORE', '01T22:00', '02T01:00'),
    buildNativeSample('ASLEEP', '01T23:00', '02T01:30'),
    buildNativeSample('DEEP', '02T01:30', '02T03:00'),
    buildNativeSample('AWAKE', '02T03:00', '02T03:30'),
    buildNativeSample('REM', '02T03:30', '02T07:00'),
    buildNativeSample('UNKNOWN', '02T07:00', '02T07:20'),
  ],
  getHeartRateVariabilitySamples: [
    'HeartRateVariability',
    buildNativeSample(0.0712, '02T02:00'),
    buildNativeSample(0.04, '02T15:00'),
  ],
  getRestingHeartRateSamples: ['RestingHeartRate', buildNativeSample(57, '02T00:05', '02T19:00')],
  getVo2MaxSamples: ['Vo2Max', buildNativeSample(48.69, '02T17:00')],
  getActiveEnergyBurned: [
    'ActiveEnergyBurned',
    buildNativeSample(0.4, '02T00:00', '02T00:30'),
    buildNativeSample(310.3, '02T16:00', '02T16:30'),
  ],
  getDailyStepCountSamples: [
    'StepCount',
    buildNativeSample(1200.6, '02T08:00', '02T08:30'),
    buildNativeSample(2999.6, '02T16:00', '02T16:30'),
  ],
};

function installFakeModule({ isAvailable = true, isDenied = false, isLocked = false } = {}) {
  let grantedPermissions = [];
  const methods = {
    isAvailable: callback => callback(null, isAvailable),
    initHealthKit({ permissions }, callback) {
      expect(permissions.write).toEqual([]);
      grantedPermissions = isDenied ? [] : permissions.read;
      callback(null, true);
    },
  };
  for (const [methodName, [permission, ...samples]] of Object.entries(QUERIES)) {
    methods[methodName] = ({ startDate }, callback) => {
      if (!/\.\d{3}Z$/.test(startDate)) {
        callback({ message: 'startDate is required in options' });
      } else if (isLocked && !['ActiveEnergyBurned', 'StepCount'].includes(permission)) {
        callback({ message: 'Protected health data is inaccessible' });
      } else {
        callback(null, !isLocked && grantedPermissions.includes(permission) ? samples : []);
      }
    };
  }
  // The new architecture defines a module's methods on its prototype.
  NativeModules.AppleHealthKit = Object.create(methods);
  return createHealthKitSource();
}

async function readDays(source) {
  await source.requestPermission();
  const samples = await Promise.all(
    HEALTH_METRICS.map(metric => source.readSamples(metric, RANGE)),
  );
  return aggregateSamples(samples.flat(), createDayCalendar('Europe/Berlin'));
}

test('converts all six metrics', async () => {
  expect(await readDays(installFakeModule())).toEqual([
    {
      date: '2026-03-02',
      sleepMin: 510,
      hrvMs: 71.2,
      hrvPeriod: 'overnight',
      restingHr: 57,
      vo2Max: 48.7,
      activeKcal: 311,
      steps: 4200,
    },
  ]);
});

test('a denial looks like no data', async () => {
  const source = installFakeModule({ isDenied: true });
  expect(await readDays(source)).toEqual([]);
  expect(await source.listDeniedMetrics()).toEqual([]);
});

test('a failed sample query rejects, and a failed total is empty', async () => {
  const source = installFakeModule({ isLocked: true });
  await expect(source.readSamples('sleep', RANGE)).rejects.toThrow(
    'getSleepSamples failed: Protected health data',
  );
  expect(await source.readSamples('steps', RANGE)).toEqual([]);
});

test('reports whether the device has HealthKit', async () => {
  expect(await installFakeModule().getAvailability()).toBe('available');
  expect(await installFakeModule({ isAvailable: false }).getAvailability()).toBe('unsupported');
});
