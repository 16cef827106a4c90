// An admin changes one trip's time, shift date, driver or bus.

import type { TripEdit } from '@shiftline/shared/contracts/admin/trips';
import { formatDate, formatInZone, millis } from '@shiftline/shared/rules/time';
import { TripEntity } from '../../db/entities/Trip';
import { recordActivity } from '../activity/recordActivity';
import { readBookings } from '../bookings/readBookings';
import { inTransaction, type Caller, type Context, type Tx } from '../context';
import { readAdminTrip } from '../dispatch/adminTrips';
import { holdDriver, holdVehicle } from '../dispatch/crew';
import {
  changesAnything,
  reviseTrips,
  type RevisedTrip,
} from '../dispatch/reviseTrips';
import type { Revision } from '../dispatch/revisionChecks';
import { checkShiftDate, shiftDateAfterMove } from '../dispatch/shiftDates';
import { nameTrips } from '../dispatch/tripNames';
import { readOrganisation } from '../organisations/readOrganisation';
import { conflict, found } from '../refusal';
import { lockTrips } from '../seats/lockTrips';
import { seatRefusal } from '../seats/seatRefusals';
import { reseat } from './adminBookings';

function checkStillEditable({ trip, next }: Revision) {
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
  { displaced = [] }: TripEdit
) {
  if (displaced.length === 0) return;
  const bookings = await readBookings(
    tx,
    caller,
    displaced.map(({ bookingId }) => bookingId)
  );
  const seats = displaced.map(({ bookingId, toTripId }) => ({
    booking: found(
      bookings.find(({ id }) => id === bookingId),
      'Booking'
    ),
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

function describe({ before, after }: RevisedTrip, timezone: string): string {
  const [was = {}, is = {}] = [before, after].map(
    (trip): Record<string, string> => ({
      departure: formatInZone(trip.departAt, timezone, 'D MMM HH:mm'),
      'shift date': formatDate(trip.shiftDate, 'D MMM'),
      driver: trip.driverName,
      bus: trip.plate,
    })
  );
  return Object.keys(was)
    .filter(term => was[term] !== is[term])
    .map(term => `${term} from ${was[term]} to ${is[term]}`)
    .join(', ');
}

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

    const targetIds = (edit.displaced ?? []).flatMap(
      rider => rider.toTripId ?? []
    );
    const locked = await lockTrips(tx, caller, [id, ...targetIds]);
    const trip = found(
      locked.find(one => one.id === id),
      'Trip'
    );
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
    await makeRoom(tx, caller, id, edit);

    const [revised] = await reviseTrips(
      tx,
      caller,
      [{ trip, next }].filter(changesAnything)
    );
    if (!revised) return readAdminTrip(tx, caller, id);
    await tx.db.update(TripEntity, id, { editedByHand: true });
    await recordActivity(tx, caller, {
      subject: 'trip',
      subjectId: id,
      summary: `Changed ${await nameTrips(tx, caller, [id])}: ${describe(revised, organisation.timezone)}`,
    });
    return revised.after;
  });
