import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import { THUMBNAIL_SIZE } from '../../domain/video/media';
import type { ThumbnailRenderer } from '../../services/video';
import { toFilePath, toFileUri } from './filePaths';

/** The module takes and returns `file://` URIs on Android and plain paths on iOS. */
export const thumbnailRenderer: ThumbnailRenderer = {
  async renderThumbnail(clipUri, atMs) {
    const isAndroid = Platform.OS === 'android';
    const { path } = await createThumbnail({
      url: isAndroid ? clipUri : toFilePath(clipUri),
      timeStamp: atMs,
      format: 'jpeg',
      maxWidth: THUMBNAIL_SIZE,
      maxHeight: THUMBNAIL_SIZE,
    });
    return isAndroid ? path : toFileUri(path);
  },
};
