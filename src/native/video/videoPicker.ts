import { type ErrorCode, launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { MAX_CLIP_DURATION_SEC } from '../../domain/clip/limits';
import {
  createPickerError,
  getClipContentType,
  type PickerFailure,
} from '../../domain/video/picker';
import type { VideoPicker } from '../../services/video';

const FAILURES_BY_CODE: Record<ErrorCode, PickerFailure> = {
  camera_unavailable: 'noCamera',
  permission: 'denied',
  others: 'unreadable',
};

/** The asset's own duration and size are not used: Android truncates the duration to seconds. */
export const videoPicker: VideoPicker = {
  async pickClip(origin) {
    const { didCancel, errorCode, assets } = await (origin === 'camera'
      ? launchCamera({ mediaType: 'video', durationLimit: MAX_CLIP_DURATION_SEC })
      : // `current` asks iOS for the stored file instead of a transcoded one.
        launchImageLibrary({ mediaType: 'video', assetRepresentationMode: 'current' }));
    if (didCancel) {
      return null;
    }
    const { uri, type } = assets?.at(0) ?? {};
    if (!uri) {
      throw createPickerError(FAILURES_BY_CODE[errorCode ?? 'others']);
    }
    return { uri, contentType: getClipContentType(`${type} ${uri}`) };
  },
};
