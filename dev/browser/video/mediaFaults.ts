import { signObjectUrl } from '../../../functions/src/video/objectStore';
import type { MediaSigner } from '../../../src/domain/video/media';
import { startXhrUpload } from '../../../src/native/video/xhrUpload';
import type { FileUploader } from '../../../src/services/video';
import { getDevBucket } from '../../media/devBucket';
import { simulateTransfer } from '../../media/uploadFaults';
import { PORTS } from '../ports';
import { getBlob } from './fakeFileStore';
import { mediaLinkSetting, uploadSetting } from './settings';

const SHORT_LIFETIME_SEC = 3;

/** Sends the file with the request code of Android, after the fault that the panel selects. */
export const uploadFromBrowser: FileUploader = (url, { uri, contentType }, onProgress) => {
  const controller = new AbortController();
  const response = simulateTransfer(uploadSetting.getValue(), onProgress, controller.signal).then(
    () => {
      const upload = startXhrUpload(url, contentType, getBlob(uri), onProgress);
      controller.signal.addEventListener('abort', upload.cancelUpload);
      return upload.response;
    },
  );
  return { response, cancelUpload: () => controller.abort() };
};

/** Signs each granted download again with a short lifetime, so that the server really expires it. */
export function applyLinkSetting(signer: MediaSigner): MediaSigner {
  return {
    ...signer,
    async signDownload(key) {
      const url = await signer.signDownload(key);
      return url && mediaLinkSetting.getValue() === 'expiring'
        ? signObjectUrl(
            getDevBucket(PORTS.media),
            { method: 'GET', key },
            { lifetimeSec: SHORT_LIFETIME_SEC },
          )
        : url;
    },
  };
}
