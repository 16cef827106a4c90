// The rider's roster, and their choice of whether it books their seats.

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { ownRosterApi } from '@shiftline/shared/contracts/roster';
import { useApi } from '../../context/SessionContext';
import { refresh } from '../../services/cacheUpdates';
import { KEPT_OFFLINE, queryKeys } from '../../services/queryKeys';
import { useConfirmedCall } from './confirmedCall';

export function useMyRoster() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.roster,
    queryFn: () => api.call(ownRosterApi.get),
    meta: KEPT_OFFLINE,
  });
}

export function useBookRosteredShifts() {
  const api = useApi();
  const client = useQueryClient();
  const confirmed = useConfirmedCall();
  const { roster, bookings, trips } = queryKeys;
  return useMutation({
    mutationFn: (booksRosteredShifts: boolean) =>
      confirmed({
        send: () =>
          api.call(ownRosterApi.update, { body: { booksRosteredShifts } }),
        async check() {
          const saved = await api.call(ownRosterApi.get);
          return saved.booksRosteredShifts === booksRosteredShifts
            ? saved
            : undefined;
        },
      }),
    onSuccess: saved => client.setQueryData(roster, saved),
    onSettled: () => refresh(client, roster, bookings, trips),
  });
}
