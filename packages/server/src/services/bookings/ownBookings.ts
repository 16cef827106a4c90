// What riders do with their own seats: book, switch, change stop and cancel.

import type {
  Booking,
  SeatChoice,
  SeatOutcome,
} from '@shiftline/shared/contracts/bookings';
import { cancellingClosesAt, hasReached } from '@shiftline/shared/rules/trips';
import pLimit from 'p-limit';
import { conflict, notFound, Refusal } from '../../lib/refusal';
import { inTransaction, type Caller, type Context, type Tx } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';
import { queueBooking } from './bookingQueue';
import { BY_RIDER, placeBooking } from './placeBookings';
import { readBooking } from './readBookings';
import { releaseBookings } from './releaseBookings';

// These wait for a trip's lock, which a large import holds for seconds. They
// share a few connections, so that the rest stay free for scans and positions.
const inTurn = pLimit(6);
const changingSeat = (ctx: Context, work: (tx: Tx) => Promise<Booking>) =>
  inTurn(() => inTransaction(ctx, work));

export const bookSeat = (
  ctx: Context,
  { id, orgId }: Caller,
  choice: SeatChoice
): Promise<Booking> => queueBooking(ctx, orgId, { ...choice, riderId: id });

export const bookSeats = (
  ctx: Context,
  caller: Caller,
  choices: SeatChoice[]
): Promise<SeatOutcome[]> =>
  Promise.all(
    choices.map(async choice => {
      const { tripId } = choice;
      try {
        return {
          tripId,
          booking: await bookSeat(ctx, caller, choice),
          refusal: null,
        };
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return { tripId, booking: null, refusal: error.toBody() };
      }
    })
  );

async function readOwnBooking(tx: Tx, caller: Caller, id: string) {
  const booking = await readBooking(tx, caller, id);
  if (booking.riderId !== caller.id) throw notFound('booking');
  return booking;
}

function requireBooked({ status }: Booking) {
  if (status !== 'booked') throw conflict(`booking_settled.${status}`);
}

async function requireBeforeCutoff(
  tx: Tx,
  caller: Caller,
  booking: Booking,
  action: 'cancel' | 'change'
) {
  const settings = await readOrganisation(tx, caller);
  if (
    !hasReached(tx.clock.now(), cancellingClosesAt(booking.departAt, settings))
  )
    return;
  throw conflict(`cancelling_closed.${action}`, {
    minutes: settings.cancelCutoffMin,
  });
}

export const cancelOwnBooking = (
  ctx: Context,
  caller: Caller,
  id: string
): Promise<Booking> =>
  changingSeat(ctx, async tx => {
    const booking = await readOwnBooking(tx, caller, id);
    if (booking.status === 'booked') {
      await requireBeforeCutoff(tx, caller, booking, 'cancel');
      await releaseBookings(tx, caller, { bookingIds: [id] }, 'rider');
    }
    // Read again: a check-in may have got to the booking first.
    const result = await readBooking(tx, caller, id);
    if (result.status !== 'cancelled') requireBooked(result);
    return result;
  });

export const changeOwnBooking = (
  ctx: Context,
  caller: Caller,
  id: string,
  change: Partial<SeatChoice>
): Promise<Booking> =>
  changingSeat(ctx, async tx => {
    const booking = await readOwnBooking(tx, caller, id);
    const {
      tripId = booking.tripId,
      stopId = booking.stopId,
      dropOffStopId = booking.dropOffStopId,
    } = change;
    requireBooked(booking);
    if (
      tripId === booking.tripId &&
      stopId === booking.stopId &&
      dropOffStopId === booking.dropOffStopId
    )
      return booking;

    await requireBeforeCutoff(tx, caller, booking, 'change');
    await placeBooking(
      tx,
      caller,
      { riderId: caller.id, tripId, stopId, dropOffStopId, replaces: id },
      BY_RIDER
    );
    return readBooking(tx, caller, id);
  });
