// Adds finished trips to their routes' models, in a job so that End stays quick.

import { TripEntity } from '../../db/entities/Trip';
import { TripTrackEntity } from '../../db/entities/TripTrack';
import { idsOf } from '../../lib/collections';
import { inTransaction, type Context } from '../context';
import { sweepEach } from '../sweep';
import { keepLegs, learn } from './arrivals/learn';
import { readForecast, reviseModel } from './routeModels';
import { recordStopTimes } from './stopTimes';
import { isBefore, timedPointOf } from './track';
import { readTrackedTrip, replayTrip } from './trackedTrips';

export function learnFromTrip(ctx: Context, tripId: string): Promise<void> {
  return inTransaction(ctx, async tx => {
    const tenant = await tx.db.findOneByOrFail(TripEntity, { id: tripId });
    const trip = await readTrackedTrip(tx, tenant, tripId);
    const forecast = await readForecast(tx, trip);
    const { track, trace } = await replayTrip(tx, trip, forecast);
    if (trace.length === 0) return;

    // A relief bus's way to the route is no part of it.
    const [handover] = trip.handovers;
    const points = trace
      .filter(fix => !handover || isBefore(fix, handover))
      .map(fix => timedPointOf(fix, trip.departAt));
    const { departure } = track.run;
    // The way round a closed stop is learned beside the usual legs, and the
    // first usual trip drops it again.
    await reviseModel(tx, trip.routeId, (stops, model) =>
      trip.hasClosedStops
        ? {
            ...keepLegs(stops, model),
            ...learn(trip.stops, model, departure, points),
          }
        : learn(stops, model, departure, points)
    );
    await recordStopTimes(tx, { ...trip, track });
  });
}

/** A finished trip that still has a track hasn't been learned from. */
export async function learnFromFinishedTrips(ctx: Context): Promise<void> {
  const trips = await ctx.db
    .createQueryBuilder(TripEntity, 'trip')
    .innerJoin(TripTrackEntity, 'track', 'trip.id = track.tripId')
    .select('trip.id', 'id')
    .where({ status: 'completed' })
    .orderBy('trip.endedAt')
    .getRawMany<{ id: string }>();
  await sweepEach(ctx, 'learn from finished trips', idsOf(trips), async id => {
    // Of two servers, only the one that deletes the track learns from it.
    const { affected } = await ctx.db.delete(TripTrackEntity, id);
    if (affected) await learnFromTrip(ctx, id);
  });
}
