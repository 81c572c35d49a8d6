import type { Transaction } from 'firebase-admin/firestore';
import {
  academiesCollection,
  type Academy,
  answerCoachRequestCallable,
  coachRequestsCollection,
  INITIAL_MEMBER_CATEGORIES,
  inviteCodesCollection,
  joinAcademyCallable,
  membersCollection,
} from '../../../src/domain/academy/membership';
import { type User, usersCollection } from '../../../src/domain/account/user';
import { playerSummariesCollection } from '../../../src/domain/players/summary';
import { createRefusal } from '../core/errors';
import { getAdminAuth, getDatabase, getDocumentRef, readRecord } from '../core/firebase';
import { createUserHandler } from '../core/handlers';
import { requireActiveUser, requireDirector } from './callerChecks';
import { syncClaims } from './claims';
import { limitGuesses } from './guessLimit';
import { countAcademyRecords } from './records';

const MAX_COACH_REQUEST_COUNT = 200;

/** Writes only the user's own documents, so a whole academy can join at once. */
export function writeMembership(
  user: Pick<User, 'id' | 'role' | 'displayName'>,
  academyId: string,
  transaction: Transaction,
): void {
  transaction.set(getDocumentRef(membersCollection, user.id), {
    academyId,
    displayName: user.displayName,
    category: INITIAL_MEMBER_CATEGORIES[user.role],
  });
  transaction.update(getDocumentRef(usersCollection, user.id), { academyId });
  if (user.role === 'player') {
    transaction.update(getDocumentRef(playerSummariesCollection, user.id), { academyId });
  }
}

async function writeCoachRequest(
  coach: User,
  academy: Academy,
  transaction: Transaction,
): Promise<void> {
  const [{ email = '', emailVerified }, requestCount] = await Promise.all([
    getAdminAuth().getUser(coach.id),
    countAcademyRecords(coachRequestsCollection, academy.id),
  ]);
  if (requestCount >= MAX_COACH_REQUEST_COUNT) {
    throw createRefusal(
      'tooManyCoachRequests',
      `${MAX_COACH_REQUEST_COUNT} coaches are already waiting. Ask the director to answer them first.`,
    );
  }
  transaction.set(getDocumentRef(coachRequestsCollection, coach.id), {
    academyId: academy.id,
    academyName: academy.name,
    displayName: coach.displayName,
    email,
    isEmailVerified: emailVerified,
    createdAt: Date.now(),
  });
}

async function redeemInviteCode(
  code: string,
  userId: string,
  transaction: Transaction,
): Promise<Academy> {
  const [user, invite] = await Promise.all([
    requireActiveUser(userId, transaction),
    readRecord(inviteCodesCollection, code, transaction),
  ]);
  const academy = invite && (await readRecord(academiesCollection, invite.academyId, transaction));
  // A new member would block the account deletion of a director who is the last one.
  const director = academy && (await readRecord(usersCollection, academy.directorId, transaction));
  if (!academy || director?.isDeleting) {
    throw createRefusal(
      'wrongCode',
      'No academy has that code. Check it, or ask for the newest one.',
    );
  }
  if (user.academyId) {
    if (user.academyId !== academy.id) {
      throw createRefusal('alreadyMember', 'Leave your current academy before you join another.');
    }
  } else if (user.role === 'coach') {
    await writeCoachRequest(user, academy, transaction);
  } else {
    writeMembership(user, academy.id, transaction);
  }
  return academy;
}

export const joinAcademyHandler = createUserHandler(
  joinAcademyCallable,
  ['player', 'coach', 'parent'],
  async ({ code }, user) => {
    const academy = await limitGuesses(user.id, () =>
      getDatabase().runTransaction(transaction => redeemInviteCode(code, user.id, transaction)),
    );
    await syncClaims(user.id);
    return { academyName: academy.name };
  },
);

export const answerCoachRequestHandler = createUserHandler(
  answerCoachRequestCallable,
  ['director'],
  async ({ coachId, isApproved }, user) => {
    await getDatabase().runTransaction(async transaction => {
      const academy = await requireDirector(user.id, transaction);
      const request = await readRecord(coachRequestsCollection, coachId, transaction);
      if (request?.academyId !== academy.id) {
        const member = await readRecord(membersCollection, coachId, transaction);
        const isMember = member?.academyId === academy.id;
        if (request || isMember !== isApproved) {
          throw createRefusal('noCoachRequest', 'That request was withdrawn or already answered.');
        }
        return;
      }
      if (isApproved) {
        writeMembership(await requireActiveUser(coachId, transaction), academy.id, transaction);
      }
      transaction.delete(getDocumentRef(coachRequestsCollection, coachId));
    });
    if (isApproved) {
      await syncClaims(coachId);
    }
    return {};
  },
);
