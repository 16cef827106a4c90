// Carries a closure or a new timezone into every timetable's trips, as a bulk
// job. Each step locks a few trips, and judges them as things stand by then.

import { Any } from 'typeorm';
import { ClosureEntity } from '../../db/entities/Closure';
import { batchesInTurns, batchesOf } from '../../lib/batches';
import { idsOf } from '../../lib/collections';
import { recordActivity } from '../activity/recordActivity';
import { lockTrips } from '../bookings/lockTrips';
import { startBulkJob } from '../bulk/bulkJobs';
import type { BulkTask } from '../bulk/runSteps';
import { tripSteps } from '../bulk/tripSteps';
import type { Context, Tenant, Tx } from '../context';
import { lockSetup } from '../organisations/lockSetup';
import { callOffTrips } from '../trips/cancelTrips';
import { checkRevisions, inSafeOrder } from '../trips/reviseTrips';
import { addMissingTrips, carryOutPlan } from './applySchedule';
import {
  lockCalendar,
  readCalendar,
  readTimetables,
  tripsClosedBy,
  tripsMadeBy,
} from './readTimetables';
import { planSchedules, type SchedulePlan } from './schedulePlan';

export const TIMETABLES_PER_STEP = 10;

async function planAllTimetables(ctx: Context, tenant: Tenant) {
  const calendar = await readCalendar(ctx, tenant);
  const all = await readTimetables(ctx, tenant);
  const plans: SchedulePlan[] = [];
  for await (const some of batchesInTurns(all, TIMETABLES_PER_STEP))
    plans.push(
      planSchedules(some, await tripsMadeBy(ctx, some, calendar), calendar)
    );
  return plans;
}

async function timetableSteps(ctx: Context, tenant: Tenant) {
  const plans = await planAllTimetables(ctx, tenant);
  const revisions = [
    ...inSafeOrder(plans.flatMap(({ revise }) => revise)).flat(),
    ...plans.flatMap(({ restore }) => restore),
  ];
  const changing = [
    ...plans.flatMap(({ cancel }) => cancel),
    ...revisions.map(({ trip }) => trip),
  ];
  const lacking = plans
    .flatMap(({ create }) => create)
    .flatMap(({ timetableId }) => timetableId ?? []);

  return [
    ...tripSteps(changing, async (tx, trips) => {
      const calendar = await lockCalendar(tx, tenant);
      const ids = trips.flatMap(({ timetableId }) => timetableId ?? []);
      const timetables = await readTimetables(tx, tenant, ids);
      // One whose timetable was removed meanwhile runs as if added by hand.
      const locked = (await lockTrips(tx, tenant, idsOf(trips))).filter(
        ({ timetableId }) => timetableId
      );
      await carryOutPlan(tx, tenant, {
        ...planSchedules(timetables, locked, calendar),
        create: [],
      });
    }),
    ...[...batchesOf([...new Set(lacking)], TIMETABLES_PER_STEP)].map(ids => ({
      run: (tx: Tx) => addMissingTrips(tx, tenant, ids, { notifyDriver: true }),
    })),
  ];
}

/** Unlike a timetable, a closure also cancels trips that were edited by hand. */
async function closureSteps(ctx: Context, tenant: Tenant, closureId: string) {
  async function selectTrips(scope: Context) {
    const closure = await scope.db.findOneBy(ClosureEntity, { id: closureId });
    return (
      closure &&
      tripsClosedBy(scope, tenant, closure).andWhere(
        'trip.timetableId IS NOT NULL'
      )
    );
  }
  const trips = await (
    await selectTrips(ctx)
  )
    ?.orderBy('trip.departAt')
    .getMany();
  return tripSteps(trips ?? [], async (tx, batch) => {
    await lockSetup(tx, tenant);
    await lockTrips(tx, tenant, idsOf(batch));
    const closed = await (
      await selectTrips(tx)
    )
      ?.andWhere({ id: Any(idsOf(batch)) })
      .getMany();
    await callOffTrips(tx, tenant, closed ?? [], { cancelledByHand: false });
  });
}

export const applyCalendar: BulkTask<{ closureId?: string }> = {
  kind: 'calendar',
  plan: (ctx, { orgId, input: { closureId } }) =>
    closureId
      ? closureSteps(ctx, { orgId }, closureId)
      : timetableSteps(ctx, { orgId }),
  async finish(tx, { orgId }, gaveUp) {
    if (gaveUp)
      await recordActivity(tx, { orgId }, 'timetable.partlyApplied', null, {});
  },
};

/** Refuses a change that would book riders twice, before any trip has moved. */
export async function applyAllTimetables(tx: Tx, tenant: Tenant) {
  const redated = (await planAllTimetables(tx, tenant))
    .flatMap(({ revise }) => revise)
    .filter(({ trip, next }) => trip.shiftDate !== next.shiftDate);
  await checkRevisions(tx, tenant, redated);
  await startBulkJob(tx, tenant, applyCalendar, {});
}
