// Tells the server of each sign-out, also of one made without signal. Until
// then its refresh token waits in the secure store.

import type { ApiClient } from '@shiftline/shared/client/apiClient';
import { authApi } from '@shiftline/shared/contracts/auth';
import { SECOND_MS } from '@shiftline/shared/rules/time';
import type { SecureStore } from '../device/types';
import { createSecretStorage } from './signInStorage';

const RETRY_AFTER_MS = 20 * SECOND_MS;

export function createSignOutQueue(api: ApiClient, secureStore: SecureStore) {
  const storage = createSecretStorage<string[]>(secureStore, 'signOuts');
  const unsent = new Set<string>();
  const save = () => storage.save(unsent.size > 0 ? [...unsent] : null);

  async function send(refreshToken: string) {
    try {
      await api.call(authApi.signOut, { body: { refreshToken } });
      unsent.delete(refreshToken);
      save();
    } catch {
      setTimeout(() => send(refreshToken), RETRY_AFTER_MS);
    }
  }

  function add(...refreshTokens: string[]) {
    for (const token of refreshTokens) {
      if (!unsent.has(token)) void send(token);
      unsent.add(token);
    }
    save();
  }

  return {
    add,
    /** Resumes the sign-outs that an earlier run of the app left unsent. */
    async resume() {
      const saved = await storage.read();
      if (Array.isArray(saved)) add(...saved);
    },
  };
}
