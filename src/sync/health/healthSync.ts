import { buildHealthSync } from '../../db/biometricDays';
import { applyTimeout } from '../../domain/common/async';
import { toDateKey, toLocalDate } from '../../domain/common/dates';
import { findChangedDays, getReadStartDate } from '../../domain/health/changedDays';
import {
  HEALTH_METRICS,
  type HealthMetric,
  type HealthSample,
  type Interval,
} from '../../domain/health/samples';
import type { BiometricDay } from '../../domain/health/schemas';
import type { HealthStatus } from '../../domain/health/status';
import type { KeyValueStorage } from '../../domain/offline/storage';
import type { WriteRequest } from '../../domain/offline/writes';
import type { HealthSource } from '../../services/health';
import { readStoreOwnerId } from './storeOwner';

const READ_TIMEOUT_MS = 30_000;

export interface HealthSyncOptions {
  playerId: string;
  source: HealthSource;
  storage: KeyValueStorage;
  timeZone: string;
  /** Includes queued writes. Null while they are unknown; nothing is then read or written. */
  storedDays: readonly BiometricDay[] | null;
  enqueueWrite(request: WriteRequest): Promise<void>;
}

/** Resolves to null if the query fails, so that the other metrics are still stored. */
async function readMetric(
  source: HealthSource,
  metric: HealthMetric,
  range: Interval,
): Promise<HealthSample[] | null> {
  try {
    return await applyTimeout(source.readSamples(metric, range), READ_TIMEOUT_MS);
  } catch (error) {
    console.warn(`readSamples failed for metric ${metric}`, error);
    return null;
  }
}

async function syncMetrics(
  { playerId, source, storage, timeZone, storedDays, enqueueWrite }: HealthSyncOptions,
  metrics: HealthMetric[],
): Promise<Partial<HealthStatus>> {
  if (!storedDays) {
    return { state: 'connected' };
  }
  const nowMs = Date.now();
  const today = toDateKey(nowMs);
  const range = { startMs: toLocalDate(getReadStartDate(today)).getTime(), endMs: nowMs };
  const results = await Promise.all(metrics.map(metric => readMetric(source, metric, range)));
  // The player can disconnect while the queries run.
  if ((await readStoreOwnerId(storage)) !== playerId) {
    return { state: 'notConnected', isOwner: false };
  }
  const samples = results.flatMap(result => result ?? []);
  const { hrvMethod } = source;
  const changedDays = findChangedDays({ samples, hrvMethod, storedDays, today, timeZone });
  if (changedDays.length > 0) {
    await enqueueWrite(buildHealthSync(playerId, changedDays, nowMs));
  }
  if (results.includes(null)) {
    return { state: 'failed' };
  }
  return samples.length === 0
    ? { state: 'noData' }
    : { state: 'connected', changedDayCount: changedDays.length };
}

/** Queues the changed days as one request, if `playerId` connected this store. Never rejects. */
export async function syncHealth(options: HealthSyncOptions): Promise<HealthStatus> {
  const { playerId, source, storage } = options;
  const status: HealthStatus = {
    state: 'failed',
    isOwner: false,
    deniedMetrics: [],
    changedDayCount: null,
  };
  try {
    const ownerId = await readStoreOwnerId(storage);
    status.isOwner = ownerId === playerId;
    const availability = await applyTimeout(source.getAvailability(), READ_TIMEOUT_MS);
    if (availability !== 'available') {
      return { ...status, state: availability };
    }
    if (!status.isOwner) {
      return { ...status, state: ownerId ? 'otherAccount' : 'notConnected' };
    }
    status.deniedMetrics = await applyTimeout(source.listDeniedMetrics(), READ_TIMEOUT_MS);
    const metrics = HEALTH_METRICS.filter(metric => !status.deniedMetrics.includes(metric));
    return metrics.length === 0
      ? { ...status, state: 'denied' }
      : { ...status, ...(await syncMetrics(options, metrics)) };
  } catch (error) {
    console.warn('Health sync failed', error);
    return status;
  }
}
