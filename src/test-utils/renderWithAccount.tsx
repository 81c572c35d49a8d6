import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { AuthContext } from '../context/AuthContext';
import { ServicesContext } from '../context/ServicesContext';
import { AppError } from '../domain/common/errors';
import { openAccountStore } from '../store/accountStore';
import { connectionSlice } from '../store/connectionSlice';
import { createLiveQueries } from '../sync/liveQueries';
import { openRecordCache } from '../sync/recordCache';
import { createWriteQueue } from '../sync/writeQueue';
import { createFakeStorage } from './fakeStorage';

export const TEST_USER_ID = 'ana';

/** Renders `element` over the real store, cache and queue. The test plays the server through the result. */
export async function renderWithAccount(element: ReactElement) {
  const storage = createFakeStorage();
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const store = await openAccountStore(storage, TEST_USER_ID);
  const cache = await openRecordCache(storage, TEST_USER_ID, queryClient);
  const observersByCollection = new Map();
  const sendItem = jest
    .fn()
    .mockRejectedValue(new AppError('unreachable', 'sendItem has no mocked result'));
  const liveQueries = createLiveQueries({
    cache,
    listen(spec, observer) {
      observersByCollection.set(spec.collection.name, observer);
      return () => observersByCollection.delete(spec.collection.name);
    },
    isOnline: () => onlineManager.isOnline(),
    onConnectionChange: connection =>
      store.dispatch(connectionSlice.actions.setConnection(connection)),
  });
  const writeQueue = createWriteQueue({
    store,
    sendItem,
    onAcknowledged: cache.applyItem,
    getKnownUpdatedAt: cache.getKnownUpdatedAt,
  });
  const account = {
    userId: TEST_USER_ID,
    store,
    liveQueries,
    writeQueue,
    retrySync: liveQueries.refreshQueries,
  };

  render(
    <ServicesContext value={{ storage, haptics: { triggerFeedback: jest.fn() } }}>
      <AuthContext value={account}>
        <StoreProvider store={store}>
          <QueryClientProvider client={queryClient}>{element}</QueryClientProvider>
        </StoreProvider>
      </AuthContext>
    </ServicesContext>,
  );
  return { ...account, observersByCollection, sendItem };
}
