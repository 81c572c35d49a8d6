import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type { Backend } from '../db/backend';
import { listenToQuery, reconnectListeners } from '../db/listeners';
import { sendQueueItem } from '../db/queueTransport';
import {
  getAccountKeyPrefix,
  type KeyValueStorage,
  listKeysWithPrefix,
} from '../domain/offline/storage';
import { type AccountStore, openAccountStore } from '../store/accountStore';
import { connectionSlice } from '../store/connectionSlice';
import { selectPreference } from '../store/preferencesSlice';
import { DELETION_STARTED_PREFERENCE } from './account/deletionState';
import { createLiveQueries, type LiveQueries } from './liveQueries';
import { openRecordCache } from './recordCache';
import { createWriteQueue, type WriteQueue } from './writeQueue';

/** `signedOut` erases cached data and keeps unsent items. `deleted` erases everything. */
export type SessionEndReason = 'signedOut' | 'deleted';
export type SessionEndListener = (reason: SessionEndReason) => Promise<void> | void;

/** Everything that the device holds for the signed-in account. */
export interface AccountSession {
  userId: string;
  store: AccountStore;
  queryClient: QueryClient;
  writeQueue: WriteQueue;
  liveQueries: LiveQueries;
  endListeners: Set<SessionEndListener>;
  /** Reconnects the listeners and replays the queue. */
  retrySync(): void;
  /** Without `reason`, stops background work and erases nothing. */
  closeSession(reason?: SessionEndReason): Promise<void>;
}

export async function openAccountSession(
  backend: Backend,
  storage: KeyValueStorage,
  userId: string,
): Promise<AccountSession> {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, networkMode: 'offlineFirst' } },
  });
  queryClient.setQueryDefaults(['records'], { gcTime: Infinity, staleTime: Infinity });
  const [store, cache] = await Promise.all([
    openAccountStore(storage, userId),
    openRecordCache(storage, userId, queryClient),
  ]);
  const liveQueries = createLiveQueries({
    cache,
    listen: (spec, observer) => listenToQuery(backend, spec, observer),
    isOnline: () => onlineManager.isOnline(),
    onConnectionChange: connection =>
      store.dispatch(connectionSlice.actions.setConnection(connection)),
  });
  const writeQueue = createWriteQueue({
    store,
    sendItem: item => sendQueueItem(backend, userId, item),
    onAcknowledged: cache.applyItem,
    getKnownUpdatedAt: cache.getKnownUpdatedAt,
  });

  function retrySync(): void {
    if (onlineManager.isOnline() && store.getState().connection.isDisconnected) {
      void reconnectListeners(backend);
    }
    liveQueries.refreshQueries();
    void writeQueue.replayItems();
  }

  const endListeners = new Set<SessionEndListener>();
  const unsubscribers = [
    onlineManager.subscribe(retrySync),
    focusManager.subscribe(isFocused => isFocused && retrySync()),
  ];
  void writeQueue.replayItems();

  return {
    userId,
    store,
    queryClient,
    writeQueue,
    liveQueries,
    endListeners,
    retrySync,
    async closeSession(requestedReason) {
      // After a lost reply to the deletion request, Auth reports the deleted account as a sign-out.
      const isDeleted = selectPreference(store.getState(), DELETION_STARTED_PREFERENCE);
      const reason = requestedReason && isDeleted ? 'deleted' : requestedReason;
      unsubscribers.forEach(unsubscribe => unsubscribe());
      writeQueue.stopReplay();
      liveQueries.stopQueries();
      if (reason) {
        await Promise.allSettled([...endListeners].map(async listener => listener(reason)));
      }
      await Promise.all([store.closeStore(), cache.closeCache(reason !== undefined)]);
      queryClient.clear();
      if (reason === 'deleted') {
        await storage.removeMany(await listKeysWithPrefix(storage, getAccountKeyPrefix(userId)));
      }
    },
  };
}
