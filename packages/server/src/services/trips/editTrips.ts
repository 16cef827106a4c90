// An admin changes one trip's time, shift date, driver or bus, or gives many
// to another driver.

import {
  adminTripsApi,
  type AdminTrip,
  type TripEdit,
} from '@shiftline/shared/contracts/admin/trips';
import type { BodyOf } from '@shiftline/shared/contracts/endpoint';
import type { Organisation } from '@shiftline/shared/contracts/me';
import { formatDate, formatInZone } from '@shiftline/shared/rules/time';
import { isOpenStatus } from '@shiftline/shared/rules/trips';
import { firstFew, phrase } from '@shiftline/shared/words/phrase';
import { byId, idsOf, onlyIdOf } from '../../lib/collections';
import { conflict, found, notFound } from '../../lib/refusal';
import { nameTrips } from '../activity/names';
import { describeChanges, recordActivity } from '../activity/recordActivity';
import { lockWithDisplaced, reseatFrom } from '../bookings/adminBookings';
import { lockTrips } from '../bookings/lockTrips';
import { seatRefusal } from '../bookings/seatRefusals';
import { readOrganisation } from '../organisations/readOrganisation';
import { transactional } from '../transactional';
import { readAdminTrip } from './adminTrips';
import { holdDriver, holdVehicle } from './crew';
import { isMoved, reviseByHand, type TripRevision } from './reviseTrips';
import { checkShiftDate, shiftDateAfterMove } from './shiftDates';

function checkStillEditable({ trip, next }: TripRevision) {
  if (trip.status === 'cancelled') throw seatRefusal('trip_cancelled');
  if (trip.status === 'completed') throw seatRefusal('trip_over');
  if (trip.status === 'started' && isMoved(trip, next))
    throw conflict('trip_started.move');
}

const factsOf = (trip: AdminTrip, { timezone }: Organisation) => ({
  departure: formatInZone(trip.departAt, timezone, 'D MMM HH:mm'),
  shiftDate: formatDate(trip.shiftDate, 'D MMM'),
  driver: trip.driverName,
  bus: trip.plate,
});

export const editTrip = transactional(
  async (tx, caller, id: string, edit: TripEdit) => {
    // A driver or bus that stays isn't checked again: it may be out of use by now.
    const seen = await readAdminTrip(tx, caller, id);
    if (edit.driverId && edit.driverId !== seen.driverId)
      await holdDriver(tx, caller, edit.driverId);
    if (edit.vehicleId && edit.vehicleId !== seen.vehicleId)
      await holdVehicle(tx, caller, edit.vehicleId);

    const { displaced = [] } = edit;
    const locked = await lockWithDisplaced(tx, caller, [id], displaced);
    const trip = found(byId(locked).get(id), 'trip');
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
    await reseatFrom(tx, caller, [id], displaced);

    const [revised] = await reviseByHand(tx, caller, [{ trip, next }]);
    if (!revised) return readAdminTrip(tx, caller, id);
    const changes = describeChanges(
      factsOf(revised.before, organisation),
      factsOf(revised.after, organisation)
    );
    await recordActivity(tx, caller, 'trip.changed', id, {
      trips: await nameTrips(tx, caller, [id]),
      // Two drivers may have one name.
      changes: changes ?? phrase('changes.field.driver'),
    });
    return revised.after;
  }
);

/** All or none. Trips that have this driver already are passed over. */
export const reassignTrips = transactional(
  async (
    tx,
    caller,
    { tripIds, driverId }: BodyOf<typeof adminTripsApi.reassign>
  ) => {
    const driver = await holdDriver(tx, caller, driverId);
    const locked = await lockTrips(tx, caller, tripIds);
    if (locked.length < new Set(tripIds).size) throw notFound('trip');

    const trips = locked.filter(trip => trip.driverId !== driverId);
    const closed = trips.filter(({ status }) => !isOpenStatus(status));
    if (closed.length > 0)
      throw conflict('trip_over.reassign', {
        trips: await nameTrips(tx, caller, idsOf(closed)),
      });
    const revisions = trips.map(trip => ({
      trip,
      next: { ...trip, driverId },
    }));

    const changed = await reviseByHand(tx, caller, revisions);
    const former = new Set(changed.map(({ before }) => before.driverName));
    if (trips.length > 0)
      await recordActivity(tx, caller, 'trip.reassigned', onlyIdOf(trips), {
        trips: await nameTrips(tx, caller, idsOf(trips)),
        driver: driver.fullName,
        former: firstFew([...former]),
      });
    return { reassigned: trips.length };
  }
);
