// Starts and ends trips. Ending one settles its bookings and its stop times.

import type { Trip } from '@shiftline/shared/contracts/trips';
import { addMinutes } from '@shiftline/shared/rules/time';
import {
  AUTO_CLOSE_AFTER_MIN,
  canBecome,
  hasReached,
  START_OPENS_MIN,
  startOpensAt,
} from '@shiftline/shared/rules/trips';
import { LessThanOrEqual } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import { TripEntity } from '../../db/entities/Trip';
import { violates } from '../../db/errors';
import { conflict } from '../../lib/refusal';
import { nameTrips } from '../activity/names';
import { recordActivity } from '../activity/recordActivity';
import { lockTrip } from '../bookings/lockTrips';
import { inTransaction, type Caller, type Context, type Tx } from '../context';
import { progressOf } from '../tracking/readProgress';
import { recordStopTimes } from '../tracking/stopTimes';
import {
  audienceOf,
  readTrackedTrip,
  type TrackedTrip,
} from '../tracking/trackedTrips';
import { requireCrew, requireRunning } from '../tracking/tripGuards';
import { readTrip } from '../trips/readTrips';
import { recordAdminAction, whenTapped } from './crewActions';

function publishStatus(tx: Tx, trip: TrackedTrip) {
  const audience = audienceOf(trip);
  tx.publish(audience, 'trip:position', progressOf(trip, tx.clock.now()));
  tx.publish(audience, 'trips:changed', null);
}

async function begin(tx: Tx, caller: Caller, trip: TripEntity) {
  const now = tx.clock.now();
  if (!hasReached(now, startOpensAt(trip.departAt))) {
    throw conflict('too_early', { minutes: START_OPENS_MIN });
  }
  const other = await tx.db.findOneBy(TripEntity, {
    driverId: trip.driverId,
    status: 'started',
  });
  if (other) {
    const whose = caller.role === 'admin' ? 'drivers' : 'own';
    throw conflict(`other_trip_running.${whose}`).with({
      details: { tripId: other.id },
    });
  }
  await tx.db.update(TripEntity, trip.id, {
    status: 'started',
    startedAt: now,
  });
  publishStatus(tx, await readTrackedTrip(tx, trip, trip.id));
  await recordAdminAction(tx, caller, trip.id, 'started');
}

export async function startTrip(
  ctx: Context,
  caller: Caller,
  tripId: string
): Promise<Trip> {
  try {
    return await inTransaction(ctx, async tx => {
      const trip = await lockTrip(tx, caller, tripId);
      requireCrew(caller, trip);
      if (canBecome(trip.status, 'started')) await begin(tx, caller, trip);
      else requireRunning(trip);
      return readTrip(tx, caller, tripId);
    });
  } catch (error) {
    if (!violates(error, 'trips_one_running')) throw error;
    // Another of the driver's trips started meanwhile. A second look names it.
    return startTrip(ctx, caller, tripId);
  }
}

async function complete(tx: Tx, trip: TripEntity, endedAt: Date) {
  await tx.db.update(TripEntity, trip.id, { status: 'completed', endedAt });
  await tx.db.update(
    BookingEntity,
    { tripId: trip.id, status: 'booked' },
    { status: 'no_show' }
  );
  await recordStopTimes(tx, await readTrackedTrip(tx, trip, trip.id));
  publishStatus(tx, await readTrackedTrip(tx, trip, trip.id));
}

/** `at` is when End was tapped, if the call had to wait for a signal. */
export const endTrip = (
  ctx: Context,
  caller: Caller,
  tripId: string,
  at?: string
): Promise<Trip> =>
  inTransaction(ctx, async tx => {
    const trip = await lockTrip(tx, caller, tripId);
    requireCrew(caller, trip);
    if (trip.status !== 'completed') {
      requireRunning(trip);
      await complete(tx, trip, whenTapped(tx, trip, at));
      await recordAdminAction(tx, caller, tripId, 'ended');
    }
    return readTrip(tx, caller, tripId);
  });

/** Ends the trips whose drivers forgot to, each in its own transaction. */
export async function closeForgottenTrips(ctx: Context): Promise<void> {
  const startedBy = addMinutes(ctx.clock.now(), -AUTO_CLOSE_AFTER_MIN);
  const closeOne = async (tx: Tx) => {
    const trip = await tx.db.findOne(TripEntity, {
      where: { status: 'started', startedAt: LessThanOrEqual(startedBy) },
      lock: { mode: 'for_no_key_update', onLocked: 'skip_locked' },
    });
    if (!trip?.startedAt) return false;
    await complete(tx, trip, addMinutes(trip.startedAt, AUTO_CLOSE_AFTER_MIN));
    const system = { orgId: trip.orgId };
    await recordActivity(tx, system, 'trip.autoClosed', trip.id, {
      trips: await nameTrips(tx, system, [trip.id]),
      hours: AUTO_CLOSE_AFTER_MIN / 60,
    });
    return true;
  };
  while (await inTransaction(ctx, closeOne));
}
