// The cache of everything read from the server.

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
