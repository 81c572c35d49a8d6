import { onAuthStateChanged } from 'firebase/auth';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../common/useServices';

/** Returns null after a restart until Auth has restored its user. */
export function useAccountEmail(): string | null {
  const { auth } = useServices().backend;
  const subscribe = useCallback((notify: () => void) => onAuthStateChanged(auth, notify), [auth]);
  return useSyncExternalStore(subscribe, () => auth.currentUser?.email ?? null);
}
