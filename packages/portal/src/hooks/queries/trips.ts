// Server data about trips.

import {
  adminTripsApi,
  type AdminTrip,
  type Overlap,
} from '@shiftline/shared/contracts/admin/trips';
import { useQueries } from '@tanstack/react-query';
import { useTripNames } from '../useTripNames';
import { apiQueryOptions, FETCH_ONCE, useRecord } from './api';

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

const overlapInTime = (a: AdminTrip, b: AdminTrip) =>
  a !== b && a.departAt < b.finishAt && b.departAt < a.finishAt;

/** The trips that would overlap if this driver took all of `trips`. */
export function useDriverOverlaps(
  trips: AdminTrip[],
  { id: driverId, fullName }: { id: string; fullName: string }
): Overlap[] {
  const results = useQueries({
    queries: trips.map(({ id: exceptTripId, routeId, vehicleId, departAt }) => {
      const query = { routeId, vehicleId, departAt, exceptTripId, driverId };
      const options = apiQueryOptions(adminTripsApi.overlaps, { query });
      return { ...options, ...FETCH_ONCE };
    }),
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
      { ...overlap, driverName: fullName, plate: null },
    ])
  );
  return [...byTrip.values()];
}
