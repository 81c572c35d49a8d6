import type { DateKey } from '../domain/common/dates';
import type { FieldsOf } from '../domain/common/records';
import { buildPlayerQuery, type QuerySpec } from '../domain/offline/query';
import { type Readiness, readinessCollection } from '../domain/readiness/schemas';

export function buildReadinessQuery(
  playerId: string,
  startDate: DateKey,
  cacheName: string,
): QuerySpec<FieldsOf<Readiness>> {
  return buildPlayerQuery(readinessCollection, playerId, {
    cacheName,
    filters: [['date', '>=', startDate]],
  });
}
