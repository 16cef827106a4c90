// Carries a changed departure, route or stop closure into open trips and their
// seats.

import type { Stop } from '@shiftline/shared/contracts/routes';
import { isTripOver } from '@shiftline/shared/rules/trips';
import { Any, IsNull, Not } from 'typeorm';
import { TripEntity } from '../../db/entities/Trip';
import { idsOf } from '../../lib/collections';
import { recordActivity } from '../activity/recordActivity';
import { startBulkJob } from '../bulk/bulkJobs';
import type { BulkTask } from '../bulk/runSteps';
import { tripSteps } from '../bulk/tripSteps';
import type { Handler, Tenant, Tx } from '../context';
import type { Facts } from '../facts';
import { selectComingTrips } from '../network/comingWork';
import {
  planTripStops,
  withOutdatedClosures,
  type TripPlan,
} from '../network/planTripStops';
import { readStopClosures } from '../network/readStopClosures';
import { differences } from '../notifications/differences';
import { tripAudience } from '../notifications/tripEvents';
import { lockSetup } from '../organisations/lockSetup';
import { updateTripStops, updateTripTimes } from './bookings.sql';
import { lockTrips } from './lockTrips';
import { releaseBookings } from './releaseBookings';

/** A seat whose two ends have met, or changed places, is released. */
async function writePlans(tx: Tx, tenant: Tenant, plans: TripPlan[]) {
  if (plans.length === 0) return;
  const seats = plans.flatMap(plan => plan.seats);
  await updateTripStops(tx.db, {
    trips: JSON.stringify(
      plans.map(({ trip, closedStops }) => ({ id: trip.id, closedStops }))
    ),
    seats: JSON.stringify(seats.flatMap(({ move }) => move ?? [])),
  });
  const bookingIds = seats.flatMap(one => (one.obstacle ? one.seat.id : []));
  if (bookingIds.length > 0)
    await releaseBookings(tx, tenant, { bookingIds }, 'admin');
}

/** Returns the ids of the trips whose closed stops changed. */
async function copyClosures(tx: Tx, tenant: Tenant, ids: readonly string[]) {
  const closures = await readStopClosures(tx, tenant);
  const trips = await tx.db.findBy(TripEntity, {
    id: Any(ids),
    status: 'scheduled',
    ...(closures.length === 0 && { closedStops: Not(IsNull()) }),
  });
  const outdated = await withOutdatedClosures(tx, tenant, trips, closures);
  const plans = await planTripStops(tx, tenant, outdated, { closures });
  await writePlans(tx, tenant, plans);
  return idsOf(outdated);
}

/** For trips that this transaction has added. */
export async function closeStopsOfNewTrips(
  tx: Tx,
  { orgId }: Tenant,
  ids: readonly string[]
): Promise<void> {
  if (ids.length === 0) return;
  const tripIds = await copyClosures(tx, { orgId }, ids);
  if (tripIds.length > 0) await updateTripTimes(tx.db, { orgId, tripIds });
}

/** The trips have to be locked. Returns the seats that changed. */
export async function retimeTrips(
  tx: Tx,
  { orgId }: Tenant,
  tripIds: readonly string[]
): Promise<Facts['seatsChanged'][]> {
  if (tripIds.length === 0) return [];
  // A new departure may fall on another date.
  await copyClosures(tx, { orgId }, tripIds);
  const seats = await updateTripTimes(tx.db, { orgId, tripIds });
  return seats.flatMap(({ bookingId, riderId, tripId, ...values }) => {
    const changes = differences(values);
    return changes.length > 0 ? { bookingId, riderId, tripId, changes } : [];
  });
}

interface StopsInput {
  routeIds: string[];
  /** After a route edit, the stops that it had. */
  before?: Stop[];
}

async function followStops(
  tx: Tx,
  tenant: Tenant,
  ids: string[],
  { before }: StopsInput
) {
  const trips = (await lockTrips(tx, tenant, ids)).filter(
    trip => !isTripOver(trip, tx.clock.now())
  );
  const tripIds = idsOf(trips);
  const plans = await planTripStops(tx, tenant, trips, { before });
  await writePlans(tx, tenant, plans);
  await updateTripTimes(tx.db, { ...tenant, tripIds });

  tx.record(tenant, 'tripsTouched', trips);
  tx.record(
    tenant,
    'tripStopsChanged',
    plans.flatMap(({ trip: { id, driverId, status }, edits }) =>
      edits ? { id, driverId, status, edits } : []
    )
  );
  tx.record(
    tenant,
    'seatsChanged',
    plans
      .flatMap(({ seats }) => seats)
      .flatMap(({ seat: { id: bookingId, riderId, tripId }, changes }) =>
        changes ? { bookingId, riderId, tripId, changes } : []
      )
  );
  // Phones read a route's stops along with the account.
  if (before)
    tx.publish(
      await tripAudience(tx, tenant, tripIds),
      'account:changed',
      null
    );
}

export const applyStops: BulkTask<StopsInput> = {
  kind: 'stops',

  async plan(ctx, { orgId, input }, done) {
    const tenant = { orgId };
    const coming = await selectComingTrips(ctx, tenant)
      .andWhere({ routeId: Any(input.routeIds) })
      .orderBy('trip.departAt')
      .getMany();
    const left = coming.filter(({ id }) => !done.has(id));
    const closures = await readStopClosures(ctx, tenant);
    const trips = input.before
      ? left
      : await withOutdatedClosures(ctx, tenant, left, closures);
    return tripSteps(trips, async (tx, batch) => {
      await lockSetup(tx, tenant);
      await followStops(tx, tenant, idsOf(batch), input);
    });
  },

  async finish(tx, { orgId, input }, gaveUp) {
    const [routeId] = input.routeIds;
    if (gaveUp)
      await recordActivity(tx, { orgId }, 'route.partlyApplied', routeId, {});
  },
};

export const moveSeatsToNewStops: Handler<'stopsChanged'> = async (
  tx,
  tenant,
  edits
) => {
  for (const { route } of edits)
    await startBulkJob(tx, tenant, applyStops, {
      routeIds: [route.id],
      before: route.stops,
    });
};

export const divertSeats: Handler<'stopClosuresChanged'> = (
  tx,
  tenant,
  changes
) =>
  startBulkJob(tx, tenant, applyStops, {
    routeIds: changes.flatMap(({ routeIds }) => routeIds),
  });
