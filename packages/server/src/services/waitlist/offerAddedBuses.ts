// Tells those who wait for a full bus that another was added for their shift.

import { millis } from '@shiftline/shared/rules/time';
import { availabilityOf } from '@shiftline/shared/rules/trips';
import { otherBusesFor } from '@shiftline/shared/rules/waitlist';
import { addedBusPhrases } from '@shiftline/shared/words/noticeText';
import { word } from '@shiftline/shared/words/word';
import { Any, IsNull } from 'typeorm';
import { TripEntity } from '../../db/entities/Trip';
import { idsOf } from '../../lib/collections';
import type { Handler } from '../context';
import { notify, type AddressedNotice } from '../notifications/notify';
import { readOrganisation } from '../organisations/readOrganisation';
import { readShifts } from '../shifts/shifts';
import { readOpenWaits } from './readWaits';
import { gatherRides } from './writeWaits';

/**
 * They aren't moved unasked, since the bus may be meant for others. The roster
 * seats its own riders.
 */
export const offerAddedBuses: Handler<'tripsAdded'> = async (
  tx,
  tenant,
  added
) => {
  const waits = await readOpenWaits(tx, tenant, { rosterDate: IsNull() });
  if (waits.length === 0) return;
  const settings = await readOrganisation(tx, tenant);
  const { timezone } = settings;
  const shifts = await readShifts(tx, tenant);
  const trips = await tx.db.findBy(TripEntity, {
    id: Any(idsOf(added)),
    shiftDate: Any(waits.map(({ shiftDate }) => shiftDate)),
  });
  const open = trips.filter(trip => {
    const bus = { ...trip, seatsLeft: trip.capacity - trip.seatsTaken };
    return availabilityOf(bus, settings, tx.clock.now()) === 'open';
  });

  const offers = waits.flatMap(wait => {
    const [bus] = otherBusesFor(wait, open, shifts, timezone);
    if (!bus || wait.isOver || bus.id === wait.heldTripId) return [];
    const toStopMs = millis(wait.pickupAt) - millis(wait.departAt);
    const pickupAt = new Date(millis(bus.departAt) + toStopMs);
    return { ...wait, tripId: bus.id, pickupAt };
  });
  await notify(
    tx,
    tenant,
    gatherRides(offers, ({ riderId }) => riderId).map(
      ({ first: { riderId, tripId }, rides }): AddressedNotice => {
        const message = word(addedBusPhrases(rides, timezone).body);
        const payload = { message, tripId, addedBus: rides };
        return { userId: riderId, kind: 'announcement', payload };
      }
    )
  );
};
