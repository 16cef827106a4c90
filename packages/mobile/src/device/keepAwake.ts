// Keeps the screen on. The library is only on or off, so this counts holders.

import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { KeepAwake } from './types';

const holds = new Set<symbol>();

export const keepAwake: KeepAwake = {
  hold() {
    const hold = Symbol();
    holds.add(hold);
    activateKeepAwake();
    return () => {
      if (holds.delete(hold) && holds.size === 0) deactivateKeepAwake();
    };
  },
};
