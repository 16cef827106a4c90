// An admin closes shift dates to timetables, or opens them again.

import type {
  Closure,
  ClosureFields,
} from '@shiftline/shared/contracts/admin/timetables';
import { formatDate } from '@shiftline/shared/rules/time';
import { Between, MoreThan } from 'typeorm';
import { ClosureEntity } from '../../db/entities/Closure';
import { TripEntity } from '../../db/entities/Trip';
import { recordActivity } from '../activity/recordActivity';
import { inTransaction, type Caller, type Context, type Tx } from '../context';
import { found } from '../refusal';
import { changeSetup } from '../setup/lockSetup';
import { emptyPlan, type SchedulePlan } from '../timetables/schedulePlan';
import { applyAllTimetables, describePlan } from './applySchedule';
import { callOffTrips } from './cancelTrips';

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

function recordClosure(
  tx: Tx,
  caller: Caller,
  verb: string,
  closure: ClosureFields
) {
  const dates = [...new Set([closure.fromDate, closure.untilDate])]
    .map(date => formatDate(date, 'D MMM YYYY'))
    .join(' to ');
  return recordActivity(tx, caller, {
    subject: 'timetable',
    summary: `${verb} the closure “${closure.name}” (${dates})`,
  });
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
  fields: ClosureFields
): Promise<Closure> =>
  changeSetup(ctx, caller, async tx => {
    const { id } = await tx.db.save(ClosureEntity, {
      ...fields,
      orgId: caller.orgId,
    });
    const { cancel } = await planClosure(tx, caller, fields);
    await callOffTrips(tx, caller, cancel, { cancelledByHand: false });
    await recordClosure(tx, caller, 'Added', fields);
    return { ...fields, id };
  });

export const removeClosure = (ctx: Context, caller: Caller, id: string) =>
  changeSetup(ctx, caller, async tx => {
    const closure = found(
      await tx.db.findOneBy(ClosureEntity, { id, orgId: caller.orgId }),
      'Closure'
    );
    await tx.db.delete(ClosureEntity, id);
    await applyAllTimetables(tx, caller);
    await recordClosure(tx, caller, 'Removed', closure);
  });
