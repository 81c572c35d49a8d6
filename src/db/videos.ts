import {
  buildDocumentQuery,
  buildPlayerQuery,
  type QueryFilter,
  type QuerySpec,
} from '../domain/offline/query';
import {
  buildDeleteWrite,
  buildQueuedCall,
  buildSetWrite,
  buildUpdateWrite,
  type WriteRequest,
} from '../domain/offline/writes';
import { deleteVideoCallable } from '../domain/video/media';
import { type StrokeType, type VideoFields, videosCollection } from '../domain/video/schemas';
import {
  buildNewVideo,
  type ClipDetails,
  formatVideoLabel,
  getVideoPlayerId,
} from '../domain/video/videos';

const LATEST_FEEDBACK_COUNT = 10;

export type VideoSelection = { strokeType?: StrokeType | null } & (
  { playerId: string; needsFeedback?: boolean } | { staffId: string; needsFeedback: boolean }
);

export function buildVideoQuery(videoId: string): QuerySpec<VideoFields> {
  return buildDocumentQuery(videosCollection, videoId, getVideoPlayerId(videoId));
}

/** Lists the videos of one player, or of all the players of a coach or director, newest first. */
export function buildVideosQuery(selection: VideoSelection): QuerySpec<VideoFields> {
  const { strokeType = null, needsFeedback = null } = selection;
  const filters = Object.entries({ strokeType, needsFeedback })
    .filter(([, value]) => value !== null)
    .map(([field, value]): QueryFilter => [field, '==', value]);
  const cacheName = `list:${strokeType}:${needsFeedback}`;
  const orderBy: QuerySpec<VideoFields>['orderBy'] = ['createdAt', 'desc'];
  return 'playerId' in selection
    ? buildPlayerQuery(videosCollection, selection.playerId, { cacheName, filters, orderBy })
    : {
        collection: videosCollection,
        isAcrossPlayers: true,
        cacheName,
        filters: [['staffIds', 'array-contains', selection.staffId], ...filters],
        orderBy,
      };
}

/** Finds new feedback on videos that are too old for the first page of the list. */
export function buildLatestFeedbackQuery(playerId: string): QuerySpec<VideoFields> {
  return buildPlayerQuery(videosCollection, playerId, {
    cacheName: 'latestFeedback',
    filters: [['lastFeedbackAt', '>', 0]],
    orderBy: ['lastFeedbackAt', 'desc'],
    limit: LATEST_FEEDBACK_COUNT,
  });
}

export function buildVideoCreation(clip: ClipDetails, ownerId: string): WriteRequest {
  return {
    label: formatVideoLabel(clip),
    writes: [buildSetWrite(videosCollection, clip.id, buildNewVideo(clip, ownerId))],
  };
}

export function buildVideoUpdate(
  video: ClipDetails,
  changes: Partial<Pick<VideoFields, 'status' | 'strokeType'>>,
): WriteRequest {
  return {
    label: formatVideoLabel(video),
    writes: [buildUpdateWrite(videosCollection, video.id, changes)],
  };
}

export function buildVideoDeletion(video: ClipDetails): WriteRequest {
  return {
    label: `${formatVideoLabel(video)} (deleted)`,
    writes: [buildDeleteWrite(videosCollection, video.id)],
    call: buildQueuedCall(deleteVideoCallable, { videoId: video.id }),
  };
}
