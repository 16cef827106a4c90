// Plans coming roster days again when something that they rest on has changed.

import { addDays } from '@shiftline/shared/rules/time';
import {
  Any,
  JsonContains,
  LessThanOrEqual,
  MoreThanOrEqual,
  Not,
} from 'typeorm';
import { BulkJobEntity } from '../../db/entities/BulkJob';
import { OrganisationEntity } from '../../db/entities/Organisation';
import { RosterDayEntity } from '../../db/entities/RosterDay';
import { TRIP_TERMS, TripEntity } from '../../db/entities/Trip';
import { UserEntity } from '../../db/entities/User';
import { idsOf } from '../../lib/collections';
import { startBulkJob } from '../bulk/bulkJobs';
import type { BulkTask } from '../bulk/runSteps';
import {
  asBulk,
  inTransaction,
  type Context,
  type Handler,
  type Tenant,
  type Tx,
} from '../context';
import { readRoutePairs } from '../network/readRoutes';
import {
  readLocalDate,
  readOrganisation,
} from '../organisations/readOrganisation';
import { sweepEach } from '../sweep';
import { horizonOf } from '../shifts/calendar';
import { recordActivity } from '../activity/recordActivity';
import { applyRoster, changesAnything, splitRoster } from './applyRoster';
import { planRosterByLine, ROSTER_ORDER, type RosterInput } from './planRoster';
import { startRosterNotices } from './rosterNotices';

/** Each field that is given narrows the days. */
interface Scope {
  userIds?: string[];
  routeIds?: string[];
  retimedShiftId?: string;
  from?: string;
  to?: string;
  awaitsTrips?: true;
}

async function selectDays(ctx: Context, { orgId }: Tenant, scope: Scope) {
  const { userIds, routeIds, retimedShiftId: shiftId, from, to } = scope;
  const today = await readLocalDate(ctx, { orgId });
  // Last night's shift may still need its bus home.
  const yesterday = addDays(today, -1);
  const days = ctx.db
    .createQueryBuilder(RosterDayEntity, 'rostered')
    .innerJoin(UserEntity, 'rider', 'rider.id = rostered.userId')
    .select('"userId", date')
    .where({ orgId, date: MoreThanOrEqual(yesterday) });
  if (from) days.andWhere({ date: MoreThanOrEqual(from) });
  if (to) days.andWhere({ date: LessThanOrEqual(to) });
  if (userIds) days.andWhere({ userId: Any(userIds) });
  if (shiftId) days.andWhere({ duty: JsonContains({ shiftId }) });
  if (scope.awaitsTrips) days.andWhere(`"openLegs" @> '[{"state": "later"}]'`);
  if (routeIds)
    days.andWhere('rider.routeId = ANY(:routeIds)', {
      routeIds: idsOf(await readRoutePairs(ctx, { orgId }, routeIds)),
    });
  return days;
}

export const replanRoster: BulkTask<Scope> = {
  kind: 'roster',

  async plan(ctx, job) {
    const options = { retimedShiftId: job.input.retimedShiftId };
    const days = await (
      await selectDays(ctx, job, job.input)
    )
      .orderBy(ROSTER_ORDER)
      .getRawMany<RosterInput>();
    const changing: RosterInput[] = [];
    for await (const line of planRosterByLine(ctx, job, days, options))
      for (const { userId, date } of line.filter(changesAnything))
        changing.push({ userId, date });
    return (await splitRoster(ctx, job, changing)).map(step => ({
      run: tx => applyRoster(tx, job, step.days, options),
    }));
  },

  async finish(tx, { id, orgId, input: { userIds } }, gaveUp) {
    if (gaveUp)
      await recordActivity(
        tx,
        { orgId },
        'timetable.rosterPartlyApplied',
        null,
        {}
      );
    // Of the jobs that are changing the roster, the last tells the riders.
    const kind = Any([replanRoster.kind, 'import']);
    const others = { orgId, kind, id: Not(id) };
    if (userIds || !(await tx.db.existsBy(BulkJobEntity, others)))
      await startRosterNotices(tx, { orgId }, userIds);
  },
};

