// The pending requests of a manager's team, and deciding them.

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  requestsApi,
  type Decision,
  type RequestToReview,
} from '@shiftline/shared/contracts/requests';
import { useApi } from '../context/SessionContext';
import { KEPT_OFFLINE, queryKeys } from '../services/queryKeys';

const TO_REVIEW_KEY = [...queryKeys.requests, 'to-review'];

export function useApprovals() {
  const api = useApi();
  return useQuery({
    queryKey: TO_REVIEW_KEY,
    queryFn: async () => (await api.call(requestsApi.toReview)).items,
    meta: KEPT_OFFLINE,
  });
}

export const usePendingCount = (): number => useApprovals().data?.length ?? 0;

export function useDecision(id: string, answer: 'approve' | 'decline') {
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
