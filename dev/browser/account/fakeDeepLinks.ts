import type { DeepLinkSource } from '../../../src/services/account';

/** Takes a cold start's URL from the `link` parameter, and a later one from a `{link}` message. */
export const fakeDeepLinks: DeepLinkSource = {
  async getInitialUrl() {
    const url = new URLSearchParams(location.search).get('link');
    history.replaceState(null, '', location.pathname);
    return url;
  },
  subscribe(listener) {
    const handleMessage = ({ origin, data }: MessageEvent): unknown =>
      origin === location.origin && typeof data?.link === 'string' && listener(data.link);
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  },
};
