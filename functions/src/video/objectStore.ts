import { AwsClient } from 'aws4fetch';
import { SIGNED_URL_LIFETIME_SEC } from '../../../src/domain/video/media';

export interface BucketConfig {
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export type ObjectRequest = { key: string } & (
  { method: 'GET' | 'DELETE' } | { method: 'PUT'; byteCount: number; contentType: string }
);

interface SigningOptions {
  lifetimeSec?: number;
  /** The start of the lifetime, as `yyyyMMddTHHmmssZ`. The default is now. */
  datetime?: string;
}

/** Presigns `request` with Signature V4. A PUT signature covers the body's size and type. */
export async function signObjectUrl(
  { bucketUrl, ...credentials }: BucketConfig,
  request: ObjectRequest,
  { lifetimeSec = SIGNED_URL_LIFETIME_SEC, datetime }: SigningOptions = {},
): Promise<string> {
  const client = new AwsClient({ ...credentials, service: 's3' });
  const objectUrl = `${bucketUrl.replace(/\/+$/, '')}/${request.key}`;
  const { url } = await client.sign(`${objectUrl}?X-Amz-Expires=${lifetimeSec}`, {
    method: request.method,
    headers:
      request.method === 'PUT'
        ? { 'content-type': request.contentType, 'content-length': String(request.byteCount) }
        : {},
    // Without allHeaders, aws4fetch signs only the host.
    aws: { signQuery: true, allHeaders: true, datetime },
  });
  return url;
}
