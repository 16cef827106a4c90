// Saves a sign-in's secrets in the secure store. That can fail, as on a locked
// phone, so writes are retried in the background.

import type { Account } from '@shiftline/shared/contracts/me';
import type { SecureStore } from '../device/types';
import { createStore } from './store';

export const SIGN_IN_KEY = 'signIn';
const RETRY_AFTER_MS = 5000;
const WARN_AT_FAILURE = 2;

export interface SavedSignIn {
  refreshToken: string;
  user: Account;
}

export function createSecretStorage<Value>(store: SecureStore, key: string) {
  /** Raised once when saving keeps failing, and lowered when it works. */
  const warning = createStore(false);
  let latest: Value | null = null;
  let writing = false;
  let failures = 0;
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
      failures = 0;
      warning.set(false);
    } catch {
      if (value && ++failures === WARN_AT_FAILURE) warning.set(true);
      retry = setTimeout(flush, RETRY_AFTER_MS);
    }
    writing = false;
    if (latest !== value) await flush();
  }

  return {
    warning,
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
