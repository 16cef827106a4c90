// Extra trip requests: a rider's own, and those that a manager decides.

import type { ApiClient } from '@shiftline/shared/client/apiClient';
import {
  newRequestSchema,
  requestsApi,
  type Decision,
  type ExtraRequest,
  type Journey,
  type NewRequest,
  type RequestStatus,
  type RequestToReview,
  type TeamJourney,
  type TeamRequest,
} from '@shiftline/shared/contracts/requests';
import { isStanding } from '@shiftline/shared/rules/requests';
import {
  keepPreviousData,
  queryOptions,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useLiveEvent } from '../../context/LiveContext';
import { useApi } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { KEPT_OFFLINE, queryKeys } from '../../services/queryKeys';
import { useFormat } from '../useFormat';
import { useConfirmedCall } from './confirmedCall';

const MINE_KEY = [...queryKeys.requests, 'mine'];
const TO_REVIEW_KEY = [...queryKeys.requests, 'to-review'];

const myRequestsQuery = (api: ApiClient) =>
  queryOptions({
    queryKey: MINE_KEY,
    queryFn: async () => (await api.call(requestsApi.list)).items,
    meta: KEPT_OFFLINE,
  });

/** For their taxis. One comes with a notification, so they aren't polled. */
export const useRequestsForHome = () =>
  useQuery({ ...myRequestsQuery(useApi()), refetchInterval: false });

export function useMyRequests() {
  const query = useQuery(myRequestsQuery(useApi()));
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

/** Reads a request, and gives it if it has that status. */
function useStatusCheck() {
  const api = useApi();
  return (id: string, status: RequestStatus) => async () => {
    const request = await api.call(requestsApi.get, { params: { id } });
    return request.status === status ? request : undefined;
  };
}

export function useSubmitRequest() {
  const { t } = useTranslation();
  const api = useApi();
  const confirmed = useConfirmedCall();
  const fields = newRequestSchema.keyof().options;
  return useMutation({
    mutationFn: (body: NewRequest) =>
      confirmed({
        send: () => api.call(requestsApi.create, { body }),
        check: async () =>
          (await api.call(requestsApi.list)).items.find(
            request =>
              isStanding(request, api.clock.now()) &&
              fields.every(name => request[name] === body[name])
          ),
        describe: () => t('requests.sent'),
      }),
    onSettled: useStoreRequest(),
  });
}

export function useWithdrawRequest() {
  const { t } = useTranslation();
  const api = useApi();
  const confirmed = useConfirmedCall();
  const hasStatus = useStatusCheck();
  return useMutation({
    mutationFn: (id: string) =>
      confirmed({
        send: () => api.call(requestsApi.withdraw, { params: { id } }),
        check: hasStatus(id, 'withdrawn'),
        describe: () => t('requests.withdrawn'),
      }),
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

export function useTeam() {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.requests, 'team'],
    queryFn: async () => (await api.call(requestsApi.team)).items,
  });
}

export function useTeamOutlook(body: TeamJourney | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.requests, 'team-outlook', body],
    queryFn: body
      ? async () => (await api.call(requestsApi.previewTeam, { body })).items
      : skipToken,
    placeholderData: body && keepPreviousData,
    gcTime: 0,
  });
}

export function useApproveTeam() {
  const { t } = useTranslation();
  const api = useApi();
  const confirmed = useConfirmedCall();
  return useMutation({
    mutationFn: ({ reason, ...body }: TeamRequest) =>
      confirmed({
        send: async () =>
          (
            await api.call(requestsApi.approveTeam, {
              body: { ...body, reason },
            })
          ).items,
        async check() {
          const { items } = await api.call(requestsApi.previewTeam, { body });
          const approved = items.flatMap(({ request }) => request ?? []);
          return approved.length === items.length ? approved : undefined;
        },
        describe: ({ length: count }) => t('requests.team.approved', { count }),
      }),
  });
}

/** Tells of success in a toast, because the card unmounts once it is decided. */
export function useDecideRequest(id: string, status: 'approved' | 'declined') {
  const { t } = useTranslation();
  const { time } = useFormat();
  const api = useApi();
  const client = useQueryClient();
  const toast = useToast();
  const confirmed = useConfirmedCall();
  const hasStatus = useStatusCheck();
  const endpoint =
    status === 'approved' ? requestsApi.approve : requestsApi.decline;

  function describe({ riderName: name, booking }: ExtraRequest) {
    if (status === 'declined')
      return t('requests.approvals.declined', { name });
    return booking
      ? t('requests.approvals.seated', { name, time: time(booking.pickupAt) })
      : t('requests.approvals.passedOn', { name });
  }

  return useMutation({
    mutationFn: (body: Decision) =>
      confirmed({
        send: () => api.call(endpoint, { params: { id }, body }),
        check: hasStatus(id, status),
        describe,
      }),
    onSuccess(decided) {
      toast({
        message: describe(decided),
        tone: decided.booking ? 'good' : 'neutral',
      });
      client.setQueryData<RequestToReview[]>(TO_REVIEW_KEY, list =>
        list?.filter(request => request.id !== id)
      );
    },
    // The seat it took may have been the last, which changes the other cards.
    onSettled: () => void client.invalidateQueries({ queryKey: TO_REVIEW_KEY }),
  });
}
