import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { Collection } from '../../domain/common/records';
import type { QueueItem, WriteRequest } from '../../domain/offline/writes';
import type { ConnectionState } from '../../store/connectionSlice';
import { type Refusal, writeQueueSlice } from '../../store/writeQueueSlice';
import { useAccount, useAccountSelector } from './useAccount';

/** A single failure is usually a transaction conflict that the next attempt resolves. */
const STUCK_FAILURE_COUNT = 2;

/** The returned function resolves when the request is on disk. */
export function useEnqueueWrite(): (request: WriteRequest) => Promise<void> {
  return useAccount().writeQueue.enqueueWrite;
}

/** Returns the ids of the documents in `collection` that have a queued write. */
export function useUnsentIds(collection: Collection<unknown>): ReadonlySet<string> {
  const ids = useAccountSelector(
    state =>
      state.writeQueue.items.flatMap(item =>
        item.writes
          .filter(write => write.collectionName === collection.name)
          .map(write => write.id),
      ),
    shallowEqual,
  );
  return useMemo(() => new Set(ids), [ids]);
}

interface SyncStatus extends ConnectionState {
  /** Items that are waiting for a connection or keep failing. Excludes those in normal transit. */
  delayedItems: QueueItem[];
  refusals: Refusal[];
  dismissRefusal(id: string): void;
}

export function useSyncStatus(): SyncStatus {
  const { store } = useAccount();
  const connection = useAccountSelector(state => state.connection);
  const refusals = useAccountSelector(state => state.writeQueue.refusals);
  const delayedItems = useAccountSelector(
    state =>
      state.writeQueue.items.filter(
        item => connection.isDisconnected || item.failureCount >= STUCK_FAILURE_COUNT,
      ),
    shallowEqual,
  );
  return {
    ...connection,
    delayedItems,
    refusals,
    dismissRefusal: id => store.dispatch(writeQueueSlice.actions.dismissRefusal(id)),
  };
}
