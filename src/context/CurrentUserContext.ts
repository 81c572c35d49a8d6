import { createContext } from 'react';
import type { User } from '../domain/account/user';

export const CurrentUserContext = createContext<User | null>(null);
