import { MS_PER_DAY } from '../../../src/domain/common/dates';
import type { Collection, WithId } from '../../../src/domain/common/records';
import { playerSummariesCollection } from '../../../src/domain/players/summary';
import {
  getKeyVideoId,
  MAX_THUMBNAIL_BYTES,
  signDeletionCallable,
  signDownloadsCallable,
  signUploadCallable,
  THUMBNAIL_CONTENT_TYPE,
  type UploadDescriptor,
} from '../../../src/domain/video/media';
import { type Video, videosCollection } from '../../../src/domain/video/schemas';
import { getVideoPlayerId } from '../../../src/domain/video/videos';
import { createRefusal } from '../core/errors';
import { getDatabase, getDocumentRef, parseSnapshot, readRecord } from '../core/firebase';
import { ALL_ROLES, createUserHandler } from '../core/handlers';
import { hasPlayerAccess, requirePlayerAccess } from '../core/playerAccess';
import { consumeRateLimit, type RateLimit } from '../core/rateLimit';
import { requireBucketConfig } from './bucket';
import { readDeletableVideo, UPLOADER_ROLES } from './deletion';
import { signObjectUrl } from './objectStore';

const CLIP_UPLOAD_LIMIT: RateLimit = {
  name: 'clipUpload',
  maxCount: 500,
  windowMs: MS_PER_DAY,
  userMessage: 'You can start up to 500 uploads a day. Try this one again tomorrow.',
};

function isDeclaredUpload(
  video: Video,
  { key, byteCount, contentType }: UploadDescriptor,
): boolean {
  return key === video.thumbKey
    ? contentType === THUMBNAIL_CONTENT_TYPE && byteCount <= MAX_THUMBNAIL_BYTES
    : contentType === video.contentType && byteCount === video.byteCount;
}

async function readRecordsById<Fields>(
  collection: Collection<Fields>,
  ids: string[],
): Promise<Map<string, WithId<Fields> | null>> {
  const snapshots = await getDatabase().getAll(
    ...[...new Set(ids)].map(id => getDocumentRef(collection, id)),
  );
  return new Map(snapshots.map(snapshot => [snapshot.id, parseSnapshot(collection, snapshot)]));
}

export const signUploadHandler = createUserHandler(
  signUploadCallable,
  UPLOADER_ROLES,
  async (upload, user) => {
    const config = requireBucketConfig();
    const videoId = getKeyVideoId(upload.key);
    const [video] = await Promise.all([
      readRecord(videosCollection, videoId),
      requirePlayerAccess(getVideoPlayerId(videoId), user.id, 'playerOrStaff'),
    ]);
    if (!video) {
      throw createRefusal('videoDeleted', 'This video was deleted before it finished uploading.');
    }
    if (video.ownerId !== user.id || !isDeclaredUpload(video, upload)) {
      throw createRefusal('uploadMismatch', "This file doesn't belong to this video.");
    }
    if (upload.key === video.objectKey) {
      await consumeRateLimit(CLIP_UPLOAD_LIMIT, user.id);
    }
    return { url: await signObjectUrl(config, { method: 'PUT', ...upload }) };
  },
);

export const signDownloadsHandler = createUserHandler(
  signDownloadsCallable,
  ALL_ROLES,
  async ({ keys }, user) => {
    const config = requireBucketConfig();
    const videoIds = keys.map(getKeyVideoId);
    const [videos, summaries] = await Promise.all([
      readRecordsById(videosCollection, videoIds),
      readRecordsById(playerSummariesCollection, videoIds.map(getVideoPlayerId)),
    ]);
    const urls = keys.map(key => {
      const video = videos.get(getKeyVideoId(key));
      return video && hasPlayerAccess(summaries.get(video.playerId) ?? null, user.id, 'viewer')
        ? signObjectUrl(config, { method: 'GET', key })
        : null;
    });
    return { urls: await Promise.all(urls) };
  },
);

export const signDeletionHandler = createUserHandler(
  signDeletionCallable,
  UPLOADER_ROLES,
  async ({ key }, user) => {
    const config = requireBucketConfig();
    const videoId = getKeyVideoId(key);
    // The URL outlives this check, so a missing video's id must not be open to strangers either.
    if (!(await readDeletableVideo(videoId, user.id))) {
      await requirePlayerAccess(getVideoPlayerId(videoId), user.id, 'playerOrStaff');
    }
    return { url: await signObjectUrl(config, { method: 'DELETE', key }) };
  },
);
