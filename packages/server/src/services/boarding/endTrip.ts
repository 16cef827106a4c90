// Ends trips, which settles their bookings and their stop times.

import type { Trip } from '@shiftline/shared/contracts/trips';
import { isBrokenDown } from '@shiftline/shared/rules/stranded';
import { addMinutes } from '@shiftline/shared/rules/time';
import { AUTO_CLOSE_AFTER_MIN } from '@shiftline/shared/rules/trips';
import { LessThanOrEqual } from 'typeorm';
import { ProblemEntity } from '../../db/entities/Problem';
import { TripEntity } from '../../db/entities/Trip';
import { idsOf } from '../../lib/collections';
import { nameTrips } from '../activity/names';
import { recordActivity } from '../activity/recordActivity';
import { lockTrip } from '../bookings/lockTrips';
import { releaseBookings } from '../bookings/releaseBookings';
import { inTransaction, type Context, type Tx } from '../context';
import { closeProblemsOfTrips } from '../problems/tripProblems';
import { sweepEach } from '../sweep';
import { publishStatus } from '../tracking/readProgress';
import { recordStopTimes } from '../tracking/stopTimes';
import { readTrackedTrip } from '../tracking/trackedTrips';
import { requireCrew } from '../tracking/tripGuards';
import { transactional } from '../transactional';
import { readTrip } from '../trips/readTrips';
import {
  recordAdminAction,
  requireCorrectable,
  whenTapped,
} from './crewActions';
import { markNoShows } from './endTrip.sql';

interface Ending {
  endedAt: Date;
  cutShort: boolean;
}

async function complete(tx: Tx, trip: TripEntity, ending: Ending) {
  const tripId = trip.id;
  if (ending.cutShort) {
    await releaseBookings(tx, trip, { tripIds: [tripId] }, 'trip');
    tx.record(trip, 'tripsCutShort', [trip]);
  }
  await tx.db.update(TripEntity, tripId, { status: 'completed', ...ending });
  if (trip.status === 'started') {
    // A rider who heard of a breakdown may have found another way to work.
    const excused = await tx.db.existsBy(ProblemEntity, {
      tripId,
      kind: 'broken_down',
    });
    await markNoShows(tx.db, { tripId, excused });
    await recordStopTimes(tx, await readTrackedTrip(tx, trip, tripId));
    await closeProblemsOfTrips(tx, trip, [trip]);
  }
  publishStatus(tx, await readTrackedTrip(tx, trip, tripId));
}

/**
 * `at` is when End was tapped, if the call had to wait for a signal. Cut short
 * also counts if the trip has ended as finished meanwhile.
 */
export const endTrip = transactional(
  async (
    tx,
    caller,
    tripId: string,
    { at, cutShort = false }: { at?: string; cutShort?: boolean } = {}
  ): Promise<Trip> => {
    const trip = await lockTrip(tx, caller, tripId);
    requireCrew(caller, trip);
    if (trip.status !== 'completed' || (cutShort && !trip.cutShort)) {
      requireCorrectable(caller, trip, at);
      const tappedAt = whenTapped(tx, trip, at);
      const endedAt =
        trip.endedAt && trip.endedAt < tappedAt ? trip.endedAt : tappedAt;
      await complete(tx, trip, { endedAt, cutShort });
      await recordAdminAction(
        tx,
        caller,
        tripId,
        cutShort ? 'cutShort' : 'ended'
      );
    }
    return readTrip(tx, caller, tripId);
  }
);

/** Ends the trips whose drivers forgot to, each in its own transaction. */
export async function closeForgottenTrips(ctx: Context): Promise<void> {
  const startedBy = addMinutes(ctx.clock.now(), -AUTO_CLOSE_AFTER_MIN);
  const forgotten = {
    status: 'started',
    startedAt: LessThanOrEqual(startedBy),
  } as const;
  const closeOne = async (tx: Tx, id: string) => {
    const trip = await tx.db.findOne(TripEntity, {
      where: { id, ...forgotten },
      lock: { mode: 'for_no_key_update', onLocked: 'skip_locked' },
    });
    if (!trip?.startedAt) return;
    await complete(tx, trip, {
      endedAt: addMinutes(trip.startedAt, AUTO_CLOSE_AFTER_MIN),
      cutShort: isBrokenDown(trip),
    });
    const system = { orgId: trip.orgId };
    await recordActivity(tx, system, 'trip.autoClosed', trip.id, {
      trips: await nameTrips(tx, system, [trip.id]),
      hours: AUTO_CLOSE_AFTER_MIN / 60,
    });
  };
  const trips = await ctx.db.findBy(TripEntity, forgotten);
  await sweepEach(ctx, 'close forgotten trips', idsOf(trips), id =>
    inTransaction(ctx, tx => closeOne(tx, id))
  );
}
