import { FieldValue } from 'firebase-admin/firestore';
import type { User } from '../../../src/domain/account/user';
import { videosCollection } from '../../../src/domain/video/schemas';
import { getVideoPlayerId } from '../../../src/domain/video/videos';
import { drainQuery } from '../core/drainQuery';
import { getCollectionRef } from '../core/firebase';
import { ANNOTATION_COLLECTIONS, deleteAnnotations, removeVideo } from './deletion';

const CONCURRENT_DELETION_COUNT = 20;

/**
 * Deletes a player's videos. A coach's uploaded clips pass to their players, and the coach's
 * comments and markers stay without an author. The call is idempotent.
 */
export async function removeUserVideos({ id: userId, role }: User): Promise<void> {
  const videos = getCollectionRef(videosCollection);
  const isPlayer = role === 'player';
  const { docs } = await videos
    .where(isPlayer ? 'playerId' : 'ownerId', '==', userId)
    .select('status')
    .get();
  // An unfinished upload can be completed only from its owner's phone.
  const removals = docs
    .map(snapshot => ({ id: snapshot.id, isUploaded: snapshot.get('status') === 'ready' }))
    .filter(({ isUploaded }) => isPlayer || !isUploaded);
  for (let offset = 0; offset < removals.length; offset += CONCURRENT_DELETION_COUNT) {
    await Promise.all(
      removals
        .slice(offset, offset + CONCURRENT_DELETION_COUNT)
        .map(({ id, isUploaded }) => removeVideo(id, isUploaded)),
    );
  }
  if (isPlayer) {
    await deleteAnnotations('playerId', userId);
    return;
  }
  await drainQuery(videos.where('ownerId', '==', userId), (batch, reference) =>
    batch.update(reference, { ownerId: getVideoPlayerId(reference.id) }),
  );
  await drainQuery(videos.where('staffIds', 'array-contains', userId), (batch, reference) =>
    batch.update(reference, { staffIds: FieldValue.arrayRemove(userId) }),
  );
  for (const collection of ANNOTATION_COLLECTIONS) {
    await drainQuery(
      getCollectionRef(collection).where('authorId', '==', userId),
      (batch, reference) => batch.update(reference, { authorId: null }),
    );
  }
}
