import { waitForDelay } from '../../../src/domain/common/async';
import type { NetworkMonitor } from '../../../src/services/core';
import { networkSetting } from './settings';

const SLOW_DELAY_MS = 2000;
const STALL_POLL_INTERVAL_MS = 100;

function createNetworkError(): TypeError {
  return new TypeError('Failed to fetch: the network setting is offline');
}

/** Delays or fails one request according to the panel's network setting. */
async function applyNetworkSetting(): Promise<void> {
  while (networkSetting.getValue() === 'stalled') {
    await waitForDelay(STALL_POLL_INTERVAL_MS);
  }
  if (networkSetting.getValue() === 'slow') {
    await waitForDelay(SLOW_DELAY_MS);
  }
  if (networkSetting.getValue() === 'offline') {
    throw createNetworkError();
  }
}

function interceptFetch(): void {
  const sendRequest = window.fetch.bind(window);
  let connection = new AbortController();
  networkSetting.subscribe(() => {
    if (['offline', 'stalled'].includes(networkSetting.getValue())) {
      connection.abort(createNetworkError());
      connection = new AbortController();
    }
  });
  window.fetch = async (input: RequestInfo | URL, init?: RequestInit) => {
    if (!String(input).startsWith('http') && !(input instanceof Request)) {
      return sendRequest(input, init);
    }
    await applyNetworkSetting();
    const request = new Request(input, init);
    return sendRequest(request, { signal: AbortSignal.any([request.signal, connection.signal]) });
  };
}

function interceptXmlHttpRequest(): void {
  const sendRequest = XMLHttpRequest.prototype.send;
  XMLHttpRequest.prototype.send = function sendWithSetting(body) {
    const sendUnlessAborted = (isOffline: boolean): void => {
      if (this.readyState === XMLHttpRequest.OPENED) {
        if (isOffline) {
          // An unregistered blob URL produces a real network error without any request.
          this.open('GET', `blob:${location.origin}/offline`);
        }
        sendRequest.call(this, body);
      }
    };
    applyNetworkSetting().then(
      () => sendUnlessAborted(false),
      () => sendUnlessAborted(true),
    );
  };
}

/** Applies the setting below the Firebase SDK, so that its real failure paths run. */
export function interceptRequests(): void {
  interceptFetch();
  interceptXmlHttpRequest();
}

export const fakeNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportState = (): void =>
      listener(navigator.onLine && networkSetting.getValue() !== 'offline');
    const subscription = new AbortController();
    window.addEventListener('online', reportState, { signal: subscription.signal });
    window.addEventListener('offline', reportState, { signal: subscription.signal });
    const unsubscribe = networkSetting.subscribe(reportState);
    reportState();
    return () => {
      subscription.abort();
      unsubscribe();
    };
  },
};
