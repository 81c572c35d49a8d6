import { isDeepStrictEqual } from 'node:util';
import { FieldPath } from 'firebase-admin/firestore';
import { videoCommentsCollection } from '../../../src/domain/analysis/schemas';
import { groupByKey } from '../../../src/domain/common/records';
import { playerSummariesCollection } from '../../../src/domain/players/summary';
import { videosCollection } from '../../../src/domain/video/schemas';
import { getVideoPlayerId, summarizeFeedback } from '../../../src/domain/video/videos';
import { getCollectionRef, getDatabase, getDocumentRef, readRecord } from '../core/firebase';

const MAX_IN_FILTER_VALUE_COUNT = 30;

/** Recounts from the comments in a transaction, so runs can repeat, overlap and arrive in any order. */
export function recountFeedback(videoId: string): Promise<void> {
  return getDatabase().runTransaction(async transaction => {
    const video = await readRecord(videosCollection, videoId, transaction);
    if (!video) {
      return;
    }
    const { docs } = await transaction.get(
      getCollectionRef(videoCommentsCollection).where('videoId', '==', videoId).select('authorId'),
    );
    // The arrival time is used, because a comment written offline is new when it arrives.
    const comments = docs.map(snapshot => ({
      authorId: snapshot.get('authorId'),
      createdAt: snapshot.createTime.toMillis(),
    }));
    transaction.update(
      getDocumentRef(videosCollection, videoId),
      summarizeFeedback(video.playerId, comments),
    );
  });
}

/** Copies the player's current staff to `videoId`, or to all of the player's videos. */
export function copyStaffToVideos(playerId: string, videoId?: string): Promise<void> {
  const videos = getCollectionRef(videosCollection).select('staffIds');
  return getDatabase().runTransaction(async transaction => {
    const summary = await readRecord(playerSummariesCollection, playerId, transaction);
    const staffIds = summary?.staffIds ?? [];
    const { docs } = await transaction.get(
      videoId
        ? videos.where(FieldPath.documentId(), '==', videoId)
        : videos.where('playerId', '==', playerId),
    );
    docs
      .filter(snapshot => !isDeepStrictEqual(snapshot.get('staffIds'), staffIds))
      .forEach(({ ref }) => transaction.update(ref, { staffIds }));
  });
}

/**
 * Removes former staff from the videos of `playerIds`. A callable that ends staff access awaits this
 * after its transaction, which cannot hold every video. The trigger covers an interrupted call.
 */
export async function removeFormerStaffFromVideos(playerIds: readonly string[]): Promise<void> {
  for (let offset = 0; offset < playerIds.length; offset += MAX_IN_FILTER_VALUE_COUNT) {
    const { docs } = await getCollectionRef(videosCollection)
      .where('playerId', 'in', playerIds.slice(offset, offset + MAX_IN_FILTER_VALUE_COUNT))
      .select('staffIds')
      .get();
    await Promise.all(
      [...groupByKey(docs, ({ id }) => getVideoPlayerId(id))].map(async ([playerId, snapshots]) => {
        const summary = await readRecord(playerSummariesCollection, playerId);
        const copiedIds: string[] = snapshots.flatMap(snapshot => snapshot.get('staffIds'));
        if (copiedIds.some(id => !summary?.staffIds.includes(id))) {
          await copyStaffToVideos(playerId);
        }
      }),
    );
  }
}
