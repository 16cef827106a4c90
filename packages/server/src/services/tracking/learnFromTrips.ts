// Teaches routes from their finished trips, away from the driver's End.

import { TripEntity } from '../../db/entities/Trip';
import { queryRows } from '../../db/sql';
import { learn } from './arrivals/learn';
import { inTransaction, type Context } from '../context';
import { readOutlook, reviseModel } from './routeModels';
import { recordStopTimes } from './stopTimes';
import { sightingOf } from './track';
import { readTrackedTrip } from './trackedTrips';
import { replayTrip } from './trackStore';

export function learnFromTrip(ctx: Context, tripId: string): Promise<void> {
  return inTransaction(ctx, async tx => {
    const tenant = await tx.db.findOneByOrFail(TripEntity, { id: tripId });
    const trip = await readTrackedTrip(tx, tenant, tripId);
    const outlook = await readOutlook(tx, trip);
    const { track, trace } = await replayTrip(tx, trip, outlook);
    if (trace.length === 0) return;

    const sightings = trace.map(fix => sightingOf(fix, trip.departAt));
    await reviseModel(tx, trip.routeId, (stops, model) =>
      learn(stops, model, track.run.departure, sightings)
    );
    await recordStopTimes(tx, { ...trip, track });
  });
}

/**
 * A finished trip's track marks it as waiting. The mark goes first, so that a
 * trip that can't be learned from costs one lesson and holds up no other.
 */
export async function learnFromFinishedTrips(ctx: Context): Promise<void> {
  for (;;) {
    const [claimed] = await queryRows<{ tripId: string }>(
      ctx.db,
      `DELETE FROM trip_tracks WHERE "tripId" = (
         SELECT k."tripId" FROM trip_tracks k JOIN trips t ON t.id = k."tripId"
         WHERE t.status = 'completed' ORDER BY t."endedAt"
         LIMIT 1 FOR UPDATE OF k SKIP LOCKED)
       RETURNING "tripId"`
    );
    if (!claimed) return;
    await learnFromTrip(ctx, claimed.tripId);
  }
}
