// Provides the session, after reading any saved sign-in.

import { useEffect, useState, type PropsWithChildren } from 'react';
import type { Account } from '@shiftline/shared/contracts/me';
import type { Device } from '../device/types';
import { useForeground } from '../hooks/useForeground';
import { useStore } from '../hooks/useStore';
import { followLanguage } from '../services/languageChoice';
import { openSession } from '../services/session';
import { useDevice } from './DeviceContext';
import { requiredContext } from './requiredContext';

async function start(
  device: Pick<Device, 'serverUrl' | 'secureStore' | 'languages'>
) {
  const session = await openSession(device);
  const chooseLanguage = await followLanguage(session, device.languages);
  return { ...session, chooseLanguage };
}

type Session = Awaited<ReturnType<typeof start>>;

const [SessionContext, useSession] = requiredContext<Session>('session');

export { useSession };

/** Only under SignedInProvider. */
export const [AccountContext, useAccount] = requiredContext<Account>('account');

export const useApi = () => useSession().api;

export const useSessionState = () => useStore(useSession().state);

/** Whether the server is unreachable. */
export const useOffline = () => !useStore(useSession().reachable);

export function SessionProvider({ children }: PropsWithChildren) {
  const { serverUrl, secureStore, languages } = useDevice();
  const isForeground = useForeground();
  const [session, setSession] = useState<Session | null>(null);

  useEffect(() => {
    let isMounted = true;
    void start({ serverUrl, secureStore, languages }).then(
      opened => isMounted && setSession(opened)
    );
    return () => {
      isMounted = false;
    };
  }, [serverUrl, secureStore, languages]);

  // The secure store can't be read while the phone is locked, so retry here.
  useEffect(() => {
    const current = session?.state.get();
    if (
      isForeground &&
      current?.account === null &&
      current.reason === 'unreadable'
    )
      void session?.restore();
  }, [session, isForeground]);

  return session && <SessionContext value={session}>{children}</SessionContext>;
}
