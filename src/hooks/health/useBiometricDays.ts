import { buildBiometricDaysQuery } from '../../db/biometricDays';
import type { DateKey } from '../../domain/common/dates';
import type { BiometricDay } from '../../domain/health/schemas';
import { type RecordsResult, useRecords } from '../common/useRecords';

/** Lists the player's days from `startDate` on, oldest first. */
export function useBiometricDays(
  playerId: string,
  startDate: DateKey,
  cacheName: string,
): RecordsResult<BiometricDay> {
  return useRecords(buildBiometricDaysQuery(playerId, startDate, cacheName));
}
