import type { DateKey } from '../domain/common/dates';
import { buildScopedId, type FieldsOf } from '../domain/common/records';
import {
  type ChangedDay,
  EMPTY_METRIC_VALUES,
  isReadinessAffected,
} from '../domain/health/changedDays';
import {
  type BiometricDay,
  biometricDaysCollection,
  healthSyncsCollection,
} from '../domain/health/schemas';
import { buildPlayerQuery, type QuerySpec } from '../domain/offline/query';
import { buildSetWrite, buildUpdateWrite, type WriteRequest } from '../domain/offline/writes';

export function buildBiometricDaysQuery(
  playerId: string,
  startDate: DateKey,
  cacheName: string,
): QuerySpec<FieldsOf<BiometricDay>> {
  return buildPlayerQuery(biometricDaysCollection, playerId, {
    cacheName,
    filters: [['date', '>=', startDate]],
    orderBy: ['date', 'asc'],
  });
}

/** `changedDays` is in ascending order of date. */
export function buildHealthSync(
  playerId: string,
  changedDays: readonly ChangedDay[],
  syncedAt: number,
): WriteRequest {
  const writes = changedDays.map(({ date, timeZone, isStored, changes }) => {
    const id = buildScopedId(playerId, date);
    const fields = { ...changes, timeZone, syncedAt };
    return isStored
      ? buildUpdateWrite(biometricDaysCollection, id, fields)
      : buildSetWrite(biometricDaysCollection, id, {
          ...EMPTY_METRIC_VALUES,
          ...fields,
          playerId,
          date,
        });
  });
  const earliestChangedDate = changedDays.find(isReadinessAffected)?.date;
  if (earliestChangedDate) {
    writes.push(buildSetWrite(healthSyncsCollection, playerId, { playerId, earliestChangedDate }));
  }
  return { label: 'Watch data', writes };
}
