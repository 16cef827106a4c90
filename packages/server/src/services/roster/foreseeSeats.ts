// Says which seats the roster would book again if their trips were cancelled.

import { SERVES_WITHIN_MIN } from '@shiftline/shared/rules/shifts';
import { Any } from 'typeorm';
import type { BookingEntity } from '../../db/entities/Booking';
import { TripEntity } from '../../db/entities/Trip';
import { idsOf } from '../../lib/collections';
import type { Context, Tenant } from '../context';
import { planRoster, type RosterInput } from './planRoster';
import type { Supposition } from './rosterSite';

export type LostSeat = Pick<
  BookingEntity,
  'id' | 'riderId' | 'tripId' | 'direction' | 'rosterDate'
>;

/** Saves planning a whole plant's days when a closure leaves no bus to take. */
async function readTripsWithNeighbours({ db }: Context, ids: string[]) {
  const trips = await db
    .createQueryBuilder(TripEntity, 'trip')
    .select('id')
    .where({ id: Any(ids) })
    .andWhere(
      `EXISTS (SELECT FROM trips other
        WHERE other."routeId" = trip.routeId AND other.status = 'scheduled' AND other.id <> ALL(:ids)
          AND other."departAt" BETWEEN trip.departAt - interval '${SERVES_WITHIN_MIN} min'
            AND trip.departAt + interval '${SERVES_WITHIN_MIN} min')`,
      { ids }
    )
    .getRawMany<{ id: string }>();
  return new Set(idsOf(trips));
}

/** Returns the ids of those seats. */
export async function foreseeRebookings(
  ctx: Context,
  tenant: Tenant,
  lost: readonly LostSeat[],
  supposing: Supposition
): Promise<Set<string>> {
  if (!lost.some(({ rosterDate }) => rosterDate)) return new Set();
  const withNeighbours = await readTripsWithNeighbours(ctx, [
    ...supposing.cancelledTripIds,
  ]);
  const days = new Map<string, RosterInput>();
  for (const { riderId: userId, rosterDate: date, tripId } of lost)
    if (date && withNeighbours.has(tripId))
      days.set(userId + date, { userId, date });

  const planned = await planRoster(ctx, tenant, [...days.values()], {
    supposing,
  });
  const booked = new Set(
    planned.flatMap(({ userId, date, legs }) =>
      legs.flatMap(leg =>
        leg.action === 'book' ? userId + date + leg.direction : []
      )
    )
  );
  return new Set(
    idsOf(
      lost.filter(seat =>
        booked.has(seat.riderId + seat.rosterDate + seat.direction)
      )
    )
  );
}
