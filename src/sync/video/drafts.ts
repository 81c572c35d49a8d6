import { generateId } from '../../db/ids';
import { buildVideoCreation } from '../../db/videos';
import { getLimitMessage } from '../../domain/clip/limits';
import { findLocationPatches } from '../../domain/clip/locationPatches';
import { AppError } from '../../domain/common/errors';
import { buildScopedId } from '../../domain/common/records';
import type { LocalClip } from '../../domain/video/localClips';
import type { ClipOrigin } from '../../domain/video/picker';
import type { PickedClip } from '../../services/video';
import { type ClipLabels, uploadsSlice } from '../../store/uploadsSlice';
import {
  type ClipLibrary,
  getClipPath,
  getThumbnailPath,
  listClips,
  logBackgroundFailure,
  removeClips,
  requireFile,
} from './clipLibrary';
import { createByteSource, readClipInfo } from './playback';

const { addClip, setStage } = uploadsSlice.actions;

interface DraftRequest extends PickedClip, Required<ClipLabels> {
  origin: ClipOrigin;
}

function assertWithinLimits(clip: Pick<LocalClip, 'durationSec' | 'byteCount'>): void {
  const userMessage = getLimitMessage(clip);
  if (userMessage) {
    throw new AppError(
      'refused',
      `durationSec ${clip.durationSec} or byteCount ${clip.byteCount} exceeds its limit`,
      { userMessage },
    );
  }
}

async function prepareDraft(
  library: ClipLibrary,
  fileId: string,
  { uri, contentType, origin, playerId, strokeType }: DraftRequest,
): Promise<LocalClip> {
  const { files, thumbnails } = library;
  const path = getClipPath(library, { fileId, contentType });
  const source = createByteSource(library, await files.moveFile(uri, path));
  // The container is validated first, because Android's thumbnail module crashes on a corrupt one.
  const { durationSec, codec } = await readClipInfo(source);
  // A recording has no other copy, so it stays as a draft that the user can export and trim.
  if (origin === 'library') {
    assertWithinLimits({ durationSec, byteCount: source.byteCount });
  }
  for (const { offset, bytes } of await findLocationPatches(source)) {
    await files.writeRange(path, offset, bytes);
  }
  const thumbnailUri = await thumbnails
    .renderThumbnail((await requireFile(library, path)).uri, Math.floor((durationSec * 1000) / 2))
    .catch(() => null);
  if (thumbnailUri) {
    await files.moveFile(thumbnailUri, getThumbnailPath(library, fileId));
  } else if (origin === 'library') {
    // A recording is kept without a thumbnail: it has no other copy, and this device encoded it.
    throw new AppError('refused', `This device cannot decode codec ${codec}`, {
      userMessage:
        "This phone can't play this clip's format. Record it here, or save it as H.264 (Most Compatible on an iPhone).",
    });
  }
  return {
    id: buildScopedId(playerId, fileId),
    fileId,
    playerId,
    strokeType,
    contentType,
    durationSec,
    byteCount: source.byteCount,
    createdAt: Date.now(),
    stage: 'draft',
    failureMessage: null,
  };
}

/** Validates a picked clip and keeps it, without its location, as a draft that outlasts a restart. */
export async function importDraft(library: ClipLibrary, request: DraftRequest): Promise<void> {
  const fileId = generateId();
  try {
    library.store.dispatch(addClip(await prepareDraft(library, fileId, request)));
  } catch (error) {
    await removeClips(library, [{ ...request, fileId }]).catch(logBackgroundFailure);
    throw error instanceof AppError
      ? error
      : new AppError('failed', `Import of fileId ${fileId} failed: ${error}`, {
          userMessage: "Couldn't save this clip. Free some storage space and try again.",
        });
  }
  await library.store.flushState();
}

/**
 * Creates the video record of each draft and queues its upload, without the network. If a draft is
 * over the limits, it stays a draft and the call rejects after the others are queued.
 */
export async function sendDrafts(library: ClipLibrary): Promise<void> {
  const drafts = listClips(library).filter(({ stage }) => stage === 'draft');
  for (const draft of drafts.filter(clip => !getLimitMessage(clip))) {
    await library.enqueueWrite(buildVideoCreation(draft, library.userId));
    library.store.dispatch(setStage({ fileId: draft.fileId, stage: 'queued' }));
  }
  await library.store.flushState();
  drafts.forEach(assertWithinLimits);
}
