/** An entry of an `elst` box, as mp4box reports it. */
export interface Edit {
  /** In the movie's timescale. A fragmented file uses 0 for "to the end". */
  segment_duration: number;
  /** In the track's timescale. -1 is a delay in which nothing is displayed. */
  media_time: number;
  media_rate_integer: number;
  media_rate_fraction: number;
}

const FRACTION_UNIT = 65_536;

function getMediaRate(edit: Edit): number {
  // mp4box reads the unsigned fraction of this 16.16 number as a signed integer.
  const fraction = ((edit.media_rate_fraction + FRACTION_UNIT) % FRACTION_UNIT) / FRACTION_UNIT;
  return edit.media_rate_integer + fraction || 1;
}

/**
 * Converts ascending composition times to the presentation times, in seconds, of the frames that
 * `edits` keeps. Where a cut falls inside a frame, the first whole frame starts the segment, as in FFmpeg.
 */
export function applyEditList(
  compositionTimes: readonly number[],
  edits: readonly Edit[],
  trackTimescale: number,
  movieTimescale: number,
): number[] {
  if (edits.length === 0) {
    return compositionTimes.map(time => time / trackTimescale);
  }
  let nextStartSec = 0;
  return edits.flatMap(edit => {
    const startSec = nextStartSec;
    nextStartSec += edit.segment_duration / movieTimescale;
    if (edit.media_time === -1) {
      return [];
    }
    const unitsPerSec = trackTimescale * getMediaRate(edit);
    const mediaDuration = Math.round((edit.segment_duration * unitsPerSec) / movieTimescale);
    const mediaEnd = edit.media_time + (mediaDuration || Infinity);
    const times = compositionTimes.filter(time => time >= edit.media_time && time < mediaEnd);
    return times.map(time => startSec + (time - times[0]) / unitsPerSec);
  });
}
