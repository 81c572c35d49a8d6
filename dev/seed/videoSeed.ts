import { copyStaffToVideos } from '../../functions/src/video/derivedFields';
import { MS_PER_HOUR } from '../../src/domain/common/dates';
import { videosCollection } from '../../src/domain/video/schemas';
import { summarizeFeedback } from '../../src/domain/video/videos';
import { getDemoClipPath } from '../clips/clipPaths';
import { buildDemoComments, DEMO_VIDEOS } from '../clips/demoVideos';
import { buildDocument, type SeedDocument } from './documents';
import { uploadReadyVideo } from './readyVideo';
import type { SeedContext } from './seedModule';

export function buildDocuments({ nowMs }: SeedContext): Promise<SeedDocument[]> {
  return Promise.all(
    DEMO_VIDEOS.map(async demoVideo => {
      const video = await uploadReadyVideo(getDemoClipPath(`${demoVideo.clipName}.mp4`), {
        ...demoVideo,
        createdAt: nowMs - demoVideo.ageHours * MS_PER_HOUR,
      });
      return buildDocument(videosCollection, video.id, {
        ...video,
        ...summarizeFeedback(video.playerId, buildDemoComments(demoVideo, nowMs)),
      });
    }),
  );
}

export async function deriveDocuments(): Promise<void> {
  for (const playerId of new Set(DEMO_VIDEOS.map(video => video.playerId))) {
    await copyStaffToVideos(playerId);
  }
}
