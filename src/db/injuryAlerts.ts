import type { FieldsOf } from '../domain/common/records';
import {
  INJURY_STATUS_LABELS,
  type InjuryStatus,
  setInjuryStatusCallable,
} from '../domain/injuries/alerts';
import { type InjuryAlert, injuryAlertsCollection } from '../domain/injuries/schemas';
import { buildPlayerQuery, type QuerySpec } from '../domain/offline/query';
import { buildQueuedCall, buildSetWrite, type WriteRequest } from '../domain/offline/writes';

export function buildUnresolvedInjuriesQuery(playerId: string): QuerySpec<FieldsOf<InjuryAlert>> {
  return buildPlayerQuery(injuryAlertsCollection, playerId, {
    cacheName: 'unresolved',
    // "monitoring" and "open" sort before "resolved", so one listener covers both.
    filters: [['status', '<', 'resolved']],
  });
}

export function buildResolvedInjuriesQuery(playerId: string): QuerySpec<FieldsOf<InjuryAlert>> {
  return buildPlayerQuery(injuryAlertsCollection, playerId, {
    cacheName: 'resolved',
    filters: [['status', '==', 'resolved']],
    orderBy: ['date', 'desc'],
  });
}

export function buildInjuryCreation(
  alert: Omit<InjuryAlert, 'status' | 'updatedAt'>,
): WriteRequest {
  return {
    label: `Injury report: ${alert.bodyArea}`,
    writes: [buildSetWrite(injuryAlertsCollection, alert.id, { ...alert, status: 'open' })],
  };
}

export function buildInjuryStatusChange(
  alert: InjuryAlert,
  status: InjuryStatus,
  nowMs: number,
): WriteRequest {
  const { id, playerId } = alert;
  const updatedAt = Math.max(nowMs, alert.updatedAt + 1);
  return {
    label: `${alert.bodyArea}: ${INJURY_STATUS_LABELS[status]}`,
    // The preview is the whole record, because it can enter a query that does not hold it yet.
    writes: [buildSetWrite(injuryAlertsCollection, id, { ...alert, status })],
    call: buildQueuedCall(setInjuryStatusCallable, { id, playerId, status, updatedAt }),
  };
}
