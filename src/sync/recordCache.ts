import { hashKey, type QueryClient } from '@tanstack/react-query';
import type { FailureKind } from '../domain/common/errors';
import type { WithId } from '../domain/common/records';
import { overlayWrites, type QuerySpec } from '../domain/offline/query';
import {
  estimateByteCount,
  getAccountKeyPrefix,
  type KeyValueStorage,
  listKeysWithPrefix,
  MAX_ENTRY_BYTES,
} from '../domain/offline/storage';
import { type DocumentWrite, getUpdatedAt, type QueueItem } from '../domain/offline/writes';

/** Increment when a record schema changes. Entries of another version are fetched again. */
const CACHE_VERSION = 1;
const MAX_STORED_RESULT_COUNT = 200;
const PERSIST_DELAY_MS = 100;

export type RecordsKey = readonly [
  'records',
  collectionName: string,
  playerId: string | null,
  cacheName: string,
];
type QuerySelection = Pick<
  QuerySpec<unknown>,
  'documentId' | 'filters' | 'orderBy' | 'isAcrossPlayers'
>;

export interface CachedResult<Fields = unknown> {
  selection: QuerySelection;
  records: WithId<Fields>[];
  /** When the server last confirmed `records`; null if it never has. */
  syncedAt: number | null;
  failure: FailureKind | null;
}

interface StoredResult {
  version: number;
  key: RecordsKey;
  result: CachedResult;
}

/** Server results, held in React Query and mirrored to one storage entry each. */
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

function parseStoredResult(text: string | null): StoredResult[] {
  try {
    const stored: StoredResult = JSON.parse(text ?? '');
    return stored.version === CACHE_VERSION ? [stored] : [];
  } catch {
    return [];
  }
}

function logCacheError(error: unknown): void {
  console.warn('Record cache storage operation failed', error);
}

export async function openRecordCache(
  storage: KeyValueStorage,
  userId: string,
  queryClient: QueryClient,
): Promise<RecordCache> {
  const keyPrefix = `${getAccountKeyPrefix(userId)}cache:`;
  const changedKeys = new Map<string, RecordsKey>();
  let persistTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  const getStorageKey = (key: RecordsKey): string => keyPrefix + hashKey(key);
  const getResult = (key: RecordsKey): CachedResult | undefined => queryClient.getQueryData(key);
  const listResults = (...keyParts: string[]): [RecordsKey, CachedResult][] =>
    queryClient
      .getQueriesData({ queryKey: ['records', ...keyParts] })
      .filter(([, result]) => result) as [RecordsKey, CachedResult][];

  async function restoreResults(): Promise<void> {
    const storageKeys = await listKeysWithPrefix(storage, keyPrefix);
    const storedResults = Object.values(await storage.getMany(storageKeys))
      .flatMap(parseStoredResult)
      .sort((left, right) => (right.result.syncedAt ?? 0) - (left.result.syncedAt ?? 0))
      .slice(0, MAX_STORED_RESULT_COUNT);
    storedResults.forEach(({ key, result }) =>
      queryClient.setQueryData(key, { ...result, failure: null }),
    );
    const retainedKeys = new Set(storedResults.map(({ key }) => getStorageKey(key)));
    storage.removeMany(storageKeys.filter(key => !retainedKeys.has(key))).catch(logCacheError);
  }

  function persistChanges(): void {
    clearTimeout(persistTimer);
    persistTimer = undefined;
    for (const [storageKey, key] of changedKeys) {
      const result = getResult(key);
      const text = result?.syncedAt
        ? JSON.stringify({ version: CACHE_VERSION, key, result })
        : null;
      const isStorable = text !== null && estimateByteCount(text) <= MAX_ENTRY_BYTES;
      (isStorable ? storage.setItem(storageKey, text) : storage.removeItem(storageKey)).catch(
        logCacheError,
      );
    }
    changedKeys.clear();
  }

  function setResult(key: RecordsKey, result: CachedResult): void {
    if (!isClosed) {
      queryClient.setQueryData(key, result);
      changedKeys.set(getStorageKey(key), key);
      persistTimer ??= setTimeout(persistChanges, PERSIST_DELAY_MS);
    }
  }

  await restoreResults().catch(logCacheError);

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
        await storage.removeMany(await listKeysWithPrefix(storage, keyPrefix));
      }
    },
  };
}
