// The days on which the rider is away.

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  absencesApi,
  type AwayDates,
} from '@shiftline/shared/contracts/absences';
import { useApi } from '../../context/SessionContext';
import { KEPT_OFFLINE, queryKeys } from '../../services/queryKeys';

export function useAbsences() {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.bookings, 'absences'],
    queryFn: async () => (await api.call(absencesApi.list)).items,
    refetchInterval: false,
    meta: KEPT_OFFLINE,
  });
}

function useRefreshSeats() {
  const client = useQueryClient();
  return () => {
    for (const queryKey of [queryKeys.bookings, queryKeys.trips])
      void client.invalidateQueries({ queryKey });
  };
}

export function useAddAbsence() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: AwayDates) => api.call(absencesApi.create, { body }),
    onSettled: useRefreshSeats(),
  });
}

export function useEndAbsence(id: string) {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.call(absencesApi.end, { params: { id } }),
    onSettled: useRefreshSeats(),
  });
}
