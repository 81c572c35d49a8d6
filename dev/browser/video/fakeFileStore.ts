import { assertSuccessStatus, throwTransferError } from '../../../src/services/httpMediaStore';
import type { FileStore, StoredFile } from '../../../src/services/video';

const blobsByUri = new Map<string, Blob>();
const filesByPath = new Map<string, StoredFile>();

/** Cache Storage keeps blobs on disk across reloads and never copies them into the page's memory. */
function openCache(): Promise<Cache> {
  return caches.open('files');
}

export function createBlobUri(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return uri;
}

export function getBlob(uri: string): Blob {
  const blob = blobsByUri.get(uri);
  if (!blob) {
    throw new Error(`No file has uri ${uri}`);
  }
  return blob;
}

function releaseUri(uri: string): void {
  URL.revokeObjectURL(uri);
  blobsByUri.delete(uri);
}

function closeFile(path: string): void {
  const file = filesByPath.get(path);
  if (file) {
    releaseUri(file.uri);
    filesByPath.delete(path);
  }
}

async function findFile(path: string): Promise<StoredFile | null> {
  if (!filesByPath.has(path)) {
    const blob = await (await (await openCache()).match(`/${path}`))?.blob();
    if (blob && !filesByPath.has(path)) {
      filesByPath.set(path, { uri: createBlobUri(blob), byteCount: blob.size });
    }
  }
  return filesByPath.get(path) ?? null;
}

async function writeFile(path: string, blob: Blob): Promise<StoredFile> {
  const headers = { 'last-modified': new Date().toUTCString() };
  await (await openCache()).put(`/${path}`, new Response(blob, { headers }));
  closeFile(path);
  return (await findFile(path))!;
}

async function listPaths(path: string): Promise<string[]> {
  return (await (await openCache()).keys())
    .map(({ url }) => new URL(url).pathname.slice(1))
    .filter(storedPath => `${storedPath}/`.startsWith(`${path}/`));
}

export const fakeFileStore: FileStore = {
  findFile,
  moveFile: (uri, path) => writeFile(path, getBlob(uri)).finally(() => releaseUri(uri)),
  async downloadFile(url, path) {
    const response = await fetch(url).catch(throwTransferError);
    assertSuccessStatus(response.status);
    return writeFile(path, await response.blob().catch(throwTransferError));
  },
  async readRange(uri, offset, length) {
    const slice = getBlob(uri).slice(offset, offset + length);
    return new Uint8Array(await slice.arrayBuffer());
  },
  async writeRange(path, offset, bytes) {
    const blob = getBlob((await findFile(path))!.uri);
    const parts = [blob.slice(0, offset), bytes.slice(), blob.slice(offset + bytes.length)];
    await writeFile(path, new Blob(parts, { type: blob.type }));
  },
  async listFiles(directory) {
    const cache = await openCache();
    return Promise.all(
      (await listPaths(directory)).map(async path => ({
        name: path.slice(directory.length + 1),
        modifiedAt: Date.parse((await cache.match(`/${path}`))?.headers.get('last-modified') ?? ''),
      })),
    );
  },
  async removePath(path) {
    const cache = await openCache();
    for (const storedPath of await listPaths(path)) {
      await cache.delete(`/${storedPath}`);
      closeFile(storedPath);
    }
  },
};
