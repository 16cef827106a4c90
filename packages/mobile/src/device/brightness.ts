// Raises the screen's brightness while the app is active. On iOS the level is
// the whole phone's, and can't be put back once the app is in the background.

import {
  getBrightnessLevel,
  setBrightnessLevel,
} from '@adrianso/react-native-device-brightness';
import { AppState } from 'react-native';
import type { Brightness } from './types';

const FULL = 1;

const holds = new Set<symbol>();
/** Null unless raised. On Android it is -1, which means the system's level. */
let levelBefore: number | null = null;
let lastChange = Promise.resolve();

async function applyLevel() {
  if (holds.size > 0 && AppState.currentState === 'active') {
    levelBefore ??= await getBrightnessLevel();
    await setBrightnessLevel(FULL);
  } else if (levelBefore !== null) {
    await setBrightnessLevel(levelBefore);
    levelBefore = null;
  }
}

/** One change at a time, or the raised level could be saved as the user's. */
function queueChange() {
  lastChange = lastChange
    .then(applyLevel)
    .catch(error => console.warn('The brightness wasn’t changed', error));
}

export const brightness: Brightness = {
  raise() {
    const hold = Symbol();
    const subscription = AppState.addEventListener('change', queueChange);
    holds.add(hold);
    queueChange();
    return () => {
      subscription.remove();
      holds.delete(hold);
      queueChange();
    };
  },
};
