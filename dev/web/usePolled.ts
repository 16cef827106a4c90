// Follows a value that tells nobody when it changes.

import { useSyncExternalStore } from 'react';

const LOOK_EVERY_MS = 200;

function everyMoment(listener: () => void) {
  const timer = setInterval(listener, LOOK_EVERY_MS);
  return () => clearInterval(timer);
}

export const usePolled = <Value>(read: () => Value): Value =>
  useSyncExternalStore(everyMoment, read);
