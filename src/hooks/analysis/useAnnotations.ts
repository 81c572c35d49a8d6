import { useMemo } from 'react';
import { generateScopedId } from '../../db/ids';
import {
  buildPhaseMarkerDeletion,
  buildPhaseMarkerSave,
  buildPhaseMarkersQuery,
} from '../../db/phaseMarkers';
import {
  buildCommentCreation,
  buildCommentDeletion,
  buildCommentUpdate,
  buildVideoCommentsQuery,
} from '../../db/videoComments';
import {
  buildThreads,
  canAnnotate,
  type CommentContent,
  type CommentTarget,
  type CommentThread,
} from '../../domain/analysis/comments';
import type { Phase, PhaseMarker, VideoComment } from '../../domain/analysis/schemas';
import type { Video } from '../../domain/video/schemas';
import { useAccount } from '../common/useAccount';
import { usePlayerSummary } from '../common/usePlayers';
import {
  type PagedRecordsResult,
  type RecordsResult,
  usePagedRecords,
  useRecords,
} from '../common/useRecords';
import { useEnqueueWrite } from '../common/useWriteQueue';

const COMMENT_PAGE_SIZE = 50;

export function useCommentThreads(video: Video): PagedRecordsResult<CommentThread> {
  const result = usePagedRecords(
    buildVideoCommentsQuery(video.playerId, video.id),
    COMMENT_PAGE_SIZE,
  );
  return { ...result, records: useMemo(() => buildThreads(result.records), [result.records]) };
}

export function usePhaseMarkers(video: Video): RecordsResult<PhaseMarker> {
  return useRecords(buildPhaseMarkersQuery(video.playerId, video.id));
}

export function useCanAnnotate({ playerId }: Video): boolean {
  return canAnnotate(useAccount().userId, playerId, usePlayerSummary(playerId).record);
}

interface AnnotationWrites {
  /** `atMs` applies to a new comment. */
  saveComment(target: CommentTarget, content: CommentContent, atMs: number): Promise<void>;
  deleteComment(comment: VideoComment): Promise<void>;
  /** Moves the user's own marker among `markers`, or adds one. */
  markPhase(phase: Phase, atMs: number, markers: readonly PhaseMarker[]): Promise<void>;
  clearPhase(marker: PhaseMarker): Promise<void>;
}

export function useAnnotationWrites({ id: videoId, playerId }: Video): AnnotationWrites {
  const { userId: authorId } = useAccount();
  const enqueueWrite = useEnqueueWrite();
  return {
    saveComment: (target, content, atMs) =>
      enqueueWrite(
        target.kind === 'edit'
          ? buildCommentUpdate(target.comment, content)
          : buildCommentCreation({
              ...content,
              id: generateScopedId(playerId),
              videoId,
              playerId,
              authorId,
              atMs: target.kind === 'reply' ? target.thread.atMs : atMs,
              parentId: target.kind === 'reply' ? target.thread.id : null,
              createdAt: Date.now(),
            }),
      ),
    deleteComment: comment => enqueueWrite(buildCommentDeletion(comment)),
    markPhase(phase, atMs, markers) {
      const ownMarker = markers.find(
        marker => marker.phase === phase && marker.authorId === authorId,
      );
      const id = ownMarker?.id ?? generateScopedId(playerId);
      return enqueueWrite(buildPhaseMarkerSave({ id, videoId, playerId, authorId, phase, atMs }));
    },
    clearPhase: marker => enqueueWrite(buildPhaseMarkerDeletion(marker)),
  };
}
