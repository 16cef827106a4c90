// Who is signed in, and the API client that speaks for them. Tokens live in
// memory; only the user or the server's explicit refusal ends a sign-in.

import { createApiClient } from '@shiftline/shared/client/apiClient';
import { noConnection } from '@shiftline/shared/client/apiError';
import { authApi, type Credentials } from '@shiftline/shared/contracts/auth';
import type { Account } from '@shiftline/shared/contracts/me';
import type { Device } from '../device/types';
import { createUserCache, type UserCache } from './userCache';
import { restoreClock } from './savedClock';
import { createSignInVault, type SavedSignIn } from './signInVault';
import { createStore } from './store';

type SessionState =
  | { account: Account; cache: UserCache }
  | { account: null; reason?: 'refused' | 'unreadable' };

export type Session = Awaited<ReturnType<typeof openSession>>;

/** Reads only the phone's own storage, so a start never waits for a signal. */
export async function openSession({
  serverUrl,
  secureStore,
}: Pick<Device, 'serverUrl' | 'secureStore'>) {
  const vault = createSignInVault(secureStore);
  const state = createStore<SessionState>({ account: null });
  const reachable = createStore(true);
  let signedIn: SavedSignIn | null = null;
  let accessToken: string | null = null;

  const api = createApiClient({
    baseUrl: serverUrl,
    clock: await restoreClock(),
    onReachable: reachable.set,
    tokens: {
      current: () => accessToken,
      renew,
      onRefused: () => end('refused'),
    },
  });

  function keep(value: SavedSignIn | null) {
    signedIn = value;
    vault.keep(value);
  }

  async function renew(): Promise<void> {
    if (!signedIn) throw noConnection();
    const { refreshToken } = signedIn;
    // An answer about an earlier sign-in must neither revive it nor end this one.
    const tokens = await api
      .call(authApi.refresh, { body: { refreshToken } })
      .finally(() => {
        if (signedIn?.refreshToken !== refreshToken) throw noConnection();
      });
    accessToken = tokens.accessToken;
    keep({ user: signedIn.user, refreshToken: tokens.refreshToken });
  }

  function begin(account: Account) {
    state.set({ account, cache: createUserCache(account.id) });
  }

  function end(reason?: 'refused') {
    const current = state.get();
    accessToken = null;
    keep(null);
    state.set({ account: null, reason });
    if (current.account) current.cache.erase();
  }

  /** Without a signal the token is still forgotten here, and expires there. */
  function revoke(refreshToken: string) {
    api.call(authApi.signOut, { body: { refreshToken } }).catch(() => null);
  }

  async function restore() {
    const saved = await vault.read();
    if (signedIn || saved === null) return;
    if (saved === 'unreadable')
      return state.set({ account: null, reason: saved });
    signedIn = saved;
    begin(saved.user);
  }

  await restore();

  return {
    api,
    state,
    reachable,
    restore,

    async signIn(credentials: Credentials) {
      const { user, refreshToken, ...reply } = await api.call(authApi.signIn, {
        body: credentials,
      });
      accessToken = reply.accessToken;
      keep({ user, refreshToken });
      begin(user);
    },

    signOut() {
      if (signedIn) revoke(signedIn.refreshToken);
      end();
    },

    updateAccount(account: Account) {
      const current = state.get();
      if (!current.account || signedIn?.user.id !== account.id) return;
      if (JSON.stringify(account) === JSON.stringify(current.account)) return;
      keep({ user: account, refreshToken: signedIn.refreshToken });
      state.set({ account, cache: current.cache });
    },
  };
}
