// What riders do with their own seats: book, switch, change stop and cancel.

import type {
  Booking,
  SeatChoice,
  SeatOutcome,
} from '@shiftline/shared/contracts/bookings';
import { canGiveUp } from '@shiftline/shared/rules/bookingOptions';
import { isActive, isChoice } from '@shiftline/shared/rules/bookings';
import { isStranded } from '@shiftline/shared/rules/stranded';
import type { Organisation } from '@shiftline/shared/contracts/me';
import { byId } from '../../lib/collections';
import { conflict, notFound, Refusal } from '../../lib/refusal';
import type { Caller, Context, Tenant, Tx } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';
import {
  queueSeatChange,
  type SeatChange,
  type SeatChangeKind,
} from './bookingQueue';
import { BY_RIDER, placeBookings, type SeatRequest } from './placeBookings';
import { listBookings, readBookings } from './readBookings';
import { releaseBookings } from './releaseBookings';
import { seatRefusal } from './seatRefusals';
import { placeIfStranded } from './strandedRiders';

type Answer = Booking | Refusal;
type OfBooking = { bookingId: string };

async function place(
  tx: Tx,
  tenant: Tenant,
  requests: SeatRequest[]
): Promise<Map<SeatRequest, Answer | undefined>> {
  const placements = await placeBookings(tx, tenant, requests, BY_RIDER);
  for (const [index, request] of requests.entries()) {
    const placement = placements[index];
    if (placement?.outcome === 'refused' && placement.code === 'booking_closed')
      placements.splice(
        index,
        1,
        ...(await placeIfStranded(tx, tenant, request))
      );
  }
  const ids = placements.flatMap(placement =>
    placement.outcome === 'refused' ? [] : placement.bookingId
  );
  const bookings = await readBookings(tx, tenant, ids);
  // A seat that they held already was released while we waited for its trip.
  if (bookings.some(({ status }) => status === 'cancelled'))
    return place(tx, tenant, requests);

  const bookingsById = byId(bookings);
  const answers = placements.map(placement =>
    placement.outcome === 'refused'
      ? seatRefusal(placement.code)
      : bookingsById.get(placement.bookingId)
  );
  return new Map(requests.map((request, index) => [request, answers[index]]));
}

/** Returns a look-up of each change's booking, which has to be the rider's. */
async function readOwnBookings(
  tx: Tx,
  tenant: Tenant,
  changes: SeatChange<OfBooking>[]
) {
  const ids = changes.map(({ bookingId }) => bookingId);
  const bookings = byId(await readBookings(tx, tenant, ids));
  return ({ bookingId, riderId }: SeatChange<OfBooking>): Answer => {
    const booking = bookings.get(bookingId);
    return booking?.riderId === riderId ? booking : notFound('booking');
  };
}

/** Why a booked seat can no longer be given up, if it can't. */
function obstacleTo(
  action: 'cancel' | 'change',
  { arrivedAt, isSuperseded }: SeatChange<OfBooking>,
  booking: Booking,
  settings: Organisation
): Refusal | undefined {
  if (isSuperseded) return conflict('superseded');
  if (canGiveUp(booking, settings, arrivedAt) || isStranded(booking, arrivedAt))
    return undefined;
  return conflict(`cancelling_closed.${action}`, {
    minutes: settings.cancelCutoffMin,
  });
}

const BOOK: SeatChangeKind<SeatChoice> = {
  async apply(tx, tenant, changes) {
    const answers = await place(
      tx,
      tenant,
      changes.filter(({ isSuperseded }) => !isSuperseded)
    );
    // One that was overtaken by its own repeat gets the same seat.
    for (const change of changes.filter(({ isSuperseded }) => isSuperseded)) {
      const own = await listBookings(tx, { ...tenant, id: change.riderId });
      answers.set(
        change,
        own.find(seat => seat.status === 'booked' && isChoice(seat, change))
      );
    }
    return changes.map(change => answers.get(change) ?? conflict('superseded'));
  },
};

const CANCEL: SeatChangeKind<OfBooking> = {
  async apply(tx, tenant, changes) {
    const settings = await readOrganisation(tx, tenant);
    const before = await readOwnBookings(tx, tenant, changes);
    const refusals = changes.map(change => {
      const booking = before(change);
      if (booking instanceof Refusal) return booking;
      return booking.status === 'booked'
        ? obstacleTo('cancel', change, booking, settings)
        : undefined;
    });
    const bookingIds = changes.flatMap(({ bookingId }, index) =>
      refusals[index] ? [] : bookingId
    );
    await releaseBookings(tx, tenant, { bookingIds }, 'rider');

    // Read again: a check-in may have got to the booking first.
    const after = await readOwnBookings(tx, tenant, changes);
    return changes.map((change, index) => {
      const answer = refusals[index] ?? after(change);
      if (answer instanceof Refusal) return answer;
      const { status } = answer;
      return status === 'attended' || status === 'no_show'
        ? conflict(`booking_settled.${status}`)
        : answer;
    });
  },
};

const CHANGE: SeatChangeKind<OfBooking & Partial<SeatChoice>> = {
  async apply(tx, tenant, changes) {
    const settings = await readOrganisation(tx, tenant);
    const before = await readOwnBookings(tx, tenant, changes);
    const checked = changes.map(
      (change): { answer: Answer; move?: SeatRequest } => {
        const booking = before(change);
        if (booking instanceof Refusal) return { answer: booking };
        const mayLeave =
          isActive(booking) && isStranded(booking, change.arrivedAt);
        if (booking.status !== 'booked' && !mayLeave)
          return { answer: conflict(`booking_settled.${booking.status}`) };
        const {
          tripId = booking.tripId,
          stopId = booking.stopId,
          dropOffStopId = booking.dropOffStopId,
        } = change;
        const move = {
          ...change,
          tripId,
          stopId,
          dropOffStopId,
          replaces: booking.id,
        };
        if (isChoice(booking, move)) return { answer: booking };
        const obstacle = obstacleTo('change', change, booking, settings);
        return obstacle ? { answer: obstacle } : { answer: booking, move };
      }
    );
    const moved = await place(
      tx,
      tenant,
      checked.flatMap(({ move }) => move ?? [])
    );
    return checked.map(
      ({ answer, move }) => (move && moved.get(move)) ?? answer
    );
  },
};

export const bookSeat = (ctx: Context, caller: Caller, choice: SeatChoice) =>
  queueSeatChange(ctx, caller, BOOK, choice);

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

export const cancelOwnBooking = (
  ctx: Context,
  caller: Caller,
  bookingId: string
) => queueSeatChange(ctx, caller, CANCEL, { bookingId });

export const changeOwnBooking = (
  ctx: Context,
  caller: Caller,
  bookingId: string,
  change: Partial<SeatChoice>
) => queueSeatChange(ctx, caller, CHANGE, { ...change, bookingId });
