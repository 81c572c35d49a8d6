/** The URLs that the operating system passes to the app. */
export interface DeepLinkSource {
  /** Returns the URL that launched the app, or null. */
  getInitialUrl(): Promise<string | null>;
  /** Reports each URL that arrives while the app is running. Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
}

export interface AccountServices {
  deepLinks: DeepLinkSource;
}
