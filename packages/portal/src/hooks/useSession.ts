// Signing in and out, and keeping the signed-in account current.

import { isUnauthorised } from '@shiftline/shared/client/apiError';
import { authApi } from '@shiftline/shared/contracts/auth';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { api, signIn, signOut } from '../services/api';
import { sessionStore } from '../services/sessionStore';

const actions = {
  signIn,
  signOut,
  requestCode: (email: string) =>
    api.call(authApi.requestCode, { body: { email } }),
  async setPassword(body: { password: string }) {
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

/** Tries the cookie once. A refusal signs out; any other failure is returned. */
export function useSessionRestore() {
  const [failure, setFailure] = useState<unknown>(null);
  const restore = useCallback(() => {
    setFailure(null);
    api.renewToken().catch((error: unknown) => {
      if (!isUnauthorised(error)) setFailure(error);
    });
  }, []);
  useEffect(restore, [restore]);
  return { failure, retry: restore };
}