async function replan(tx: Tx, tenant: Tenant, scope: Scope) {
  if (await (await selectDays(tx, tenant, scope)).limit(1).getRawOne())
    await startBulkJob(tx, tenant, replanRoster, scope);
}

export const replanRiders: Handler<'ridersChanged'> = (tx, tenant, riders) =>
  replan(tx, tenant, { userIds: idsOf(riders) });

export const replanRoutes: Handler<'routesChanged'> = (tx, tenant, routes) =>
  replan(tx, tenant, { routeIds: routes.map(({ routeId }) => routeId) });

export const replanShifts: Handler<'shiftsRetimed'> = async (
  tx,
  tenant,
  shifts
) => {
  for (const { id } of shifts) await replan(tx, tenant, { retimedShiftId: id });
};

export const keepShiftHours: Handler<'shiftsRemoved'> = async (
  tx,
  { orgId },
  shifts
) => {
  for (const { id: shiftId, startTime, endTime } of shifts)
    await tx.db.update(
      RosterDayEntity,
      { orgId, duty: JsonContains({ shiftId }) },
      { duty: { kind: 'hours', startTime, endTime } }
    );
};

async function replanDates(
  tx: Tx,
  tenant: Tenant,
  dates: string[],
  scope: Scope
) {
  const [first, last] = [dates.sort()[0], dates.at(-1)];
  if (!first || !last) return;
  await replan(tx, tenant, {
    ...scope,
    from: addDays(first, -1),
    to: addDays(last, 1),
  });
}

export const replanExtraTrips: Handler<'extraTripsChanged'> = (
  tx,
  tenant,
  requests
) =>
  replanDates(
    tx,
    tenant,
    requests.map(({ date }) => date),
    { userIds: requests.map(({ riderId }) => riderId) }
  );

const replanAround = (
  tx: Tx,
  tenant: Tenant,
  trips: Pick<TripEntity, 'routeId' | 'shiftDate'>[]
) =>
  replanDates(
    tx,
    tenant,
    trips.map(({ shiftDate }) => shiftDate),
    { routeIds: [...new Set(trips.map(({ routeId }) => routeId))] }
  );

export async function replanTrips(
  tx: Tx,
  { orgId }: Tenant,
  trips: readonly { id: string }[]
) {
  if (!(await tx.db.existsBy(RosterDayEntity, { orgId }))) return;
  const dated = await tx.db.find(TripEntity, {
    select: { id: true, routeId: true, shiftDate: true },
    where: { id: Any(idsOf(trips)) },
  });
  await replanAround(tx, { orgId }, dated);
}

/** Who drives makes no difference to a seat. */
export const replanChangedTrips: Handler<'tripsChanged'> = (
  tx,
  tenant,
  trips
) =>
  replanAround(
    tx,
    tenant,
    trips.flatMap(({ before, after }) =>
      TRIP_TERMS.some(
        term => term !== 'driverId' && before[term] !== after[term]
      )
        ? [before, after]
        : []
    )
  );

/** Finds days that the horizon has passed with no bus, and news that is due. */
export async function sweepRosters(ctx: Context): Promise<void> {
  const organisations = await ctx.db
    .createQueryBuilder(OrganisationEntity, 'org')
    .select('id')
    .where('EXISTS (SELECT FROM roster_days WHERE "orgId" = org.id)')
    .andWhere('NOT EXISTS (SELECT FROM bulk_jobs WHERE "orgId" = org.id)')
    .getRawMany<{ id: string }>();
  await sweepEach(ctx, 'rosters', idsOf(organisations), orgId =>
    inTransaction(asBulk(ctx), async tx => {
      const { timezone } = await readOrganisation(tx, { orgId });
      const to = addDays(horizonOf({ now: tx.clock.now(), timezone }), -2);
      await replan(tx, { orgId }, { awaitsTrips: true, to });
      await startRosterNotices(tx, { orgId });
    })
  );
}
