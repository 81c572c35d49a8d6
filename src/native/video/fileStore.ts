import {
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  type DownloadResultT,
  exists,
  mkdir,
  moveFile,
  read,
  readDir,
  stat,
  unlink,
  write,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import { assertSuccessStatus, throwTransferError } from '../../services/httpMediaStore';
import type { FileStore, StoredFile } from '../../services/video';
import { toFilePath, toFileUri } from './filePaths';

let downloadCount = 0;

function resolvePath(path: string): string {
  return `${DocumentDirectoryPath}/clips/${path}`;
}

/** `unlink` rejects for a missing file. */
export async function removeIfPresent(filePath: string): Promise<void> {
  try {
    await unlink(filePath);
  } catch (error) {
    if (await exists(filePath)) {
      throw error;
    }
  }
}

async function describeFile(filePath: string): Promise<StoredFile> {
  return { uri: toFileUri(filePath), byteCount: (await stat(filePath)).size };
}

/** Keeps children's clips out of the phone's cloud backup, where no deletion would reach them. */
function createParentDirectory(filePath: string): Promise<void> {
  return mkdir(filePath.slice(0, filePath.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
  });
}

async function moveIntoStore(uri: string, path: string): Promise<StoredFile> {
  const filePath = resolvePath(path);
  await createParentDirectory(filePath);
  // iOS does not move onto an existing file.
  await removeIfPresent(filePath);
  await moveFile(toFilePath(uri), filePath);
  return describeFile(filePath);
}

async function copyFromUrl(url: string, filePath: string): Promise<void> {
  if (url.startsWith('file://')) {
    return copyFile(toFilePath(url), filePath);
  }
  // When the connection drops part-way, iOS calls `resumable` and leaves the promise pending.
  const { statusCode } = await new Promise<DownloadResultT>((resolve, reject) => {
    const options = { fromUrl: url, toFile: filePath, cacheable: false, resumable: reject };
    downloadFile(options).promise.then(resolve, reject);
  }).catch(throwTransferError);
  assertSuccessStatus(statusCode);
}

export const fileStore: FileStore = {
  async findFile(path) {
    const filePath = resolvePath(path);
    return (await exists(filePath)) ? describeFile(filePath) : null;
  },
  moveFile: moveIntoStore,
  async downloadFile(url, path) {
    downloadCount += 1;
    const partialPath = resolvePath(path).replace(/\.\w+$/, `-${downloadCount}.partial`);
    await createParentDirectory(partialPath);
    try {
      await copyFromUrl(url, partialPath);
      return await moveIntoStore(partialPath, path);
    } finally {
      await removeIfPresent(partialPath);
    }
  },
  readRange: async (uri, offset, length) =>
    toByteArray(await read(toFilePath(uri), length, offset, 'base64')),
  writeRange: (path, offset, bytes) =>
    write(resolvePath(path), fromByteArray(bytes), offset, 'base64'),
  async listFiles(directory) {
    const directoryPath = resolvePath(directory);
    const entries = (await exists(directoryPath)) ? await readDir(directoryPath) : [];
    return entries.map(({ name, mtime }) => ({ name, modifiedAt: mtime?.getTime() ?? 0 }));
  },
  removePath: path => removeIfPresent(resolvePath(path)),
};
