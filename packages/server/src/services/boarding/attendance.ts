// Attendance set by hand. A driver ticks riders or lets them on, and can undo
// only that. An admin can correct anything, and that is final.

import type { Passenger } from '@shiftline/shared/contracts/boarding';
import { ACTIVE_STATUSES } from '@shiftline/shared/rules/bookings';
import { wasCutOff } from '@shiftline/shared/rules/noShows';
import { millis } from '@shiftline/shared/rules/time';
import { In } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import type { TripEntity } from '../../db/entities/Trip';
import { violates } from '../../db/errors';
import { conflict, found } from '../../lib/refusal';
import { lockTrip, lockTrips, lockUser } from '../bookings/lockTrips';
import { type Caller, type Tx } from '../context';
import { requireCrew } from '../tracking/tripGuards';
import { transactional } from '../transactional';
import {
  recordAdminAction,
  requireCorrectable,
  whenTapped,
} from './crewActions';
import { publishAttendance, readCrewTrip, readPassenger } from './passengers';
import { restoreWaits, seatWalkOn, unseatWalkOn } from './walkOnSeats';
import { requireWalkOns } from './walkOns';

interface Tick {
  tripId: string;
  bookingId: string;
  onBoard: boolean;
  at?: string;
}

/** A queued tick may arrive after the trip has gone to another driver. */
function wasDriverAt({ id }: Caller, { relievedAt }: TripEntity, at?: string) {
  const until = relievedAt[id];
  return at && until && millis(at) <= millis(until);
}

/** Whether the tick changes anything. Throws if the change isn't allowed. */
function isChange(caller: Caller, booking: BookingEntity, onBoard: boolean) {
  const method = booking.checkInMethod;
  const agrees = onBoard === (booking.status === 'attended');
  // An admin who confirms a state makes it final. A scan keeps its method.
  if (caller.role === 'admin')
    return !agrees || (method !== 'admin' && method !== 'scan');
  if (agrees) return false;
  if (method === 'admin') throw conflict('admin_decided');
  if (method === 'scan') throw conflict('scanned');
  return true;
}

/** What ending the trip made, or will make, of a rider who isn't on board. */
function absenceOn({ status, cutShort, endedAt }: TripEntity) {
  if (cutShort)
    return {
      status: 'cancelled',
      cancelCause: 'trip',
      cancelledAt: endedAt,
    } as const;
  return { status: status === 'completed' ? 'no_show' : 'booked' } as const;
}

const PRESENCE = {
  status: 'attended',
  cancelCause: null,
  cancelledAt: null,
} as const;

async function writeTick(
  tx: Tx,
  caller: Caller,
  trip: TripEntity,
  booking: BookingEntity,
  { onBoard, at }: Tick
) {
  const isAdmin = caller.role === 'admin';
  const checkedInAt = booking.checkedInAt ?? whenTapped(tx, trip, at);
  const isAttributed = onBoard || isAdmin;
  try {
    await tx.db.update(BookingEntity, booking.id, {
      ...(onBoard ? PRESENCE : absenceOn(trip)),
      // Someone who was let on by mistake never booked this bus.
      excused:
        booking.excused ||
        (!onBoard &&
          booking.source === 'walk_on' &&
          trip.status === 'completed'),
      checkedInAt: onBoard ? checkedInAt : null,
      checkInMethod: isAttributed ? (isAdmin ? 'admin' : 'driver') : null,
      checkedInById: isAttributed ? caller.id : null,
    });
  } catch (error) {
    if (!violates(error, 'bookings_one_per_direction')) throw error;
    throw conflict('double_booked.tick');
  }
}

async function applyTick(
  tx: Tx,
  caller: Caller,
  trip: TripEntity,
  tick: Tick
): Promise<Passenger> {
  const { tripId, bookingId, onBoard } = tick;
  const booking = found(
    await tx.db.findOne(BookingEntity, {
      where: { id: bookingId, tripId },
      lock: { mode: 'for_no_key_update' },
    }),
    'booking'
  );

  if (booking.status === 'cancelled' && !wasCutOff(booking, trip))
    throw conflict('not_booked.scan');
  if (!isChange(caller, booking, onBoard)) return readPassenger(tx, bookingId);

  await writeTick(tx, caller, trip, booking, tick);
  const passenger = await readPassenger(tx, bookingId);
  if (booking.source === 'walk_on' && passenger.status === 'booked') {
    await unseatWalkOn(tx, booking);
    passenger.status = 'cancelled';
  }
  if (booking.source === 'walk_on' && !onBoard) await restoreWaits(tx, booking);
  publishAttendance(tx, trip, passenger);
  const action = onBoard ? 'markedOnBoard' : 'markedAbsent';
  await recordAdminAction(tx, caller, tripId, action, passenger.fullName);
  return passenger;
}

export const setAttendance = transactional(async (tx, caller, tick: Tick) => {
  const trip = await lockTrip(tx, caller, tick.tripId);
  if (!wasDriverAt(caller, trip, tick.at)) requireCrew(caller, trip);
  requireCorrectable(caller, trip, tick.at);
  return applyTick(tx, caller, trip, tick);
});

/** Seats the rider and ticks them. One who has a seat here is only ticked. */
export const letOn = transactional(
  async (tx, driver, tripId: string, riderId: string) => {
    const { orgId, shiftDate, direction } = await readCrewTrip(
      tx,
      driver,
      tripId
    );
    const rider = found(await lockUser(tx, { orgId }, riderId), 'rider');
    const held = await tx.db.findOneBy(BookingEntity, {
      riderId,
      shiftDate,
      direction,
      status: In(ACTIVE_STATUSES),
    });
    const trips = await lockTrips(tx, driver, [tripId, held?.tripId ?? tripId]);
    const trip = found(
      trips.find(({ id }) => id === tripId),
      'trip'
    );
    requireCrew(driver, trip);
    await requireWalkOns(tx, trip);

    const bookingId =
      held?.tripId === tripId
        ? held.id
        : await seatWalkOn(tx, trip, rider, held);
    return applyTick(tx, driver, trip, { tripId, bookingId, onBoard: true });
  }
);
