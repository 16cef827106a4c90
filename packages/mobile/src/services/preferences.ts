// Small values saved on the phone, which survive signing out. Each has a
// default, so storage errors are ignored.

import AsyncStorage from '@react-native-async-storage/async-storage';

export type PreferenceName =
  | 'alertedSeat'
  | 'appearance'
  | 'clockOffset'
  | 'helpNumbers'
  | 'locationAgreed'
  | 'pushToken'
  | `reminder:${string}`
  | 'stopVisit'
  | 'trayAsked'
  | 'unsentLanguage';

export const readPreference = (name: PreferenceName): Promise<string | null> =>
  AsyncStorage.getItem(name).catch(() => null);

export function savePreference(name: PreferenceName, value: string): void {
  AsyncStorage.setItem(name, value).catch(() => undefined);
}
