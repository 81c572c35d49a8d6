import type { FieldsOf } from '../domain/common/records';
import type { QuerySpec } from '../domain/offline/query';
import { playerSummariesCollection, type PlayerSummary } from '../domain/players/summary';

export function buildViewablePlayersQuery(viewerId: string): QuerySpec<FieldsOf<PlayerSummary>> {
  return {
    collection: playerSummariesCollection,
    cacheName: 'viewable',
    filters: [['viewerIds', 'array-contains', viewerId]],
  };
}
