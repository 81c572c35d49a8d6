import { groupByKey } from '../common/records';
import type { ClipInfo } from './schemas';

/** A lower tag is an ordinary recording, whose actual rate can fall below the tag in low light. */
const MIN_SLOW_MOTION_FPS = 100;
const MIN_SLOW_MOTION_FACTOR = 1.5;

/**
 * Returns the frame that is displayed at `timeMs`. Start times are rounded down, because the native
 * players and a comment's `atMs` count whole milliseconds.
 */
export function findFrameIndex(frameTimesMs: readonly number[], timeMs: number): number {
  let low = 0;
  let high = frameTimesMs.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (Math.floor(frameTimesMs[middle]) <= timeMs) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** Returns the frame that was captured closest to `timeMs`. */
export function findNearestFrameIndex(frameTimesMs: readonly number[], timeMs: number): number {
  const index = findFrameIndex(frameTimesMs, timeMs);
  const nextTimeMs = frameTimesMs[index + 1] ?? Infinity;
  return nextTimeMs - timeMs < timeMs - frameTimesMs[index] ? index + 1 : index;
}

/** Returns the stored `atMs` of a frame. `findFrameIndex` is its inverse. */
export function getFrameAtMs(frameTimesMs: readonly number[], frameIndex: number): number {
  return Math.floor(frameTimesMs[frameIndex]);
}

export function groupByFrame<Item extends { atMs: number }>(
  items: readonly Item[],
  frameTimesMs: readonly number[],
): Map<number, Item[]> {
  return groupByKey(items, item => findFrameIndex(frameTimesMs, item.atMs));
}

/**
 * Returns the position at which `platform` displays the frame. Android displays the first frame at
 * or after the position. iOS and browsers display the frame that contains it.
 */
export function getSeekTimeSec(
  { frameTimesMs, durationSec }: ClipInfo,
  frameIndex: number,
  platform: string,
): number {
  const startMs = frameTimesMs[frameIndex];
  if (platform === 'android') {
    return Math.floor(startMs) / 1000;
  }
  // The sound can outlast the picture, so the last frame is no longer than the one before it.
  const previousIntervalMs = startMs - (frameTimesMs[frameIndex - 1] ?? -Infinity);
  const endMs =
    frameTimesMs[frameIndex + 1] ?? Math.min(startMs + previousIntervalMs, durationSec * 1000);
  return (startMs + endMs) / 2000;
}

/** Returns real time divided by clip time: 1/8 for 240 fps frames stored at 30 fps timestamps. */
export function getRealTimeScale({ frameTimesMs, captureFps }: ClipInfo): number {
  if (captureFps === null || captureFps < MIN_SLOW_MOTION_FPS) {
    return 1;
  }
  const intervalsMs = frameTimesMs
    .slice(1)
    .map((timeMs, index) => timeMs - frameTimesMs[index])
    .sort((left, right) => left - right);
  const factor = (intervalsMs[Math.floor(intervalsMs.length / 2)] * captureFps) / 1000;
  return factor >= MIN_SLOW_MOTION_FACTOR ? 1 / factor : 1;
}

/** Example: "3.200 s". */
export function formatClipTime(timeMs: number): string {
  return `${(Math.floor(timeMs) / 1000).toFixed(3)} s`;
}
