import type { DecodedIdToken } from 'firebase-admin/auth';
import {
  deleteAccountCallable,
  getAccountStatusCallable,
} from '../../../src/domain/account/deletion';
import { emailVerificationsCollection } from '../../../src/domain/account/emailVerification';
import { guardianApprovalsCollection } from '../../../src/domain/account/guardianApproval';
import { type User, usersCollection } from '../../../src/domain/account/user';
import { MS_PER_MINUTE } from '../../../src/domain/common/dates';
import { playerSummariesCollection } from '../../../src/domain/players/summary';
import { assertCanLeaveAcademy, removeUserRelationships } from '../academy/userDeletion';
import { createCallError } from '../core/errors';
import { getAdminAuth, getDatabase, getDocumentRef } from '../core/firebase';
import { createSignedInHandler } from '../core/handlers';
import { removeUserFromStaffRecords } from '../staff/userDeletion';
import { removeUserVideos } from '../video/userDeletion';
import { ignoreMissingUser } from './authAccounts';
import { removeUserRecords } from './userRecords';

const MAX_SIGN_IN_AGE_MS = 5 * MS_PER_MINUTE;

/** Sets `isDeleting`, which stops every further write by the user. Returns null without a user. */
function startDeletion(token: DecodedIdToken): Promise<User | null> {
  return getDatabase().runTransaction(async transaction => {
    const snapshot = await transaction.get(getDocumentRef(usersCollection, token.uid));
    if (!snapshot.exists) {
      return null;
    }
    const user = { ...usersCollection.schema.parse(snapshot.data()), id: token.uid };
    if (!user.isDeleting) {
      if (Date.now() - token.auth_time * 1000 > MAX_SIGN_IN_AGE_MS) {
        throw createCallError(
          'failed-precondition',
          'recentSignInRequired',
          'To keep your account safe, sign in again before you delete it.',
        );
      }
      await assertCanLeaveAcademy(user, transaction);
      transaction.update(snapshot.ref, { isDeleting: true });
    }
    return { ...user, isDeleting: true };
  });
}

/** Every step is idempotent. The user document and the sign-in go last, so a retry can finish. */
export const deleteAccountHandler = createSignedInHandler(
  deleteAccountCallable,
  async (_input, token) => {
    const user = await startDeletion(token);
    if (user) {
      // Access ends first, so that staff cannot add a record behind a later step.
      await removeUserRelationships(user);
      await getDocumentRef(playerSummariesCollection, user.id).delete();
      await Promise.all([removeUserRecords(user), removeUserFromStaffRecords(user)]);
      await removeUserVideos(user);
    }
    const batch = getDatabase().batch();
    [guardianApprovalsCollection, emailVerificationsCollection, usersCollection].forEach(
      collection => batch.delete(getDocumentRef(collection, token.uid)),
    );
    await batch.commit();
    await getAdminAuth().deleteUser(token.uid).catch(ignoreMissingUser);
    return {};
  },
);

export const getAccountStatusHandler = createSignedInHandler(
  getAccountStatusCallable,
  async (_input, { uid }) => ({
    isDeleted: (await getAdminAuth().getUser(uid).catch(ignoreMissingUser)) === null,
  }),
);
