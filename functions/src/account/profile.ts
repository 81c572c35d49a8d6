import type { Transaction } from 'firebase-admin/firestore';
import {
  type GuardianApprovalFields,
  guardianApprovalsCollection,
  needsGuardianApproval,
} from '../../../src/domain/account/guardianApproval';
import {
  changeBirthYearCallable,
  createProfileCallable,
  getBirthYearRange,
} from '../../../src/domain/account/profile';
import { buildNewUser, usersCollection } from '../../../src/domain/account/user';
import { toZonedDateKey } from '../../../src/domain/common/dates';
import {
  buildInitialSummary,
  playerSummariesCollection,
} from '../../../src/domain/players/summary';
import { syncClaims } from '../academy/claims';
import { createCallError } from '../core/errors';
import { getDatabase, getDocumentRef, readRecord } from '../core/firebase';
import { createSignedInHandler, createUserHandler } from '../core/handlers';
import { requireActiveAccount } from './authAccounts';

/** Rejects a birth year that is out of range, and reports whether it needs a guardian's approval. */
async function checkBirthYear(
  { id, birthYear, timeZone }: { id: string; birthYear: number; timeZone: string },
  transaction?: Transaction,
): Promise<{ isApprovalRequired: boolean }> {
  const today = toZonedDateKey(Date.now(), timeZone);
  const { min, max, message } = getBirthYearRange(today);
  if (birthYear < min || birthYear > max) {
    throw createCallError('invalid-argument', 'invalidInput:birthYear', message);
  }
  const stored = await readRecord(guardianApprovalsCollection, id, transaction);
  return { isApprovalRequired: needsGuardianApproval(birthYear, today, stored) };
}

/** Sets the role once. A later call changes nothing. */
export const createProfileHandler = createSignedInHandler(
  createProfileCallable,
  async (profile, { uid }) => {
    await requireActiveAccount(uid);
    const userRef = getDocumentRef(usersCollection, uid);
    const { birthYear, timeZone } = profile;
    const hasUser = await getDatabase().runTransaction(async transaction => {
      if ((await transaction.get(userRef)).exists) {
        return true;
      }
      if (
        birthYear !== null &&
        (await checkBirthYear({ id: uid, birthYear, timeZone }, transaction)).isApprovalRequired
      ) {
        transaction.set(getDocumentRef(guardianApprovalsCollection, uid), {
          approval: null,
        } satisfies GuardianApprovalFields);
        return false;
      }
      const user = buildNewUser(profile, Date.now());
      transaction.create(userRef, user);
      if (user.role === 'player') {
        transaction.set(
          getDocumentRef(playerSummariesCollection, uid),
          buildInitialSummary(uid, user),
        );
      }
      return true;
    });
    if (hasUser) {
      await syncClaims(uid);
    }
    return { isApprovalRequired: !hasUser };
  },
);

export const changeBirthYearHandler = createUserHandler(
  changeBirthYearCallable,
  ['player'],
  async ({ birthYear }, user) => {
    const result = await checkBirthYear({ ...user, birthYear });
    if (!result.isApprovalRequired) {
      await getDocumentRef(usersCollection, user.id).update({ birthYear });
    }
    return result;
  },
);
