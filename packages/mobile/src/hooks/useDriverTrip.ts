// One of the driver's trips, which may lie beyond the days that they list.

import { useQueryClient } from '@tanstack/react-query';
import { hasCode } from '@shiftline/shared/client/apiError';
import { useDriverRun } from '../context/DriverRunContext';
import { queryKeys } from '../services/queryKeys';
import { useTrip } from './useTrips';

export function useDriverTrip(tripId: string) {
  const client = useQueryClient();
  const listed = useDriverRun().trips.data?.find(({ id }) => id === tripId);
  const { data, error } = useTrip(tripId);
  const isReassigned = hasCode(error, 'not_found');
  return {
    data: isReassigned ? undefined : (listed ?? data),
    error,
    /** Its passengers and progress too. */
    refetch: () => client.invalidateQueries({ queryKey: queryKeys.trips }),
    isReassigned,
  };
}
