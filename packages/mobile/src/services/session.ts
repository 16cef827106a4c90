// Who is signed in, and their API client. The access token is only in memory. A
// sign-in ends only by signing out or by the server's explicit refusal.

import { createApiClient } from '@shiftline/shared/client/apiClient';
import { noConnection } from '@shiftline/shared/client/apiError';
import {
  createServerClock,
  type ServerClock,
} from '@shiftline/shared/client/serverClock';
import { authApi, type Credentials } from '@shiftline/shared/contracts/auth';
import {
  helpNumbersSchema,
  type Account,
} from '@shiftline/shared/contracts/me';
import { SECOND_MS } from '@shiftline/shared/rules/time';
import type { Device } from '../device/types';
import { parseJson } from '../helpers/parseJson';
import { i18n } from '../i18n/i18n';
import { readPreference, savePreference } from './preferences';
import {
  createSecretStorage,
  SIGN_IN_KEY,
  type SavedSignIn,
} from './signInStorage';
import { createSignOutQueue } from './signOutQueue';
import { createStore } from './store';
import { createUserCache, type UserCache } from './userCache';

/** The server's clock. Its offset is saved, for an app start while offline. */
async function restoreClock(): Promise<ServerClock> {
  let saved = Number(await readPreference('clockOffset')) || 0;
  const clock = createServerClock(saved);
  return {
    ...clock,
    observe(serverMs, sentAtMs) {
      clock.observe(serverMs, sentAtMs);
      if (Math.abs(clock.offsetMs() - saved) < SECOND_MS) return;
      saved = clock.offsetMs();
      savePreference('clockOffset', String(saved));
    },
  };
}

type SessionState =
  | { account: Account; cache: UserCache }
  | { account: null; reason?: 'refused' | 'unreadable' };

export type Session = Awaited<ReturnType<typeof openSession>>;

/** Reads only the phone's own storage, so a start never waits for a signal. */
export async function openSession({
  serverUrl,
  secureStore,
}: Pick<Device, 'serverUrl' | 'secureStore'>) {
  const storage = createSecretStorage<SavedSignIn>(secureStore, SIGN_IN_KEY);
  const state = createStore<SessionState>({ account: null });
  const reachable = createStore(true);
  // These outlast a sign-in, for someone who can't get back in.
  const helpNumbers = createStore(
    parseJson(await readPreference('helpNumbers'), helpNumbersSchema)
  );
  let signedIn: SavedSignIn | null = null;
  let accessToken: string | null = null;

  const api = createApiClient({
    baseUrl: serverUrl,
    clock: await restoreClock(),
    onReachable: reachable.set,
    joinsReads: true,
    language: () => i18n.language,
    tokens: {
      current: () => accessToken,
      renew,
      onRefused: () => end('refused'),
    },
  });

  const signOuts = createSignOutQueue(api, secureStore);

  function save(value: SavedSignIn | null) {
    signedIn = value;
    storage.save(value);
  }

  async function renew(): Promise<void> {
    if (!signedIn) throw noConnection();
    const { refreshToken } = signedIn;
    // Ignore the reply if the user has signed out or in again since.
    const tokens = await api
      .call(authApi.refresh, { body: { refreshToken } })
      .finally(() => {
        if (signedIn?.refreshToken !== refreshToken) throw noConnection();
      });
    accessToken = tokens.accessToken;
    save({ user: signedIn.user, refreshToken: tokens.refreshToken });
  }

  function show(account: Account, cache = createUserCache(account.id)) {
    // An account that an older version saved has neither number.
    const { deskPhone = null, emergencyPhone = null } = account.organisation;
    helpNumbers.set({ deskPhone, emergencyPhone });
    savePreference('helpNumbers', JSON.stringify(helpNumbers.get()));
    state.set({ account, cache });
  }

  function end(reason?: 'refused') {
    const current = state.get();
    accessToken = null;
    save(null);
    state.set({ account: null, reason });
    if (current.account) current.cache.erase();
  }

  async function restore() {
    const saved = await storage.read();
    void signOuts.resume();
    if (signedIn || saved === null) return;
    if (saved === 'unreadable')
      return state.set({ account: null, reason: saved });
    signedIn = saved;
    show(saved.user);
  }

  await restore();

  return {
    api,
    state,
    reachable,
    helpNumbers,
    unsavedWarning: storage.warning,
    restore,

    async signIn(credentials: Credentials) {
      const { user, refreshToken, ...reply } = await api.call(authApi.signIn, {
        body: credentials,
      });
      accessToken = reply.accessToken;
      save({ user, refreshToken });
      show(user);
    },

    signOut() {
      if (signedIn) signOuts.add(signedIn.refreshToken);
      end();
    },

    updateAccount(account: Account) {
      const current = state.get();
      if (!current.account || signedIn?.user.id !== account.id) return;
      if (JSON.stringify(account) === JSON.stringify(current.account)) return;
      save({ user: account, refreshToken: signedIn.refreshToken });
      show(account, current.cache);
    },
  };
}
