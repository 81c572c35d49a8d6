import type { HealthMetric } from './samples';

/**
 * - `unsupported`: the device has no health store.
 * - `needsInstall`: Health Connect must be installed or updated.
 * - `notConnected`, `otherAccount`: no account, or another account, connected this device's store.
 * - `denied`: no metric is permitted.
 * - `noData`: every query was empty, which is also how iOS reports a denial.
 * - `failed`: at least one query failed. The others were still stored.
 */
export type HealthState =
  | 'unsupported'
  | 'needsInstall'
  | 'notConnected'
  | 'otherAccount'
  | 'denied'
  | 'noData'
  | 'failed'
  | 'connected';

export interface HealthStatus {
  state: HealthState;
  /** True if the signed-in account is the one that connected this device's store. */
  isOwner: boolean;
  /** Always empty on iOS. */
  deniedMetrics: HealthMetric[];
  /** Null if the sync did not complete. */
  changedDayCount: number | null;
}
