import { use, useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { AuthContext, type SignedInAccount } from '../../context/AuthContext';
import type { AccountState } from '../../store/accountStore';
import type { SessionEndListener } from '../../sync/accountSession';

export function useAccount(): SignedInAccount {
  const account = use(AuthContext);
  if (!account) {
    throw new Error('useAccount requires a signed-in AuthContext ancestor');
  }
  return account;
}

export function useIsSignedIn(): boolean {
  return use(AuthContext) !== null;
}

export const useAccountSelector = useSelector.withTypes<AccountState>();

/** Runs `listener` when the account signs out or is deleted, before its storage is closed. */
export function useSessionEndListener(listener: SessionEndListener): void {
  const { endListeners } = useAccount();
  const handleSessionEnd = useEffectEvent(listener);
  useEffect(() => {
    const endListener: SessionEndListener = reason => handleSessionEnd(reason);
    endListeners.add(endListener);
    return () => {
      endListeners.delete(endListener);
    };
  }, [endListeners]);
}
