// A rider joins and leaves a full trip's waiting list.

import type { WaitChoice } from '@shiftline/shared/contracts/waitlist';
import { canGiveUp, seatInShift } from '@shiftline/shared/rules/bookingOptions';
import { availabilityOf, hasReached } from '@shiftline/shared/rules/trips';
import { TripEntity } from '../../db/entities/Trip';
import { UserEntity } from '../../db/entities/User';
import { WaitEntity } from '../../db/entities/Wait';
import { byId } from '../../lib/collections';
import { badRequest, conflict, found } from '../../lib/refusal';
import { lockTrip, lockTrips } from '../bookings/lockTrips';
import { BY_RIDER, placeBookings } from '../bookings/placeBookings';
import { listBookings } from '../bookings/readBookings';
import { seatRefusal } from '../bookings/seatRefusals';
import type { Caller, Tx } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';
import { transactional } from '../transactional';
import { listOwnWaits } from './readWaits';
import { endWaits, startWaits } from './writeWaits';

/** The rider, then the trip along with that of the seat that it would replace. */
async function lockJourney(tx: Tx, caller: Caller, id: string) {
  await tx.db.findOne(UserEntity, {
    where: { id: caller.id },
    lock: { mode: 'pessimistic_read' },
  });
  const wanted = found(
    await tx.db.findOneBy(TripEntity, { id, orgId: caller.orgId }),
    'trip'
  );
  const seen = seatInShift(wanted, await listBookings(tx, caller));
  const locked = await lockTrips(tx, caller, [id, seen?.tripId ?? id]);
  const trip = found(byId(locked).get(wanted.id), 'trip');
  return { trip, held: seatInShift(trip, await listBookings(tx, caller)) };
}

/** A rider may wait for a seat that they could book if the trip weren't full. */
async function refuseUnlessFull(tx: Tx, caller: Caller, choice: WaitChoice) {
  const now = tx.clock.now();
  const settings = await readOrganisation(tx, caller);
  const { trip, held } = await lockJourney(tx, caller, choice.tripId);
  const seatsLeft = trip.capacity - trip.seatsTaken;
  if (held?.tripId === trip.id) throw conflict('already_seated');
  if (availabilityOf({ ...trip, seatsLeft }, settings, now) === 'open')
    throw conflict('trip_not_full');

  const request = { ...choice, riderId: caller.id, replaces: held?.id };
  // The roster may have put them in line before booking opens.
  const isInLine = await tx.db.existsBy(WaitEntity, {
    tripId: trip.id,
    riderId: caller.id,
    status: 'waiting',
  });
  const policy = { ...BY_RIDER, withinBookingWindow: !isInLine };
  const [tried] = await placeBookings(tx, caller, [request], policy);
  if (tried?.outcome !== 'refused') throw conflict('trip_not_full');
  if (tried.code !== 'trip_full') throw seatRefusal(tried.code);
  if (held && !canGiveUp(held, settings, now))
    throw conflict('cancelling_closed.change', {
      minutes: settings.cancelCutoffMin,
    });
  return trip;
}

export const joinWaitlist = transactional(
  async (tx, caller, choice: WaitChoice) => {
    const trip = await refuseUnlessFull(tx, caller, choice);
    if (choice.until && hasReached(tx.clock.now(), choice.until))
      throw badRequest('invalid.waitHasEnded').at('until');

    await startWaits(tx, caller, [{ ...choice, riderId: caller.id }]);
    const waits = await listOwnWaits(tx, caller);
    const wait = waits.find(({ tripId }) => tripId === trip.id);
    if (!wait) throw seatRefusal('booking_closed');
    return wait;
  }
);

export const leaveWaitlist = transactional(async (tx, caller, id: string) => {
  const readWait = async () =>
    found(
      await tx.db.findOneBy(WaitEntity, { id, riderId: caller.id }),
      'wait'
    );
  await lockTrip(tx, caller, (await readWait()).tripId);
  const wait = await readWait();
  // Or they would walk away from a seat that they don't know of.
  if (wait.status === 'seated') throw conflict('already_seated');
  await endWaits(tx, caller, [wait], 'left');
});
