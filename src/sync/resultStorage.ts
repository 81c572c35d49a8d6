import { hashKey } from '@tanstack/react-query';
import type { FailureKind } from '../domain/common/errors';
import { groupByKey, type WithId } from '../domain/common/records';
import type { QuerySpec } from '../domain/offline/query';
import {
  estimateByteCount,
  getAccountKeyPrefix,
  type KeyValueStorage,
  listKeysWithPrefix,
  MAX_ENTRY_BYTES,
} from '../domain/offline/storage';

/** Increment when a record schema changes. Entries of another version are fetched again. */
const CACHE_VERSION = 1;
const MAX_RESULT_COUNT = 200;
const RECORDS_PER_PART = 200;

export type RecordsKey = readonly [
  'records',
  collectionName: string,
  playerId: string | null,
  cacheName: string,
];

export interface CachedResult<Fields = unknown> {
  selection: Pick<QuerySpec<unknown>, 'documentId' | 'filters' | 'orderBy' | 'isAcrossPlayers'>;
  records: WithId<Fields>[];
  /** When the server last confirmed `records`; null if it never has. */
  syncedAt: number | null;
  failure: FailureKind | null;
  isMemoryOnly?: boolean;
}

interface KeyedResult {
  key: RecordsKey;
  result: CachedResult;
}

/** One storage entry. A result is restored only if all its parts have the same `writtenAt`. */
interface StoredPart extends KeyedResult {
  version: number;
  writtenAt: number;
  partIndex: number;
  partCount: number;
}

export interface ResultStorage {
  /** Returns the most recently confirmed results and removes all other entries. */
  readResults(): Promise<KeyedResult[]>;
  /** Removes the stored result when `result` is unconfirmed, is memory-only or has an oversized part. */
  writeResult(key: RecordsKey, result: CachedResult): Promise<void>;
  eraseResults(): Promise<void>;
}

function parsePart(text: string | null): StoredPart[] {
  try {
    const part: StoredPart = JSON.parse(text ?? '');
    return part.version === CACHE_VERSION ? [part] : [];
  } catch {
    return [];
  }
}

function serializeParts(key: RecordsKey, result: CachedResult): string[] {
  const partCount = Math.max(1, Math.ceil(result.records.length / RECORDS_PER_PART));
  const header = { version: CACHE_VERSION, writtenAt: Date.now(), key, partCount };
  const texts = Array.from({ length: partCount }, (_, partIndex) => {
    const records = result.records.slice(
      partIndex * RECORDS_PER_PART,
      (partIndex + 1) * RECORDS_PER_PART,
    );
    return JSON.stringify({
      ...header,
      partIndex,
      result: { ...result, records },
    } satisfies StoredPart);
  });
  return texts.every(text => estimateByteCount(text) <= MAX_ENTRY_BYTES) ? texts : [];
}

export function createResultStorage(storage: KeyValueStorage, userId: string): ResultStorage {
  const keyPrefix = `${getAccountKeyPrefix(userId)}cache:`;
  const storedKeys = new Set<string>();
  const getPartKey = (key: RecordsKey, partIndex: number): string =>
    `${keyPrefix}${hashKey(key)}:${partIndex}`;

  return {
    async readResults() {
      const storageKeys = await listKeysWithPrefix(storage, keyPrefix);
      const parts = Object.values(await storage.getMany(storageKeys))
        .flatMap(parsePart)
        .sort((left, right) => left.partIndex - right.partIndex);
      const partGroups = [...groupByKey(parts, ({ key }) => hashKey(key)).values()]
        .filter(group =>
          group.every(
            part => part.partCount === group.length && part.writtenAt === group[0].writtenAt,
          ),
        )
        .sort(([left], [right]) => (right.result.syncedAt ?? 0) - (left.result.syncedAt ?? 0))
        .slice(0, MAX_RESULT_COUNT);
      partGroups.flat().forEach(({ key, partIndex }) => storedKeys.add(getPartKey(key, partIndex)));
      const obsoleteKeys = storageKeys.filter(storageKey => !storedKeys.has(storageKey));
      if (obsoleteKeys.length > 0) {
        await storage.removeMany(obsoleteKeys);
      }
      return partGroups.map(group => ({
        key: group[0].key,
        result: { ...group[0].result, records: group.flatMap(({ result }) => result.records) },
      }));
    },
    async writeResult(key, result) {
      const texts =
        result.syncedAt === null || result.isMemoryOnly ? [] : serializeParts(key, result);
      const operations = texts.map((text, partIndex) => {
        storedKeys.add(getPartKey(key, partIndex));
        return storage.setItem(getPartKey(key, partIndex), text);
      });
      for (
        let partIndex = texts.length;
        storedKeys.delete(getPartKey(key, partIndex));
        partIndex += 1
      ) {
        operations.push(storage.removeItem(getPartKey(key, partIndex)));
      }
      await Promise.all(operations);
    },
    eraseResults: async () => storage.removeMany(await listKeysWithPrefix(storage, keyPrefix)),
  };
}
