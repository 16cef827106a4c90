// Carries a change of timetables, a cover, a closure or a new timezone into the
// trips, as a bulk job. Each step locks a few trips, and judges them as things
// stand by then.

import { Any } from 'typeorm';
import { BulkJobEntity } from '../../db/entities/BulkJob';
import { ClosureEntity } from '../../db/entities/Closure';
import { TripEntity } from '../../db/entities/Trip';
import { batchesInTurns, batchesOf } from '../../lib/batches';
import { idsOf } from '../../lib/collections';
import { conflict } from '../../lib/refusal';
import { nameTrips } from '../activity/names';
import { recordActivity } from '../activity/recordActivity';
import { lockTrips } from '../bookings/lockTrips';
import { startBulkJob } from '../bulk/bulkJobs';
import type { BulkTask } from '../bulk/runSteps';
import { tripSteps } from '../bulk/tripSteps';
import { inTransaction, type Context, type Tenant, type Tx } from '../context';
import { publishToAdmins } from '../notifications/tripEvents';
import { lockSetup } from '../organisations/lockSetup';
import {
  isClosed,
  lockCalendar,
  readCalendar,
  type Calendar,
} from '../shifts/calendar';
import { callOffTrips } from '../trips/cancelTrips';
import { holdDriver, holdVehicle } from '../trips/crew';
import {
  checkRevisions,
  inSafeOrder,
  reviseByHand,
} from '../trips/reviseTrips';
import { addMissingTrips, carryOutPlan } from './applySchedule';
import { readSchedules, tripsAround, tripsMadeBy } from './readTimetables';
import { planSchedules, type SchedulePlan } from './schedulePlan';

export const TIMETABLES_PER_STEP = 10;
const TIMETABLES_PER_PLAN = 50;

/** The trips of a cover whose driver or bus no timetable decides. */
interface HandOver {
  tripIds: string[];
  term: 'driverId' | 'vehicleId';
  fromId: string;
  toId: string;
}

/** With nothing given, it is every timetable. */
export interface CalendarWork {
  closureId?: string;
  timetableIds?: string[];
  handOver?: HandOver;
}

async function planTimetables(ctx: Context, tenant: Tenant, ids?: string[]) {
  const calendar = await readCalendar(ctx, tenant);
  const all = await readSchedules(ctx, tenant, ids);
  const plans: SchedulePlan[] = [];
  for await (const some of batchesInTurns(all, TIMETABLES_PER_PLAN))
    plans.push(
      planSchedules(some, await tripsMadeBy(ctx, some, calendar), calendar)
    );
  return plans;
}

function tripsToChange(plans: SchedulePlan[]) {
  const revisions = [
    ...inSafeOrder(plans.flatMap(({ revise }) => revise)).flat(),
    ...plans.flatMap(({ restore }) => restore),
  ];
  return [
    ...plans.flatMap(({ cancel }) => cancel),
    ...revisions.map(({ trip }) => trip),
  ];
}

async function timetableSteps(ctx: Context, tenant: Tenant, ids?: string[]) {
  const plans = await planTimetables(ctx, tenant, ids);
  const lacking = plans
    .flatMap(({ create }) => create)
    .map(({ timetableId }) => timetableId);

  return [
    ...tripSteps(tripsToChange(plans), async (tx, trips) => {
      const calendar = await lockCalendar(tx, tenant);
      const schedules = await readSchedules(
        tx,
        tenant,
        trips.flatMap(({ timetableId }) => timetableId ?? [])
      );
      const locked = await lockTrips(tx, tenant, idsOf(trips));
      const plan = planSchedules(schedules, locked, calendar);
      await carryOutPlan(tx, tenant, plan);
    }),
    ...[...batchesOf([...new Set(lacking)], TIMETABLES_PER_STEP)].map(some => ({
      run: (tx: Tx) =>
        addMissingTrips(tx, tenant, some, { notifyDriver: true }),
    })),
  ];
}

const tripsToHandOver = async ({ db }: Context, handOver?: HandOver) =>
  handOver
    ? db.findBy(TripEntity, {
        id: Any(handOver.tripIds),
        status: 'scheduled',
        [handOver.term]: handOver.fromId,
      })
    : [];

