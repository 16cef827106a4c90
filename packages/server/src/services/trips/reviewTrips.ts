// Says what changing or cancelling trips would do to their seats.

import type { Review } from '@shiftline/shared/contracts/admin/review';
import type {
  Displaced,
  TripCancellation,
} from '@shiftline/shared/contracts/admin/trips';
import { ACTIVE_STATUSES } from '@shiftline/shared/rules/bookings';
import type { Time } from '@shiftline/shared/rules/time';
import { isTripPast } from '@shiftline/shared/rules/trips';
import { Any, In } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import { RosterDayEntity } from '../../db/entities/RosterDay';
import { UserEntity } from '../../db/entities/User';
import { TripEntity } from '../../db/entities/Trip';
import { byId, idsOf } from '../../lib/collections';
import { notFound } from '../../lib/refusal';
import type { Context, Tenant } from '../context';
import {
  reviewOfSeats,
  type Fate,
  type SeatFate,
} from '../notifications/review';
import { foreseeRebookings, type LostSeat } from '../roster/foreseeSeats';
import { ROSTER_ORDER } from '../roster/planRoster';
import { readOpenWaits } from '../waitlist/readWaits';
import { checkCancellation } from './cancelTrips';

export type TripFate = Fate & { id: string; departAt: Time };

/** In the order in which the roster hands out the last seats. */
const readSeats = ({ db }: Context, tripIds: string[]) =>
  db
    .createQueryBuilder(BookingEntity, 'seat')
    .innerJoin(UserEntity, 'rider', 'rider.id = seat.riderId')
    .leftJoin(
      RosterDayEntity,
      'rostered',
      'rostered.userId = seat.riderId AND rostered.date = seat.rosterDate'
    )
    .select('"seat".id, "riderId", "tripId", direction, "rosterDate"')
    .where({ tripId: Any(tripIds), status: In(ACTIVE_STATUSES) })
    .orderBy(ROSTER_ORDER)
    .getRawMany<LostSeat>();

/** A seat shares the fate of its trip, unless an admin or the roster moves it. */
export async function reviewOfTrips(
  ctx: Context,
  tenant: Tenant,
  trips: readonly TripFate[],
  added: readonly { departAt: Time }[] = [],
  displaced: Displaced = []
): Promise<Review> {
  const fates = byId(trips);
  const seats = await readSeats(ctx, idsOf(trips));
  const targets = new Map(displaced.map(one => [one.bookingId, one.toTripId]));
  const cancelledTripIds = new Set(
    idsOf(trips.filter(({ outcome }) => outcome === 'lost'))
  );
  const rebooked = await foreseeRebookings(
    ctx,
    tenant,
    seats.filter(
      seat => cancelledTripIds.has(seat.tripId) && !targets.has(seat.id)
    ),
    {
      cancelledTripIds,
      movedTo: seats.flatMap(({ id }) => targets.get(id) ?? []),
    }
  );
  const announced = idsOf(
    trips.filter(({ outcome, told }) => outcome === 'lost' && told)
  );
  const waits =
    announced.length > 0
      ? await readOpenWaits(ctx, tenant, { tripId: Any(announced) })
      : [];
  return reviewOfSeats(
    ctx,
    tenant,
    [...trips, ...added],
    seats.flatMap(({ id, riderId, tripId }): SeatFate[] => {
      const fate = fates.get(tripId);
      if (!fate) return [];
      const byRoster = rebooked.has(id);
      const outcome = byRoster || targets.get(id) ? 'moved' : fate.outcome;
      return [{ riderId, outcome, byRoster, told: fate.told }];
    }),
    waits
  );
}

export async function previewCancellation(
  ctx: Context,
  { orgId }: Tenant,
  cancellation: TripCancellation
): Promise<Review> {
  const { tripIds, displaced = [] } = cancellation;
  const chosen = await ctx.db.findBy(TripEntity, { orgId, id: Any(tripIds) });
  const trips = await checkCancellation(ctx, { orgId }, chosen, cancellation);
  const ids = displaced.map(({ bookingId }) => bookingId);
  const known = await ctx.db.countBy(BookingEntity, { orgId, id: Any(ids) });
  if (known < new Set(ids).size) throw notFound('booking');
  const fates = trips.map((trip): TripFate => ({
    ...trip,
    outcome: 'lost',
    told: !isTripPast(trip, ctx.clock.now()),
  }));
  return reviewOfTrips(ctx, { orgId }, fates, [], displaced);
}
