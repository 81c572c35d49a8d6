import { readFile } from 'node:fs/promises';
import { signObjectUrl } from '../../functions/src/video/objectStore';
import { assertSuccessStatus } from '../../src/services/httpMediaStore';
import { getStackPorts } from '../stack/environment';
import { getDevBucket } from './devBucket';

/** Stores a file in the running stack's bucket. */
export async function uploadObject(
  key: string,
  filePath: string,
  contentType: string,
): Promise<void> {
  const body = await readFile(filePath);
  const url = await signObjectUrl(getDevBucket(getStackPorts().media), {
    method: 'PUT',
    key,
    contentType,
    byteCount: body.length,
  });
  const { status } = await fetch(url, {
    method: 'PUT',
    headers: { 'content-type': contentType },
    body,
  });
  assertSuccessStatus(status);
}
