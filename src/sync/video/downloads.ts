import { toDateKey } from '../../domain/common/dates';
import { AppError } from '../../domain/common/errors';
import { FILE_EXTENSIONS, type LocalClip } from '../../domain/video/localClips';
import { getMediaKeys } from '../../domain/video/media';
import type { Video } from '../../domain/video/schemas';
import { getClipDetails } from '../../domain/video/videos';
import type { StoredFile } from '../../services/video';
import { uploadsSlice } from '../../store/uploadsSlice';
import {
  type ClipLibrary,
  evictStoredClips,
  findClip,
  getClipPath,
  getThumbnailPath,
} from './clipLibrary';
import { findLocalFile } from './playback';

async function downloadObject(
  library: ClipLibrary,
  key: string,
  path: string,
): Promise<StoredFile> {
  const file = await library.files.downloadFile(await library.mediaStore.getUrl(key), path);
  if (library.isClosed) {
    await library.files.removePath(path);
    throw new AppError('unauthenticated', `The session ended during the download of key ${key}`);
  }
  return file;
}

/** Thumbnails are kept as files, so that they show offline and are erased with the account's clips. */
export async function resolveThumbnailUri(
  library: ClipLibrary,
  videoId: string,
  isUploaded: boolean,
): Promise<string | null> {
  const path = getThumbnailPath(library, findClip(library, videoId)?.fileId ?? videoId);
  const file =
    (await library.files.findFile(path)) ??
    (isUploaded ? await downloadObject(library, getMediaKeys(videoId).thumbKey, path) : null);
  return file?.uri ?? null;
}

/** Returns the copy of `video` on this device, and downloads it if there is none. */
export async function storeLocalCopy(library: ClipLibrary, video: Video): Promise<StoredFile> {
  const localFile = await findLocalFile(library, video.id);
  if (localFile) {
    return localFile;
  }
  const clip: LocalClip = {
    ...getClipDetails(video),
    fileId: video.id,
    stage: 'stored',
    failureMessage: null,
  };
  const file = await downloadObject(library, video.objectKey, getClipPath(library, clip));
  library.store.dispatch(uploadsSlice.actions.addClip(clip));
  await Promise.all([library.store.flushState(), evictStoredClips(library)]);
  return file;
}

/** Shares the file itself, because a signed URL expires. Its name does not identify the player. */
export async function shareVideo(library: ClipLibrary, video: Video): Promise<void> {
  const { contentType, strokeType, createdAt } = video;
  await library.fileSharer.shareFile(
    { ...(await storeLocalCopy(library, video)), contentType },
    `${strokeType}-${toDateKey(createdAt)}.${FILE_EXTENSIONS[contentType]}`,
  );
}
