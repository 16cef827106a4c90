// How a trip goes when nobody real drives it: how late it runs, where it is at
// any moment, and who turns up.

import type { Route } from '@shiftline/shared/contracts/routes';
import { millis, SECOND_MS, type Time } from '@shiftline/shared/rules/time';
import { timeAtStop } from '@shiftline/shared/rules/trips';
import type { TripEntity } from '../../packages/server/src/db/entities/Trip';
import type { Context } from '../../packages/server/src/services/context';
import { seededRandom } from '../town/seededRandom';
import { planJourney, type Journey } from '../town/journey';

/** From 0 to 99, and always the same for the booking `b`. */
export const RANDOM_PERCENT = `abs(hashtext(b.id::text) % 100)`;

export type SimulatedRun = ReturnType<typeof simulateRun>;

function simulateRun(trip: TripEntity, { stops }: Route) {
  const departs = millis(trip.departAt);
  const random = (seed: number) =>
    seededRandom(departs / 1e7, stops[1]?.lng ?? 0, seed);
  const leaves = departs + random(1) * 80 * SECOND_MS;
  const heldUp = random(2) < 0.13;
  const slowness = heldUp ? 1.1 + random(3) * 0.2 : 0.97 + random(3) * 0.07;
  let journey: Journey | undefined;

  return {
    trip,
    stops,
    /** When it really gets to where the timetable has it at that time. */
    actualTime: (planned: Time) =>
      new Date(leaves + (millis(planned) - departs) * slowness),
    fixAt(time: Time) {
      journey ??= planJourney(stops);
      const place = journey((millis(time) - leaves) / slowness / SECOND_MS);
      return { ...place, recordedAt: new Date(time).toISOString() };
    },
  };
}

export const simulateRuns = (
  trips: TripEntity[],
  routes: Route[]
): SimulatedRun[] =>
  trips.flatMap(trip =>
    routes
      .filter(({ id }) => id === trip.routeId)
      .map(route => simulateRun(trip, route))
  );

/** Checks in nearly everyone at the stops that these buses have reached. */
export async function boardRiders(
  ctx: Context,
  runs: SimulatedRun[]
): Promise<number> {
  const arrivals = runs.flatMap(({ trip, stops, actualTime }) =>
    stops.map(stop => ({
      tripId: trip.id,
      driverId: trip.driverId,
      stopId: stop.id,
      at: actualTime(timeAtStop(trip.departAt, stop)),
    }))
  );
  const [, boarded] = await ctx.db.query<[unknown, number]>(
    `UPDATE bookings b SET status = 'attended', "checkedInAt" = at,
       "checkInMethod" = CASE WHEN ${RANDOM_PERCENT} < 94
         THEN 'scan' ELSE 'driver' END::check_in_method,
       "checkedInById" = CASE WHEN ${RANDOM_PERCENT} < 94
         THEN "riderId" ELSE "driverId" END
     FROM json_to_recordset($1)
       AS arrival("tripId" uuid, "driverId" uuid, "stopId" uuid, at timestamptz)
     WHERE (b."tripId", b."stopId") = (arrival."tripId", arrival."stopId")
       AND b.status = 'booked' AND at <= $2 AND ${RANDOM_PERCENT} >= 8`,
    [JSON.stringify(arrivals), ctx.clock.now()]
  );
  return boarded;
}
