import { AppError } from '../../domain/common/errors';
import { openAccountStore } from '../../store/accountStore';
import { createFakeStorage } from '../../test-utils/fakeStorage';
import { createWriteQueue } from '../writeQueue';

const buildRequest = (id, options = {}) => ({
  label: id,
  writes: [{ kind: 'set', collectionName: 'logs', id, fields: {} }],
  ...options,
});

async function createQueue(options = {}) {
  const store = await openAccountStore(createFakeStorage(), 'ana');
  const sentItems = [];
  const failureKinds = {};
  const queue = createWriteQueue({
    store,
    async sendItem(item) {
      if (failureKinds[item.label]) {
        throw new AppError(failureKinds[item.label], 'Injected failure');
      }
      sentItems.push(item);
    },
    onAcknowledged() {},
    getKnownUpdatedAt: () => 0,
    ...options,
  });
  return {
    ...queue,
    store,
    failureKinds,
    sentItems,
    listSentLabels: () => sentItems.map(({ label }) => label),
  };
}

beforeEach(() => jest.useFakeTimers());

test('an unreachable item holds the queue and is retried by itself, in order', async () => {
  const queue = await createQueue();
  queue.failureKinds.first = 'unreachable';
  await Promise.all(['first', 'second'].map(id => queue.enqueueWrite(buildRequest(id))));
  await queue.replayItems();
  expect(queue.listSentLabels()).toEqual([]);
  delete queue.failureKinds.first;
  await jest.advanceTimersByTimeAsync(60_000);
  expect(queue.listSentLabels()).toEqual(['first', 'second']);
});

test('an item that fails on a reachable server holds only its dependents', async () => {
  const queue = await createQueue();
  queue.failureKinds.video = 'failed';
  await queue.enqueueWrite(buildRequest('video'));
  await queue.enqueueWrite(buildRequest('comment', { dependencyPaths: ['logs/video'] }));
  await queue.enqueueWrite(buildRequest('comment', { label: 'comment edit' }));
  await queue.enqueueWrite(buildRequest('drink'));
  await queue.replayItems();
  expect(queue.listSentLabels()).toEqual(['drink']);
  delete queue.failureKinds.video;
  await queue.replayItems();
  expect(queue.listSentLabels()).toEqual(['drink', 'video', 'comment', 'comment edit']);
});

test('an edit is newer than the version it edits when the device clock is behind', async () => {
  const knownUpdatedAt = Date.now() + 3_600_000;
  const queue = await createQueue({ getKnownUpdatedAt: () => knownUpdatedAt });
  await queue.enqueueWrite(buildRequest('log'));
  await queue.replayItems();
  expect(queue.sentItems[0].updatedAt).toBe(knownUpdatedAt + 1);
});

test('a write past the entry size limit is rejected and the queue is kept', async () => {
  const queue = await createQueue();
  queue.failureKinds.first = 'unreachable';
  await queue.enqueueWrite(buildRequest('first'));
  await expect(
    queue.enqueueWrite(buildRequest('large', { label: '界'.repeat(340_000) })),
  ).rejects.toThrow('exceeds 1000000 bytes');
  expect(queue.store.getState().writeQueue.items).toMatchObject([{ label: 'first' }]);
});
