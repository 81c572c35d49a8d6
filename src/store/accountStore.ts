import { configureStore, type Reducer, type Store } from '@reduxjs/toolkit';
import { type Persistor, persistStore } from 'redux-persist';
import { AppError } from '../domain/common/errors';
import { getAccountKeyPrefix, type KeyValueStorage } from '../domain/offline/storage';
import { connectionSlice, type ConnectionState } from './connectionSlice';
import { MIGRATIONS } from './migrations';
import { createPersistedReducer } from './persistence';
import { preferencesSlice, type PreferencesState } from './preferencesSlice';
import { uploadProgressSlice, type UploadProgressState } from './uploadProgressSlice';
import { uploadsSlice, type UploadsState } from './uploadsSlice';
import { writeQueueSlice, type WriteQueueState } from './writeQueueSlice';

export interface AccountState {
  writeQueue: WriteQueueState;
  preferences: PreferencesState;
  uploads: UploadsState;
  uploadProgress: UploadProgressState;
  connection: ConnectionState;
}

export interface AccountStore extends Store<AccountState> {
  /** Resolves when the current state is on disk, and rejects if a write failed. */
  flushState(): Promise<void>;
  /** Stops persisting, so that a late action cannot overwrite a newer store of the same account. */
  closeStore(): Promise<void>;
}

/** Resolves when the state stored for `userId` is loaded. */
export async function openAccountStore(
  storage: KeyValueStorage,
  userId: string,
): Promise<AccountStore> {
  let writeErrorCount = 0;
  const persistSlice = <State>(slice: {
    name: keyof typeof MIGRATIONS;
    reducer: Reducer<State>;
  }): Reducer<State> =>
    createPersistedReducer(slice.reducer, {
      storage,
      key: getAccountKeyPrefix(userId) + slice.name,
      migrations: MIGRATIONS[slice.name],
      onWriteError: () => (writeErrorCount += 1),
    });

  const reducer = {
    writeQueue: persistSlice(writeQueueSlice),
    preferences: persistSlice(preferencesSlice),
    uploads: persistSlice(uploadsSlice),
    uploadProgress: uploadProgressSlice.reducer,
    connection: connectionSlice.reducer,
  };
  const store = configureStore({
    reducer,
    // The actions of redux-persist carry functions.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
  });
  const persistor = await new Promise<Persistor>(resolve => {
    const loadingPersistor: Persistor = persistStore(store, null, () => resolve(loadingPersistor));
  });

  return {
    ...store,
    async flushState() {
      const previousErrorCount = writeErrorCount;
      await persistor.flush();
      if (writeErrorCount !== previousErrorCount) {
        throw new AppError('failed', `Storage write failed for userId ${userId}`, {
          userMessage: "Couldn't save on this phone. Free some storage space and try again.",
        });
      }
    },
    async closeStore() {
      persistor.pause();
      await persistor.flush();
    },
  };
}
