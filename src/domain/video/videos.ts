import type { ClipInfo } from '../clip/schemas';
import { countDaysBetween, type DateKey, MS_PER_DAY, toDateKey } from '../common/dates';
import { formatCount, formatDate, formatNumber, formatRelativeDate } from '../common/format';
import { getMediaKeys } from './media';
import { type FeedbackSummary, STROKE_LABELS, type StrokeType, type Video } from './schemas';

/** Older activity is never shown as new, so a new phone does not mark every video. */
const NEW_ACTIVITY_WINDOW_MS = 14 * MS_PER_DAY;
const MAX_YEARLESS_AGE_DAYS = 180;

export type ClipDetails = Pick<
  Video,
  'id' | 'playerId' | 'strokeType' | 'contentType' | 'byteCount' | 'durationSec' | 'createdAt'
>;

/** For each opened video, the time of the latest activity that it then had. */
export type SeenTimes = Record<string, number>;
export type VideoActivity = 'feedback' | 'reply' | 'clip';

export interface VideoFilter {
  playerId: string | null;
  strokeType: StrokeType | null;
}

export function matchesFilter(clip: ClipDetails, { playerId, strokeType }: VideoFilter): boolean {
  return (
    (playerId === null || clip.playerId === playerId) &&
    (strokeType === null || clip.strokeType === strokeType)
  );
}

export function getVideoPlayerId(videoId: string): string {
  return videoId.split('_')[0];
}

export function summarizeFeedback(
  playerId: string,
  comments: readonly { authorId: string | null; createdAt: number }[],
): FeedbackSummary {
  const listTimes = (isByPlayer: boolean): number[] =>
    comments
      .filter(({ authorId }) => (authorId === playerId) === isByPlayer)
      .map(({ createdAt }) => createdAt)
      .sort((left, right) => right - left);
  const feedbackTimes = listTimes(false);
  return {
    feedbackCount: feedbackTimes.length,
    needsFeedback: feedbackTimes.length === 0,
    lastFeedbackAt: feedbackTimes.at(0) ?? null,
    lastReplyAt: listTimes(true).at(0) ?? null,
  };
}

export function getClipDetails(clip: ClipDetails): ClipDetails {
  const { id, playerId, strokeType, contentType, byteCount, durationSec, createdAt } = clip;
  return { id, playerId, strokeType, contentType, byteCount, durationSec, createdAt };
}

export function buildNewVideo(clip: ClipDetails, ownerId: string): Video {
  const { id, playerId, createdAt } = clip;
  return {
    ...getClipDetails(clip),
    ownerId,
    updatedAt: createdAt,
    status: 'uploading',
    // The server adds the other staff. Until then the uploader's own list must show the video.
    staffIds: ownerId === playerId ? [] : [ownerId],
    ...getMediaKeys(id),
    ...summarizeFeedback(playerId, []),
  };
}

export function canDeleteVideo({ ownerId, playerId }: Video, userId: string): boolean {
  return userId === ownerId || userId === playerId;
}

/** Example: "Serve video from Tue 12 Jan". */
export function formatVideoLabel({ strokeType, createdAt }: ClipDetails): string {
  return `${STROKE_LABELS[strokeType]} video from ${formatDate(toDateKey(createdAt))}`;
}

/** Examples: "Today", "Tue 12 Jan", and "Tue 12 Jan 2027" once the year is no longer obvious. */
export function formatVideoDate({ createdAt }: ClipDetails, today: DateKey): string {
  const date = toDateKey(createdAt);
  return countDaysBetween(date, today) > MAX_YEARLESS_AGE_DAYS
    ? `${formatDate(date)} ${date.slice(0, 4)}`
    : formatRelativeDate(date, today);
}

/** Examples: "0:04", "1:00". */
export function formatClipDuration(durationSec: number): string {
  const totalSec = Math.max(1, Math.round(durationSec));
  return `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`;
}

/** Example: "720 frames · 14.2 MB · original quality". */
export function formatClipFacts({ frameTimesMs }: ClipInfo, byteCount: number): string {
  const sizeMb = formatNumber(Math.max(0.1, byteCount / 1e6), 1);
  return `${formatCount(frameTimesMs.length, 'frame')} · ${sizeMb} MB · original quality`;
}

/** Returns the latest thing that someone on the other side of the player-coach exchange added. */
function getLatestActivity(
  video: Video,
  userId: string,
): { kind: VideoActivity; atMs: number } | null {
  if (video.staffIds.includes(userId)) {
    return video.lastReplyAt === null ? null : { kind: 'reply', atMs: video.lastReplyAt };
  }
  if (video.lastFeedbackAt !== null) {
    return { kind: 'feedback', atMs: video.lastFeedbackAt };
  }
  return video.ownerId === userId ? null : { kind: 'clip', atMs: video.createdAt };
}

export function getUnseenActivity(
  video: Video,
  userId: string,
  seenTimes: SeenTimes,
  nowMs: number,
): VideoActivity | null {
  const activity = video.status === 'ready' ? getLatestActivity(video, userId) : null;
  const seenAtMs = Math.max(seenTimes[video.id] ?? 0, nowMs - NEW_ACTIVITY_WINDOW_MS);
  return activity && activity.atMs > seenAtMs ? activity.kind : null;
}

/** Also removes the entries that have left the window, so the result stays small. */
export function markVideoSeen(
  video: Video,
  userId: string,
  seenTimes: SeenTimes,
  nowMs: number,
): SeenTimes {
  const entries = Object.entries({
    ...seenTimes,
    [video.id]: getLatestActivity(video, userId)?.atMs ?? 0,
  });
  return Object.fromEntries(entries.filter(([, atMs]) => atMs > nowMs - NEW_ACTIVITY_WINDOW_MS));
}
