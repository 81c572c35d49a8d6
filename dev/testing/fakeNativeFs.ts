// A stand-in for @dr.pogodin/react-native-fs on a temporary directory, with that module's faults.
import { EventEmitter } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { streamFile } from './fakeNativeHttp';

interface UploadProgress {
  jobId: number;
  totalBytesSent: number;
  totalBytesExpectedToSend: number;
}

interface Job {
  jobId: number;
  promise: Promise<{ statusCode?: number }>;
}

/** The space in the name exposes a URI that is used as a path without being decoded. */
const containerPath = mkdtempSync(`${tmpdir()}/rallyform container-`);
const uploadEvents = new EventEmitter();
let lastJobId = 0;

export const DocumentDirectoryPath = `${containerPath}/Documents`;
export const CachesDirectoryPath = `${containerPath}/Caches`;

/** Pass this to `afterAll`. */
export function removeContainer(): void {
  rmSync(containerPath, { recursive: true });
}

export const stat = fs.stat;
export const exists = async (path: string): Promise<boolean> => existsSync(path);
export const mkdir = (path: string): Promise<unknown> => fs.mkdir(path, { recursive: true });
/** Rejects for a missing path. */
export const unlink = (path: string): Promise<void> => fs.rm(path, { recursive: true });

/** Rejects for an existing destination, as iOS does. */
export function copyFile(sourcePath: string, destinationPath: string): Promise<void> {
  return fs.copyFile(sourcePath, destinationPath, fs.constants.COPYFILE_EXCL);
}

export async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  await copyFile(sourcePath, destinationPath);
  await unlink(sourcePath);
}

export async function readDir(directory: string): Promise<object[]> {
  return Promise.all(
    (await fs.readdir(directory)).map(async name => {
      const path = `${directory}/${name}`;
      return { name, path, mtime: (await stat(path)).mtime };
    }),
  );
}

/** Length 0 reads to the end, as on iOS. A position at the end rejects, as on Android. */
export async function read(path: string, length: number, position: number): Promise<string> {
  const bytes = await fs.readFile(path);
  if (position >= bytes.length) {
    throw new Error(`position ${position} is not below the size ${bytes.length}`);
  }
  return bytes.subarray(position, length === 0 ? undefined : position + length).toString('base64');
}

export async function write(path: string, base64: string, position: number): Promise<void> {
  const file = await fs.open(path, 'r+');
  await file.write(base64, position, 'base64').finally(() => file.close());
}

/** An error status resolves, and its body is left in `toFile`. */
export function downloadFile({ fromUrl, toFile }: { fromUrl: string; toFile: string }): Job {
  const promise = fetch(fromUrl).then(async response => {
    await fs.writeFile(toFile, Buffer.from(await response.arrayBuffer()));
    return { statusCode: response.status };
  });
  return { jobId: (lastJobId += 1), promise };
}

/**
 * As on iOS: `progress` receives the events of every job, a status from 400 rejects, and a network
 * failure or a cancellation resolves without a status.
 */
export function uploadFiles(options: {
  toUrl: string;
  files: { filepath: string; filetype: string }[];
  progress(event: UploadProgress): void;
}): Job {
  const jobId = (lastJobId += 1);
  const [{ filepath, filetype }] = options.files;
  const transfer = streamFile(options.toUrl, filepath, filetype, (sentBytes, totalBytes) =>
    uploadEvents.emit('progress', {
      jobId,
      totalBytesSent: sentBytes,
      totalBytesExpectedToSend: totalBytes,
    }),
  );
  uploadEvents.on('progress', options.progress).once(`stop:${jobId}`, transfer.cancelTransfer);
  const promise = transfer.statusCode.then(statusCode => {
    uploadEvents.off('progress', options.progress);
    if (statusCode && statusCode >= 400) {
      throw Object.assign(new Error(`Status ${statusCode}`), { result: { statusCode } });
    }
    return { statusCode };
  });
  return { jobId, promise };
}

export function stopUpload(jobId: number): void {
  uploadEvents.emit(`stop:${jobId}`);
}
