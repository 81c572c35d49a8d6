import { signInWithEmailAndPassword } from 'firebase/auth';
import { DEMO_PASSWORD } from '../../../dev/config';
import { writeDocuments } from '../../../dev/seed/documents';
import { getStackPorts } from '../../../dev/stack/environment';
import { createTestAccount } from '../../../dev/testing/accounts';
import { closeTestClients, createTestClient } from '../../../dev/testing/clients';
import { startFaultProxy } from '../../../dev/testing/faultProxy';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { readRecords } from '../../../functions/src/core/firebase';
import {
  buildSessionCreation,
  buildSessionDeletion,
  buildSessionsQuery,
  buildSessionUpdate,
} from '../../db/sessions';
import { buildUserQuery } from '../../db/users';
import { sessionsCollection } from '../../domain/training/schemas';
import { createFakeStorage } from '../../test-utils/fakeStorage';
import { openAccountSession } from '../accountSession';
import { getRecordsKey } from '../recordCache';

const details = { date: '2027-01-07', type: 'court', startTime: null, durationMin: 90, rpe: 6 };
let player, proxy, backend, storage, session, record;

const readDurations = async () =>
  (
    await readRecords(sessionsCollection, sessions => sessions.where('playerId', '==', player.id))
  ).map(({ durationMin }) => durationMin);
const getQueueState = (accountSession = session) => accountSession.store.getState().writeQueue;
const enqueueCreation = () =>
  session.writeQueue.enqueueWrite(buildSessionCreation(player.id, record.id, details, false));
const buildEdit = durationMin => buildSessionUpdate(record, { ...details, durationMin }, false);

function drainQueue(accountSession = session) {
  return waitUntil(async () => {
    await accountSession.writeQueue.replayItems();
    expect(getQueueState(accountSession).items).toEqual([]);
  });
}

beforeEach(async () => {
  [player, proxy] = await Promise.all([
    createTestAccount('player'),
    startFaultProxy(getStackPorts().firestore),
  ]);
  backend = await createTestClient(player, { firestore: proxy.port });
  storage = createFakeStorage();
  session = await openAccountSession(backend, storage, player.id);
  record = { ...details, id: `${player.id}_a`, playerId: player.id, sourceId: null };
});

afterEach(async () => {
  await session.closeSession();
  await closeTestClients();
  proxy.stopProxy();
});

test('writes made offline survive a restart with failed storage reads and arrive in order', async () => {
  proxy.isOffline = true;
  await enqueueCreation();
  await session.writeQueue.enqueueWrite(buildEdit(45));
  await session.writeQueue.replayItems();
  const restartedStorage = createFakeStorage(storage.entries);
  await session.closeSession();
  expect(await readDurations()).toEqual([]);

  restartedStorage.failureCounts.read = 5;
  session = await openAccountSession(backend, restartedStorage, player.id);
  proxy.isOffline = false;
  await drainQueue();
  expect(await readDurations()).toEqual([45]);
});

test.each(['lostReply', 'expiredToken'])(
  'a commit that meets %s is applied once and not refused',
  async fault => {
    proxy.commitFaults.push(fault);
    await enqueueCreation();
    await drainQueue();
    expect(proxy.commitFaults).toEqual([]);
    expect(await readDurations()).toEqual([90]);
    expect(getQueueState().refusals).toEqual([]);
  },
);

test('a refused write is dropped with its label and the next one is sent', async () => {
  await session.writeQueue.enqueueWrite(
    buildSessionCreation('teammate', 'teammate_a', details, false),
  );
  await enqueueCreation();
  await drainQueue();
  expect(getQueueState().refusals).toMatchObject([{ label: 'Court session on Thu 7 Jan' }]);
  expect(await readDurations()).toEqual([90]);
});

test("another account's sign-in neither sends nor drops the queue, and erases the cache", async () => {
  const listCacheKeys = () => [...storage.entries.keys()].filter(key => key.includes(':cache:'));
  session.liveQueries.subscribeToQuery(buildUserQuery(player.id));
  await waitUntil(() => expect(listCacheKeys()).toHaveLength(1));
  await signInWithEmailAndPassword(
    backend.auth,
    (await createTestAccount('player')).email,
    DEMO_PASSWORD,
  );
  await enqueueCreation();
  await session.writeQueue.replayItems();
  await session.closeSession('signedOut');
  expect(await readDurations()).toEqual([]);
  expect(listCacheKeys()).toEqual([]);

  await signInWithEmailAndPassword(backend.auth, player.email, DEMO_PASSWORD);
  session = await openAccountSession(backend, storage, player.id);
  await drainQueue();
  expect(await readDurations()).toEqual([90]);
});

test.each([
  ['edit', () => buildEdit(120), [120]],
  ['deletion', () => buildSessionDeletion(record), []],
])(
  "an older offline edit does not undo another phone's %s",
  async (_title, buildNewerRequest, expectedDurations) => {
    await enqueueCreation();
    await drainQueue();
    proxy.isOffline = true;
    await session.writeQueue.enqueueWrite(buildEdit(45));

    const otherSession = await openAccountSession(
      await createTestClient(player),
      createFakeStorage(),
      player.id,
    );
    await otherSession.writeQueue.enqueueWrite(buildNewerRequest());
    await drainQueue(otherSession);
    await otherSession.closeSession();

    proxy.isOffline = false;
    await drainQueue();
    expect(await readDurations()).toEqual(expectedDurations);
    expect(getQueueState().refusals).toEqual([]);
  },
);

test('one malformed document does not blank its list', async () => {
  const consoleWarn = jest.spyOn(console, 'warn').mockImplementation();
  await writeDocuments([
    {
      path: `sessions/${player.id}_bad`,
      fields: { playerId: player.id, date: details.date, rpe: 'hard' },
    },
  ]);
  await enqueueCreation();
  await drainQueue();
  const spec = buildSessionsQuery(player.id, { cacheName: 'recent', startDate: details.date });
  session.liveQueries.subscribeToQuery(spec);
  await waitUntil(() =>
    expect(session.queryClient.getQueryData(getRecordsKey(spec)).records).toMatchObject([
      { id: record.id },
    ]),
  );
  expect(consoleWarn).toHaveBeenCalledWith(expect.stringContaining(`${player.id}_bad`));
  consoleWarn.mockRestore();
});
