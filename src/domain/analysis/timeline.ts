import { findFrameIndex, findNearestFrameIndex, getRealTimeScale } from '../clip/frames';
import type { ClipInfo } from '../clip/schemas';

/** The players' usable range: Chromium refuses less, and AVPlayer drops frames above it. */
const PLAYER_RATE_RANGE = { min: 1 / 16, max: 2 };
/** Absorbs the rounding of frame times at the ends of the shared range. */
const RANGE_TOLERANCE_MS = 0.5;

/** Positions a clip on a timeline: timeline time = (clip time - `originMs`) × `timeScale`. */
interface TimelineTrack {
  clip: ClipInfo;
  originMs: number;
  timeScale: number;
}

/** The steps of one clip, or of two that move together. */
export interface ClipTimeline {
  frameTimesMs: readonly number[];
  tracks: TimelineTrack[];
}

export function toTimelineMs({ originMs, timeScale }: TimelineTrack, clipTimeMs: number): number {
  return (clipTimeMs - originMs) * timeScale;
}

export function findTrackFrameIndex(track: TimelineTrack, timelineMs: number): number {
  return findNearestFrameIndex(
    track.clip.frameTimesMs,
    track.originMs + timelineMs / track.timeScale,
  );
}

export function buildSingleTimeline(clip: ClipInfo): ClipTimeline {
  return { frameTimesMs: clip.frameTimesMs, tracks: [{ clip, originMs: 0, timeScale: 1 }] };
}

/**
 * Builds a timeline in real time on which each clip's `alignedAtMs` is 0. It covers the time that
 * all clips show, and its steps are the frames of the clip that has the most in that time.
 */
export function buildAlignedTimeline(
  clips: readonly { clip: ClipInfo; alignedAtMs: number }[],
): ClipTimeline {
  const tracks = clips.map(({ clip, alignedAtMs }) => ({
    clip,
    originMs: clip.frameTimesMs[findFrameIndex(clip.frameTimesMs, alignedAtMs)],
    timeScale: getRealTimeScale(clip),
  }));
  const timeLists = tracks.map(track =>
    track.clip.frameTimesMs.map(timeMs => toTimelineMs(track, timeMs)),
  );
  const startMs = Math.max(...timeLists.map(times => times[0])) - RANGE_TOLERANCE_MS;
  const endMs = Math.min(...timeLists.map(times => times[times.length - 1])) + RANGE_TOLERANCE_MS;
  const [frameTimesMs] = timeLists
    .map(times => times.filter(timeMs => timeMs >= startMs && timeMs <= endMs))
    .sort((left, right) => right.length - left.length);
  return { frameTimesMs, tracks };
}

/** Returns the player rate that keeps a track level with the others. Slow motion slows them all. */
export function getTrackRate({ tracks }: ClipTimeline, trackIndex: number, speed: number): number {
  const maxRate = Math.min(1, ...tracks.map(track => track.timeScale * PLAYER_RATE_RANGE.max));
  return Math.max(PLAYER_RATE_RANGE.min, speed * maxRate) / tracks[trackIndex].timeScale;
}
