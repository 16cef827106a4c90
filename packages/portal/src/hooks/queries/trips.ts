// Server data about trips.

import { todayApi } from '@shiftline/shared/contracts/admin/today';
import {
  adminTripsApi,
  type AdminTrip,
  type Overlap,
} from '@shiftline/shared/contracts/admin/trips';
import { useQueries } from '@tanstack/react-query';
import { apiQueryOptions, FETCH_ONCE, useApiQuery } from './api';
import { LIVE_POLL, useLiveProgress } from './live';

/** The progress that Today shows, so that no list tells another story. */
export function useRunningTrips(trips: AdminTrip[] = []) {
  const isAnyRunning = trips.some(({ status }) => status === 'started');
  const { data } = useApiQuery(
    todayApi.get,
    isAnyRunning ? undefined : null,
    LIVE_POLL
  );
  return useLiveProgress(data?.progress ?? []);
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
