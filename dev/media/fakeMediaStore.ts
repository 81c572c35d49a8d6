import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readDir,
} from '@dr.pogodin/react-native-fs';
import { AppError } from '../../src/domain/common/errors';
import { toFilePath, toFileUri } from '../../src/native/video/filePaths';
import { removeIfPresent } from '../../src/native/video/fileStore';
import { throwTransferError } from '../../src/services/httpMediaStore';
import type { MediaStore } from '../../src/services/video';
import { simulateTransfer, type UploadFault } from './uploadFaults';

export interface FakeMediaStore extends MediaStore {
  /** Applies to the uploads that start afterwards. */
  setFault(fault: UploadFault): void;
}

/** Each object is a directory with one file, which keeps the extension that the iOS player needs. */
function getObjectDirectory(key: string): string {
  return `${DocumentDirectoryPath}/fake-media/${key}`;
}

/** Keeps objects in a directory on the device. */
export function createFakeMediaStore(): FakeMediaStore {
  let currentFault: UploadFault = 'none';
  return {
    setFault(fault) {
      currentFault = fault;
    },
    async put(key, { uri }, onProgress, signal = new AbortController().signal) {
      await simulateTransfer(currentFault, onProgress, signal).catch(throwTransferError);
      const directory = getObjectDirectory(key);
      await removeIfPresent(directory);
      await mkdir(directory);
      await copyFile(toFilePath(uri), `${directory}/object.${uri.split('.').at(-1)}`);
      onProgress(1);
    },
    async getUrl(key) {
      const directory = getObjectDirectory(key);
      const [file] = (await exists(directory)) ? await readDir(directory) : [];
      if (!file) {
        throw new AppError('refused', `The fake media store has no object with key ${key}`, {
          userMessage: 'A debug build plays only the clips that were uploaded from this phone.',
        });
      }
      return toFileUri(file.path);
    },
    delete: key => removeIfPresent(getObjectDirectory(key)),
  };
}
