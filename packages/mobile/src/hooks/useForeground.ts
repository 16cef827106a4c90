// Whether the app is in the foreground, even behind a system prompt.

import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export const useForeground = (): boolean =>
  useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
