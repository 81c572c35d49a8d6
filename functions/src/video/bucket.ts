import * as logger from 'firebase-functions/logger';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createCallError } from '../core/errors';
import { type BucketConfig, signObjectUrl } from './objectStore';

const DELETE_TIMEOUT_MS = 15_000;

const bucketUrlParameter = defineString('MEDIA_BUCKET_URL', {
  default: '',
  description: 'The URL of a private S3-compatible bucket, such as https://media.example.org/clips',
});
const regionParameter = defineString('MEDIA_REGION', { default: 'us-east-1' });
const accessKeyIdParameter = defineString('MEDIA_ACCESS_KEY_ID', { default: '' });
export const mediaSecret = defineSecret('MEDIA_SECRET_ACCESS_KEY');

export function isBucketConfigured(): boolean {
  return (
    /^https?:\/\/./.test(bucketUrlParameter.value().trim()) &&
    accessKeyIdParameter.value().trim() !== '' &&
    mediaSecret.value().trim() !== ''
  );
}

export function requireBucketConfig(): BucketConfig {
  if (!isBucketConfigured()) {
    logger.error(
      'MEDIA_BUCKET_URL must be an http(s) URL, and MEDIA_ACCESS_KEY_ID and MEDIA_SECRET_ACCESS_KEY must be set',
    );
    throw createCallError(
      'failed-precondition',
      'mediaNotConfigured',
      "Video storage isn't set up yet. Ask whoever runs Rallyform for your academy.",
    );
  }
  return {
    bucketUrl: bucketUrlParameter.value().trim(),
    region: regionParameter.value().trim(),
    accessKeyId: accessKeyIdParameter.value().trim(),
    secretAccessKey: mediaSecret.value().trim(),
  };
}

export async function deleteObject(key: string): Promise<void> {
  const url = await signObjectUrl(requireBucketConfig(), { method: 'DELETE', key });
  const { ok, status } = await fetch(url, {
    method: 'DELETE',
    signal: AbortSignal.timeout(DELETE_TIMEOUT_MS),
  });
  if (!ok && status !== 404) {
    throw new Error(`DELETE of key ${key} returned status ${status}`);
  }
}
