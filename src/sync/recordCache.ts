import { hashKey, type QueryClient } from '@tanstack/react-query';
import type { WithId } from '../domain/common/records';
import { overlayWrites, type QuerySpec } from '../domain/offline/query';
import type { KeyValueStorage } from '../domain/offline/storage';
import { type DocumentWrite, getUpdatedAt, type QueueItem } from '../domain/offline/writes';
import { type CachedResult, createResultStorage, type RecordsKey } from './resultStorage';

const MIN_PERSIST_DELAY_MS = 100;
/** Serializing blocks the interface, so a long result that changes often is stored less often. */
const PERSIST_DELAY_PER_RECORD_MS = 2;

/** Server results, held in React Query and mirrored to device storage. */
export interface RecordCache {
  getResult(key: RecordsKey): CachedResult | undefined;
  updateResult(spec: QuerySpec<unknown>, changes: Partial<CachedResult>): void;
  applyItem(item: QueueItem): void;
  getKnownUpdatedAt(write: DocumentWrite): number;
  /** Removes the results of every player who is not in `playerIds`. */
  retainPlayers(playerIds: ReadonlySet<string>): void;
  /** Stops persisting. With `shouldErase`, also removes the stored entries. */
  closeCache(shouldErase: boolean): Promise<void>;
}

export function getRecordsKey(spec: QuerySpec<unknown>): RecordsKey {
  return ['records', spec.collection.name, spec.playerId ?? null, spec.cacheName];
}

function logCacheError(error: unknown): void {
  console.warn('Record cache storage operation failed', error);
}

export async function openRecordCache(
  storage: KeyValueStorage,
  userId: string,
  queryClient: QueryClient,
): Promise<RecordCache> {
  const resultStorage = createResultStorage(storage, userId);
  const pendingWrites = new Map<
    string,
    { key: RecordsKey; timer: ReturnType<typeof setTimeout> }
  >();
  let isClosed = false;

  const getResult = (key: RecordsKey): CachedResult | undefined => queryClient.getQueryData(key);
  const listResults = (...keyParts: string[]): [RecordsKey, CachedResult][] =>
    queryClient
      .getQueriesData({ queryKey: ['records', ...keyParts] })
      .filter(([, result]) => result) as [RecordsKey, CachedResult][];

  function persistResult(key: RecordsKey): void {
    clearTimeout(pendingWrites.get(hashKey(key))?.timer);
    pendingWrites.delete(hashKey(key));
    const result = getResult(key);
    if (result) {
      resultStorage.writeResult(key, result).catch(logCacheError);
    }
  }

  const persistChanges = (): void => pendingWrites.forEach(({ key }) => persistResult(key));

  function setResult(key: RecordsKey, result: CachedResult): void {
    if (isClosed) {
      return;
    }
    const previous = getResult(key);
    const current = queryClient.setQueryData<CachedResult>(key, result);
    const hasChanged =
      current?.records !== previous?.records || current?.syncedAt !== previous?.syncedAt;
    if (hasChanged && !pendingWrites.has(hashKey(key))) {
      const delayMs = Math.max(
        MIN_PERSIST_DELAY_MS,
        result.records.length * PERSIST_DELAY_PER_RECORD_MS,
      );
      pendingWrites.set(hashKey(key), {
        key,
        timer: setTimeout(() => persistResult(key), delayMs),
      });
    }
  }

  await resultStorage
    .readResults()
    .then(
      results =>
        results.forEach(({ key, result }) =>
          queryClient.setQueryData(key, { ...result, failure: null }),
        ),
      logCacheError,
    );

  return {
    getResult,
    updateResult(spec, changes) {
      const key = getRecordsKey(spec);
      const selection = {
        documentId: spec.documentId,
        filters: spec.filters,
        orderBy: spec.orderBy,
        isAcrossPlayers: spec.isAcrossPlayers,
      };
      setResult(key, {
        records: [],
        syncedAt: null,
        failure: null,
        ...getResult(key),
        selection,
        isMemoryOnly: (spec.limit ?? 0) > (spec.maxPersistedLimit ?? Infinity),
        ...changes,
      });
    },
    applyItem(item) {
      for (const name of new Set(item.writes.map(write => write.collectionName))) {
        for (const [key, result] of listResults(name)) {
          setResult(key, {
            ...result,
            records: overlayWrites({ ...result.selection, collection: { name } }, result.records, [
              item,
            ]),
          });
        }
      }
      persistChanges();
    },
    getKnownUpdatedAt({ collectionName, id }) {
      const versions = listResults(collectionName).map(([, { records }]) =>
        records.find(record => record.id === id),
      );
      return Math.max(0, ...versions.map(getUpdatedAt));
    },
    retainPlayers(playerIds) {
      for (const [key, result] of listResults()) {
        const [, , playerId] = key;
        if (playerId !== null && !playerIds.has(playerId) && result.syncedAt !== null) {
          setResult(key, { ...result, records: [], syncedAt: null });
        } else if (result.selection.isAcrossPlayers) {
          const records = result.records.filter(record =>
            playerIds.has((record as WithId<{ playerId: string }>).playerId),
          );
          if (records.length < result.records.length) {
            setResult(key, { ...result, records });
          }
        }
      }
    },
    async closeCache(shouldErase) {
      persistChanges();
      isClosed = true;
      if (shouldErase) {
        await resultStorage.eraseResults();
      }
    },
  };
}
