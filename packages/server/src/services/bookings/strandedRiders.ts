// Seats a rider after the cut-off, if a bus of that shift has failed them.

import { stopsOfTrip } from '@shiftline/shared/rules/closedStops';
import { hasFailed, isStranded } from '@shiftline/shared/rules/stranded';
import { TripEntity } from '../../db/entities/Trip';
import { TripTrackEntity } from '../../db/entities/TripTrack';
import type { Tenant, Tx } from '../context';
import { readRoute } from '../network/readRoutes';
import {
  BY_RIDER,
  placeBookings,
  type Placement,
  type SeatRequest,
} from './placeBookings';
import { isStillToCome } from './planMoves';
import { listBookings } from './readBookings';
import type { SeatRefusalCode } from './seatRefusals';

async function findObstacle(
  tx: Tx,
  tenant: Tenant,
  { riderId, tripId, stopId }: SeatRequest
): Promise<SeatRefusalCode | undefined> {
  const now = tx.clock.now();
  const seats = await listBookings(tx, { ...tenant, id: riderId });
  const shifts = seats
    .filter(seat => isStranded(seat, now))
    .map(({ direction, shiftDate }) => ({ id: tripId, direction, shiftDate }));
  const trip = shifts.length > 0 && (await tx.db.findOneBy(TripEntity, shifts));
  if (!trip) return 'booking_closed';
  if (hasFailed(trip, now)) return 'bus_not_coming';

  const route = await readRoute(tx, tenant, trip.routeId);
  const stops = stopsOfTrip(route.stops, trip);
  const usedId = trip.closedStops?.[stopId]?.replacementStopId ?? stopId;
  const index = stops.findIndex(({ id }) => id === usedId);
  const stop = stops[index];
  if (!stop) return 'unknown_stop';
  const track = (await tx.db.findOneBy(TripTrackEntity, { tripId }))?.track;
  return isStillToCome(trip, track, [stop, index], now)
    ? undefined
    : 'pickup_passed';
}

export async function placeIfStranded(
  tx: Tx,
  tenant: Tenant,
  request: SeatRequest
): Promise<Placement[]> {
  const code = await findObstacle(tx, tenant, request);
  return code
    ? [{ outcome: 'refused', code }]
    : placeBookings(tx, tenant, [request], {
        ...BY_RIDER,
        withinBookingWindow: false,
      });
}
