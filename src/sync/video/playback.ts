import { indexClip } from '../../domain/clip/inspectClip';
import type { ByteSource, ClipInfo } from '../../domain/clip/schemas';
import { AppError } from '../../domain/common/errors';
import type { Video } from '../../domain/video/schemas';
import { fetchRange } from '../../services/httpMediaStore';
import type { StoredFile } from '../../services/video';
import { type ClipLibrary, findClip, getClipPath } from './clipLibrary';

/** Clamps each range, because the platforms differ on an empty one and on one past the end. */
export function createByteSource(
  { files }: ClipLibrary,
  { uri, byteCount }: StoredFile,
): ByteSource {
  return {
    byteCount,
    async readRange(offset, requestedLength) {
      const length = Math.min(requestedLength, byteCount - offset);
      if (length <= 0) {
        return new Uint8Array(0);
      }
      return /^https?:/.test(uri)
        ? fetchRange(uri, offset, length)
        : files.readRange(uri, offset, length);
    },
  };
}

export async function readClipInfo(source: ByteSource): Promise<ClipInfo> {
  const { clip, validationMessage } = await indexClip(source);
  if (!clip) {
    throw new AppError('refused', `indexClip refused a file of ${source.byteCount} bytes`, {
      userMessage: validationMessage,
    });
  }
  return clip;
}

export async function findLocalFile(
  library: ClipLibrary,
  videoId: string,
): Promise<StoredFile | null> {
  const clip = findClip(library, videoId);
  return clip ? library.files.findFile(getClipPath(library, clip)) : null;
}

/** Prefers the copy on this device to a signed URL. */
export async function resolveClipUri(library: ClipLibrary, video: Video): Promise<string> {
  const localFile = await findLocalFile(library, video.id);
  return localFile?.uri ?? library.mediaStore.getUrl(video.objectKey);
}

/**
 * Returns a working replacement for `uri` after a player error. Returns null if `uri` is still
 * readable or no replacement is, so that an error with another cause is not retried forever.
 */
export async function replaceClipUri(
  library: ClipLibrary,
  video: Video,
  uri: string,
): Promise<string | null> {
  const isReadable = (candidateUri: string): Promise<boolean> =>
    createByteSource(library, { uri: candidateUri, byteCount: video.byteCount })
      .readRange(0, 1)
      .then(
        () => true,
        () => false,
      );
  if (await isReadable(uri)) {
    return null;
  }
  const newUri = await resolveClipUri(library, video).catch(() => null);
  return newUri && (await isReadable(newUri)) ? newUri : null;
}
