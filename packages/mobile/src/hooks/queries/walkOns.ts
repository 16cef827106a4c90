// Riders without a seat on the driver's running trip. Letting one on is never
// queued, since only the server knows whether a seat is free.

import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { boardingApi, type WalkOn } from '@shiftline/shared/contracts/boarding';
import { useAccount, useApi } from '../../context/SessionContext';
import { refresh, storePassenger } from '../../services/cacheUpdates';
import { queryKeys } from '../../services/queryKeys';
import { POLL_WHILE_RUNNING_MS } from './passengers';
import { useConfirmedCall } from './confirmedCall';

const walkOnsKey = (tripId: string) => [...queryKeys.trips, tripId, 'walkOns'];

async function removeWalkOn(
  client: QueryClient,
  tripId: string,
  riderId: string
) {
  await client.cancelQueries({ queryKey: walkOnsKey(tripId) });
  client.setQueryData<WalkOn[]>(walkOnsKey(tripId), list =>
    list?.filter(rider => rider.riderId !== riderId)
  );
}

/** Who has scanned and waits for the driver's answer, earliest first. */
export function useWalkOns(id: string): WalkOn[] {
  const api = useApi();
  const { allowWalkOns } = useAccount().organisation;
  const { data } = useQuery({
    queryKey: walkOnsKey(id),
    queryFn: async () =>
      (await api.call(boardingApi.walkOns, { params: { id } })).items,
    enabled: allowWalkOns,
    refetchInterval: POLL_WHILE_RUNNING_MS,
    gcTime: 0,
  });
  return (allowWalkOns && data) || [];
}

export function useRidersNamed(id: string, name: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['ridersNamed', id, name],
    queryFn: async () =>
      (
        await api.call(boardingApi.findRiders, {
          params: { id },
          query: { name },
        })
      ).items,
    enabled: name !== '',
    placeholderData: name ? keepPreviousData : undefined,
    refetchInterval: false,
    gcTime: 0,
  });
}

export function useLetOn(id: string) {
  const api = useApi();
  const client = useQueryClient();
  const confirmed = useConfirmedCall();
  const params = { id };
  return useMutation({
    mutationFn: (riderId: string) =>
      confirmed({
        send: () => api.call(boardingApi.letOn, { params, body: { riderId } }),
        check: async () =>
          (await api.call(boardingApi.passengers, { params })).items.find(
            one => one.riderId === riderId && one.status === 'attended'
          ),
      }),
    onSuccess(passenger) {
      storePassenger(client, id, passenger);
      return removeWalkOn(client, id, passenger.riderId);
    },
    onSettled: () => refresh(client, queryKeys.trips),
  });
}

/** The question goes at once. If the call fails, the next poll brings it back. */
export function useDeclineWalkOn(id: string) {
  const api = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (riderId: string) =>
      api.call(boardingApi.declineWalkOn, { params: { id, riderId } }),
    onMutate: riderId => removeWalkOn(client, id, riderId),
  });
}
