// Drives the timetable's buses, so that the portal has a working day to show.

import { addMinutes } from '@shiftline/shared/rules/time';
import { ArrayContains, In, IsNull, LessThan, Not } from 'typeorm';
import { TripEntity } from '../../packages/server/src/db/entities/Trip';
import { endTrip } from '../../packages/server/src/services/boarding/endTrip';
import { startTrip } from '../../packages/server/src/services/boarding/startTrip';
import type { Context } from '../../packages/server/src/services/context';
import { readRoutes } from '../../packages/server/src/services/network/readRoutes';
import { reportPositions } from '../../packages/server/src/services/tracking/reportPositions';
import { asOf } from './asOf';
import { DEMO_ORG_ID as orgId, LOGINS, COVER_DRIVER_ID } from './logins';
import { boardRiders, simulateRuns, type SimulatedRun } from './simulatedRuns';

const STARTS_EARLY_MIN = 3;
/** Enough for a whole demo ride. */
const KEPT_FREE_MIN = 60;
const CATCH_UP_STEP_MIN = 0.5;

async function advanceBus(
  ctx: Context,
  { trip, actualTime, fixAt }: SimulatedRun
) {
  const driver = { id: trip.driverId, orgId, role: 'driver' } as const;
  const now = ctx.clock.now();
  const report = (at: Date) =>
    reportPositions(asOf(ctx, at), driver, trip.id, [fixAt(at)]);

  if (trip.status === 'scheduled') {
    const began = addMinutes(trip.departAt, -STARTS_EARLY_MIN);
    await startTrip(asOf(ctx, began), driver, trip.id);
    for (let at = began; at < now; at = addMinutes(at, CATCH_UP_STEP_MIN))
      await report(at);
  }
  if (trip.awaitsTakeOver) await startTrip(ctx, driver, trip.id);
  await report(now);
  if (now > addMinutes(actualTime(trip.finishAt), 1))
    await endTrip(ctx, driver, trip.id);
}

export async function driveOtherBuses(ctx: Context): Promise<void> {
  const leavingWithin = (minutes: number) => ({
    orgId,
    timetableId: Not(IsNull()),
    departAt: LessThan(addMinutes(ctx.clock.now(), minutes)),
  });
  const relieved = await ctx.db.update(
    TripEntity,
    {
      ...leavingWithin(KEPT_FREE_MIN),
      driverId: LOGINS.driver.id,
      status: 'scheduled',
      pinned: Not(ArrayContains(['driverId'])),
    },
    { driverId: COVER_DRIVER_ID, pinned: () => `pinned || '{driverId}'` }
  );
  if (relieved.affected)
    ctx.publish({ userIds: [LOGINS.driver.id] }, 'trips:changed', null);

  const trips = await ctx.db.findBy(TripEntity, {
    ...leavingWithin(STARTS_EARLY_MIN),
    driverId: Not(LOGINS.driver.id),
    status: In(['scheduled', 'started']),
  });
  const runs = simulateRuns(trips, await readRoutes(ctx, { orgId }));
  if (await boardRiders(ctx, runs))
    ctx.publish({ adminsOf: orgId }, 'trips:changed', null);
  await Promise.all(runs.map(run => advanceBus(ctx, run)));
}
