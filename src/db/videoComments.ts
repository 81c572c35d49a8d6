import type { CommentContent } from '../domain/analysis/comments';
import { type VideoComment, videoCommentsCollection } from '../domain/analysis/schemas';
import { formatClipTime } from '../domain/clip/frames';
import type { FieldsOf } from '../domain/common/records';
import { buildPlayerQuery, type QuerySpec } from '../domain/offline/query';
import {
  buildDeleteWrite,
  buildSetWrite,
  buildUpdateWrite,
  type WriteRequest,
} from '../domain/offline/writes';
import { videosCollection } from '../domain/video/schemas';

/** Newest first, so that a new comment is always on the first page. */
export function buildVideoCommentsQuery(
  playerId: string,
  videoId: string,
): QuerySpec<FieldsOf<VideoComment>> {
  return buildPlayerQuery(videoCommentsCollection, playerId, {
    cacheName: videoId,
    filters: [['videoId', '==', videoId]],
    orderBy: ['createdAt', 'desc'],
  });
}

function buildLabel(atMs: number): string {
  return `Video comment at ${formatClipTime(atMs)}`;
}

export function buildCommentCreation({
  id,
  ...fields
}: Omit<VideoComment, 'updatedAt'>): WriteRequest {
  return {
    label: buildLabel(fields.atMs),
    writes: [buildSetWrite(videoCommentsCollection, id, fields)],
    dependencyPaths: [`${videosCollection.name}/${fields.videoId}`],
  };
}

export function buildCommentUpdate(
  { id, atMs }: VideoComment,
  content: CommentContent,
): WriteRequest {
  return {
    label: buildLabel(atMs),
    writes: [buildUpdateWrite(videoCommentsCollection, id, content)],
  };
}

export function buildCommentDeletion({ id, atMs }: VideoComment): WriteRequest {
  return {
    label: `${buildLabel(atMs)} (deleted)`,
    writes: [buildDeleteWrite(videoCommentsCollection, id)],
  };
}
