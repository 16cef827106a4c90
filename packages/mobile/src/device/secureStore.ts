// Secrets, in the iOS Keychain or under an Android Keystore key.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteItem, getItem, setItem } from 'react-native-sensitive-info';
import type { SecureStore } from './types';

/** The library's default asks for a fingerprint or a face on every read. */
const NO_BIOMETRICS = { accessControl: 'none' } as const;

/**
 * The Keychain survives an uninstall and AsyncStorage doesn't, so a secret with
 * no marker in AsyncStorage is from an earlier installation.
 */
const installMarkerKey = (key: string) => `secretReceipt.${key}`;

export const secureStore: SecureStore = {
  async read(key) {
    if ((await AsyncStorage.getItem(installMarkerKey(key))) === null) {
      // If this fails, the next read tries again.
      await deleteItem(key).catch(() => false);
      return null;
    }
    const item = await getItem(key, NO_BIOMETRICS);
    return item?.value ?? null;
  },
  async write(key, value) {
    await setItem(key, value, NO_BIOMETRICS);
    await AsyncStorage.setItem(installMarkerKey(key), 'written');
  },
  async remove(key) {
    // First, so that a secret which can't be deleted is never read again.
    await AsyncStorage.removeItem(installMarkerKey(key));
    await deleteItem(key);
  },
};
