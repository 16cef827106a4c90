// Extra trip requests: a rider's own, and those that a manager decides.

import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  requestsApi,
  type Decision,
  type ExtraRequest,
  type Journey,
  type NewRequest,
  type RequestToReview,
} from '@shiftline/shared/contracts/requests';
import { useLiveEvent } from '../../context/LiveContext';
import { useApi } from '../../context/SessionContext';
import { KEPT_OFFLINE, queryKeys } from '../../services/queryKeys';

const MINE_KEY = [...queryKeys.requests, 'mine'];
const TO_REVIEW_KEY = [...queryKeys.requests, 'to-review'];

export function useMyRequests() {
  const api = useApi();
  const query = useQuery({
    queryKey: MINE_KEY,
    queryFn: async () => (await api.call(requestsApi.list)).items,
    meta: KEPT_OFFLINE,
  });
  // A request shows its booking, which changes with its trip.
  useLiveEvent('trips:changed', () => void query.refetch());
  return query;
}

export function useRequestOutlook(journey: Journey | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.requests, 'outlook', journey],
    queryFn: journey
      ? () => api.call(requestsApi.preview, { query: journey })
      : skipToken,
    gcTime: 0,
  }).data;
}

/** Puts a request into the cached list, without waiting for a refetch. */
function useStoreRequest() {
  const client = useQueryClient();
  return (request: ExtraRequest | undefined) => {
    if (request)
      client.setQueryData<ExtraRequest[]>(MINE_KEY, (list = []) =>
        list.some(({ id }) => id === request.id)
          ? list.map(cached => (cached.id === request.id ? request : cached))
          : [request, ...list]
      );
    void client.invalidateQueries({ queryKey: MINE_KEY });
  };
}

export function useSubmitRequest() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: NewRequest) => api.call(requestsApi.create, { body }),
    onSettled: useStoreRequest(),
  });
}

export function useWithdrawRequest() {
  const api = useApi();
  return useMutation({
    mutationFn: (id: string) =>
      api.call(requestsApi.withdraw, { params: { id } }),
    onSettled: useStoreRequest(),
  });
}

export function useApprovals() {
  const api = useApi();
  return useQuery({
    queryKey: TO_REVIEW_KEY,
    queryFn: async () => (await api.call(requestsApi.toReview)).items,
    meta: KEPT_OFFLINE,
  });
}

export const usePendingCount = (): number => useApprovals().data?.length ?? 0;

export function useDecideRequest(id: string, answer: 'approve' | 'decline') {
  const api = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body: Decision) =>
      api.call(requestsApi[answer], { params: { id }, body }),
    onSuccess() {
      client.setQueryData<RequestToReview[]>(TO_REVIEW_KEY, list =>
        list?.filter(request => request.id !== id)
      );
    },
    // The seat it took may have been the last, which changes the other cards.
    onSettled: () => void client.invalidateQueries({ queryKey: TO_REVIEW_KEY }),
  });
}
