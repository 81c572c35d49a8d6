import { PHASE_LABELS } from '../domain/analysis/phases';
import { type PhaseMarker, phaseMarkersCollection } from '../domain/analysis/schemas';
import type { FieldsOf } from '../domain/common/records';
import { buildPlayerQuery, type QuerySpec } from '../domain/offline/query';
import { buildDeleteWrite, buildSetWrite, type WriteRequest } from '../domain/offline/writes';
import { videosCollection } from '../domain/video/schemas';

/** An author has one marker for each of at most 8 phases, so this covers 25 authors. */
const MAX_MARKER_COUNT = 200;

export function buildPhaseMarkersQuery(
  playerId: string,
  videoId: string,
): QuerySpec<FieldsOf<PhaseMarker>> {
  return buildPlayerQuery(phaseMarkersCollection, playerId, {
    cacheName: videoId,
    filters: [['videoId', '==', videoId]],
    limit: MAX_MARKER_COUNT,
  });
}

export function buildPhaseMarkerSave({
  id,
  ...fields
}: Omit<PhaseMarker, 'updatedAt'>): WriteRequest {
  return {
    label: `${PHASE_LABELS[fields.phase]} mark`,
    writes: [buildSetWrite(phaseMarkersCollection, id, fields)],
    dependencyPaths: [`${videosCollection.name}/${fields.videoId}`],
  };
}

export function buildPhaseMarkerDeletion({ id, phase }: PhaseMarker): WriteRequest {
  return {
    label: `${PHASE_LABELS[phase]} mark (cleared)`,
    writes: [buildDeleteWrite(phaseMarkersCollection, id)],
  };
}
