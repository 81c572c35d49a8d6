import { nanoid } from '@reduxjs/toolkit';
import { AppError, type FailureKind, getFailureKind } from '../domain/common/errors';
import { estimateByteCount, MAX_ENTRY_BYTES } from '../domain/offline/storage';
import {
  type DocumentWrite,
  getWritePath,
  type QueueItem,
  type WriteRequest,
} from '../domain/offline/writes';
import type { AccountStore } from '../store/accountStore';
import { writeQueueSlice } from '../store/writeQueueSlice';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const DEFAULT_REFUSAL_MESSAGE = "Your account isn't allowed to make this change.";

const { addItem, removeItem, recordFailure, recordRefusal } = writeQueueSlice.actions;

export interface WriteQueueOptions {
  store: AccountStore;
  sendItem(item: QueueItem): Promise<void>;
  /** Runs before the item leaves the queue, so that its writes never disappear from the screen. */
  onAcknowledged(item: QueueItem): void;
  /** Returns the `updatedAt` of the version that the user edited, or 0. */
  getKnownUpdatedAt(write: DocumentWrite): number;
}

export interface WriteQueue {
  /** Resolves when the request is on disk. Sending continues in the background. */
  enqueueWrite(request: WriteRequest): Promise<void>;
  /** Sends the queued items in order. Never rejects. */
  replayItems(): Promise<void>;
  stopReplay(): void;
}

export function createWriteQueue({
  store,
  sendItem,
  onAcknowledged,
  getKnownUpdatedAt,
}: WriteQueueOptions): WriteQueue {
  const unsavedIds = new Set<string>();
  let isStopped = false;
  let isPassRequested = false;
  let activeReplay: Promise<void> | null = null;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function attemptItem(item: QueueItem): Promise<FailureKind | null> {
    try {
      await sendItem(item);
      if (!isStopped) {
        onAcknowledged(item);
        store.dispatch(removeItem(item.id));
      }
      return null;
    } catch (error) {
      const kind = getFailureKind(error);
      if (kind === 'refused') {
        const userMessage = (error as AppError).details.userMessage ?? DEFAULT_REFUSAL_MESSAGE;
        store.dispatch(recordRefusal({ id: item.id, label: item.label, userMessage }));
      } else if (kind === 'failed') {
        store.dispatch(recordFailure(item.id));
      }
      return kind;
    }
  }

  async function runPass(): Promise<void> {
    const blockedPaths = new Set<string>();
    const { items } = store.getState().writeQueue;
    const firstUnsavedIndex = items.findIndex(({ id }) => unsavedIds.has(id));
    for (const item of firstUnsavedIndex < 0 ? items : items.slice(0, firstUnsavedIndex)) {
      if (isStopped) {
        return;
      }
      const paths = item.writes.map(getWritePath);
      const isBlocked = [...paths, ...(item.dependencyPaths ?? [])].some(path =>
        blockedPaths.has(path),
      );
      const failureKind = isBlocked ? 'failed' : await attemptItem(item);
      if (failureKind === 'unreachable' || failureKind === 'unauthenticated') {
        return;
      }
      if (failureKind === 'failed') {
        paths.forEach(path => blockedPaths.add(path));
      }
    }
  }

  async function runPasses(): Promise<void> {
    clearTimeout(retryTimer);
    do {
      isPassRequested = false;
      await runPass();
    } while (isPassRequested);
    activeReplay = null;
    if (store.getState().writeQueue.items.length === 0) {
      retryDelayMs = MIN_RETRY_DELAY_MS;
    } else if (!isStopped) {
      retryTimer = setTimeout(replayItems, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  function replayItems(): Promise<void> {
    isPassRequested = true;
    activeReplay ??= runPasses();
    return activeReplay;
  }

  async function enqueueWrite(request: WriteRequest): Promise<void> {
    if (isStopped) {
      throw new AppError('unauthenticated', 'enqueueWrite was called after stopReplay');
    }
    const state = store.getState().writeQueue;
    const updatedAt = Math.max(
      Date.now(),
      state.lastUpdatedAt + 1,
      ...request.writes.map(write => getKnownUpdatedAt(write) + 1),
    );
    const item: QueueItem = { ...request, id: nanoid(), updatedAt, failureCount: 0 };
    // redux-persist serializes each field of a slice and then the whole slice again.
    const byteCount = estimateByteCount(JSON.stringify(JSON.stringify([state, item])));
    if (byteCount > MAX_ENTRY_BYTES) {
      throw new AppError('failed', `Queue size ${byteCount} exceeds ${MAX_ENTRY_BYTES} bytes`, {
        userMessage:
          'Too many entries are waiting to be sent. Connect to the internet, then save this again.',
      });
    }
    unsavedIds.add(item.id);
    store.dispatch(addItem(item));
    try {
      await store.flushState();
    } catch (error) {
      store.dispatch(removeItem(item.id));
      throw error;
    } finally {
      unsavedIds.delete(item.id);
      void replayItems();
    }
  }

  return {
    enqueueWrite,
    replayItems,
    stopReplay() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
