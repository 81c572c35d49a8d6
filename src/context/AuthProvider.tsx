import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { type AuthState, createSessionManager } from '../sync/sessionManager';
import { AuthContext } from './AuthContext';
import type { Services } from './ServicesContext';

interface Props {
  services: Services;
  children(status: AuthState['status']): ReactNode;
}

export function AuthProvider({ services: { backend, storage }, children }: Props): ReactNode {
  const manager = useMemo(() => createSessionManager(backend, storage), [backend, storage]);
  const [state, setState] = useState<AuthState>({ status: 'loading' });
  useEffect(() => manager.startManager(setState), [manager]);
  const account = useMemo(
    () =>
      state.status === 'signedIn' ? { ...state.session, endSession: manager.endSession } : null,
    [state, manager],
  );

  if (!account) {
    return children(state.status);
  }
  return (
    <AuthContext key={account.userId} value={account}>
      <StoreProvider store={account.store}>
        <QueryClientProvider client={account.queryClient}>
          {children(state.status)}
        </QueryClientProvider>
      </StoreProvider>
    </AuthContext>
  );
}
