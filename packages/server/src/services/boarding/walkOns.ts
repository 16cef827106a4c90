// Riders without a seat on a running bus: those who scanned and wait for the
// driver's answer, and those whom the driver finds by name.

import {
  MAX_RIDERS_FOUND,
  WALK_ON_LAPSES_AFTER_MIN,
  type ScanCause,
  type WalkOn,
} from '@shiftline/shared/contracts/boarding';
import { RIDERS } from '@shiftline/shared/contracts/endpoint';
import { isActiveSql } from '@shiftline/shared/rules/bookings';
import { hasStoppedSql } from '@shiftline/shared/rules/stranded';
import { addMinutes } from '@shiftline/shared/rules/time';
import { In, IsNull, Not } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import { RouteEntity } from '../../db/entities/Route';
import { TripEntity } from '../../db/entities/Trip';
import { UserEntity } from '../../db/entities/User';
import { WalkOnEntity } from '../../db/entities/WalkOn';
import { whereWordsOccur } from '../../db/paging';
import { conflict, notFound } from '../../lib/refusal';
import type { Caller, Context, Sendable } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';
import { requireRunning } from '../tracking/tripGuards';
import { transactional } from '../transactional';
import { namesakeHint } from './checkIn.sql';
import { readCrewTrip } from './passengers';

/** Leaves out those with a seat here, and those whom another bus has taken. */
const selectWalkOns = (
  { db }: Context,
  trip: Pick<TripEntity, 'id' | 'orgId' | 'shiftDate' | 'direction'>
) =>
  db
    .createQueryBuilder(UserEntity, 'rider')
    .leftJoin(
      BookingEntity,
      'held',
      `held.riderId = rider.id AND held.shiftDate = :shiftDate AND held.direction = :direction AND ${isActiveSql('held')}`,
      { shiftDate: trip.shiftDate, direction: trip.direction }
    )
    .leftJoin(TripEntity, 'other', 'other.id = held.tripId')
    .select([
      'rider.id AS "riderId"',
      'rider."fullName"',
      namesakeHint('rider'),
    ])
    .addSelect('other.routeName', 'bookedRouteName')
    .addSelect('other.departAt', 'bookedDepartAt')
    .where({ orgId: trip.orgId, active: true, role: In(RIDERS) })
    .andWhere(
      `(held.id IS NULL OR held.tripId <> :tripId AND (held.status = 'booked' OR ${hasStoppedSql('other')}))`,
      { tripId: trip.id }
    );

export async function requireWalkOns(
  ctx: Context,
  trip: Pick<TripEntity, 'orgId' | 'status'>
) {
  requireRunning(trip);
  const { allowWalkOns } = await readOrganisation(ctx, trip);
  if (!allowWalkOns) throw conflict('walk_ons_off');
}

/** After a good scan without a seat. Undefined if the driver isn't asked. */
export async function askDriver(
  ctx: Context,
  rider: Caller,
  tripId: string
): Promise<ScanCause | undefined> {
  if (!(await readOrganisation(ctx, rider)).allowWalkOns) return undefined;
  const trip = await ctx.db.findOneByOrFail(TripEntity, { id: tripId });
  const self = selectWalkOns(ctx, trip).andWhere({ id: rider.id });
  if (!(await self.getRawOne())) return undefined;

  await ctx.db.upsert(
    WalkOnEntity,
    { tripId, riderId: rider.id, askedAt: ctx.clock.now() },
    ['tripId', 'riderId']
  );
  ctx.publish({ userIds: [trip.driverId] }, 'trips:changed', null);
  return trip.seatsTaken < trip.capacity ? 'driver_asked' : 'bus_full';
}

export async function listWalkOns(
  ctx: Context,
  driver: Caller,
  tripId: string
) {
  const trip = await readCrewTrip(ctx, driver, tripId);
  const since = addMinutes(ctx.clock.now(), -WALK_ON_LAPSES_AFTER_MIN);
  const isAsked = trip.lastAskedAt !== null && trip.lastAskedAt > since;
  if (trip.status !== 'started' || !isAsked) return [];
  return selectWalkOns(ctx, trip)
    .innerJoin(WalkOnEntity, 'ask', 'ask.riderId = rider.id')
    .andWhere('ask.tripId = :tripId AND ask.askedAt > :since', { since })
    .orderBy('ask.askedAt')
    .getRawMany<Sendable<WalkOn>>();
}

export const declineWalkOn = transactional(
  async (tx, driver, tripId: string, riderId: string) => {
    await readCrewTrip(tx, driver, tripId);
    const rider = { id: riderId, orgId: driver.orgId };
    if (!(await tx.db.existsBy(UserEntity, rider))) throw notFound('rider');
    await tx.db.delete(WalkOnEntity, {
      tripId,
      riderId,
      askedAt: Not(IsNull()),
    });
  }
);

export async function findRiders(
  ctx: Context,
  driver: Caller,
  tripId: string,
  name: string
) {
  const trip = await readCrewTrip(ctx, driver, tripId);
  await requireWalkOns(ctx, trip);
  const riders = selectWalkOns(ctx, trip)
    .innerJoin(RouteEntity, 'route', 'route.id = rider.routeId')
    .andWhere(':routeId IN (route.id, route.pairedRouteId)', {
      routeId: trip.routeId,
    })
    .orderBy('rider.fullName')
    .addOrderBy('rider.id')
    .limit(MAX_RIDERS_FOUND);
  whereWordsOccur(riders, name, ['rider.fullName']);
  return riders.getRawMany<Sendable<WalkOn>>();
}
