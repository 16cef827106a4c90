// Server data about trips.

import {
  adminTripsApi,
  type AdminTrip,
  type Overlap,
} from '@shiftline/shared/contracts/admin/trips';
import { useMutation, useQueries } from '@tanstack/react-query';
import { api } from '../../services/api';
import { refreshQueries } from '../../services/queryClient';
import { apiQueryOptions, FETCH_ONCE, useRecord } from '../useApi';
import { useTripNames } from '../useTripNames';

export function useAlternativeTrips(tripId: string) {
  const { optionName } = useTripNames();
  const { data, error } = useRecord(adminTripsApi.alternatives, tripId);
  const options = data?.items.map(trip => ({
    value: trip.id,
    label: optionName(trip, `${trip.seatsLeft} free`),
    seatsLeft: trip.seatsLeft,
  }));
  return { data: options, error };
}

/** One after the other. After a refusal it can be repeated, and tells nobody twice. */
export const useHandOver = (trips: AdminTrip[]) =>
  useMutation({
    async mutationFn(body: { driverId: string }) {
      for (const { id } of trips)
        await api.call(adminTripsApi.update, { params: { id }, body });
    },
    onSettled: () => void refreshQueries(),
  });

const overlapInTime = (a: AdminTrip, b: AdminTrip) =>
  a !== b && a.departAt < b.finishAt && b.departAt < a.finishAt;

export function useDriverOverlaps(
  trips: AdminTrip[],
  driver: { id: string; fullName: string }
): Overlap[] {
  const results = useQueries({
    queries: trips.map(
      ({ id: exceptTripId, routeId, vehicleId, departAt }) => ({
        ...apiQueryOptions(adminTripsApi.overlaps, {
          query: {
            routeId,
            vehicleId,
            departAt,
            exceptTripId,
            driverId: driver.id,
          },
        }),
        ...FETCH_ONCE,
      })
    ),
  });
  const withDriversTrips = results
    .flatMap(({ data }) => data?.items ?? [])
    .filter(({ driverName }) => driverName);
  const withEachOther = trips
    .filter(trip => trips.some(other => overlapInTime(trip, other)))
    .map(trip => ({ ...trip, tripId: trip.id }));

  const byTrip = new Map(
    [...withDriversTrips, ...withEachOther].map(overlap => [
      overlap.tripId,
      { ...overlap, driverName: driver.fullName, plate: null },
    ])
  );
  return [...byTrip.values()];
}
