import { use, useCallback } from 'react';
import { CurrentUserContext } from '../../context/CurrentUserContext';
import { buildUserQuery, buildUserUpdate, type UserChanges } from '../../db/users';
import type { User } from '../../domain/account/user';
import { useAccount } from './useAccount';
import { type RecordResult, useRecord } from './useRecords';

export const CurrentUserProvider = CurrentUserContext.Provider;

export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) {
    throw new Error('useCurrentUser requires a CurrentUserProvider ancestor');
  }
  return user;
}

/** Reads the signed-in user's own document, or that of a player they may view. */
export function useUser(userId: string): RecordResult<User> {
  return useRecord(buildUserQuery(userId));
}

export function useUpdateUser(): (changes: UserChanges) => Promise<void> {
  const { userId, writeQueue } = useAccount();
  return useCallback(
    changes => writeQueue.enqueueWrite(buildUserUpdate(userId, changes)),
    [userId, writeQueue],
  );
}
