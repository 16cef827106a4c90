// The days on which the rider is away.

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ApiClient } from '@shiftline/shared/client/apiClient';
import {
  absencesApi,
  type AwayDates,
} from '@shiftline/shared/contracts/absences';
import { isAwayOn, seatsDuring } from '@shiftline/shared/rules/absences';
import { useApi } from '../../context/SessionContext';
import { refresh } from '../../services/cacheUpdates';
import { KEPT_OFFLINE, queryKeys } from '../../services/queryKeys';
import { readBookings } from './bookings';
import { useConfirmedCall } from './confirmedCall';

const readAbsences = async (api: ApiClient) =>
  (await api.call(absencesApi.list)).items;

export function useAbsences() {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.bookings, 'absences'],
    queryFn: () => readAbsences(api),
    refetchInterval: false,
    meta: KEPT_OFFLINE,
  });
}

function useRefreshSeats() {
  const client = useQueryClient();
  return () => refresh(client, queryKeys.bookings, queryKeys.trips);
}

/** The absence that covers these dates, with what became of their seats. */
async function findAdded(api: ApiClient, dates: AwayDates) {
  const [absences, seats] = await Promise.all([
    readAbsences(api),
    readBookings(api),
  ]);
  const absence = absences.find(
    one => isAwayOn(dates.fromDate, [one]) && isAwayOn(dates.untilDate, [one])
  );
  const released = seats.filter(
    ({ cancelCause, shiftDate }) =>
      cancelCause === 'absence' && isAwayOn(shiftDate, [dates])
  );
  return absence && { ...absence, released, kept: seatsDuring(dates, seats) };
}

export function useAddAbsence() {
  const api = useApi();
  const confirmed = useConfirmedCall();
  return useMutation({
    mutationFn: (body: AwayDates) =>
      confirmed({
        send: () => api.call(absencesApi.create, { body }),
        check: () => findAdded(api, body),
      }),
    onSettled: useRefreshSeats(),
  });
}

export function useEndAbsence(id: string) {
  const api = useApi();
  const confirmed = useConfirmedCall();
  return useMutation({
    mutationFn: () =>
      confirmed<unknown>({
        send: () => api.call(absencesApi.end, { params: { id } }),
        check: async () =>
          (await readAbsences(api)).every(one => one.id !== id),
      }),
    onSettled: useRefreshSeats(),
  });
}
