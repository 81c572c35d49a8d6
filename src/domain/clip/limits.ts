import { formatNumber } from '../common/format';

export const MAX_CLIP_DURATION_SEC = 60;
/** Phones show file sizes in decimal megabytes. */
const BYTES_PER_MB = 1_000_000;
const MAX_CLIP_BYTES = 200 * BYTES_PER_MB;

/** A camera that stops at the limit overruns it by a few frames, so the duration is rounded. */
function getDurationLimitMessage(durationSec: number): string | null {
  return Math.round(durationSec) > MAX_CLIP_DURATION_SEC
    ? `Clips can be up to ${MAX_CLIP_DURATION_SEC} seconds. This one is ${formatNumber(durationSec)}. Trim it and try again.`
    : null;
}

export function getSizeLimitMessage(byteCount: number): string | null {
  return byteCount > MAX_CLIP_BYTES
    ? `Clips can be up to ${MAX_CLIP_BYTES / BYTES_PER_MB} MB. This one is ${formatNumber(Math.ceil(byteCount / BYTES_PER_MB))} MB. Trim it and try again.`
    : null;
}

export function getLimitMessage(clip: { durationSec: number; byteCount: number }): string | null {
  return getDurationLimitMessage(clip.durationSec) ?? getSizeLimitMessage(clip.byteCount);
}
