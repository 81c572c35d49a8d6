import { Platform } from 'react-native';
import { createHttpMediaStore } from '../../services/httpMediaStore';
import type { VideoServices } from '../../services/video';
import { fileSharer } from './fileSharer';
import { fileStore } from './fileStore';
import { uploadFromAndroid, uploadFromIos } from './fileUploaders';
import { thumbnailRenderer } from './thumbnailRenderer';
import { videoPicker } from './videoPicker';

export function createNativeVideoServices(): VideoServices {
  const uploadFile = Platform.OS === 'android' ? uploadFromAndroid : uploadFromIos;
  return {
    videoPicker,
    files: fileStore,
    thumbnails: thumbnailRenderer,
    fileSharer,
    createMediaStore: signer => createHttpMediaStore(signer, uploadFile),
  };
}
