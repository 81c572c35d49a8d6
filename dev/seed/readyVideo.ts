import { existsSync } from 'node:fs';
import { inspectClip } from '../../src/domain/clip/inspectClip';
import { THUMBNAIL_CONTENT_TYPE } from '../../src/domain/video/media';
import { getClipContentType } from '../../src/domain/video/picker';
import type { Video } from '../../src/domain/video/schemas';
import { buildNewVideo } from '../../src/domain/video/videos';
import { createFileSource } from '../clips/fileSource';
import { uploadObject } from '../media/uploadObject';

type VideoLabels = Pick<Video, 'id' | 'playerId' | 'ownerId' | 'strokeType' | 'createdAt'>;

/** Uploads a clip, with the JPEG of the same name if there is one, and returns its unsaved record. */
export async function uploadReadyVideo(clipPath: string, labels: VideoLabels): Promise<Video> {
  const source = await createFileSource(clipPath);
  const { clip, validationMessage } = await inspectClip(source);
  if (!clip) {
    throw new Error(`clipPath ${clipPath} was refused: ${validationMessage}`);
  }
  const video = buildNewVideo(
    {
      ...labels,
      contentType: getClipContentType(clipPath),
      byteCount: source.byteCount,
      durationSec: clip.durationSec,
    },
    labels.ownerId,
  );
  const thumbnailPath = clipPath.replace(/\.\w+$/, '.jpg');
  await uploadObject(video.objectKey, clipPath, video.contentType);
  if (existsSync(thumbnailPath)) {
    await uploadObject(video.thumbKey, thumbnailPath, THUMBNAIL_CONTENT_TYPE);
  }
  return { ...video, status: 'ready' };
}
