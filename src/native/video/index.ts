import type { VideoServices } from '../../services/video';

export function createNativeVideoServices(): VideoServices {
  return {};
}
