// Gives several trips to one driver, and finds where that would overlap.

import {
  adminTripsApi,
  type AdminTrip,
  type Overlap,
} from '@shiftline/shared/contracts/admin/trips';
import { useMutation, useQueries } from '@tanstack/react-query';
import { api } from '../services/api';
import { refreshQueries } from '../services/queryClient';
import { ASKED_ONCE, queryOf } from './useApi';

/** One after the other. After a refusal it can be repeated, and tells nobody twice. */
export const useHandOver = (trips: AdminTrip[]) =>
  useMutation({
    async mutationFn(body: { driverId: string }) {
      for (const { id } of trips)
        await api.call(adminTripsApi.update, { params: { id }, body });
    },
    onSettled: () => void refreshQueries(),
  });

const runTogether = (a: AdminTrip, b: AdminTrip) =>
  a !== b && a.departAt < b.finishAt && b.departAt < a.finishAt;

export function useHandOverOverlaps(
  trips: AdminTrip[],
  driver: { id: string; fullName: string }
): Overlap[] {
  const answers = useQueries({
    queries: trips.map(
      ({ id: exceptTripId, routeId, vehicleId, departAt }) => ({
        ...queryOf(adminTripsApi.overlaps, {
          query: {
            routeId,
            vehicleId,
            departAt,
            exceptTripId,
            driverId: driver.id,
          },
        }),
        ...ASKED_ONCE,
      })
    ),
  });
  const withTheirOwn = answers
    .flatMap(({ data }) => data?.items ?? [])
    .filter(({ driverName }) => driverName);
  const withEachOther = trips
    .filter(trip => trips.some(other => runTogether(trip, other)))
    .map(trip => ({ ...trip, tripId: trip.id }));

  const byTrip = new Map(
    [...withTheirOwn, ...withEachOther].map(overlap => [
      overlap.tripId,
      { ...overlap, driverName: driver.fullName, plate: null },
    ])
  );
  return [...byTrip.values()];
}
