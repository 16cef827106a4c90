// The screen on top of the stack, for something that floats over all of them.

import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

export function useTopScreen() {
  const navigation = useNavigation();
  // The library's own useNavigationState works only inside a navigator.
  return useSyncExternalStore(
    useCallback(
      (onChange: () => void) => navigation.addListener('state', onChange),
      [navigation]
    ),
    () => navigation.getState()?.routes.at(-1)?.name ?? 'Tabs'
  );
}
