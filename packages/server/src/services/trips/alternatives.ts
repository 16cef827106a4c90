// The other trips that a trip's riders could move to, and where they would board.

import type {
  AdminTrip,
  Alternative,
} from '@shiftline/shared/contracts/admin/trips';
import { ACTIVE_STATUSES } from '@shiftline/shared/rules/bookings';
import { hasFailed, hasStopped } from '@shiftline/shared/rules/stranded';
import { millis } from '@shiftline/shared/rules/time';
import { isTripOverSql } from '@shiftline/shared/rules/trips';
import { In, Not } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import { idsOf } from '../../lib/collections';
import { readMovePlanner } from '../bookings/planMoves';
import { readBookings } from '../bookings/readBookings';
import type { Caller, Context, Sendable } from '../context';
import { readAdminTrip, selectAdminTrips } from './adminTrips';

/** One seat for each pair of stops among those that can move. */
async function readJourneys(ctx: Context, caller: Caller, trip: AdminTrip) {
  const tripId = trip.id;
  const movable = await ctx.db.find(BookingEntity, {
    select: { id: true },
    where: [
      { tripId, status: hasStopped(trip) ? In(ACTIVE_STATUSES) : 'booked' },
      { tripId, cancelCause: 'trip' },
    ],
  });
  const seats = await readBookings(ctx, caller, idsOf(movable));
  return [
    ...new Map(
      seats.map(seat => [seat.stopId + seat.dropOffStopId, seat])
    ).values(),
  ];
}

/** The trip's own route comes first, then the nearest stops, then the nearest time. */
export async function listAlternatives(
  ctx: Context,
  caller: Caller,
  id: string
): Promise<Sendable<Alternative>[]> {
  const now = ctx.clock.now();
  const own = await readAdminTrip(ctx, caller, id);
  const { direction, shiftDate } = own;
  const trips = await selectAdminTrips(ctx, caller)
    .andWhere({ id: Not(id), direction, shiftDate })
    .andWhere(`NOT ${isTripOverSql('t', ':now')}`, { now })
    .andWhere('t.seatsTaken < t.capacity')
    .getRawMany<AdminTrip>();
  const seats = await readJourneys(ctx, caller, own);
  const planMove = await readMovePlanner(ctx, caller, seats, trips);

  const alternatives = trips.flatMap(trip => {
    const journeys = seats.flatMap(seat => {
      const { isAhead, ...move } = planMove(seat, trip);
      const { stopId, dropOffStopId } = seat;
      return isAhead ? { ...move, stopId, dropOffStopId } : [];
    });
    const isMissed = seats.length > 0 && journeys.length === 0;
    if (isMissed || hasFailed(trip, now)) return [];
    const metres = journeys.flatMap(one => [
      one.pickup.metres,
      one.dropOff.metres,
    ]);
    return { ...trip, journeys, furthestMetres: Math.max(0, ...metres) };
  });
  const isOtherRoute = (trip: AdminTrip) =>
    Number(trip.routeId !== own.routeId);
  const gapOf = (trip: AdminTrip) =>
    Math.abs(millis(trip.departAt) - millis(own.departAt));
  return alternatives.sort(
    (a, b) =>
      isOtherRoute(a) - isOtherRoute(b) ||
      a.furthestMetres - b.furthestMetres ||
      gapOf(a) - gapOf(b)
  );
}
