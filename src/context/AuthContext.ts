import { createContext } from 'react';
import type { AccountSession } from '../sync/accountSession';
import type { SessionManager } from '../sync/sessionManager';

export interface SignedInAccount extends AccountSession {
  endSession: SessionManager['endSession'];
}

export const AuthContext = createContext<SignedInAccount | null>(null);
