import { parseISO } from 'date-fns';
import { Linking } from 'react-native';
import {
  aggregateGroupByPeriod,
  type AggregateResult,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  type RecordResult,
  type RecordType,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
} from 'react-native-health-connect';
import {
  HEALTH_METRICS,
  type HealthMetric,
  type HealthSample,
  type Interval,
  type QuantitySample,
  type SleepSample,
} from '../../domain/health/samples';
import type { HealthSource } from '../../services/health';

const INSTALLATION_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

const RECORD_TYPES = {
  sleep: 'SleepSession',
  hrv: 'HeartRateVariabilityRmssd',
  restingHr: 'RestingHeartRate',
  vo2Max: 'Vo2Max',
  activeKcal: 'ActiveCaloriesBurned',
  steps: 'Steps',
} as const satisfies Record<HealthMetric, RecordType>;

const ASLEEP_STAGES: number[] = [
  SleepStageType.SLEEPING,
  SleepStageType.LIGHT,
  SleepStageType.DEEP,
  SleepStageType.REM,
];

interface TimeRange {
  startTime: string;
  endTime: string;
}

function toTimeRangeFilter({ startMs, endMs }: Interval): TimeRange & { operator: 'between' } {
  return {
    operator: 'between',
    startTime: new Date(startMs).toISOString(),
    endTime: new Date(endMs).toISOString(),
  };
}

function toInterval({ startTime, endTime }: TimeRange): Interval {
  return { startMs: parseISO(startTime).getTime(), endMs: parseISO(endTime).getTime() };
}

function toInstantSample(
  type: QuantitySample['type'],
  time: string,
  value: number,
): QuantitySample {
  const instantMs = parseISO(time).getTime();
  return { type, value, startMs: instantMs, endMs: instantMs };
}

/** A session with no known stage is all that its source knows about the sleep, so it counts in full. */
function toSleepSamples(session: RecordResult<'SleepSession'>): SleepSample[] {
  const stages = (session.stages ?? []).filter(({ stage }) => stage !== SleepStageType.UNKNOWN);
  if (stages.length === 0) {
    return [{ ...toInterval(session), type: 'sleep', value: 'asleep' }];
  }
  return stages.map(stage => ({
    ...toInterval(stage),
    type: 'sleep',
    value: ASLEEP_STAGES.includes(stage.stage) ? 'asleep' : 'awake',
  }));
}

async function readAllRecords<Type extends RecordType>(
  recordType: Type,
  range: Interval,
): Promise<RecordResult<Type>[]> {
  const timeRangeFilter = toTimeRangeFilter(range);
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(recordType, {
      timeRangeFilter,
      ...(pageToken && { pageToken }),
    });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

/** Raw phone and watch records overlap, so the totals come from the platform. A day with none is 0. */
async function readDailyTotals<Type extends 'steps' | 'activeKcal'>(
  type: Type,
  range: Interval,
  getTotal: (result: AggregateResult<(typeof RECORD_TYPES)[Type]>) => number,
): Promise<QuantitySample[]> {
  const groups = await aggregateGroupByPeriod({
    recordType: RECORD_TYPES[type],
    timeRangeFilter: toTimeRangeFilter(range),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  return groups
    .map(({ result, ...localTimes }) => ({
      ...toInterval(localTimes),
      type,
      date: localTimes.startTime.slice(0, 10),
      value: getTotal(result),
    }))
    .filter(({ value }) => value > 0);
}

async function readSamples(metric: HealthMetric, range: Interval): Promise<HealthSample[]> {
  switch (metric) {
    case 'sleep':
      return (await readAllRecords(RECORD_TYPES[metric], range)).flatMap(toSleepSamples);
    case 'hrv':
      return (await readAllRecords(RECORD_TYPES[metric], range)).map(record =>
        toInstantSample(metric, record.time, record.heartRateVariabilityMillis),
      );
    case 'restingHr':
      return (await readAllRecords(RECORD_TYPES[metric], range)).map(record =>
        toInstantSample(metric, record.time, record.beatsPerMinute),
      );
    case 'vo2Max':
      return (await readAllRecords(RECORD_TYPES[metric], range)).map(record =>
        toInstantSample(metric, record.time, record.vo2MillilitersPerMinuteKilogram),
      );
    case 'activeKcal':
      return readDailyTotals(metric, range, result => result.ACTIVE_CALORIES_TOTAL.inKilocalories);
    case 'steps':
      return readDailyTotals(metric, range, result => result.COUNT_TOTAL);
  }
}

async function getAvailability(): ReturnType<HealthSource['getAvailability']> {
  const sdkStatus = await getSdkStatus();
  if (sdkStatus === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) {
    return 'needsInstall';
  }
  return sdkStatus === SdkAvailabilityStatus.SDK_AVAILABLE ? 'available' : 'unsupported';
}

export function createHealthConnectSource(): HealthSource {
  let isInitialized = false;

  async function initializeClient(): Promise<void> {
    isInitialized ||= await initialize();
  }

  return {
    storeName: 'Health Connect',
    settingsHint: 'In Health Connect, tap App permissions, then Rallyform.',
    hrvMethod: 'rmssd',
    getAvailability,
    async requestPermission() {
      await initializeClient();
      await requestPermission(
        Object.values(RECORD_TYPES).map(recordType => ({ accessType: 'read', recordType })),
      );
    },
    async listDeniedMetrics() {
      await initializeClient();
      const grantedTypes = (await getGrantedPermissions())
        .filter(({ accessType }) => accessType === 'read')
        .map(({ recordType }) => recordType);
      return HEALTH_METRICS.filter(metric => !grantedTypes.includes(RECORD_TYPES[metric]));
    },
    async readSamples(metric, range) {
      await initializeClient();
      return readSamples(metric, range);
    },
    async openSettings() {
      if ((await getAvailability()) === 'available') {
        openHealthConnectSettings();
      } else {
        await Linking.openURL(INSTALLATION_URL);
      }
    },
  };
}
