// The seats held on a route's coming trips, each with the stops at its two ends.

import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import type { Caller, Context } from '../context';
import { byId } from '../../lib/collections';
import { selectComingTrips } from './comingWork';

interface SeatRow {
  id: string;
  riderId: string;
  tripId: string;
  departAt: Date;
  stopId: string;
  dropOffStopId: string | null;
  onBoard: boolean;
}

export interface ComingSeat extends SeatRow {
  pickup: Stop;
  destination: Stop;
}

export async function readComingSeats(
  ctx: Context,
  caller: Caller,
  route: Route
): Promise<ComingSeat[]> {
  const rows = await selectComingTrips(ctx, caller)
    .innerJoin('bookings', 'seat', 'seat.tripId = trip.id')
    .select('seat.id', 'id')
    .addSelect([
      '"riderId"',
      '"tripId"',
      '"departAt"',
      '"stopId"',
      '"dropOffStopId"',
    ])
    .addSelect(`seat.status = 'attended'`, 'onBoard')
    .andWhere({ routeId: route.id })
    .andWhere(`seat.status IN ('booked', 'attended')`)
    .getRawMany<SeatRow>();

  const stops = byId(route.stops);
  return rows.flatMap(row => {
    const pickup = stops.get(row.stopId);
    const destination = row.dropOffStopId
      ? stops.get(row.dropOffStopId)
      : route.stops.at(-1);
    return pickup && destination ? [{ ...row, pickup, destination }] : [];
  });
}
