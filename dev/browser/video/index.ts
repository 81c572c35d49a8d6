import { createHttpMediaStore } from '../../../src/services/httpMediaStore';
import type { VideoServices } from '../../../src/services/video';
import { showFakeShareSheet } from '../core/fakeShareSheet';
import { fakeFileStore, getBlob } from './fakeFileStore';
import { fakeThumbnailRenderer } from './fakeThumbnailRenderer';
import { fakeVideoPicker } from './fakeVideoPicker';
import { applyLinkSetting, uploadFromBrowser } from './mediaFaults';

export function createBrowserVideoServices(): VideoServices {
  return {
    videoPicker: fakeVideoPicker,
    files: fakeFileStore,
    thumbnails: fakeThumbnailRenderer,
    fileSharer: {
      shareFile: async ({ uri, contentType }, fileName) =>
        showFakeShareSheet(fileName, `${contentType}, ${getBlob(uri).size} bytes`),
      // The fake sheet makes no copy.
      removeSharedCopy: async () => {},
    },
    createMediaStore: signer => createHttpMediaStore(applyLinkSetting(signer), uploadFromBrowser),
  };
}
