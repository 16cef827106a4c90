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

const MIN_REST_MS = 1000;
const MAX_REST_MS = 10_000;
const REST_PER_WORK = 4;

let refreshing = false;
let wanted = false;

/**
 * For events, of which a booking rush sends many a second. Refreshes take turns,
 * and rest longer after a page that was slow to read.
 */
export async function refreshSoon(): Promise<void> {
  wanted = true;
  if (refreshing) return;
  refreshing = true;
  while (wanted) {
    wanted = false;
    const startedAt = performance.now();
    await refreshQueries();
    const restMs = (performance.now() - startedAt) * REST_PER_WORK;
    await new Promise(wake =>
      setTimeout(wake, clamp(restMs, MIN_REST_MS, MAX_REST_MS))
    );
  }
  refreshing = false;
}
