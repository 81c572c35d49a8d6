import { type UserFields, usersCollection } from '../domain/account/user';
import { buildDocumentQuery, type QuerySpec } from '../domain/offline/query';
import { buildUpdateWrite, type WriteRequest } from '../domain/offline/writes';

export type UserChanges = Partial<
  Pick<
    UserFields,
    'displayName' | 'handedness' | 'weightKg' | 'rating' | 'timeZone' | 'onboardingStep'
  >
>;

export function buildUserQuery(userId: string): QuerySpec<UserFields> {
  return buildDocumentQuery(usersCollection, userId, userId);
}

export function buildUserUpdate(userId: string, changes: UserChanges): WriteRequest {
  return { label: 'Your details', writes: [buildUpdateWrite(usersCollection, userId, changes)] };
}
