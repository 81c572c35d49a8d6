import { createTextSchema } from '../common/input';
import { groupByKey } from '../common/records';
import type { PlayerSummary } from '../players/summary';
import { isDrawingComplete } from './drawingEditor';
import { type Drawing, MAX_COMMENT_LENGTH, type VideoComment } from './schemas';

export type CommentContent = Pick<VideoComment, 'text' | 'drawings'>;

export interface CommentThread {
  /** The id of the first comment, which may be deleted or on a page that is not loaded. */
  id: string;
  atMs: number;
  comments: VideoComment[];
}

/** What the composer saves to. A new comment goes on the frame that is displayed when it is saved. */
export type CommentTarget =
  | { kind: 'new' }
  | { kind: 'reply'; thread: CommentThread }
  | { kind: 'edit'; comment: VideoComment };

/** Returns the threads in clip order, each with its replies in the order they were written. */
export function buildThreads(comments: readonly VideoComment[]): CommentThread[] {
  const orderedComments = [...comments].sort(
    (left, right) =>
      left.atMs - right.atMs ||
      Number(left.parentId !== null) - Number(right.parentId !== null) ||
      left.createdAt - right.createdAt,
  );
  return [...groupByKey(orderedComments, comment => comment.parentId ?? comment.id)].map(
    ([id, threadComments]) => ({ id, atMs: threadComments[0].atMs, comments: threadComments }),
  );
}

/** Lists the saved drawings of `threads`, except those that the composer is editing. */
export function listFixedDrawings(
  threads: readonly CommentThread[],
  target?: CommentTarget,
): Drawing[] {
  return threads
    .flatMap(thread => thread.comments)
    .filter(comment => target?.kind !== 'edit' || comment.id !== target.comment.id)
    .flatMap(comment => comment.drawings);
}

/** Groups ascending times so that the first times of two groups are at least `minGapMs` apart. */
export function clusterTimes(timesMs: readonly number[], minGapMs: number): number[][] {
  const clusters: number[][] = [];
  for (const timeMs of timesMs) {
    const cluster = clusters.at(-1);
    if (cluster && timeMs - cluster[0] < minGapMs) {
      cluster.push(timeMs);
    } else {
      clusters.push([timeMs]);
    }
  }
  return clusters;
}

const commentTextSchema = createTextSchema(MAX_COMMENT_LENGTH);

/** Returns the text for the screen if `content` cannot be saved. */
export function validateComment({ text, drawings }: CommentContent): string | undefined {
  if (!drawings.every(isDrawingComplete)) {
    return 'Finish your last drawing, or undo it.';
  }
  return text.trim() === '' && drawings.length === 0
    ? 'Write a comment or draw on the frame.'
    : commentTextSchema.safeParse(text).error?.issues[0].message;
}

export function canAnnotate(
  userId: string,
  playerId: string,
  summary: PlayerSummary | null,
): boolean {
  return userId === playerId || (summary?.staffIds.includes(userId) ?? false);
}

/** An author other than the player was staff when they wrote. */
export function getAuthorName(
  authorId: string | null,
  userId: string,
  summary: PlayerSummary | null,
): string {
  if (authorId === userId) {
    return 'You';
  }
  const people = summary ? [summary, ...summary.viewers] : [];
  return people.find(person => person.id === authorId)?.displayName ?? 'Former coach';
}
