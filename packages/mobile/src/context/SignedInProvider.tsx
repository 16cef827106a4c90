// What lasts for one sign-in: the account and its cache.

import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { PropsWithChildren } from 'react';
import type { Account } from '@shiftline/shared/contracts/me';
import { ErrorBoundary } from '../components/ErrorBoundary';
import type { UserCache } from '../services/userCache';
import { AccountContext } from './SessionContext';
import { ToastProvider } from './ToastContext';

interface Props extends PropsWithChildren {
  account: Account;
  cache: UserCache;
}

export function SignedInProvider({ account, cache, children }: Props) {
  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider
        client={cache.client}
        persistOptions={cache.persistOptions}
      >
        <ErrorBoundary onRetry={() => cache.client.clear()}>
          <ToastProvider>{children}</ToastProvider>
        </ErrorBoundary>
      </PersistQueryClientProvider>
    </AccountContext>
  );
}
