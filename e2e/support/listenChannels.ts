import type { Page } from '@playwright/test';

/**
 * Returns a function that ends every Firestore listen channel that `page` has opened. The emulator
 * keeps serving the channel of a closed or reloaded page, and blocks all writes once 10,000
 * messages are waiting on it.
 */
export function trackListenChannels(page: Page): () => Promise<void> {
  const urlsBySessionId = new Map<string, URL>();
  async function terminateChannels(): Promise<void> {
    const urls = [...urlsBySessionId.values()];
    urlsBySessionId.clear();
    await Promise.all(urls.map(async url => (await fetch(url, { method: 'POST' })).arrayBuffer()));
  }
  page.on('request', request => {
    const url = new URL(request.url());
    const sessionId = url.pathname.endsWith('/Listen/channel') && url.searchParams.get('SID');
    if (sessionId) {
      url.searchParams.set('TYPE', 'terminate');
      urlsBySessionId.set(sessionId, url);
    }
  });
  return terminateChannels;
}
