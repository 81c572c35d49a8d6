import { signObjectUrl } from '../../functions/src/video/objectStore';
import { buildScopedId } from '../../src/domain/common/records';
import { type Video, videosCollection } from '../../src/domain/video/schemas';
import { getTestClipPath } from '../clips/clipPaths';
import { getDevBucket } from '../media/devBucket';
import { buildDocument, writeDocuments } from '../seed/documents';
import { uploadReadyVideo } from '../seed/readyVideo';
import { getStackPorts } from '../stack/environment';
import { generateTestId } from './accounts';

/** Stores an uploaded video without the screens. A trigger then lists it for the player's staff. */
export async function storeReadyVideo({
  clipPath = getTestClipPath('30fps.mp4'),
  ...fields
}: { playerId: string; clipPath?: string } & Partial<Video>): Promise<Video> {
  const { playerId } = fields;
  const video = {
    ...(await uploadReadyVideo(clipPath, {
      id: buildScopedId(playerId, generateTestId('video')),
      ownerId: playerId,
      strokeType: 'serve',
      createdAt: Date.now(),
      ...fields,
    })),
    ...fields,
  };
  await writeDocuments([buildDocument(videosCollection, video.id, video)]);
  return video;
}

/** Returns the bytes of an object in the running stack's bucket, or null if there is none. */
export async function readStoredObject(key: string): Promise<Buffer | null> {
  const bucket = getDevBucket(getStackPorts().media);
  const response = await fetch(await signObjectUrl(bucket, { method: 'GET', key }));
  return response.status === 404 ? null : Buffer.from(await response.arrayBuffer());
}
