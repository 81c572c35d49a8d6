import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createTestAccount } from '../../../../dev/testing/accounts';
import { callAs } from '../../../../dev/testing/calls';
import { closeTestClients, createTestClient } from '../../../../dev/testing/clients';
import { loadFunctionParameters } from '../../../../dev/testing/functionParameters';
import { MEDIA_DIRECTORY, scanStoredData } from '../../../../dev/testing/scanStoredData';
import { sendQueueItem } from '../../../../src/db/queueTransport';
import { buildSessionCreation } from '../../../../src/db/sessions';
import { buildUserUpdate } from '../../../../src/db/users';
import { createProfileCallable } from '../../../../src/domain/account/profile';
import { usersCollection } from '../../../../src/domain/account/user';
import { buildQueuedCall } from '../../../../src/domain/offline/writes';
import { savePlansCallable } from '../../../../src/domain/training/staffPlans';
import { getAdminAuth, getDatabase, readRecord } from '../../core/firebase';
import { deleteAccountHandler } from '../deletion';
import { createPopulatedAcademy, sessionDetails } from './deletionFixture';

jest.mock('firebase-functions/logger');

const confirmation = { isConfirmed: true };
const readFields = async documentPath => (await getDatabase().doc(documentPath).get()).data();

beforeAll(loadFunctionParameters);
afterAll(closeTestClients);

/** Sends what a phone could have queued before the deletion. Each item may be refused. */
function replayQueue(client, userId, groupId) {
  const plans = [{ planId: 'latePlan', ...sessionDetails }];
  const requests = [
    buildUserUpdate(userId, { displayName: 'Restored' }),
    buildSessionCreation(userId, `${userId}_late`, sessionDetails, false),
    { writes: [], call: buildQueuedCall(savePlansCallable, { target: { groupId }, plans }) },
  ];
  const profile = {
    role: 'coach',
    displayName: 'Restored',
    birthYear: null,
    handedness: null,
    rating: null,
    timeZone: 'UTC',
  };
  return Promise.allSettled([
    callAs({ id: userId }, createProfileCallable, profile),
    ...requests.map(request =>
      sendQueueItem(client, userId, { ...request, updatedAt: Date.now() }),
    ),
  ]);
}

test('deleting a player, parent, coach and director leaves no trace and spares the others', async () => {
  const { academyId, groupId, accounts, callServer } = await createPopulatedAcademy();
  const { player, teammate, parent, director } = accounts;
  const deleteAccount = actor => callServer(actor, 'deleteAccount', confirmation);
  async function expectCompleteDeletion(actor) {
    const { id, email } = accounts[actor];
    const secondPhone = await createTestClient(accounts[actor]);
    await Promise.all([deleteAccount(actor), deleteAccount(actor)]);
    await replayQueue(secondPhone, id, groupId);
    const scan = await scanStoredData();
    expect(scan.findPaths(id)).toEqual([]);
    await expect(getAdminAuth().getUserByEmail(email)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
    return scan;
  }
  // Readiness is derived, so a trigger can still add or remove one of its documents.
  const teammatePaths = (await scanStoredData())
    .findPaths(teammate.id)
    .filter(storedPath => !storedPath.includes(parent.id) && !storedPath.startsWith('readiness/'));
  expect(teammatePaths.length).toBeGreaterThan(20);

  await expect(deleteAccount('director')).rejects.toMatchObject({
    details: { reason: 'handoverRequired' },
  });
  expect((await readRecord(usersCollection, director.id)).isDeleting).toBe(false);

  // The media server answers 500 for a key that is a directory, which interrupts the deletion.
  const clipPath = path.join(MEDIA_DIRECTORY, `clips/${player.id}_own`);
  rmSync(clipPath);
  mkdirSync(clipPath);
  await expect(deleteAccount('player')).rejects.toMatchObject({ code: 'internal' });
  expect((await readRecord(usersCollection, player.id)).isDeleting).toBe(true);
  rmSync(clipPath, { recursive: true });
  writeFileSync(clipPath, 'clip');

  await expectCompleteDeletion('player');
  await expectCompleteDeletion('parent');
  const coachScan = await expectCompleteDeletion('coach');

  expect(coachScan.findPaths(teammate.id)).toEqual(expect.arrayContaining(teammatePaths));
  expect(await readFields(`videos/${teammate.id}_filmed`)).toMatchObject({ ownerId: teammate.id });
  expect(await readFields(`sessions/${teammate.id}_plan`)).toMatchObject({
    plannedBy: null,
    rpe: 5,
  });
  expect(await readFields(`injuryAlerts/${teammate.id}_record`)).toMatchObject({ raisedBy: null });
  expect(await readFields(`groupAssessments/${groupId}_assessment`)).toMatchObject({
    coachId: null,
    scores: { [teammate.id]: { serve: 7 } },
  });

  await callServer('teammate', 'leaveAcademy');
  const directorScan = await expectCompleteDeletion('director');
  expect(directorScan.findPaths(academyId)).toEqual([]);
}, 180_000);

test('deletion needs a sign-in from the last 5 minutes, and resuming it does not', async () => {
  const deleteWithOldToken = ({ id }) =>
    deleteAccountHandler.handleCall(confirmation, {
      auth: { uid: id, token: { auth_time: Date.now() / 1000 - 360 } },
    });
  const activeAccount = await createTestAccount('parent');
  await expect(deleteWithOldToken(activeAccount)).rejects.toMatchObject({
    details: { reason: 'recentSignInRequired' },
  });
  expect((await readRecord(usersCollection, activeAccount.id)).isDeleting).toBe(false);

  const interruptedAccount = await createTestAccount('parent', { isDeleting: true });
  await deleteWithOldToken(interruptedAccount);
  expect(await readRecord(usersCollection, interruptedAccount.id)).toBeNull();
});
