import type { Transaction } from 'firebase-admin/firestore';
import { type Group, groupsCollection, mergeIds } from '../../../src/domain/academy/groups';
import {
  academiesCollection,
  membersCollection,
  transferAcademyCallable,
} from '../../../src/domain/academy/membership';
import { usersCollection } from '../../../src/domain/account/user';
import { createRefusal } from '../core/errors';
import { getDatabase, getDocumentRef, readRecord } from '../core/firebase';
import { createUserHandler } from '../core/handlers';
import { removeFormerStaffFromVideos } from '../video/derivedFields';
import { refreshStaffAccess, writeGroup } from './accessLists';
import { assertIsDirector, requireAcademyStaff, requireActiveUser } from './callerChecks';
import { syncClaims } from './claims';
import { readAcademyRecords } from './records';

/** Records the successor, whom every later access-list write names as the director. */
async function startHandover(
  directorId: string,
  successorId: string,
  transaction: Transaction,
): Promise<Group[]> {
  const academy = await requireAcademyStaff(directorId, transaction);
  const successor = await readRecord(membersCollection, successorId, transaction);
  if (
    successorId === directorId ||
    successor?.academyId !== academy.id ||
    successor.category !== 'staff'
  ) {
    throw createRefusal('coachNotApproved', 'Choose one of your approved coaches.');
  }
  if (academy.directorId === successorId) {
    return [];
  }
  assertIsDirector(academy, directorId);
  if (academy.successorId && academy.successorId !== successorId) {
    throw createRefusal(
      'handoverInProgress',
      'The academy is already being handed to another coach.',
    );
  }
  await requireActiveUser(successorId, transaction);
  const groups = await readAcademyRecords(groupsCollection, academy.id, transaction);
  transaction.update(getDocumentRef(academiesCollection, academy.id), { successorId });
  groups.forEach(group => writeGroup({ ...academy, successorId }, group, transaction));
  return groups;
}

async function finishHandover(
  directorId: string,
  successorId: string,
  transaction: Transaction,
): Promise<void> {
  const academy = await requireAcademyStaff(successorId, transaction);
  if (academy.directorId === directorId && academy.successorId === successorId) {
    transaction.update(getDocumentRef(academiesCollection, academy.id), {
      directorId: successorId,
      successorId: null,
    });
    transaction.update(getDocumentRef(usersCollection, successorId), { role: 'director' });
    transaction.update(getDocumentRef(usersCollection, directorId), { role: 'coach' });
  }
}

/**
 * The summaries of a large academy exceed one transaction. The roles are swapped only after every
 * list is rewritten, so a former director never keeps access and an interrupted call can be repeated.
 */
export const transferAcademyHandler = createUserHandler(
  transferAcademyCallable,
  ['director'],
  async ({ coachId }, user) => {
    const database = getDatabase();
    const groups = await database.runTransaction(transaction =>
      startHandover(user.id, coachId, transaction),
    );
    await refreshStaffAccess(groups);
    await removeFormerStaffFromVideos(mergeIds(...groups.map(({ playerIds }) => playerIds)));
    await database.runTransaction(transaction => finishHandover(user.id, coachId, transaction));
    await Promise.all([user.id, coachId].map(syncClaims));
    return {};
  },
);
