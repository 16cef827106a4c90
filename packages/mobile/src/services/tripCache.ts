// Puts what an event or a reply says about a trip straight into the cache.

import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { Passenger } from '@shiftline/shared/contracts/boarding';
import type { TripProgress } from '@shiftline/shared/contracts/tracking';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { newerProgress } from '@shiftline/shared/rules/progress';
import { queryKeys } from './queryKeys';

export const tripKeys = {
  driven: [...queryKeys.trips, 'driven'],
  progress: (tripId: string) => [...queryKeys.trips, tripId, 'progress'],
  passengers: (tripId: string) => [...queryKeys.trips, tripId, 'passengers'],
};

function replaceInList<Item>(
  client: QueryClient,
  queryKey: QueryKey,
  idField: keyof Item,
  item: Item
) {
  client.setQueryData<Item[]>(queryKey, list =>
    list?.map(held => (held[idField] === item[idField] ? item : held))
  );
  // A read that is under way began earlier, and would bring the old item back.
  void client.invalidateQueries({ queryKey, fetchStatus: 'fetching' });
}

export const storeDrivenTrip = (client: QueryClient, trip: Trip) =>
  replaceInList(client, tripKeys.driven, 'id', trip);

export const storePassenger = (
  client: QueryClient,
  tripId: string,
  passenger: Passenger
) => replaceInList(client, tripKeys.passengers(tripId), 'bookingId', passenger);

export function storeProgress(client: QueryClient, progress: TripProgress) {
  client.setQueryData<TripProgress>(tripKeys.progress(progress.tripId), held =>
    newerProgress(held, progress)
  );
}
