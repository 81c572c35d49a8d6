import type { DateKey } from '../domain/common/dates';
import { formatDate } from '../domain/common/format';
import type { FieldsOf } from '../domain/common/records';
import { buildPlayerQuery, type QueryFilter, type QuerySpec } from '../domain/offline/query';
import {
  buildDeleteWrite,
  buildSetWrite,
  buildUpdateWrite,
  type WriteRequest,
} from '../domain/offline/writes';
import {
  groupPlansCollection,
  type Session,
  SESSION_TYPE_LABELS,
  type SessionDetails,
  sessionsCollection,
  type SkippedSession,
  skippedSessionsCollection,
} from '../domain/training/schemas';
import { buildSessionFields, getCompletionId } from '../domain/training/sessions';

export interface DateRange {
  cacheName: string;
  startDate: DateKey;
  endDate?: DateKey;
}

function toQueryOptions({ cacheName, startDate, endDate }: DateRange): {
  cacheName: string;
  filters: QueryFilter[];
} {
  const endFilters: QueryFilter[] = endDate ? [['date', '<=', endDate]] : [];
  return { cacheName, filters: [['date', '>=', startDate], ...endFilters] };
}

export function buildSessionsQuery(
  playerId: string,
  range: DateRange,
): QuerySpec<FieldsOf<Session>> {
  return buildPlayerQuery(sessionsCollection, playerId, toQueryOptions(range));
}

export function buildSkippedSessionsQuery(
  playerId: string,
  range: DateRange,
): QuerySpec<FieldsOf<SkippedSession>> {
  return buildPlayerQuery(skippedSessionsCollection, playerId, toQueryOptions(range));
}

export function buildFirstSessionQuery(playerId: string): QuerySpec<FieldsOf<Session>> {
  return buildPlayerQuery(sessionsCollection, playerId, {
    cacheName: 'first',
    filters: [['planned', '==', false]],
    orderBy: ['date', 'asc'],
    limit: 1,
  });
}

export function buildGroupPlansQuery(groupId: string, range: DateRange): QuerySpec<SessionDetails> {
  return {
    collection: groupPlansCollection,
    cacheName: `${groupId}:${range.cacheName}`,
    filters: [['groupId', '==', groupId], ...toQueryOptions(range).filters],
  };
}

function formatSessionLabel({ type, date }: SessionDetails): string {
  return `${SESSION_TYPE_LABELS[type]} session on ${formatDate(date)}`;
}

export function buildSessionCreation(
  playerId: string,
  id: string,
  details: SessionDetails,
  planned: boolean,
): WriteRequest {
  return {
    label: formatSessionLabel(details),
    writes: [
      buildSetWrite(sessionsCollection, id, buildSessionFields(playerId, details, { planned })),
    ],
  };
}

export function buildSessionUpdate(
  { id, playerId, sourceId }: Session,
  details: SessionDetails,
  planned: boolean,
): WriteRequest {
  return {
    label: formatSessionLabel(details),
    writes: [
      buildUpdateWrite(
        sessionsCollection,
        id,
        buildSessionFields(playerId, details, { planned, sourceId }),
      ),
    ],
  };
}

export function buildSessionCompletion(
  playerId: string,
  sourceId: string,
  details: SessionDetails,
): WriteRequest {
  return {
    label: formatSessionLabel(details),
    writes: [
      buildSetWrite(
        sessionsCollection,
        getCompletionId(sourceId),
        buildSessionFields(playerId, details, { planned: false, sourceId }),
      ),
      buildDeleteWrite(skippedSessionsCollection, sourceId),
    ],
  };
}

export function buildSessionSkip(
  playerId: string,
  sourceId: string,
  details: SessionDetails,
): WriteRequest {
  return {
    label: formatSessionLabel(details),
    writes: [buildSetWrite(skippedSessionsCollection, sourceId, { playerId, date: details.date })],
  };
}

export function buildSessionDeletion(session: Session): WriteRequest {
  return {
    label: `${formatSessionLabel(session)} (deleted)`,
    writes: [buildDeleteWrite(sessionsCollection, session.id)],
  };
}
