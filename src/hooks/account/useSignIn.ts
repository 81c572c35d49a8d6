import { useEffect, useMemo, useSyncExternalStore } from 'react';
import {
  changePassword,
  reauthenticateWithPassword,
  signInWithCode,
  signInWithPassword,
  signUpWithPassword,
} from '../../db/auth';
import { invokeCallable } from '../../db/callables';
import type { Credentials } from '../../domain/account/credentials';
import {
  type CodeRequest,
  type CodeSignIn,
  requestSignInCodeCallable,
  type SignInLink,
} from '../../domain/account/signInCode';
import { getSignInLinkStore } from '../../sync/account/signInLinks';
import { useServices } from '../common/useServices';

const REQUESTED_EMAIL_KEY = 'requestedSignInEmail';

interface AuthActions {
  signUp(credentials: Credentials): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  reauthenticate(credentials: Credentials): Promise<void>;
  changePassword(password: string): Promise<void>;
  requestCode(request: CodeRequest): Promise<void>;
  submitCode(input: CodeSignIn): Promise<void>;
  /** Reports whether this device is waiting for a code that it requested for `email`. */
  hasRequestedCode(email: string): Promise<boolean>;
}

/** Without the stored address, a link needs one more tap, so a storage failure stops nothing. */
function logStorageError(error: unknown): void {
  console.warn(`Storage operation on ${REQUESTED_EMAIL_KEY} failed`, error);
}

export function useAuthActions(): AuthActions {
  const { backend, storage } = useServices();
  return useMemo(
    () => ({
      signUp: credentials => signUpWithPassword(backend, credentials),
      signIn: credentials => signInWithPassword(backend, credentials),
      reauthenticate: credentials => reauthenticateWithPassword(backend, credentials),
      changePassword: password => changePassword(backend, password),
      async requestCode(request) {
        if (request.purpose === 'signIn') {
          await storage.setItem(REQUESTED_EMAIL_KEY, request.email).catch(logStorageError);
        }
        await invokeCallable(backend, requestSignInCodeCallable, request);
      },
      submitCode: input => signInWithCode(backend, input),
      hasRequestedCode: async email =>
        email === (await storage.getItem(REQUESTED_EMAIL_KEY).catch(logStorageError)),
    }),
    [backend, storage],
  );
}

/** Removes the address that a code was requested for, once any sign-in has succeeded. */
export function useCodeRequestCleanup(): void {
  const { storage } = useServices();
  useEffect(() => {
    storage.removeItem(REQUESTED_EMAIL_KEY).catch(logStorageError);
  }, [storage]);
}

/** Returns the mailed link that opened the app, until `clearLink` is called. */
export function useSignInLink(): { link: SignInLink | null; clearLink(): void } {
  const { subscribe, getLink, clearLink } = getSignInLinkStore(useServices().deepLinks);
  return { link: useSyncExternalStore(subscribe, getLink), clearLink };
}
