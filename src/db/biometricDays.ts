import type { DateKey } from '../domain/common/dates';
import type { FieldsOf } from '../domain/common/records';
import { type BiometricDay, biometricDaysCollection } from '../domain/health/schemas';
import { buildPlayerQuery, type QuerySpec } from '../domain/offline/query';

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
