import { parseSignInUrl, type SignInLink } from '../../domain/account/signInCode';
import type { DeepLinkSource } from '../../services/account';

/** Holds the latest unhandled link. It outlives the navigators, which remount on sign-out. */
interface SignInLinkStore {
  getLink(): SignInLink | null;
  clearLink(): void;
  subscribe(listener: () => void): () => void;
}

const storesBySource = new WeakMap<DeepLinkSource, SignInLinkStore>();

function createSignInLinkStore(source: DeepLinkSource): SignInLinkStore {
  const listeners = new Set<() => void>();
  const receivedUrls = new Set<string>();
  let link: SignInLink | null = null;

  function setLink(nextLink: SignInLink | null): void {
    link = nextLink;
    listeners.forEach(listener => listener());
  }

  function receiveUrl(url: string): void {
    receivedUrls.add(url);
    setLink(parseSignInUrl(url) ?? link);
  }

  source.subscribe(receiveUrl);
  return {
    getLink: () => link,
    clearLink: () => setLink(null),
    subscribe(listener) {
      listeners.add(listener);
      // Android can launch a new activity, with a new initial URL, in a runtime that is still alive.
      source.getInitialUrl().then(
        url => url && !receivedUrls.has(url) && receiveUrl(url),
        error => console.warn('getInitialUrl failed', error),
      );
      return () => listeners.delete(listener);
    },
  };
}

export function getSignInLinkStore(source: DeepLinkSource): SignInLinkStore {
  const store = storesBySource.get(source) ?? createSignInLinkStore(source);
  storesBySource.set(source, store);
  return store;
}
