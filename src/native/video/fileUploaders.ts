import { stopUpload, uploadFiles, type UploadResultT } from '@dr.pogodin/react-native-fs';
import { throwTransferError } from '../../services/httpMediaStore';
import type { FileUploader } from '../../services/video';
import { toFilePath } from './filePaths';
import { startXhrUpload } from './xhrUpload';

/** Android streams a `{uri}` body from disk. Its `uploadFiles` cannot be cancelled. */
export const uploadFromAndroid: FileUploader = (url, { uri, contentType }, onProgress) =>
  startXhrUpload(url, contentType, { uri }, onProgress);

/** On iOS `XMLHttpRequest` loads the whole file into memory, while `uploadFiles` streams it. */
export const uploadFromIos: FileUploader = (url, { uri, contentType }, onProgress) => {
  const { jobId, promise } = uploadFiles({
    toUrl: url,
    method: 'PUT',
    binaryStreamOnly: true,
    files: [{ filename: 'body', filepath: toFilePath(uri), filetype: contentType }],
    progress(event) {
      // The listener receives the events of every job.
      if (event.jobId === jobId && event.totalBytesExpectedToSend > 0) {
        onProgress(event.totalBytesSent / event.totalBytesExpectedToSend);
      }
    },
  });
  // A status of 400 or above rejects with `result`, and a network failure resolves without a status.
  const response = promise
    .catch((error: { result?: UploadResultT }) => error.result)
    .then(result => result?.statusCode || throwTransferError());
  return { response, cancelUpload: () => stopUpload(jobId) };
};
