import { usersCollection } from '../../../src/domain/account/user';
import { createRefusal } from '../core/errors';
import { getAdminAuth, readRecord } from '../core/firebase';

/** A `catch` handler that converts the "no such user" error of Auth to null. */
export function ignoreMissingUser(error: { code?: string }): null {
  if (error.code !== 'auth/user-not-found') {
    throw error;
  }
  return null;
}

/** Returns the account's address. A token outlives its account, so it does not prove existence. */
export async function requireActiveAccount(userId: string): Promise<{ email: string }> {
  const [account, user] = await Promise.all([
    getAdminAuth().getUser(userId).catch(ignoreMissingUser),
    readRecord(usersCollection, userId),
  ]);
  if (!account?.email || user?.isDeleting) {
    throw createRefusal('accountDeleted', 'This account has been deleted.');
  }
  return { email: account.email };
}
