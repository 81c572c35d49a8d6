import type { FieldsOf } from '../domain/common/records';
import { type InjuryAlert, injuryAlertsCollection } from '../domain/injuries/schemas';
import { buildPlayerQuery, type QuerySpec } from '../domain/offline/query';

export function buildUnresolvedInjuriesQuery(playerId: string): QuerySpec<FieldsOf<InjuryAlert>> {
  return buildPlayerQuery(injuryAlertsCollection, playerId, {
    cacheName: 'unresolved',
    // "monitoring" and "open" sort before "resolved", so one listener covers both.
    filters: [['status', '<', 'resolved']],
  });
}
