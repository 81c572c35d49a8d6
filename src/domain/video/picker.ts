import { AppError } from '../common/errors';
import type { ClipContentType } from './schemas';

export type ClipOrigin = 'camera' | 'library';

const FAILURE_MESSAGES = {
  noCamera: "The camera isn't available. Choose a clip from your library instead.",
  denied:
    "Rallyform isn't allowed to use your camera or videos. Allow it in your phone's Settings.",
  unreadable: "Couldn't get that clip. If it's stored in the cloud, download it and try again.",
};
export type PickerFailure = keyof typeof FAILURE_MESSAGES;

export function createPickerError(reason: PickerFailure): AppError {
  return new AppError('failed', `The video picker failed with reason ${reason}`, {
    reason,
    userMessage: FAILURE_MESSAGES[reason],
  });
}

/** `description` is a MIME type followed by a file name. A picker can omit either. */
export function getClipContentType(description: string): ClipContentType {
  return /quicktime|\.mov$/i.test(description) ? 'video/quicktime' : 'video/mp4';
}
