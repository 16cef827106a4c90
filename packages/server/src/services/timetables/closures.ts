// An admin closes dates to timetables, or to some lines or shifts, or opens them again.

import type { WithIdempotencyKey } from '@shiftline/shared/contracts/admin/idempotency';
import type {
  Closure,
  ClosureFields,
  ClosureListQuery,
} from '@shiftline/shared/contracts/admin/timetables';
import type { Page } from '@shiftline/shared/contracts/paging';
import { datesPhrase } from '@shiftline/shared/rules/names';
import { addDays } from '@shiftline/shared/rules/time';
import { firstFew, joined } from '@shiftline/shared/words/phrase';
import { Any, MoreThanOrEqual } from 'typeorm';
import { ClosureEntity } from '../../db/entities/Closure';
import { RouteEntity } from '../../db/entities/Route';
import { readPage } from '../../db/paging';
import { idsOf } from '../../lib/collections';
import { conflict, found, notFound } from '../../lib/refusal';
import { recordActivity } from '../activity/recordActivity';
import { startBulkJob } from '../bulk/bulkJobs';
import type { Caller, Context, Handler, Tenant, Tx } from '../context';
import { createOnce } from '../idempotency';
import { readRoutePairs } from '../network/readRoutes';
import { describeSeats } from '../notifications/review';
import { changeSetup, lockSetup } from '../organisations/lockSetup';
import { readLocalDate } from '../organisations/readOrganisation';
import {
  closedShiftsOf,
  isClosed,
  readCalendar,
  type ClosedDates,
} from '../shifts/calendar';
import { readShifts } from '../shifts/shifts';
import { transactional } from '../transactional';
import { applyAllTimetables, applyCalendar } from './applyCalendar';
import { describePlan } from './applySchedule';
import { tripsAround } from './readTimetables';
import { emptyPlan } from './schedulePlan';

type ClosureRow = Omit<ClosureEntity, 'orgId'>;

/** A line closes both ways, so each route is joined by its pair. */
async function checkedScope(
  ctx: Context,
  tenant: Tenant,
  { routeIds = [], shiftIds = [], ...fields }: ClosureFields
) {
  const routes = idsOf(await readRoutePairs(ctx, tenant, routeIds));
  if (routeIds.some(id => !routes.includes(id))) throw notFound('route');
  const shifts = idsOf(await readShifts(ctx, tenant));
  if (shiftIds.some(id => !shifts.includes(id))) throw notFound('shift');
  return { ...fields, routeIds: routes, shiftIds: [...new Set(shiftIds)] };
}

/** Returns what gives each of these closures the names of its lines and shifts. */
async function readNames(ctx: Context, tenant: Tenant, rows: ClosedDates[]) {
  const routes = await ctx.db.find(RouteEntity, {
    where: { id: Any(rows.flatMap(({ routeIds }) => routeIds)) },
    order: { name: 'ASC' },
  });
  const shifts = await readShifts(ctx, tenant);
  const namesOf = (all: { id: string; name: string }[], ids: string[]) => [
    ...new Set(all.filter(({ id }) => ids.includes(id)).map(one => one.name)),
  ];
  return (row: ClosureRow): Closure => ({
    ...row,
    lineNames: namesOf(routes, row.routeIds),
    shiftNames: namesOf(shifts, row.shiftIds),
  });
}

const withNames = async (ctx: Context, tenant: Tenant, row: ClosureRow) =>
  (await readNames(ctx, tenant, [row]))(row);

async function describeClosure(ctx: Context, tenant: Tenant, row: ClosureRow) {
  const { name, lineNames, shiftNames } = await withNames(ctx, tenant, row);
  const scope = [lineNames, shiftNames]
    .filter(names => names.length > 0)
    .map(names => firstFew(names));
  return {
    name,
    dates: joined([datesPhrase(row, 'D MMM YYYY'), ...scope], '; '),
  };
}

