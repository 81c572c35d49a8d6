import { buildWatchSamples, generateWatchDays } from '../../../../dev/health/watchSamples';
import { buildBiometricDaysQuery } from '../../../db/biometricDays';
import { overlayWrites } from '../../../domain/offline/query';
import { syncHealth } from '../healthSync';
import { removeStoreOwner, setStoreOwner } from '../storeOwner';

const TODAY = '2027-01-10';

async function createDevice(ownerId = 'ana') {
  const entries = new Map();
  const storage = {
    getItem: async key => entries.get(key) ?? null,
    setItem: async (key, value) => entries.set(key, value),
    removeItem: async key => entries.delete(key),
  };
  await setStoreOwner(storage, ownerId);
  const watchDays = generateWatchDays('rested', TODAY);
  const source = {
    hrvMethod: 'rmssd',
    getAvailability: jest.fn(async () => 'available'),
    listDeniedMetrics: jest.fn(async () => []),
    readSamples: jest.fn(async metric =>
      watchDays.flatMap(buildWatchSamples).filter(({ type }) => type === metric),
    ),
  };
  const items = [];
  const listStoredDays = () =>
    overlayWrites(buildBiometricDaysQuery('ana', '2026-01-01', 'test'), [], items);
  const runSync = (storedDays = listStoredDays()) =>
    syncHealth({
      playerId: 'ana',
      source,
      storage,
      storedDays,
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      enqueueWrite: async request => items.push({ ...request, updatedAt: items.length + 1 }),
    });
  return { storage, source, watchDays, items, listStoredDays, runSync };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T20:00`) });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

test('queues a first sync as one request with one trigger document, and a repeat as none', async () => {
  const { items, watchDays, listStoredDays, runSync } = await createDevice();
  expect(await runSync()).toMatchObject({ state: 'connected', changedDayCount: 30 });
  expect(await runSync()).toMatchObject({ state: 'connected', changedDayCount: 0 });
  expect(items).toHaveLength(1);
  expect(items[0].writes.slice(30)).toMatchObject([
    { collectionName: 'healthSyncs', id: 'ana', fields: { earliestChangedDate: '2026-12-12' } },
  ]);
  expect(listStoredDays()).toMatchObject(watchDays.slice(-30));
});

test('triggers no recompute for new steps', async () => {
  const { items, watchDays, runSync } = await createDevice();
  await runSync();
  watchDays.at(-1).steps += 100;
  await runSync();
  expect(items[1].writes).toMatchObject([{ kind: 'update', id: `ana_${TODAY}` }]);
});

test('reads nothing while the stored days are unknown', async () => {
  const { source, runSync } = await createDevice();
  expect(await runSync(null)).toMatchObject({ state: 'connected', changedDayCount: null });
  expect(source.readSamples).not.toHaveBeenCalled();
});

test('reads nothing for an account that did not connect the store', async () => {
  const { source, storage, runSync } = await createDevice('sibling');
  await removeStoreOwner(storage, 'ana');
  expect(await runSync()).toMatchObject({ state: 'otherAccount', isOwner: false });
  await removeStoreOwner(storage, 'sibling');
  expect(await runSync()).toMatchObject({ state: 'notConnected', isOwner: false });
  expect(source.readSamples).not.toHaveBeenCalled();
});

test('writes nothing if the player disconnects during the read', async () => {
  const { source, storage, items, runSync } = await createDevice();
  source.readSamples.mockImplementationOnce(() => removeStoreOwner(storage, 'ana').then(() => []));
  expect(await runSync()).toMatchObject({ state: 'notConnected' });
  expect(items).toEqual([]);
});

test('queries only the permitted metrics, once each', async () => {
  const { source, runSync } = await createDevice();
  source.listDeniedMetrics.mockResolvedValue(['hrv', 'restingHr', 'vo2Max', 'activeKcal']);
  expect(await runSync()).toMatchObject({ state: 'connected', changedDayCount: 30 });
  expect(source.readSamples.mock.calls.map(([metric]) => metric)).toEqual(['sleep', 'steps']);
});

test.each([
  ['rejects', () => Promise.reject(new Error('Rate limited'))],
  ['never answers', () => new Promise(() => {})],
])('stores the other metrics and erases nothing when the sleep query %s', async (_, readSleep) => {
  const { source, watchDays, listStoredDays, runSync } = await createDevice();
  await runSync();
  watchDays.at(-1).restingHr += 5;
  source.readSamples.mockImplementationOnce(readSleep);
  const pendingStatus = runSync();
  await jest.advanceTimersByTimeAsync(30_000);
  expect(await pendingStatus).toMatchObject({ state: 'failed', isOwner: true });
  expect(listStoredDays()).toMatchObject(watchDays.slice(-30));
});

test('reports an empty store, a missing store and a failed permission check', async () => {
  const { source, runSync } = await createDevice();
  source.readSamples.mockResolvedValue([]);
  expect(await runSync()).toMatchObject({ state: 'noData' });
  source.listDeniedMetrics.mockRejectedValue(new Error('SERVICE_UNAVAILABLE'));
  expect(await runSync()).toMatchObject({ state: 'failed', isOwner: true });
  source.getAvailability.mockResolvedValue('needsInstall');
  expect(await runSync()).toMatchObject({ state: 'needsInstall', isOwner: true });
});
