import { applyTimeout } from '../domain/common/async';
import { AppError } from '../domain/common/errors';
import type { MediaSigner } from '../domain/video/media';
import type { FileUploader, MediaStore } from './video';

const REQUEST_TIMEOUT_MS = 20_000;

export function assertSuccessStatus(statusCode: number): void {
  if (statusCode < 200 || statusCode > 299) {
    throw new AppError('failed', `The media server returned status ${statusCode}`, {
      reason: `status${statusCode}`,
      userMessage: 'The video server had a problem. Please try again.',
    });
  }
}

/** Omits the cause, because its message can contain a signed URL. */
export function throwTransferError(): never {
  throw new AppError('unreachable', 'The media request ended without a response');
}

async function sendRequest(url: string, init: RequestInit): Promise<Response> {
  return applyTimeout(fetch(url, init), REQUEST_TIMEOUT_MS).catch(throwTransferError);
}

export async function fetchRange(url: string, offset: number, length: number): Promise<Uint8Array> {
  const response = await sendRequest(url, {
    headers: { Range: `bytes=${offset}-${offset + length - 1}` },
  });
  assertSuccessStatus(response.status);
  return new Uint8Array(await response.arrayBuffer().catch(throwTransferError));
}

/** Stores objects with plain PUT, GET and DELETE requests on presigned URLs. */
export function createHttpMediaStore(signer: MediaSigner, uploadFile: FileUploader): MediaStore {
  return {
    async put(key, file, onProgress, signal) {
      const { byteCount, contentType } = file;
      const url = await signer.signUpload({ key, byteCount, contentType });
      if (signal?.aborted) {
        throwTransferError();
      }
      const { response, cancelUpload } = uploadFile(url, file, onProgress);
      // A cancelled native upload does not always settle its response.
      const statusCode = await new Promise<number>((resolve, reject) => {
        const handleAbort = (): void => {
          cancelUpload();
          reject();
        };
        signal?.addEventListener('abort', handleAbort);
        response
          .then(resolve, reject)
          .finally(() => signal?.removeEventListener('abort', handleAbort));
      }).catch(throwTransferError);
      assertSuccessStatus(statusCode);
      onProgress(1);
    },
    async getUrl(key) {
      const url = await signer.signDownload(key);
      if (url === null) {
        throw new AppError('refused', `No viewable video has key ${key}`, {
          userMessage: 'This video was deleted, or it is no longer shared with you.',
        });
      }
      return url;
    },
    async delete(key) {
      const { status } = await sendRequest(await signer.signDeletion(key), { method: 'DELETE' });
      if (status !== 404) {
        assertSuccessStatus(status);
      }
    },
  };
}
