import type { BucketConfig } from '../../functions/src/video/objectStore';
import { getLoopbackUrl } from '../config';

/** Returns the bucket of a development object server on the loopback `port`. */
export function getDevBucket(port: number): BucketConfig {
  return {
    bucketUrl: `${getLoopbackUrl(port)}/media`,
    region: 'us-east-1',
    accessKeyId: 'dev-access-key',
    secretAccessKey: 'dev-secret-key',
  };
}

/** Returns the object key in a URL of the development bucket, or null. */
export function parseObjectKey(url: URL): string | null {
  return /^\/media\/(\w+\/[\w-]+)$/.exec(url.pathname)?.[1] ?? null;
}
