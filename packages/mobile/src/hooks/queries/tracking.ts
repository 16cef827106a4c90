// Where a trip's bus is. Each event restarts the poll's timer, so the poll
// runs only while the socket is silent.

import {
  useQuery,
  useQueryClient,
  type QueryMeta,
} from '@tanstack/react-query';
import { trackingApi } from '@shiftline/shared/contracts/tracking';
import { newerProgress } from '@shiftline/shared/rules/progress';
import { MINUTE_MS, SECOND_MS } from '@shiftline/shared/rules/time';
import { useLiveEvent } from '../../context/LiveContext';
import { useApi } from '../../context/SessionContext';
import { storeProgress } from '../../services/cacheUpdates';
import { tripKeys } from '../../services/queryKeys';

export function useTripProgress(id = '', meta?: QueryMeta) {
  const api = useApi();
  const client = useQueryClient();
  const queryKey = tripKeys.progress(id);

  useLiveEvent('trip:position', progress => {
    if (progress.tripId === id) storeProgress(client, progress);
  });

  return useQuery({
    queryKey,
    async queryFn() {
      const read = await api.call(trackingApi.progress, { params: { id } });
      return newerProgress(client.getQueryData(queryKey), read);
    },
    enabled: id !== '',
    refetchInterval: 15 * SECOND_MS,
    gcTime: 5 * MINUTE_MS,
    meta,
  });
}
