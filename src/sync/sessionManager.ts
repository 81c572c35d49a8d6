import { onAuthStateChanged, signOut } from 'firebase/auth';
import type { Backend } from '../db/backend';
import type { KeyValueStorage } from '../domain/offline/storage';
import { type AccountSession, openAccountSession, type SessionEndReason } from './accountSession';

const ACTIVE_USER_KEY = 'activeUserId';

export type AuthState =
  { status: 'loading' } | { status: 'signedOut' } | { status: 'signedIn'; session: AccountSession };

export interface SessionManager {
  /** Follows the signed-in user until the returned function is called. */
  startManager(onChange: (state: AuthState) => void): () => void;
  endSession(reason: SessionEndReason): Promise<void>;
}

export function createSessionManager(backend: Backend, storage: KeyValueStorage): SessionManager {
  let session: AccountSession | null = null;
  let publishState: ((state: AuthState) => void) | null = null;
  let lastTransition = Promise.resolve();

  /** Runs transitions one at a time, so that two sessions never share a storage entry. */
  function scheduleTransition(runTransition: () => Promise<void>): Promise<void> {
    lastTransition = lastTransition
      .then(runTransition)
      .catch(error => console.warn('Session transition failed', error));
    return lastTransition;
  }

  async function closeCurrentSession(reason?: SessionEndReason): Promise<void> {
    // End listeners are captured before the state change unmounts the hooks that added them.
    const closing = session?.closeSession(reason);
    if (closing) {
      session = null;
      publishState?.({ status: 'loading' });
      await closing.catch(error => console.warn('closeSession failed', error));
    }
  }

  async function switchUser(userId: string | null): Promise<void> {
    if (userId === session?.userId) {
      return;
    }
    await closeCurrentSession('signedOut');
    session = userId ? await openAccountSession(backend, storage, userId) : null;
    publishState?.(session ? { status: 'signedIn', session } : { status: 'signedOut' });
    await (userId ? storage.setItem(ACTIVE_USER_KEY, userId) : storage.removeItem(ACTIVE_USER_KEY));
  }

  return {
    startManager(onChange) {
      publishState = onChange;
      // Auth reports its first state only after a network request, so the last account opens first.
      void scheduleTransition(async () => {
        const userId = await storage.getItem(ACTIVE_USER_KEY);
        if (userId) {
          await switchUser(userId);
        }
      });
      const unsubscribe = onAuthStateChanged(backend.auth, user =>
        scheduleTransition(() => switchUser(user?.uid ?? null)),
      );
      return () => {
        unsubscribe();
        void scheduleTransition(closeCurrentSession);
      };
    },
    endSession: reason =>
      scheduleTransition(async () => {
        await closeCurrentSession(reason);
        await signOut(backend.auth);
        await switchUser(null);
      }),
  };
}
