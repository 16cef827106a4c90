// Tells those who wait for a full bus that they got no seat, or that another
// bus was added for their shift.

import type { WaitedRides } from '@shiftline/shared/contracts/notices';
import { pickupOn } from '@shiftline/shared/rules/stranded';
import { millis } from '@shiftline/shared/rules/time';
import { availabilityOf } from '@shiftline/shared/rules/trips';
import { otherBusesFor } from '@shiftline/shared/rules/waitlist';
import { Any, IsNull } from 'typeorm';
import { TripEntity } from '../../db/entities/Trip';
import { idsOf } from '../../lib/collections';
import type { Handler, Tenant, Tx } from '../context';
import type { EndedWait, Facts } from '../facts';
import { announcementTo, notify } from '../notifications/notify';
import { readOrganisation } from '../organisations/readOrganisation';
import { readShifts } from '../shifts/shifts';
import { readOpenWaits } from './readWaits';

/** Waits with one key share a notice: the earliest ride, and the later pickups. */
function gatherRides(
  waits: readonly EndedWait[],
  keyOf: (wait: EndedWait) => string
) {
  const groups = new Map<string, { first: EndedWait; rides: WaitedRides }>();
  const byPickup = [...waits].sort(
    (a, b) => millis(a.pickupAt) - millis(b.pickupAt)
  );
  for (const wait of byPickup) {
    const { routeName, direction, heldId: bookingId } = wait;
    const pickupAt = new Date(wait.pickupAt).toISOString();
    const ride = { routeName, direction, pickupAt, bookingId };
    const earlier = groups.get(keyOf(wait))?.rides;
    if (!earlier)
      groups.set(keyOf(wait), {
        first: wait,
        rides: { ...ride, laterPickups: [] },
      });
    else if (![earlier.pickupAt, ...earlier.laterPickups].includes(pickupAt))
      earlier.laterPickups.push(pickupAt);
  }
  return [...groups.values()];
}

/** As news, which a bulk job holds back until its last step. */
export const recordNoSeat = (
  tx: Tx,
  tenant: Tenant,
  waits: readonly EndedWait[]
) =>
  tx.record(
    tenant,
    'tripNews',
    waits.map(wait => ({
      kind: 'wait_ended' as const,
      userId: wait.riderId,
      tripId: wait.tripId,
      bookingId: null,
      wait,
    }))
  );

export async function notifyOfNoSeat(
  tx: Tx,
  tenant: Tenant,
  news: readonly Facts['tripNews'][]
) {
  const waits = news.flatMap(one =>
    one.kind === 'wait_ended' ? one.wait : []
  );
  if (waits.length === 0) return;
  const { timezone } = await readOrganisation(tx, tenant);
  const endedAlike = gatherRides(waits, ({ riderId, tripRuns, heldId }) =>
    [riderId, tripRuns, !heldId].join()
  );
  await notify(
    tx,
    tenant,
    endedAlike.map(({ first: { riderId, tripId, tripRuns }, rides }) =>
      announcementTo(
        riderId,
        { tripId, wait: { ...rides, tripRuns } },
        timezone
      )
    )
  );
}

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
    return { ...wait, tripId: bus.id, pickupAt: pickupOn(bus, wait) };
  });
  await notify(
    tx,
    tenant,
    gatherRides(offers, ({ riderId }) => riderId).map(
      ({ first: { riderId, tripId }, rides }) =>
        announcementTo(riderId, { tripId, addedBus: rides }, timezone)
    )
  );
};
