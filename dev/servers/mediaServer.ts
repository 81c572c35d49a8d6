import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { parseISO } from 'date-fns';
import { type BucketConfig, signObjectUrl } from '../../functions/src/video/objectStore';
import type { Ports } from '../config';
import { getDevBucket, parseObjectKey } from '../media/devBucket';
import { getStackDirectory } from '../stack/environment';
import { type DevServer, startHttpServer } from './loopback';

/** Signs the received request again, and compares the result with the URL that it came with. */
async function isAuthorized(
  bucket: BucketConfig,
  { method, headers }: IncomingMessage,
  url: URL,
  key: string,
): Promise<boolean> {
  const datetime = url.searchParams.get('X-Amz-Date') ?? '';
  const lifetimeSec = Number(url.searchParams.get('X-Amz-Expires'));
  const isCurrent = Date.now() <= parseISO(datetime).getTime() + lifetimeSec * 1000;
  if (!isCurrent || (method !== 'GET' && method !== 'PUT' && method !== 'DELETE')) {
    return false;
  }
  const expectedUrl = await signObjectUrl(
    bucket,
    {
      method,
      key,
      byteCount: Number(headers['content-length']),
      contentType: headers['content-type'] ?? '',
    },
    { datetime, lifetimeSec },
  );
  return url.href === expectedUrl;
}

/** An interrupted body leaves no object. */
async function storeObject(request: IncomingMessage, filePath: string): Promise<void> {
  const partialPath = `${filePath}.${randomUUID()}`;
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await pipeline(request, createWriteStream(partialPath));
    await writeFile(`${filePath}.type`, request.headers['content-type'] ?? '');
    await rename(partialPath, filePath);
  } finally {
    await rm(partialPath, { force: true });
  }
}

function parseRange(header: string, byteCount: number): { start: number; end: number } | null {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header) ?? [];
  if (first) {
    return { start: Number(first), end: Math.min(last ? Number(last) : Infinity, byteCount - 1) };
  }
  return last ? { start: Math.max(0, byteCount - Number(last)), end: byteCount - 1 } : null;
}

async function serveObject(
  request: IncomingMessage,
  response: ServerResponse,
  filePath: string,
): Promise<unknown> {
  const byteCount = (await stat(filePath).catch(() => null))?.size;
  if (byteCount === undefined) {
    return response.writeHead(404).end('NoSuchKey');
  }
  const range = parseRange(request.headers.range ?? '', byteCount);
  if (range && range.start > range.end) {
    return response.writeHead(416, { 'content-range': `bytes */${byteCount}` }).end();
  }
  response.writeHead(range ? 206 : 200, {
    'accept-ranges': 'bytes',
    'cache-control': 'no-store',
    'content-type': await readFile(`${filePath}.type`, 'utf8'),
    'content-length': range ? range.end - range.start + 1 : byteCount,
    ...(range && { 'content-range': `bytes ${range.start}-${range.end}/${byteCount}` }),
  });
  return pipeline(createReadStream(filePath, range ?? {}), response);
}

/** Serves presigned PUT, GET and DELETE over a local directory, as an S3-compatible store does. */
export async function startServer(ports: Ports): Promise<DevServer> {
  const bucket = getDevBucket(ports.media);
  const mediaDirectory = path.join(getStackDirectory(), 'media');
  const stopServer = await startHttpServer(ports.media, async (request, response) => {
    const url = new URL(request.url ?? '/', bucket.bucketUrl);
    const key = parseObjectKey(url);
    if (!key || !(await isAuthorized(bucket, request, url, key))) {
      return response.writeHead(403).end('AccessDenied');
    }
    const filePath = path.join(mediaDirectory, key);
    if (request.method === 'PUT') {
      await storeObject(request, filePath);
      return response.end();
    }
    if (request.method === 'DELETE') {
      await Promise.all([filePath, `${filePath}.type`].map(name => rm(name, { force: true })));
      return response.writeHead(204).end();
    }
    return serveObject(request, response, filePath);
  });
  return {
    parameters: {
      MEDIA_BUCKET_URL: bucket.bucketUrl,
      MEDIA_REGION: bucket.region,
      MEDIA_ACCESS_KEY_ID: bucket.accessKeyId,
    },
    secrets: { MEDIA_SECRET_ACCESS_KEY: bucket.secretAccessKey },
    stopServer,
  };
}
