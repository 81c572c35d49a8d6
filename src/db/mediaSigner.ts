import { waitForDelay } from '../domain/common/async';
import {
  MAX_SIGNED_KEY_COUNT,
  type MediaSigner,
  signDeletionCallable,
  signDownloadsCallable,
  signUploadCallable,
} from '../domain/video/media';
import type { Backend } from './backend';
import { invokeCallable } from './callables';

/** The thumbnails of one screen are requested within this interval and share one call. */
const BATCH_INTERVAL_MS = 20;

interface DownloadBatch {
  keys: string[];
  response: Promise<{ urls: (string | null)[] }>;
}

export function createMediaSigner(backend: Backend): MediaSigner {
  let openBatch: DownloadBatch | null = null;

  function startBatch(): DownloadBatch {
    const keys: string[] = [];
    const response = waitForDelay(BATCH_INTERVAL_MS).then(() => {
      if (openBatch?.keys === keys) {
        openBatch = null;
      }
      return invokeCallable(backend, signDownloadsCallable, { keys });
    });
    return { keys, response };
  }

  return {
    signUpload: async upload => (await invokeCallable(backend, signUploadCallable, upload)).url,
    signDeletion: async key => (await invokeCallable(backend, signDeletionCallable, { key })).url,
    async signDownload(key) {
      if (!openBatch || openBatch.keys.length === MAX_SIGNED_KEY_COUNT) {
        openBatch = startBatch();
      }
      const keyIndex = openBatch.keys.push(key) - 1;
      return (await openBatch.response).urls[keyIndex];
    },
  };
}
