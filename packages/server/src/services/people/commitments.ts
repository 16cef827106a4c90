// What lies ahead of a person, which an admin sees before changing them.

import type {
  Commitments,
  HeldSeat,
} from '@shiftline/shared/contracts/admin/users';
import { UserEntity } from '../../db/entities/User';
import type { Caller, Context } from '../context';
import { readOpenRequests } from '../requests/readRequests';
import {
  countRunningTimetables,
  selectComingTrips,
} from '../network/comingWork';
import { readUser } from './readUsers';

const selectPlannedTrips = (ctx: Context, caller: Caller) =>
  selectComingTrips(ctx, caller)
    .innerJoin('routes', 'route', 'route.id = trip.routeId')
    .select('trip.id', 'tripId')
    .addSelect('route.name', 'routeName')
    .addSelect('trip.direction', 'direction')
    .addSelect('trip.departAt', 'departAt')
    .orderBy('trip.departAt');

const selectSeats = (ctx: Context, caller: Caller, riderIds: string[]) =>
  selectPlannedTrips(ctx, caller)
    .innerJoin('bookings', 'seat', 'seat.tripId = trip.id')
    .innerJoin('users', 'rider', 'rider.id = seat.riderId')
    .addSelect('seat.id', 'bookingId')
    .addSelect('seat.stopName', 'stopName')
    .addSelect('rider.fullName', 'riderName')
    .andWhere(`seat.status = 'booked' AND rider.id = ANY(:riderIds)`, {
      riderIds,
    });

/** Their future seats on routes that aren't theirs. */
export const readSeatsLeftBehind = (
  ctx: Context,
  caller: Caller,
  riderIds: string[]
) =>
  selectSeats(ctx, caller, riderIds)
    .andWhere(
      '(rider.routeId IN (route.id, route."pairedRouteId")) IS NOT TRUE'
    )
    .getRawMany<HeldSeat>();

export async function readCommitments(
  ctx: Context,
  caller: Caller,
  userId: string
): Promise<Commitments> {
  const { id, orgId } = await readUser(ctx, caller, userId);
  const [seats, requests, trips, timetables, team] = await Promise.all([
    selectSeats(ctx, caller, [id]).getRawMany<HeldSeat>(),
    readOpenRequests(ctx, caller, [id]),
    selectPlannedTrips(ctx, caller)
      .addSelect('trip.plate', 'plate')
      .addSelect('trip.seatsTaken', 'seatsTaken')
      .andWhere({ driverId: id })
      .getRawMany<Commitments['trips'][number]>(),
    countRunningTimetables(ctx, caller, { driverId: id }),
    ctx.db.find(UserEntity, {
      select: { id: true, fullName: true },
      where: { orgId, managerId: id, active: true },
      order: { fullName: 'ASC' },
    }),
  ]);
  return { seats, openRequests: requests.length, trips, timetables, team };
}
