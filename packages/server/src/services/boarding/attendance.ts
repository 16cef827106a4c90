// Attendance set by hand. A driver ticks riders and can undo only such a tick;
// an admin can correct anything, and that is final.

import type { Passenger } from '@shiftline/shared/contracts/boarding';
import { CLOCK_SKEW_MS, millis } from '@shiftline/shared/rules/time';
import { BookingEntity } from '../../db/entities/Booking';
import type { TripEntity } from '../../db/entities/Trip';
import { violates } from '../../db/errors';
import { conflict, found } from '../../lib/refusal';
import { lockTrip } from '../bookings/lockTrips';
import { inTransaction, type Caller, type Context, type Tx } from '../context';
import { requireCrew, requireRunning } from '../tracking/tripGuards';
import { recordAdminAction, whenTapped } from './crewActions';
import { publishAttendance, readPassenger } from './passengers';

interface Tick {
  tripId: string;
  bookingId: string;
  onBoard: boolean;
  at?: string;
}

const wasRunningAt = ({ startedAt, endedAt }: TripEntity, at?: string) =>
  at &&
  startedAt &&
  endedAt &&
  millis(at) >= millis(startedAt) - CLOCK_SKEW_MS &&
  millis(at) <= millis(endedAt) + CLOCK_SKEW_MS;

/** A queued tick may arrive after the trip has gone to another driver. */
function wasDriverAt({ id }: Caller, { relievedAt }: TripEntity, at?: string) {
  const until = relievedAt[id];
  return at && until && millis(at) <= millis(until);
}

/** Whether the tick changes anything. Throws if the change isn't allowed. */
function isChange(caller: Caller, booking: BookingEntity, onBoard: boolean) {
  const method = booking.checkInMethod;
  if (booking.status === 'cancelled') throw conflict('not_booked.scan');
  const agrees = onBoard === (booking.status === 'attended');
  // An admin who confirms a state makes it final. A scan keeps its method.
  if (caller.role === 'admin')
    return !agrees || (method !== 'admin' && method !== 'scan');
  if (agrees) return false;
  if (method === 'admin') throw conflict('admin_decided');
  if (method === 'scan') throw conflict('scanned');
  return true;
}

async function writeTick(
  tx: Tx,
  caller: Caller,
  trip: TripEntity,
  booking: BookingEntity,
  { onBoard, at }: Tick
) {
  const isAdmin = caller.role === 'admin';
  const absent = trip.status === 'completed' ? 'no_show' : 'booked';
  const checkedInAt = booking.checkedInAt ?? whenTapped(tx, trip, at);
  const isAttributed = onBoard || isAdmin;
  try {
    await tx.db.update(BookingEntity, booking.id, {
      status: onBoard ? 'attended' : absent,
      checkedInAt: onBoard ? checkedInAt : null,
      checkInMethod: isAttributed ? (isAdmin ? 'admin' : 'driver') : null,
      checkedInById: isAttributed ? caller.id : null,
    });
  } catch (error) {
    if (!violates(error, 'bookings_one_per_direction')) throw error;
    throw conflict('double_booked.tick');
  }
}

export const setAttendance = (
  ctx: Context,
  caller: Caller,
  tick: Tick
): Promise<Passenger> =>
  inTransaction(ctx, async tx => {
    const { tripId, bookingId, onBoard } = tick;
    const trip = await lockTrip(tx, caller, tripId);
    if (!wasDriverAt(caller, trip, tick.at)) requireCrew(caller, trip);
    const mayCorrect = caller.role === 'admin' || wasRunningAt(trip, tick.at);
    if (trip.status !== 'completed' || !mayCorrect) requireRunning(trip);

    const booking = found(
      await tx.db.findOne(BookingEntity, {
        where: { id: bookingId, tripId },
        lock: { mode: 'for_no_key_update' },
      }),
      'booking'
    );
    if (!isChange(caller, booking, onBoard))
      return readPassenger(tx, bookingId);

    await writeTick(tx, caller, trip, booking, tick);
    const passenger = await readPassenger(tx, bookingId);
    publishAttendance(tx, trip, passenger);
    const action = onBoard ? 'markedOnBoard' : 'markedAbsent';
    await recordAdminAction(tx, caller, tripId, action, passenger.fullName);
    return passenger;
  });
