import type { Transaction } from 'firebase-admin/firestore';
import { INVITE_CODE_LENGTH } from '../../../src/domain/academy/codes';
import {
  academiesCollection,
  coachRequestsCollection,
  createAcademyCallable,
  inviteCodesCollection,
  renameAcademyCallable,
  replaceInviteCodeCallable,
} from '../../../src/domain/academy/membership';
import { createRefusal } from '../core/errors';
import { getCollectionRef, getDatabase, getDocumentRef, readRecord } from '../core/firebase';
import { createUserHandler } from '../core/handlers';
import { requireActiveUser, requireDirector } from './callerChecks';
import { syncClaims } from './claims';
import { writeMembership } from './joining';
import { generateUnusedCode, readAcademyRecords } from './records';

async function createInviteCode(academyId: string, transaction: Transaction): Promise<void> {
  const code = await generateUnusedCode(inviteCodesCollection, INVITE_CODE_LENGTH, transaction);
  transaction.create(getDocumentRef(inviteCodesCollection, code), { academyId });
}

export const createAcademyHandler = createUserHandler(
  createAcademyCallable,
  ['director'],
  async ({ name }, { id: userId }) => {
    await getDatabase().runTransaction(async transaction => {
      const user = await requireActiveUser(userId, transaction);
      if (user.academyId) {
        const academy = await readRecord(academiesCollection, user.academyId, transaction);
        if (academy?.name !== name) {
          throw createRefusal('alreadyMember', 'You already have an academy.');
        }
        return;
      }
      const reference = getCollectionRef(academiesCollection).doc();
      await createInviteCode(reference.id, transaction);
      transaction.create(reference, { name, directorId: userId, successorId: null });
      writeMembership(user, reference.id, transaction);
    });
    await syncClaims(userId);
    return {};
  },
);

export const renameAcademyHandler = createUserHandler(
  renameAcademyCallable,
  ['director'],
  ({ name }, user) =>
    getDatabase().runTransaction(async transaction => {
      const academy = await requireDirector(user.id, transaction);
      for (const { id } of await readAcademyRecords(
        coachRequestsCollection,
        academy.id,
        transaction,
      )) {
        transaction.update(getDocumentRef(coachRequestsCollection, id), { academyName: name });
      }
      transaction.update(getDocumentRef(academiesCollection, academy.id), { name });
      return {};
    }),
);

export const replaceInviteCodeHandler = createUserHandler(
  replaceInviteCodeCallable,
  ['director'],
  (_, user) =>
    getDatabase().runTransaction(async transaction => {
      const academy = await requireDirector(user.id, transaction);
      const oldCodes = await readAcademyRecords(inviteCodesCollection, academy.id, transaction);
      await createInviteCode(academy.id, transaction);
      oldCodes.forEach(({ id }) => transaction.delete(getDocumentRef(inviteCodesCollection, id)));
      return {};
    }),
);
