// An admin closes shift dates to timetables, or opens them again.

import type { Repeatable } from '@shiftline/shared/contracts/admin/repeatable';
import type {
  Closure,
  ClosureFields,
  ClosureListQuery,
} from '@shiftline/shared/contracts/admin/timetables';
import type { Page } from '@shiftline/shared/contracts/paging';
import { nameDates } from '@shiftline/shared/rules/names';
import { randomUUID } from 'node:crypto';
import { Between, MoreThan } from 'typeorm';
import { ClosureEntity } from '../../db/entities/Closure';
import { TripEntity } from '../../db/entities/Trip';
import { readPage } from '../../db/paging';
import { found } from '../../lib/refusal';
import { recordActivity, type ActivityEntry } from '../activity/recordActivity';
import { inTransaction, type Caller, type Context, type Tx } from '../context';
import { lookForRepeat } from '../idempotency';
import { changeSetup, lockSetup } from '../organisations/lockSetup';
import { callOffTrips } from '../trips/cancelTrips';
import { applyAllTimetables, describePlan } from './applySchedule';
import { emptyPlan, type SchedulePlan } from './schedulePlan';

/** A trip added by hand may be meant for the closed day, so it keeps running. */
async function planClosure(
  tx: Tx,
  { orgId }: Caller,
  { fromDate, untilDate }: ClosureFields
): Promise<SchedulePlan> {
  const trips = await tx.db.find(TripEntity, {
    where: {
      orgId,
      status: 'scheduled',
      departAt: MoreThan(tx.clock.now()),
      shiftDate: Between(fromDate, untilDate),
    },
    order: { id: 'ASC' },
    lock: { mode: 'for_no_key_update' },
  });
  return {
    ...emptyPlan(),
    cancel: trips.filter(({ timetableId }) => timetableId),
    untouched: trips.filter(({ timetableId }) => !timetableId),
  };
}

function activityOf(
  verb: string,
  { id, name, fromDate, untilDate }: Closure
): ActivityEntry {
  const dates = nameDates({ fromDate, untilDate }, 'D MMM YYYY');
  return {
    subject: 'timetable',
    subjectId: id,
    summary: `${verb} the closure “${name}” (${dates})`,
  };
}

export const previewClosure = (
  ctx: Context,
  caller: Caller,
  fields: ClosureFields
) =>
  inTransaction(ctx, async tx =>
    describePlan(tx, caller, await planClosure(tx, caller, fields))
  );

export const addClosure = (
  ctx: Context,
  caller: Caller,
  input: Repeatable<ClosureFields>
): Promise<Closure> =>
  inTransaction(ctx, async tx => {
    const { idempotencyKey, ...fields } = input;
    const { activityId, earlier } = await lookForRepeat(tx, caller, input);
    if (earlier?.subjectId) return { ...fields, id: earlier.subjectId };

    await lockSetup(tx, caller);
    const closure = { ...fields, id: randomUUID() };
    await tx.db.insert(ClosureEntity, { ...closure, orgId: caller.orgId });
    const { cancel } = await planClosure(tx, caller, closure);
    await callOffTrips(tx, caller, cancel, { cancelledByHand: false });
    await recordActivity(tx, caller, {
      ...activityOf('Added', closure),
      id: activityId,
    });
    return closure;
  });

export const removeClosure = (ctx: Context, caller: Caller, id: string) =>
  changeSetup(ctx, caller, async tx => {
    const closure = found(
      await tx.db.findOneBy(ClosureEntity, { id, orgId: caller.orgId }),
      'Closure'
    );
    await tx.db.delete(ClosureEntity, id);
    await applyAllTimetables(tx, caller);
    await recordActivity(tx, caller, activityOf('Removed', closure));
  });

export const listClosures = (
  { db }: Context,
  { orgId }: Caller,
  query: ClosureListQuery
): Promise<Page<Closure>> =>
  readPage(
    db
      .createQueryBuilder(ClosureEntity, 'closure')
      .select('id, name, "fromDate", "untilDate"')
      .where({ orgId }),
    query,
    {
      search: ['closure.name'],
      sort: { fromDate: 'closure.fromDate', name: 'closure.name' },
    }
  );
