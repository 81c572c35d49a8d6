import { createSeededRandom } from '../../../dev/random';
import { AppError } from '../../domain/common/errors';
import { getWritePath, isWriteApplicable } from '../../domain/offline/writes';
import { openAccountStore } from '../../store/accountStore';
import { createFakeStorage } from '../../test-utils/fakeStorage';
import { createWriteQueue } from '../writeQueue';

const SCHEDULE_COUNT = 1000;
const STEP_COUNT = 25;
const USER_IDS = ['ana', 'ben'];
const OUTCOMES = [
  'acknowledged',
  'acknowledged',
  'unreachable',
  'unauthenticated',
  'failed',
  'lostReply',
  'lateCommit',
];

/** Runs one schedule and returns what the user was told, what the server applied and the fault counts. */
async function runSchedule(seed, eventCounts) {
  const random = createSeededRandom(seed);
  const countEvent = name => (eventCounts[name] = (eventCounts[name] ?? 0) + 1);
  const documents = new Map();
  const savedEdits = [];
  const appliedEdits = [];
  const lateItems = [];
  let storage = createFakeStorage();
  let isServerHealthy = false;

  function applyItem(userId, { writes: [write], updatedAt }) {
    if (
      !write.fields.isRefused &&
      isWriteApplicable(write, updatedAt, documents.get(getWritePath(write)))
    ) {
      documents.set(getWritePath(write), { updatedAt });
      appliedEdits.push({ ...write.fields, userId });
    }
  }

  async function sendItem(userId, item) {
    const outcome = isServerHealthy ? 'acknowledged' : random.pickItem(OUTCOMES);
    countEvent(outcome);
    await new Promise(resolve => setTimeout(resolve, random.nextInteger(0, 40)));
    if (outcome === 'lateCommit') {
      lateItems.push([userId, item]);
    } else if (outcome === 'acknowledged' || outcome === 'lostReply') {
      applyItem(userId, item);
    }
    if (outcome !== 'acknowledged') {
      throw new AppError(
        ['lostReply', 'lateCommit'].includes(outcome) ? 'unreachable' : outcome,
        outcome,
      );
    }
    if (item.writes[0].fields.isRefused) {
      throw new AppError('refused', 'refused');
    }
  }

  async function openDevice(userId) {
    storage.failureCounts.read = random.nextInteger(0, 2);
    const [store] = await Promise.all([
      openAccountStore(storage, userId),
      jest.advanceTimersByTimeAsync(40),
    ]);
    const queue = createWriteQueue({
      store,
      sendItem: item => sendItem(userId, item),
      onAcknowledged() {},
      getKnownUpdatedAt: () => 0,
    });
    void queue.replayItems();
    return { userId, store, queue };
  }

  let device = await openDevice(USER_IDS[0]);
  async function switchAccount(userId) {
    device.queue.stopReplay();
    await device.store.closeStore();
    device = await openDevice(userId);
  }
  const actions = {
    async write(sequence) {
      const id = `${device.userId}_${random.nextInteger(0, 2)}`;
      const fields = { id, sequence, isRefused: random.nextFloat() < 0.15 };
      storage.failureCounts.write = Number(random.nextFloat() < 0.1);
      await device.queue
        .enqueueWrite({
          label: String(sequence),
          writes: [{ kind: 'set', collectionName: 'logs', id, fields }],
        })
        .then(
          () => savedEdits.push({ ...fields, userId: device.userId }),
          () => countEvent('diskFull'),
        );
    },
    async restart() {
      // The process is killed without a flush, so the next one sees only what is on disk now.
      device.queue.stopReplay();
      storage = createFakeStorage(storage.entries);
      device = await openDevice(device.userId);
    },
    switchAccount: () => switchAccount(random.pickItem(USER_IDS)),
    advanceTime: () => jest.advanceTimersByTimeAsync(random.pickItem([10, 50, 3000])),
    rewindClock: () => jest.setSystemTime(Date.now() - 60_000),
    deliverLateCommit: () => lateItems.length > 0 && applyItem(...lateItems.pop()),
  };

  for (let sequence = 0; sequence < STEP_COUNT; sequence += 1) {
    await actions[
      random.pickItem([...Object.keys(actions), 'write', 'write', 'write', 'advanceTime'])
    ](sequence);
  }

  isServerHealthy = true;
  const finalStates = [];
  for (const userId of USER_IDS) {
    await switchAccount(userId);
    await jest.runAllTimersAsync();
    finalStates.push(device.store.getState().writeQueue);
  }
  lateItems.forEach(lateItem => applyItem(...lateItem));
  return { savedEdits, appliedEdits, finalStates };
}

const sortByDocument = edits => edits.toSorted((left, right) => left.id.localeCompare(right.id));

beforeAll(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 7) });
  // redux-persist logs each injected write failure.
  jest.spyOn(console, 'error').mockImplementation();
});

test(`no saved write is lost, doubled, reordered or sent as another user in ${SCHEDULE_COUNT} schedules`, async () => {
  const eventCounts = {};
  for (let seed = 0; seed < SCHEDULE_COUNT; seed += 1) {
    const { savedEdits, appliedEdits, finalStates } = await runSchedule(seed, eventCounts);
    expect({
      seed,
      appliedEdits: sortByDocument(appliedEdits),
      refusedSequences: finalStates
        .flatMap(({ refusals }) => refusals.map(({ label }) => Number(label)))
        .sort((left, right) => left - right),
      unsentItems: finalStates.flatMap(({ items }) => items),
    }).toEqual({
      seed,
      appliedEdits: sortByDocument(savedEdits.filter(({ isRefused }) => !isRefused)),
      refusedSequences: savedEdits
        .filter(({ isRefused }) => isRefused)
        .map(({ sequence }) => sequence),
      unsentItems: [],
    });
  }
  for (const name of [...OUTCOMES, 'diskFull']) {
    expect(eventCounts[name]).toBeGreaterThan(500);
  }
}, 240_000);
