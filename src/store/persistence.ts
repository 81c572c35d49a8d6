import type { Reducer } from '@reduxjs/toolkit';
import { type PersistedState, persistReducer } from 'redux-persist';
import { waitForDelay } from '../domain/common/async';
import type { KeyValueStorage } from '../domain/offline/storage';

type StoredFields = Record<string, unknown>;

/** The migration at index `n` converts format version `n + 1` to `n + 2`. */
export type Migration = (fields: StoredFields) => StoredFields;

interface PersistenceOptions {
  storage: KeyValueStorage;
  key: string;
  migrations: readonly Migration[];
  onWriteError(error: Error): void;
}

const MAX_READ_RETRY_DELAY_MS = 2000;

function migrateStoredText(text: string, migrations: readonly Migration[]): PersistedState {
  const entries = Object.entries<string>(JSON.parse(text)).map(([name, value]) => [
    name,
    JSON.parse(value),
  ]);
  const { _persist, ...fields } = Object.fromEntries(entries);
  if (!(_persist.version >= 1 && _persist.version <= migrations.length + 1)) {
    throw new Error(`Stored version ${_persist.version} is outside 1 to ${migrations.length + 1}`);
  }
  const migratedFields = migrations
    .slice(_persist.version - 1)
    .reduce<StoredFields>((current, migrate) => migrate(current), fields);
  return { ...migratedFields, _persist };
}

/**
 * Never rejects, because redux-persist overwrites the entry after a rejected read. A storage error
 * is retried, and unreadable text is copied to a backup key before the slice starts empty.
 */
async function readStoredState({
  storage,
  key,
  migrations,
}: PersistenceOptions): Promise<PersistedState> {
  for (
    let retryDelayMs = 10;
    ;
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_READ_RETRY_DELAY_MS)
  ) {
    try {
      const text = await storage.getItem(key);
      if (text === null) {
        return undefined;
      }
      try {
        return migrateStoredText(text, migrations);
      } catch {
        await storage.setItem(`${key}:backup:${Date.now()}`, text);
        return undefined;
      }
    } catch {
      await waitForDelay(retryDelayMs);
    }
  }
}

export function createPersistedReducer<State>(
  reducer: Reducer<State>,
  options: PersistenceOptions,
): Reducer<State> {
  return persistReducer(
    {
      key: options.key,
      keyPrefix: '',
      storage: options.storage,
      version: options.migrations.length + 1,
      // The default timeout of 5 s rehydrates the initial state over a slow read.
      timeout: 0,
      getStoredState: () => readStoredState(options),
      writeFailHandler: options.onWriteError,
    },
    reducer,
  ) as unknown as Reducer<State>;
}
