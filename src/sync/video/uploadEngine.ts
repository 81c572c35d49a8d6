import { onlineManager } from '@tanstack/react-query';
import { buildVideoUpdate } from '../../db/videos';
import { AppError, getUserMessage } from '../../domain/common/errors';
import type { LocalClip } from '../../domain/video/localClips';
import { getMediaKeys, THUMBNAIL_CONTENT_TYPE } from '../../domain/video/media';
import { videosCollection } from '../../domain/video/schemas';
import type { ProgressListener } from '../../services/video';
import { uploadProgressSlice } from '../../store/uploadProgressSlice';
import { uploadsSlice } from '../../store/uploadsSlice';
import {
  type ClipLibrary,
  evictStoredClips,
  findClip,
  getClipPath,
  getThumbnailPath,
  listClips,
  logBackgroundFailure,
  removeClips,
  requireFile,
} from './clipLibrary';

export const STALL_TIMEOUT_MS = 30_000;
const STALLED_MESSAGE = 'The upload stopped moving. Check your signal and try again.';
const INTERRUPTED_MESSAGE = 'The app closed before the upload finished.';

const { setStage } = uploadsSlice.actions;
const { setPercent } = uploadProgressSlice.actions;

/** Applies a permitted stage change, and mirrors it in the status that other viewers read. */
function changeStage(
  library: ClipLibrary,
  clip: LocalClip,
  stage: 'queued' | 'failed' | 'cancelled',
  failureMessage?: string,
): void {
  const previousClip = findClip(library, clip.id);
  library.store.dispatch(setStage({ fileId: clip.fileId, stage, failureMessage }));
  if (findClip(library, clip.id) !== previousClip) {
    library
      .enqueueWrite(buildVideoUpdate(clip, { status: stage === 'queued' ? 'uploading' : 'failed' }))
      .catch(logBackgroundFailure);
  }
}

export function retryUpload(library: ClipLibrary, clip: LocalClip): void {
  changeStage(library, clip, 'queued');
}

/** Stops the upload and keeps the clip, with its comments, until it is retried or deleted. */
export function cancelUpload(library: ClipLibrary, clip: LocalClip): void {
  changeStage(library, clip, 'cancelled');
}

async function putClipFiles(
  library: ClipLibrary,
  clip: LocalClip,
  onProgress: ProgressListener,
  signal: AbortSignal,
): Promise<void> {
  const { objectKey, thumbKey } = getMediaKeys(clip.id);
  const clipFile = await requireFile(library, getClipPath(library, clip));
  await library.mediaStore.put(
    objectKey,
    { ...clipFile, contentType: clip.contentType },
    onProgress,
    signal,
  );
  // The thumbnail goes last, so that its signing call detects a deletion during the long transfer.
  const thumbnailFile = await library.files.findFile(getThumbnailPath(library, clip.fileId));
  if (thumbnailFile) {
    await library.mediaStore.put(
      thumbKey,
      { ...thumbnailFile, contentType: THUMBNAIL_CONTENT_TYPE },
      () => onProgress(1),
      signal,
    );
  }
}

/** Aborts `controller`, and fails the clip, when no progress is reported for `STALL_TIMEOUT_MS`. */
async function uploadClip(
  library: ClipLibrary,
  clip: LocalClip,
  controller: AbortController,
): Promise<void> {
  const { store } = library;
  let isTransferring = true;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function reportProgress(fraction: number): void {
    if (!isTransferring) {
      return;
    }
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => {
      controller.abort();
      changeStage(library, clip, 'failed', STALLED_MESSAGE);
    }, STALL_TIMEOUT_MS);
    const percent = Math.floor(fraction * 100);
    if (percent !== store.getState().uploadProgress.percent) {
      store.dispatch(setPercent(percent));
    }
  }

  reportProgress(0);
  try {
    await putClipFiles(library, clip, reportProgress, controller.signal).finally(() => {
      isTransferring = false;
      clearTimeout(stallTimer);
    });
    await library.enqueueWrite(buildVideoUpdate(clip, { status: 'ready' }));
    store.dispatch(setStage({ fileId: clip.fileId, stage: 'stored' }));
  } catch (error) {
    if (error instanceof AppError && error.details.reason === 'videoDeleted') {
      await removeClips(library, [clip]);
      await library.mediaStore.delete(getMediaKeys(clip.id).objectKey);
    } else if (!controller.signal.aborted) {
      changeStage(library, clip, 'failed', getUserMessage(error));
    }
  }
  await evictStoredClips(library);
}

/** The server signs an upload only for a video whose record it already has. */
function isRecordUnsent({ store }: ClipLibrary, videoId: string): boolean {
  return store
    .getState()
    .writeQueue.items.some(({ writes }) =>
      writes.some(
        ({ kind, collectionName, id }) =>
          kind === 'set' && collectionName === videosCollection.name && id === videoId,
      ),
    );
}

/** Uploads the queued clips one at a time, oldest first, until the returned function is called. */
export function startUploadEngine(library: ClipLibrary): () => void {
  let activeUpload: { videoId: string; controller: AbortController } | null = null;
  let isStopped = false;

  function advanceQueue(): void {
    if (activeUpload) {
      if (findClip(library, activeUpload.videoId)?.stage !== 'uploading') {
        activeUpload.controller.abort();
      }
      return;
    }
    const clip = listClips(library).find(
      ({ id, stage }) => stage === 'queued' && !isRecordUnsent(library, id),
    );
    if (clip && !isStopped && onlineManager.isOnline()) {
      activeUpload = { videoId: clip.id, controller: new AbortController() };
      library.store.dispatch(setStage({ fileId: clip.fileId, stage: 'uploading' }));
      uploadClip(library, clip, activeUpload.controller)
        .catch(logBackgroundFailure)
        .finally(() => {
          activeUpload = null;
          advanceQueue();
        });
    }
  }

  const listByStage = (stage: LocalClip['stage']): LocalClip[] =>
    listClips(library).filter(clip => clip.stage === stage);

  listByStage('uploading').forEach(clip =>
    changeStage(library, clip, 'failed', INTERRUPTED_MESSAGE),
  );
  const unsubscribers = [
    library.store.subscribe(advanceQueue),
    onlineManager.subscribe(isOnline => {
      if (isOnline) {
        listByStage('failed').forEach(clip => retryUpload(library, clip));
        advanceQueue();
      }
    }),
  ];
  advanceQueue();

  return () => {
    isStopped = true;
    unsubscribers.forEach(unsubscribe => unsubscribe());
    activeUpload?.controller.abort();
  };
}
