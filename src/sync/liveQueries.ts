import { hashKey } from '@tanstack/react-query';
import type { QueryObserver } from '../db/listeners';
import type { QuerySpec } from '../domain/offline/query';
import type { ConnectionState } from '../store/connectionSlice';
import { getRecordsKey, type RecordCache } from './recordCache';

/** A listener outlives its last screen by this long, so returning to the screen costs no reads. */
const IDLE_TIMEOUT_MS = 120_000;
const RESPONSE_TIMEOUT_MS = 10_000;

interface Subscription {
  spec: QuerySpec<unknown>;
  state: 'connecting' | 'live' | 'unreachable' | 'failed';
  subscriberCount: number;
  stopListener?: () => void;
  responseTimer?: ReturnType<typeof setTimeout>;
  idleTimer?: ReturnType<typeof setTimeout>;
}

interface LiveQueriesOptions {
  cache: RecordCache;
  listen(spec: QuerySpec<unknown>, observer: QueryObserver<unknown>): () => void;
  isOnline(): boolean;
  onConnectionChange(connection: ConnectionState): void;
}

/** Keeps one Firestore listener per mounted query and writes its results to the cache. */
export interface LiveQueries {
  subscribeToQuery(spec: QuerySpec<unknown>): () => void;
  /** Re-evaluates each query after a connectivity change and restarts the failed ones. */
  refreshQueries(): void;
  /** Stops the listeners and removes the results of every player who is not in `playerIds`. */
  retainPlayers(playerIds: ReadonlySet<string>): void;
  stopQueries(): void;
}

export function getQuerySignature(spec: QuerySpec<unknown>): string {
  return JSON.stringify([
    getRecordsKey(spec),
    spec.documentId,
    spec.filters,
    spec.orderBy,
    spec.limit,
  ]);
}

export function createLiveQueries({
  cache,
  listen,
  isOnline,
  onConnectionChange,
}: LiveQueriesOptions): LiveQueries {
  const subscriptions = new Map<string, Subscription>();

  function setState(subscription: Subscription, state: Subscription['state']): void {
    clearTimeout(subscription.responseTimer);
    subscription.state = state;
    const mounted = [...subscriptions.values()].filter(
      ({ subscriberCount }) => subscriberCount > 0,
    );
    const isDisconnected =
      mounted.some(entry => entry.state === 'unreachable') &&
      mounted.every(entry => entry.state !== 'live');
    const syncTimes = isDisconnected
      ? mounted.flatMap(({ spec }) => cache.getResult(getRecordsKey(spec))?.syncedAt ?? [])
      : [];
    onConnectionChange({
      isDisconnected,
      savedAt: syncTimes.length > 0 ? Math.min(...syncTimes) : null,
    });
  }

  function markUnreachable(subscription: Subscription): void {
    cache.updateResult(subscription.spec, { failure: 'unreachable' });
    setState(subscription, 'unreachable');
  }

  function awaitResponse(subscription: Subscription): void {
    cache.updateResult(
      subscription.spec,
      subscription.state === 'live' ? { syncedAt: Date.now() } : { failure: null },
    );
    if (isOnline()) {
      setState(subscription, 'connecting');
      subscription.responseTimer = setTimeout(
        () => markUnreachable(subscription),
        RESPONSE_TIMEOUT_MS,
      );
    } else {
      markUnreachable(subscription);
    }
  }

  function startListener(subscription: Subscription): void {
    const { spec } = subscription;
    subscription.stopListener?.();
    awaitResponse(subscription);
    subscription.stopListener = listen(spec, {
      onRecords(records) {
        cache.updateResult(spec, { records, syncedAt: Date.now(), failure: null });
        setState(subscription, 'live');
      },
      onDisconnect() {
        if (subscription.state === 'live') {
          awaitResponse(subscription);
        }
      },
      onError({ kind }) {
        cache.updateResult(
          spec,
          kind === 'refused' ? { records: [], syncedAt: null, failure: kind } : { failure: kind },
        );
        setState(subscription, 'failed');
      },
    });
  }

  function stopListener(subscription: Subscription): void {
    clearTimeout(subscription.responseTimer);
    subscription.stopListener?.();
    subscription.state = 'failed';
  }

  function removeSubscription(subscription: Subscription, keyHash: string): void {
    stopListener(subscription);
    clearTimeout(subscription.idleTimer);
    subscriptions.delete(keyHash);
  }

  return {
    subscribeToQuery(spec) {
      const keyHash = hashKey(getRecordsKey(spec));
      const subscription: Subscription = subscriptions.get(keyHash) ?? {
        spec,
        state: 'failed',
        subscriberCount: 0,
      };
      subscriptions.set(keyHash, subscription);
      subscription.subscriberCount += 1;
      clearTimeout(subscription.idleTimer);
      if (
        subscription.state === 'failed' ||
        getQuerySignature(subscription.spec) !== getQuerySignature(spec)
      ) {
        subscription.spec = spec;
        startListener(subscription);
      }
      return () => {
        subscription.subscriberCount -= 1;
        if (subscription.subscriberCount === 0 && subscriptions.has(keyHash)) {
          subscription.idleTimer = setTimeout(
            () => removeSubscription(subscription, keyHash),
            IDLE_TIMEOUT_MS,
          );
        }
      };
    },
    refreshQueries() {
      for (const subscription of subscriptions.values()) {
        if (subscription.state === 'failed') {
          if (subscription.subscriberCount > 0) {
            startListener(subscription);
          }
        } else if (subscription.state !== 'live' || !isOnline()) {
          awaitResponse(subscription);
        }
      }
    },
    retainPlayers(playerIds) {
      for (const subscription of subscriptions.values()) {
        if (subscription.spec.playerId && !playerIds.has(subscription.spec.playerId)) {
          stopListener(subscription);
        }
      }
      cache.retainPlayers(playerIds);
    },
    stopQueries: () => subscriptions.forEach(removeSubscription),
  };
}
