// Cancels booked seats. A rider who is on board keeps theirs.

import type { CancelCause } from '@shiftline/shared/contracts/bookings';
import { overdueIfDueBy } from '@shiftline/shared/rules/trips';
import { Any, MoreThan, type FindOptionsWhere } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import type { Tenant, Tx } from '../context';
import { lockTrips } from './lockTrips';

/** `riderIds` means those riders' coming seats. */
export type SeatFilter =
  { bookingIds: string[] } | { tripIds: string[] } | { riderIds: string[] };

type ReleasedSeat = Pick<BookingEntity, 'id' | 'riderId' | 'tripId'>;

function conditionOf(
  filter: SeatFilter,
  now: Date
): FindOptionsWhere<BookingEntity> {
  if ('bookingIds' in filter) return { id: Any(filter.bookingIds) };
  if ('tripIds' in filter) return { tripId: Any(filter.tripIds) };
  return {
    riderId: Any(filter.riderIds),
    arriveAt: MoreThan(overdueIfDueBy(now)),
  };
}

export async function releaseBookings(
  tx: Tx,
  { orgId }: Tenant,
  filter: SeatFilter,
  cause: CancelCause
): Promise<ReleasedSeat[]> {
  const now = tx.clock.now();
  const where = {
    ...conditionOf(filter, now),
    orgId,
    status: 'booked' as const,
  };
  const tripIds =
    'tripIds' in filter
      ? filter.tripIds
      : (
          await tx.db.find(BookingEntity, {
            select: { id: true, tripId: true },
            where,
          })
        ).map(({ tripId }) => tripId);
  const trips = await lockTrips(tx, { orgId }, tripIds);

  const { raw: released }: { raw: ReleasedSeat[] } = await tx.db
    .createQueryBuilder()
    .update(BookingEntity)
    .set({ status: 'cancelled', cancelledAt: now, cancelCause: cause })
    .where(where)
    .returning(['id', 'riderId', 'tripId'])
    .execute();

  if (released.length > 0) {
    const userIds = new Set([
      ...released.map(({ riderId }) => riderId),
      ...trips.map(({ driverId }) => driverId),
    ]);
    tx.publish(
      { userIds: [...userIds], adminsOf: orgId },
      'trips:changed',
      null
    );
  }
  return released;
}