/** A trip added by hand may be meant for the closed day, so it keeps running. */
async function effectOf(tx: Tx, tenant: Tenant, closure: ClosedDates) {
  const before = await readCalendar(tx, tenant);
  const alone = { ...before, closures: [closure] };
  const after = { ...before, closures: [...before.closures, closure] };
  const trips = (await tripsAround(tx, tenant, closure)).filter(
    trip => isClosed(trip, alone) || closedShiftsOf(trip, alone).includes(true)
  );
  const timetabled = trips.filter(({ timetableId }) => timetableId);
  const cancel = timetabled.filter(trip => isClosed(trip, after));
  return {
    ...(await describePlan(tx, tenant, { ...emptyPlan(), cancel })),
    untouched: trips.length - timetabled.length,
    shared: timetabled.length - cancel.length,
  };
}

export const previewClosure = transactional(
  async (tx, caller, fields: ClosureFields) =>
    effectOf(tx, caller, await checkedScope(tx, caller, fields))
);

export const addClosure = transactional(
  async (tx, caller, input: WithIdempotencyKey<ClosureFields>) => {
    const { idempotencyKey, ...given } = input;
    const id = await createOnce(tx, caller, input, async () => {
      await lockSetup(tx, caller);
      const fields = await checkedScope(tx, caller, given);
      const seats = describeSeats(await effectOf(tx, caller, fields));
      const closure = await tx.db.save(ClosureEntity, {
        ...fields,
        orgId: caller.orgId,
      });
      await startBulkJob(tx, caller, applyCalendar, { closureId: closure.id });
      await recordActivity(tx, caller, 'timetable.closureAdded', closure.id, {
        ...(await describeClosure(tx, caller, closure)),
        seats,
      });
      return closure.id;
    });
    const fields = await checkedScope(tx, caller, given);
    return withNames(tx, caller, { ...fields, id });
  }
);

export const removeClosure = (ctx: Context, caller: Caller, id: string) =>
  changeSetup(ctx, caller, async tx => {
    const closure = found(
      await tx.db.findOneBy(ClosureEntity, { id, orgId: caller.orgId }),
      'closure'
    );
    await tx.db.delete(ClosureEntity, id);
    await startBulkJob(tx, caller, applyCalendar, {});
    await recordActivity(
      tx,
      caller,
      'timetable.closureRemoved',
      id,
      await describeClosure(tx, caller, closure)
    );
  });

export async function listClosures(
  ctx: Context,
  caller: Caller,
  query: ClosureListQuery
): Promise<Page<Closure>> {
  const { items, total } = await readPage<ClosureRow, typeof query.sort>(
    ctx.db
      .createQueryBuilder(ClosureEntity, 'closure')
      .select('id, name, "fromDate", "untilDate", "routeIds", "shiftIds"')
      .where({ orgId: caller.orgId }),
    query,
    {
      search: ['closure.name'],
      sort: { fromDate: 'closure.fromDate', name: 'closure.name' },
    }
  );
  return { items: items.map(await readNames(ctx, caller, items)), total };
}

/** Last night's shift may still have its bus home ahead. */
async function readComingShiftClosures(tx: Tx, { orgId }: Tenant) {
  const yesterday = addDays(await readLocalDate(tx, { orgId }), -1);
  const closures = await tx.db.findBy(ClosureEntity, {
    orgId,
    untilDate: MoreThanOrEqual(yesterday),
  });
  return closures.filter(({ shiftIds }) => shiftIds.length > 0);
}

/** New hours change which buses a closed shift has. */
export const recloseShifts: Handler<'shiftsRetimed'> = async (tx, tenant) => {
  if ((await readComingShiftClosures(tx, tenant)).length > 0)
    await applyAllTimetables(tx, tenant);
};

/** Its buses would come back on the closed days, with nobody told why. */
export const refuseClosedShifts: Handler<'shiftsRemoved'> = async (
  tx,
  tenant,
  shifts
) => {
  const closure = (await readComingShiftClosures(tx, tenant)).find(
    ({ shiftIds }) => shifts.some(({ id }) => shiftIds.includes(id))
  );
  if (closure) throw conflict('shift_closed', { name: closure.name });
};
