// The current value of a store.

import { useSyncExternalStore } from 'react';
import type { Store } from '../services/store';

export const useStore = <Value>({ subscribe, get }: Store<Value>): Value =>
  useSyncExternalStore(subscribe, get);
