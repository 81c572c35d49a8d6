import type { Role } from '../../../src/domain/account/user';
import {
  phaseMarkersCollection,
  videoCommentsCollection,
} from '../../../src/domain/analysis/schemas';
import { deleteVideoCallable, getMediaKeys } from '../../../src/domain/video/media';
import { type Video, videosCollection } from '../../../src/domain/video/schemas';
import { canDeleteVideo } from '../../../src/domain/video/videos';
import { drainQuery } from '../core/drainQuery';
import { createRefusal } from '../core/errors';
import { getCollectionRef, getDocumentRef, readRecord } from '../core/firebase';
import { createUserHandler, STAFF_ROLES } from '../core/handlers';
import { requirePlayerAccess } from '../core/playerAccess';
import { deleteObject, isBucketConfigured } from './bucket';

export const UPLOADER_ROLES: readonly Role[] = ['player', ...STAFF_ROLES];
export const ANNOTATION_COLLECTIONS = [videoCommentsCollection, phaseMarkersCollection];

export async function deleteAnnotations(field: 'videoId' | 'playerId', id: string): Promise<void> {
  await Promise.all(
    ANNOTATION_COLLECTIONS.map(collection =>
      drainQuery(getCollectionRef(collection).where(field, '==', id), (batch, reference) =>
        batch.delete(reference),
      ),
    ),
  );
}

/**
 * Deletes the files while the record still names them, and the annotations after the record, when
 * the rules accept no new one. A call that failed part-way can be repeated.
 */
export async function removeVideo(videoId: string, isUploaded: boolean): Promise<void> {
  if (isUploaded || isBucketConfigured()) {
    await Promise.all(Object.values(getMediaKeys(videoId)).map(deleteObject));
  }
  await getDocumentRef(videosCollection, videoId).delete();
  await deleteAnnotations('videoId', videoId);
}

/** Returns null for a video that is already deleted, and rejects if `userId` may not delete it. */
export async function readDeletableVideo(videoId: string, userId: string): Promise<Video | null> {
  const video = await readRecord(videosCollection, videoId);
  if (video) {
    await requirePlayerAccess(video.playerId, userId, 'playerOrStaff');
    if (!canDeleteVideo(video, userId)) {
      throw createRefusal(
        'notVideoOwner',
        'Only the player or whoever filmed it can delete a video.',
      );
    }
  }
  return video;
}

export const deleteVideoHandler = createUserHandler(
  deleteVideoCallable,
  UPLOADER_ROLES,
  async ({ videoId }, user) => {
    const video = await readDeletableVideo(videoId, user.id);
    await removeVideo(videoId, video?.status === 'ready');
    return {};
  },
);
