import type { ISOFile, Track } from 'mp4box';
import { listTopLevelBoxes, readBox } from './boxes';
import { applyEditList } from './editList';
import { getLimitMessage, getSizeLimitMessage } from './limits';
import { parseMovie } from './movie';
import { type ByteSource, type ClipInfo, clipInfoSchema } from './schemas';
import { findCaptureFps } from './tags';

const NOT_VIDEO_MESSAGE =
  "This file isn't a video that Rallyform can open. Choose an MP4 or MOV clip.";
const DAMAGED_MESSAGE =
  "This video is incomplete or damaged, so it can't be opened. Record it again or choose another clip.";

const MOVIE_BOX_TYPES = ['ftyp', 'moov', 'moof', 'mdat'];
/** The tables of a 240 fps clip of 60 s take 0.2 MB. */
const MAX_INDEX_BOX_BYTES = 16_000_000;

type ClipInspection =
  { clip: ClipInfo; validationMessage: null } | { clip: null; validationMessage: string };

function refuseClip(validationMessage: string): ClipInspection {
  return { clip: null, validationMessage };
}

function getRotationDegrees({ matrix }: Track): number {
  const quarterTurnCount = Math.round(Math.atan2(matrix[1], matrix[0]) / (Math.PI / 2));
  return ((quarterTurnCount + 4) % 4) * 90;
}

function listFrameTimesMs(file: ISOFile, track: Track): number[] {
  const compositionTimes = file
    .getTrackSamplesInfo(track.id)
    .map(sample => sample.cts)
    .sort((left, right) => left - right);
  return applyEditList(compositionTimes, track.edits ?? [], track.timescale, track.movie_timescale)
    .map(timeSec => Math.round(timeSec * 1e6) / 1000)
    .filter((timeMs, index, timesMs) => timeMs >= 0 && timeMs !== timesMs[index - 1]);
}

/** Returns null for a movie without a video track. Throws for a malformed one. */
function buildClipInfo(indexBoxes: Uint8Array[]): ClipInfo | null {
  const file = parseMovie(indexBoxes);
  const movie = file.getInfo();
  const track = movie.videoTracks.at(0);
  if (!track?.video) {
    return null;
  }
  const frameTimesMs = listFrameTimesMs(file, track);
  // The movie header of a fragmented file does not count the fragments.
  const trackDurationsSec = movie.isFragmented
    ? movie.tracks.map(({ samples_duration, timescale }) => samples_duration / timescale)
    : [];
  const rotationDegrees = getRotationDegrees(track);
  const storedSize = [
    track.track_width || track.video.width,
    track.track_height || track.video.height,
  ];
  const [width, height] = rotationDegrees % 180 === 0 ? storedSize : storedSize.reverse();
  return clipInfoSchema.parse({
    durationSec: Math.max(
      movie.duration / movie.timescale,
      frameTimesMs[frameTimesMs.length - 1] / 1000,
      ...trackDurationsSec,
    ),
    width,
    height,
    rotationDegrees,
    codec: track.codec,
    captureFps: findCaptureFps(indexBoxes[0]),
    frameTimesMs,
  });
}

/**
 * Indexes a clip of any length from its sample tables, without reading its media data.
 * It rejects only when `source.readRange` does.
 */
export async function indexClip(source: ByteSource): Promise<ClipInspection> {
  const boxes = (await listTopLevelBoxes(source)).filter(box => MOVIE_BOX_TYPES.includes(box.type));
  if (boxes.length === 0) {
    return refuseClip(NOT_VIDEO_MESSAGE);
  }
  const sizeMessage = getSizeLimitMessage(source.byteCount);
  const indexRanges = boxes.filter(box => box.type === 'moov' || box.type === 'moof');
  if (
    indexRanges[0]?.type !== 'moov' ||
    indexRanges.some(box => box.end - box.start > MAX_INDEX_BOX_BYTES) ||
    boxes.some(box => box.end > source.byteCount)
  ) {
    return refuseClip(sizeMessage ?? DAMAGED_MESSAGE);
  }
  const indexBoxes: Uint8Array[] = [];
  for (const box of indexRanges) {
    indexBoxes.push(await readBox(source, box));
  }

  let clip: ClipInfo | null;
  try {
    clip = buildClipInfo(indexBoxes);
  } catch {
    return refuseClip(sizeMessage ?? DAMAGED_MESSAGE);
  }
  return clip ? { clip, validationMessage: null } : refuseClip(NOT_VIDEO_MESSAGE);
}

/** Indexes a clip, and refuses one that is over the upload limits. */
export async function inspectClip(source: ByteSource): Promise<ClipInspection> {
  const inspection = await indexClip(source);
  const limitMessage =
    inspection.clip && getLimitMessage({ ...inspection.clip, byteCount: source.byteCount });
  return limitMessage ? refuseClip(limitMessage) : inspection;
}
