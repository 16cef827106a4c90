// An admin closes shift dates to timetables, or opens them again.

import type { Repeatable } from '@shiftline/shared/contracts/admin/repeatable';
import type {
  Closure,
  ClosureFields,
  ClosureListQuery,
} from '@shiftline/shared/contracts/admin/timetables';
import type { Page } from '@shiftline/shared/contracts/paging';
import { nameDates } from '@shiftline/shared/rules/names';
import { Between, MoreThan } from 'typeorm';
import { ClosureEntity } from '../../db/entities/Closure';
import { TripEntity } from '../../db/entities/Trip';
import { readPage } from '../../db/paging';
import { found } from '../../lib/refusal';
import { recordActivity } from '../activity/recordActivity';
import { inTransaction, type Caller, type Context, type Tx } from '../context';
import { createOnce } from '../idempotency';
import { changeSetup, lockSetup } from '../organisations/lockSetup';
import { callOffTrips } from '../trips/cancelTrips';
import { describePlan } from './applySchedule';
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

const describeClosure = (closure: ClosureFields) => ({
  name: closure.name,
  dates: nameDates(closure, 'D MMM YYYY'),
});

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
    const id = await createOnce(tx, caller, input, async () => {
      await lockSetup(tx, caller);
      const closure = await tx.db.save(ClosureEntity, {
        ...fields,
        orgId: caller.orgId,
      });
      const { cancel } = await planClosure(tx, caller, closure);
      await callOffTrips(tx, caller, cancel, { cancelledByHand: false });
      await recordActivity(
        tx,
        caller,
        'timetable.closureAdded',
        closure.id,
        describeClosure(closure)
      );
      return closure.id;
    });
    return { ...fields, id };
  });

export const removeClosure = (ctx: Context, caller: Caller, id: string) =>
  changeSetup(ctx, caller, async tx => {
    const closure = found(
      await tx.db.findOneBy(ClosureEntity, { id, orgId: caller.orgId }),
      'closure'
    );
    await tx.db.delete(ClosureEntity, id);
    tx.record(caller, 'calendarChanged', [true]);
    await recordActivity(
      tx,
      caller,
      'timetable.closureRemoved',
      id,
      describeClosure(closure)
    );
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
