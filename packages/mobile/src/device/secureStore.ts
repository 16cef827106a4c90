// Secrets, in the iOS Keychain or under an Android Keystore key.

import { deleteItem, getItem, setItem } from 'react-native-sensitive-info';
import type { SecureStore } from './types';

/** The library's default asks for a fingerprint or a face on every read. */
const UNPROMPTED = { accessControl: 'none' } as const;

export const secureStore: SecureStore = {
  async read(key) {
    const item = await getItem(key, UNPROMPTED);
    return item?.value ?? null;
  },
  async write(key, value) {
    await setItem(key, value, UNPROMPTED);
  },
  async remove(key) {
    await deleteItem(key);
  },
};
