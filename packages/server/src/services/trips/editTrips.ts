// An admin changes one trip's time, shift date, driver or bus.

import type {
  AdminTrip,
  TripEdit,
} from '@shiftline/shared/contracts/admin/trips';
import type { Organisation } from '@shiftline/shared/contracts/me';
import { formatDate, formatInZone, millis } from '@shiftline/shared/rules/time';
import { TripEntity } from '../../db/entities/Trip';
import { describeChanges } from '../activity/recordActivity';
import { recordActivity } from '../activity/recordActivity';
import { readBookings } from '../bookings/readBookings';
import { inTransaction, type Caller, type Context, type Tx } from '../context';
import { readAdminTrip } from './adminTrips';
import { holdDriver, holdVehicle } from './crew';
import { reviseTrips } from './reviseTrips';
import { changesAnything, type TripRevision } from './reviseTrips';
import { checkShiftDate, shiftDateAfterMove } from './shiftDates';
import { readOrganisation } from '../organisations/readOrganisation';
import { byId } from '../../lib/collections';
import { conflict, found } from '../../lib/refusal';
import { lockSeats } from '../bookings/lockTrips';
import { seatRefusal } from '../bookings/seatRefusals';
import { nameTrips } from '../activity/names';
import { reseat } from '../bookings/adminBookings';

function checkStillEditable({ trip, next }: TripRevision) {
  if (trip.status === 'cancelled') throw seatRefusal('trip_cancelled');
  if (trip.status === 'completed') throw seatRefusal('trip_over');
  const moves =
    millis(next.departAt) !== millis(trip.departAt) ||
    next.shiftDate !== trip.shiftDate;
  if (trip.status === 'started' && moves)
    throw conflict(
      'trip_started',
      'This trip has started, so only its driver and bus can change'
    );
}

async function makeRoom(
  tx: Tx,
  caller: Caller,
  tripId: string,
  displaced: NonNullable<TripEdit['displaced']>
) {
  const ids = displaced.map(({ bookingId }) => bookingId);
  const bookings = byId(await readBookings(tx, caller, ids));
  const seats = displaced.map(({ bookingId, toTripId }) => ({
    booking: found(bookings.get(bookingId), 'Booking'),
    toTripId,
  }));
  // A rider who has left the trip in the meantime has made room already.
  await reseat(
    tx,
    caller,
    seats.filter(
      ({ booking }) =>
        booking.tripId === tripId && booking.status !== 'cancelled'
    )
  );
}

const factsOf = (trip: AdminTrip, { timezone }: Organisation) => ({
  departure: formatInZone(trip.departAt, timezone, 'D MMM HH:mm'),
  'shift date': formatDate(trip.shiftDate, 'D MMM'),
  driver: trip.driverName,
  bus: trip.plate,
});

export const editTrip = (
  ctx: Context,
  caller: Caller,
  id: string,
  edit: TripEdit
) =>
  inTransaction(ctx, async tx => {
    // A driver or bus that stays isn't checked again: it may be out of use by now.
    const seen = await readAdminTrip(tx, caller, id);
    if (edit.driverId && edit.driverId !== seen.driverId)
      await holdDriver(tx, caller, edit.driverId);
    if (edit.vehicleId && edit.vehicleId !== seen.vehicleId)
      await holdVehicle(tx, caller, edit.vehicleId);

    const { displaced = [] } = edit;
    const locked = await lockSeats(
      tx,
      caller,
      displaced.map(({ bookingId }) => bookingId),
      [id, ...displaced.flatMap(({ toTripId }) => toTripId ?? [])]
    );
    const trip = found(byId(locked).get(id), 'Trip');
    const organisation = await readOrganisation(tx, caller);
    const departAt = new Date(edit.departAt ?? trip.departAt);
    const next = {
      departAt,
      shiftDate:
        edit.shiftDate ?? shiftDateAfterMove(trip, departAt, organisation),
      driverId: edit.driverId ?? trip.driverId,
      vehicleId: edit.vehicleId ?? trip.vehicleId,
    };
    checkStillEditable({ trip, next });
    checkShiftDate(next, organisation);
    if (displaced.length > 0) await makeRoom(tx, caller, id, displaced);

    const [revised] = await reviseTrips(
      tx,
      caller,
      [{ trip, next }].filter(changesAnything)
    );
    if (!revised) return readAdminTrip(tx, caller, id);
    await tx.db.update(TripEntity, id, { editedByHand: true });
    const changes = describeChanges(
      factsOf(revised.before, organisation),
      factsOf(revised.after, organisation)
    );
    await recordActivity(tx, caller, {
      subject: 'trip',
      subjectId: id,
      summary: `Changed ${await nameTrips(tx, caller, [id])}: ${changes}`,
    });
    return revised.after;
  });
