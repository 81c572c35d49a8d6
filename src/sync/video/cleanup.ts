import { buildVideoDeletion } from '../../db/videos';
import { MS_PER_DAY } from '../../domain/common/dates';
import { isUnsent } from '../../domain/video/localClips';
import { getMediaKeys } from '../../domain/video/media';
import { type ClipDetails, getVideoPlayerId } from '../../domain/video/videos';
import type { SessionEndReason } from '../accountSession';
import { type ClipLibrary, findClip, listClips, removeClips } from './clipLibrary';

const UNLISTED_FILE_LIFETIME_MS = 14 * MS_PER_DAY;

/** Removes selected files that belong to no local clip: cached thumbnails and interrupted copies. */
async function removeUnlistedFiles(
  library: ClipLibrary,
  shouldRemove: (file: { name: string; modifiedAt: number }) => boolean,
): Promise<void> {
  const { files, userId } = library;
  const storedFiles = await files.listFiles(userId);
  const fileIds = new Set(listClips(library).map(({ fileId }) => fileId));
  await Promise.all(
    storedFiles
      .filter(file => !fileIds.has(file.name.split('.')[0]) && shouldRemove(file))
      .map(({ name }) => files.removePath(`${userId}/${name}`)),
  );
}

/** Queues the deletion, so it works offline, and removes the files on this device. */
export async function deleteVideo(library: ClipLibrary, video: ClipDetails): Promise<void> {
  await library.enqueueWrite(buildVideoDeletion(video));
  await removeClips(library, [findClip(library, video.id) ?? { ...video, fileId: video.id }]);
  // The queued call empties the server's bucket. This reaches a store that the server cannot.
  void Promise.allSettled(
    Object.values(getMediaKeys(video.id)).map(key => library.mediaStore.delete(key)),
  );
}

/** Removes the clips and thumbnails of every player who is not in `playerIds`. */
export async function retainPlayerClips(
  library: ClipLibrary,
  playerIds: ReadonlySet<string>,
): Promise<void> {
  await removeClips(
    library,
    listClips(library).filter(({ playerId }) => !playerIds.has(playerId)),
  );
  // A name without an underscore is no video id; it can be a clip that is being imported.
  await removeUnlistedFiles(
    library,
    ({ name }) => name.includes('_') && !playerIds.has(getVideoPlayerId(name)),
  );
}

export function removeExpiredFiles(library: ClipLibrary): Promise<void> {
  return removeUnlistedFiles(
    library,
    ({ modifiedAt }) => Date.now() - modifiedAt > UNLISTED_FILE_LIFETIME_MS,
  );
}

/** Removes the copies of videos that were deleted on another phone. */
export async function removeDeletedCopies(library: ClipLibrary): Promise<void> {
  const copies = listClips(library).filter(clip => !isUnsent(clip));
  const urls = await Promise.all(
    copies.map(({ id }) => library.signer.signDownload(getMediaKeys(id).objectKey)),
  );
  await removeClips(
    library,
    copies.filter((_, index) => urls[index] === null),
  );
}

/** Signing out keeps the clips that exist only on this device. Deleting the account keeps nothing. */
export async function closeClipLibrary(
  library: ClipLibrary,
  reason: SessionEndReason,
): Promise<void> {
  library.isClosed = true;
  const isDeleted = reason === 'deleted';
  await removeClips(
    library,
    listClips(library).filter(clip => isDeleted || !isUnsent(clip)),
  );
  await (isDeleted
    ? library.files.removePath(library.userId)
    : removeUnlistedFiles(library, () => true));
}
