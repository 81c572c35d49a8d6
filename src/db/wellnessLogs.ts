import type { DateKey } from '../domain/common/dates';
import { formatDate } from '../domain/common/format';
import { buildScopedId, type FieldsOf } from '../domain/common/records';
import { buildPlayerQuery, type QuerySpec } from '../domain/offline/query';
import { buildSetWrite, type WriteRequest } from '../domain/offline/writes';
import { type WellnessLog, wellnessLogsCollection } from '../domain/readiness/schemas';

export function buildWellnessLogsQuery(
  playerId: string,
  startDate: DateKey,
): QuerySpec<FieldsOf<WellnessLog>> {
  return buildPlayerQuery(wellnessLogsCollection, playerId, {
    cacheName: 'recent',
    filters: [['date', '>=', startDate]],
  });
}

export function buildWellnessLogWrite(fields: Omit<WellnessLog, 'id' | 'updatedAt'>): WriteRequest {
  const id = buildScopedId(fields.playerId, fields.date);
  return {
    label: `Wellness log for ${formatDate(fields.date)}`,
    writes: [buildSetWrite(wellnessLogsCollection, id, fields)],
  };
}
