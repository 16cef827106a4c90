// The trips that a trip's riders could move to, as a select's options.

import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { useApiQuery } from './useApi';
import { useTripNames } from './useTripNames';

export function useAlternatives(tripId: string) {
  const { optionName } = useTripNames();
  const { data, error } = useApiQuery(adminTripsApi.alternatives, {
    params: { id: tripId },
  });
  const options = data?.items.map(trip => ({
    value: trip.id,
    label: optionName(trip, `${trip.seatsLeft} free`),
    seatsLeft: trip.seatsLeft,
  }));
  return { data: options, error };
}
