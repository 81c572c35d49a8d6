import { AppError } from '../../domain/common/errors';
import { FILE_EXTENSIONS, listEvictedClips, type LocalClip } from '../../domain/video/localClips';
import type { MediaSigner } from '../../domain/video/media';
import type { MediaStore, StoredFile, VideoServices } from '../../services/video';
import type { AccountStore } from '../../store/accountStore';
import { uploadsSlice } from '../../store/uploadsSlice';
import type { WriteQueue } from '../writeQueue';

/** One account's clips on this device, and the services that act on them. */
export interface ClipLibrary extends Pick<VideoServices, 'files' | 'thumbnails' | 'fileSharer'> {
  /** Also the name of the directory that holds the account's files. */
  userId: string;
  store: AccountStore;
  enqueueWrite: WriteQueue['enqueueWrite'];
  signer: MediaSigner;
  mediaStore: MediaStore;
  /** Set at sign-out, so that a download that ends later leaves no file. */
  isClosed: boolean;
}

export function listClips({ store }: ClipLibrary): LocalClip[] {
  return store.getState().uploads.clips;
}

export function findClip(library: ClipLibrary, videoId: string): LocalClip | undefined {
  return listClips(library).find(({ id }) => id === videoId);
}

export function getClipPath(
  { userId }: ClipLibrary,
  { fileId, contentType }: Pick<LocalClip, 'fileId' | 'contentType'>,
): string {
  return `${userId}/${fileId}.${FILE_EXTENSIONS[contentType]}`;
}

export function getThumbnailPath({ userId }: ClipLibrary, fileId: string): string {
  return `${userId}/${fileId}.jpg`;
}

export async function requireFile({ files }: ClipLibrary, path: string): Promise<StoredFile> {
  const file = await files.findFile(path);
  if (!file) {
    throw new AppError('failed', `No file exists at path ${path}`, {
      userMessage: 'This clip is no longer on your phone. Delete it and record it again.',
    });
  }
  return file;
}

/** Removes the entries first, which also stops an upload of one of `clips`. */
export async function removeClips(
  library: ClipLibrary,
  clips: readonly Pick<LocalClip, 'fileId' | 'contentType'>[],
): Promise<void> {
  if (clips.length === 0) {
    return;
  }
  library.store.dispatch(uploadsSlice.actions.removeClips(clips.map(({ fileId }) => fileId)));
  await Promise.all([
    library.fileSharer.removeSharedCopy(),
    ...clips
      .flatMap(clip => [getClipPath(library, clip), getThumbnailPath(library, clip.fileId)])
      .map(path => library.files.removePath(path)),
  ]);
}

export function evictStoredClips(library: ClipLibrary): Promise<void> {
  return removeClips(library, listEvictedClips(listClips(library)));
}

export function logBackgroundFailure(error: unknown): void {
  console.warn('A background video operation failed', error);
}
