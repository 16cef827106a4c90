// The session, once the phone's storage has said whether anyone is signed in.

import { useEffect, useState, type PropsWithChildren } from 'react';
import type { Account } from '@shiftline/shared/contracts/me';
import { useForeground } from '../hooks/useForeground';
import { useStore } from '../hooks/useStore';
import { openSession, type Session } from '../services/session';
import { useDevice } from './DeviceContext';
import { requiredContext } from './requiredContext';

const [SessionContext, useSession] = requiredContext<Session>('session');

export { useSession };

/** Only under SignedInProvider. */
export const [AccountContext, useAccount] = requiredContext<Account>('account');

export const useApi = () => useSession().api;

export const useSessionState = () => useStore(useSession().state);

export function SessionProvider({ children }: PropsWithChildren) {
  const { serverUrl, secureStore } = useDevice();
  const inFront = useForeground();
  const [session, setSession] = useState<Session | null>(null);

  useEffect(() => {
    let wanted = true;
    void openSession({ serverUrl, secureStore }).then(
      opened => wanted && setSession(opened)
    );
    return () => {
      wanted = false;
    };
  }, [serverUrl, secureStore]);

  // A store that was locked at launch opens once the user is looking.
  useEffect(() => {
    const current = session?.state.get();
    if (inFront && current?.account === null && current.reason === 'unreadable')
      void session?.restore();
  }, [session, inFront]);

  return session && <SessionContext value={session}>{children}</SessionContext>;
}
