// Seats a rider whom the driver lets on, and takes that back.

import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import { routeOfTrip } from '@shiftline/shared/rules/closedStops';
import { boardingStops, twinOf } from '@shiftline/shared/rules/stops';
import type { BookingEntity } from '../../db/entities/Booking';
import { StopEntity } from '../../db/entities/Stop';
import type { TripEntity } from '../../db/entities/Trip';
import type { UserEntity } from '../../db/entities/User';
import { WalkOnEntity } from '../../db/entities/WalkOn';
import { idsOf } from '../../lib/collections';
import { conflict, found } from '../../lib/refusal';
import {
  BY_ADMIN,
  placeBooking,
  placeBookings,
} from '../bookings/placeBookings';
import { releaseBookings } from '../bookings/releaseBookings';
import type { Tx } from '../context';
import { isOfPair, readRoute } from '../network/readRoutes';
import { progressOf } from '../tracking/readProgress';
import { readTrackedTrip } from '../tracking/trackedTrips';
import { readWaitsEndedBy } from '../waitlist/fillSeats';
import { resumeWaits } from '../waitlist/writeWaits';

/** From the stop that the bus last reached, to the rider's usual one. */
async function chooseStops(
  tx: Tx,
  trip: TripEntity,
  route: Route,
  usualStopId: string | null
) {
  const usual =
    usualStopId && (await tx.db.findOneBy(StopEntity, { id: usualStopId }));
  const usualAmong = (stops: Stop[]) =>
    usual ? twinOf(usual, stops) : undefined;
  const { stops } = progressOf(
    await readTrackedTrip(tx, trip, trip.id),
    tx.clock.now()
  );
  const reached = stops.findLastIndex(stop => stop.arrivedAt || stop.passed);
  const candidates = boardingStops(route);
  const isToWork = route.direction === 'to_work';
  const withoutPosition = (isToWork && usualAmong(candidates)) || candidates[0];
  const pickup = found(
    candidates.slice(0, reached + 1).at(-1) ?? withoutPosition,
    'stop'
  );
  const onward = route.stops.filter(({ seq }) => seq > pickup.seq);
  return {
    stopId: pickup.id,
    dropOffStopId: isToWork ? null : usualAmong(onward)?.id,
  };
}

/** `held` is the rider's seat on another bus of this shift, which moves here. */
export async function seatWalkOn(
  tx: Tx,
  trip: TripEntity,
  rider: UserEntity,
  held: BookingEntity | null
): Promise<string> {
  const key = { tripId: trip.id, riderId: rider.id };
  const hasScanned = Boolean(
    (await tx.db.findOneBy(WalkOnEntity, key))?.askedAt
  );
  const route = await readRoute(tx, trip, trip.routeId);
  const isOwnRoute = isOfPair(route, rider.routeId);
  if (!hasScanned && !isOwnRoute) throw conflict('scan_first');

  const heldStopId =
    trip.direction === 'to_work' ? held?.stopId : held?.dropOffStopId;
  const stops = await chooseStops(
    tx,
    trip,
    routeOfTrip(route, trip),
    heldStopId ?? rider.homeStopId
  );
  const { bookingId } = await placeBooking(
    tx,
    trip,
    { ...key, ...stops, replaces: held?.id },
    // The driver may have picked the wrong name, so a moved seat is announced.
    {
      ...BY_ADMIN,
      source: 'walk_on',
      notifyRider: held !== null && !hasScanned,
    }
  );
  const formerSeat = held && {
    tripId: held.tripId,
    stopId: held.stopId,
    dropOffStopId: held.dropOffStopId,
    source: held.source,
    rosterDate: held.rosterDate ?? undefined,
  };
  const formerWaitIds = idsOf(
    await readWaitsEndedBy(tx, trip, [{ bookingId, riderId: rider.id }])
  );
  await tx.db.upsert(
    WalkOnEntity,
    { ...key, askedAt: null, formerSeat, formerWaitIds },
    ['tripId', 'riderId']
  );
  return bookingId;
}

/** Puts a moved seat back, or else releases it, so that it is no no-show. */
export async function unseatWalkOn(tx: Tx, seat: BookingEntity): Promise<void> {
  const { id, tripId, riderId } = seat;
  const walkOn = await tx.db.findOneBy(WalkOnEntity, { tripId, riderId });
  const former = walkOn?.formerSeat;
  if (former) {
    const [placement] = await placeBookings(
      tx,
      seat,
      [{ ...former, riderId, replaces: id }],
      { ...BY_ADMIN, source: former.source, keepsWaits: true }
    );
    if (placement?.outcome === 'moved') return;
  }
  // With the cause `admin`, the rider hears that they have no seat now.
  await releaseBookings(
    tx,
    seat,
    { bookingIds: [id] },
    former ? 'admin' : 'driver'
  );
  if (former?.rosterDate) tx.record(seat, 'ridersChanged', [{ id: riderId }]);
}

/** Gives back the places in line that being let on took from the rider. */
export async function restoreWaits(tx: Tx, seat: BookingEntity): Promise<void> {
  const key = { tripId: seat.tripId, riderId: seat.riderId };
  const ids = (await tx.db.findOneBy(WalkOnEntity, key))?.formerWaitIds ?? [];
  if (ids.length === 0) return;
  await tx.db.update(WalkOnEntity, key, { formerWaitIds: null });
  await resumeWaits(tx, seat, ids);
  // They may have a new route, shift or absence by now.
  tx.record(seat, 'ridersChanged', [{ id: seat.riderId }]);
}
