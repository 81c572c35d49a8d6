import { z } from 'zod';
import { defineCallable, emptySchema } from '../common/callable';
import { idSchema } from '../common/records';
import { clipContentTypeSchema } from './schemas';

export const THUMBNAIL_CONTENT_TYPE = 'image/jpeg';
/** The longer side of a thumbnail, in pixels. */
export const THUMBNAIL_SIZE = 512;
export const MAX_THUMBNAIL_BYTES = 2_000_000;
export const SIGNED_URL_LIFETIME_SEC = 900;
export const MAX_SIGNED_KEY_COUNT = 100;

const mediaKeySchema = z.string().regex(/^(clips|thumbnails)\/[A-Za-z0-9][\w-]{0,199}$/);
const signedUrlSchema = z.object({ url: z.string() });

export function getMediaKeys(videoId: string): { objectKey: string; thumbKey: string } {
  return { objectKey: `clips/${videoId}`, thumbKey: `thumbnails/${videoId}` };
}

export function getKeyVideoId(key: string): string {
  return key.split('/')[1];
}

export const signUploadCallable = defineCallable(
  'signMediaUpload',
  z.object({
    key: mediaKeySchema,
    byteCount: z.int().positive(),
    contentType: z.enum([...clipContentTypeSchema.options, THUMBNAIL_CONTENT_TYPE]),
  }),
  signedUrlSchema,
);
export type UploadDescriptor = z.infer<typeof signUploadCallable.request>;

/** A URL is null where the video is deleted or the caller may not view it. */
export const signDownloadsCallable = defineCallable(
  'signMediaDownloads',
  z.object({ keys: z.array(mediaKeySchema).min(1).max(MAX_SIGNED_KEY_COUNT) }),
  z.object({ urls: z.array(z.string().nullable()) }),
);

export const signDeletionCallable = defineCallable(
  'signMediaDeletion',
  z.object({ key: mediaKeySchema }),
  signedUrlSchema,
);

export const deleteVideoCallable = defineCallable(
  'deleteVideo',
  z.object({ videoId: idSchema }),
  emptySchema,
);

/** Obtains presigned URLs from the server, which checks the caller's access. */
export interface MediaSigner {
  signUpload(upload: UploadDescriptor): Promise<string>;
  /** Resolves to null if the video is deleted or no longer shared with the caller. */
  signDownload(key: string): Promise<string | null>;
  signDeletion(key: string): Promise<string>;
}
