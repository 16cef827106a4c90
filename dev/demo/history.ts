// Completes the timetable's trips that fell due while the demo wasn't running.

import { POSITION_INTERVAL_MS } from '@shiftline/shared/contracts/tracking';
import { addMinutes, millis } from '@shiftline/shared/rules/time';
import { timeAtStop } from '@shiftline/shared/rules/trips';
import { In, IsNull, LessThan, Not } from 'typeorm';
import { TripEntity } from '../../packages/server/src/db/entities/Trip';
import {
  inTransaction,
  type Context,
  type Tx,
} from '../../packages/server/src/services/context';
import { readRoutes } from '../../packages/server/src/services/network/readRoutes';
import { learnFromTrip } from '../../packages/server/src/services/tracking/learnFromTrips';
import { DEMO_ORG_ID as orgId } from './logins';
import {
  boardRiders,
  RANDOM_PERCENT,
  simulateRuns,
  type SimulatedRun,
} from './simulatedRuns';

/** Even the slowest simulated run has arrived by then. */
const SURELY_OVER_MIN = 15;
const TRACES_PER_ROUTE = 3;

const spanOf = ({ trip, actualTime }: SimulatedRun) => ({
  id: trip.id,
  startedAt: addMinutes(trip.departAt, -3),
  endedAt: addMinutes(actualTime(trip.finishAt), 1),
});

const insertRows = ({ db }: Context, table: string, rows: object[]) =>
  db.query(
    `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(rows)]
  );

const stopTimesOf = ({ trip, stops, actualTime }: SimulatedRun) =>
  stops.map(stop => {
    const plannedAt = timeAtStop(trip.departAt, stop);
    const arrivedAt = actualTime(plannedAt);
    const leftAt = stop === stops.at(-1) ? null : addMinutes(arrivedAt, 0.5);
    const { id: stopId, name: stopName, seq } = stop;
    return {
      orgId,
      tripId: trip.id,
      seq,
      stopId,
      stopName,
      plannedAt,
      arrivedAt,
      leftAt,
    };
  });

async function complete(tx: Tx, runs: SimulatedRun[]) {
  const tripIds = runs.map(({ trip }) => trip.id);
  await tx.db.query(
    `UPDATE trips SET status = 'completed', "startedAt" = run."startedAt",
       "endedAt" = run."endedAt"
     FROM json_populate_recordset(NULL::trips, $1) run WHERE trips.id = run.id`,
    [JSON.stringify(runs.map(spanOf))]
  );
  await boardRiders(tx, runs);
  await tx.db.query(
    `UPDATE bookings b SET status = 'cancelled', "cancelCause" = 'rider',
       "cancelledAt" = greatest("createdAt", "pickupAt" - interval '9 hours')
     WHERE "tripId" = ANY($1) AND status = 'booked' AND ${RANDOM_PERCENT} < 4`,
    [tripIds]
  );
  await tx.db.query(
    `UPDATE bookings SET status = 'no_show'
     WHERE "tripId" = ANY($1) AND status = 'booked'`,
    [tripIds]
  );
  await insertRows(tx, 'trip_stop_times', runs.flatMap(stopTimesOf));
}

/** The server learns the road from a trace, as it would from a real bus. */
async function learnRoad(ctx: Context, run: SimulatedRun) {
  const { id: tripId, startedAt, endedAt } = spanOf(run);
  const trace = [];
  for (
    let at = millis(startedAt);
    at < millis(endedAt);
    at += POSITION_INTERVAL_MS
  )
    trace.push({ orgId, tripId, ...run.fixAt(at) });
  await insertRows(ctx, 'vehicle_positions', trace);
  await learnFromTrip(ctx, tripId);
}

export async function writeHistory(ctx: Context): Promise<void> {
  const routes = await readRoutes(ctx, { orgId });
  const trips = await ctx.db.find(TripEntity, {
    where: {
      orgId,
      status: In(['scheduled', 'started']),
      timetableId: Not(IsNull()),
      finishAt: LessThan(addMinutes(ctx.clock.now(), -SURELY_OVER_MIN)),
    },
    order: { departAt: 'ASC' },
  });
  const runs = simulateRuns(trips, routes);
  if (runs.length === 0) return;
  await inTransaction(ctx, tx => complete(tx, runs));

  for (const route of routes) {
    const latest = runs
      .filter(({ trip }) => trip.routeId === route.id)
      .slice(-TRACES_PER_ROUTE);
    for (const run of latest) await learnRoad(ctx, run);
  }
}
