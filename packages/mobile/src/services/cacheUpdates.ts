// Updates the query cache after a live event or a reply.

import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { Passenger } from '@shiftline/shared/contracts/boarding';
import type { TripProgress } from '@shiftline/shared/contracts/tracking';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { newerProgress } from '@shiftline/shared/rules/progress';
import { tripKeys } from './queryKeys';

export function refresh(client: QueryClient, ...roots: QueryKey[]) {
  for (const queryKey of roots) {
    // Invalidating doesn't restart a first or inactive fetch, whose reply may
    // predate the change. So invalidate those again when they finish.
    const inFlight = client.getQueryCache().findAll({
      queryKey,
      fetchStatus: 'fetching',
      predicate: query => query.state.data === undefined || !query.isActive(),
    });
    for (const query of inFlight)
      void Promise.allSettled([query.promise]).then(() =>
        client.invalidateQueries(
          { queryKey: query.queryKey, exact: true },
          { cancelRefetch: false }
        )
      );
    void client.invalidateQueries({ queryKey });
  }
}

/** Query options that take initial data, and its age, from a cached list. */
export function initialDataFromList<Item extends { id: string }>(
  client: QueryClient,
  listKey: QueryKey,
  id: string | undefined
) {
  const list = client.getQueryState<Item[]>(listKey);
  return {
    initialData: () => list?.data?.find(item => item.id === id),
    initialDataUpdatedAt: list?.dataUpdatedAt,
    refetchOnMount: list?.isInvalidated ? ('always' as const) : true,
  };
}

function updateList<Item>(
  client: QueryClient,
  queryKey: QueryKey,
  update: (list: Item[]) => Item[]
) {
  client.setQueryData<Item[]>(queryKey, list => list && update(list));
  // A fetch in flight started earlier, and would bring the old item back.
  void client.invalidateQueries({ queryKey, fetchStatus: 'fetching' });
}

export const storeDriverTrip = (client: QueryClient, trip: Trip) =>
  updateList<Trip>(client, tripKeys.driven, list =>
    list.map(cached => (cached.id === trip.id ? trip : cached))
  );

export const storePassenger = (
  client: QueryClient,
  tripId: string,
  passenger: Passenger
) =>
  updateList<Passenger>(client, tripKeys.passengers(tripId), list =>
    list
      .filter(({ bookingId }) => bookingId !== passenger.bookingId)
      .concat(passenger.status === 'cancelled' ? [] : passenger)
  );

export function storeProgress(client: QueryClient, progress: TripProgress) {
  client.setQueryData<TripProgress>(
    tripKeys.progress(progress.tripId),
    cached => newerProgress(cached, progress)
  );
}
