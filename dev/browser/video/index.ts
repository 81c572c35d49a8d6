import type { VideoServices } from '../../../src/services/video';

export function createBrowserVideoServices(): VideoServices {
  return {};
}
