// An admin closes shift dates to timetables, or opens them again.

import type { WithIdempotencyKey } from '@shiftline/shared/contracts/admin/idempotency';
import type {
  Closure,
  ClosureFields,
  ClosureListQuery,
} from '@shiftline/shared/contracts/admin/timetables';
import type { Page } from '@shiftline/shared/contracts/paging';
import { datesPhrase } from '@shiftline/shared/rules/names';
import { ClosureEntity } from '../../db/entities/Closure';
import { readPage } from '../../db/paging';
import { found } from '../../lib/refusal';
import { recordActivity } from '../activity/recordActivity';
import { startBulkJob } from '../bulk/bulkJobs';
import { inTransaction, type Caller, type Context } from '../context';
import { createOnce } from '../idempotency';
import { changeSetup, lockSetup } from '../organisations/lockSetup';
import { transactional } from '../transactional';
import { applyCalendar } from './applyCalendar';
import { describePlan } from './applySchedule';
import { tripsClosedBy } from './readTimetables';
import { emptyPlan } from './schedulePlan';

const describeClosure = (closure: ClosureFields) => ({
  name: closure.name,
  dates: datesPhrase(closure, 'D MMM YYYY'),
});

/** A trip added by hand may be meant for the closed day, so it keeps running. */
export const previewClosure = transactional(
  async (tx, caller, fields: ClosureFields) => {
    const trips = await tripsClosedBy(tx, caller, fields).getMany();
    return describePlan(tx, caller, {
      ...emptyPlan(),
      cancel: trips.filter(({ timetableId }) => timetableId),
      untouched: trips.filter(({ timetableId }) => !timetableId),
    });
  }
);

export const addClosure = (
  ctx: Context,
  caller: Caller,
  input: WithIdempotencyKey<ClosureFields>
): Promise<Closure> =>
  inTransaction(ctx, async tx => {
    const { idempotencyKey, ...fields } = input;
    const id = await createOnce(tx, caller, input, async () => {
      await lockSetup(tx, caller);
      const closure = await tx.db.save(ClosureEntity, {
        ...fields,
        orgId: caller.orgId,
      });
      await startBulkJob(tx, caller, applyCalendar, { closureId: closure.id });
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
