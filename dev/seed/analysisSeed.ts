import { phaseMarkersCollection, videoCommentsCollection } from '../../src/domain/analysis/schemas';
import { buildDemoComments, buildDemoPhaseMarkers, DEMO_VIDEOS } from '../clips/demoVideos';
import { buildDocument, type SeedDocument } from './documents';
import type { SeedContext } from './seedModule';

export function buildDocuments({ nowMs }: SeedContext): SeedDocument[] {
  return DEMO_VIDEOS.flatMap(video => [
    ...buildDemoComments(video, nowMs).map(comment =>
      buildDocument(videoCommentsCollection, comment.id, comment),
    ),
    ...buildDemoPhaseMarkers(video, nowMs).map(marker =>
      buildDocument(phaseMarkersCollection, marker.id, marker),
    ),
  ]);
}
