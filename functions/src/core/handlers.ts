import type { DecodedIdToken } from 'firebase-admin/auth';
import type { CallableOptions, CallableRequest } from 'firebase-functions/https';
import type { z } from 'zod';
import { emailVerificationsCollection } from '../../../src/domain/account/emailVerification';
import { type Role, type User, usersCollection } from '../../../src/domain/account/user';
import type { Callable } from '../../../src/domain/common/callable';
import { createCallError, createRefusal } from './errors';
import { getDocumentRef, readRecord } from './firebase';

export interface Handler {
  callable: Callable;
  /** `public` needs no token, `signedIn` any token, and a role list an onboarded user with one of them. */
  access: 'public' | 'signedIn' | readonly Role[];
  handleCall(input: unknown, request: CallableRequest): Promise<unknown>;
}

/** What one area adds to the server. */
export interface ServerFeature {
  handlers: Handler[];
  /** Firestore triggers, by deployed name. */
  triggers?: Record<string, unknown>;
  secrets?: CallableOptions['secrets'];
}

type Implementation<Definition extends Callable, Caller> = (
  input: z.output<Definition['request']>,
  caller: Caller,
) => Promise<z.input<Definition['response']>>;

export const ALL_ROLES: readonly Role[] = ['player', 'coach', 'parent', 'director'];
export const STAFF_ROLES: readonly Role[] = ['coach', 'director'];

function createHandler<Definition extends Callable, Caller>(
  callable: Definition,
  access: Handler['access'],
  identifyCaller: (request: CallableRequest) => Caller | Promise<Caller>,
  implementation: Implementation<Definition, Caller>,
): Handler {
  return {
    callable,
    access,
    async handleCall(input, request) {
      const caller = await identifyCaller(request);
      const result = callable.request.safeParse(input);
      if (!result.success) {
        const fieldPath = result.error.issues[0].path.join('.');
        throw createCallError(
          'invalid-argument',
          `invalidInput:${fieldPath}`,
          'Something you entered is missing, too long or not valid.',
        );
      }
      return implementation(result.data as z.output<Definition['request']>, caller);
    },
  };
}

/** Rejects the same revoked tokens as `isSignedIn` in the Firestore rules. */
async function requireToken({ auth }: CallableRequest): Promise<DecodedIdToken> {
  const isRevoked =
    auth &&
    !auth.token.email_verified &&
    (await getDocumentRef(emailVerificationsCollection, auth.uid).get()).exists;
  if (!auth || isRevoked) {
    throw createCallError('unauthenticated', 'signedOut', 'Please sign in again.');
  }
  return { ...auth.token, uid: auth.uid };
}

export function createPublicHandler<Definition extends Callable>(
  callable: Definition,
  implementation: Implementation<Definition, CallableRequest>,
): Handler {
  return createHandler(callable, 'public', request => request, implementation);
}

export function createSignedInHandler<Definition extends Callable>(
  callable: Definition,
  implementation: Implementation<Definition, DecodedIdToken>,
): Handler {
  return createHandler(callable, 'signedIn', requireToken, implementation);
}

/** Takes the role from the user document, because a claim outlives a change by up to an hour. */
export function createUserHandler<Definition extends Callable>(
  callable: Definition,
  roles: readonly Role[],
  implementation: Implementation<Definition, User>,
): Handler {
  async function requireUser(request: CallableRequest): Promise<User> {
    const user = await readRecord(usersCollection, (await requireToken(request)).uid);
    if (!user || user.isDeleting || !roles.includes(user.role)) {
      throw createRefusal('roleNotAllowed', "Your account can't do this.");
    }
    return user;
  }
  return createHandler(callable, roles, requireUser, implementation);
}
