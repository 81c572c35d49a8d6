import { QueryClient } from '@tanstack/react-query';
import { buildSessionCreation, buildSessionsQuery } from '../../db/sessions';
import { AppError } from '../../domain/common/errors';
import { createFakeStorage } from '../../test-utils/fakeStorage';
import { createLiveQueries } from '../liveQueries';
import { getRecordsKey, openRecordCache } from '../recordCache';

const spec = buildSessionsQuery('ana', { cacheName: 'recent', startDate: '2027-01-01' });
const record = { id: 'ana_1', playerId: 'ana', date: '2027-01-05' };

async function createHarness(storage = createFakeStorage()) {
  const cache = await openRecordCache(
    storage,
    'coach',
    new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } }),
  );
  const harness = {
    storage,
    cache,
    observers: new Set(),
    connection: null,
    getResult: () => cache.getResult(getRecordsKey(spec)),
  };
  harness.queries = createLiveQueries({
    cache,
    listen(_spec, observer) {
      harness.observers.add(observer);
      return () => harness.observers.delete(observer);
    },
    isOnline: () => true,
    onConnectionChange: connection => (harness.connection = connection),
  });
  return harness;
}

async function createLoadedHarness() {
  const harness = await createHarness();
  harness.unsubscribe = harness.queries.subscribeToQuery(spec);
  harness.observers.forEach(observer => observer.onRecords([record]));
  await jest.advanceTimersByTimeAsync(1000);
  return harness;
}

beforeEach(() => jest.useFakeTimers());

test('an answer from the memory cache leaves the result unknown until it is unreachable', async () => {
  const harness = await createHarness();
  harness.queries.subscribeToQuery(spec);
  harness.observers.forEach(observer => observer.onDisconnect());
  expect(harness.getResult()).toMatchObject({ syncedAt: null, failure: null });
  jest.advanceTimersByTime(10_000);
  expect(harness.getResult()).toMatchObject({ syncedAt: null, failure: 'unreachable' });
  expect(harness.connection).toEqual({ isDisconnected: true, savedAt: null });
});

test('a restart opens the stored result, including an acknowledged write', async () => {
  const { storage, cache } = await createLoadedHarness();
  cache.applyItem({
    ...buildSessionCreation(
      'ana',
      'ana_2',
      { date: '2027-01-06', type: 'gym', startTime: null, durationMin: 30, rpe: 3 },
      false,
    ),
    updatedAt: 1,
  });
  expect((await createHarness(storage)).getResult().records).toMatchObject([
    record,
    { id: 'ana_2', load: 90 },
  ]);
});

test.each([
  [30, 1],
  [60, 0],
])('with maxPersistedLimit 30, limit %i stores %i entries', async (limit, expectedCount) => {
  const { cache, storage } = await createHarness();
  cache.updateResult({ ...spec, limit, maxPersistedLimit: 30 }, { records: [record], syncedAt: 1 });
  await jest.advanceTimersByTimeAsync(1000);
  expect(storage.entries.size).toBe(expectedCount);
});

test('screens share one listener, which ends after it has been idle', async () => {
  const { queries, observers, unsubscribe } = await createLoadedHarness();
  const [firstObserver] = observers;
  unsubscribe();
  queries.subscribeToQuery(spec)();
  expect([...observers]).toEqual([firstObserver]);
  jest.runAllTimers();
  expect(observers.size).toBe(0);
});

test.each([
  [
    'the player leaves the viewable list',
    ({ queries }) => queries.retainPlayers(new Set(['coach'])),
  ],
  [
    'the server refuses the listener',
    ({ observers }) =>
      observers.forEach(observer => observer.onError(new AppError('refused', 'denied'))),
  ],
])('cached data is erased when %s', async (_title, revokeAccess) => {
  const harness = await createLoadedHarness();
  expect(harness.storage.entries.size).toBe(1);
  revokeAccess(harness);
  await jest.advanceTimersByTimeAsync(1000);
  expect(harness.getResult().records).toEqual([]);
  expect(harness.storage.entries.size).toBe(0);
});

test('a result above the entry limit is stored in parts and restored only whole', async () => {
  const { storage, observers } = await createLoadedHarness();
  const records = Array.from({ length: 900 }, (_, index) => ({
    id: `${index}`,
    text: 'x'.repeat(2000),
  }));
  for (const recordCount of [900, 500]) {
    observers.forEach(observer => observer.onRecords(records.slice(0, recordCount)));
    await jest.advanceTimersByTimeAsync(5000);
    expect((await createHarness(storage)).getResult().records).toEqual(
      records.slice(0, recordCount),
    );
  }
  storage.entries.delete([...storage.entries.keys()].at(-1));
  expect((await createHarness(storage)).getResult()).toBeUndefined();
  expect(storage.entries.size).toBe(0);
});
