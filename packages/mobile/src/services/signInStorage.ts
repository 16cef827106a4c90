// Saves a sign-in's secrets in the secure store. That fails while an Android
// phone is locked, so writes are retried in the background.

import type { Account } from '@shiftline/shared/contracts/me';
import type { SecureStore } from '../device/types';

export const SIGN_IN_KEY = 'signIn';
const RETRY_AFTER_MS = 5000;

export interface SavedSignIn {
  refreshToken: string;
  user: Account;
}

export function createSecretStorage<Value>(store: SecureStore, key: string) {
  let latest: Value | null = null;
  let writing = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  // One write at a time, so that an old token can't land after a newer one.
  async function flush() {
    if (writing) return;
    clearTimeout(retry);
    writing = true;
    const value = latest;
    try {
      if (value) await store.write(key, JSON.stringify(value));
      else await store.remove(key);
    } catch {
      retry = setTimeout(flush, RETRY_AFTER_MS);
    }
    writing = false;
    if (latest !== value) await flush();
  }

  return {
    async read(): Promise<Value | null | 'unreadable'> {
      try {
        const text = await store.read(key);
        return text ? JSON.parse(text) : null;
      } catch {
        return 'unreadable';
      }
    },
    save(value: Value | null) {
      latest = value;
      void flush();
    },
  };
}
