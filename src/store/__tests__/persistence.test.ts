import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { createFakeStorage } from '../../test-utils/fakeStorage';
import { openAccountStore } from '../accountStore';
import { createPersistedReducer } from '../persistence';

const QUEUE_KEY = 'account:ana:writeQueue';
// Format version 1 as released. Every later release must open this text.
const VERSION_1_QUEUE = String.raw`{"items":"[{\"id\":\"a\",\"label\":\"Log\",\"updatedAt\":5,\"failureCount\":0,\"writes\":[{\"kind\":\"delete\",\"collectionName\":\"sessions\",\"id\":\"ana_1\",\"fields\":{}}]}]","refusals":"[]","lastUpdatedAt":"5","_persist":"{\"version\":1,\"rehydrated\":true}"}`;

test('a version 1 queue opens whole after failed reads', async () => {
  const storage = createFakeStorage([[QUEUE_KEY, VERSION_1_QUEUE]]);
  storage.failureCounts.read = 6;
  await (await openAccountStore(storage, 'ana')).closeStore();
  const store = await openAccountStore(storage, 'ana');
  expect(store.getState().writeQueue).toMatchObject({
    lastUpdatedAt: 5,
    items: [{ label: 'Log', writes: [{ kind: 'delete', id: 'ana_1' }] }],
  });
});

test.each([
  ['truncated', VERSION_1_QUEUE.slice(0, 40)],
  ['from a newer release', VERSION_1_QUEUE.replace(':1,', ':99,')],
])('text that is %s is backed up before the entry is reused', async (_title, text) => {
  const storage = createFakeStorage([[QUEUE_KEY, text]]);
  storage.failureCounts.write = 1;
  await (await openAccountStore(storage, 'ana')).closeStore();
  expect(
    [...storage.entries]
      .filter(([key]) => key.startsWith(`${QUEUE_KEY}:backup:`))
      .map(([, value]) => value),
  ).toEqual([text]);
});

test('only the migrations after the stored version run, in order', async () => {
  const storage = createFakeStorage([
    ['key', JSON.stringify({ text: '"v2"', _persist: '{"version":2}' })],
  ]);
  const migrations = [2, 3, 4].map(version => ({ text }) => ({ text: `${text} v${version}` }));
  const store = configureStore({
    reducer: createPersistedReducer((state = { text: '' }) => state, {
      storage,
      key: 'key',
      migrations,
    }),
    middleware: () => [],
  });
  await new Promise(resolve => persistStore(store, null, resolve));
  expect(store.getState().text).toBe('v2 v3 v4');
});
