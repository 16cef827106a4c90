// Signing in and out, and keeping the signed-in account current.

import { useWindowEvent } from '@mantine/hooks';
import { authApi, type NewPassword } from '@shiftline/shared/contracts/auth';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { api, resumeSession, signIn, signOut } from '../../services/api';
import { sessionStore } from '../../services/sessionStore';

const actions = {
  signIn,
  signOut,
  requestCode: (email: string) =>
    api.call(authApi.requestCode, { body: { email } }),
  async setPassword(body: NewPassword) {
    const account = await api.call(authApi.setPassword, { body });
    sessionStore.update({ account });
  },
};

export function useSession() {
  const { account, endedByServer, reachable } = useSyncExternalStore(
    sessionStore.subscribe,
    sessionStore.read
  );
  return { account, endedByServer, reachable, ...actions };
}

/** Tries the cookie at the start, and on coming back from another tab. */
export function useSessionRestore() {
  const [error, setError] = useState<unknown>(null);
  const restore = useCallback(() => {
    setError(null);
    if (!sessionStore.read().account) resumeSession().catch(setError);
  }, []);
  useEffect(restore, [restore]);
  useWindowEvent('focus', restore);
  return { error, retry: restore };
}
