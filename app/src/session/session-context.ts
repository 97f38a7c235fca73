import { createContext } from 'react';
import type { AccountContext } from './account-context';
import type { SessionManager, SessionStatus } from './session-manager';

export interface SessionContextValue {
  manager: SessionManager;
  status: SessionStatus;
  accountContext: AccountContext | null;
}

export const SessionContext = createContext<SessionContextValue | null>(null);
