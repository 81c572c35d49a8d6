import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  reauthenticateWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  updatePassword,
  type User,
} from 'firebase/auth';
import type { Credentials } from '../domain/account/credentials';
import { type CodeSignIn, verifySignInCodeCallable } from '../domain/account/signInCode';
import { AppError } from '../domain/common/errors';
import type { Backend } from './backend';
import { invokeCallable } from './callables';
import { toAppError } from './errors';

/** One message covers an unknown address and a wrong password, so that it reveals neither. */
const MISMATCH_MESSAGE = "That email and password don't match. Try again, or get a code by email.";
const SIGN_IN_AGAIN_MESSAGE = 'To keep your account safe, sign out and sign in again first.';

const USER_MESSAGES_BY_CODE: Record<string, string> = {
  'auth/invalid-credential': MISMATCH_MESSAGE,
  'auth/user-not-found': MISMATCH_MESSAGE,
  'auth/wrong-password': MISMATCH_MESSAGE,
  'auth/invalid-email': "That email address doesn't look right. Check it and try again.",
  'auth/email-already-in-use': 'That email already has an account. Get a code by email to open it.',
  'auth/weak-password': 'Choose a stronger password.',
  'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
  'auth/too-many-requests': 'Too many tries. Wait a few minutes, or get a code by email.',
  'auth/user-disabled': 'This account has been turned off. Ask your academy for help.',
  'auth/requires-recent-login': SIGN_IN_AGAIN_MESSAGE,
  'auth/user-token-expired': SIGN_IN_AGAIN_MESSAGE,
};

function rethrowAuthError(error: unknown): never {
  const { kind, message, details } = toAppError(error);
  throw new AppError(kind, message, {
    ...details,
    userMessage: USER_MESSAGES_BY_CODE[details.reason ?? ''],
  });
}

async function requireAuthUser({ auth }: Backend): Promise<User> {
  await auth.authStateReady();
  if (!auth.currentUser) {
    throw new AppError('unauthenticated', 'auth.currentUser is null');
  }
  return auth.currentUser;
}

export async function signUpWithPassword(
  { auth }: Backend,
  { email, password }: Credentials,
): Promise<void> {
  await createUserWithEmailAndPassword(auth, email, password)
    .catch(error =>
      // A repeat after a lost response finds the account that the first attempt created.
      error.code === 'auth/email-already-in-use'
        ? signInWithEmailAndPassword(auth, email, password).catch(() => Promise.reject(error))
        : Promise.reject(error),
    )
    .catch(rethrowAuthError);
}

export async function signInWithPassword(
  { auth }: Backend,
  { email, password }: Credentials,
): Promise<void> {
  await signInWithEmailAndPassword(auth, email, password).catch(rethrowAuthError);
}

export async function signInWithCode(backend: Backend, input: CodeSignIn): Promise<void> {
  const { customToken } = await invokeCallable(backend, verifySignInCodeCallable, input);
  await signInWithCustomToken(backend.auth, customToken).catch(rethrowAuthError);
}

export async function reauthenticateWithPassword(
  backend: Backend,
  { email, password }: Credentials,
): Promise<void> {
  await reauthenticateWithCredential(
    await requireAuthUser(backend),
    EmailAuthProvider.credential(email, password),
  ).catch(rethrowAuthError);
}

export async function changePassword(backend: Backend, password: string): Promise<void> {
  await updatePassword(await requireAuthUser(backend), password).catch(rethrowAuthError);
}
