import { readFileSync } from 'node:fs';
import { Linking, NativeModules, Platform } from 'react-native';
import { aggregateSamples } from '../../../domain/health/aggregation';
import { createDayCalendar } from '../../../domain/health/dayCalendar';
import { HEALTH_METRICS } from '../../../domain/health/samples';

const RANGE = { startMs: Date.parse('2026-03-01T00:00Z'), endMs: Date.parse('2026-03-02T20:00Z') };
const PAGE_SIZE = 1000;
const MANIFEST = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');
const MANIFEST_PERMISSIONS = {
  SleepSession: 'READ_SLEEP',
  HeartRateVariabilityRmssd: 'READ_HEART_RATE_VARIABILITY',
  RestingHeartRate: 'READ_RESTING_HEART_RATE',
  Vo2Max: 'READ_VO2_MAX',
  ActiveCaloriesBurned: 'READ_ACTIVE_CALORIES_BURNED',
  Steps: 'READ_STEPS',
};

const buildRange = (startTime, endTime) => ({
  startTime: `2026-03-${startTime}:00Z`,
  endTime: `2026-03-${endTime}:00Z`,
});
const buildEnergy = kilocalories => ({
  ACTIVE_CALORIES_TOTAL: { inCalories: kilocalories * 1000, inKilocalories: kilocalories },
});
const DAILY_TOTALS = {
  Steps: [{ COUNT_TOTAL: 0 }, { COUNT_TOTAL: 9100 }],
  ActiveCaloriesBurned: [buildEnergy(0), buildEnergy(640.4)],
};

let device;

function assertAccess(recordType) {
  const isDenied = recordType && !device.grantedTypes.includes(recordType);
  if (!device.isInitialized || isDenied) {
    const code = device.isInitialized ? 'PERMISSION_ERROR' : 'CLIENT_NOT_INITIALIZED';
    throw Object.assign(new Error(code), { code });
  }
}

const fakeModule = {
  getSdkStatus: async () => device.sdkStatus,
  initialize: async () => (device.isInitialized = true),
  openHealthConnectSettings: jest.fn(),
  async requestPermission(permissions) {
    assertAccess();
    // The system grants only what the manifest declares.
    device.grantedTypes = permissions
      .map(({ recordType }) => recordType)
      .filter(type =>
        MANIFEST.includes(`"android.permission.health.${MANIFEST_PERMISSIONS[type]}"`),
      )
      .filter(type => !device.refusedTypes.includes(type));
    return this.getGrantedPermissions();
  },
  async getGrantedPermissions() {
    assertAccess();
    return device.grantedTypes.map(recordType => ({ accessType: 'read', recordType }));
  },
  async readRecords(recordType, { pageToken = '0' }) {
    assertAccess(recordType);
    const records = device.records[recordType];
    const endIndex = Number(pageToken) + PAGE_SIZE;
    return {
      records: records.slice(Number(pageToken), endIndex),
      pageToken: endIndex < records.length ? String(endIndex) : null,
    };
  },
  async aggregateGroupByPeriod({ recordType, timeRangeSlicer }) {
    assertAccess(recordType);
    expect(timeRangeSlicer).toEqual({ period: 'DAYS', length: 1 });
    return DAILY_TOTALS[recordType].map((result, index) => ({
      result: { ...result, dataOrigins: [] },
      startTime: `2026-03-0${index + 1}T00:00`,
      endTime: `2026-03-0${index + 2}T00:00`,
    }));
  },
};

// The package selects its native module when it is imported.
NativeModules.HealthConnect = fakeModule;
jest.spyOn(Platform, 'select').mockImplementation(options => options.android);
const { createHealthConnectSource } = require('../healthConnectSource');

let source;

beforeEach(() => {
  source = createHealthConnectSource();
  device = {
    sdkStatus: 3,
    isInitialized: false,
    grantedTypes: [],
    refusedTypes: [],
    records: {
      SleepSession: [
        {
          ...buildRange('02T00:00', '02T08:00'),
          stages: [7, 2, 4, 5, 6, 1, 3, 0].map((stage, hour) => ({
            stage,
            ...buildRange(`02T0${hour}:00`, `02T0${hour + 1}:00`),
          })),
        },
      ],
      HeartRateVariabilityRmssd: Array.from({ length: 2500 }, (_, index) => ({
        time: new Date(Date.parse('2026-03-02T02:00Z') + index * 1000).toISOString(),
        heartRateVariabilityMillis: index < 2000 ? 60 : 110,
      })),
      RestingHeartRate: [{ time: '2026-03-02T07:00:00.123456Z', beatsPerMinute: 55 }],
      Vo2Max: [{ time: '2026-03-02T17:00:00Z', vo2MillilitersPerMinuteKilogram: 51.2 }],
    },
  };
});

test('converts all six metrics, reads every page and treats a zero total as absent', async () => {
  await source.requestPermission();
  const samples = await Promise.all(
    HEALTH_METRICS.map(metric => source.readSamples(metric, RANGE)),
  );
  expect(samples.at(-1)).toHaveLength(1);
  expect(aggregateSamples(samples.flat(), createDayCalendar('UTC'))).toEqual([
    {
      date: '2026-03-02',
      sleepMin: 240,
      hrvMs: 70,
      hrvPeriod: 'overnight',
      restingHr: 55,
      vo2Max: 51.2,
      activeKcal: 640,
      steps: 9100,
    },
  ]);
});

test.each([[[]], [[0]]])('counts a whole session whose stages are %j', async stages => {
  const range = buildRange('01T22:00', '02T06:00');
  device.records.SleepSession = [{ ...range, stages: stages.map(stage => ({ ...range, stage })) }];
  await source.requestPermission();
  expect(await source.readSamples('sleep', RANGE)).toEqual([
    {
      type: 'sleep',
      value: 'asleep',
      startMs: Date.parse(range.startTime),
      endMs: Date.parse(range.endTime),
    },
  ]);
});

test('lists the metrics that are not permitted', async () => {
  expect(await source.listDeniedMetrics()).toEqual(HEALTH_METRICS);
  device.refusedTypes = ['HeartRateVariabilityRmssd', 'Steps'];
  await source.requestPermission();
  expect(await source.listDeniedMetrics()).toEqual(['hrv', 'steps']);
  await expect(source.readSamples('hrv', RANGE)).rejects.toMatchObject({
    code: 'PERMISSION_ERROR',
  });
});

test('opens the settings, or the installation page if Health Connect is missing', async () => {
  await source.openSettings();
  device.sdkStatus = 2;
  expect(await source.getAvailability()).toBe('needsInstall');
  await source.openSettings();
  expect(fakeModule.openHealthConnectSettings).toHaveBeenCalledTimes(1);
  expect(Linking.openURL.mock.calls).toEqual([[expect.stringContaining('apps.healthdata')]]);
  device.sdkStatus = 1;
  expect(await source.getAvailability()).toBe('unsupported');
});
