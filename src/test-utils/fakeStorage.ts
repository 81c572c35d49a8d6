import type { KeyValueStorage } from '../domain/offline/storage';

export interface FakeStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** The number of upcoming reads or writes that reject. */
  failureCounts: { read: number; write: number };
}

export function createFakeStorage(initialEntries: Iterable<[string, string]> = []): FakeStorage {
  const entries = new Map(initialEntries);
  const failureCounts = { read: 0, write: 0 };
  function consumeFailure(operation: 'read' | 'write') {
    if (failureCounts[operation] > 0) {
      failureCounts[operation] -= 1;
      throw new Error(`Injected storage ${operation} failure`);
    }
  }
  return {
    entries,
    failureCounts,
    async getItem(key) {
      consumeFailure('read');
      return entries.get(key) ?? null;
    },
    async setItem(key, value) {
      consumeFailure('write');
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
    getMany: async keys => Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    removeMany: async keys => keys.forEach(key => entries.delete(key)),
    getAllKeys: async () => [...entries.keys()],
  };
}