async function handOverSteps(ctx: Context, tenant: Tenant, work: HandOver) {
  const { term, toId } = work;
  return tripSteps(await tripsToHandOver(ctx, work), async (tx, batch) => {
    await (term === 'driverId' ? holdDriver : holdVehicle)(tx, tenant, toId);
    const tripIds = idsOf(await lockTrips(tx, tenant, idsOf(batch)));
    const trips = await tripsToHandOver(tx, { ...work, tripIds });
    await reviseByHand(
      tx,
      tenant,
      trips.map(trip => ({ trip, next: { ...trip, [term]: toId } }))
    );
  });
}

/** A trip that was retimed by hand goes by the shift date that it has now. */
async function closureSteps(ctx: Context, tenant: Tenant, closureId: string) {
  const closure = await ctx.db.findOneBy(ClosureEntity, { id: closureId });
  if (!closure) return [];
  const closedAmong = (trips: TripEntity[], calendar: Calendar) =>
    trips.filter(
      trip =>
        trip.timetableId &&
        trip.status === 'scheduled' &&
        trip.departAt > calendar.now &&
        isClosed(trip, calendar)
    );
  const trips = closedAmong(
    await tripsAround(ctx, tenant, closure),
    await readCalendar(ctx, tenant)
  );
  return tripSteps(trips, async (tx, batch) => {
    const calendar = await lockCalendar(tx, tenant);
    const locked = await lockTrips(tx, tenant, idsOf(batch));
    await callOffTrips(tx, tenant, closedAmong(locked, calendar), {
      cancelledByHand: false,
    });
  });
}

export const applyCalendar: BulkTask<CalendarWork> = {
  kind: 'calendar',
  async plan(ctx, { orgId, input: { closureId, timetableIds, handOver } }) {
    if (closureId) return closureSteps(ctx, { orgId }, closureId);
    return [
      ...(await timetableSteps(ctx, { orgId }, timetableIds)),
      ...(handOver ? await handOverSteps(ctx, { orgId }, handOver) : []),
    ];
  },
  async finish(tx, { orgId }, gaveUp) {
    publishToAdmins(tx, { orgId });
    if (gaveUp)
      await recordActivity(tx, { orgId }, 'timetable.partlyApplied', null, {});
  },
};

/**
 * Commits a change of timetables, and then brings their trips in line. A seat
 * booked in between can hold a trip back, which the admin has to hear.
 */
export async function changeTimetables<Change extends { work: CalendarWork }>(
  ctx: Context,
  { orgId }: Tenant,
  write: (tx: Tx, calendar: Calendar) => Promise<Change>
): Promise<Change> {
  const change = await inTransaction(ctx, async tx => {
    const written = await write(tx, await lockCalendar(tx, { orgId }));
    await startBulkJob(tx, { orgId }, applyCalendar, written.work);
    return written;
  });
  await inTransaction(ctx, async tx => {
    await lockSetup(tx, { orgId });
    // A colleague's later change would look like trips held back.
    const { kind } = applyCalendar;
    if (await tx.db.existsBy(BulkJobEntity, { orgId, kind })) return;
    const { timetableIds, handOver } = change.work;
    const behind = [
      ...tripsToChange(await planTimetables(tx, { orgId }, timetableIds)),
      ...(await tripsToHandOver(tx, handOver)),
    ];
    if (behind.length > 0)
      throw conflict('partly_applied', {
        trips: await nameTrips(tx, { orgId }, idsOf(behind)),
      });
  });
  return change;
}

/** Refuses a change that would book riders twice, before any trip has moved. */
export async function applyAllTimetables(tx: Tx, tenant: Tenant) {
  const redated = (await planTimetables(tx, tenant))
    .flatMap(({ revise }) => revise)
    .filter(({ trip, next }) => trip.shiftDate !== next.shiftDate);
  await checkRevisions(tx, tenant, redated);
  await startBulkJob(tx, tenant, applyCalendar, {});
}
