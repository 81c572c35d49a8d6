import type { ClipContentType } from './schemas';
import type { ClipDetails } from './videos';

export const MAX_UNSENT_CLIP_COUNT = 200;
const MAX_STORED_CLIP_COUNT = 100;
const MAX_STORED_BYTES = 2_000_000_000;

export const FILE_EXTENSIONS: Record<ClipContentType, string> = {
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
};

/** A `draft` has no video record yet. A `stored` clip is a copy of an uploaded one. */
export type ClipStage = 'draft' | 'queued' | 'uploading' | 'failed' | 'cancelled' | 'stored';

/** A clip file on this device. `id` is the id of its video, and changes with a draft's player. */
export interface LocalClip extends ClipDetails {
  /** The name of the clip file and its thumbnail, without the extension. */
  fileId: string;
  stage: ClipStage;
  failureMessage: string | null;
}

export function isUnsent(clip: LocalClip): boolean {
  return clip.stage !== 'stored';
}

export function isUploadPending(clip: LocalClip): boolean {
  return isUnsent(clip) && clip.stage !== 'draft';
}

/** Lists the copies past the storage limits. `clips` is in the order in which they were added. */
export function listEvictedClips(clips: readonly LocalClip[]): LocalClip[] {
  let totalBytes = 0;
  return clips
    .filter(clip => !isUnsent(clip))
    .reverse()
    .filter((clip, index) => {
      totalBytes += clip.byteCount;
      return totalBytes > MAX_STORED_BYTES || index >= MAX_STORED_CLIP_COUNT;
    });
}

/**
 * Returns who follows `lastPlayerId` in `lineup`, passing over those in `filmedIds`. When everyone
 * is filmed, the lineup starts another round.
 */
export function findNextPlayer<Player extends { id: string }>(
  lineup: readonly Player[],
  lastPlayerId: string | undefined,
  filmedIds: ReadonlySet<string>,
): Player | undefined {
  const startIndex = lineup.findIndex(({ id }) => id === lastPlayerId) + 1;
  const rotated = [...lineup.slice(startIndex), ...lineup.slice(0, startIndex)];
  return rotated.find(({ id }) => !filmedIds.has(id)) ?? rotated.at(0);
}
