// The portal's API client, and signing in and out.

import {
  createApiClient,
  type ApiClient,
} from '@shiftline/shared/client/apiClient';
import { createLiveConnection } from '@shiftline/shared/client/liveConnection';
import {
  portalAuthApi,
  type Credentials,
} from '@shiftline/shared/contracts/auth';
import type { ReplyOf } from '@shiftline/shared/contracts/endpoint';
import { queryClient } from './queryClient';
import { sessionStore } from './sessionStore';

function startSession({
  accessToken,
  user,
}: ReplyOf<typeof portalAuthApi.signIn>) {
  // Tabs share the cookie, so another admin may have signed in beside this one.
  const previous = sessionStore.read().account;
  if (previous && previous.id !== user.id) queryClient.clear();
  sessionStore.update({ accessToken, account: user, endedByServer: false });
}

function endSession(endedByServer: boolean) {
  sessionStore.update({ accessToken: null, account: null, endedByServer });
  queryClient.clear();
}

export const api: ApiClient = createApiClient({
  baseUrl: window.location.origin,
  tokens: {
    current: () => sessionStore.read().accessToken,
    renew: async () => startSession(await api.call(portalAuthApi.refresh)),
    onRefused() {
      if (sessionStore.read().account) endSession(true);
    },
  },
  onReachable(reachable) {
    if (reachable !== sessionStore.read().reachable)
      sessionStore.update({ reachable });
  },
});

export const live = createLiveConnection(api);

/** Restores the session from the refresh cookie, if there is one. */
export async function resumeSession(): Promise<void> {
  const { session } = await api.call(portalAuthApi.resume);
  if (session) startSession(session);
  else if (!sessionStore.read().account) sessionStore.update({ account: null });
}

export async function signIn(credentials: Credentials): Promise<void> {
  startSession(await api.call(portalAuthApi.signIn, { body: credentials }));
}

export async function signOut(): Promise<void> {
  await api.call(portalAuthApi.signOut);
  endSession(false);
}
