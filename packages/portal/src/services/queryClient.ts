// The cache of everything read from the server.

import { clamp } from '@mantine/hooks';
import { isRefusal } from '@shiftline/shared/client/apiError';
import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => !isRefusal(error) && failures < 1,
    },
    // A change made offline must fail now, not go out later by itself.
    mutations: { networkMode: 'always' },
  },
});

/** Most changes touch several pages, so all of them are read again. */
export const refreshQueries = () => queryClient.invalidateQueries();

const MIN_PAUSE_MS = 1000;
const MAX_PAUSE_MS = 10_000;
const PAUSE_FACTOR = 4;

let refreshing = false;
let queued = false;

/**
 * For socket events, which can come many times a second. Runs one refresh at a
 * time, and pauses longer after a slow one.
 */
export async function refreshThrottled(): Promise<void> {
  queued = true;
  if (refreshing) return;
  refreshing = true;
  while (queued) {
    queued = false;
    const startedAt = performance.now();
    await refreshQueries();
    const pauseMs = (performance.now() - startedAt) * PAUSE_FACTOR;
    await new Promise(resolve =>
      setTimeout(resolve, clamp(pauseMs, MIN_PAUSE_MS, MAX_PAUSE_MS))
    );
  }
  refreshing = false;
}
