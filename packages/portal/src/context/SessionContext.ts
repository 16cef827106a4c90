// The signed-in admin, for every page inside the shell.

import type { Account } from '@shiftline/shared/contracts/me';
import { createContext, use } from 'react';

export const SessionContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(SessionContext);
  if (!account) throw new Error('useAccount needs a signed-in admin');
  return account;
}
