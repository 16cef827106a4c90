// Polls a value that has no change event.

import { useSyncExternalStore } from 'react';

const POLL_EVERY_MS = 200;

function poll(listener: () => void) {
  const timer = setInterval(listener, POLL_EVERY_MS);
  return () => clearInterval(timer);
}

export const usePolled = <Value>(read: () => Value): Value =>
  useSyncExternalStore(poll, read);
